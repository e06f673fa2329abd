import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {applyChanges, getRecordChanges} from '../sync/changes';
import type {RecordChange, RecordFields} from '../sync/changeSchema';
import type {ListedRecord} from './discogsReplies';
import {discogsConnections} from './schema';

export type WantedRecord = RecordChange & {fields: RecordFields};

export async function getWantedRecords(
  queries: Queries,
  accountId: string,
): Promise<WantedRecord[]> {
  const changes = await getRecordChanges(queries, accountId, 'wanted');
  return changes.filter(
    (change): change is WantedRecord => change.fields !== null,
  );
}

/** Stores `changes`, and raises the revision that tells phones to pull them. */
export async function applyRecordChanges(
  transaction: Queries,
  accountId: string,
  changes: RecordChange[],
): Promise<void> {
  if (changes.length > 0) {
    await applyChanges(transaction, accountId, changes);
    await transaction
      .update(discogsConnections)
      .set({wantlistRevision: sql`${discogsConnections.wantlistRevision} + 1`})
      .where(eq(discogsConnections.accountId, accountId));
  }
}

/** Leaves out the records that have no release id. */
export function getRecordIdsByRelease(
  records: WantedRecord[],
): Map<number, string> {
  return new Map(
    records.flatMap(({id, fields: {releaseId}}) =>
      releaseId === null ? [] : [[releaseId, id] as const],
    ),
  );
}

function getPressingFields(listed: ListedRecord) {
  const {label, catalogNo, year, format} = listed;
  return {label, catalogNo, year, format, barcode: null, country: null};
}

export function createAddition(listed: ListedRecord): RecordChange {
  const {releaseId, masterId, artist, title, rating, addedAt} = listed;
  const now = Date.now();
  return {
    table: 'records',
    id: randomUUID(),
    updatedAt: now,
    fields: {
      ...getPressingFields(listed),
      releaseId,
      masterId,
      artist,
      title,
      rating,
      createdAt: addedAt ?? now,
      status: 'wanted',
      source: 'import',
      confidence: 1,
      manuallyCorrected: false,
      isPressingConfirmed: true,
      notes: null,
      mediaCondition: null,
      sleeveCondition: null,
      collectionFolder: null,
      importKey: null,
    },
  };
}

// The smallest increase of `updatedAt` lets an edit that a phone has not yet
// pushed win over these two changes.

export function createDeletion(record: WantedRecord): RecordChange {
  return {...record, updatedAt: record.updatedAt + 1, fields: null};
}

/** Points a record that names only an album at the release wanted on Discogs. */
export function createLink(
  record: WantedRecord,
  listed: ListedRecord,
): RecordChange {
  const {fields} = record;
  return {
    ...record,
    updatedAt: record.updatedAt + 1,
    fields: {
      ...fields,
      ...(fields.releaseId !== null &&
        !fields.manuallyCorrected && {
          ...getPressingFields(listed),
          isPressingConfirmed: true,
        }),
      releaseId: listed.releaseId,
      masterId: listed.masterId ?? fields.masterId,
    },
  };
}
