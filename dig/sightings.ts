import {
  getEmbeddingSimilarity,
  SAME_SLEEVE_SIMILARITY,
} from '../recognition/cover/embedding';
import {normalizeText} from '../recognition/text/normalize';
import type {Evidence, MissCard} from './types';

const MAX_REMEMBERED_SIGHTINGS = 50;
const MIN_WORD_LENGTH = 4;
const SAME_LABEL_OVERLAP = 0.7;

/** One physical sleeve, followed over consecutive frames. */
export interface Sighting {
  evidence: Evidence;
  isIdentified: boolean;
  missCount: number;
  missCard: MissCard | null;
  /** The albums that the user answered "Not this" to. */
  rejectedAlbumKeys: Set<string>;
}

function getWords(text: string): Set<string> {
  return new Set(
    normalizeText(text)
      .split(' ')
      .filter(word => word.length >= MIN_WORD_LENGTH),
  );
}

function isSameLabel(firstText: string, secondText: string): boolean {
  const [first, second] = [getWords(firstText), getWords(secondText)];
  const sharedCount = [...first].filter(word => second.has(word)).length;
  return sharedCount >= SAME_LABEL_OVERLAP * Math.min(first.size, second.size);
}

function isSameSleeve(first: Evidence, second: Evidence): boolean {
  if (first.embedding && second.embedding) {
    return (
      getEmbeddingSimilarity(first.embedding, second.embedding) >=
      SAME_SLEEVE_SIMILARITY
    );
  }
  if (first.labelText && second.labelText) {
    return isSameLabel(first.labelText, second.labelText);
  }
  return first.barcode !== undefined && first.barcode === second.barcode;
}

export class SightingTracker {
  current: Sighting | null = null;
  private recent: Sighting[] = [];

  find(evidence: Evidence): Sighting | undefined {
    if (this.current && isSameSleeve(this.current.evidence, evidence)) {
      return this.current;
    }
    // An identified sleeve that left the view must be identified again, so
    // that a look-alike from the same series is not taken for it.
    return this.recent.find(
      sighting =>
        (!sighting.isIdentified || sighting.evidence === evidence) &&
        isSameSleeve(sighting.evidence, evidence),
    );
  }

  /** Makes the sighting of `evidence` current, creating it if it is new. */
  track(evidence: Evidence): Sighting {
    const sighting = this.find(evidence) ?? {
      evidence,
      isIdentified: false,
      missCount: 0,
      missCard: null,
      rejectedAlbumKeys: new Set<string>(),
    };
    this.current = sighting;
    this.recent = [
      sighting,
      ...this.recent.filter(other => other !== sighting),
    ].slice(0, MAX_REMEMBERED_SIGHTINGS);
    return sighting;
  }
}
