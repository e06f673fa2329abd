import type {DigSummary} from '../database/digs';
import {identifyBarcode} from '../identification/identifyBarcode';
import {identifyText} from '../identification/identifyText';
import type {AlbumCandidate, Identification} from '../identification/types';
import {parseBarcode} from '../recognition/barcode';
import type {CatalogRelease} from '../recognition/release';
import type {AppRuntime} from '../store/runtime';
import {recordUsageEvent} from '../sync/usage';
import {isCardOfAlbum} from './cards';
import {DigScanner} from './digScanner';
import {DigSession} from './digSession';
import {DigStore} from './digStore';
import {playOutcomeHaptics} from './haptics';
import {withPressing} from './pressing';
import {identifyPhoto} from './remoteNaming';
import {SightingTracker} from './sightings';
import type {DigCard, DigMode, MissCard, ResultCard} from './types';

/** The user's actions in a dig. Each one overrides any camera work in progress. */
export class DigController {
  readonly store = new DigStore();
  readonly scanner: DigScanner;
  private readonly session: DigSession;
  private readonly sightings = new SightingTracker();
  private readonly answeredCards = new WeakSet<DigCard>();

  constructor(
    private readonly runtime: AppRuntime,
    digId: string,
  ) {
    this.session = new DigSession(runtime, this.store, digId);
    this.scanner = new DigScanner(
      runtime,
      this.store,
      this.session,
      this.sightings,
    );
  }

  restoreChecks(): Promise<void> {
    return this.session.runExclusive(async () => {
      for (const check of await this.session.restoreChecks()) {
        this.sightings.addSighting([check.evidence], check);
      }
    });
  }

  /** A pressing check passes its `card`, so that the next reading adds to it. */
  setMode(mode: DigMode, card: ResultCard | null = null): void {
    this.scanner.dropPendingWork();
    this.sightings.reportedCard = card;
    this.store.setState({mode, card, nextCard: null, outline: null});
  }

  openCheck(check: MissCard): void {
    this.store.showCard(check);
  }

  /** `barcode` is given when the typed text was one. */
  pickTypedAlbum(album: AlbumCandidate, barcode?: string): Promise<void> {
    return this.showTypedResult([{...album, score: 1}], barcode);
  }

  /** Shows a result only when it is sure; otherwise the list on screen is the question. */
  async submitText(text: string): Promise<void> {
    const parsed = parseBarcode(text);
    const barcode = parsed.status === 'valid' ? parsed.barcode : undefined;
    const {isOutcomeCertain, candidates} = await (barcode === undefined
      ? identifyText(this.runtime, {kind: 'typed', text})
      : identifyBarcode(this.runtime, barcode));
    if (isOutcomeCertain) {
      await this.showTypedResult(candidates, barcode);
    }
  }

  pickCandidate(card: MissCard, candidate: AlbumCandidate): Promise<void> {
    return this.answerCard(card, async () => {
      const result = {
        method: card.method,
        evidence: card.evidence,
        learnedEvidence: card.evidence,
        candidate: {...candidate, score: 1},
        alternatives: card.candidates.filter(other => other !== candidate),
      };
      this.replaceCard(card, await this.session.saveResult(result, card));
      this.playHaptics(candidate);
    });
  }

  /** The user says that none of the candidates is the sleeve. Its entry stays, unnamed. */
  dismissCandidates(card: MissCard): Promise<void> {
    return this.answerCard(card, async () => {
      const miss = await this.session.saveMiss({...card, candidates: []}, card);
      this.replaceCard(card, miss, card.candidates);
    });
  }

  rejectResult(card: ResultCard): Promise<void> {
    return this.answerCard(card, async () => {
      const miss = await this.session.rejectResult(card);
      // With no card, Type mode shows its list again.
      const isBlank = miss.method === 'typed' && miss.candidates.length === 0;
      this.replaceCard(card, isBlank ? null : miss, [card.candidate]);
    });
  }

