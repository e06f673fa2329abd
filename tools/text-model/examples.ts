import type {Catalog} from '../../recognition/catalog/catalog';
import type {Explanation} from '../../recognition/text/explainText';
import {getFeatures} from '../../recognition/text/features';
import type {TextKind} from '../../recognition/text/matchText';
import {prepareText} from '../../recognition/text/preparedText';
import {retrieveCatalogNames} from '../../recognition/text/retrieveNames';
import {explainShortlist} from '../../recognition/text/shortlist';
import {createQueryGenerator} from './generateQueries';
import type {Random} from './random';

/**
 * The assumed share of queries whose album is not in the catalog. It is higher
 * for the kinds that buzz with no one looking, which makes them more cautious.
 */
const ABSENT_SHARES: Record<TextKind, number> = {
  typed: 0.26,
  spine: 0.26,
  label: 1 / 3,
  sleeve: 1 / 3,
};
/** A catalog rarely has all of an artist's albums, so a bare name proves little. */
const UNSPECIFIC_ABSENT_SHARE = 0.6;

export interface Example {
  /** The features of each shortlisted name. */
  featureRows: number[][];
  /** Whether each name is the query's album; none is when it is absent. */
  labels: boolean[];
  isAbsent: boolean;
  weight: number;
}

/** Returns `nameId` and the other names of its albums. */
async function getAlbumNameIds({connection}: Catalog, nameId: number) {
  const rows = await connection.execute(
    `select name_id from master_names
    where master_id in (select master_id from releases where name_id = ?)`,
    [nameId],
  );
  return new Set([nameId, ...rows.flat()]);
}

/**
 * Runs generated queries through the matcher, up to its features. Most queries
 * give two examples: one with its album, and one with that album hidden.
 */
export async function createExamples(
  catalog: Catalog,
  random: Random,
  kinds: readonly TextKind[],
  queryCount: number,
): Promise<Example[]> {
  const generateQuery = await createQueryGenerator(catalog, random);
  const examples: Example[] = [];
  while (examples.length < queryCount * 2) {
    const {query, nameId, isSpecific, isVariant} = await generateQuery(
      random.pickItem(kinds),
    );
    const text = prepareText(query);
    if (text.text === '') {
      continue;
    }
    const expectedNameIds = await getAlbumNameIds(catalog, nameId);
    const isExpected = ({name}: Explanation) =>
      expectedNameIds.has(name.nameId);
    const explanations = await explainShortlist(
      catalog.connection,
      text,
      await retrieveCatalogNames(catalog.connection, text),
    );
    const featureRows = getFeatures(text, explanations);
    if (isVariant) {
      const labels = explanations.map(() => false);
      examples.push({
        featureRows,
        labels,
        isAbsent: true,
        weight: ABSENT_SHARES[text.kind],
      });
      continue;
    }
    const rivals = explanations.filter(explanation => !isExpected(explanation));
    const absentShare = isSpecific
      ? ABSENT_SHARES[text.kind]
      : UNSPECIFIC_ABSENT_SHARE;
    examples.push(
      {
        featureRows,
        labels: explanations.map(isExpected),
        isAbsent: false,
        weight: 1 - absentShare,
      },
      {
        featureRows: getFeatures(text, rivals),
        labels: rivals.map(isExpected),
        isAbsent: true,
        weight: absentShare,
      },
    );
  }
  return examples;
}
