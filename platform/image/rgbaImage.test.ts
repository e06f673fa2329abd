import {toRgbaImage} from './rgbaImage';

function createPixel(pixelFormat, bytes) {
  const {buffer} = Uint8Array.from(bytes);
  return {width: 1, height: 1, pixelFormat, buffer};
}

it.each([
  ['RGBA', [1, 2, 3, 255]],
  ['BGRA', [3, 2, 1, 255]],
  ['ARGB', [255, 1, 2, 3]],
  ['ABGR', [255, 3, 2, 1]],
])('converts %s to RGBA', (pixelFormat, bytes) => {
  const {data} = toRgbaImage(createPixel(pixelFormat, bytes));

  expect([...data]).toEqual([1, 2, 3, 255]);
});

it('rejects an unknown pixel format', () => {
  expect(() => toRgbaImage(createPixel('unknown', [0, 0, 0, 0]))).toThrow(
    'received unknown',
  );
});
