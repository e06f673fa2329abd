import type {ImageLike, Worker} from 'tesseract.js';
import type {Quadrilateral, RgbaImage, TextLine} from '../../recognition/frame';
import {detectTextLines, type TextBox} from './detectTextLines';

/** The height in pixels to which each line is scaled. */
const LINE_HEIGHT = 32;
/** Output pixels read beyond the box, and white pixels added around those. */
const OVERSCAN = 2;
const PADDING = 8;
const MIN_CONFIDENCE = 40;

// tesseract.js applies Tesseract variables among the options to that call only.
const SINGLE_LINE_OPTIONS = {
  rotateAuto: false,
  tessedit_pageseg_mode: '7',
  tessedit_do_invert: '0',
  user_defined_dpi: '300',
};

/** Samples the box level and bilinearly. Returns 3 channels a pixel. */
function sampleBox(
  image: RgbaImage,
  box: TextBox,
  width: number,
  height: number,
) {
  const scale = box.height / LINE_HEIGHT;
  const pixels = new Uint8Array(width * height * 3);
  const rowStride = 4 * image.width;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const along = (column - width / 2) * scale;
      const across = (row - height / 2) * scale;
      const x = clampToRange(
        box.center.x + along - box.slope * across,
        image.width - 2,
      );
      const y = clampToRange(
        box.center.y + across + box.slope * along,
        image.height - 2,
      );
      for (let channel = 0; channel < 3; channel++) {
        const index = Math.floor(y) * rowStride + Math.floor(x) * 4 + channel;
        const {data} = image;
        const upper = interpolateLinearly(data[index], data[index + 4], x % 1);
        const lower = interpolateLinearly(
          data[index + rowStride],
          data[index + rowStride + 4],
          x % 1,
        );
        pixels[(row * width + column) * 3 + channel] = interpolateLinearly(
          upper,
          lower,
          y % 1,
        );
      }
    }
  }
  return pixels;
}

function clampToRange(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

function interpolateLinearly(a: number, b: number, fraction: number): number {
  return a + (b - a) * fraction;
}

function getQuantile(values: Uint8Array, quantile: number): number {
  return values.slice().sort()[Math.floor(quantile * values.length)];
}

/** Encodes the box as black print on white, in the binary PGM format. */
function encodeLine(image: RgbaImage, box: TextBox): Uint8Array {
  const width =
    Math.round((box.width * LINE_HEIGHT) / box.height) + 4 * OVERSCAN;
  const height = LINE_HEIGHT + 2 * OVERSCAN;
  const pixels = sampleBox(image, box, width, height);
  const [red, green, blue] = [0, 1, 2].map(channel =>
    getQuantile(
      new Uint8Array(width * height).map(
        (_, index) => pixels[3 * index + channel],
      ),
      0.5,
    ),
  );
  const ink = new Uint8Array(width * height).map(
    (_, index) =>
      (Math.abs(pixels[3 * index] - red) +
        Math.abs(pixels[3 * index + 1] - green) +
        Math.abs(pixels[3 * index + 2] - blue)) /
      3,
  );
  const paperLevel = getQuantile(ink, 0.5);
  const inkRange = Math.max(1, getQuantile(ink, 0.96) - paperLevel);

  const paddedWidth = width + 2 * PADDING;
  const paddedHeight = height + 2 * PADDING;
  const header = new TextEncoder().encode(
    `P5 ${paddedWidth} ${paddedHeight} 255\n`,
  );
  const file = new Uint8Array(header.length + paddedWidth * paddedHeight).fill(
    255,
  );
  file.set(header);
  ink.forEach((level, index) => {
    const row = Math.floor(index / width) + PADDING;
    file[header.length + row * paddedWidth + (index % width) + PADDING] =
      255 * (1 - clampToRange((level - paperLevel) / inkRange, 1));
  });
  return file;
}

function getCorners({center, slope, width, height}: TextBox): Quadrilateral {
  const getCorner = (along: number, across: number) => ({
    x: center.x + along - slope * across,
    y: center.y + across + slope * along,
  });
  return [
    getCorner(-width / 2, -height / 2),
    getCorner(width / 2, -height / 2),
    getCorner(width / 2, height / 2),
    getCorner(-width / 2, height / 2),
  ];
}

/**
 * Stands in for ML Kit on a shelf. Tesseract's page analysis thresholds the
 * whole image, which fails on light and dark spines side by side, so each line
 * is detected and normalized first.
 */
export async function recognizeShelfText(
  image: RgbaImage,
  worker: Worker,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const box of detectTextLines(image)) {
    // tesseract.js reads any typed array as file bytes, but types only Buffer.
    const file = encodeLine(image, box) as ImageLike;
    const {data} = await worker.recognize(file, SINGLE_LINE_OPTIONS);
    if (data.confidence >= MIN_CONFIDENCE) {
      lines.push({text: data.text.trim(), corners: getCorners(box)});
    }
  }
  return lines;
}
