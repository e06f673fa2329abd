import {and, inArray, isNull, sql, type SQL} from 'drizzle-orm';
import type {PersonalNameSource} from '../recognition/text/types';
import type {Database} from './database';
import {records} from './schema/records';

const PERSONAL_RECORD_COLUMNS = {
  recordId: records.id,
  nameKey: records.nameKey,
  releaseId: records.releaseId,
  masterId: records.masterId,
  artist: records.artist,
  title: records.title,
  label: records.label,
  catalogNo: records.catalogNo,
  year: records.year,
  format: records.format,
  country: records.country,
};

function toFtsQuery(substrings: readonly string[]): string {
  const phrases = substrings.map(text => `"${text.replace(/"/g, '""')}"`);
  return phrases.join(' OR ') || '""';
}

/** Searches the `record_names` index, which triggers keep up to date. */
export function createPersonalNameSource(
  database: Database,
): PersonalNameSource {
  const selectRecords = (condition: SQL) =>
    database.reader
      .select(PERSONAL_RECORD_COLUMNS)
      .from(records)
      .where(and(condition, isNull(records.deletedAt)));

  return {
    searchRecords: (substrings, limit) =>
      selectRecords(
        sql`${records}.rowid in (
          select rowid from record_names
          where record_names match ${toFtsQuery(substrings)}
          order by rank limit ${limit}
        )`,
      ),

    findRecordsByName: nameKeys =>
      selectRecords(inArray(records.nameKey, [...nameKeys])),
  };
}
