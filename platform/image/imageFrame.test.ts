import ReactNativeBlobUtil from 'react-native-blob-util';
import sharp from 'sharp';
import {FakeNitroImage} from '../../dev/testing/fakeNitroImage';
import {consumeImage} from './imageFrame';

const mockRecognizePhoto = jest.fn();

jest.mock('react-native-blob-util', () => ({fs: {unlink: jest.fn()}}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({recognizePhoto: mockRecognizePhoto}),
  },
}));

/** Each pixel's red is its column and its green is its row. */
function createImage(width = 100, height = 200) {
  const pixels = Array.from({length: width * height}, (_, index) => [
    index % width,
    Math.floor(index / width),
    0,
    255,
  ]);
  return new FakeNitroImage({
    width,
    height,
    data: Uint8Array.from(pixels.flat()),
  });
}

function setRecognizedLines(lines) {
  mockRecognizePhoto.mockResolvedValue({blocks: [{lines}]});
}

async function getJpegSize(bytes) {
  const {width, height} = await sharp(Buffer.from(bytes)).metadata();
  return {width, height};
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('readPixels', () => {
  it('returns the pixels of the region', async () => {
    const region = {x: 10, y: 20, width: 2, height: 1};

    const {data} = await consumeImage(createImage(), frame =>
      frame.readPixels({width: 2, height: 1}, region),
    );

    expect([...data]).toEqual([10, 20, 0, 255, 11, 20, 0, 255]);
  });

  it('reduces the size by at most half in each step', async () => {
    const image = createImage();

    await consumeImage(image, frame =>
      frame.readPixels({width: 20, height: 20}),
    );

    expect(image.derivedImages.map(({height}) => height)).toEqual([
      100, 50, 25, 20,
    ]);
  });

  it('clamps a region that crosses the edge of the frame', async () => {
    const region = {x: 99, y: -3, width: 5, height: 4};

    const {data} = await consumeImage(createImage(), frame =>
      frame.readPixels({width: 1, height: 1}, region),
    );

    expect([...data]).toEqual([99, 0, 0, 255]);
  });

  it('leaves the frame usable after reading it whole at full size', async () => {
    const size = {width: 100, height: 200};

    const pixels = await consumeImage(createImage(), async frame => {
      await frame.readPixels(size, {x: 0, y: 0, ...size});
      return frame.readPixels(size);
    });

    expect(pixels).toMatchObject(size);
  });
});

describe('recognizeText', () => {
  const view = {region: {x: 10, y: 20, width: 40, height: 150}, rotation: 90};

  it('gives ML Kit the cropped and rotated view', async () => {
    setRecognizedLines([]);

    await consumeImage(createImage(), frame => frame.recognizeText(view));

    expect(mockRecognizePhoto).toHaveBeenCalledWith(
      '/cache/150x40.jpg',
      'portrait',
    );
  });

  it('reads every frame with one recognizer', async () => {
    setRecognizedLines([]);

    await consumeImage(createImage(), frame => frame.recognizeText());
    await consumeImage(createImage(), frame => frame.recognizeText());

    const [firstRecognizer, secondRecognizer] =
      mockRecognizePhoto.mock.contexts;
    expect(secondRecognizer).toBe(firstRecognizer);
  });

  it('returns corners in frame pixels, in reading order', async () => {
    const lineCornerPoints = [
      {x: 5, y: 2},
      {x: 105, y: 2},
      {x: 105, y: 12},
      {x: 5, y: 12},
    ];
    setRecognizedLines([{lineText: 'PINK MOON', lineCornerPoints}]);

    const lines = await consumeImage(createImage(), frame =>
      frame.recognizeText(view),
    );

    expect(lines).toEqual([
      {
        text: 'PINK MOON',
        corners: [
          {x: 12, y: 165},
          {x: 12, y: 65},
          {x: 22, y: 65},
          {x: 22, y: 165},
        ],
      },
    ]);
  });

  it('omits a line that has no corners', async () => {
    setRecognizedLines([{lineText: 'STEREO', lineCornerPoints: []}]);

    const lines = await consumeImage(createImage(), frame =>
      frame.recognizeText(),
    );

    expect(lines).toEqual([]);
  });

  it('skips a view that is too small for ML Kit', async () => {
    await consumeImage(createImage(31, 200), frame => frame.recognizeText());

    expect(mockRecognizePhoto).not.toHaveBeenCalled();
  });

  it('deletes the temporary file when recognition fails', async () => {
    mockRecognizePhoto.mockRejectedValue(new Error('Cannot decode image'));

    const result = consumeImage(createImage(), frame => frame.recognizeText());

    await expect(result).rejects.toThrow('Cannot decode image');
    expect(ReactNativeBlobUtil.fs.unlink).toHaveBeenCalledWith(
      '/cache/100x200.jpg',
    );
  });
});

describe('encodeJpeg', () => {
  it.each([
    [50, {width: 25, height: 50}],
    [500, {width: 100, height: 200}],
  ])('fits the image within %i pixels', async (maxSide, expectedSize) => {
    const bytes = await consumeImage(createImage(), frame =>
      frame.encodeJpeg(maxSide),
    );

    expect(await getJpegSize(bytes)).toEqual(expectedSize);
  });

  it('keeps the central size of a deskewed view', async () => {
    const size = {width: 180, height: 20};

    const bytes = await consumeImage(createImage(), frame =>
      frame.encodeJpeg(500, {rotation: 270, deskew: {degrees: 4, size}}),
    );

    expect(await getJpegSize(bytes)).toEqual(size);
  });
});

describe('consumeImage', () => {
  it('disposes of every intermediate image', async () => {
    const image = createImage();
    const view = {region: {x: 0, y: 0, width: 50, height: 100}, rotation: 90};

    await consumeImage(image, frame => frame.encodeJpeg(50, view));

    expect(image.derivedImages.map(({isDisposed}) => isDisposed)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('disposes of the source when the handler rejects', async () => {
    const image = createImage();

    const result = consumeImage(image, () => Promise.reject(new Error('Fail')));

    await expect(result).rejects.toThrow('Fail');
    expect(image.isDisposed).toBe(true);
  });
});
