import type {Catalog} from '../catalog/catalog';
import {selectReleases} from '../catalog/releaseQueries';
import {MATCH_THRESHOLD, MAX_CANDIDATE_COUNT, type MatchStatus} from '../match';
import {findCatalogNoReleaseIds} from './catalogNos';
import type {Explanation} from './explainText';
import {getFeatures} from './features';
import {getFullRange} from './field';
import {sumBy} from './fieldFeatures';
import {getNetworkName, getProbabilities} from './model';
import {mergeNames, type Name} from './name';
import {getMean, prepareText, type PreparedText} from './preparedText';
import {
  dropDistantNames,
  retrieveCatalogNames,
  retrievePersonalNames,
} from './retrieveNames';
import {explainShortlist} from './shortlist';
import type {
  MatchTextOptions,
  NameCandidate,
  PersonalNameSource,
  TextMatch,
  TextQuery,
} from './types';
import networks from './weights.json';

export type * from './types';

const MAX_LIMIT = 20;
/** Below this, a candidate is not worth a question. */
const MIN_OFFERED_SCORE = 0.05;
/** A name that explains this share of typed text is a search result. */
const MIN_TYPED_COVERAGE = 0.8;

// OCR reads artwork as short fragments, and some fragment always spells a name.
// On a label or sleeve, fewer characters than these count for nothing, or
// allow only a question.
const MIN_PRINTED_OFFER_LENGTH = 4;
const MIN_PRINTED_MATCH_LENGTH = 7;

/** Names of one album, such as its original and its translated title. */
interface NameGroup {
  names: Name[];
  score: number;
  isOffered: boolean;
}

function getMaxScore(text: PreparedText, explanation: Explanation): number {
  const {artist, title, catalogNo} = explanation;
  const readLength = sumBy(
    [artist, title, catalogNo].flatMap(reading => reading.alignments),
    alignment => alignment.matchCount,
  );
  if (
    getNetworkName(text.kind) !== 'printed' ||
    readLength >= MIN_PRINTED_MATCH_LENGTH
  ) {
    return 1;
  }
  return readLength >= MIN_PRINTED_OFFER_LENGTH ? MATCH_THRESHOLD / 2 : 0;
}

/** Ranks the names, adding each to a better one that has all its albums. */
function rankNames(text: PreparedText, explanations: Explanation[]) {
  const scores = getProbabilities(
    networks[getNetworkName(text.kind)],
    getFeatures(text, explanations),
  );
  const scoredNames = explanations
    .map((explanation, index) => ({
      ...explanation,
      score: Math.min(scores[index], getMaxScore(text, explanation)),
    }))
    .sort((first, second) => second.score - first.score);
  const groups: NameGroup[] = [];
  for (const {name, score, explainedMask} of scoredNames) {
    const group = groups.find(
      ({names: [leader]}) =>
        name.albumIds.length > 0 &&
        name.albumIds.every(id => leader.albumIds.includes(id)),
    );
    if (group === undefined) {
      const isSearchResult =
        text.kind === 'typed' &&
        getMean(explainedMask, getFullRange(text)) >= MIN_TYPED_COVERAGE;
      groups.push({
        names: [name],
        score,
        isOffered: isSearchResult || score >= MIN_OFFERED_SCORE,
      });
    } else {
      group.names.push(name);
      group.score += score;
    }
  }
  return groups.sort((first, second) => second.score - first.score);
}

async function loadCandidates(
  catalog: Catalog,
  personalNames: PersonalNameSource | undefined,
  text: PreparedText,
  groups: NameGroup[],
): Promise<NameCandidate[]> {
  const allNames = groups.flatMap(group => group.names);
  const [allReleases, records = []] = await Promise.all([
    selectReleases(
      catalog.connection,
      'name_id in (select value from json_each(?))',
      [JSON.stringify(allNames.map(name => name.nameId))],
    ),
    personalNames?.findRecordsByName(allNames.map(name => name.key)),
  ]);
  return groups.map(({names, score}) => {
    const releases = names.flatMap(name =>
      allReleases.filter(({nameId}) => nameId === name.nameId),
    );
    return {
      score: Math.min(1, score),
      releases: releases.map(({release}) => release),
      catalogNoReleaseIds: findCatalogNoReleaseIds(text, releases),
      recordIds: records
        .filter(record => names.some(name => name.key === record.nameKey))
        .map(record => record.recordId),
    };
  });
}

function getStatus([best]: NameGroup[]): MatchStatus {
  if (best === undefined) {
    return 'unknown';
  }
  return best.score >= MATCH_THRESHOLD ? 'matched' : 'unsure';
}

/** Finds the names, in the catalog and the user's records, that `query` reads. */
export async function matchText(
  catalog: Catalog,
  query: TextQuery,
  {personalNames, limit = MAX_CANDIDATE_COUNT}: MatchTextOptions = {},
): Promise<TextMatch> {
  if (!(limit >= 1 && limit <= MAX_LIMIT)) {
    throw new Error(
      `limit must be between 1 and ${MAX_LIMIT}, received ${limit}`,
    );
  }
  const text = prepareText(query);
  if (text.text === '') {
    return {status: 'unknown', candidates: []};
  }
  const names = await Promise.all([
    retrieveCatalogNames(catalog.connection, text),
    personalNames ? retrievePersonalNames(personalNames, text) : [],
  ]);
  // On a label, tracks and credits can outweigh the right name's few grams.
  const closeNames =
    getNetworkName(text.kind) === 'printed'
      ? names.flat()
      : dropDistantNames(names.flat());
  const groups = rankNames(
    text,
    await explainShortlist(catalog.connection, text, mergeNames(closeNames)),
  );
  const offeredGroups = groups.filter(group => group.isOffered);
  const listedGroups = offeredGroups.length > 0 ? offeredGroups : groups;
  return {
    status: getStatus(offeredGroups),
    candidates: await loadCandidates(
      catalog,
      personalNames,
      text,
      listedGroups.slice(0, limit),
    ),
  };
}
