import type {Catalog} from '../catalog/catalog';
import type {Frame, RgbaImage, TextLine} from '../frame';
import type {EmbeddingMatch} from './matchEmbedding';
import {matchCover} from './matchCover';
import type {CoverModel} from './views';

export interface CloserLook extends CoverModel {
  catalog: Catalog;
  recognizeText(image: RgbaImage): Promise<TextLine[]>;
}

export async function lookCloser(
  look: CloserLook,
  frame: Frame,
): Promise<EmbeddingMatch> {
  return matchCover(look, frame);
}
