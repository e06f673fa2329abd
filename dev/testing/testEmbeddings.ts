import {getEmbeddingSimilarity} from '../../recognition/cover/embedding';
import {EMBEDDING_LENGTH} from '../../recognition/cover/model';
import {createRandom} from '../../tools/text-model/random';

function normalizeEmbedding(values: Float32Array): Float32Array {
  const norm = Math.sqrt(getEmbeddingSimilarity(values, values));
  return values.map(value => value / norm);
}

/** Returns a unit-length embedding. Those of two seeds are unrelated. */
export function createTestEmbedding(seed: number): Float32Array {
  const {getNumber} = createRandom(seed);
  const drawNormal = () =>
    Math.sqrt(-2 * Math.log(1 - getNumber(0, 1))) *
    Math.cos(getNumber(0, 2 * Math.PI));
  return normalizeEmbedding(
    Float32Array.from({length: EMBEDDING_LENGTH}, drawNormal),
  );
}

/** Returns an embedding whose cosine with `embedding` is about `similarity`. */
export function createSimilarEmbedding(
  embedding: Float32Array,
  similarity: number,
  seed = -1,
): Float32Array {
  const noise = createTestEmbedding(seed);
  const noiseWeight = Math.sqrt(1 - similarity ** 2);
  return normalizeEmbedding(
    embedding.map(
      (value, index) => similarity * value + noiseWeight * noise[index],
    ),
  );
}
