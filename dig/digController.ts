import type {DigSummary} from '../database/digs';
import {identifyBarcode} from '../identification/identifyBarcode';
import {identifyText} from '../identification/identifyText';
import type {AlbumCandidate} from '../identification/types';
import {parseBarcode} from '../recognition/barcode';
import {getAlbumKey, type CatalogRelease} from '../recognition/release';
import type {AppRuntime} from '../store/runtime';
import {recordUsageEvent} from '../sync/usage';
import {DigScanner} from './digScanner';
import {DigSession} from './digSession';
import {DigStore} from './digStore';
import {identifyPhoto} from './remoteNaming';
import type {DigMode, MissCard, ResultCard} from './types';

/** The user's actions in a dig. Each one overrides any camera work in progress. */
export class DigController {
  readonly store = new DigStore();
  readonly session: DigSession;
  readonly scanner: DigScanner;

  constructor(
    private readonly runtime: AppRuntime,
    digId: string,
  ) {
    this.session = new DigSession(runtime, this.store, digId);
    this.scanner = new DigScanner(runtime, this.store, this.session);
  }

  /** A pressing check passes its `card`, so that the next reading adds to it. */
  setMode(mode: DigMode, card: ResultCard | null = null): void {
    this.scanner.dropPendingWork();
    this.scanner.sightings.current = null;
    this.store.setState({mode, card, nextCard: null, outline: null});
  }

  openCheck(check: MissCard): void {
    this.store.setState({card: check, nextCard: null});
  }

  /** `barcode` is given when the typed text was one. */
  pickTypedAlbum(album: AlbumCandidate, barcode?: string): Promise<void> {
    const method = barcode === undefined ? 'typed' : 'barcode';
    const candidate = {...album, score: 1};
    return this.runAction(() =>
      this.session.showResult(
        {method, evidence: {barcode}, candidate, alternatives: []},
        null,
      ),
    );
  }

  /** Shows a result only when it is sure; otherwise the list on screen is the question. */
  async submitText(text: string): Promise<void> {
    const parsed = parseBarcode(text);
    const barcode = parsed.status === 'valid' ? parsed.barcode : undefined;
    const {isOutcomeCertain, candidates} = await (barcode === undefined
      ? identifyText(this.runtime, {kind: 'typed', text})
      : identifyBarcode(this.runtime, barcode));
    if (isOutcomeCertain) {
      const [candidate, ...alternatives] = candidates;
      const method = barcode === undefined ? 'typed' : 'barcode';
      await this.runAction(() =>
        this.session.showResult(
          {method, evidence: {barcode}, candidate, alternatives},
          null,
        ),
      );
    }
  }

  pickCandidate(card: MissCard, candidate: AlbumCandidate): Promise<void> {
    return this.runAction(async () => {
      await this.session.pickCandidate(card, candidate);
      this.markIdentified(card);
    });
  }

  dismissCandidates(card: MissCard): Promise<void> {
    return this.runAction(async () => {
      this.markRejected(
        card,
        card.candidates,
        await this.session.dismissCandidates(card),
      );
    });
  }

  rejectResult(card: ResultCard): Promise<void> {
    return this.runAction(async () => {
      const missCard = await this.session.rejectResult(card);
      if (missCard !== null) {
        this.markRejected(card, [card.candidate], missCard);
      }
    });
  }

  rememberPrecedingMiss(card: ResultCard, miss: MissCard): Promise<void> {
    return this.runAction(async () => {
      await this.session.rememberPrecedingMiss(card, miss);
      this.markIdentified(miss);
    });
  }

  pickPressing(card: ResultCard, pressing: CatalogRelease): Promise<void> {
    return this.runAction(() => this.session.pickPressing(card, pressing));
  }

  /** Sends `photo` once. Resolves to false when the server finds nothing either. */
  async lookCloser(card: MissCard, photo: Uint8Array): Promise<boolean> {
    this.scanner.isPaused = true;
    this.scanner.dropPendingWork();
    const {isOutcomeCertain, candidates} = await identifyPhoto(
      this.runtime,
      photo,
    ).finally(() => {
      this.scanner.isPaused = false;
    });
    const reading = {method: 'lookCloser', evidence: card.evidence} as const;
    const [candidate, ...alternatives] = candidates;
    await this.runAction(async () => {
      if (isOutcomeCertain) {
        await this.session.showResult(
          {...reading, candidate, alternatives},
          card,
        );
        this.markIdentified(card);
      } else if (candidates.length > 0) {
        this.markRejected(
          card,
          [],
          await this.session.showMiss({...reading, candidates}, card),
        );
      }
    });
    return candidates.length > 0;
  }

  async finish(): Promise<DigSummary> {
    const summary = await this.runAction(async () => {
      const finalSummary = await this.session.finish();
      this.scanner.isPaused = true;
      this.scanner.dropPendingWork();
      return finalSummary;
    });
    await recordUsageEvent(this.runtime, 'digFinished');
    return summary;
  }

  private runAction<Value>(work: () => Promise<Value>): Promise<Value> {
    this.scanner.dropPendingWork();
    return this.session.runExclusive(async () => {
      const value = await work();
      // The user's own action is shown even while the card is held.
      this.store.showNextCard();
      return value;
    });
  }

  private markIdentified({evidence}: MissCard): void {
    const sighting = this.scanner.sightings.find(evidence);
    if (sighting !== undefined) {
      Object.assign(sighting, {isIdentified: true, missCard: null});
    }
  }

  private markRejected(
    {evidence}: MissCard | ResultCard,
    rejectedCandidates: AlbumCandidate[],
    missCard: MissCard,
  ): void {
    const sighting = this.scanner.sightings.track(evidence);
    Object.assign(sighting, {isIdentified: false, missCard});
    rejectedCandidates.forEach(({release}) =>
      sighting.rejectedAlbumKeys.add(getAlbumKey(release)),
    );
  }
}
