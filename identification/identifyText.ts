import {createPersonalNameSource} from '../database/personalNames';
import {
  matchText,
  type NameCandidate,
  type TextQuery,
} from '../recognition/text/matchText';
import {
  createNamedAlbums,
  createPressingAlbums,
  removeDuplicateAlbums,
} from './albums';
import {identifyByCorrection} from './identifyByCorrection';
import {resolveAlbums, type AlbumGroup} from './resolveAlbums';
import type {
  AlbumCandidate,
  Identification,
  IdentificationSources,
} from './types';

const SEARCH_NAME_LIMIT = 20;

export function getQueryText(query: TextQuery): string {
  return 'text' in query
    ? query.text
    : query.lines.map(line => line.text).join('\n');
}

/** A catalogue number in the text narrows a name to the albums that carry it. */
function createAlbumGroup(name: NameCandidate): AlbumGroup {
  const {score, releases, catalogNoReleaseIds, recordIds} = name;
  const pressings = releases.filter(release =>
    catalogNoReleaseIds.includes(release.releaseId),
  );
  return pressings.length > 0
    ? {score, albums: createPressingAlbums(pressings, score)}
    : {score, albums: createNamedAlbums(releases, score), recordIds};
}

/** Matches the catalog and the user's records, without Corrections. */
export async function matchAlbumGroups(
  {database, catalog}: IdentificationSources,
  query: TextQuery,
  limit?: number,
): Promise<AlbumGroup[]> {
  const personalNames = createPersonalNameSource(database);
  const match = await matchText(catalog, query, {personalNames, limit});
  return match.status === 'unknown'
    ? []
    : match.candidates.map(createAlbumGroup);
}

export async function identifyText(
  sources: IdentificationSources,
  query: TextQuery,
): Promise<Identification> {
  return (
    (await identifyByCorrection(sources, getQueryText(query))) ??
    resolveAlbums(sources, await matchAlbumGroups(sources, query))
  );
}

/** Lists the albums for a search box, best first. */
export async function searchAlbums(
  sources: IdentificationSources,
  text: string,
): Promise<AlbumCandidate[]> {
  const groups = await matchAlbumGroups(
    sources,
    {kind: 'typed', text},
    SEARCH_NAME_LIMIT,
  );
  const {candidates} = await resolveAlbums(sources, groups);
  const corrected =
    (await identifyByCorrection(sources, text))?.candidates ?? [];
  return removeDuplicateAlbums([...corrected, ...candidates]);
}
