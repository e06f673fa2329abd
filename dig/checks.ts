import type {Queries} from '../database/database';
import {getValue, removeValue, setValue} from '../database/keyValues';
import type {Evidence, MissCard} from './types';

interface StoredCheck extends Omit<MissCard, 'evidence' | 'photo'> {
  evidence: Omit<Evidence, 'embedding'> & {embedding?: number[]};
}

function getStorageKey(digId: string): string {
  return `digChecks:${digId}`;
}

export async function loadChecks(
  queries: Queries,
  digId: string,
): Promise<MissCard[]> {
  const stored: StoredCheck[] = JSON.parse(
    (await getValue(queries, getStorageKey(digId))) ?? '[]',
  );
  return stored.map(({evidence: {embedding, ...texts}, ...check}) => ({
    ...check,
    evidence: {...texts, embedding: embedding && Float32Array.from(embedding)},
  }));
}

/** Photos are not stored. */
export async function saveChecks(
  transaction: Queries,
  digId: string,
  checks: MissCard[],
): Promise<void> {
  if (checks.length === 0) {
    return removeValue(transaction, getStorageKey(digId));
  }
  const stored = checks.map(
    ({kind, sleeveId, itemId, method, candidates, evidence}): StoredCheck => ({
      kind,
      sleeveId,
      itemId,
      method,
      candidates,
      evidence: {
        ...evidence,
        embedding: evidence.embedding && Array.from(evidence.embedding),
      },
    }),
  );
  return setValue(transaction, getStorageKey(digId), JSON.stringify(stored));
}
