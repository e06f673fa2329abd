import type {CatalogRelease} from '@riffle/recognition/release';
import fastify from 'fastify';
import {onTestFinished, vi} from 'vitest';
import type {Database} from '../../src/database/database';
import {createFakeAccount} from '../discogs/fakeAccounts';
import {fakeDiscogsRoutes, type FakeDiscogsState} from '../discogs/fakeDiscogs';
import {createLocalClients} from '../discogs/localClients';
import {fakeItunesRoutes} from '../media/fakeItunes';
import {FakeTraffic} from '../media/fakeProvider';

/** The fake Discogs has every release up to this id, and none above. */
export const MAX_TEST_RELEASE_ID = 9_999;
/** The one release that is not vinyl. */
export const CD_RELEASE_ID = 9_000;
export const TEST_BARCODE = '5012394144777';

export function createTestRelease(releaseId: number): CatalogRelease {
  return {
    releaseId,
    masterId: 100_000 + releaseId,
    artist: `Artist ${releaseId}`,
    title: `Album ${releaseId}`,
    label: 'Harvest',
    catalogNo: `SHVL ${releaseId}`,
    year: 1973,
    format: releaseId === CD_RELEASE_ID ? 'CD' : 'LP, Album',
    country: 'UK',
    barcodes: [TEST_BARCODE],
  };
}

/**
 * Starts a fake Discogs and iTunes on loopback, with the real clients pointed
 * at them. `Date` stands still until the test moves it. iTunes has release 1.
 */
export async function startTestProviders(
  database: Database,
  requestsPerMinute = 1_000,
) {
  vi.useFakeTimers({toFake: ['Date']});
  const discogsState: FakeDiscogsState = {
    accounts: new Map(),
    readLagMs: 30_000,
    traffic: new FakeTraffic(429),
    findRelease: releaseId =>
      releaseId <= MAX_TEST_RELEASE_ID
        ? createTestRelease(releaseId)
        : undefined,
    getArtUrl: releaseId => `https://images.test/${releaseId}.jpg`,
    createAccount: createFakeAccount,
  };
  const itunesTraffic = new FakeTraffic(403);
  const server = fastify({forceCloseConnections: true});
  server.register(fakeDiscogsRoutes, {prefix: '/discogs', state: discogsState});
  server.register(fakeItunesRoutes, {
    prefix: '/itunes',
    getBaseUrl: () => 'https://itunes.test',
    getReleases: () => [createTestRelease(1)],
    traffic: itunesTraffic,
  });
  const baseUrl = await server.listen({host: '127.0.0.1', port: 0});
  onTestFinished(async () => {
    vi.useRealTimers();
    await server.close();
  });
  return {
    clients: createLocalClients(database, baseUrl, requestsPerMinute),
    discogsState,
    discogsTraffic: discogsState.traffic,
    itunesTraffic,
  };
}
