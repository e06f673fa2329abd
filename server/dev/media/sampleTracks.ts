import type {CatalogRelease} from '@riffle/recognition/release';

const ADJECTIVES = [
  'Slow',
  'Midnight',
  'Paper',
  'Northern',
  'Electric',
  'Quiet',
  'Golden',
];
const NOUNS = [
  'Harbour',
  'Signal',
  'Garden',
  'Motorway',
  'Waltz',
  'Lantern',
  'Tide',
  'Postcard',
  'Rooftops',
];
const POSITIONS = ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3'];

/** Invents tracks, the same for every pressing of an album. */
export function getSampleTracks(release: CatalogRelease) {
  const albumId = release.masterId ?? release.releaseId;
  return POSITIONS.map((position, index) => {
    const adjective = ADJECTIVES[(albumId + index * 3) % ADJECTIVES.length];
    const noun = NOUNS[(albumId + index * 5) % NOUNS.length];
    const seconds = 150 + ((albumId * 31 + index * 47) % 240);
    const paddedSeconds = String(seconds % 60).padStart(2, '0');
    return {
      position,
      title: `${adjective} ${noun}`,
      duration: `${Math.floor(seconds / 60)}:${paddedSeconds}`,
    };
  });
}
