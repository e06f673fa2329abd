import type {Album, Ownership} from '../identification/types';
import {pickReleaseFields, type CatalogRelease} from '../recognition/release';

/** `unchecked`: a copy on the shelf has no confirmed pressing, so it may be either. */
export type PressingVerdict = 'same' | 'different' | 'unchecked';

/** Null unless the sleeve's pressing is confirmed and the album is owned. */
export function getPressingVerdict(
  {release, isPressingConfirmed}: Album,
  {ownedCopies}: Ownership,
): PressingVerdict | null {
  if (!isPressingConfirmed || ownedCopies.length === 0) {
    return null;
  }
  const confirmedCopies = ownedCopies.filter(
    copy => copy.isPressingConfirmed && copy.releaseId !== null,
  );
  if (confirmedCopies.some(copy => copy.releaseId === release.releaseId)) {
    return 'same';
  }
  return confirmedCopies.length === ownedCopies.length
    ? 'different'
    : 'unchecked';
}

export function withPressing<Candidate extends Album>(
  candidate: Candidate,
  pressing: CatalogRelease,
): Candidate {
  return {
    ...candidate,
    release: pickReleaseFields(pressing),
    isPressingConfirmed: true,
  };
}

export function withoutPressings<Candidate extends Album>(
  candidate: Candidate,
): Candidate {
  return {...candidate, pressings: [], isPressingConfirmed: false};
}
