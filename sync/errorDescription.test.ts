import {describeError} from './errorDescription';

function createError(message, frameLines) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frameLines].join('\n');
  return error;
}

it.each([
  [
    '    at renderShelf (address at index.android.bundle:1:4821)',
    'renderShelf@index.android.bundle:1:4821',
  ],
  [
    '    at anonymous (address at /var/containers/Bundle/Application/1F2E/Riffle.app/main.jsbundle:1:77)',
    'anonymous@main.jsbundle:1:77',
  ],
  [
    '    at ?anon_0_ (http://localhost:8081/index.bundle//&platform=ios:90:12)',
    '?anon_0_@index.bundle:90:12',
  ],
])('reduces "%s" to its code position', (line, expectedFrame) => {
  expect(describeError(createError('failed', [line])).frames).toEqual([
    expectedFrame,
  ]);
});

it('leaves out the message, even where it looks like a frame', () => {
  const error = createError(
    'params: Kind Of Blue\n    at Basement (crates:1:2)',
    [],
  );

  expect(describeError(error)).toEqual({errorName: 'TypeError', frames: []});
});

it('gives only the type of a thrown value that is not an Error', () => {
  expect(describeError('Bearer secret')).toEqual({
    errorName: 'string',
    frames: [],
  });
});

it('keeps the first 50 frames', () => {
  const error = createError(
    'failed',
    Array(80).fill('    at recurse (main.jsbundle:1:1)'),
  );

  expect(describeError(error).frames).toHaveLength(50);
});
