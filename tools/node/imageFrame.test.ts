import sharp from 'sharp';
import {renderLabel} from '../labels/renderLabel';
import {loadImageFrame} from './imageFrame';
import {stopTesseract} from './tesseract';

afterAll(stopTesseract);

/** 200 by 100 pixels: red on the left, blue on the right. */
function createTwoColorImage() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100">
    <rect width="200" height="100" fill="#00f"/><rect width="100" height="100" fill="#f00"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

describe('loadImageFrame', () => {
  it('reads the pixels of a region', async () => {
    const frame = await loadImageFrame(await createTwoColorImage());

    const {data} = await frame.readPixels(
      {width: 1, height: 1},
      {x: 120, y: 0, width: 80, height: 100},
    );

    expect([...data]).toEqual([0, 0, 255, 255]);
  });

  it('crops, then turns clockwise, before recognizing text', async () => {
    const recognizer = jest.fn().mockResolvedValue([]);
    const frame = await loadImageFrame(await createTwoColorImage(), recognizer);

    await frame.recognizeText({
      region: {x: 80, y: 0, width: 120, height: 50},
      rotation: 90,
    });

    const [{width, height, data}] = recognizer.mock.calls[0];
    expect([width, height, ...data.subarray(0, 3)]).toEqual([
      50, 120, 255, 0, 0,
    ]);
  });

  it('encodes a deskewed view at its size', async () => {
    const frame = await loadImageFrame(await createTwoColorImage());

    const jpeg = await frame.encodeJpeg(80, {
      deskew: {degrees: 5, size: {width: 160, height: 40}},
    });

    expect(await sharp(jpeg).metadata()).toMatchObject({width: 80, height: 20});
  });

  it('reads a label with Tesseract', async () => {
    const label = await renderLabel(
      1,
      [{text: 'Marquee Moon', size: 2}],
      [{text: 'Television', size: 2}],
    );
    const frame = await loadImageFrame(label);

    const lines = await frame.recognizeText();

    expect(lines.map(line => line.text)).toEqual(
      expect.arrayContaining(['Marquee Moon', 'Television']),
    );
  });
});
