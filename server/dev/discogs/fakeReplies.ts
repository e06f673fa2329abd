import type {CatalogRelease} from '@riffle/recognition/release';
import {getSampleTracks} from '../media/sampleTracks';
import type {FakeRow} from './fakeAccounts';

const MAX_PAGE_SIZE = 100;

export function toBasicInformation(release: CatalogRelease, artUrl: string) {
  return {
    id: release.releaseId,
    master_id: release.masterId ?? 0,
    title: release.title,
    year: release.year ?? 0,
    artists: [{name: release.artist, anv: '', join: ''}],
    labels: [
      {
        name: release.label ?? 'Not On Label',
        catno: release.catalogNo ?? 'none',
      },
    ],
    formats: [
      {
        name: release.format === 'CD' ? 'CD' : 'Vinyl',
        qty: '1',
        descriptions: release.format?.split(', '),
      },
    ],
    thumb: artUrl,
    cover_image: artUrl,
  };
}

export function toReleaseReply(release: CatalogRelease, artUrl: string) {
  const tracks = getSampleTracks(release).map(track => ({
    type_: 'track',
    ...track,
  }));
  const suite = {
    type_: 'index',
    position: '',
    title: 'Closing Suite',
    duration: '',
    sub_tracks: tracks.slice(-2),
  };
  return {
    ...toBasicInformation(release, artUrl),
    country: release.country,
    identifiers: release.barcodes.map(value => ({type: 'Barcode', value})),
    images: [{type: 'primary', uri: artUrl, uri150: artUrl}],
    tracklist: [...tracks.slice(0, -2), suite],
    lowest_price: 24.5,
    num_for_sale: 17,
  };
}

/** Returns null for a page past the last. */
export function getPage(
  rows: FakeRow[],
  query: {page?: string; per_page?: string},
) {
  const page = Number(query.page ?? 1);
  const pageSize = Math.min(Number(query.per_page ?? 50), MAX_PAGE_SIZE);
  const pages = Math.max(1, Math.ceil(rows.length / pageSize));
  return page > pages
    ? null
    : {
        pagination: {page, pages, per_page: pageSize, items: rows.length},
        rows: rows.slice((page - 1) * pageSize, page * pageSize),
      };
}
