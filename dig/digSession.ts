import {Mutex} from 'async-mutex';
import type {Queries} from '../database/database';
import {endDig, updateDigItem, type DigSummary} from '../database/digs';
import type {AlbumCandidate} from '../identification/types';
import {MAX_CANDIDATE_COUNT} from '../recognition/match';
import {getAlbumKey, type CatalogRelease} from '../recognition/release';
import {selectIsPremium} from '../store/entitlement';
import type {AppRuntime} from '../store/runtime';
import {findWantedCandidate, loadChecks, saveChecks} from './checks';
import type {DigStore} from './digStore';
import {playOutcomeHaptics} from './haptics';
import {
  removeMissEntry,
  removeResultEntry,
  saveMissEntry,
  saveResultEntry,
} from './journalEntries';
import {forgetSleeve, rememberSleeve} from './memory';
import {withoutPressings, withPressing} from './pressing';
import type {DigCard, MissCard, ResultCard} from './types';

export type Result = Pick<
  ResultCard,
  'method' | 'evidence' | 'candidate' | 'alternatives'
>;

export function isCardOfAlbum(
  card: DigCard | null,
  candidate: AlbumCandidate,
): card is ResultCard {
  return (
    card?.kind === 'result' &&
    getAlbumKey(card.candidate.release) === getAlbumKey(candidate.release)
  );
}

/** Keeps one dig's cards, its journal entries and the phone's memory in step. */
export class DigSession {
  private lastMiss: MissCard | null = null;
  private readonly mutex = new Mutex();

  constructor(
    private readonly runtime: AppRuntime,
    private readonly store: DigStore,
    private readonly digId: string,
  ) {}

  /** Runs `work` after every earlier task, so that two results never interleave. */
  runExclusive<Value>(work: () => Promise<Value>): Promise<Value> {
    return this.mutex.runExclusive(work);
  }

  async restoreChecks(): Promise<void> {
    this.store.setState({
      checks: await loadChecks(this.runtime.database.reader, this.digId),
    });
  }

  /** Buzzes and shows `result`. `answeredMiss` was the same sleeve, so its entry goes. */
  async showResult(
    result: Result,
    answeredMiss: MissCard | null,
  ): Promise<void> {
    const candidate = this.limitPressings(result);
    playOutcomeHaptics(this.runtime.services.haptics, candidate.outcome);
    const entry = await this.replaceMiss(answeredMiss, null, transaction =>
      saveResultEntry(transaction, this.digId, result.method, candidate),
    );
    const isNamedByHand =
      result.method === 'barcode' || result.method === 'typed';
    const precedingMiss =
      isNamedByHand && answeredMiss === null ? this.lastMiss : null;
    this.lastMiss = null;
    this.store.presentCard({
      kind: 'result',
      ...result,
      ...entry,
      candidate,
      precedingMiss,
    });
  }

  /** Adds what a later reading of the same album says about its pressing. */
  async refineResult(card: ResultCard, result: Result): Promise<void> {
    const candidate = this.limitPressings(result);
    const getIds = ({pressings}: AlbumCandidate) =>
      pressings.map(({releaseId}) => releaseId).join();
    if (
      candidate.pressings.length > 0 &&
      getIds(candidate) !== getIds(card.candidate)
    ) {
      await this.setCandidate(
        {...card, evidence: {...card.evidence, ...result.evidence}},
        candidate,
      );
    }
  }

  /** `earlierMiss` is this sleeve's previous card, which the new one replaces. */
  async showMiss(
    miss: Omit<MissCard, 'kind' | 'itemId'>,
    earlierMiss: MissCard | null,
  ): Promise<MissCard> {
    const candidates = miss.candidates.slice(0, MAX_CANDIDATE_COUNT);
    const itemId = await this.runtime.database.write(transaction =>
      saveMissEntry(transaction, this.digId, miss.method, candidates),
    );
    const card: MissCard = {kind: 'miss', ...miss, candidates, itemId};
    await this.replaceMiss(earlierMiss, card, async () => {});
    this.reopenMiss(card);
    return card;
  }

