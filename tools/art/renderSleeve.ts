import path from 'node:path';
import sharp from 'sharp';
import {createRandom} from '../text-model/random';
import {CANVAS_SIDE, MOTIFS} from './motifs';

interface SleeveOptions {
  seed: number;
  artist: string;
  title: string;
}

/** Darkest first and lightest last, so that those two can carry the text. */
const PALETTES = [
  ['#14213d', '#3d5a80', '#e76f51', '#f4a261', '#fdf0d5'],
  ['#1b1b1e', '#c1121f', '#669bbc', '#f2b705', '#f6f1e7'],
  ['#0b2b26', '#2a7f62', '#e4572e', '#a7c957', '#f2e8cf'],
  ['#240046', '#7b2cbf', '#ff5d8f', '#ff9e00', '#ffeedd'],
  ['#2b1b17', '#8c3b1b', '#d9822b', '#6b8f71', '#f5e6c8'],
  ['#03045e', '#0077b6', '#00b4d8', '#ffb703', '#e9f8fc'],
  ['#111111', '#4d4d4d', '#e63946', '#a8a8a8', '#fafafa'],
  ['#33202a', '#9e2a2b', '#e09f3e', '#3a7d7c', '#fff3d6'],
  ['#10002b', '#3a0ca3', '#f72585', '#4cc9f0', '#f4f0ff'],
  ['#1f2d16', '#606c38', '#bc6c25', '#dda15e', '#fefae0'],
  ['#22223b', '#6d597a', '#e56b6f', '#eaac8b', '#fbf1ea'],
  ['#002a32', '#008080', '#f45b69', '#f9dc5c', '#effaf6'],
];
const FONTS = [
  {
    font: 'Bricolage Grotesque Ultra-Bold',
    file: 'BricolageGrotesque-ExtraBold',
  },
  {font: 'Bricolage Grotesque Bold', file: 'BricolageGrotesque-Bold'},
  {font: 'Inter Semi-Bold', file: 'Inter-SemiBold'},
  {font: 'IBM Plex Mono Medium', file: 'IBMPlexMono-Medium'},
];
const TEXT_MARGIN = 32;
const LINE_GAP = 14;

/** Sets `text` at `fontSize` pixels, or smaller if one line would not hold it. */
async function renderText(
  text: string,
  color: string,
  fontSize: number,
  {font, file}: (typeof FONTS)[number],
) {
  const width = CANVAS_SIDE - 2 * TEXT_MARGIN;
  const fittedSize = Math.max(
    26,
    Math.min(fontSize, (1.5 * width) / text.length),
  );
  const markup = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const {data, info} = await sharp({
    text: {
      text: `<span foreground="${color}">${markup}</span>`,
      font: `${font} ${Math.round(fittedSize)}`,
      fontfile: path.join(__dirname, `../../assets/fonts/${file}.ttf`),
      width,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .png()
    .toBuffer({resolveWithObject: true});
  return {input: data, width: info.width, height: info.height};
}

/** Returns a JPEG of an invented sleeve. The same seed gives the same design. */
export async function renderSleeve({
  seed,
  artist,
  title,
}: SleeveOptions): Promise<Buffer> {
  const random = createRandom(seed);
  const palette = random.pickItem(PALETTES);
  const [ground, ink] = random.hasChance(0.55)
    ? [palette[0], palette[4]]
    : [palette[4], palette[0]];
  const font = random.pickItem(FONTS);
  const artistText = random.hasChance(0.5) ? artist.toUpperCase() : artist;
  const lines = [
    await renderText(artistText, ink, random.getNumber(44, 64), font),
    await renderText(title, ink, random.getNumber(30, 40), font),
  ];

  const bandHeight =
    lines[0].height + lines[1].height + LINE_GAP + 2 * TEXT_MARGIN;
  const bandTop = Math.round(
    (CANVAS_SIDE - bandHeight) * random.pickItem([0, 0, 1, 1, 0.15, 0.85]),
  );
  const bandWidth = random.hasChance(0.5)
    ? CANVAS_SIDE
    : Math.max(lines[0].width, lines[1].width) + 2 * TEXT_MARGIN;
  const alignment = random.pickItem([0, 0, 0.5, 1]);
  let colorIndex = 0;
  const pickColor = () => {
    colorIndex += random.getInteger(1, palette.length - 1);
    return palette[colorIndex % palette.length];
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIDE}" height="${CANVAS_SIDE}">
    <rect width="100%" height="100%" fill="${pickColor()}"/>
    ${random.pickItem(MOTIFS)(random, pickColor)}
    <rect x="${(CANVAS_SIDE - bandWidth) * alignment}" y="${bandTop}"
      width="${bandWidth}" height="${bandHeight}" fill="${ground}"/>
  </svg>`;

  return sharp(Buffer.from(svg))
    .composite(
      lines.map(({input, width}, index) => ({
        input,
        left: Math.round(
          TEXT_MARGIN + (CANVAS_SIDE - 2 * TEXT_MARGIN - width) * alignment,
        ),
        top: bandTop + TEXT_MARGIN + index * (lines[0].height + LINE_GAP),
      })),
    )
    .jpeg({quality: 88})
    .toBuffer();
}
