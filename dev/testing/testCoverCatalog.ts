import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {renderSleeve} from '../../tools/art/renderSleeve';
import {buildCatalog} from '../../tools/catalog/buildCatalog';
import {toSourceRelease} from '../../tools/catalog/sourceRelease';

/** Release ids count from 1. The last album's cover is not indexed. */
const ALBUMS = [
  ['Miles Davis', 'Kind Of Blue'],
  ['Joni Mitchell', 'Court And Spark'],
  ['Fela Kuti', 'Gentleman'],
  ['Kraftwerk', 'Computer World'],
  ['Nina Simone', 'Pastel Blues'],
  ['Talking Heads', 'Remain In Light'],
];

export const UNINDEXED_RELEASE_ID = ALBUMS.length;

export function renderTestSleeve(releaseId: number): Promise<Buffer> {
  const [artist, title] = ALBUMS[releaseId - 1];
  return renderSleeve({seed: releaseId, artist, title});
}

/** Builds a small catalog with covers in `directory`, and returns its path. */
export async function buildTestCoverCatalog(
  directory: string,
): Promise<string> {
  const coverDirectory = path.join(directory, 'covers');
  await mkdir(coverDirectory);
  for (let releaseId = 1; releaseId < UNINDEXED_RELEASE_ID; releaseId++) {
    await writeFile(
      path.join(coverDirectory, `${releaseId}.jpg`),
      await renderTestSleeve(releaseId),
    );
  }
  const outputPath = path.join(directory, 'catalog.sqlite');
  await buildCatalog({
    releases: ALBUMS.map(([artist, title], index) =>
      toSourceRelease({
        releaseId: index + 1,
        masterId: null,
        artist,
        title,
        label: 'Test Records',
        catalogNo: `TR ${index + 1}`,
        year: 1970,
        format: 'LP, Album',
        country: 'US',
        barcodes: [],
      }),
    ),
    coverDirectories: [coverDirectory],
    outputPath,
  });
  return outputPath;
}
