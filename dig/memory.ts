import {removeCorrection, saveCorrection} from '../database/corrections';
import type {Queries} from '../database/database';
import {
  addPersonalCover,
  forgetConfirmedCovers,
} from '../database/personalCovers';
import type {Album} from '../identification/types';
import type {Evidence} from './types';

function getTexts({labelText, barcode}: Evidence): string[] {
  return [labelText, barcode].filter(text => text !== undefined);
}

/** Makes the phone recognize `evidence` as `album` from now on. */
export async function rememberSleeve(
  transaction: Queries,
  evidence: Evidence,
  {release, recordId}: Album,
): Promise<void> {
  const {embedding} = evidence;
  if (embedding !== undefined) {
    await addPersonalCover(transaction, {
      embedding,
      release,
      recordId,
      origin: 'confirmed',
    });
  }
  for (const text of getTexts(evidence)) {
    await saveCorrection(transaction, text, {
      releaseId: release.releaseId,
      recordId,
    });
  }
}

export async function forgetSleeve(
  transaction: Queries,
  evidence: Evidence,
  {release, recordId}: Album,
): Promise<void> {
  const {embedding} = evidence;
  if (embedding !== undefined) {
    await forgetConfirmedCovers(transaction, {embedding, release, recordId});
  }
  for (const text of getTexts(evidence)) {
    await removeCorrection(transaction, text);
  }
}
