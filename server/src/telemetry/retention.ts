import {lt, sql} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {crashReports, usageEvents} from './schema';

/** Stated in PRIVACY-POLICY.md and on the app's Privacy screen. */
const RETENTION_DAYS = 90;

export async function deleteExpiredTelemetry(queries: Queries): Promise<void> {
  const cutoff = sql`now() - make_interval(days => ${RETENTION_DAYS})`;
  await queries.delete(crashReports).where(lt(crashReports.receivedAt, cutoff));
  await queries.delete(usageEvents).where(lt(usageEvents.receivedAt, cutoff));
}
