// Free of Node APIs: the browser preview uses this module too.
import type {Line, PSM, Worker} from 'tesseract.js';
import type {RgbaImage, TextLine} from '../../recognition/frame';

/** Reads the horizontal lines of an image that is already cropped and turned. */
export type ImageTextRecognizer = (image: RgbaImage) => Promise<TextLine[]>;

/** Tesseract's mode for scattered text, as on a sleeve or label. */
const SPARSE_TEXT_MODE = '11' as PSM;
/** Below this confidence, from 0 to 100, a line is usually artwork. */
const MIN_LINE_CONFIDENCE = 45;

/** Encodes `image` as a binary greyscale PGM file, which Tesseract reads. */
function encodePgm({width, height, data}: RgbaImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + width * height);
  file.set(header);
  for (let pixel = 0; pixel < width * height; pixel++) {
    file[header.length + pixel] =
      0.299 * data[pixel * 4] +
      0.587 * data[pixel * 4 + 1] +
      0.114 * data[pixel * 4 + 2];
  }
  return file;
}

function toTextLine({text, bbox: {x0, y0, x1, y1}}: Line): TextLine {
  return {
    text: text.trim(),
    corners: [
      {x: x0, y: y0},
      {x: x1, y: y0},
      {x: x1, y: y1},
      {x: x0, y: y1},
    ],
  };
}

export async function recognizeImageText(
  image: RgbaImage,
  worker: Worker,
): Promise<TextLine[]> {
  // The types omit two things that tesseract.js accepts: file bytes in a
  // Uint8Array, and Tesseract variables that apply to one call.
  const {data} = await worker.recognize(
    encodePgm(image) as Buffer,
    {
      tessedit_pageseg_mode: SPARSE_TEXT_MODE,
      user_defined_dpi: '200',
    } as object,
    {text: false, blocks: true},
  );
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(toTextLine)
    .filter(line => line.text !== '');
}
