import type {ReleaseFields} from '../../recognition/release';
import {stripArtistSuffix} from '../../recognition/text/normalize';

/** A rendered spine. Lengths are in millimetres. */
export interface ShelfSpine {
  /** The x of its bottom left corner. */
  left: number;
  width: number;
  height: number;
  /** Clockwise, about the bottom left corner. */
  leanDegrees: number;
  background: string;
  ink: string;
  fontFamily: string;
  isBold: boolean;
  fontSize: number;
  direction: 'down' | 'up';
  /** Printed in order from `margin`, `pieceGap` apart. */
  pieces: string[];
  /** Printed at the far end. */
  endPiece: string;
  margin: number;
  pieceGap: number;
}

export const SLEEVE_HEIGHT = 315;

const FONT_FAMILIES = [
  'Liberation Sans, sans-serif',
  'Liberation Serif, serif',
  'Liberation Sans Narrow, sans-serif',
  'Liberation Mono, monospace',
  'DejaVu Sans, sans-serif',
  'DejaVu Serif, serif',
];

/** Background and ink. The last three have a contrast ratio below 3. */
export const SPINE_COLORS = [
  ['#1f3a5f', '#f2ede4'],
  ['#f2b134', '#241a0e'],
  ['#e8a598', '#4a1420'],
  ['#2d1b3d', '#f3e9f5'],
  ['#211c19', '#f6efe6'],
  ['#e9dfc7', '#1c1714'],
  ['#c9d7e4', '#1f3a5f'],
  ['#c8401f', '#fff4e8'],
  ['#17423a', '#e9dfc7'],
  ['#f4f1ea', '#b3261e'],
  ['#101010', '#d9a441'],
  ['#8a8578', '#4a463e'],
  ['#7a1f2b', '#b8606a'],
  ['#e9dfc7', '#a08f68'],
];

/** An upper estimate of a character's width, in font sizes. */
const CHARACTER_WIDTH = 0.72;
const MAX_FONT_SIZE = 4.4;
const MAX_LEAN_DEGREES = 5;

/** Returns the x of the spine's centre line at `altitude` above the shelf. */
export function getSpineCenterX(spine: ShelfSpine, altitude: number): number {
  const lean = (spine.leanDegrees * Math.PI) / 180;
  return spine.left + spine.width / 2 + altitude * Math.tan(lean);
}

function createSpine(release: ReleaseFields, getRandom: () => number) {
  const getBetween = (min: number, max: number) =>
    min + (max - min) * getRandom();
  const pickItem = <Item>(items: Item[]) =>
    items[Math.floor(getRandom() * items.length)];
  // Four in five are single sleeves, the others gatefolds.
  const width = getRandom() < 0.8 ? getBetween(3.2, 5) : getBetween(5, 8);
  const names = [stripArtistSuffix(release.artist), release.title];
  const orderedNames = getRandom() < 0.8 ? names : names.reverse();
  const isUpperCase = getRandom() < 0.7;
  const pieces = [
    ...orderedNames,
    ...(release.label && getRandom() < 0.3
      ? [stripArtistSuffix(release.label)]
      : []),
  ].map(piece => (isUpperCase ? piece.toUpperCase() : piece));
  const endPiece =
    getRandom() < 0.7 ? (release.catalogNo ?? '').split(',')[0] : '';
  const printLength =
    CHARACTER_WIDTH * (pieces.join('').length + endPiece.length + 20);
  const fontSize = Math.min(
    width * getBetween(0.6, 0.75),
    MAX_FONT_SIZE,
    (SLEEVE_HEIGHT - 30) / printLength,
  );
  const [background, ink] = pickItem(SPINE_COLORS);
  return {
    width,
    height: SLEEVE_HEIGHT - getBetween(0, 4),
    background,
    ink,
    fontFamily: pickItem(FONT_FAMILIES),
    isBold: getRandom() < 0.5,
    fontSize,
    direction: getRandom() < 0.7 ? ('down' as const) : ('up' as const),
    pieces,
    endPiece,
    margin:
      12 + getBetween(0, 0.6) * (SLEEVE_HEIGHT - 30 - printLength * fontSize),
    pieceGap: fontSize * getBetween(1, 5),
  };
}

/** Stands `releases` on a shelf at real size, in groups that lean together. */
export function layOutShelf(
  releases: readonly ReleaseFields[],
  getRandom: () => number,
): ShelfSpine[] {
  let left = 0;
  let leanDegrees = 0;
  return releases.map(release => {
    const leanChange =
      getRandom() < 0.08 ? 8 * (getRandom() - 0.5) : 0.2 * (getRandom() - 0.5);
    const nextLean = Math.min(
      Math.max(leanDegrees + leanChange, -MAX_LEAN_DEGREES),
      MAX_LEAN_DEGREES,
    );
    // A record that leans back touches its neighbour at the top, not the bottom.
    left += Math.max(
      0,
      (SLEEVE_HEIGHT * (leanDegrees - nextLean) * Math.PI) / 180,
    );
    leanDegrees = nextLean;
    const spine = {...createSpine(release, getRandom), left, leanDegrees};
    left += spine.width + 0.2;
    return spine;
  });
}
