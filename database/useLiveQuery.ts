import {getTableName, type Table} from 'drizzle-orm';
import {createContext, useContext, useEffect, useState} from 'react';
import type {Database, Queries} from './database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (database === null) {
    throw new Error('useDatabase requires a DatabaseContext provider');
  }
  return database;
}

export interface LiveQuery<Data> {
  /** Undefined until the first result; kept while a later one loads. */
  data: Data | undefined;
  error: unknown;
  retry: () => void;
}

/**
 * Runs `query` now, when it changes, and after each commit to one of `tables`.
 * `query` must be stable: a module-level function or a `useCallback` result.
 */
export function useLiveQuery<Data>(
  query: (queries: Queries) => Promise<Data>,
  tables: readonly Table[],
): LiveQuery<Data> {
  const database = useDatabase();
  const [result, setResult] = useState<{data?: Data; error?: unknown}>({});
  const [attempt, setAttempt] = useState(0);
  const tableNames = tables.map(getTableName).join();

  useEffect(() => {
    let latestRun = 0;
    const runQuery = async () => {
      const run = ++latestRun;
      const nextResult = await query(database.reader).then(
        data => ({data}),
        (error: unknown) => ({error}),
      );
      if (run === latestRun) {
        setResult(nextResult);
      }
    };
    void runQuery();
    const unsubscribe = database.subscribe(tables, runQuery);
    return () => {
      latestRun++;
      unsubscribe();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `tableNames` identifies `tables`.
  }, [database, query, tableNames, attempt]);

  return {
    data: result.data,
    error: result.error,
    retry: () => setAttempt(attempt + 1),
  };
}
