import type {Catalog} from '../catalog/catalog';
import {
  assertCoverModelVersion,
  loadIndexedCovers,
  type CoverSource,
} from './coverIndex';
import {CODE_BYTE_COUNT} from './embedding';

const WORD_COUNT = CODE_BYTE_COUNT / 4;
const PAGE_ROW_COUNT = 20_000;

function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Returns the indexes of the `limit` codes in `words` nearest to `query`. */
function findNearestIndexes(
  words: Int32Array,
  query: Int32Array,
  limit: number,
) {
  const nearest: {index: number; distance: number}[] = [];
  let maxDistance = Infinity;
  for (let offset = 0; offset < words.length; offset += WORD_COUNT) {
    let distance = 0;
    for (let word = 0; word < WORD_COUNT; word++) {
      distance += countBits(words[offset + word] ^ query[word]);
    }
    if (distance < maxDistance) {
      nearest.push({index: offset / WORD_COUNT, distance});
      nearest.sort((first, second) => first.distance - second.distance);
      nearest.splice(limit);
      maxDistance = nearest[limit - 1]?.distance ?? Infinity;
    }
  }
  return nearest.map(({index}) => index);
}

/**
 * Copies the catalog's codes into memory, 72 bytes a cover. With a JIT, as on
 * the server, a scan of them avoids SQLite's function calls for every row.
 */
export async function loadMemoryCoverSource(
  catalog: Catalog,
): Promise<CoverSource> {
  await assertCoverModelVersion(catalog);
  const {coverCount} = catalog.info;
  const releaseIds = new Float64Array(coverCount);
  const codes = new Uint8Array(coverCount * CODE_BYTE_COUNT);
  for (let start = 0; start < coverCount; start += PAGE_ROW_COUNT) {
    const rows = await catalog.connection.execute(
      'select release_id, code from covers where release_id > ? order by release_id limit ?',
      [releaseIds[start - 1] ?? Number.MIN_SAFE_INTEGER, PAGE_ROW_COUNT],
    );
    (rows as [number, Uint8Array][]).forEach(([releaseId, code], index) => {
      releaseIds[start + index] = releaseId;
      codes.set(code, (start + index) * CODE_BYTE_COUNT);
    });
  }

  const words = new Int32Array(codes.buffer);
  return {
    coverCount,
    findNearest(code, limit) {
      const query = new Int32Array(Uint8Array.from(code).buffer);
      return loadIndexedCovers(
        catalog,
        findNearestIndexes(words, query, limit).map(index => [
          releaseIds[index],
          codes.subarray(
            index * CODE_BYTE_COUNT,
            (index + 1) * CODE_BYTE_COUNT,
          ),
        ]),
      );
    },
  };
}
