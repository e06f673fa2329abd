import {and, eq, inArray, isNull, sql} from 'drizzle-orm';
import type {Queries} from './database';
import {getRecord, updateRecord} from './records';
import {getImportKey, getLinkChanges} from './recordsImport';
import {records, type VinylRecord} from './schema/records';
import type {Change} from './syncedTables';

/** An unpushed import, and the pulled record that is the same copy. */
interface DuplicateImport {
  localRecord: VinylRecord & {importKey: string};
  remoteId: string;
}

// Written as in the partial index, so that SQLite uses it.
const isUnpushedImport = sql`${records.isUnpushedImport}`;

export async function hasUnpushedImports(queries: Queries): Promise<boolean> {
  const rows = await queries
    .select({id: records.id})
    .from(records)
    .where(isUnpushedImport)
    .limit(1);
  return rows.length > 0;
}

/**
 * Call it before a push is sent. If the reply is lost, the server may hold the
 * rows, and two phones must not each discard their own in favour of the other's.
 */
export async function markImportsPushed(transaction: Queries): Promise<void> {
  await transaction
    .update(records)
    .set({isUnpushedImport: false})
    .where(isUnpushedImport);
}

/** The id and import key of each record in `changes` that the phone lacks. */
async function getNewRemoteRecords(
  queries: Queries,
  changes: readonly Change[],
) {
  const remoteRecords = changes.flatMap(({table, id, fields}) =>
    table === 'records' && fields !== null
      ? {id, importKey: fields.importKey ?? getImportKey(fields)}
      : [],
  );
  const storedRows = await queries
    .select({id: records.id})
    .from(records)
    .where(
      inArray(
        records.id,
        remoteRecords.map(({id}) => id),
      ),
    );
  const storedIds = new Set(storedRows.map(({id}) => id));
  return remoteRecords.filter(({id}) => !storedIds.has(id));
}

/** Pairs one to one, so two copies stay two. Call it before applying `changes`. */
export async function findDuplicateImports(
  queries: Queries,
  changes: readonly Change[],
): Promise<DuplicateImport[]> {
  if (!(await hasUnpushedImports(queries))) {
    return [];
  }
  const remoteRecords = await getNewRemoteRecords(queries, changes);
  const importKeys = remoteRecords.map(({importKey}) => importKey);
  const localRecords = await queries
    .select()
    .from(records)
    .where(
      and(
        isUnpushedImport,
        isNull(records.deletedAt),
        inArray(records.importKey, importKeys),
      ),
    );
  const duplicates: DuplicateImport[] = [];
  for (const {id, importKey} of remoteRecords) {
    const index = localRecords.findIndex(
      record => record.importKey === importKey,
    );
    if (index !== -1) {
      const [localRecord] = localRecords.splice(index, 1);
      duplicates.push({localRecord: {...localRecord, importKey}, remoteId: id});
    }
  }
  return duplicates;
}

/** Gives the result that the import would have had after the pull. */
export async function mergeDuplicateImports(
  transaction: Queries,
  duplicates: readonly DuplicateImport[],
): Promise<void> {
  for (const {localRecord, remoteId} of duplicates) {
    const remoteRecord = await getRecord(transaction, remoteId);
    if (remoteRecord === null) {
      continue;
    }
    const {spinePhotoPath, spineText} = localRecord;
    const changes = {
      ...getLinkChanges(localRecord, remoteRecord),
      ...(spinePhotoPath !== null && {spinePhotoPath, spineText}),
    };
    if (Object.keys(changes).length > 0) {
      await updateRecord(transaction, remoteId, changes);
    }
    // The server has never seen this row, so it needs no soft delete.
    await transaction.delete(records).where(eq(records.id, localRecord.id));
  }
}
