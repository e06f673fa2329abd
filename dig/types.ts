import type {DigItem} from '../database/schema/digs';
import type {AlbumCandidate, Identification} from '../identification/types';
import type {Quadrilateral, Size} from '../recognition/frame';

export type DigMode = 'cover' | 'barcode' | 'label' | 'typed';

/** What the camera took from a sleeve, and what the phone can learn it by. */
export interface Evidence {
  embedding?: Float32Array;
  labelText?: string;
  barcode?: string;
}

export interface Reading {
  method: DigItem['method'];
  evidence: Evidence;
  /** More evidence of the same sleeve, used only to follow it across frames. */
  otherViews?: Evidence[];
  identification: Identification;
}

/** A sleeve that is unsure (it has candidates) or not identified (it has none). */
export interface MissCard {
  kind: 'miss';
  /** Shared by the successive cards of one sleeve. */
  sleeveId: string;
  /** Null after "Not this", which leaves no journal entry unless it has a note. */
  itemId: string | null;
  method: DigItem['method'];
  evidence: Evidence;
  candidates: AlbumCandidate[];
  /** Kept in memory for Look closer, and sent only when that is tapped. */
  photo?: Uint8Array;
}

export interface ResultCard {
  kind: 'result';
  sleeveId: string;
  itemId: string;
  method: DigItem['method'];
  evidence: Evidence;
  /** What the phone learned from the user's answer; "Not this" forgets it. */
  learnedEvidence?: Evidence;
  candidate: AlbumCandidate;
  alternatives: AlbumCandidate[];
  /** True when the dig already had an entry for the album. */
  isRepeat: boolean;
  /** The miss just before this result, which may be the same sleeve. */
  precedingMiss: MissCard | null;
}

export type DigCard = MissCard | ResultCard;

export interface SleeveOutline {
  corners: Quadrilateral;
  frameSize: Size;
}

export interface DigState {
  mode: DigMode;
  card: DigCard | null;
  /** The latest sleeve's card, while `card` is held still. */
  nextCard: DigCard | null;
  /** Unanswered misses that have a wanted candidate. */
  checks: MissCard[];
  outline: SleeveOutline | null;
}
