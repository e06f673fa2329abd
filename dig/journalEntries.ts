import type {Queries} from '../database/database';
import {
  addDigItem,
  deleteDigItem,
  findAlbumItem,
  getDigItem,
} from '../database/digs';
import type {DigItem} from '../database/schema/digs';
import type {AlbumCandidate} from '../identification/types';
import {findWantedCandidate} from './checks';
import type {MissCard, ResultCard} from './types';

/** An album has one entry in a dig, however often it is shown. */
export async function saveResultEntry(
  transaction: Queries,
  digId: string,
  method: DigItem['method'],
  {release, recordId, outcome}: AlbumCandidate,
): Promise<Pick<ResultCard, 'itemId' | 'isRepeat'>> {
  const {releaseId, masterId, artist, title, year} = release;
  const draft = {
    digId,
    releaseId,
    masterId,
    recordId,
    artist,
    title,
    year,
    method,
    outcome,
  };
  const earlierItem = await findAlbumItem(transaction, draft);
  const item = earlierItem ?? (await addDigItem(transaction, draft));
  return {itemId: item.id, isRepeat: earlierItem !== null};
}

/** Resolves to the entry's id. It has no release, but names the best guess. */
export async function saveMissEntry(
  transaction: Queries,
  digId: string,
  method: DigItem['method'],
  candidates: AlbumCandidate[],
): Promise<string> {
  const guess = findWantedCandidate(candidates) ?? candidates.at(0);
  const item = await addDigItem(transaction, {
    digId,
    releaseId: null,
    masterId: null,
    recordId: null,
    artist: guess?.release.artist ?? '',
    title: guess?.release.title ?? '',
    year: null,
    method,
    outcome: 'unknown',
  });
  return item.id;
}

export async function removeMissEntry(
  transaction: Queries,
  card: MissCard | null,
): Promise<void> {
  if (card?.itemId) {
    await deleteDigItem(transaction, card.itemId);
  }
}

/** Keeps an entry that an earlier sleeve made and the user has since added to. */
export async function removeResultEntry(
  transaction: Queries,
  card: ResultCard,
): Promise<void> {
  const item = await getDigItem(transaction, card.itemId);
  const isAnnotated = item !== null && (item.listenLater || item.note !== null);
  if (!(card.isRepeat && isAnnotated)) {
    await deleteDigItem(transaction, card.itemId);
  }
}
