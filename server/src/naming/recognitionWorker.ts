import type {CoverSource} from '@riffle/recognition/cover/coverIndex';
import type {CoverEmbedder} from '@riffle/recognition/cover/embedder';
import {inlineCoverImageProcessor} from '@riffle/recognition/cover/imageProcessor';
import {lookCloser} from '@riffle/recognition/cover/lookCloser';
import {matchEmbedding} from '@riffle/recognition/cover/matchEmbedding';
import {loadMemoryCoverSource} from '@riffle/recognition/cover/memoryCoverIndex';
import {workerData} from 'piscina';
import {loadNodeCoverEmbedder} from '../../../tools/node/coverEmbedder';
import {loadImageFrame} from '../../../tools/node/imageFrame';
import {getTesseractWorker} from '../../../tools/node/tesseract';
import {recognizeImageText} from '../../../tools/ocr/recognizeImageText';
import {createCatalogLoader} from './catalogLoader';
import type {RecognitionOptions} from './config';
import {toNamingReply, type NamingReply} from './replySchema';

const {catalogPath, modelPath} = workerData as Pick<
  RecognitionOptions,
  'catalogPath' | 'modelPath'
>;
const loadCatalog = createCatalogLoader(catalogPath);
let covers: CoverSource | undefined;
let embedder: CoverEmbedder | undefined;

async function loadCovers(): Promise<CoverSource> {
  return (covers ??= await loadMemoryCoverSource(await loadCatalog()));
}

export async function prepareThread(): Promise<void> {
  await loadCovers();
}

export async function identifyEmbedding(
  embedding: Float32Array,
): Promise<NamingReply> {
  return toNamingReply(await matchEmbedding([await loadCovers()], embedding));
}

/** Resolves to null when `jpeg` cannot be decoded. */
export async function identifyPhoto(
  jpeg: Uint8Array,
): Promise<NamingReply | null> {
  const frame = await loadImageFrame(jpeg).catch(() => null);
  if (frame === null) {
    return null;
  }
  embedder ??= await loadNodeCoverEmbedder(modelPath);
  const match = await lookCloser(
    {
      catalog: await loadCatalog(),
      covers: await loadCovers(),
      embedder,
      imageProcessor: inlineCoverImageProcessor,
      recognizeText: async image =>
        recognizeImageText(image, await getTesseractWorker()),
    },
    frame,
  );
  return toNamingReply(match);
}
