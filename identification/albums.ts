import type {VinylRecord} from '../database/schema/records';
import {
  getAlbumKey,
  pickReleaseFields,
  type CatalogRelease,
  type ReleaseFields,
} from '../recognition/release';
import type {Album} from './types';

/** Returns one array for each album, in order of first appearance. */
export function groupByAlbum<Release extends ReleaseFields>(
  releases: readonly Release[],
): Release[][] {
  const groups = new Map<string, Release[]>();
  for (const release of releases) {
    const key = getAlbumKey(release);
    const group = groups.get(key) ?? [];
    group.push(release);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Keeps the first occurrence of each album. */
export function removeDuplicateAlbums<Item extends Album>(
  albums: Item[],
): Item[] {
  const keys = albums.map(({release}) => getAlbumKey(release));
  return albums.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function findEarliestRelease(releases: CatalogRelease[]): CatalogRelease {
  return releases.reduce((earliest, release) =>
    (release.year ?? Infinity) < (earliest.year ?? Infinity)
      ? release
      : earliest,
  );
}

/** An album whose pressing is not known. */
export function createAlbum(
  release: ReleaseFields,
  score: number,
  recordId: string | null = null,
): Album {
  return {
    release: pickReleaseFields(release),
    recordId,
    pressings: [],
    isPressingConfirmed: false,
    score,
  };
}

export function createRecordAlbum(record: VinylRecord, score: number): Album {
  return createAlbum(record, score, record.id);
}

/** The albums of `releases`, much-reissued ones first, with no pressing known. */
export function createNamedAlbums(
  releases: CatalogRelease[],
  score: number,
): Album[] {
  return groupByAlbum(releases)
    .sort((first, second) => second.length - first.length)
    .map(group => createAlbum(findEarliestRelease(group), score));
}

/** The albums of `pressings`, which all fit a barcode or catalogue number. */
export function createPressingAlbums(
  pressings: CatalogRelease[],
  score: number,
): Album[] {
  return groupByAlbum(pressings).map(group => ({
    ...createAlbum(findEarliestRelease(group), score),
    pressings: group,
    isPressingConfirmed: group.length === 1,
  }));
}
