import {deleteRecord} from '../database/records';
import {records} from '../database/schema/records';
import {removeUnusedSpinePhotos} from '../database/spinePhotos';
import {findPendingSweep, getCaptures, updateCapture} from '../database/sweeps';
import {addTestRecords, createDraft} from '../dev/testing/testRecords';
import {createTestRuntime} from '../dev/testing/testRuntime';
import {sweepTestShelf, TEST_RELEASES} from '../dev/testing/testShelf';
import {pickReleaseFields} from '../recognition/release';
import {
  confirmSweep,
  identifyRemainingCaptures,
  selectCandidate,
  setAnotherCopy,
  setSkipped,
} from './reviewActions';
import {getReviewItems} from './reviewItems';

const [pinkMoon, remainInLight] = TEST_RELEASES;
const unlisted = {artist: 'Garden Shed', title: 'Tapes'};
const toCandidate = fields => ({
  release: pickReleaseFields(createDraft(fields)),
  recordId: null,
  isPressingConfirmed: false,
});

async function startReview(spines, ...userRecords) {
  const runtime = await createTestRuntime({releases: TEST_RELEASES});
  const {database, catalog} = runtime;
  const {fileStore} = runtime.services;
  await addTestRecords(database, ...userRecords);
  const sweepId = await sweepTestShelf(runtime, spines);
  return {
    runtime,
    database,
    fileStore,
    sweepId,
    captures: await getCaptures(database.reader, sweepId),
    confirm: (shouldUpdateWantlist = false) =>
      confirmSweep({database, catalog, fileStore}, sweepId, {
        shouldUpdateWantlist,
      }),
    readRecords: async () =>
      (await database.reader.select().from(records)).filter(
        record => record.deletedAt === null,
      ),
    sweepAgain: async () =>
      getCaptures(database.reader, await sweepTestShelf(runtime, spines)),
  };
}

describe('confirmSweep', () => {
  it('adds a matched spine as owned, with its photo and text', async () => {
    const review = await startReview([pinkMoon]);

    await review.confirm();

    expect(await review.readRecords()).toMatchObject([
      {
        ...pinkMoon,
        status: 'owned',
        source: 'sweep',
        isPressingConfirmed: false,
        spinePhotoPath: review.captures[0].photoPath,
        spineText: 'Nick Drake Pink Moon',
      },
    ]);
  });

  it('adds both of two copies in one sweep', async () => {
    const review = await startReview([pinkMoon, pinkMoon, remainInLight]);

    expect(await review.confirm()).toBe(3);
  });

  it('leaves unsure and skipped spines off the shelf', async () => {
    const review = await startReview([pinkMoon, unlisted]);
    await setSkipped(review.database, review.captures[0], true);

    await review.confirm();

    expect(await review.readRecords()).toEqual([]);
  });

  it('removes the photos of skipped spines only', async () => {
    const review = await startReview([pinkMoon, remainInLight]);
    await setSkipped(review.database, review.captures[0], true);

    await review.confirm();

    expect([...review.fileStore.files.keys()]).toEqual([
      review.captures[1].photoPath,
    ]);
  });

  it('adds nothing the second time', async () => {
    const review = await startReview([pinkMoon]);
    await review.confirm();

    expect(await review.confirm()).toBe(0);
  });

  it('adds nothing and keeps the sweep when its last write fails', async () => {
    const review = await startReview([pinkMoon, remainInLight]);
    await review.database.sqlReader.execute(
      "create trigger fail before update on sweeps begin select raise(abort, 'failed'); end",
    );

    await expect(review.confirm()).rejects.toThrow();

    expect(await review.readRecords()).toEqual([]);
    expect(await findPendingSweep(review.database.reader)).toMatchObject({
      captureCount: 2,
    });
  });

  it.each([
    ['another pressing', {...pinkMoon, releaseId: 900}],
    ['a record typed by hand', {artist: 'nick drake', title: 'pink moon'}],
  ])(
    'does not add a spine that is on the shelf as %s',
    async (_, ownedRecord) => {
      const review = await startReview([pinkMoon], ownedRecord);
      await selectCandidate(
        review.database,
        review.captures[0],
        toCandidate(pinkMoon),
      );

      expect(await review.confirm()).toBe(0);
    },
  );

  it('adds a spine that is on the shelf when it is marked as another copy', async () => {
    const review = await startReview([pinkMoon], pinkMoon);
    await setAnotherCopy(review.database, review.captures[0], true);

    expect(await review.confirm()).toBe(1);
  });

  it('gives an imported record the photo of its spine', async () => {
    const review = await startReview([pinkMoon], {
      ...pinkMoon,
      source: 'import',
    });

    await review.confirm();

    expect(await review.readRecords()).toMatchObject([
      {source: 'import', spinePhotoPath: review.captures[0].photoPath},
    ]);
  });

  it.each([
    [true, ['owned']],
    [false, ['owned', 'wanted']],
  ])(
    'with shouldUpdateWantlist %s leaves the statuses %j',
    async (shouldUpdateWantlist, expectedStatuses) => {
      const review = await startReview([pinkMoon], {
        ...pinkMoon,
        status: 'wanted',
      });

      await review.confirm(shouldUpdateWantlist);

      expect(
        (await review.readRecords()).map(record => record.status).sort(),
      ).toEqual(expectedStatuses);
    },
  );
});

