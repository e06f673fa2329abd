import {Tensor, type CompiledModel} from '@litertjs/core';
import type {CoverEmbedder} from '../../recognition/cover/embedder';
import {INPUT_SHAPE} from '../../recognition/cover/model';

/** Wraps a LiteRT model, in Node or a browser. It loads on the first call. */
export function createLiteRtEmbedder(
  loadModel: () => Promise<CompiledModel>,
): CoverEmbedder {
  let modelPromise: Promise<CompiledModel> | undefined;
  return {
    async embed(input) {
      modelPromise ??= loadModel();
      const model = await modelPromise;
      const inputTensor = new Tensor(
        input as Float32Array<ArrayBuffer>,
        INPUT_SHAPE,
      );
      try {
        const [outputTensor] = await model.run(inputTensor);
        const output = Float32Array.from(outputTensor.toTypedArray());
        outputTensor.delete();
        return output;
      } finally {
        inputTensor.delete();
      }
    },
  };
}
