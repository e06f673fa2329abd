import type {Database} from '../../src/database/database';
import {createDiscogsClient} from '../../src/discogs/discogsClient';
import {createItunesClient} from '../../src/media/itunesClient';
import {createRateLimiter} from '../../src/providers/rateLimiter';
import {FAKE_CONSUMER} from './fakeOAuth';

/** The real clients, pointed at the fakes at `baseUrl`/discogs and /itunes. */
export function createLocalClients(
  database: Database,
  baseUrl: string,
  requestsPerMinute: number,
) {
  return {
    discogs: createDiscogsClient({
      apiUrl: `${baseUrl}/discogs`,
      websiteUrl: `${baseUrl}/discogs`,
      consumer: FAKE_CONSUMER,
      userAgent: `Riffle/1.0 +${baseUrl}`,
      rateLimiter: createRateLimiter(database, 'discogs', requestsPerMinute),
    }),
    itunes: createItunesClient({
      apiUrl: `${baseUrl}/itunes`,
      rateLimiter: createRateLimiter(database, 'itunes', requestsPerMinute),
    }),
  };
}
