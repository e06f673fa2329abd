/** Files that are excluded from cloud backup. Paths are relative to the store. */
export interface FileStore {
  /** Creates parent directories. Rejects with `DiskFullError` when out of space. */
  writeFile(relativePath: string, bytes: Uint8Array): Promise<void>;
  /** Resolves even if the file is missing. */
  removeFile(relativePath: string): Promise<void>;
  /** Returns the relative paths of the files in `relativeDirectory`. */
  listFiles(relativeDirectory: string): Promise<string[]>;
  /** Returns a URI that `Image` can load. */
  getUri(relativePath: string): string;
}

export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
