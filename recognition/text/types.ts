import type {TextLine} from '../frame';
import type {MatchStatus} from '../match';
import type {CatalogRelease, ReleaseFields} from '../release';

export type TextKind = 'typed' | 'spine' | 'label' | 'sleeve';

export type TextQuery =
  | {kind: TextKind; text: string}
  | {kind: 'label' | 'sleeve'; lines: TextLine[]};

export interface NameCandidate {
  /** The probability that the text names this candidate. */
  score: number;
  /**
   * Every catalog release with the name; it may hold several albums. Empty
   * when only the user's records have the name.
   */
  releases: CatalogRelease[];
  /** The `releases` whose catalogue number is in the text. */
  catalogNoReleaseIds: number[];
  /** The user's records with the name. */
  recordIds: string[];
}

export interface TextMatch {
  status: MatchStatus;
  /** Best first. With the status `unknown` they are too weak to offer. */
  candidates: NameCandidate[];
}

export interface PersonalRecord extends ReleaseFields {
  recordId: string;
  nameKey: string;
}

/** Searches the user's own records. */
export interface PersonalNameSource {
  /**
   * Returns the `limit` records whose name key or normalized catalogue number
   * best matches `substrings`, each of 3 characters or more.
   */
  searchRecords(
    substrings: readonly string[],
    limit: number,
  ): Promise<PersonalRecord[]>;
  findRecordsByName(nameKeys: readonly string[]): Promise<PersonalRecord[]>;
}

export interface MatchTextOptions {
  personalNames?: PersonalNameSource;
  /** The most candidates to return, from 1 to 20. Defaults to 3. */
  limit?: number;
}
