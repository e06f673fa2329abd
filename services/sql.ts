import type {SqlConnection} from '../recognition/sql';

/** One SQLite connection with FTS5 and `vec_distance_hamming`. */
export type SqlDriver = SqlConnection;

export interface SqlStorage {
  /** Opens the user's database, creating the file if it is missing. */
  openUserDatabase(): Promise<SqlDriver>;
  /** Opens the bundled catalog, read-only. */
  openCatalog(): Promise<SqlDriver>;
}
