import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** What the phone has asked the server about a release. It is not synced. */
export const releaseMedia = sqliteTable('release_media', {
  releaseId: integer().primaryKey(),
  /** Null with `artFetchedAt` set means that the release has no art. */
  artUrl: text(),
  artFetchedAt: integer(),
  identifiersFetchedAt: integer(),
  /** The last time that the art was missing or could not be embedded. */
  coverFailedAt: integer(),
});
