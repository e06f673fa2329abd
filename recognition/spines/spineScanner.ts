import type {Frame, Quadrilateral} from '../frame';
import {getAxisX, getSpineText, groupSpines, type Spine} from './groupSpines';
import {estimateShift, readColorProfile, type ColorProfile} from './motion';
import {getSpineOutlines} from './spineOutlines';
import {SpineTracker} from './spineTracker';
import {getSum} from './statistics';
import {
  getNormalizedTexts,
  TEXT_DIRECTIONS,
  type Observation,
  type Track,
} from './track';
import {readVerticalLines, type TextDirection} from './verticalLines';

export interface SpineReading {
  text: string;
  direction: TextDirection;
}

export interface ScannedSpine {
  /** The same for a physical spine in every frame of the sweep. */
  trackId: number;
  spine: Spine;
  outline: Quadrilateral;
  /** The combined text of all frames in each direction, most likely first. */
  readings: SpineReading[];
}

export interface FrameScan {
  spines: ScannedSpine[];
  removedTrackIds: number[];
  isTooFast: boolean;
  /** Of the camera, to the right, in frame widths a second. */
  velocity: number;
}

/** In frame widths a second. Faster motion blurs the print, so OCR is skipped. */
const MAX_SPEED = 0.6;
/** In frame widths. Past this, some spines appear in only one frame. */
const MAX_SHIFT = 0.5;
const MIN_TEXT_LENGTH = 4;

/** OCR of upside-down text gives fewer readings, and fewer word-like tokens. */
function getPlausibility(track: Track, direction: TextDirection): number {
  const words = track.texts[direction].match(/[^\s\d!-@[-`{-~]{3,}/g) ?? [];
  return track.readings[direction].length * getSum(words, word => word.length);
}

function getReadings(track: Track): SpineReading[] {
  return TEXT_DIRECTIONS.filter(direction => track.texts[direction] !== '')
    .sort((a, b) => getPlausibility(track, b) - getPlausibility(track, a))
    .map(direction => ({text: track.texts[direction], direction}));
}

/** The frame's edge cuts such a spine, so its print is incomplete or reads as noise. */
function isAtEdge({axis, thickness}: Spine, frame: Frame): boolean {
  return [0, frame.height].some(y => {
    const x = getAxisX(axis, y);
    return x < thickness || x > frame.width - thickness;
  });
}

async function observeSpines(
  frame: Frame,
): Promise<(Observation & {spine: Spine})[]> {
  return groupSpines(await readVerticalLines(frame))
    .filter(spine => !isAtEdge(spine, frame))
    .map(spine => ({
      spine,
      x: getAxisX(spine.axis, frame.height / 2),
      thickness: spine.thickness,
      texts: {down: getSpineText(spine, 'down'), up: getSpineText(spine, 'up')},
    }))
    .filter(({texts}) =>
      getNormalizedTexts(texts).some(text => text.length >= MIN_TEXT_LENGTH),
    )
    .sort((a, b) => a.x - b.x);
}

/** Follows the spines of one sweep through its frames. It keeps no image. */
export class SpineScanner {
  private readonly tracker = new SpineTracker();
  private previous: {profile: ColorProfile; timeMs: number} | null = null;

  async scanFrame(frame: Frame, timeMs: number): Promise<FrameScan> {
    const profile = await readColorProfile(frame);
    const {previous} = this;
    this.previous = {profile, timeMs};
    const colorShift = previous ? estimateShift(previous.profile, profile) : 0;
    const elapsedSeconds = Math.max(1, timeMs - (previous?.timeMs ?? 0)) / 1000;
    // Colours can agree by chance over a small overlap, so only text may bridge one.
    const isShiftReliable =
      colorShift !== null && Math.abs(colorShift) <= MAX_SHIFT;
    this.tracker.moveCamera(isShiftReliable ? colorShift * frame.width : null);
    const colorVelocity = (colorShift ?? 0) / elapsedSeconds;
    if (Math.abs(colorVelocity) > MAX_SPEED) {
      return {
        spines: [],
        removedTrackIds: [],
        isTooFast: true,
        velocity: colorVelocity,
      };
    }

    const update = this.tracker.update(await observeSpines(frame));
    const shift =
      update.shift === null ? colorShift : update.shift / frame.width;
    const outlines = getSpineOutlines(
      update.tracked.map(({observation}) => observation.spine),
    );
    return {
      spines: update.tracked.map(({observation, track}, index) => ({
        trackId: track.id,
        spine: observation.spine,
        outline: outlines[index],
        readings: getReadings(track),
      })),
      removedTrackIds: update.removedTrackIds,
      isTooFast: shift === null || Math.abs(shift) > MAX_SHIFT,
      velocity: (shift ?? 0) / elapsedSeconds,
    };
  }
}
