import {parseBarcode} from '../../recognition/barcode';
import type {CatalogRelease} from '../../recognition/release';
import {
  normalizeCatalogNo,
  stripArtistSuffix,
} from '../../recognition/text/normalize';
import {
  findElements,
  getChildText,
  readReleaseElements,
  type XmlElement,
} from './dumpReader';

/** The builder's input: a release with all its labels and numbers. */
export interface SourceRelease extends Omit<
  CatalogRelease,
  'label' | 'catalogNo'
> {
  /** The artist credit as the sleeve prints it. */
  printedArtist: string;
  labels: string[];
  catalogNos: string[];
}

export function toSourceRelease({
  label,
  catalogNo,
  ...release
}: CatalogRelease): SourceRelease {
  return {
    ...release,
    printedArtist: release.artist,
    labels: label === null ? [] : [label],
    catalogNos: catalogNo === null ? [] : [catalogNo],
  };
}

/** Also removes newlines, which separate the values of a list column. */
function collapseWhitespace(text = ''): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Keeps the first value of each key, and drops those whose key is empty. */
function getDistinct(values: string[], getKey = (value: string) => value) {
  const keys = values.map(getKey);
  return values.filter(
    (_, index) => keys[index] !== '' && keys.indexOf(keys[index]) === index,
  );
}

function joinArtists(artists: XmlElement[], nameTag: 'name' | 'anv'): string {
  const credit = artists.map((artist, index) => {
    const name = stripArtistSuffix(
      getChildText(artist, nameTag) || getChildText(artist, 'name'),
    );
    if (index === artists.length - 1) {
      return name;
    }
    const join = getChildText(artist, 'join').trim() || ',';
    return join === ',' ? `${name}, ` : `${name} ${join} `;
  });
  return collapseWhitespace(credit.join(''));
}

/** Returns the format as a Discogs export writes it: `2xLP, Album`. */
function describeFormat(format: XmlElement): string {
  const quantity = Number(format.attributes.qty);
  const descriptions = findElements(format, 'descriptions/description').map(
    description => description.text,
  );
  const parts = [
    ...(descriptions.length > 0 ? descriptions : ['Vinyl']),
    format.attributes.text,
  ];
  const description = getDistinct(parts.map(collapseWhitespace)).join(', ');
  return quantity > 1 ? `${quantity}x${description}` : description;
}

function getBarcodes(element: XmlElement): string[] {
  const barcodes = findElements(element, 'identifiers/identifier')
    .filter(({attributes}) => attributes.type === 'Barcode')
    .map(({attributes}) => parseBarcode(attributes.value ?? ''))
    .flatMap(parsed => (parsed.status === 'valid' ? [parsed.barcode] : []));
  return getDistinct(barcodes);
}

/** Returns null for a release that is not on vinyl. */
export function parseVinylRelease(element: XmlElement): SourceRelease | null {
  const format = findElements(element, 'formats/format').find(
    ({attributes}) => attributes.name === 'Vinyl',
  );
  if (format === undefined) {
    return null;
  }
  const {id} = element.attributes;
  if (!/^\d{1,15}$/.test(id)) {
    throw new Error(`Release id must be an integer, received ${id}`);
  }
  const artists = findElements(element, 'artists/artist');
  const labels = findElements(element, 'labels/label');
  return {
    releaseId: Number(id),
    masterId: Number(getChildText(element, 'master_id')) || null,
    artist: joinArtists(artists, 'name'),
    printedArtist: joinArtists(artists, 'anv'),
    title: collapseWhitespace(getChildText(element, 'title')),
    labels: getDistinct(
      labels.map(({attributes}) =>
        stripArtistSuffix(collapseWhitespace(attributes.name)),
      ),
    ),
    catalogNos: getDistinct(
      labels.map(({attributes}) => collapseWhitespace(attributes.catno)),
      normalizeCatalogNo,
    ),
    year: Number(/^\d{4}/.exec(getChildText(element, 'released'))?.[0]) || null,
    format: describeFormat(format),
    country: collapseWhitespace(getChildText(element, 'country')) || null,
    barcodes: getBarcodes(element),
  };
}

export async function* readVinylReleases(
  dumpPath: string,
  onProgress?: (byteCount: number) => void,
): AsyncGenerator<SourceRelease> {
  for await (const element of readReleaseElements(dumpPath, onProgress)) {
    const release = parseVinylRelease(element);
    if (release !== null) {
      yield release;
    }
  }
}
