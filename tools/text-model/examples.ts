import type {Catalog} from '../../recognition/catalog/catalog';
import {getFeatures} from '../../recognition/text/features';
import type {TextKind} from '../../recognition/text/matchText';
import {prepareText} from '../../recognition/text/preparedText';
import {retrieveCatalogNames} from '../../recognition/text/retrieveNames';
import {explainShortlist} from '../../recognition/text/shortlist';
import {createQueryGenerator} from './generateQueries';
import type {Random} from './random';

/** The share of queries whose album is hidden from the matcher. */
const ABSENT_SHARE = 0.25;
/** A catalog rarely has all of an artist's albums, so a bare name proves little. */
const UNSPECIFIC_ABSENT_SHARE = 0.6;

export interface Example {
  /** The features of each shortlisted name. */
  featureRows: number[][];
  /** Whether each name is the query's album; none is when it is absent. */
  labels: boolean[];
  isAbsent: boolean;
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

/** Runs generated queries through the matcher, up to its features. */
export async function createExamples(
  catalog: Catalog,
  random: Random,
  kinds: readonly TextKind[],
  exampleCount: number,
): Promise<Example[]> {
  const generateQuery = await createQueryGenerator(catalog, random);
  const examples: Example[] = [];
  while (examples.length < exampleCount) {
    const {query, nameId, isSpecific} = await generateQuery(
      random.pickItem(kinds),
    );
    const text = prepareText(query);
    if (text.text === '') {
      continue;
    }
    const expectedNameIds = await getAlbumNameIds(catalog, nameId);
    const isAbsent = random.hasChance(
      isSpecific ? ABSENT_SHARE : UNSPECIFIC_ABSENT_SHARE,
    );
    const names = await retrieveCatalogNames(catalog.connection, text);
    const explanations = await explainShortlist(
      catalog.connection,
      text,
      names.filter(name => !(isAbsent && expectedNameIds.has(name.nameId))),
    );
    examples.push({
      featureRows: getFeatures(text, explanations),
      labels: explanations.map(({name}) => expectedNameIds.has(name.nameId)),
      isAbsent,
    });
  }
  return examples;
}
