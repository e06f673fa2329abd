import type {Frame} from '../recognition/frame';
import type {ScannedBarcode} from '../services/camera';
import type {AppRuntime} from '../store/runtime';
import {BarcodeConfirmer} from './barcodeConfirmer';
import {findWantedCandidate} from './cards';
import type {DigSession} from './digSession';
import type {DigStore} from './digStore';
import {readBarcodes} from './readBarcodes';
import {matchFrameCover, readCover} from './readCover';
import {readLabel} from './readLabel';
import type {SightingTracker} from './sightings';
import {SleeveReporter} from './sleeveReporter';
import type {Reading} from './types';

/** After this many frames with nothing in view, the same album buzzes again. */
const EMPTY_FRAME_COUNT_TO_RESET = 6;
/** For this long after a barcode it counts as in view, and frames are not read. */
const BARCODE_IN_VIEW_MS = 500;
/** For this long after a barcode, a miss is taken for the back cover around it. */
const BACK_COVER_MS = 1500;

function isSureOrWanted({identification}: Reading): boolean {
  return (
    identification.isOutcomeCertain ||
    findWantedCandidate(identification.candidates) !== undefined
  );
}

/** Reads the camera's frames and barcodes, one at a time, and drops stale results. */
export class DigScanner {
  private readonly reporter: SleeveReporter;
  private readonly barcodeConfirmer = new BarcodeConfirmer();
  /** Work that began under an earlier value is for an earlier sleeve, and is dropped. */
  private generation = 0;
  private isReadingFrame = false;
  private isReadingBarcode = false;
  private emptyFrameCount = 0;
  private barcodeSeenAt = -Infinity;

  constructor(
    private readonly runtime: AppRuntime,
    private readonly store: DigStore,
    private readonly session: DigSession,
    private readonly sightings: SightingTracker,
  ) {
    this.reporter = new SleeveReporter(runtime, store, session, sightings);
  }

  dropPendingWork(): void {
    this.generation++;
  }

  async handleFrame(frame: Frame): Promise<void> {
    const sinceBarcodeMs = Date.now() - this.barcodeSeenAt;
    if (this.isReadingFrame || sinceBarcodeMs < BARCODE_IN_VIEW_MS) {
      return;
    }
    const generation = this.generation;
    this.isReadingFrame = true;
    try {
      const reading =
        this.store.getState().mode === 'cover'
          ? await this.readCoverFrame(frame, generation)
          : await readLabel(this.runtime, frame);
      if (
        sinceBarcodeMs >= BACK_COVER_MS ||
        (reading !== null && isSureOrWanted(reading))
      ) {
        await this.runUnlessDropped(generation, () =>
          this.handleReading(reading, frame),
        );
      }
    } finally {
      this.isReadingFrame = false;
    }
  }

  async handleBarcodes(scannedBarcodes: ScannedBarcode[]): Promise<void> {
    const barcodes = this.barcodeConfirmer.confirm(scannedBarcodes);
    if (barcodes.length === 0 || this.isReadingBarcode) {
      return;
    }
    const generation = this.generation;
    this.isReadingBarcode = true;
    try {
      const {reportedCard} = this.sightings;
      const reading = await readBarcodes(this.runtime, barcodes, reportedCard);
      if (
        reading.identification.status !== 'unknown' ||
        this.store.getState().mode === 'barcode'
      ) {
        await this.runUnlessDropped(generation, async () => {
          this.dropPendingWork();
          this.barcodeSeenAt = Date.now();
          this.store.setState({outline: null});
          await this.handleReading(reading, null);
        });
      }
    } finally {
      this.isReadingBarcode = false;
    }
  }

  /** `reading` is null for a frame with nothing in view. */
  private async handleReading(
    reading: Reading | null,
    frame: Frame | null,
  ): Promise<void> {
    this.emptyFrameCount = reading === null ? this.emptyFrameCount + 1 : 0;
    if (reading !== null) {
      await this.reporter.reportReading(reading, frame);
    } else if (this.emptyFrameCount === EMPTY_FRAME_COUNT_TO_RESET) {
      this.sightings.reportedCard = null;
    }
  }

  private async readCoverFrame(
    frame: Frame,
    generation: number,
  ): Promise<Reading | null> {
    const match = await matchFrameCover(this.runtime, frame);
    if (generation !== this.generation) {
      return null;
    }
    const frameSize = {width: frame.width, height: frame.height};
    this.store.setState({
      outline: match.quadrilateral && {corners: match.quadrilateral, frameSize},
    });
    if (!match.isSleeveInView) {
      return null;
    }
    const sighting = this.sightings.findSighting({embedding: match.embedding});
    return readCover(this.runtime, frame, match, sighting);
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
