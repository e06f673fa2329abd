import type {Random} from '../text-model/random';

/** The side of the SVG canvas. */
export const CANVAS_SIDE = 600;

/** Returns SVG elements that fill the canvas in the colours of `pickColor`. */
type Motif = (random: Random, pickColor: () => string) => string;

function repeatElements(
  count: number,
  drawElement: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => drawElement(index)).join('');
}

const drawRings: Motif = ({getNumber, getInteger}, pickColor) =>
  repeatElements(getInteger(2, 3), () => {
    const [x, y] = [getNumber(60, 540), getNumber(60, 540)];
    const [driftX, driftY] = [getNumber(-14, 14), getNumber(-14, 14)];
    const radius = getNumber(130, 300);
    const count = getInteger(4, 8);
    return repeatElements(
      count,
      index =>
        `<circle cx="${x + index * driftX}" cy="${y + index * driftY}"
          r="${radius * (1 - index / count)}" fill="${pickColor()}"/>`,
    );
  });

const drawTiles: Motif = ({getInteger, pickItem}, pickColor) => {
  const count = getInteger(3, 5);
  const side = CANVAS_SIDE / count;
  const outlines = [
    'M0 0H1A1 1 0 0 1 0 1Z',
    'M0 0H1L0 1Z',
    'M0 0A.5 .5 0 0 0 1 0Z',
    'M.1 .5A.4 .4 0 1 0 .9 .5A.4 .4 0 1 0 .1 .5',
    'M0 0A1 1 0 0 1 1 1A1 1 0 0 1 0 0',
  ];
  return repeatElements(
    count * count,
    index =>
      `<g transform="scale(${side}) translate(${index % count} ${Math.floor(index / count)})
        rotate(${90 * getInteger(0, 3)} .5 .5)">
        <rect width="1" height="1" fill="${pickColor()}"/>
        <path d="${pickItem(outlines)}" fill="${pickColor()}"/>
      </g>`,
  );
};

const drawLandscape: Motif = ({getNumber, getInteger}, pickColor) => {
  const suns = repeatElements(
    getInteger(1, 3),
    index =>
      `<circle cx="${getNumber(80, 520)}" cy="${getNumber(100, 300)}"
        r="${getNumber(80, 170) / (index + 1)}" fill="${pickColor()}"/>`,
  );
  const ridges = repeatElements(getInteger(4, 6), index => {
    const drawHeight = () => 260 + index * 65 + getNumber(-110, 70);
    const curves = repeatElements(
      3,
      segment =>
        `S${segment * 200 + 100} ${drawHeight()} ${segment * 200 + 200} ${drawHeight()}`,
    );
    return `<path d="M0 600V${drawHeight()}${curves}V600Z" fill="${pickColor()}"/>`;
  });
  return suns + ridges;
};

const drawRays: Motif = ({getNumber, getInteger}, pickColor) => {
  const [x, y] = [getNumber(80, 520), getNumber(120, 480)];
  const rays = repeatElements(
    getInteger(12, 24),
    () =>
      `<path d="M0 0L900 0L900 ${getNumber(60, 420)}Z" fill="${pickColor()}"
        transform="translate(${x} ${y}) rotate(${getNumber(0, 360)})"/>`,
  );
  const discs = repeatElements(
    3,
    index =>
      `<circle cx="${x}" cy="${y}" r="${getNumber(110, 150) - index * 45}" fill="${pickColor()}"/>`,
  );
  return rays + discs;
};

const drawBars: Motif = ({getNumber, getInteger, pickItem}, pickColor) => {
  const count = getInteger(9, 16);
  const pitch = 840 / count;
  const bars = repeatElements(count * 2, index => {
    return `<rect x="${(index % count) * pitch - 120}" y="${getNumber(-120, 480)}"
      width="${pitch * 0.86}" height="${getNumber(100, 380)}" rx="${pitch * 0.43}" fill="${pickColor()}"/>`;
  });
  return `<g transform="rotate(${pickItem([0, 90, -25, 35])} 300 300)">${bars}</g>`;
};

const drawCutouts: Motif = ({getNumber, getInteger}, pickColor) =>
  repeatElements(getInteger(7, 12), index => {
    const radius = 260 - index * 18;
    const points = repeatElements(5, corner => {
      const angle = (corner + getNumber(0, 0.8)) * 0.4 * Math.PI;
      const distance = radius * getNumber(0.4, 1);
      return `${distance * Math.cos(angle)},${distance * Math.sin(angle)} `;
    });
    return `<polygon points="${points}" fill="${pickColor()}" opacity=".92"
      transform="translate(${getNumber(40, 560)} ${getNumber(40, 560)})"/>`;
  });

const drawRibbons: Motif = ({getNumber, getInteger}, pickColor) =>
  repeatElements(getInteger(2, 3), () => {
    const drawPoint = () => `${getNumber(0, 600)} ${getNumber(0, 600)}`;
    const outline = `M-150 ${getNumber(0, 600)}C${drawPoint()} ${drawPoint()} 750 ${getNumber(0, 600)}`;
    const angle = getNumber(0, 180);
    const width = getNumber(110, 210);
    return repeatElements(
      4,
      index =>
        `<path d="${outline}" fill="none" stroke="${pickColor()}" stroke-linecap="round"
          stroke-width="${width * (1 - index / 4)}" transform="rotate(${angle} 300 300)"/>`,
    );
  });

export const MOTIFS = [
  drawRings,
  drawTiles,
  drawLandscape,
  drawRays,
  drawBars,
  drawCutouts,
  drawRibbons,
];