describe('selectCandidate', () => {
  it('makes the next sweep match the choice with confidence 1', async () => {
    const review = await startReview([pinkMoon]);

    await selectCandidate(
      review.database,
      review.captures[0],
      toCandidate(remainInLight),
    );

    expect(await review.sweepAgain()).toMatchObject([
      {selection: {release: remainInLight, score: 1}},
    ]);
  });

  it('remembers a typed record once it is on the shelf', async () => {
    const review = await startReview([unlisted]);
    await selectCandidate(
      review.database,
      review.captures[0],
      toCandidate({artist: 'My Band', title: 'Demo'}),
    );

    await review.confirm();

    expect(await review.sweepAgain()).toMatchObject([
      {selection: {release: {title: 'Demo'}, score: 1}},
    ]);
  });
});

describe('setSkipped', () => {
  it('restores the match when undone', async () => {
    const review = await startReview([pinkMoon]);
    await setSkipped(review.database, review.captures[0], true);

    await setSkipped(review.database, review.captures[0], false);

    expect(
      await getReviewItems(review.database.reader, review.sweepId),
    ).toMatchObject([{section: 'matched'}]);
  });
});

describe('identifyRemainingCaptures', () => {
  it('matches a capture that was still queued when the app was killed', async () => {
    const review = await startReview([pinkMoon]);
    await review.database.write(transaction =>
      updateCapture(transaction, review.captures[0].id, {
        isIdentified: false,
        resolution: 'unsure',
        selection: null,
        candidates: [],
      }),
    );

    await identifyRemainingCaptures(review.runtime, review.sweepId);

    expect(await getCaptures(review.database.reader, review.sweepId)).toEqual(
      review.captures,
    );
  });
});

describe('removeUnusedSpinePhotos', () => {
  it('removes the photo of a deleted record', async () => {
    const review = await startReview([pinkMoon]);
    await review.confirm();
    const [record] = await review.readRecords();
    await review.database.write(transaction =>
      deleteRecord(transaction, record.id),
    );

    await removeUnusedSpinePhotos(review.database.reader, review.fileStore);

    expect(review.fileStore.files.size).toBe(0);
  });

  it('keeps the photos of an unfinished sweep', async () => {
    const review = await startReview([pinkMoon, unlisted]);

    await removeUnusedSpinePhotos(review.database.reader, review.fileStore);

    expect(review.fileStore.files.size).toBe(2);
  });
});
