import type {Catalog} from '../../recognition/catalog/catalog';
import {selectReleases} from '../../recognition/catalog/releaseQueries';
import type {CatalogRelease} from '../../recognition/release';
import type {TextKind, TextQuery} from '../../recognition/text/matchText';
import {generateSpine, generateTyped} from './lineQueries';
import {getPrintedFields} from './printedFields';
import {
  layOutFrontCover,
  layOutLabel,
  readPrintedLines,
  type PrintedContent,
} from './printedQueries';
import type {Random} from './random';

/** The share of queries drawn by pressing, which favours reissued albums. */
const BY_PRESSING_SHARE = 0.2;

const VARIANT_SHARE = 0.06;
const VARIANT_SUFFIXES = [
  'Live',
  '- Live',
  'Remixes',
  '(Remixes)',
  'Remixed',
  'In Dub',
  'Demos',
  'Instrumentals',
  'Acoustic',
  'Sessions',
  'II',
  'III',
  'Vol. 2',
  'Volume Two',
  'Part 2',
];

export interface GeneratedQuery {
  query: TextQuery;
  nameId: number;
  /** False when the text could be of any album by the artist. */
  isSpecific: boolean;
  /** True for an invented sequel, live or remix album of the name. */
  isVariant: boolean;
}

export async function createQueryGenerator(catalog: Catalog, random: Random) {
  const {connection} = catalog;
  const nameRows = await connection.execute(
    'select id, artist, title from names',
  );
  const names = nameRows as [id: number, artist: string, title: string][];
  const pressingRows = await connection.execute('select name_id from releases');
  const titlesByArtist = new Map<string, string[]>();
  for (const [, artist, title] of names) {
    const titles = titlesByArtist.get(artist) ?? [];
    titles.push(title);
    titlesByArtist.set(artist, titles);
  }

  const pickRelease = async () => {
    const [nameId] = random.hasChance(BY_PRESSING_SHARE)
      ? random.pickItem(pressingRows)
      : random.pickItem(names);
    return random.pickItem(
      await selectReleases(connection, 'name_id = ?', [nameId]),
    );
  };

  // The catalog has no track lists. Other titles stand in, above all the
  // artist's own, since an album's tracks often name its singles.
  const pickTrackTitles = ({artist, title, format}: CatalogRelease) => {
    if (!/LP|EP/.test(format ?? '') && random.hasChance(0.4)) {
      return [];
    }
    const ownTitles = random.shuffleItems(titlesByArtist.get(artist) ?? []);
    const trackTitles = Array.from({length: random.getInteger(2, 7)}, () =>
      random.hasChance(0.15) ? ownTitles.pop() : random.pickItem(names)[2],
    );
    return [...trackTitles, random.hasChance(0.2) ? title : undefined].flatMap(
      track => (track === undefined || track.length > 40 ? [] : [track]),
    );
  };

  return async (kind: TextKind): Promise<GeneratedQuery> => {
    const {release, nameId} = await pickRelease();
    const other = await pickRelease();
    const isVariant = random.hasChance(VARIANT_SHARE);
    const suffix = random.pickItem(VARIANT_SUFFIXES);
    const variant = {
      ...release,
      title: `${release.title} ${suffix}`,
      catalogNo: other.release.catalogNo,
    };
    const fields = getPrintedFields(
      random,
      isVariant ? variant : release,
      other.release,
    );
    if (kind === 'typed' || kind === 'spine') {
      const generate = kind === 'typed' ? generateTyped : generateSpine;
      const {text, isSpecific} = generate(random, fields);
      return {query: {kind, text}, nameId, isSpecific, isVariant};
    }
    const content: PrintedContent = {
      ...fields,
      trackTitles: random.shuffleItems(pickTrackTitles(release)),
      personNames: [
        fields.artist,
        other.release.artist,
        random.pickItem(names)[1],
      ].map(name => name.slice(0, 24)),
    };
    // The back of a sleeve reads much like a label.
    const isFront = kind === 'sleeve' && random.hasChance(0.75);
    const layOut = isFront ? layOutFrontCover : layOutLabel;
    const {lines, isSpecific} = layOut(random, content);
    return {
      query: readPrintedLines(random, kind, lines),
      nameId,
      isSpecific,
      isVariant,
    };
  };
}
