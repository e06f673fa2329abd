import type {Frame, Point, TextLine} from '../frame';

/** The direction in which text reads on an upright frame. */
export type TextDirection = 'down' | 'up';

/** A text line that runs along a spine. Lengths are in frame pixels. */
export interface VerticalLine {
  text: string;
  direction: TextDirection;
  center: Point;
  /** Change of x per unit of y. */
  slope: number;
  /** Extent along y. */
  length: number;
  /** Extent across the text direction. */
  thickness: number;
}

const MAX_SLOPE = Math.tan(Math.PI / 6);

/** Returns null for a line that is empty or more than 30° from vertical. */
export function toVerticalLine({text, corners}: TextLine): VerticalLine | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const deltaX = (topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) / 2;
  const deltaY = (topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) / 2;
  if (text.trim() === '' || Math.abs(deltaX) >= MAX_SLOPE * Math.abs(deltaY)) {
    return null;
  }
  return {
    text: text.trim(),
    direction: deltaY > 0 ? 'down' : 'up',
    center: {
      x: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
      y: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    },
    slope: deltaX / deltaY,
    length: Math.abs(deltaY),
    thickness: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
  };
}

/**
 * Runs OCR once for each text direction. A line's direction comes from its
 * corners, not from the pass, because ML Kit can also read upside-down text.
 * The result can therefore hold the same line twice.
 */
export async function readVerticalLines(frame: Frame): Promise<VerticalLine[]> {
  const lines = [
    ...(await frame.recognizeText({rotation: 270})),
    ...(await frame.recognizeText({rotation: 90})),
  ];
  return lines.flatMap(line => toVerticalLine(line) ?? []);
}
