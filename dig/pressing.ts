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

/** False when `later` has no pressings, the same ones, or merely allows the confirmed one. */
export function addsPressingDetail(current: Album, later: Album): boolean {
  const getIds = ({pressings}: Album) =>
    pressings.map(({releaseId}) => releaseId);
  const isConfirmedAmongLater =
    current.isPressingConfirmed &&
    getIds(later).some(releaseId => releaseId === current.release.releaseId);
  return (
    later.pressings.length > 0 &&
    !isConfirmedAmongLater &&
    getIds(later).join() !== getIds(current).join()
  );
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
