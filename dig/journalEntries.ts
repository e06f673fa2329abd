import type {Queries} from '../database/database';
import {
  addDigItem,
  deleteDigItem,
  findAlbumItem,
  getDigItem,
  MAX_NOTE_LENGTH,
  updateDigItem,
} from '../database/digs';
import type {DigItem} from '../database/schema/digs';
import type {AlbumCandidate} from '../identification/types';
import {findWantedCandidate} from './cards';
import type {MissCard, ResultCard} from './types';

const UNKNOWN_FIELDS = {
  releaseId: null,
  masterId: null,
  recordId: null,
  artist: '',
  title: '',
  year: null,
  outcome: 'unknown',
} as const;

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

/**
 * Updates the entry `itemId`, or adds one if that is null, and resolves to its
 * id. The entry has no release, but names the best guess.
 */
export async function saveMissEntry(
  transaction: Queries,
  digId: string,
  {
    itemId,
    method,
    candidates,
  }: Pick<MissCard, 'itemId' | 'method' | 'candidates'>,
): Promise<string> {
  const guess = findWantedCandidate(candidates) ?? candidates.at(0);
  const fields = {
    ...UNKNOWN_FIELDS,
    artist: guess?.release.artist ?? '',
    title: guess?.release.title ?? '',
    method,
  };
  if (itemId === null) {
    return (await addDigItem(transaction, {...fields, digId})).id;
  }
  await updateDigItem(transaction, itemId, fields);
  return itemId;
}

/** Deletes the entry of `miss`, and moves its note to the entry `resultItemId`. */
export async function mergeMissEntry(
  transaction: Queries,
  miss: MissCard | null,
  resultItemId: string,
): Promise<void> {
  const missItem = miss?.itemId && (await getDigItem(transaction, miss.itemId));
  if (!missItem) {
    return;
  }
  await deleteDigItem(transaction, missItem.id);
  if (missItem.note !== null) {
    const resultItem = await getDigItem(transaction, resultItemId);
    const notes = [resultItem?.note, missItem.note].filter(Boolean);
    await updateDigItem(transaction, resultItemId, {
      note: notes.join('\n').slice(0, MAX_NOTE_LENGTH),
    });
  }
}

/**
 * Removes the card's entry. One with a note becomes an unknown entry instead,
 * and its id is returned. An earlier sleeve's entry stays if the user has added
 * to it, or if it was named by another method.
 */
export async function removeResultEntry(
  transaction: Queries,
  {itemId, isRepeat, method}: ResultCard,
): Promise<string | null> {
  const item = await getDigItem(transaction, itemId);
  const isAnnotated = item !== null && (item.listenLater || item.note !== null);
  if (item === null || (isRepeat && (isAnnotated || item.method !== method))) {
    return null;
  }
  if (item.note === null) {
    await deleteDigItem(transaction, itemId);
    return null;
  }
  await updateDigItem(transaction, itemId, {
    ...UNKNOWN_FIELDS,
    listenLater: false,
  });
  return itemId;
}
