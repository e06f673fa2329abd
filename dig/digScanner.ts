import {identifyBarcode} from '../identification/identifyBarcode';
import type {AlbumCandidate} from '../identification/types';
import type {Frame} from '../recognition/frame';
import {MAX_CANDIDATE_COUNT} from '../recognition/match';
import {getAlbumKey} from '../recognition/release';
import type {ScannedBarcode} from '../services/camera';
import {selectIsOnline} from '../store/connectivity';
import type {AppRuntime} from '../store/runtime';
import {BarcodeConfirmer} from './barcodeConfirmer';
import {findWantedCandidate} from './checks';
import {isCardOfAlbum, type DigSession} from './digSession';
import type {DigStore} from './digStore';
import {matchFrameCover, readCover} from './readCover';
import {readLabel} from './readLabel';
import {identifyEmbedding} from './remoteNaming';
import {SightingTracker, type Sighting} from './sightings';
import type {Reading} from './types';

/** A frame in mid-flip also misses, so one miss alone shows nothing. */
const MISS_COUNT_TO_SHOW = 2;
/** After this many misses a sleeve's printed text is not read again. */
const MAX_TEXT_ATTEMPTS = 5;
/** After this many frames with nothing in view, the same album buzzes again. */
const EMPTY_FRAME_COUNT_TO_RESET = 6;
/** While a known barcode is in view, the back cover around it is not read. */
const BARCODE_PRIORITY_MS = 1500;
const PHOTO_MAX_SIDE = 1280;

function rankCandidates(candidates: AlbumCandidate[]): number {
  const shown = candidates.slice(0, MAX_CANDIDATE_COUNT);
  return findWantedCandidate(shown) ? 2 : Math.min(shown.length, 1);
}

/** Turns the camera's stream of frames and barcodes into one card for each sleeve. */
export class DigScanner {
  readonly sightings = new SightingTracker();
  /** While true, frames and barcodes are ignored. */
  isPaused = false;
  private readonly barcodeConfirmer = new BarcodeConfirmer();
  /** Work that began under an earlier value is for an earlier sleeve, and is dropped. */
  private generation = 0;
  private isReadingFrame = false;
  private isReadingBarcode = false;
  private emptyFrameCount = 0;
  private hasSleeveLeft = false;
  private barcodeSeenAt = -Infinity;

  constructor(
    private readonly runtime: AppRuntime,
    private readonly store: DigStore,
    private readonly session: DigSession,
  ) {}

  dropPendingWork(): void {
    this.generation++;
  }

  async handleFrame(frame: Frame): Promise<void> {
    if (
      this.isPaused ||
      this.isReadingFrame ||
      Date.now() - this.barcodeSeenAt < BARCODE_PRIORITY_MS
    ) {
      return;
    }
    const generation = this.generation;
    this.isReadingFrame = true;
    try {
      const reading =
        this.store.getState().mode === 'cover'
          ? await this.readCoverFrame(frame)
          : await readLabel(this.runtime, frame);
      await this.runUnlessDropped(generation, async () =>
        reading === null
          ? this.handleEmptyFrame()
          : this.handleReading(reading, frame),
      );
    } finally {
      this.isReadingFrame = false;
    }
  }

  async handleBarcodes(scannedBarcodes: ScannedBarcode[]): Promise<void> {
    const barcodes = this.barcodeConfirmer.confirm(scannedBarcodes);
    if (this.isPaused || barcodes.length === 0 || this.isReadingBarcode) {
      return;
    }
    const generation = this.generation;
    this.isReadingBarcode = true;
    try {
      // A shop's own sticker can be in view beside the sleeve's barcode.
      const readings = await Promise.all(
        barcodes.map(barcode => this.readBarcode(barcode)),
      );
      const known = readings.find(
        reading => reading.identification.status !== 'unknown',
      );
      if (known !== undefined || this.store.getState().mode === 'barcode') {
        await this.runUnlessDropped(generation, async () => {
          this.dropPendingWork();
          this.barcodeSeenAt = Date.now();
          this.store.setState({outline: null});
          await this.handleReading(known ?? readings[0], null);
        });
      }
    } finally {
      this.isReadingBarcode = false;
    }
  }

