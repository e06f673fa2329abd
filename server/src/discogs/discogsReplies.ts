import {parseBarcode} from '@riffle/recognition/barcode';
import {stripArtistSuffix} from '@riffle/recognition/text/normalize';
import {Type, type Static} from 'typebox';
import {NullableInteger, OptionalText} from '../commonSchemas';
import {parseReply} from '../providers/providerRequest';

// Each function builds its result field by field, so that nothing unlisted,
// such as `lowest_price`, is stored or sent on.

const MAX_TEXT_LENGTH = 500;

const OptionalInteger = Type.Optional(NullableInteger);

const Artists = Type.Array(
  Type.Object({name: Type.String(), join: OptionalText}),
);

const trackProperties = {
  type_: OptionalText,
  position: OptionalText,
  title: Type.String(),
  duration: OptionalText,
};
const TrackReply = Type.Object(trackProperties);

const ReleaseReply = Type.Object({
  title: Type.String(),
  artists: Artists,
  master_id: OptionalInteger,
  identifiers: Type.Optional(
    Type.Array(Type.Object({type: Type.String(), value: Type.String()})),
  ),
  images: Type.Optional(
    Type.Array(Type.Object({type: Type.String(), uri: Type.String()})),
  ),
  tracklist: Type.Array(
    Type.Object({
      ...trackProperties,
      sub_tracks: Type.Optional(Type.Array(TrackReply)),
    }),
  ),
});

const ListRow = Type.Object({
  id: Type.Integer(),
  instance_id: Type.Optional(Type.Integer()),
  date_added: OptionalText,
  rating: Type.Optional(Type.Integer()),
  basic_information: Type.Object({
    title: Type.String(),
    artists: Artists,
    master_id: OptionalInteger,
    year: OptionalInteger,
    thumb: OptionalText,
    cover_image: OptionalText,
    labels: Type.Array(Type.Object({name: Type.String(), catno: OptionalText})),
    formats: Type.Array(
      Type.Object({
        name: Type.String(),
        qty: OptionalText,
        descriptions: Type.Optional(Type.Array(Type.String())),
      }),
    ),
  }),
});

const ListReply = Type.Object({
  pagination: Type.Object({pages: Type.Integer(), items: Type.Integer()}),
  releases: Type.Optional(Type.Array(ListRow)),
  wants: Type.Optional(Type.Array(ListRow)),
});

function joinArtists(artists: Static<typeof Artists>): string {
  return artists
    .map(({name, join}, index) => {
      const separator = ` ${join || ','} `.replace(/^ ,/, ',');
      const isLast = index === artists.length - 1;
      return stripArtistSuffix(name) + (isLast ? '' : separator);
    })
    .join('');
}

function toTrack({position, title, duration}: Static<typeof TrackReply>) {
  return {position: position || null, title, duration: duration || null};
}

export type DiscogsRelease = ReturnType<typeof parseRelease>;

export function parseRelease(body: string) {
  const reply = parseReply(ReleaseReply, body);
  const {identifiers = [], images = []} = reply;
  const image = images.find(({type}) => type === 'primary') ?? images.at(0);
  return {
    artist: joinArtists(reply.artists),
    title: reply.title,
    masterId: reply.master_id || null,
    artUrl: image?.uri || null,
    barcodes: identifiers
      .filter(({type}) => type === 'Barcode')
      .map(({value}) => parseBarcode(value))
      .flatMap(result => (result.status === 'valid' ? [result.barcode] : [])),
    tracklist: reply.tracklist.map(track => ({
      ...toTrack(track),
      isHeading: track.type_ === 'heading',
      subTracks: (track.sub_tracks ?? []).map(toTrack),
    })),
  };
}

function truncateText(text: string): string {
  return [...text].slice(0, MAX_TEXT_LENGTH).join('');
}

export type ListedRecord = NonNullable<ReturnType<typeof toListedRecord>>;

/** Returns null for a release that has no vinyl format. */
function toListedRecord(row: Static<typeof ListRow>) {
  const release = row.basic_information;
  const format = release.formats.find(({name}) => name === 'Vinyl');
  if (format === undefined) {
    return null;
  }
  const quantity = Number(format.qty);
  const description = format.descriptions?.join(', ') || format.name;
  const label = release.labels.at(0);
  const catalogNo = label?.catno === 'none' ? undefined : label?.catno;
  return {
    releaseId: row.id,
    masterId: release.master_id || null,
    artist: truncateText(joinArtists(release.artists)),
    title: truncateText(release.title),
    label: truncateText(stripArtistSuffix(label?.name ?? '')) || null,
    catalogNo: truncateText(catalogNo ?? '') || null,
    year: release.year || null,
    format: truncateText(
      quantity > 1 ? `${quantity}x${description}` : description,
    ),
    rating: row.rating || null,
    addedAt: Date.parse(row.date_added ?? '') || null,
    // Without an image, `thumb` is empty and `cover_image` may be a spacer.
    artUrl: release.thumb ? release.cover_image || release.thumb : null,
  };
}

export function parseListPage(body: string) {
  const {pagination, releases, wants} = parseReply(ListReply, body);
  return {
    pageCount: pagination.pages,
    totalCount: pagination.items,
    rows: (releases ?? wants ?? []).map(row => ({
      /** Unique within the list: a copy's id, or a want's release id. */
      rowId: row.instance_id ?? row.id,
      record: toListedRecord(row),
    })),
  };
}