  reopenMiss(card: MissCard): void {
    this.lastMiss = card;
    this.store.presentCard(card);
  }

  async pickCandidate(
    card: MissCard,
    candidate: AlbumCandidate,
  ): Promise<void> {
    const {method, evidence} = card;
    await this.runtime.database.write(transaction =>
      rememberSleeve(transaction, evidence, candidate),
    );
    const alternatives = card.candidates.filter(other => other !== candidate);
    await this.showResult(
      {method, evidence, candidate: {...candidate, score: 1}, alternatives},
      card,
    );
  }

  /** The user says that none of the candidates is the sleeve. Its entry stays, unnamed. */
  dismissCandidates(card: MissCard): Promise<MissCard> {
    return this.showMiss({...card, candidates: []}, card);
  }

  /** The user says that the sleeve just missed is the one on `card`. */
  async rememberPrecedingMiss(card: ResultCard, miss: MissCard): Promise<void> {
    await this.replaceMiss(miss, null, transaction =>
      rememberSleeve(transaction, miss.evidence, card.candidate),
    );
    this.store.updateCard({
      ...card,
      evidence: {...miss.evidence, ...card.evidence},
      precedingMiss: null,
    });
  }

  /** Undoes the card's entry and anything learned from it. */
  async rejectResult(card: ResultCard): Promise<MissCard | null> {
    await this.runtime.database.write(async transaction => {
      await removeResultEntry(transaction, card);
      await forgetSleeve(transaction, card.evidence, card.candidate);
    });
    if (card.method === 'typed' && card.alternatives.length === 0) {
      this.store.presentCard(null);
      return null;
    }
    const {method, evidence, alternatives} = card;
    const candidates = alternatives.slice(0, MAX_CANDIDATE_COUNT);
    const miss: MissCard = {
      kind: 'miss',
      itemId: null,
      method,
      evidence,
      candidates,
    };
    this.reopenMiss(miss);
    return miss;
  }

  pickPressing(card: ResultCard, pressing: CatalogRelease): Promise<void> {
    return this.setCandidate(card, withPressing(card.candidate, pressing));
  }

  finish(): Promise<DigSummary> {
    return this.runtime.database.write(async transaction => {
      await saveChecks(transaction, this.digId, []);
      return endDig(transaction, this.digId);
    });
  }

  /** Pinning the pressing is free by barcode, and Premium by catalogue number. */
  private limitPressings({method, candidate}: Result): AlbumCandidate {
    const isAllowed =
      method === 'barcode' || selectIsPremium(this.runtime.store.getState());
    return isAllowed ? candidate : withoutPressings(candidate);
  }

  private async setCandidate(
    card: ResultCard,
    candidate: AlbumCandidate,
  ): Promise<void> {
    await this.runtime.database.write(transaction =>
      updateDigItem(transaction, card.itemId, {
        releaseId: candidate.release.releaseId,
      }),
    );
    this.store.updateCard({...card, candidate});
  }

  /** Swaps one miss for another in the journal and the checks, together with `work`. */
  private async replaceMiss<Value>(
    oldMiss: MissCard | null,
    newMiss: MissCard | null,
    work: (transaction: Queries) => Promise<Value>,
  ): Promise<Value> {
    const checks = this.store
      .getState()
      .checks.filter(check => check.itemId !== oldMiss?.itemId);
    if (newMiss !== null && findWantedCandidate(newMiss.candidates)) {
      checks.push(newMiss);
    }
    const value = await this.runtime.database.write(async transaction => {
      await removeMissEntry(transaction, oldMiss);
      await saveChecks(transaction, this.digId, checks);
      return work(transaction);
    });
    this.store.setState({checks});
    return value;
  }
}
