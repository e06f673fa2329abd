import {Type} from 'typebox';
import type {Database} from '../database/database';
import {createDiscogsClient} from '../discogs/discogsClient';
import type {DiscogsOptions} from '../discogs/routes';
import {readEnvironment, RequiredText} from '../environment';
import {createJobQueue} from '../jobs/jobQueue';
import {createItunesClient, type ItunesClient} from '../media/itunesClient';
import {createRateLimiter} from './rateLimiter';

/** The URL that the app's OAuth browser returns to. */
export const APP_RETURN_URL = 'riffle://discogs';

const ProviderConfigSchema = Type.Object({
  PUBLIC_URL: Type.String({pattern: '^https://[^/]+$'}),
  DISCOGS_CONSUMER_KEY: RequiredText,
  DISCOGS_CONSUMER_SECRET: RequiredText,
  DISCOGS_REQUESTS_PER_MINUTE: Type.Integer({minimum: 1, default: 60}),
  ITUNES_REQUESTS_PER_MINUTE: Type.Integer({minimum: 1, default: 20}),
});

export type ProviderOptions = DiscogsOptions & {itunes: ItunesClient};

/** Creates the real Discogs and iTunes clients from the environment. */
export function loadProviderOptions(database: Database): ProviderOptions {
  const config = readEnvironment(ProviderConfigSchema);
  return {
    publicUrl: config.PUBLIC_URL,
    isReturnUrlAllowed: returnUrl => returnUrl === APP_RETURN_URL,
    jobQueue: createJobQueue(database, 'discogs'),
    discogs: createDiscogsClient({
      apiUrl: 'https://api.discogs.com',
      websiteUrl: 'https://www.discogs.com',
      consumer: {
        key: config.DISCOGS_CONSUMER_KEY,
        secret: config.DISCOGS_CONSUMER_SECRET,
      },
      userAgent: `Riffle/1.0 +${config.PUBLIC_URL}`,
      rateLimiter: createRateLimiter(
        database,
        'discogs',
        config.DISCOGS_REQUESTS_PER_MINUTE,
      ),
    }),
    itunes: createItunesClient({
      apiUrl: 'https://itunes.apple.com',
      rateLimiter: createRateLimiter(
        database,
        'itunes',
        config.ITUNES_REQUESTS_PER_MINUTE,
      ),
    }),
  };
}