  private async readBarcode(barcode: string): Promise<Reading> {
    const identification = await identifyBarcode(this.runtime, barcode);
    return {method: 'barcode', evidence: {barcode}, identification};
  }

  private async handleReading(
    reading: Reading,
    frame: Frame | null,
  ): Promise<void> {
    const {method, evidence, identification} = reading;
    const sighting = this.sightings.track(evidence);
    const candidates = identification.candidates.filter(
      ({release}) => !sighting.rejectedAlbumKeys.has(getAlbumKey(release)),
    );
    const [candidate, ...alternatives] = candidates;
    this.emptyFrameCount = 0;

    if (
      identification.isOutcomeCertain &&
      candidate === identification.candidates[0]
    ) {
      const result = {method, evidence, candidate, alternatives};
      const card = this.store.getLatestCard();
      if (isCardOfAlbum(card, candidate) && !this.hasSleeveLeft) {
        await this.session.refineResult(card, result);
      } else {
        await this.session.showResult(result, sighting.missCard);
      }
      Object.assign(sighting, {isIdentified: true, missCard: null});
      this.hasSleeveLeft = false;
    } else if (!sighting.isIdentified) {
      await this.handleMiss(sighting, reading, candidates, frame);
    }
  }

  private async handleMiss(
    sighting: Sighting,
    {method, evidence}: Reading,
    candidates: AlbumCandidate[],
    frame: Frame | null,
  ): Promise<void> {
    const {missCard} = sighting;
    sighting.missCount++;
    if (
      missCard !== null &&
      rankCandidates(candidates) <= rankCandidates(missCard.candidates)
    ) {
      if (this.store.getLatestCard() !== missCard) {
        this.session.reopenMiss(missCard);
      }
      return;
    }
    const isSteady =
      method === 'barcode' || sighting.missCount >= MISS_COUNT_TO_SHOW;
    if (!isSteady && !findWantedCandidate(candidates)) {
      return;
    }
    const photo = missCard?.photo ?? (await frame?.encodeJpeg(PHOTO_MAX_SIDE));
    sighting.missCard = await this.session.showMiss(
      {method, evidence, candidates, photo},
      missCard,
    );
    if (
      missCard === null &&
      evidence.embedding &&
      selectIsOnline(this.runtime.store.getState())
    ) {
      // On failure the card stays as it is: not identified.
      this.askNamingService(sighting, evidence.embedding).catch(
        () => undefined,
      );
    }
  }

  private async askNamingService(
    sighting: Sighting,
    embedding: Float32Array,
  ): Promise<void> {
    const generation = this.generation;
    const identification = await identifyEmbedding(this.runtime, embedding);
    await this.runUnlessDropped(generation, async () => {
      if (this.sightings.current === sighting) {
        await this.handleReading(
          {method: 'cover', evidence: {embedding}, identification},
          null,
        );
      }
    });
  }

  private handleEmptyFrame(): void {
    this.emptyFrameCount++;
    if (this.emptyFrameCount >= EMPTY_FRAME_COUNT_TO_RESET) {
      this.sightings.current = null;
      this.hasSleeveLeft = true;
    }
  }

  private async readCoverFrame(frame: Frame): Promise<Reading | null> {
    const match = await matchFrameCover(this.runtime, frame);
    const frameSize = {width: frame.width, height: frame.height};
    this.store.setState({
      outline: match.quadrilateral && {corners: match.quadrilateral, frameSize},
    });
    if (!match.isSleeveInView) {
      return null;
    }
    const sighting = this.sightings.find({embedding: match.embedding});
    const needsText =
      match.status !== 'matched' &&
      (sighting === undefined ||
        (!sighting.isIdentified && sighting.missCount < MAX_TEXT_ATTEMPTS));
    return readCover(this.runtime, match, needsText ? frame : null);
  }

  private runUnlessDropped(
    generation: number,
    work: () => Promise<void>,
  ): Promise<void> {
    return this.session.runExclusive(async () =>
      generation === this.generation ? work() : undefined,
    );
  }
}
