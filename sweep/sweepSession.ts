import type {Frame, Quadrilateral, Size} from '../recognition/frame';
import {SpineScanner} from '../recognition/spines/spineScanner';
import {DiskFullError} from '../services/files';
import {
  CaptureRecorder,
  type SpineStatus,
  type SweepStorage,
} from './captureRecorder';
import {discardSweep} from './reviewActions';

export type SweepFailure = 'diskFull' | 'unexpected';

export interface SpineBox {
  trackId: number;
  /** In frame pixels. */
  outline: Quadrilateral;
  status: SpineStatus;
}

export interface SweepProgress {
  counts: Record<SpineStatus, number>;
  /** The spines of the latest frame. */
  boxes: SpineBox[];
  frameSize: Size;
  /** When the latest frame arrived, in epoch milliseconds. */
  frameTimeMs: number;
  /** Of the camera, to the right, in frame widths a second. */
  velocity: number;
  isTooFast: boolean;
  /** While it is set, frames are ignored. Earlier captures are kept. */
  failure: SweepFailure | null;
}

export const INITIAL_PROGRESS: SweepProgress = {
  counts: {pending: 0, matched: 0, unsure: 0},
  boxes: [],
  frameSize: {width: 1, height: 1},
  frameTimeMs: 0,
  velocity: 0,
  isTooFast: false,
  failure: null,
};

/** SQLite reports SQLITE_FULL with this message, and Drizzle wraps the error. */
function isDiskFull(error: unknown): boolean {
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  return (
    error instanceof DiskFullError ||
    String(cause).includes('database or disk is full')
  );
}

/**
 * Turns frames into saved captures. Identification runs beside the frames,
 * because a first frame holds about 40 spines and the camera must not wait.
 */
export class SweepSession {
  private readonly scanner = new SpineScanner();
  private readonly recorder: CaptureRecorder;
  private progress = INITIAL_PROGRESS;
  private activeFrame: Promise<void> = Promise.resolve();
  private activeQueue: Promise<void> = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly storage: SweepStorage,
    private readonly onProgress: (progress: SweepProgress) => void,
  ) {
    this.recorder = new CaptureRecorder(storage);
  }

  get sweepId(): string {
    return this.recorder.sweepId;
  }

  /** Never rejects: an error becomes `failure` in the progress. */
  processFrame(frame: Frame, timeMs: number): Promise<void> {
    if (!this.isStopped && this.progress.failure === null) {
      this.activeFrame = this.captureSpines(frame, timeMs)
        .catch(error => this.reportFailure(error))
        .then(() => {
          this.activeQueue = this.activeQueue.then(() => this.drainQueue());
        });
    }
    return this.activeFrame;
  }

  clearFailure(): void {
    this.publishProgress({failure: null});
  }

  /** Resolves when the frame in progress is saved and every capture identified. */
  async waitUntilIdle(): Promise<void> {
    await this.activeFrame;
    await this.activeQueue;
  }

  /** Ignores further frames, and resolves when idle. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.waitUntilIdle();
  }

  async discard(): Promise<void> {
    await this.stop();
    await discardSweep(this.storage, this.sweepId);
  }

  private async captureSpines(frame: Frame, timeMs: number): Promise<void> {
    const scan = await this.scanner.scanFrame(frame, timeMs);
    this.publishProgress({
      boxes: scan.spines.map(({trackId, outline}) => ({
        trackId,
        outline,
        status: 'pending',
      })),
      frameSize: {width: frame.width, height: frame.height},
      frameTimeMs: timeMs,
      velocity: scan.velocity,
      isTooFast: scan.isTooFast,
    });
    for (const trackId of scan.removedTrackIds) {
      await this.recorder.removeTrack(trackId);
    }
    for (const spine of scan.spines) {
      await this.recorder.saveSpine(spine, frame);
    }
    this.publishProgress({});
  }

  private async drainQueue(): Promise<void> {
    try {
      while (this.recorder.hasQueuedCaptures) {
        await this.recorder.identifyNextCapture();
        this.publishProgress({});
      }
    } catch (error) {
      this.reportFailure(error);
    }
  }

  private reportFailure(error: unknown): void {
    const failure = isDiskFull(error) ? 'diskFull' : 'unexpected';
    if (failure === 'unexpected') {
      console.warn(error);
    }
    this.publishProgress({failure, boxes: [], isTooFast: false});
  }

  private publishProgress(changes: Partial<SweepProgress>): void {
    const progress = {...this.progress, ...changes};
    this.progress = {
      ...progress,
      counts: {...this.recorder.counts},
      boxes: progress.boxes.map(box => ({
        ...box,
        status: this.recorder.getStatus(box.trackId),
      })),
    };
    this.onProgress(this.progress);
  }
}
