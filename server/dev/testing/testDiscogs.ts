import type {InjectOptions} from 'fastify';
import {runInTransaction, type Database} from '../../src/database/database';
import {discogsRoutes} from '../../src/discogs/routes';
import {getWantedRecords} from '../../src/discogs/wantedRecords';
import {APP_RETURN_URL} from '../../src/providers/config';
import {applyChanges} from '../../src/sync/changes';
import type {RecordChange, RecordFields} from '../../src/sync/changeSchema';
import {createFakeAccount} from '../discogs/fakeAccounts';
import {FakeJobQueue} from './fakeJobQueue';
import {createTestApp, createTestSession} from './testApp';
import {createRecordChange} from './testChanges';
import {createTestRelease, startTestProviders} from './testProviders';

export const USERNAME = 'collector';

function createWantedChange(releaseId: number, fields?: Partial<RecordFields>) {
  const {masterId, artist, title} = createTestRelease(releaseId);
  return createRecordChange(
    {
      releaseId,
      masterId,
      artist,
      title,
      status: 'wanted',
      source: 'dig',
      ...fields,
    },
    {updatedAt: Date.now()},
  );
}

/** The Discogs routes, a signed-in account, and a Discogs user with `lists`. */
export async function startDiscogsApp(
  database: Database,
  lists?: Parameters<typeof createFakeAccount>[1],
) {
  const providers = await startTestProviders(database);
  const remote = createFakeAccount(USERNAME, lists);
  providers.discogsState.accounts.set(USERNAME, remote);
  const jobQueue = new FakeJobQueue();
  const app = await createTestApp(database);
  app.register(discogsRoutes, {
    discogs: providers.clients.discogs,
    jobQueue,
    publicUrl: 'https://riffle.test',
    isReturnUrlAllowed: returnUrl => returnUrl === APP_RETURN_URL,
  });
  await app.listen({host: '127.0.0.1', port: 0});
  const {accountId, headers} = await createTestSession(database);

  const sendRequest = (
    method: InjectOptions['method'],
    url: string,
    body?: object,
  ) => app.inject({method, url, body, headers});

  /** Does what the phone and its browser do, up to the return to the app. */
  async function authorizeAttempt(consentQuery = `username=${USERNAME}`) {
    const {authorizeUrl, attemptSecret} = (
      await sendRequest('POST', '/auth/discogs/attempts', {
        returnUrl: APP_RETURN_URL,
      })
    ).json();
    const consent = await fetch(
      `${authorizeUrl.replace('authorize', 'consent')}&${consentQuery}`,
      {redirect: 'manual'},
    );
    const callback = new URL(String(consent.headers.get('location')));
    const redirect = await app.inject(callback.pathname + callback.search);
    const returnUrl = new URL(String(redirect.headers.location));
    const verifier = returnUrl.searchParams.get('oauth_verifier');
    return {returnUrl, body: {attemptSecret, verifier}};
  }

  async function pushChange(change: RecordChange): Promise<RecordChange> {
    await runInTransaction(database, transaction =>
      applyChanges(transaction, accountId, [change]),
    );
    return change;
  }

  return {
    ...providers,
    app,
    accountId,
    remote,
    jobQueue,
    sendRequest,
    authorizeAttempt,
    connectDiscogs: async (consentQuery?: string) =>
      sendRequest(
        'PUT',
        '/discogs',
        (await authorizeAttempt(consentQuery)).body,
      ),
    getConnection: async () =>
      (await sendRequest('GET', '/discogs')).json().connection,
    async syncWantlist({isManual = true} = {}) {
      await sendRequest('POST', '/discogs/wantlist/sync', {isManual});
      await jobQueue.runDueJobs();
    },
    pushWant: (releaseId: number, fields?: Partial<RecordFields>) =>
      pushChange(createWantedChange(releaseId, fields)),
    /** Null `fields` deletes the record. */
    pushEdit: (record: RecordChange, fields: RecordFields | null) =>
      pushChange({...record, updatedAt: record.updatedAt + 1, fields}),
    getWants: () => getWantedRecords(database, accountId),
    getWantIds: async () =>
      (await getWantedRecords(database, accountId))
        .map(({fields}) => fields.releaseId)
        .sort(),
  };
}

export async function startConnectedApp(
  ...parameters: Parameters<typeof startDiscogsApp>
) {
  const context = await startDiscogsApp(...parameters);
  await context.connectDiscogs();
  return context;
}
