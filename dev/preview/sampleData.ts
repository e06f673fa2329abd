import type {Database, Queries} from '../../database/database';
import {addRecords} from '../../database/records';
import {digItems, digs} from '../../database/schema/digs';
import type {RecordStatus} from '../../database/schema/records';
import {createRowStamp} from '../../database/syncedRows';
import {groupByAlbum} from '../../identification/albums';
import type {Outcome} from '../../identification/types';
import {
  pickReleaseFields,
  type CatalogRelease,
} from '../../recognition/release';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SAMPLE_ALBUM_COUNT = 72;
const OUTCOME_CYCLE: Outcome[] = ['owned', 'wanted', 'new', 'owned'];
const SAMPLE_DIGS = [
  {place: 'Saturday fair', daysAgo: 0, itemCount: 18},
  {place: 'Basement crates', daysAgo: 8, itemCount: 11},
  {place: 'Harbour market', daysAgo: 22, itemCount: 7},
];

export interface SampleAlbum {
  release: CatalogRelease;
  /** The outcome once the sample data is loaded. */
  outcome: Outcome;
}

export function listSampleAlbums(releases: CatalogRelease[]): SampleAlbum[] {
  return groupByAlbum(releases)
    .slice(0, SAMPLE_ALBUM_COUNT)
    .map((pressings, index) => ({
      release:
        pressings.find(pressing => pressing.barcodes.length > 0) ??
        pressings[0],
      outcome: OUTCOME_CYCLE[index % OUTCOME_CYCLE.length],
    }));
}

export function addConfirmedRecords(
  transaction: Queries,
  entries: {release: CatalogRelease; status: RecordStatus}[],
) {
  return addRecords(
    transaction,
    entries.map(({release, status}, index) => ({
      ...pickReleaseFields(release),
      barcode: release.barcodes[0] ?? null,
      status,
      source: 'manual',
      isPressingConfirmed: true,
      createdAt: Date.now() - index * DAY_MS,
    })),
  );
}

async function addSampleDigs(
  transaction: Queries,
  albums: SampleAlbum[],
): Promise<void> {
  for (const {place, daysAgo, itemCount} of SAMPLE_DIGS) {
    const endedAt = Date.now() - daysAgo * DAY_MS - MINUTE_MS;
    const startedAt = endedAt - 48 * MINUTE_MS;
    const stamp = createRowStamp();
    await transaction
      .insert(digs)
      .values({...stamp, place, startedAt, endedAt});
    await transaction.insert(digItems).values(
      albums
        .slice(daysAgo, daysAgo + itemCount)
        .map(({release, outcome}, index) => ({
          ...pickReleaseFields(release),
          ...createRowStamp(),
          digId: stamp.id,
          method: 'cover' as const,
          outcome,
          listenLater: index === 1 || index === 6,
          note: index === 1 ? 'Light ring wear, clean inner.' : null,
          at: startedAt + index * MINUTE_MS,
        })),
    );
  }
}

/** Adds a shelf, a wantlist and three digs. */
export function addSampleData(
  database: Database,
  albums: SampleAlbum[],
): Promise<void> {
  return database.write(async transaction => {
    await addConfirmedRecords(
      transaction,
      albums.flatMap(({release, outcome}) =>
        outcome === 'new' ? [] : [{release, status: outcome}],
      ),
    );
    await addSampleDigs(transaction, albums);
  });
}
