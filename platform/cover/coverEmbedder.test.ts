import {loadTensorflowModel} from 'react-native-fast-tflite';
import {createPhoneCoverEmbedder} from './coverEmbedder';

jest.mock('react-native-fast-tflite', () => ({loadTensorflowModel: jest.fn()}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({
        uri: 'assets_models_cover',
        localUri: 'file:///cache/cover.tflite',
      }),
    }),
  },
}));

/** Doubles its input. Like the library, it has one buffer for each tensor. */
function createModel() {
  const inputTensor = new Float32Array(1);
  const outputTensor = new Float32Array(1);
  return {
    async run([input]) {
      inputTensor.set(new Float32Array(input));
      await new Promise(resolve => setTimeout(resolve));
      outputTensor[0] = 2 * inputTensor[0];
      return [outputTensor.buffer];
    },
  };
}

beforeEach(() => {
  loadTensorflowModel.mockReset().mockResolvedValue(createModel());
});

it('loads the model once, from a file URL', async () => {
  const embedder = createPhoneCoverEmbedder();

  await embedder.embed(Float32Array.of(1));
  await embedder.embed(Float32Array.of(2));

  expect(loadTensorflowModel.mock.calls).toEqual([
    [{url: 'file:///cache/cover.tflite'}, []],
  ]);
});

it('keeps the outputs of concurrent calls apart', async () => {
  const embedder = createPhoneCoverEmbedder();

  const outputs = await Promise.all([
    embedder.embed(Float32Array.of(1)),
    embedder.embed(Float32Array.of(5)),
  ]);

  expect(outputs).toEqual([Float32Array.of(2), Float32Array.of(10)]);
});

it('reads only the viewed part of the input buffer', async () => {
  const input = Float32Array.of(1, 3).subarray(1);

  const output = await createPhoneCoverEmbedder().embed(input);

  expect(output).toEqual(Float32Array.of(6));
});

it('loads the model again after a failed load', async () => {
  const embedder = createPhoneCoverEmbedder();
  loadTensorflowModel.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(embedder.embed(Float32Array.of(1))).rejects.toThrow('ENOSPC');

  const output = await embedder.embed(Float32Array.of(1));

  expect(output).toEqual(Float32Array.of(2));
});
