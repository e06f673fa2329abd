import {
  bigint,
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {accounts} from '../account/schema';
import type {ListedRecord} from './discogsReplies';

/** Epoch milliseconds. */
const createTimeColumn = () => bigint({mode: 'number'});

/** An authorization that a phone has started and not yet finished. */
export const discogsAttempts = pgTable('discogs_attempts', {
  secretDigest: text().primaryKey(),
  requestToken: text().notNull().unique(),
  encryptedTokenSecret: text().notNull(),
  returnUrl: text().notNull(),
  expiresAt: createTimeColumn().notNull(),
});

export const discogsConnections = pgTable('discogs_connections', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, {onDelete: 'cascade'}),
  discogsUserId: bigint({mode: 'number'}).notNull(),
  username: text().notNull(),
  encryptedToken: text().notNull(),
  encryptedTokenSecret: text().notNull(),
  isRevoked: boolean().notNull().default(false),
  /** Until then, one worker has the exclusive right to run a step. */
  leasedUntil: createTimeColumn().notNull().default(0),
  /** Why the last step was postponed. */
  delay: text({enum: ['rateLimited', 'unavailable']}),
  failureCount: integer().notNull().default(0),
  wantlistReadAt: createTimeColumn(),
  /** Increases whenever a wantlist read changes the account's records. */
  wantlistRevision: integer().notNull().default(0),
  importedAt: createTimeColumn(),
});

const createConnectionColumn = () =>
  uuid()
    .notNull()
    .references(() => discogsConnections.accountId, {onDelete: 'cascade'});

/** The cursor of a paged read of a collection or wantlist. */
export const discogsListReads = pgTable(
  'discogs_list_reads',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: createConnectionColumn(),
    list: text({enum: ['collection', 'wantlist']}).notNull(),
    nextPage: integer().notNull().default(1),
    /** A list that changes while it is read is read again from page 1. */
    passCount: integer().notNull().default(1),
    readCount: integer().notNull().default(0),
    totalCount: integer(),
    startedAt: createTimeColumn().notNull(),
    finishedAt: createTimeColumn(),
  },
  table => [unique().on(table.accountId, table.list)],
);

export const discogsListRows = pgTable(
  'discogs_list_rows',
  {
    readId: uuid()
      .notNull()
      .references(() => discogsListReads.id, {onDelete: 'cascade'}),
    rowId: bigint({mode: 'number'}).notNull(),
    /** Null when the release is not vinyl. */
    record: jsonb().$type<ListedRecord>(),
  },
  table => [primaryKey({columns: [table.readId, table.rowId]})],
);

/** What Discogs is known to hold. Its difference from the records is the queue. */
export const discogsWants = pgTable(
  'discogs_wants',
  {
    accountId: createConnectionColumn(),
    releaseId: integer().notNull(),
    /** `uncertain` means that a write was started and its result is unknown. */
    state: text({
      enum: ['present', 'removed', 'uncertain', 'refused'],
    }).notNull(),
    /** The time of our last write to Discogs; 0 if there was none. */
    writtenAt: createTimeColumn().notNull().default(0),
    /** The record that had this release when the want was added or first seen. */
    recordId: uuid(),
    /** The record that was created for a want first seen on Discogs. */
    importedRecordId: uuid(),
  },
  table => [primaryKey({columns: [table.accountId, table.releaseId]})],
);

/** The last "Add to collection" request sent for each release. */
export const discogsCollectionAdds = pgTable(
  'discogs_collection_adds',
  {
    accountId: createConnectionColumn(),
    releaseId: integer().notNull(),
    sentAt: createTimeColumn().notNull(),
    isAcknowledged: boolean().notNull().default(false),
  },
  table => [primaryKey({columns: [table.accountId, table.releaseId]})],
);

export type Connection = typeof discogsConnections.$inferSelect;
export type ListRead = typeof discogsListReads.$inferSelect;
export type Want = typeof discogsWants.$inferSelect;
export type NewWant = typeof discogsWants.$inferInsert;
