import sharp from 'sharp';
import {groupSpines} from './groupSpines';
import {getPhotoView, measurePhotoQuality} from './spinePhoto';
import {readVerticalLines} from './verticalLines';
import {loadImageFrame} from '../../tools/node/imageFrame';
import {detectTextLines} from '../../tools/shelf/detectTextLines';
import {renderShelfSvg} from '../../tools/shelf/renderShelf';
import {layOutLegibleShelf} from '../../tools/shelf/shelfLayout';
import {createSimulatedFrame} from '../../tools/shelf/simulatedFrame';

const camera = {
  width: 400,
  height: 1200,
  target: {x: 10, y: -160},
  pixelsPerMillimeter: 3,
  rollDegrees: 0,
};

async function renderSpine(overrides, blurSigma = 0.3) {
  const spines = layOutLegibleShelf([['NICK DRAKE PINK MOON']]).map(spine => ({
    ...spine,
    ...overrides,
  }));
  const png = await sharp(Buffer.from(renderShelfSvg(spines, camera)))
    .blur(blurSigma)
    .png()
    .toBuffer();
  const [spine] = groupSpines(
    await readVerticalLines(createSimulatedFrame(spines, camera)),
  );
  return {spine, frame: await loadImageFrame(png)};
}

describe('the photo of a rendered spine', () => {
  it.each([
    ['down', 6],
    ['down', -6],
    ['up', 6],
  ])(
    'is level when it reads %s and leans %d°',
    async (direction, leanDegrees) => {
      const {spine, frame} = await renderSpine({direction, leanDegrees});

      const photo = await loadImageFrame(
        await frame.encodeJpeg(1600, getPhotoView(spine, direction, frame)),
      );

      const [line] = detectTextLines(await photo.readPixels(photo)).sort(
        (a, b) => b.width - a.width,
      );
      expect(line.slope).toBeCloseTo(0, 1.7);
      expect(line.center.y / photo.height).toBeCloseTo(0.5, 0.7);
    },
  );

  it('rates higher when sharp than when blurred', async () => {
    const crisp = await renderSpine({});
    const blurred = await renderSpine({}, 2);

    expect(await measurePhotoQuality(crisp.spine, crisp.frame)).toBeGreaterThan(
      1.5 * (await measurePhotoQuality(blurred.spine, blurred.frame)),
    );
  });
});
