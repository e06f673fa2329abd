import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {getAlbumKey, type CatalogRelease} from '@riffle/recognition/release';
import {Type} from 'typebox';
import type {Database} from '../../src/database/database';
import {HttpError} from '../../src/errors';
import {createJobQueue} from '../../src/jobs/jobQueue';
import {APP_RETURN_URL, type ProviderOptions} from '../../src/providers/config';
import {fakeItunesRoutes} from '../media/fakeItunes';
import {FakeTraffic, PUBLIC_HEADERS, PUBLIC_ROUTE} from '../media/fakeProvider';
import {createFakeAccount, getReleaseIds} from './fakeAccounts';
import {fakeDiscogsRoutes, type FakeDiscogsState} from './fakeDiscogs';
import {createLocalClients} from './localClients';

const SAMPLE_DIRECTORY = new URL('../../../build/sample/', import.meta.url);
const RELEASES_FILE = new URL('releases.json', SAMPLE_DIRECTORY);
// Without it, a reload would look like the user emptying their wantlist.
const ACCOUNTS_FILE = new URL('../fakeDiscogsAccounts.json', SAMPLE_DIRECTORY);
const PREVIEW_RETURN_URL_PATTERN =
  /^http:\/\/(localhost|127\.0\.0\.1):\d+\/oauth-return$/;

// Parallel browser tests need far more than the real limits.
const REQUESTS_PER_MINUTE = 3_000;
const READ_LAG_MS = 20_000;
const SAMPLE_COLLECTION_SIZE = 24;
const SAMPLE_WANTLIST_SIZE = 6;

const ReleaseIds = Type.Array(Type.Integer());
const AccountParameters = Type.Object({username: Type.String()});

function readJsonArray<Item>(file: URL): Item[] {
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
}

export function createDevProviderOptions(
  database: Database,
  publicUrl: string,
): ProviderOptions {
  return {
    ...createLocalClients(database, `${publicUrl}/dev`, REQUESTS_PER_MINUTE),
    // Each development instance has a fake of its own, which would refuse the
    // tokens in another instance's jobs.
    jobQueue: createJobQueue(database, `discogs_${new URL(publicUrl).port}`),
    publicUrl,
    isReturnUrlAllowed: returnUrl =>
      returnUrl === APP_RETURN_URL ||
      PREVIEW_RETURN_URL_PATTERN.test(returnUrl),
  };
}

/** Serves a fake Discogs and iTunes that know the sample catalog. */
export const devProviderRoutes: FastifyPluginAsyncTypebox<{
  publicUrl: string;
}> = async (app, {publicUrl}) => {
  let releases: CatalogRelease[] = [];
  const discogs: FakeDiscogsState = {
    accounts: new Map(readJsonArray(ACCOUNTS_FILE)),
    readLagMs: READ_LAG_MS,
    traffic: new FakeTraffic(429),
    findRelease: id => releases.find(({releaseId}) => releaseId === id),
    getArtUrl: releaseId => `${publicUrl}/dev/art/${releaseId}.jpg`,
    createAccount(username) {
      const idsByAlbum = new Map(
        releases.map(release => [getAlbumKey(release), release.releaseId]),
      );
      const ids = [...idsByAlbum.values()].filter(
        (_, index) => index % 9 === 4,
      );
      return createFakeAccount(username, {
        collection: ids.slice(0, SAMPLE_COLLECTION_SIZE),
        wantlist: ids.slice(-SAMPLE_WANTLIST_SIZE),
      });
    },
  };

  app.addHook('onListen', async () => {
    releases = readJsonArray(RELEASES_FILE);
  });
  app.addHook('onResponse', async ({method}) => {
    if (method !== 'GET' && existsSync(SAMPLE_DIRECTORY)) {
      writeFileSync(ACCOUNTS_FILE, JSON.stringify([...discogs.accounts]));
    }
  });

  app.register(fakeDiscogsRoutes, {prefix: '/dev/discogs', state: discogs});
  app.register(fakeItunesRoutes, {
    prefix: '/dev/itunes',
    getBaseUrl: () => `${publicUrl}/dev/itunes`,
    getReleases: () => releases,
    traffic: new FakeTraffic(403),
  });

  app.get(
    '/dev/art/:releaseId.jpg',
    {
      ...PUBLIC_ROUTE,
      schema: {params: Type.Object({releaseId: Type.Integer()})},
    },
    async ({params}, reply) => {
      const file = new URL(`covers/${params.releaseId}.jpg`, SAMPLE_DIRECTORY);
      if (!existsSync(file)) {
        throw new HttpError(404, 'notFound', 'releaseId has no sample cover');
      }
      return reply
        .type('image/jpeg')
        .headers(PUBLIC_HEADERS)
        .send(await readFile(file));
    },
  );

  const listsProperties = {collection: ReleaseIds, wantlist: ReleaseIds};

  app.get(
    '/dev/discogs-accounts/:username',
    {
      schema: {
        params: AccountParameters,
        response: {200: Type.Object(listsProperties)},
      },
    },
    ({params}) => {
      const account = discogs.accounts.get(params.username);
      return {
        collection: getReleaseIds(account?.collection ?? []),
        wantlist: getReleaseIds(account?.wantlist ?? []),
      };
    },
  );

  // Sets the lists as if the user had edited them on Discogs.
  app.put(
    '/dev/discogs-accounts/:username',
    {
      schema: {
        params: AccountParameters,
        body: Type.Object({
          ...listsProperties,
          isRevoked: Type.Optional(Type.Boolean()),
        }),
      },
    },
    ({params: {username}, body}, reply) => {
      const tokens = discogs.accounts.get(username)?.tokens ?? [];
      discogs.accounts.set(username, {
        ...createFakeAccount(username, body),
        tokens: body.isRevoked ? [] : tokens,
      });
      return reply.code(204).send();
    },
  );
};
