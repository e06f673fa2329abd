import sharp from 'sharp';
import {detectSleeves} from './detectSleeves';
import {getCornerError, getCorners} from './geometry';

const SIZE = {width: 144, height: 192};
/** Corners are measured from the centre of the image. */
const UPRIGHT = getCorners({x: -50, y: -50, width: 100, height: 100});
const TILTED = [
  {x: -30, y: -58},
  {x: 55, y: -32},
  {x: 34, y: 62},
  {x: -62, y: 28},
];

function drawPolygon(corners, fill) {
  return `<polygon fill="${fill}" points="${corners.map(({x, y}) => `${x},${y}`).join(' ')}"/>`;
}

async function renderImage(...elements) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="144" height="192" viewBox="-72 -96 144 192">
    <rect x="-72" y="-96" width="144" height="192" fill="#543"/>${elements.join('')}</svg>`;
  return {
    ...SIZE,
    data: await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer(),
  };
}

it.each([
  ['an upright sleeve', UPRIGHT],
  ['a sleeve in perspective', TILTED],
  [
    'a sleeve with a corner out of the frame',
    TILTED.map(({x, y}) => ({x: x - 20, y})),
  ],
])('finds the corners of %s', async (_, corners) => {
  const [best] = detectSleeves(await renderImage(drawPolygon(corners, '#4ac')));

  expect(getCornerError(best.corners, corners)).toBeLessThan(0.03);
});

it('finds a sleeve that a hand partly covers', async () => {
  const image = await renderImage(
    drawPolygon(UPRIGHT, '#4ac'),
    '<circle cx="50" cy="45" r="28" fill="#d9a077"/>',
  );

  const [best] = detectSleeves(image);

  expect(getCornerError(best.corners, UPRIGHT)).toBeLessThan(0.03);
});

it('prefers the sleeve in front to the one behind it', async () => {
  const behind = UPRIGHT.map(({x, y}) => ({x: x + 14, y: y - 30}));
  const image = await renderImage(
    drawPolygon(behind, '#e82'),
    drawPolygon(UPRIGHT, '#4ac'),
  );

  const [best] = detectSleeves(image);

  expect(getCornerError(best.corners, UPRIGHT)).toBeLessThan(0.03);
});

it('returns only the border of a blank image', async () => {
  const border = getCorners({x: -72, y: -96, ...SIZE});

  const detections = detectSleeves(await renderImage());

  expect(
    detections.map(({corners}) => getCornerError(corners, border)),
  ).toEqual([expect.closeTo(0)]);
});
