import {normalizeText} from '../text/normalize';
import {addReading, combineReadings} from './readings';
import type {TextDirection} from './verticalLines';

export const TEXT_DIRECTIONS: readonly TextDirection[] = ['down', 'up'];

/** One spine in one frame, reduced to what the tracker needs. */
export interface Observation {
  /** Where the spine crosses the middle of the frame's height, in pixels. */
  x: number;
  thickness: number;
  /** Empty for a direction in which nothing was read. */
  texts: Record<TextDirection, string>;
}

/** One physical spine, across frames. */
export interface Track {
  id: number;
  segment: Segment;
  /** Along the segment, in frame pixels. */
  position: number;
  thickness: number;
  readings: Record<TextDirection, string[]>;
  /** The combined readings. */
  texts: Record<TextDirection, string>;
  normalizedTexts: string[];
}

/** A stretch of shelf seen in overlapping frames, with its own coordinates. */
export interface Segment {
  /** Sorted by position. */
  tracks: Track[];
}

/** In text heights. Adjacent spines are at least 1 apart. */
const MAX_POSITION_ERROR = 0.75;

export function getNormalizedTexts(
  texts: Record<TextDirection, string>,
): string[] {
  return TEXT_DIRECTIONS.map(direction =>
    normalizeText(texts[direction]),
  ).filter(text => text !== '');
}

/** Adds the observation's readings. Returns true if a combined text changed. */
export function updateTrack(track: Track, observation: Observation): boolean {
  let hasChanged = false;
  for (const direction of TEXT_DIRECTIONS) {
    const reading = observation.texts[direction];
    if (reading !== '') {
      track.readings[direction] = addReading(
        track.readings[direction],
        reading,
      );
    }
    // A reading that equals the combined text only confirms it.
    if (reading !== '' && reading !== track.texts[direction]) {
      const text = combineReadings(track.readings[direction]);
      hasChanged ||= text !== track.texts[direction];
      track.texts[direction] = text;
    }
  }
  if (hasChanged) {
    track.normalizedTexts = getNormalizedTexts(track.texts);
  }
  return hasChanged;
}

/** Returns the index of the first track at or after `position`. */
export function findTrackIndex({tracks}: Segment, position: number): number {
  let low = 0;
  let high = tracks.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tracks[middle].position < position) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function insertTrack(track: Track): void {
  const index = findTrackIndex(track.segment, track.position);
  track.segment.tracks.splice(index, 0, track);
}

/** Returns the track that occupies `position`, if there is one. */
export function findTrackAt(
  segment: Segment,
  position: number,
  thickness: number,
): Track | undefined {
  const index = findTrackIndex(segment, position);
  const getError = (track: Track) => Math.abs(track.position - position);
  return segment.tracks
    .slice(Math.max(0, index - 1), index + 1)
    .filter(
      track =>
        getError(track) <
        (MAX_POSITION_ERROR * (thickness + track.thickness)) / 2,
    )
    .sort((a, b) => getError(a) - getError(b))[0];
}

/**
 * Moves the tracks of `source` into `target`, adding `shift` to their
 * positions. Returns those that were dropped because `target` has their spine.
 */
export function mergeSegments(
  target: Segment,
  source: Segment,
  shift: number,
): Track[] {
  const duplicates = source.tracks.filter(track =>
    findTrackAt(target, track.position + shift, track.thickness),
  );
  for (const track of source.tracks) {
    if (!duplicates.includes(track)) {
      track.segment = target;
      track.position += shift;
      insertTrack(track);
    }
  }
  source.tracks = [];
  return duplicates;
}
