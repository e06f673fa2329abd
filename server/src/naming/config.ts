import {access} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {envSchema} from 'env-schema';
import {Type, type Static} from 'typebox';
import {createCatalogLoader, type CatalogLoader} from './catalogLoader';

export interface RecognitionOptions {
  /** The module that exports the functions of `recognitionWorker.ts`. */
  workerUrl: URL;
  catalogPath: string;
  modelPath: string;
  /** For each of the two routes. */
  threadCount: number;
  /** For quick lookups on the main thread. */
  loadCatalog: CatalogLoader;
}

const RecognitionConfig = Type.Object({
  CATALOG_PATH: Type.String({minLength: 1}),
  COVER_MODEL_PATH: Type.String({default: '../assets/models/cover.tflite'}),
  RECOGNITION_THREAD_COUNT: Type.Integer({
    minimum: 1,
    // The two pools together leave a core to the event loop.
    default: Math.max(1, Math.floor((availableParallelism() - 1) / 2)),
  }),
});

/** Rejects if the catalog or the model is unusable, so that start-up stops. */
export async function loadRecognitionOptions(
  workerUrl: URL,
): Promise<RecognitionOptions> {
  const config = envSchema<Static<typeof RecognitionConfig>>({
    schema: RecognitionConfig,
  });
  await access(config.COVER_MODEL_PATH);
  const loadCatalog = createCatalogLoader(config.CATALOG_PATH);
  await loadCatalog();
  return {
    workerUrl,
    catalogPath: config.CATALOG_PATH,
    modelPath: config.COVER_MODEL_PATH,
    threadCount: config.RECOGNITION_THREAD_COUNT,
    loadCatalog,
  };
}
