import {Mutex} from 'async-mutex';
import {v4 as createUuid} from 'uuid';
import type {Queries} from '../database/database';
import {endDig, updateDigItem, type DigSummary} from '../database/digs';
import type {AlbumCandidate} from '../identification/types';
import {selectIsPremium} from '../store/entitlement';
import type {AppRuntime} from '../store/runtime';
import {findWantedCandidate, selectShownCandidates} from './cards';
import {loadChecks, saveChecks} from './checks';
import type {DigStore} from './digStore';
import {
  mergeMissEntry,
  removeResultEntry,
  saveMissEntry,
  saveResultEntry,
} from './journalEntries';
import {forgetSleeve, rememberSleeve} from './memory';
import {addsPressingDetail, withoutPressings} from './pressing';
import type {MissCard, ResultCard} from './types';

export type Result = Pick<
  ResultCard,
  'method' | 'evidence' | 'learnedEvidence' | 'candidate' | 'alternatives'
>;

type Miss = Pick<MissCard, 'method' | 'evidence' | 'candidates' | 'photo'>;

/** Writes one dig's journal entries, checks and memory, one transaction a change. */
export class DigSession {
  private isFinished = false;
  private readonly mutex = new Mutex();

  constructor(
    private readonly runtime: AppRuntime,
    private readonly store: DigStore,
    private readonly digId: string,
  ) {}

  /** Runs `work` after every earlier task, unless the dig has ended by then. */
  runExclusive(work: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.isFinished ? undefined : work(),
    );
  }

  async restoreChecks(): Promise<MissCard[]> {
    const checks = await loadChecks(this.runtime.database.reader, this.digId);
    this.store.setState({checks});
    return checks;
  }

  /** `answeredMiss` was the same sleeve, so its entry and its check go. */
  saveResult(
    result: Result,
    answeredMiss: MissCard | null,
  ): Promise<ResultCard> {
    const {method, learnedEvidence} = result;
    const candidate = this.limitPressings(result);
    return this.writeCard(answeredMiss, async transaction => {
      const entry = await saveResultEntry(
        transaction,
        this.digId,
        method,
        candidate,
      );
      await mergeMissEntry(transaction, answeredMiss, entry.itemId);
      await rememberSleeve(transaction, learnedEvidence ?? {}, candidate);
      return {
        ...result,
        ...entry,
        kind: 'result',
        sleeveId: answeredMiss?.sleeveId ?? createUuid(),
        candidate,
        precedingMiss: answeredMiss ? null : this.findPrecedingMiss(result),
      };
    });
  }

  /** `earlierMiss` is this sleeve's previous card, whose entry is reused. */
  saveMiss(miss: Miss, earlierMiss: MissCard | null): Promise<MissCard> {
    const candidates = selectShownCandidates(miss.candidates);
    return this.writeCard(earlierMiss, async transaction => ({
      ...miss,
      kind: 'miss',
      sleeveId: earlierMiss?.sleeveId ?? createUuid(),
      candidates,
      itemId: await saveMissEntry(transaction, this.digId, {
        itemId: earlierMiss?.itemId ?? null,
        method: miss.method,
        candidates,
      }),
    }));
  }

  /** The user says that the sleeve just missed is the one on `card`. */
  rememberMiss(card: ResultCard, miss: MissCard): Promise<ResultCard> {
    return this.writeCard(miss, async transaction => {
      await mergeMissEntry(transaction, miss, card.itemId);
      await rememberSleeve(transaction, miss.evidence, card.candidate);
      return {...card, learnedEvidence: miss.evidence, precedingMiss: null};
    });
  }

  /** Undoes the card's entry and anything learned from it. */
  rejectResult(card: ResultCard): Promise<MissCard> {
    const {sleeveId, method, evidence, learnedEvidence, candidate} = card;
    return this.writeCard(null, async transaction => {
      await forgetSleeve(transaction, evidence, candidate);
      await forgetSleeve(transaction, learnedEvidence ?? {}, candidate);
      return {
        kind: 'miss',
        sleeveId,
        method,
        evidence,
        candidates: selectShownCandidates(card.alternatives),
        itemId: await removeResultEntry(transaction, card),
      };
    });
  }

  /** Adds what a later reading of the same album says about its pressing. */
  async refinePressing(sleeveId: string, result: Result): Promise<void> {
    const card = this.store.findCard(sleeveId);
    const candidate = this.limitPressings(result);
    if (
      card?.kind === 'result' &&
      addsPressingDetail(card.candidate, candidate)
    ) {
      const evidence = {...card.evidence, ...result.evidence};
      await this.savePressing({...card, evidence, candidate});
    }
  }

  async savePressing(card: ResultCard): Promise<void> {
    const {releaseId, year} = card.candidate.release;
    await this.runtime.database.write(transaction =>
      updateDigItem(transaction, card.itemId, {releaseId, year}),
    );
    this.store.updateCard(card);
  }

  finish(): Promise<DigSummary> {
    return this.mutex.runExclusive(async () => {
      const summary = await this.runtime.database.write(async transaction => {
        await saveChecks(transaction, this.digId, []);
        return endDig(transaction, this.digId);
      });
      this.isFinished = true;
      return summary;
    });
  }

  /** Pinning the pressing is free by barcode, and Premium by catalogue number. */
  private limitPressings({method, candidate}: Result): AlbumCandidate {
    const isAllowed =
      method === 'barcode' || selectIsPremium(this.runtime.store.getState());
    return isAllowed ? candidate : withoutPressings(candidate);
  }

  /** The last miss may be the same sleeve if `result` names it another way. */
  private findPrecedingMiss({method}: Result): MissCard | null {
    const {lastMiss} = this.store;
    const isLearnable = lastMiss !== null && lastMiss.method !== 'typed';
    return isLearnable && (method !== lastMiss.method || method === 'barcode')
      ? lastMiss
      : null;
  }

  /** Replaces the check of `oldMiss`, if any, in the transaction of `createCard`. */
  private async writeCard<Card extends MissCard | ResultCard>(
    oldMiss: MissCard | null,
    createCard: (transaction: Queries) => Promise<Card>,
  ): Promise<Card> {
    const checks = this.store
      .getState()
      .checks.filter(check => check.sleeveId !== oldMiss?.sleeveId);
    const savedCard = await this.runtime.database.write(async transaction => {
      const card = await createCard(transaction);
      if (card.kind === 'miss' && findWantedCandidate(card.candidates)) {
        checks.push(card);
      }
      await saveChecks(transaction, this.digId, checks);
      return card;
    });
    this.store.setState({checks});
    return savedCard;
  }
}
