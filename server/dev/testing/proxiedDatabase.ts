import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {onTestFinished} from 'vitest';
import {createDatabase} from '../../src/database/database';

const ignoreError = () => undefined;

/** A pool whose connections pass through a proxy that simulates an outage. */
export async function createProxiedDatabase(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets: Socket[] = [];
  const state = {isDown: false};
  const proxy = createServer(socket => {
    if (state.isDown) {
      socket.destroy();
      return;
    }
    const upstream = connect(target);
    sockets.push(socket, upstream);
    socket
      .on('error', ignoreError)
      .pipe(upstream.on('error', ignoreError))
      .pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const proxied = createDatabase(url.href);
  onTestFinished(async () => {
    await proxied.$client.end();
    proxy.close();
  });
  return {
    proxied,
    state,
    dropConnections: () =>
      sockets.splice(0).forEach(socket => socket.destroy()),
  };
}
