import {EMBEDDING_LENGTH} from './model';

/**
 * Two embeddings at least this similar show the same sleeve. Two outlines of one
 * sleeve give about 0.6, and different sleeves rarely exceed 0.3.
 */
export const SAME_SLEEVE_SIMILARITY = 0.45;

export const CODE_BYTE_COUNT = EMBEDDING_LENGTH / 8;

/** The expected dot product of a unit Gaussian embedding with its own signs. */
const OWN_CODE_PRODUCT = Math.sqrt((2 * EMBEDDING_LENGTH) / Math.PI);

/** Returns the cosine similarity of two unit-length embeddings. */
export function getEmbeddingSimilarity(
  first: Float32Array,
  second: Float32Array,
): number {
  let sum = 0;
  for (let index = 0; index < EMBEDDING_LENGTH; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** Returns the weighted mean of `embeddings`, scaled to unit length. */
export function averageEmbeddings(
  embeddings: readonly Float32Array[],
  weights: readonly number[],
): Float32Array {
  const sum = new Float32Array(EMBEDDING_LENGTH);
  embeddings.forEach((embedding, embeddingIndex) => {
    for (let index = 0; index < EMBEDDING_LENGTH; index++) {
      sum[index] += embedding[index] * weights[embeddingIndex];
    }
  });
  const norm = Math.sqrt(getEmbeddingSimilarity(sum, sum));
  return sum.map(value => value / norm);
}

/** Returns the sign bits of `embedding`, which is what an index stores. */
export function getCoverCode(embedding: Float32Array): Uint8Array {
  const code = new Uint8Array(CODE_BYTE_COUNT);
  for (let index = 0; index < EMBEDDING_LENGTH; index++) {
    if (embedding[index] > 0) {
      code[index >> 3] |= 1 << (index & 7);
    }
  }
  return code;
}

/** Estimates the cosine similarity of `embedding` and the source of `code`. */
export function getCodeSimilarity(
  embedding: Float32Array,
  code: Uint8Array,
): number {
  let sum = 0;
  let index = 0;
  for (let byteIndex = 0; byteIndex < CODE_BYTE_COUNT; byteIndex++) {
    // The added ninth bit ends the loop, which saves a counter.
    for (let bits = code[byteIndex] | 256; bits > 1; bits >>= 1) {
      sum += bits & 1 ? embedding[index++] : -embedding[index++];
    }
  }
  return sum / OWN_CODE_PRODUCT;
}
