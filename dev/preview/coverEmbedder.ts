import {loadAndCompile, loadLiteRt} from '@litertjs/core';
import type {CoverEmbedder} from '../../recognition/cover/embedder';
import {createLiteRtEmbedder} from '../../tools/covers/liteRtEmbedder';

export function createBrowserCoverEmbedder(): CoverEmbedder {
  return createLiteRtEmbedder(async () => {
    await loadLiteRt('/vendor/@litertjs/core/wasm/');
    return loadAndCompile('/assets/models/cover.tflite', {accelerator: 'wasm'});
  });
}
