// The dark theme's colours. The icon is the same in both themes.
export const ICON_BACKGROUND = '#14110F';
const CREAM = '#F6EFE6';
const ORANGE = '#FF7445';
const YELLOW = '#FFC94A';
const VINYL = '#0B0A09';

function drawSvg(viewBox: string, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`,
  );
}

function drawGrooves(radii: number[], attributes: string): string {
  const circles = radii.map(radius => `<circle r="${radius}"/>`);
  return `<g fill="none" ${attributes}>${circles.join('')}</g>`;
}

/** Three sleeves that tip forward, as when a hand flips through a crate. */
function drawSleeves(fills: [string, string, string], ink: string): string {
  const [backFill, middleFill, frontFill] = fills;
  const drawSleeve = (degrees: number, fill: string, art = '') =>
    `<g transform="rotate(${degrees} 0 40)">
      <rect width="40" height="40" rx="3.5" fill="${fill}" stroke="${ink}" stroke-width="2.4" paint-order="stroke"/>
      ${art}
    </g>`;
  const disc = `<g transform="translate(20 20)">
    <circle r="15.5" fill="${ink}"/>
    ${drawGrooves([9.2, 12.2], `stroke="${frontFill}" stroke-opacity="0.3" stroke-width="0.6"`)}
    <circle r="5.4" fill="${backFill}"/>
    <circle r="1.1" fill="${ink}"/>
  </g>`;
  return `<g transform="translate(-13.5 -14.5)">
    ${drawSleeve(-22, backFill)}
    ${drawSleeve(-11, middleFill)}
    ${drawSleeve(0, frontFill, disc)}
  </g>`;
}

function getCenteredViewBox(side: number): string {
  return `${-side / 2} ${-side / 2} ${side} ${side}`;
}

/** The mark on a transparent square of `side` units; the mark is 55 wide. */
export function drawMark(side: number): Buffer {
  return drawSvg(
    getCenteredViewBox(side),
    drawSleeves([CREAM, YELLOW, ORANGE], ICON_BACKGROUND),
  );
}

/** The mark as a silhouette, which Android tints for themed icons. */
export function drawMonochromeMark(side: number): Buffer {
  const square = `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"`;
  return drawSvg(
    getCenteredViewBox(side),
    `<mask id="mark">${drawSleeves(['#FFF', '#FFF', '#FFF'], '#000')}</mask>
    <rect ${square} mask="url(#mark)"/>`,
  );
}

/** A still copy of the disc that the app spins while it starts. */
export function drawLaunchDisc(): Buffer {
  const radii = Array.from({length: 13}, (_, index) => 22 + index * 2.1);
  return drawSvg(
    getCenteredViewBox(100),
    `<circle r="49.7" fill="${VINYL}" stroke="#39322C" stroke-width="0.5"/>
    <path fill="#FFF" opacity="0.06" d="M0 0 16.8-46A49 49 0 0 1 44.4-20.7zM0 0-16.8 46A49 49 0 0 1-44.4 20.7z"/>
    ${drawGrooves(radii, 'stroke="#FFF" stroke-opacity="0.09" stroke-width="0.45"')}
    <circle r="16" fill="${ORANGE}"/>
    <circle r="1.8" fill="${ICON_BACKGROUND}"/>`,
  );
}
