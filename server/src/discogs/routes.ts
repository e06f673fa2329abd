import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {lt} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {HOUR_MS, MINUTE_MS} from '../durations';
import type {JobQueue} from '../jobs/jobQueue';
import {addPeriodicTask} from '../periodicTask';
import {translateProviderError} from '../providers/providerError';
import {connectionRoutes} from './connectionRoutes';
import {READ_LAG_MS} from './connections';
import type {DiscogsClient} from './discogsClient';
import {importRoutes} from './importRoutes';
import {oauthRoutes, type OAuthOptions} from './oauthRoutes';
import {runStep} from './runStep';
import {
  discogsAttempts,
  discogsCollectionAdds,
  discogsListReads,
} from './schema';

export interface DiscogsOptions extends OAuthOptions {
  discogs: DiscogsClient;
  jobQueue: JobQueue;
}

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
/** How long a finished import waits for the phone that started it. */
const IMPORT_LIFETIME_MS = 6 * HOUR_MS;

async function deleteExpiredRows(queries: Queries): Promise<void> {
  const now = Date.now();
  await queries
    .delete(discogsAttempts)
    .where(lt(discogsAttempts.expiresAt, now));
  await queries
    .delete(discogsListReads)
    .where(lt(discogsListReads.finishedAt, now - IMPORT_LIFETIME_MS));
  await queries
    .delete(discogsCollectionAdds)
    .where(lt(discogsCollectionAdds.sentAt, now - READ_LAG_MS));
}

export const discogsRoutes: FastifyPluginAsyncTypebox<DiscogsOptions> = async (
  app,
  {discogs, jobQueue, publicUrl, isReturnUrlAllowed},
) => {
  const {database, secrets} = app;
  const context = {database, secrets, discogs, jobQueue};

  app.setErrorHandler(error => {
    throw translateProviderError(error);
  });
  app.addHook('onListen', () =>
    jobQueue.start(accountId => runStep(context, accountId), app.log),
  );
  app.addHook('onClose', () => jobQueue.stop());
  addPeriodicTask(app, CLEANUP_INTERVAL_MS, () => deleteExpiredRows(database));

  app.register(oauthRoutes, {context, publicUrl, isReturnUrlAllowed});
  app.register(connectionRoutes, {context});
  app.register(importRoutes, {context});
};
