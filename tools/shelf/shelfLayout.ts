import type {ReleaseFields} from '../../recognition/release';
import {stripArtistSuffix} from '../../recognition/text/normalize';
import type {Random} from '../text-model/random';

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

export const END_MARGIN = 12;

const FONT_FAMILIES = [
  'Liberation Sans, sans-serif',
  'Liberation Serif, serif',
  'Liberation Sans Narrow, sans-serif',
  'Liberation Mono, monospace',
  'DejaVu Sans, sans-serif',
  'DejaVu Serif, serif',
];

/** The pairs after these have a contrast ratio below 3. */
const HIGH_CONTRAST_COLOR_COUNT = 11;

/** Background and ink. */
const SPINE_COLORS = [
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
export const CHARACTER_WIDTH = 0.72;
const MAX_FONT_SIZE = 4.4;
const MAX_LEAN_DEGREES = 5;

/** Returns the x of the spine's centre line at `altitude` above the shelf. */
export function getSpineCenterX(spine: ShelfSpine, altitude: number): number {
  const lean = (spine.leanDegrees * Math.PI) / 180;
  return spine.left + spine.width / 2 + altitude * Math.tan(lean);
}

function createSpine(release: ReleaseFields, random: Random) {
  // Four in five are single sleeves, the others gatefolds.
  const width = random.hasChance(0.8)
    ? random.getNumber(3.2, 5)
    : random.getNumber(5, 8);
  const names = [stripArtistSuffix(release.artist), release.title];
  const orderedNames = random.hasChance(0.8) ? names : names.reverse();
  const isUpperCase = random.hasChance(0.7);
  const pieces = [
    ...orderedNames,
    ...(release.label && random.hasChance(0.3)
      ? [stripArtistSuffix(release.label)]
      : []),
  ].map(piece => (isUpperCase ? piece.toUpperCase() : piece));
  const endPiece = random.hasChance(0.7)
    ? (release.catalogNo ?? '').split(',')[0]
    : '';
  const printLength =
    CHARACTER_WIDTH * (pieces.join('').length + endPiece.length + 20);
  const fontSize = Math.min(
    width * random.getNumber(0.6, 0.75),
    MAX_FONT_SIZE,
    (SLEEVE_HEIGHT - 30) / printLength,
  );
  const [background, ink] = random.pickItem(SPINE_COLORS);
  return {
    width,
    height: SLEEVE_HEIGHT - random.getNumber(0, 4),
    background,
    ink,
    fontFamily: random.pickItem(FONT_FAMILIES),
    isBold: random.hasChance(0.5),
    fontSize,
    direction: random.hasChance(0.7) ? ('down' as const) : ('up' as const),
    pieces,
    endPiece,
    margin:
      END_MARGIN +
      random.getNumber(0, 0.6) * (SLEEVE_HEIGHT - 30 - printLength * fontSize),
    pieceGap: fontSize * random.getNumber(1, 5),
  };
}

/** Stands `releases` on a shelf at real size, in groups that lean together. */
export function layOutShelf(
  releases: readonly ReleaseFields[],
  random: Random,
): ShelfSpine[] {
  let left = 0;
  let leanDegrees = 0;
  return releases.map(release => {
    const leanChange = random.hasChance(0.08)
      ? random.getNumber(-4, 4)
      : random.getNumber(-0.1, 0.1);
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
    const spine = {...createSpine(release, random), left, leanDegrees};
    left += spine.width + 0.2;
    return spine;
  });
}

/** Wide, upright, evenly lit spines with large print, for small frames. */
export function layOutLegibleShelf(
  spinePieces: readonly string[][],
): ShelfSpine[] {
  const width = 15;
  return spinePieces.map((pieces, index) => {
    const [background, ink] = SPINE_COLORS[index % HIGH_CONTRAST_COLOR_COUNT];
    const printLength =
      CHARACTER_WIDTH * (pieces.join('').length + 2 * pieces.length);
    const fontSize = Math.min(8, (SLEEVE_HEIGHT - 40) / printLength);
    return {
      left: index * (width + 1),
      width,
      height: SLEEVE_HEIGHT - ((index * 7) % 5) * 2,
      leanDegrees: 0,
      background,
      ink,
      fontFamily: FONT_FAMILIES[0],
      isBold: true,
      fontSize,
      direction: index % 4 === 2 ? 'up' : 'down',
      pieces,
      endPiece: '',
      margin: 20 + ((index * 3) % 4) * 4,
      pieceGap: 1.2 * fontSize,
    };
  });
}
