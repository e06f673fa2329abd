import type {RecordMedia} from './useRecordMedia';

type TracklistEntry = RecordMedia['tracklist'][number];

export type Track = TracklistEntry['subTracks'][number];

export type TracklistRow =
  | {kind: 'side'; side: string}
  | {kind: 'heading'; title: string}
  /** An `index` row names a work whose parts follow as `subTrack` rows. */
  | {kind: 'track' | 'index' | 'subTrack'; track: Track};

// "A", "B2" and "AA1" name a side; "1" and "CD1-3" do not.
const SIDE_PATTERN = /^([A-Z])\1*(?![A-Z])/;

function getSide({position, subTracks}: TracklistEntry): string | undefined {
  return (position ?? subTracks.at(0)?.position)?.match(SIDE_PATTERN)?.[0];
}

/** Flattens a tracklist. One without headings of its own is split into sides. */
export function getTracklistRows(tracklist: TracklistEntry[]): TracklistRow[] {
  const hasHeadings = tracklist.some(entry => entry.isHeading);
  const rows: TracklistRow[] = [];
  let currentSide: string | undefined;
  for (const entry of tracklist) {
    const side = getSide(entry);
    if (!hasHeadings && side !== undefined && side !== currentSide) {
      currentSide = side;
      rows.push({kind: 'side', side});
    }
    rows.push(
      entry.isHeading
        ? {kind: 'heading', title: entry.title}
        : {kind: entry.subTracks.length > 0 ? 'index' : 'track', track: entry},
      ...entry.subTracks.map(track => ({kind: 'subTrack' as const, track})),
    );
  }
  return rows;
}
