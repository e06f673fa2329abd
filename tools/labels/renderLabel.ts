import sharp from 'sharp';
import {escapeMarkup} from '../escapeMarkup';
import type {PrintedLine} from '../text-model/printedQueries';
import {createRandom} from '../text-model/random';

const IMAGE_SIDE = 900;
const CENTRE = IMAGE_SIDE / 2;
const HOLE_RADIUS = 20;
/** The box above the hole, and the one below it, that text must fit. */
const BLOCK_SIZE = {width: 620, height: 280};
const BASE_FONT_SIZE = 26;
const PAPER_COLORS = ['#f3e9d2', '#f6c445', '#f2a488', '#bcd8c1', '#c9dcf0'];

async function renderBlock(lines: readonly PrintedLine[]) {
  const markup = lines.map(
    ({text, size}) =>
      `<span size="${Math.round(size * 100)}%">${escapeMarkup(text)}</span>`,
  );
  const block = await sharp({
    text: {
      text: markup.join('\n') || '.',
      font: `Inter Semi-Bold ${BASE_FONT_SIZE}`,
      fontfile: 'assets/fonts/Inter-SemiBold.ttf',
      width: BLOCK_SIZE.width,
      align: 'centre',
      wrap: 'word-char',
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  const {data, info} = await sharp(block)
    .resize({...BLOCK_SIZE, fit: 'inside', withoutEnlargement: true})
    .toBuffer({resolveWithObject: true});
  return {
    input: data,
    left: Math.round(CENTRE - info.width / 2),
    height: info.height,
  };
}

/** Returns a PNG of a centre label, with lines above and below its hole. */
export async function renderLabel(
  seed: number,
  upperLines: readonly PrintedLine[],
  lowerLines: readonly PrintedLine[],
): Promise<Buffer> {
  const paperColor = createRandom(seed).pickItem(PAPER_COLORS);
  const drawCircle = (radius: number, color: string) =>
    `<circle cx="${CENTRE}" cy="${CENTRE}" r="${radius}" fill="${color}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIDE}" height="${IMAGE_SIDE}">
    ${drawCircle(CENTRE, '#16130f')}
    ${drawCircle(CENTRE - 14, paperColor)}
    ${drawCircle(HOLE_RADIUS, '#16130f')}
  </svg>`;
  const [upper, lower] = await Promise.all(
    [upperLines, lowerLines].map(renderBlock),
  );
  const margin = HOLE_RADIUS * 2;
  return sharp(Buffer.from(svg))
    .composite([
      {...upper, top: CENTRE - margin - upper.height},
      {...lower, top: CENTRE + margin},
    ])
    .png()
    .toBuffer();
}
