import {Mutex} from 'async-mutex';
import {Asset} from 'expo-asset';
import {loadTensorflowModel, type TfliteModel} from 'react-native-fast-tflite';
import type {CoverEmbedder} from '../../recognition/cover/embedder';

async function loadModel(): Promise<TfliteModel> {
  // In an Android release the asset is a raw resource, which fast-tflite cannot
  // open. expo-asset gives it a file URL on both platforms.
  const {localUri, uri} = await Asset.fromModule(
    require('../../assets/models/cover.tflite'),
  ).downloadAsync();
  return loadTensorflowModel({url: localUri ?? uri}, []);
}

/** Loads the model on first use, and runs it on the CPU off the JS thread. */
export function createPhoneCoverEmbedder(): CoverEmbedder {
  // The interpreter has one input tensor and one output buffer.
  const mutex = new Mutex();
  let model: TfliteModel | undefined;
  return {
    embed: input =>
      mutex.runExclusive(async () => {
        model ??= await loadModel();
        // `input` may be a view of a larger buffer, and the next run overwrites
        // `output`, so both are copied.
        const [output] = await model.run([input.slice().buffer]);
        return new Float32Array(output).slice();
      }),
  };
}
