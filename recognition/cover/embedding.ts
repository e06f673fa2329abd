import {EMBEDDING_LENGTH} from './model';

/** Two embeddings at least this similar show the same sleeve. */
export const SAME_SLEEVE_SIMILARITY = 0.6;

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
  for (let index = 0; index < EMBEDDING_LENGTH; index++) {
    const isPositive = (code[index >> 3] >> (index & 7)) & 1;
    sum += isPositive ? embedding[index] : -embedding[index];
  }
  return sum / OWN_CODE_PRODUCT;
}
