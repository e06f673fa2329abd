import type {Database} from '../database/database';
import type {VinylRecord} from '../database/schema/records';
import type {Catalog} from '../recognition/catalog/catalog';
import type {MatchStatus} from '../recognition/match';
import type {CatalogRelease, ReleaseFields} from '../recognition/release';

export interface IdentificationSources {
  database: Database;
  catalog: Catalog;
}

export type Outcome = 'owned' | 'wanted' | 'new';

/** An album of the catalog, or one known only from the user's records. */
export interface Album {
  /** The confirmed pressing; otherwise one that stands for the album. */
  release: ReleaseFields;
  /** The user's record, when the album comes from it and not from the catalog. */
  recordId: string | null;
  /** The releases that fit the barcode or catalogue number that was read. */
  pressings: CatalogRelease[];
  isPressingConfirmed: boolean;
  score: number;
}

export interface Ownership {
  outcome: Outcome;
  ownedCopies: VinylRecord[];
  wantlistEntries: VinylRecord[];
}

export type AlbumCandidate = Album & Ownership;

export interface Identification {
  /** `matched` needs a score of 0.75 and exactly one album that fits. */
  status: MatchStatus;
  /** Best first. Callers that ask the user show the first three. */
  candidates: AlbumCandidate[];
  /** True when the match is sure and every album that fits has one outcome. */
  isOutcomeCertain: boolean;
  isCorrection: boolean;
}
