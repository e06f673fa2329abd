import {saveCorrection} from '../database/corrections';
import type {Database, Queries} from '../database/database';
import {addRecords, deleteRecord, type RecordDraft} from '../database/records';
import type {SpineCandidate, SpineCapture} from '../database/schema/sweeps';
import {removeUnusedSpinePhotos} from '../database/spinePhotos';
import {
  attachSpinePhoto,
  endSweep,
  getCaptures,
  setFirstMatch,
  updateCapture,
} from '../database/sweeps';
import {identifyText} from '../identification/identifyText';
import type {IdentificationSources} from '../identification/types';
import type {SweepStorage} from './captureRecorder';
import {toCaptureMatch} from './identifySpine';
import {
  getFoundWantlistEntries,
  getReviewItems,
  type ReviewItem,
} from './reviewItems';

/** Identifies the captures that were still queued when the app was killed. */
export async function identifyRemainingCaptures(
  sources: IdentificationSources,
  sweepId: string,
): Promise<void> {
  const captures = await getCaptures(sources.database.reader, sweepId);
  for (const {id, ocrText} of captures.filter(
    capture => !capture.isIdentified,
  )) {
    const identification = await identifyText(sources, {
      kind: 'spine',
      text: ocrText,
    });
    await sources.database.write(transaction =>
      setFirstMatch(transaction, id, toCaptureMatch(identification)),
    );
  }
}

/** Makes `candidate` the capture's match, and a Correction for its text. */
export function selectCandidate(
  database: Database,
  capture: SpineCapture,
  candidate: Omit<SpineCandidate, 'score'>,
): Promise<void> {
  return database.write(async transaction => {
    await updateCapture(transaction, capture.id, {
      selection: {...candidate, score: 1},
      resolution: 'matched',
      isIdentified: true,
      isUserSelection: true,
      isAnotherCopy: false,
    });
    const {releaseId} = candidate.release;
    if (releaseId !== null) {
      await saveCorrection(transaction, capture.ocrText, {
        releaseId,
        recordId: null,
      });
    }
  });
}

export function setSkipped(
  database: Database,
  capture: SpineCapture,
  isSkipped: boolean,
): Promise<void> {
  const restoredResolution = capture.selection ? 'matched' : 'unsure';
  return database.write(transaction =>
    updateCapture(transaction, capture.id, {
      resolution: isSkipped ? 'skipped' : restoredResolution,
    }),
  );
}

export function setAnotherCopy(
  database: Database,
  capture: SpineCapture,
  isAnotherCopy: boolean,
): Promise<void> {
  return database.write(transaction =>
    updateCapture(transaction, capture.id, {isAnotherCopy}),
  );
}

function createDrafts({capture, section}: ReviewItem): RecordDraft[] {
  if (section !== 'matched' || capture.selection === null) {
    return [];
  }
  const {release, score, isPressingConfirmed} = capture.selection;
  return [
    {
      ...release,
      status: 'owned',
      source: 'sweep',
      confidence: score,
      isPressingConfirmed,
      manuallyCorrected: capture.isUserSelection,
      spinePhotoPath: capture.photoPath,
      spineText: capture.ocrText,
    },
  ];
}

/** An imported or synced record gets its first spine photo from the sweep. */
async function attachMissingPhotos(
  transaction: Queries,
  items: ReviewItem[],
): Promise<void> {
  const updatedIds = new Set<string>();
  for (const {capture, ownedCopies} of items.filter(
    item => item.section === 'onShelf',
  )) {
    const record = ownedCopies.find(
      copy => copy.spinePhotoPath === null && !updatedIds.has(copy.id),
    );
    if (record) {
      updatedIds.add(record.id);
      await attachSpinePhoto(transaction, record.id, capture);
    }
  }
}

/** A choice without a release id can be named only once its record exists. */
async function saveRecordCorrections(
  transaction: Queries,
  sweepId: string,
): Promise<void> {
  for (const {capture, section, ownedCopies} of await getReviewItems(
    transaction,
    sweepId,
  )) {
    const record = ownedCopies.at(0);
    if (
      record &&
      section !== 'skipped' &&
      capture.isUserSelection &&
      capture.selection?.release.releaseId === null
    ) {
      await saveCorrection(transaction, capture.ocrText, {
        releaseId: null,
        recordId: record.id,
      });
    }
  }
}

/** The sweep has already ended, and the next launch retries, so this only logs. */
function removePhotosOfEndedSweep({
  database,
  fileStore,
}: SweepStorage): Promise<void> {
  return removeUnusedSpinePhotos(database.reader, fileStore).catch(
    console.warn,
  );
}

/** Adds the matched spines in one transaction. Resolves to how many it added. */
export async function confirmSweep(
  storage: SweepStorage,
  sweepId: string,
  {shouldUpdateWantlist}: {shouldUpdateWantlist: boolean},
): Promise<number> {
  const addedCount = await storage.database.write(async transaction => {
    const items = await getReviewItems(transaction, sweepId);
    const addedRecords = await addRecords(
      transaction,
      items.flatMap(createDrafts),
    );
    await attachMissingPhotos(transaction, items);
    for (const entry of shouldUpdateWantlist
      ? getFoundWantlistEntries(items)
      : []) {
      await deleteRecord(transaction, entry.id);
    }
    await saveRecordCorrections(transaction, sweepId);
    await endSweep(transaction, sweepId);
    return addedRecords.length;
  });
  await removePhotosOfEndedSweep(storage);
  return addedCount;
}

export async function discardSweep(
  storage: SweepStorage,
  sweepId: string,
): Promise<void> {
  await storage.database.write(transaction => endSweep(transaction, sweepId));
  await removePhotosOfEndedSweep(storage);
}
