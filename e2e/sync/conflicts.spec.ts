import {saveCorrection} from '../../database/corrections';
import {addDigItem, startDig} from '../../database/digs';
import {restoreRecord} from '../../database/records';
import {records} from '../../database/schema/records';
import {SYNCED_TABLES} from '../../database/syncedTables';
import {
  addRecord,
  DAY_MS,
  expect,
  HOUR_MS,
  listRecords,
  listTitles,
  removeRecord,
  renameRecord,
  synchronizeInTurn,
  test,
  withClockOffset,
} from './syncTest';

test('carries every synced table to the other phone unchanged', async ({
  phoneA,
  phoneB,
}) => {
  const record = await addRecord(phoneA, {
    releaseId: 1,
    masterId: 2,
    label: 'Island',
    catalogNo: 'ILPS 9184',
    barcode: '0602517456976',
    year: 1972,
    format: 'LP',
    country: 'UK',
    status: 'wanted',
    confidence: 0.8,
    manuallyCorrected: true,
    isPressingConfirmed: true,
    notes: 'Gatefold',
    rating: 5,
    mediaCondition: 'VG+',
    sleeveCondition: 'VG',
    collectionFolder: 'Folk',
    importKey: 'key',
  });
  await phoneA.database.write(async transaction => {
    const dig = await startDig(transaction, 'Harbour market');
    const {releaseId, masterId, artist, title, year, id: recordId} = record;
    await addDigItem(transaction, {
      digId: dig.id,
      releaseId,
      masterId,
      recordId,
      artist,
      title,
      year,
      method: 'cover',
      outcome: 'wanted',
    });
    await saveCorrection(transaction, 'NICK DRAKE', {releaseId, recordId});
  });

  await synchronizeInTurn(phoneA, phoneB);

  const [rowsOnA, rowsOnB] = await Promise.all(
    [phoneA, phoneB].map(({database}) =>
      Promise.all(
        Object.values(SYNCED_TABLES).map(table =>
          database.reader.select().from(table),
        ),
      ),
    ),
  );
  expect(rowsOnB.flat()).toHaveLength(4);
  expect(rowsOnB).toEqual(rowsOnA);
});

test('delivers an offline edit that is older than the last pull', async ({
  phoneA,
  phoneB,
}) => {
  const {id} = await withClockOffset(-DAY_MS, () => addRecord(phoneA));
  await phoneA.syncAccount();
  await withClockOffset(-2 * HOUR_MS, () =>
    renameRecord(phoneA, id, 'Edited at 10:00'),
  );
  await phoneB.syncAccount();

  await synchronizeInTurn(phoneA, phoneB);

  expect(await listTitles(phoneB)).toEqual(['Edited at 10:00']);
});

test('keeps a record deleted when a phone returns weeks later with it', async ({
  phoneA,
  phoneB,
}) => {
  const {id} = await withClockOffset(-40 * DAY_MS, () => addRecord(phoneA));
  await synchronizeInTurn(phoneA, phoneB);
  await withClockOffset(-30 * DAY_MS, () =>
    renameRecord(phoneB, id, 'Old edit'),
  );
  await withClockOffset(-21 * DAY_MS, () => removeRecord(phoneA, id));
  await phoneA.syncAccount();

  await synchronizeInTurn(phoneB, phoneA);

  expect([await listTitles(phoneA), await listTitles(phoneB)]).toEqual([
    [],
    [],
  ]);
});

test('purges a deleted row once the server has acknowledged it', async ({
  phoneA,
}) => {
  await removeRecord(phoneA, (await addRecord(phoneA)).id);

  await phoneA.syncAccount();

  expect(await phoneA.database.reader.select().from(records)).toEqual([]);
});

for (const [name, offsetMs] of [
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
] as const) {
  test.describe(`with phone A's clock a day ${name}`, () => {
    const onPhoneA = <Result>(work: () => Promise<Result>) =>
      withClockOffset(offsetMs, work);

    test("B's edit replaces the record that A added", async ({
      phoneA,
      phoneB,
    }) => {
      const {id} = await onPhoneA(() => addRecord(phoneA));
      await onPhoneA(() => phoneA.syncAccount());
      await phoneB.syncAccount();

      await renameRecord(phoneB, id, 'From B');
      await synchronizeInTurn(phoneB, phoneA);

      expect(await listTitles(phoneA)).toEqual(['From B']);
    });

    test("A's edit replaces the record that B added", async ({
      phoneA,
      phoneB,
    }) => {
      const {id} = await addRecord(phoneB);
      await phoneB.syncAccount();
      await onPhoneA(() => phoneA.syncAccount());

      await onPhoneA(() => renameRecord(phoneA, id, 'From A'));
      await synchronizeInTurn(phoneA, phoneB);

      expect(await listTitles(phoneB)).toEqual(['From A']);
    });

    for (const [delayOfBMs, expectedTitle] of [
      [HOUR_MS, 'From B'],
      [-HOUR_MS, 'From A'],
    ] as const) {
      test(`the later of two offline edits wins: ${expectedTitle}`, async ({
        phoneA,
        phoneB,
      }) => {
        const {id} = await withClockOffset(-2 * DAY_MS, () =>
          addRecord(phoneB),
        );
        await phoneB.syncAccount();
        await onPhoneA(() => phoneA.syncAccount());

        await onPhoneA(() => renameRecord(phoneA, id, 'From A'));
        await withClockOffset(delayOfBMs, () =>
          renameRecord(phoneB, id, 'From B'),
        );
        await synchronizeInTurn(phoneA, phoneB, phoneA);

        expect(await listTitles(phoneA)).toEqual([expectedTitle]);
      });
    }

    test("A's Undo restores a record whose deletion has synced", async ({
      phoneA,
      phoneB,
    }) => {
      const {id} = await onPhoneA(() => addRecord(phoneA));
      await onPhoneA(() => phoneA.syncAccount());
      const deletedRecord = await onPhoneA(() => removeRecord(phoneA, id));
      await onPhoneA(() => phoneA.syncAccount());

      await onPhoneA(() =>
        phoneA.database.write(transaction =>
          restoreRecord(transaction, deletedRecord!),
        ),
      );
      await synchronizeInTurn(phoneA, phoneB);

      expect(await listTitles(phoneB)).toEqual(['Pink Moon']);
    });
  });
}

test('keeps the spine photo when another phone edits the record', async ({
  phoneA,
  phoneB,
}) => {
  const {id} = await addRecord(phoneA, {spinePhotoPath: 'spines/1.jpg'});
  await synchronizeInTurn(phoneA, phoneB);
  await renameRecord(phoneB, id, 'From B');

  await synchronizeInTurn(phoneB, phoneA);

  expect(await listRecords(phoneA)).toMatchObject([
    {title: 'From B', spinePhotoPath: 'spines/1.jpg'},
  ]);
});
