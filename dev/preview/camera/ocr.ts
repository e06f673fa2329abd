import type {Worker} from 'tesseract.js';
import {
  recognizeImageText,
  type ImageTextRecognizer,
} from '../../../tools/ocr/recognizeImageText';
import {recognizeShelfText} from '../../../tools/shelf/recognizeShelfText';

let workerPromise: Promise<Worker> | undefined;

function getWorker(): Promise<Worker> {
  workerPromise ??= window.Tesseract.createWorker(
    'eng',
    window.Tesseract.OEM.LSTM_ONLY,
    {
      workerPath: '/vendor/tesseract.js/dist/worker.min.js',
      corePath: '/vendor/tesseract.js-core',
      langPath: '/vendor/@tesseract.js-data/eng/4.0.0_best_int',
      cacheMethod: 'none',
    },
  );
  return workerPromise;
}

export const recognizeLines: ImageTextRecognizer = async image =>
  recognizeImageText(image, await getWorker());

export const recognizeSpineLines: ImageTextRecognizer = async image =>
  recognizeShelfText(image, await getWorker());
