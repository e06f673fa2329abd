import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

export interface DevServer {
  url: string;
  /** Ends the process at once, as a crash would. */
  kill(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts one more instance of the development server, on a free port. */
export async function startDevServer(
  databaseUrl = process.env.DATABASE_URL,
): Promise<DevServer> {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    cwd: 'server',
    env: {...process.env, PORT: String(port), DATABASE_URL: databaseUrl},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = `http://localhost:${port}`;
  await new Promise<void>((resolve, reject) => {
    child.stdout.on(
      'data',
      output => String(output).includes(url) && resolve(),
    );
    child.on('exit', code =>
      reject(new Error(`server exited with code ${code} before listening`)),
    );
  });
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
