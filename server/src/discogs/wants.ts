import {and, eq, sql} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {discogsWants, type NewWant, type Want} from './schema';

const UPSERT_BATCH_SIZE = 1_000;

export async function getWants(
  queries: Queries,
  accountId: string,
): Promise<Map<number, Want>> {
  const wants = await queries
    .select()
    .from(discogsWants)
    .where(eq(discogsWants.accountId, accountId));
  return new Map(wants.map(want => [want.releaseId, want]));
}

export async function saveWants(
  queries: Queries,
  wants: NewWant[],
): Promise<void> {
  for (let start = 0; start < wants.length; start += UPSERT_BATCH_SIZE) {
    await queries
      .insert(discogsWants)
      .values(wants.slice(start, start + UPSERT_BATCH_SIZE))
      .onConflictDoUpdate({
        target: [discogsWants.accountId, discogsWants.releaseId],
        set: {
          state: sql`excluded.state`,
          writtenAt: sql`excluded.written_at`,
          recordId: sql`excluded.record_id`,
          importedRecordId: sql`excluded.imported_record_id`,
        },
      });
  }
}

export async function requeueRefusedWants(
  queries: Queries,
  accountId: string,
): Promise<void> {
  await queries
    .delete(discogsWants)
    .where(
      and(
        eq(discogsWants.accountId, accountId),
        eq(discogsWants.state, 'refused'),
      ),
    );
}

export async function deleteWants(
  queries: Queries,
  accountId: string,
  releaseIds: number[],
): Promise<void> {
  await queries.delete(discogsWants).where(
    and(
      eq(discogsWants.accountId, accountId),
      // `inArray` takes one parameter for each id, and PostgreSQL allows 65,535.
      sql`${discogsWants.releaseId} = any(${sql.param(releaseIds)})`,
    ),
  );
}
