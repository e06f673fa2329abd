import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createCatalogLoader} from '../../src/naming/catalogLoader';
import type {RecognitionOptions} from '../../src/naming/config';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const SAMPLE_CATALOG_PATH = 'build/sample/catalog.sqlite';

/** Runs the worker from source. The catalog need not exist until it is used. */
export function createDevRecognition(
  relativeCatalogPath = process.env.CATALOG_PATH ?? SAMPLE_CATALOG_PATH,
): RecognitionOptions {
  const catalogPath = path.resolve(PROJECT_DIRECTORY, relativeCatalogPath);
  return {
    workerUrl: new URL('recognitionWorker.js', import.meta.url),
    catalogPath,
    modelPath: path.join(PROJECT_DIRECTORY, 'assets/models/cover.tflite'),
    threadCount: 1,
    loadCatalog: createCatalogLoader(catalogPath),
  };
}
