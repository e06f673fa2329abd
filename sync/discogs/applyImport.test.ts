import {updateRecord} from '../../database/records';
import {getStoredArt} from '../../database/releaseMedia';
import {records} from '../../database/schema/records';
import {createStubServer} from '../../dev/testing/stubServer';
import {addTestRecords, createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {applyImport} from './applyImport';

const COPY = {
  ...createDraft({releaseId: 1, masterId: 10}),
  rating: 4,
  addedAt: 1_000,
  artUrl: 'art.jpg',
};

/** The cursor is the index of the page; an undefined page fails. */
async function createImport(...pages) {
  const {fetch} = createStubServer({
    'GET /discogs/imports/import/records': ({url}) => {
      const index = Number(url.searchParams.get('cursor'));
      const nextCursor = index + 1 < pages.length ? index + 1 : null;
      return pages[index] && {records: pages[index], nextCursor};
    },
  });
  const runtime = await createTestRuntime({services: {fetch}});
  return {
    database: runtime.database,
    runImport: (totalCount = 1) =>
      applyImport(
        runtime,
        {id: 'import', readCount: 1, totalCount},
        new AbortController().signal,
      ),
    listRecords: () => runtime.database.reader.select().from(records),
  };
}

it('adds a copy as an owned, confirmed pressing', async () => {
  const {runImport, listRecords} = await createImport([COPY]);

  await runImport();

  expect(await listRecords()).toMatchObject([
    {
      releaseId: 1,
      status: 'owned',
      source: 'import',
      isPressingConfirmed: true,
      rating: 4,
      createdAt: 1_000,
    },
  ]);
});

it('keeps two copies that arrive on different pages', async () => {
  const {runImport} = await createImport([COPY], [COPY]);

  expect((await runImport()).addedCount).toBe(2);
});

it('stores the art URL', async () => {
  const {runImport, database} = await createImport([COPY]);

  await runImport();

  expect(await getStoredArt(database.reader, 1)).toMatchObject({
    artUrl: 'art.jpg',
  });
});

it.each([
  ['a CSV import', {releaseId: 1, source: 'import', isPressingConfirmed: true}],
  ['a sweep', {releaseId: 2, masterId: 10, source: 'sweep'}],
])('adds no duplicate after %s', async (_name, fields) => {
  const {runImport, database} = await createImport([COPY]);
  await addTestRecords(database, fields);

  expect(await runImport()).toMatchObject({addedCount: 0, knownCount: 1});
});

it('keeps a hand edit when importing again', async () => {
  const {runImport, listRecords, database} = await createImport([COPY]);
  await runImport();
  const [{id}] = await listRecords();
  await database.write(transaction =>
    updateRecord(transaction, id, {title: 'Edited', manuallyCorrected: true}),
  );

  await runImport();

  expect(await listRecords()).toMatchObject([{id, title: 'Edited'}]);
});

it('adds nothing when a later page fails', async () => {
  const {runImport, listRecords} = await createImport([COPY], undefined);

  await expect(runImport()).rejects.toMatchObject({code: 'network'});
  expect(await listRecords()).toEqual([]);
});

it('counts the rows that Discogs never listed', async () => {
  const {runImport} = await createImport([COPY]);

  expect((await runImport(3)).missedCount).toBe(2);
});
