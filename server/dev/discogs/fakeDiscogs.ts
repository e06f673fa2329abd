import type {CatalogRelease} from '@riffle/recognition/release';
import type {FastifyPluginAsync, FastifyReply, FastifyRequest} from 'fastify';
import {PUBLIC_ROUTE, type FakeTraffic} from '../media/fakeProvider';
import {
  addRow,
  getReleaseIds,
  getVisibleRows,
  removeRows,
  type FakeAccount,
  type FakeRow,
} from './fakeAccounts';
import {
  FAKE_CONSUMER,
  fakeOAuthRoutes,
  UNAUTHORIZED_REPLY,
  verifySignature,
} from './fakeOAuth';
import {getPage, toBasicInformation, toReleaseReply} from './fakeReplies';

export interface FakeDiscogsState {
  accounts: Map<string, FakeAccount>;
  /** How long a write takes to appear in reads. */
  readLagMs: number;
  traffic: FakeTraffic;
  findRelease(releaseId: number): CatalogRelease | undefined;
  getArtUrl(releaseId: number): string;
  /** Creates the account of a username that authorizes for the first time. */
  createAccount(username: string): FakeAccount;
}

type UserRequest = FastifyRequest<{
  Params: {username: string; releaseId?: string};
  Querystring: {page?: string; per_page?: string};
}>;

type UserHandler = (call: {
  account: FakeAccount;
  releaseId: number;
  request: UserRequest;
  reply: FastifyReply;
}) => unknown;

const sendNotFound = (reply: FastifyReply) =>
  reply.code(404).send({message: 'The requested resource was not found.'});

/** The part of the Discogs API that the server uses. */
export const fakeDiscogsRoutes: FastifyPluginAsync<{
  state: FakeDiscogsState;
}> = async (app, {state}) => {
  state.traffic.attach(app);

  function findCaller(request: FastifyRequest): FakeAccount | undefined {
    const token = verifySignature(request)?.oauth_token ?? '';
    return [...state.accounts.values()].find(({tokens}) =>
      tokens.includes(token),
    );
  }

  function addUserRoute(method: string, path: string, handle: UserHandler) {
    app.route({
      ...PUBLIC_ROUTE,
      method,
      url: `/users/:username${path}`,
      handler(request: UserRequest, reply) {
        const account = findCaller(request);
        if (account === undefined) {
          return reply.code(401).send(UNAUTHORIZED_REPLY);
        }
        const releaseId = Number(request.params.releaseId);
        const isReleaseMissing =
          method !== 'GET' && state.findRelease(releaseId) === undefined;
        return account.username !== request.params.username || isReleaseMissing
          ? sendNotFound(reply)
          : handle({account, releaseId, request, reply});
      },
    });
  }

  function sendPage(
    {query}: UserRequest,
    reply: FastifyReply,
    listKey: 'releases' | 'wants',
    rows: FakeRow[],
  ) {
    const page = getPage(getVisibleRows(rows), query);
    if (page === null) {
      return sendNotFound(reply);
    }
    const replyRows = page.rows.flatMap(
      ({releaseId, instanceId, visibleAt}) => {
        const release = state.findRelease(releaseId);
        return release === undefined
          ? []
          : {
              id: releaseId,
              ...(listKey === 'releases' && {instance_id: instanceId}),
              date_added: new Date(visibleAt).toISOString(),
              rating: 0,
              basic_information: toBasicInformation(
                release,
                state.getArtUrl(releaseId),
              ),
            };
      },
    );
    return {pagination: page.pagination, [listKey]: replyRows};
  }

  app.register(fakeOAuthRoutes, {
    getAccount(username) {
      const account =
        state.accounts.get(username) ?? state.createAccount(username);
      state.accounts.set(username, account);
      return account;
    },
  });

  app.get('/oauth/identity', PUBLIC_ROUTE, (request, reply) => {
    const account = findCaller(request);
    return account
      ? {id: account.id, username: account.username, consumer_name: 'Riffle'}
      : reply.code(401).send(UNAUTHORIZED_REPLY);
  });

  app.get<{Params: {releaseId: string}}>(
    '/releases/:releaseId',
    PUBLIC_ROUTE,
    ({params, headers}, reply) => {
      const {key, secret} = FAKE_CONSUMER;
      if (headers.authorization !== `Discogs key=${key}, secret=${secret}`) {
        return reply.code(401).send(UNAUTHORIZED_REPLY);
      }
      if (!/^\S+\/\S+ \+http/.test(headers['user-agent'] ?? '')) {
        return '';
      }
      const release = state.findRelease(Number(params.releaseId));
      return release
        ? toReleaseReply(release, state.getArtUrl(release.releaseId))
        : sendNotFound(reply);
    },
  );

  addUserRoute(
    'GET',
    '/collection/folders/0/releases',
    ({account, request, reply}) =>
      sendPage(request, reply, 'releases', account.collection),
  );
  addUserRoute(
    'GET',
    '/collection/releases/:releaseId',
    ({account, releaseId, request, reply}) => {
      const copies = account.collection.filter(
        row => row.releaseId === releaseId,
      );
      return sendPage(request, reply, 'releases', copies);
    },
  );
  addUserRoute(
    'POST',
    '/collection/folders/1/releases/:releaseId',
    ({account, releaseId, reply}) => {
      const row = addRow(account.collection, releaseId, state.readLagMs);
      return reply.code(201).send({instance_id: row.instanceId});
    },
  );
  addUserRoute('GET', '/wants', ({account, request, reply}) =>
    sendPage(request, reply, 'wants', account.wantlist),
  );
  addUserRoute('PUT', '/wants/:releaseId', ({account, releaseId, reply}) => {
    if (!getReleaseIds(account.wantlist).includes(releaseId)) {
      addRow(account.wantlist, releaseId, state.readLagMs);
    }
    return reply.code(201).send({id: releaseId});
  });
  addUserRoute('DELETE', '/wants/:releaseId', ({account, releaseId, reply}) =>
    removeRows(account.wantlist, releaseId, state.readLagMs)
      ? reply.code(204).send()
      : sendNotFound(reply),
  );
};
