import sharp from 'sharp';
import type {Quadrilateral, RgbaImage} from '../../recognition/frame';
import {
  getHomography,
  mapCorners,
  getCorners,
} from '../../recognition/cover/geometry';
import {createRandom, type Random} from '../text-model/random';

interface CrateSceneOptions {
  seed: number;
  /** The cover in front, as a path or file bytes. */
  cover: string | Buffer;
  /** The covers behind it, farthest first. */
  neighbors: (string | Buffer)[];
}

const FRAME_WIDTH = 540;
const FRAME_HEIGHT = 960;
const SLEEVE_SIDE = 480;
const SKIN_COLORS = ['#f1c9a5', '#d9a077', '#a86b43', '#6b4128'];
const STICKER_COLORS = ['#f7f4ea', '#ffd400', '#e63329', '#111111'];

function toSvg(width: number, height: number, elements: string[]): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements.join('')}</svg>`,
  );
}

function drawChance(random: Random, probability: number, element: string) {
  return random.hasChance(probability) ? element : '';
}

/** Returns ring wear, stickers, shrink-wrap and glare over a sleeve. */
function drawWear(random: Random): Buffer {
  const {getNumber, pickItem} = random;
  const drawPoint = () => `${getNumber(0, 480)} ${getNumber(0, 480)}`;
  const drawWrinkle = () =>
    `<path d="M${drawPoint()}Q${drawPoint()} ${drawPoint()}" fill="none" stroke="white"
      stroke-width="${getNumber(2, 14)}" opacity="${getNumber(0.1, 0.55)}"/>`;
  const drawSticker = (radius: number) =>
    `<rect x="${pickItem([getNumber(8, 60), getNumber(310, 380)])}" y="${pickItem([getNumber(8, 60), getNumber(8, 380)])}"
      width="${getNumber(60, 120)}" height="${getNumber(45, 100)}" rx="${radius}" fill="${pickItem(STICKER_COLORS)}"/>`;
  return toSvg(SLEEVE_SIDE, SLEEVE_SIDE, [
    `<radialGradient id="glare"><stop stop-color="white" stop-opacity="${getNumber(0.3, 1)}"/>
      <stop offset="1" stop-color="white" stop-opacity="0"/></radialGradient>`,
    drawChance(
      random,
      0.4,
      `<circle cx="240" cy="240" r="222" fill="none" stroke="#ddd" stroke-width="${getNumber(6, 22)}" opacity="${getNumber(0.1, 0.4)}"/>`,
    ),
    drawChance(random, 0.6, drawSticker(4)),
    drawChance(random, 0.3, drawSticker(60)),
    drawChance(random, 0.6, Array.from({length: 6}, drawWrinkle).join('')),
    drawChance(
      random,
      0.7,
      `<ellipse transform="translate(${drawPoint()}) rotate(${getNumber(0, 180)})"
        rx="${getNumber(90, 300)}" ry="${getNumber(50, 150)}" fill="url(#glare)"/>`,
    ),
  ]);
}

/** Returns a hand that holds the sleeve by its top or a side. */
function drawHand(random: Random, corners: Quadrilateral): Buffer {
  const {getNumber, pickItem} = random;
  const edgeIndex = pickItem([0, 0, 1, 3]);
  const [start, end] = [corners[edgeIndex], corners[(edgeIndex + 1) % 4]];
  const share = getNumber(0.15, 0.85);
  const fingers = Array.from(
    {length: pickItem([1, 1, 2, 4])},
    (_, index) =>
      `<rect x="${index * 36 - 60}" y="-80" width="34" height="${getNumber(120, 190)}" rx="17"/>`,
  );
  return toSvg(FRAME_WIDTH, FRAME_HEIGHT, [
    `<g fill="${pickItem(SKIN_COLORS)}" stroke="#0004" stroke-width="2"
      transform="translate(${start.x + (end.x - start.x) * share} ${start.y + (end.y - start.y) * share})
      rotate(${edgeIndex * 90 + getNumber(-30, 30)})">`,
    ...fingers,
    '<rect x="-70" y="-520" width="160" height="500" rx="60"/></g>',
  ]);
}