  rememberPrecedingMiss(card: ResultCard, miss: MissCard): Promise<void> {
    return this.answerCard(card, async () => {
      const updatedCard = await this.session.rememberMiss(card, miss);
      this.answeredCards.add(miss);
      this.sightings.replaceCard(miss, updatedCard);
      this.store.updateCard(updatedCard);
    });
  }

  pickPressing(card: ResultCard, pressing: CatalogRelease): Promise<void> {
    const candidate = withPressing(card.candidate, pressing);
    return this.runAction(() =>
      this.session.savePressing({...card, candidate}),
    );
  }

  /**
   * Sends `photo` once, and holds `card` meanwhile; later sleeves still buzz.
   * Resolves to false when the server finds nothing either.
   */
  async lookCloser(card: MissCard, photo: Uint8Array): Promise<boolean> {
    const releaseCard = this.store.holdCard(card.sleeveId);
    try {
      const reply = await identifyPhoto(this.runtime, photo);
      const isFound = reply.candidates.length > 0;
      if (isFound) {
        await this.answerCard(card, () => this.showPhotoReply(card, reply));
      }
      return isFound;
    } finally {
      releaseCard();
    }
  }

  async finish(): Promise<DigSummary> {
    this.scanner.dropPendingWork();
    const summary = await this.session.finish();
    await recordUsageEvent(this.runtime, 'digFinished');
    return summary;
  }

  private showTypedResult(
    [candidate, ...alternatives]: AlbumCandidate[],
    barcode: string | undefined,
  ): Promise<void> {
    const method = barcode === undefined ? 'typed' : 'barcode';
    const result = {
      method,
      evidence: {barcode},
      candidate,
      alternatives,
    } as const;
    return this.runAction(async () => {
      if (!isCardOfAlbum(this.store.getState().card, candidate)) {
        this.store.showCard(await this.session.saveResult(result, null));
        this.playHaptics(candidate);
      }
    });
  }

  private async showPhotoReply(
    card: MissCard,
    {isOutcomeCertain, candidates}: Identification,
  ): Promise<void> {
    const {card: shownCard, nextCard} = this.store.getState();
    const isShown = shownCard?.sleeveId === card.sleeveId;
    const reading = {method: 'lookCloser', evidence: card.evidence} as const;
    const [candidate, ...alternatives] = candidates;
    // With its card closed the reply stays a question, so a wanted one is a check.
    const newCard = await (isShown && isOutcomeCertain
      ? this.session.saveResult({...reading, candidate, alternatives}, card)
      : this.session.saveMiss({...reading, candidates}, card));
    this.sightings.replaceCard(card, newCard);
    if (isShown) {
      this.store.showCard(newCard);
    }
    const hasLaterSleeve =
      nextCard !== null && nextCard.sleeveId !== card.sleeveId;
    if (newCard.kind === 'result' && !hasLaterSleeve) {
      this.playHaptics(candidate);
    }
  }

  private playHaptics({outcome}: AlbumCandidate): void {
    playOutcomeHaptics(this.runtime.services.haptics, outcome);
  }

  private replaceCard(
    oldCard: DigCard,
    newCard: DigCard | null,
    rejectedCandidates?: AlbumCandidate[],
  ): void {
    this.sightings.replaceCard(oldCard, newCard, rejectedCandidates);
    this.store.replaceCard(oldCard, newCard);
  }

  /** Skips `work` on a double tap, and for a miss that the camera has since named. */
  private answerCard(card: DigCard, work: () => Promise<void>): Promise<void> {
    return this.runAction(async () => {
      if (this.answeredCards.has(card)) {
        return;
      }
      const newestCard = this.store.findCard(card.sleeveId);
      if (card.kind === 'miss' && newestCard?.kind === 'result') {
        this.store.replaceCard(card, newestCard);
      } else {
        await work();
      }
      this.answeredCards.add(card);
    });
  }

  private runAction(work: () => Promise<void>): Promise<void> {
    this.scanner.dropPendingWork();
    return this.session.runExclusive(work);
  }
}
