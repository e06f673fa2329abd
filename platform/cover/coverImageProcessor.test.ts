import {runInNewContext} from 'node:vm';
import {runOnRuntimeAsync} from 'react-native-worklets';
import {getCorners} from '../../recognition/cover/geometry';
import {inlineCoverImageProcessor} from '../../recognition/cover/imageProcessor';
import {createPhoneCoverImageProcessor} from './coverImageProcessor';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
}));

/**
 * Rebuilds a function as a worklet runtime does: from its source text and its
 * captured values alone. It throws for a function that is not a worklet.
 */
function copyToRuntime(value) {
  if (typeof value !== 'function') {
    return value;
  }
  const closureEntries = Object.entries(value.__closure).map(
    ([name, captured]) => [name, copyToRuntime(captured)],
  );
  return runInNewContext(`(${value.__initData.code})`).bind({
    __closure: Object.fromEntries(closureEntries),
  });
}

/** A white square on black. */
function createImage() {
  const side = 144;
  const isInSquare = coordinate => coordinate >= 30 && coordinate < 115;
  const data = Uint8Array.from({length: side * side * 4}, (_, byteIndex) => {
    const index = byteIndex >> 2;
    return isInSquare(index % side) && isInSquare(index / side) ? 255 : 0;
  });
  return {width: side, height: side, data};
}

beforeEach(() => {
  runOnRuntimeAsync.mockImplementation(async (_runtime, worklet, ...values) =>
    copyToRuntime(worklet)(...values),
  );
});

it('detects on a separate runtime exactly as on the calling thread', async () => {
  const image = createImage();

  const detections =
    await createPhoneCoverImageProcessor().detectSleeves(image);

  expect(detections).not.toHaveLength(0);
  expect(detections).toEqual(
    await inlineCoverImageProcessor.detectSleeves(image),
  );
});

it('warps on a separate runtime exactly as on the calling thread', async () => {
  const image = createImage();
  const corners = getCorners({x: 20, y: 25, width: 100, height: 90});

  const view = await createPhoneCoverImageProcessor().warpView(image, corners);

  expect(view).toEqual(
    await inlineCoverImageProcessor.warpView(image, corners),
  );
});
