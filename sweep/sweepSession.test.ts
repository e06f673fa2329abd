import {FakeFileStore} from '../dev/fakes/files';
import {createTestCatalog} from '../dev/testing/testCatalog';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {
  createTestFrame,
  createTestShelf,
  TEST_RELEASES,
} from '../dev/testing/testShelf';
import {saveCorrection} from '../database/corrections';
import {findPendingSweep, getCaptures} from '../database/sweeps';
import {SweepSession} from './sweepSession';

const shelf = createTestShelf(TEST_RELEASES);

async function startSweep(releases = TEST_RELEASES) {
  const storage = {
    catalog: await createTestCatalog(releases),
    database: await createTestDatabase(),
    fileStore: new FakeFileStore(),
  };
  const onProgress = jest.fn();
  const session = new SweepSession(storage, onProgress);
  let timeMs = 0;
  return {
    ...storage,
    session,
    getProgress: () => onProgress.mock.lastCall[0],
    readCaptures: () => getCaptures(storage.database.reader, session.sweepId),
    async showFrame(spines, index, options?) {
      await session.processFrame(
        createTestFrame(spines, index, options),
        (timeMs += 1000),
      );
      await session.waitUntilIdle();
    },
  };
}

describe('SweepSession', () => {
  it('saves each spine with its match before the sweep is stopped', async () => {
    const sweep = await startSweep();

    await sweep.showFrame(shelf, 2);

    const captures = await sweep.readCaptures();
    expect(
      captures.map(capture => capture.selection.release.releaseId),
    ).toEqual([1, 2, 3, 4, 5]);
  });

  it('counts matched and unsure spines', async () => {
    const sweep = await startSweep();

    await sweep.showFrame(
      createTestShelf([
        TEST_RELEASES[0],
        {artist: 'Garden Shed', title: 'Tapes'},
      ]),
      0,
    );

    expect(sweep.getProgress().counts).toEqual({
      pending: 0,
      matched: 1,
      unsure: 1,
    });
  });

  it('is unsure of a name that fits two albums', async () => {
    const weezer = {artist: 'Weezer', title: 'Pinkerton'};
    const sweep = await startSweep([
      {...weezer, masterId: 1},
      {...weezer, masterId: 2},
    ]);

    await sweep.showFrame(createTestShelf([weezer]), 0);

    expect(await sweep.readCaptures()).toMatchObject([
      {resolution: 'unsure', candidates: [{}, {}]},
    ]);
  });

  it('selects the pressing whose catalogue number is on the spine', async () => {
    const album = {artist: 'Nick Drake', title: 'Pink Moon', masterId: 1};
    const sweep = await startSweep([
      {...album, catalogNo: 'ILPS 9184'},
      {...album, catalogNo: 'SMAS 9318'},
    ]);

    await sweep.showFrame([{...shelf[0], endPiece: 'SMAS 9318'}], 0);

    const [{selection}] = await sweep.readCaptures();
    expect(selection).toMatchObject({
      release: {releaseId: 2},
      isPressingConfirmed: true,
    });
  });

  it('matches again when later frames read more of the spine', async () => {
    const sweep = await startSweep();
    await sweep.showFrame([shelf[0]], 0, {readText: text => text.slice(0, 2)});

    await sweep.showFrame([shelf[0]], 0);

    expect(await sweep.readCaptures()).toMatchObject([
      {ocrText: 'Nick Drake Pink Moon', resolution: 'matched'},
    ]);
  });

  it('keeps a Correction at confidence 1 when later frames read differently', async () => {
    const sweep = await startSweep();
    await sweep.database.write(transaction =>
      saveCorrection(transaction, 'Nick Drake', {releaseId: 7, recordId: null}),
    );
    await sweep.showFrame([shelf[0]], 0, {
      readText: text => text.replace('Pink Moon', ''),
    });

    await sweep.showFrame([shelf[0]], 0);

    const [{selection}] = await sweep.readCaptures();
    expect(selection).toMatchObject({release: {releaseId: 7}, score: 1});
  });

  it('keeps only the sharpest photo', async () => {
    const sweep = await startSweep();

    await sweep.showFrame([shelf[0]], 0, {blur: 3});
    await sweep.showFrame([shelf[0]], 0, {blur: 1});
    await sweep.showFrame([shelf[0]], 0, {blur: 2});

    const [{photoPath}] = await sweep.readCaptures();
    expect([...sweep.fileStore.files]).toEqual([[photoPath, Uint8Array.of(1)]]);
  });

  it('reports a full disk and keeps the earlier captures', async () => {
    const sweep = await startSweep();
    await sweep.showFrame(shelf, 2);
    sweep.fileStore.isDiskFull = true;

    await sweep.showFrame(shelf, 4);

    expect(sweep.getProgress().failure).toBe('diskFull');
    expect(await sweep.readCaptures()).toHaveLength(5);
  });

  it('reports a full disk when the database cannot grow', async () => {
    const sweep = await startSweep();
    await sweep.database.sqlReader.execute('pragma max_page_count = 1');

    await sweep.showFrame(shelf, 2);
    await sweep.showFrame(shelf, 4);
    await sweep.showFrame(shelf, 6);

    expect(sweep.getProgress().failure).toBe('diskFull');
  });

  it('captures the missed spines after space is freed', async () => {
    const sweep = await startSweep();
    sweep.fileStore.isDiskFull = true;
    await sweep.showFrame(shelf, 2);
    sweep.fileStore.isDiskFull = false;
    sweep.session.clearFailure();

    await sweep.showFrame(shelf, 2);

    expect(sweep.getProgress().counts.matched).toBe(5);
  });

  it('ignores frames after it is stopped', async () => {
    const sweep = await startSweep();
    await sweep.session.stop();

    await sweep.showFrame(shelf, 2);

    expect(await sweep.readCaptures()).toEqual([]);
  });

  it('leaves no capture or photo when discarded', async () => {
    const sweep = await startSweep();
    await sweep.showFrame(shelf, 2);

    await sweep.session.discard();

    expect(await findPendingSweep(sweep.database.reader)).toBeNull();
    expect(sweep.fileStore.files.size).toBe(0);
  });
});
