import {v4 as createUuid} from 'uuid';
import {createSpinePhotoPath} from '../database/spinePhotos';
import {addCapture, removeCapture, updateCapture} from '../database/sweeps';
import type {IdentificationSources} from '../identification/types';
import type {Frame} from '../recognition/frame';
import {
  getPhotoView,
  measurePhotoQuality,
} from '../recognition/spines/spinePhoto';
import type {
  ScannedSpine,
  SpineReading,
} from '../recognition/spines/spineScanner';
import type {TextDirection} from '../recognition/spines/verticalLines';
import type {FileStore} from '../services/files';
import {identifySpine, toCaptureMatch} from './identifySpine';

export type SpineStatus = 'pending' | 'matched' | 'unsure';

export interface SweepStorage extends IdentificationSources {
  fileStore: FileStore;
}

interface Photo {
  path: string;
  quality: number;
  direction: TextDirection;
}

interface CaptureState {
  id: string;
  status: SpineStatus;
  /** A Correction is final: later readings do not replace it. */
  isCorrection: boolean;
  /** The direction that identification chose; until then, the likelier one. */
  direction: TextDirection;
  /** The readings that were last queued for identification. */
  readings: SpineReading[];
  photo: Photo;
}

const MAX_PHOTO_SIDE = 1600;
/** A photo is replaced only by one that is this many times as good. */
const MIN_QUALITY_GAIN = 1.15;

/** For a matched capture, only the direction that matched counts. */
function hasNewText(capture: CaptureState, readings: SpineReading[]): boolean {
  return readings.some(
    ({text, direction}) =>
      (capture.status !== 'matched' || direction === capture.direction) &&
      !capture.readings.some(reading => reading.text === text),
  );
}

/** Keeps one saved capture for each track, with its best photo and its match. */
export class CaptureRecorder {
  readonly sweepId = createUuid();
  readonly counts: Record<SpineStatus, number> = {
    pending: 0,
    matched: 0,
    unsure: 0,
  };
  private readonly capturesByTrackId = new Map<number, CaptureState>();
  private readonly queuedTrackIds = new Set<number>();

  constructor(private readonly storage: SweepStorage) {}

  get hasQueuedCaptures(): boolean {
    return this.queuedTrackIds.size > 0;
  }

  getStatus(trackId: number): SpineStatus {
    return this.capturesByTrackId.get(trackId)?.status ?? 'pending';
  }

  /** Saves the spine or improves its photo, and queues it if its text is new. */
  async saveSpine(scanned: ScannedSpine, frame: Frame): Promise<void> {
    let capture = this.capturesByTrackId.get(scanned.trackId);
    if (capture) {
      await this.improvePhoto(capture, scanned, frame);
    } else {
      capture = await this.createCapture(scanned, frame);
    }
    if (!capture.isCorrection && hasNewText(capture, scanned.readings)) {
      capture.readings = scanned.readings;
      this.queuedTrackIds.add(scanned.trackId);
    }
  }

  async removeTrack(trackId: number): Promise<void> {
    const capture = this.capturesByTrackId.get(trackId);
    if (capture) {
      await this.storage.database.write(transaction =>
        removeCapture(transaction, capture.id),
      );
      this.capturesByTrackId.delete(trackId);
      this.queuedTrackIds.delete(trackId);
      this.counts[capture.status]--;
      await this.storage.fileStore.removeFile(capture.photo.path);
    }
  }

  /** Identifies the capture that has been queued longest. */
  async identifyNextCapture(): Promise<void> {
    const [trackId] = this.queuedTrackIds;
    this.queuedTrackIds.delete(trackId);
    const capture = this.capturesByTrackId.get(trackId);
    if (!capture || capture.isCorrection) {
      return;
    }
    const {reading, identification} = await identifySpine(
      this.storage,
      capture.readings,
    );
    await this.storage.database.write(transaction =>
      updateCapture(transaction, capture.id, {
        ...toCaptureMatch(identification),
        ocrText: reading.text,
      }),
    );
    // The track can have been removed during identification.
    if (this.capturesByTrackId.has(trackId)) {
      this.counts[capture.status]--;
      capture.status =
        identification.status === 'matched' ? 'matched' : 'unsure';
      capture.isCorrection = identification.isCorrection;
      capture.direction = reading.direction;
      this.counts[capture.status]++;
    }
  }

  private async createCapture(
    scanned: ScannedSpine,
    frame: Frame,
  ): Promise<CaptureState> {
    const [{text, direction}] = scanned.readings;
    const id = createUuid();
    const quality = await measurePhotoQuality(scanned.spine, frame);
    const photo = {path: createSpinePhotoPath(), quality, direction};
    await this.writePhoto(photo, scanned, frame);
    await this.storage.database.write(transaction =>
      addCapture(transaction, {
        id,
        sweepId: this.sweepId,
        sequenceNumber: scanned.trackId,
        photoPath: photo.path,
        ocrText: text,
      }),
    );
    const capture: CaptureState = {
      id,
      status: 'pending',
      isCorrection: false,
      direction,
      readings: [],
      photo,
    };
    this.capturesByTrackId.set(scanned.trackId, capture);
    this.counts.pending++;
    return capture;
  }

  private async improvePhoto(
    capture: CaptureState,
    scanned: ScannedSpine,
    frame: Frame,
  ): Promise<void> {
    const {direction, photo: previous} = capture;
    const quality = await measurePhotoQuality(scanned.spine, frame);
    if (
      direction !== previous.direction ||
      quality > MIN_QUALITY_GAIN * previous.quality
    ) {
      const photo = {path: createSpinePhotoPath(), quality, direction};
      await this.writePhoto(photo, scanned, frame);
      await this.storage.database.write(transaction =>
        updateCapture(transaction, capture.id, {photoPath: photo.path}),
      );
      capture.photo = photo;
      await this.storage.fileStore.removeFile(previous.path);
    }
  }

  private async writePhoto(
    {path, direction}: Photo,
    {spine}: ScannedSpine,
    frame: Frame,
  ): Promise<void> {
    const view = getPhotoView(spine, direction, frame);
    await this.storage.fileStore.writeFile(
      path,
      await frame.encodeJpeg(MAX_PHOTO_SIDE, view),
    );
  }
}
