import {mkdir, rename, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {openCatalog, type CatalogInfo} from '../../recognition/catalog/catalog';
import type {SqlConnection} from '../../recognition/sql';
import {indexCovers} from '../covers/indexCovers';
import {openNodeSqlDriver} from '../node/sqlDriver';
import {executeAll} from './sqlBatch';
import {stageReleases, type SourceReleases} from './staging';
import {keepReleases, rankReleases} from './thinning';
import {dropTables, writeTables} from './writeTables';

/** Each attempt aims this far under the limit, so that few are needed. */
const SIZE_MARGIN = 0.99;

export interface BuildCatalogOptions {
  releases: SourceReleases;
  outputPath: string;
  dumpDate?: string | null;
  coverDirectories?: readonly string[];
  maxByteCount?: number;
  onCoverProgress?(fileIndex: number, fileCount: number): void;
}

export interface BuildReport {
  info: CatalogInfo;
  droppedReleaseCount: number;
  droppedAlbumCount: number;
  unreadableCoverPaths: string[];
}

async function compactCatalog(connection: SqlConnection): Promise<CatalogInfo> {
  await connection.execute('vacuum main');
  return (await openCatalog(connection)).info;
}

/** Writes the staged releases. Skips the covers if the text alone is too big. */
async function writeCatalog(
  connection: SqlConnection,
  options: BuildCatalogOptions,
) {
  await writeTables(connection, options.dumpDate ?? null);
  const textInfo = await compactCatalog(connection);
  if (textInfo.byteCount > (options.maxByteCount ?? Infinity)) {
    return {info: textInfo, unreadableCoverPaths: []};
  }
  const {coverCount, unreadablePaths} = await indexCovers(connection, {
    directories: options.coverDirectories ?? [],
    getReleases: (await openCatalog(connection)).getReleases,
    onProgress: options.onCoverProgress,
  });
  await connection.execute('update info set cover_count = ?', [coverCount]);
  return {
    info: await compactCatalog(connection),
    unreadableCoverPaths: unreadablePaths,
  };
}

async function fillCatalog(
  connection: SqlConnection,
  options: BuildCatalogOptions,
): Promise<BuildReport> {
  const {maxByteCount = Infinity} = options;
  // A failed build is deleted, so the file needs no journal.
  await executeAll(connection, [
    'pragma journal_mode = off',
    'pragma synchronous = off',
  ]);
  await stageReleases(connection, options.releases);
  let result = await writeCatalog(connection, options);
  const fullInfo = result.info;
  if (fullInfo.releaseCount === 0) {
    throw new Error('The dump holds no vinyl release');
  }

  if (fullInfo.byteCount > maxByteCount) {
    await rankReleases(connection);
  }
  while (result.info.byteCount > maxByteCount) {
    const {releaseCount, byteCount} = result.info;
    const keptShare = (maxByteCount / byteCount) * SIZE_MARGIN;
    await keepReleases(connection, Math.floor(releaseCount * keptShare));
    await dropTables(connection);
    result = await writeCatalog(connection, options);
    if (result.info.releaseCount === 0) {
      throw new Error(`No release fits in ${maxByteCount} bytes`);
    }
  }
  return {
    ...result,
    droppedReleaseCount: fullInfo.releaseCount - result.info.releaseCount,
    droppedAlbumCount: fullInfo.albumCount - result.info.albumCount,
  };
}

/** Replaces `outputPath` only once the new catalog is complete. */
export async function buildCatalog(
  options: BuildCatalogOptions,
): Promise<BuildReport> {
  // A mistyped directory must fail before the dump is read, not hours later.
  await Promise.all(
    (options.coverDirectories ?? []).map(directory => stat(directory)),
  );
  await mkdir(path.dirname(options.outputPath), {recursive: true});
  const partialPath = `${options.outputPath}.${process.pid}.partial`;
  await rm(partialPath, {force: true});
  const connection = openNodeSqlDriver(partialPath);
  try {
    const report = await fillCatalog(connection, options).finally(
      connection.close,
    );
    await rename(partialPath, options.outputPath);
    return report;
  } finally {
    await rm(partialPath, {force: true});
  }
}
