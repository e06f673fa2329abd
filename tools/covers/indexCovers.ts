import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {
  getCodeSimilarity,
  getCoverCode,
} from '../../recognition/cover/embedding';
import {inlineCoverImageProcessor} from '../../recognition/cover/imageProcessor';
import {COVER_MODEL_VERSION} from '../../recognition/cover/model';
import {embedArtwork, type CoverModel} from '../../recognition/cover/views';
import {getAlbumKey, type CatalogRelease} from '../../recognition/release';
import type {SqlConnection} from '../../recognition/sql';
import {loadNodeCoverEmbedder} from '../node/coverEmbedder';
import {loadImageFrame} from '../node/imageFrame';

interface IndexCoversOptions {
  /** Each holds files named `<releaseId>.jpg`. May be empty. */
  directories: readonly string[];
  /** Returns those of the releases that the catalog holds. */
  getReleases(releaseIds: number[]): Promise<CatalogRelease[]>;
  onProgress?(fileIndex: number, fileCount: number): void;
}

interface IndexCoversResult {
  coverCount: number;
  /** The files that could not be decoded. */
  unreadablePaths: string[];
}

const COVER_FILE_PATTERN = /^(\d+)\.jpg$/;
/** Two scans of an album that are this similar show one artwork. */
export const SAME_ARTWORK_SIMILARITY = 0.85;

async function listCoverFiles(directories: readonly string[]) {
  const pathsByReleaseId = new Map<number, string>();
  for (const directory of directories) {
    for (const fileName of (await readdir(directory)).sort()) {
      const digits = COVER_FILE_PATTERN.exec(fileName)?.[1];
      if (digits !== undefined) {
        pathsByReleaseId.set(Number(digits), path.join(directory, fileName));
      }
    }
  }
  return [...pathsByReleaseId];
}

/** Creates the cover tables and stores each distinct artwork of each album. */
export async function indexCovers(
  connection: SqlConnection,
  {directories, getReleases, onProgress}: IndexCoversOptions,
): Promise<IndexCoversResult> {
  await connection.execute(
    'create table covers (release_id integer primary key, code blob not null)',
  );
  await connection.execute(
    `create table cover_model as select ${COVER_MODEL_VERSION} as version`,
  );
  const result: IndexCoversResult = {coverCount: 0, unreadablePaths: []};
  const files = await listCoverFiles(directories);
  if (files.length === 0) {
    return result;
  }

  const model: CoverModel = {
    embedder: await loadNodeCoverEmbedder(),
    imageProcessor: inlineCoverImageProcessor,
  };
  const codesByAlbumKey = new Map<string, Uint8Array[]>();
  for (const [fileIndex, [releaseId, filePath]] of files.entries()) {
    onProgress?.(fileIndex, files.length);
    const [release] = await getReleases([releaseId]);
    if (release === undefined) {
      continue;
    }
    const frame = await loadImageFrame(filePath).catch(() => null);
    if (frame === null) {
      result.unreadablePaths.push(filePath);
      continue;
    }
    const embedding = await embedArtwork(model, frame);
    const albumKey = getAlbumKey(release);
    const albumCodes = codesByAlbumKey.get(albumKey) ?? [];
    const isDuplicate = albumCodes.some(
      code => getCodeSimilarity(embedding, code) >= SAME_ARTWORK_SIMILARITY,
    );
    if (!isDuplicate) {
      const code = getCoverCode(embedding);
      codesByAlbumKey.set(albumKey, [...albumCodes, code]);
      await connection.execute('insert into covers values (?, ?)', [
        releaseId,
        code,
      ]);
      result.coverCount++;
    }
  }
  return result;
}
