import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {copyFile, mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {CatalogRelease} from '../../recognition/release';
import {renderSleeve} from '../../tools/art/renderSleeve';
import {buildCatalog} from '../../tools/catalog/buildCatalog';
import {toSourceRelease} from '../../tools/catalog/sourceRelease';
import {COVER_MODEL_PATH} from '../../tools/node/coverEmbedder';
import {renderBarcode, renderSampleLabel} from './sampleImages';
import {createSampleAlbums} from './sampleReleases';

const OUTPUT_DIRECTORY = 'build/sample';
const HASH_PATH = `${OUTPUT_DIRECTORY}/sources.sha256`;

/** The preview offers labels and barcodes for this many albums. */
const PICTURED_ALBUM_COUNT = 72;

const SOURCE_DIRECTORIES = [
  path.dirname(COVER_MODEL_PATH),
  'dev/sample',
  'recognition/catalog',
  'tools/art',
  'tools/catalog',
  'tools/covers',
  'tools/labels',
];

function hashSources(): string {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES) {
    for (const fileName of readdirSync(directory).sort()) {
      hash.update(readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex');
}

function getCoverPath({releaseId}: CatalogRelease): string {
  return `${OUTPUT_DIRECTORY}/covers/${releaseId}.jpg`;
}

async function writeCover(release: CatalogRelease): Promise<void> {
  const cover = await renderSleeve({...release, seed: release.releaseId});
  await writeFile(getCoverPath(release), cover);
}

async function writeLabelAndBarcode(release: CatalogRelease): Promise<void> {
  const fileName = `${release.releaseId}.png`;
  await writeFile(
    `${OUTPUT_DIRECTORY}/labels/${fileName}`,
    await renderSampleLabel(release),
  );
  for (const barcode of release.barcodes) {
    await writeFile(
      `${OUTPUT_DIRECTORY}/barcodes/${fileName}`,
      await renderBarcode(barcode),
    );
  }
}

/** Writes the sample catalog and its images, unless they are up to date. */
export async function buildSample(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) {
    return;
  }
  console.log(`Building the sample catalog in ${OUTPUT_DIRECTORY}`);
  const coverDirectory = `${OUTPUT_DIRECTORY}/covers`;
  await rm(coverDirectory, {recursive: true, force: true});
  for (const name of ['covers', 'labels', 'barcodes']) {
    await mkdir(`${OUTPUT_DIRECTORY}/${name}`, {recursive: true});
  }

  const albums = createSampleAlbums();
  const releases = albums.flat();
  await Promise.all([
    ...albums.map(([original]) => writeCover(original)),
    ...albums.slice(0, PICTURED_ALBUM_COUNT).flat().map(writeLabelAndBarcode),
  ]);
  await buildCatalog({
    releases: releases.map(toSourceRelease),
    outputPath: `${OUTPUT_DIRECTORY}/catalog.sqlite`,
    coverDirectories: [coverDirectory],
  });
  // Copied only now, so that the builder embeds each artwork once.
  for (const [original, ...reissues] of albums) {
    for (const reissue of reissues) {
      await copyFile(getCoverPath(original), getCoverPath(reissue));
    }
  }
  await writeFile(
    `${OUTPUT_DIRECTORY}/releases.json`,
    JSON.stringify(releases),
  );
  await writeFile(HASH_PATH, sourceHash);
}
