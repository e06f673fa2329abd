import type {StoredRelease} from '../catalog/releaseQueries';
import {MIN_CATALOG_NO_LENGTH} from '../catalog/tokens';
import {getNameKey, normalizeCatalogNo} from './normalize';
import type {PreparedText} from './preparedText';
import {foldLookAlikes} from './searchText';

const MAX_WORD_COUNT = 6;
const MAX_LENGTH = 20;

/** Returns each run of whole words in one line that may be a catalogue number. */
export function getCatalogNoRuns({words}: PreparedText): Set<string> {
  const runs = new Set<string>();
  words.forEach((firstWord, index) => {
    let run = '';
    for (const word of words.slice(index, index + MAX_WORD_COUNT)) {
      run += word.text;
      if (word.line !== firstWord.line || run.length > MAX_LENGTH) {
        break;
      }
      const isWholeLine =
        words[index - 1]?.line !== word.line &&
        word.end === words[words.length - 1].end;
      if (
        run.length >= MIN_CATALOG_NO_LENGTH &&
        (isWholeLine || /\d/.test(run))
      ) {
        runs.add(run);
      }
    }
  });
  return runs;
}

/**
 * Returns the ids of the `releases` whose catalogue number is in the text. A
 * number that is part of a longer matching one, or of the name, does not count.
 */
export function findCatalogNoReleaseIds(
  text: PreparedText,
  releases: readonly StoredRelease[],
): number[] {
  const runs = new Set([...getCatalogNoRuns(text)].map(foldLookAlikes));
  if (runs.size === 0) {
    return [];
  }
  const matches = releases.flatMap(({release, catalogNos}) =>
    catalogNos
      .map(normalizeCatalogNo)
      .filter(
        key =>
          runs.has(foldLookAlikes(key)) &&
          !getNameKey(release.artist, release.title).includes(key),
      )
      .map(key => ({releaseId: release.releaseId, key})),
  );
  const keys = [...new Set(matches.map(match => match.key))];
  const longestMatches = matches.filter(
    ({key}) => !keys.some(other => other !== key && other.includes(key)),
  );
  return [...new Set(longestMatches.map(match => match.releaseId))];
}
