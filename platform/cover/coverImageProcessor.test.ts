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

it('warps on a separate runtime exactly as on the calling thread', async () => {
  runOnRuntimeAsync.mockImplementation(async (_runtime, worklet, ...values) =>
    copyToRuntime(worklet)(...values),
  );
  const data = Uint8Array.from({length: 8 * 8 * 4}, (_, index) => index);
  const image = {width: 8, height: 8, data};
  const corners = getCorners({x: 1, y: 2, width: 6, height: 5});

  const view = await createPhoneCoverImageProcessor().warpView(image, corners);

  expect(view).toEqual(
    await inlineCoverImageProcessor.warpView(image, corners),
  );
});