/** Draws `sleeve` onto `scene` at `corners`, at `brightness` from 0 to 1. */
function pasteSleeve(
  scene: RgbaImage,
  sleeve: Uint8Array,
  corners: Quadrilateral,
  brightness: number,
): void {
  const {a, b, c, d, e, f, g, h} = getHomography(corners);
  for (let pixel = 0; pixel < scene.width * scene.height; pixel++) {
    const x = pixel % scene.width;
    const y = Math.floor(pixel / scene.width);
    // The adjugate of the homography maps the scene back to the unit square.
    const w = (d * h - e * g) * x + (b * g - a * h) * y + a * e - b * d;
    const u = ((e - f * h) * x + (c * h - b) * y + b * f - c * e) / w;
    const v = ((f * g - d) * x + (a - c * g) * y + c * d - a * f) / w;
    if (u >= 0 && u < 1 && v >= 0 && v < 1) {
      const source =
        Math.floor(v * SLEEVE_SIDE) * SLEEVE_SIDE + Math.floor(u * SLEEVE_SIDE);
      for (let channel = 0; channel < 3; channel++) {
        scene.data[pixel * 4 + channel] =
          sleeve[source * 4 + channel] * brightness;
      }
    }
  }
}

/** Returns a sleeve near the viewfinder, leaning back and turned a little. */
function drawCorners({getNumber}: Random): Quadrilateral {
  const halfSide = (FRAME_WIDTH / 2) * getNumber(0.55, 0.98);
  const [pitch, yaw] = [getNumber(-0.16, 0.08), getNumber(-0.08, 0.08)];
  const angle = getNumber(-0.2, 0.2);
  const centerX = FRAME_WIDTH / 2 + getNumber(-35, 35);
  const centerY = FRAME_HEIGHT / 2 + getNumber(-70, 70);
  const heightRatio = getNumber(0.8, 1);
  const square = getCorners({x: -1, y: -1, width: 2, height: 2});
  return mapCorners(square, ({x, y}) => {
    const scale = halfSide / (1 + yaw * x - pitch * y);
    const [turnedX, turnedY] = [x * scale, y * scale * heightRatio];
    return {
      x: centerX + turnedX * Math.cos(angle) - turnedY * Math.sin(angle),
      y: centerY + turnedX * Math.sin(angle) + turnedY * Math.cos(angle),
    };
  });
}

/** Returns a JPEG of `cover` as a phone sees it in a crate, and its corners. */
export async function renderCrateScene({
  seed,
  cover,
  neighbors,
}: CrateSceneOptions): Promise<{jpeg: Buffer; corners: Quadrilateral}> {
  const random = createRandom(seed);
  const {getNumber} = random;
  const renderWornSleeve = (image: string | Buffer) =>
    sharp(image)
      .resize(SLEEVE_SIDE, SLEEVE_SIDE, {fit: 'fill'})
      .composite([{input: drawWear(random)}])
      .ensureAlpha()
      .raw()
      .toBuffer();
  const size = {width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 4} as const;
  const background = {r: getNumber(50, 150), g: getNumber(40, 90), b: 35};
  const scene = {
    ...size,
    data: await sharp({create: {...size, background}})
      .raw()
      .toBuffer(),
  };

  const corners = drawCorners(random);
  const rise = getNumber(12, 60);
  for (const [index, neighbor] of neighbors.entries()) {
    const depth = neighbors.length - index;
    // The farthest stands in the next crate; the others are right behind.
    const shiftX =
      index === 0
        ? random.pickItem([-1, 1]) * getNumber(300, 480)
        : getNumber(-30, 30);
    const neighborCorners = mapCorners(corners, ({x, y}) => ({
      x: x + shiftX + getNumber(-6, 6),
      y: y - depth * rise + getNumber(-6, 6),
    }));
    const sleeve = await renderWornSleeve(neighbor);
    pasteSleeve(scene, sleeve, neighborCorners, getNumber(0.55, 1));
  }
  pasteSleeve(scene, await renderWornSleeve(cover), corners, 1);

  const hands = random.hasChance(0.7) ? [drawHand(random, corners)] : [];
  const pixels = await sharp(scene.data, {raw: size})
    .composite(hands.map(input => ({input})))
    .raw()
    .toBuffer();
  const exposure = getNumber(0.55, 1.2);
  const warmth = getNumber(-0.08, 0.2);
  const gains = [1 + warmth, 1, 1 - warmth].map(gain => gain * exposure);
  const jpeg = await sharp(pixels, {raw: size})
    .removeAlpha()
    .linear(gains, Array(3).fill(getNumber(0, 22)))
    .blur(getNumber(0.4, 2))
    .jpeg({quality: 70})
    .toBuffer();
  return {jpeg, corners};
}
