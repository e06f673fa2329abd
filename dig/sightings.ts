import type {AlbumCandidate, Identification} from '../identification/types';
import {
  getEmbeddingSimilarity,
  SAME_SLEEVE_SIMILARITY,
} from '../recognition/cover/embedding';
import {normalizeText} from '../recognition/text/normalize';
import {findWantedCandidate, isSameAlbum} from './cards';
import type {DigCard, Evidence, Reading} from './types';

const MAX_REMEMBERED_SIGHTINGS = 50;
const MIN_WORD_LENGTH = 4;
const SAME_LABEL_OVERLAP = 0.7;

/** One physical sleeve, followed over consecutive frames. */
export interface Sighting {
  /** A frame that resembles any of these shows the sleeve. */
  views: Evidence[];
  frameCount: number;
  card: DigCard | null;
  /** The albums that the user answered "Not this" or "None of these" to. */
  rejectedCandidates: AlbumCandidate[];
  isNamingRequested: boolean;
  /** Waits here for the sleeve's next frame, so that it never buzzes for another. */
  namingReply: Identification | null;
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
  const wordCount = Math.max(1, Math.min(first.size, second.size));
  return (
    firstText === secondText || sharedCount >= SAME_LABEL_OVERLAP * wordCount
  );
}

function isSameView(first: Evidence, second: Evidence): boolean {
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

function hasView({views}: Sighting, evidence: Evidence): boolean {
  return views.some(view => isSameView(view, evidence));
}

/**
 * One company's labels share most of their words. A label that names another
 * album is therefore another sleeve, wherever merging would hide a wanted one.
 */
function isOtherLabel(
  {card, rejectedCandidates}: Sighting,
  {method, identification}: Reading,
): boolean {
  const leader = identification.candidates.at(0);
  if (method !== 'label' || card === null || leader === undefined) {
    return false;
  }
  const [candidates, isWantedAtRisk] =
    card.kind === 'result'
      ? [[card.candidate], leader.outcome === 'wanted']
      : [card.candidates, findWantedCandidate(card.candidates) !== undefined];
  return (
    isWantedAtRisk &&
    ![...candidates, ...rejectedCandidates].some(candidate =>
      isSameAlbum(candidate, leader),
    )
  );
}

export class SightingTracker {
  /** The card of the sleeve in view. The camera neither shows nor buzzes it again. */
  reportedCard: DigCard | null = null;
  /** Newest first. */
  private sightings: Sighting[] = [];

  findSighting(evidence: Evidence): Sighting | undefined {
    return this.listTrackable().find(sighting => hasView(sighting, evidence));
  }

  addSighting(views: Evidence[], card: DigCard | null): Sighting {
    const sighting: Sighting = {
      views,
      frameCount: 0,
      card,
      rejectedCandidates: [],
      isNamingRequested: false,
      namingReply: null,
    };
    this.moveToFront(sighting);
    return sighting;
  }

  /** Counts `reading` as a frame of its sighting, which is created if it is new. */
  trackReading(reading: Reading): Sighting {
    const views = [reading.evidence, ...(reading.otherViews ?? [])];
    const sighting =
      this.listTrackable().find(
        other =>
          views.some(view => hasView(other, view)) &&
          !isOtherLabel(other, reading),
      ) ?? this.addSighting([], null);
    sighting.views.push(...views.filter(view => !hasView(sighting, view)));
    sighting.frameCount++;
    this.moveToFront(sighting);
    return sighting;
  }

  reportCard(sighting: Sighting, card: DigCard): void {
    sighting.card = card;
    this.reportedCard = card;
  }

  /** Records the user's answer to `oldCard`, so that later frames do not undo it. */
  replaceCard(
    oldCard: DigCard,
    newCard: DigCard | null,
    rejectedCandidates: AlbumCandidate[] = [],
  ): void {
    for (const sighting of this.sightings) {
      if (sighting.card?.sleeveId === oldCard.sleeveId) {
        sighting.card = newCard;
        sighting.rejectedCandidates.push(...rejectedCandidates);
      }
    }
    if (this.reportedCard?.sleeveId === oldCard.sleeveId) {
      this.reportedCard = newCard;
    }
  }

  /**
   * An identified sleeve that left the view must be identified again, so that
   * a look-alike from the same series is not taken for it.
   */
  private listTrackable(): Sighting[] {
    return this.sightings.filter(
      ({card}) =>
        card?.kind !== 'result' ||
        card.sleeveId === this.reportedCard?.sleeveId,
    );
  }

  private moveToFront(sighting: Sighting): void {
    this.sightings = [
      sighting,
      ...this.sightings.filter(other => other !== sighting),
    ].slice(0, MAX_REMEMBERED_SIGHTINGS);
  }
}
