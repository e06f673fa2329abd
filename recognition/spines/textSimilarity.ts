const GRAM_LENGTH = 3;

/** Ignores spaces, which OCR adds and drops between frames. */
export function getTrigrams(normalizedText: string): Set<string> {
  const text = normalizedText.replaceAll(' ', '');
  const trigrams = new Set<string>();
  for (let index = 0; index + GRAM_LENGTH <= text.length; index++) {
    trigrams.add(text.slice(index, index + GRAM_LENGTH));
  }
  return trigrams;
}

export function countSharedTrigrams(a: Set<string>, b: Set<string>): number {
  let sharedCount = 0;
  for (const trigram of a) {
    sharedCount += b.has(trigram) ? 1 : 0;
  }
  return sharedCount;
}

/** The Dice coefficient: 1 for equal sets, 0 for disjoint or empty ones. */
export function getSimilarity(a: Set<string>, b: Set<string>): number {
  return (2 * countSharedTrigrams(a, b)) / Math.max(1, a.size + b.size);
}
