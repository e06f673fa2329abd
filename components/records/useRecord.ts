import {useCallback} from 'react';
import type {Queries} from '../../database/database';
import {getRecord} from '../../database/records';
import {records} from '../../database/schema/records';
import {useLiveQuery} from '../../database/useLiveQuery';

/** `data` is undefined while loading, and null for a missing record. */
export function useRecord(recordId: string) {
  const query = useCallback(
    (queries: Queries) => getRecord(queries, recordId),
    [recordId],
  );
  return useLiveQuery(query, [records]);
}
