import {createRequire} from 'node:module';
import path from 'node:path';
import {createWorker, OEM, type Worker} from 'tesseract.js';

const LANGUAGE_DATA_PATH =
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

let workerPromise: Promise<Worker> | undefined;

/**
 * Returns the process's one Tesseract worker, which reads its language data
 * from the installed package. It keeps the process alive until `stopTesseract`.
 */
export function getTesseractWorker(): Promise<Worker> {
  const {resolve} = createRequire(path.resolve('package.json'));
  workerPromise ??= createWorker('eng', OEM.LSTM_ONLY, {
    langPath: path.dirname(resolve(LANGUAGE_DATA_PATH)),
    cacheMethod: 'none',
  }).then(async worker => {
    // Tesseract otherwise prints diagnostics among the caller's output.
    await worker.setParameters({debug_file: '/dev/null'});
    return worker;
  });
  return workerPromise;
}

export async function stopTesseract(): Promise<void> {
  const stoppedWorkerPromise = workerPromise;
  workerPromise = undefined;
  await (await stoppedWorkerPromise)?.terminate();
}
