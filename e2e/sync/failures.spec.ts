import {setTimeout as delay} from 'node:timers/promises';
import {records} from '../../database/schema/records';
import {getQueueCounts, queueAllRows} from '../../database/syncQueue';
import {addTestRecords} from '../../dev/testing/testRecords';
import {startDevServer} from '../../tools/node/devServer';
import {
  addRecord,
  dropReply,
  expect,
  interceptNextPush,
  listRecords,
  listTitles,
  renameRecord,
  synchronizeInTurn,
  test,
} from './syncTest';

const createDrafts = (count: number, notes: string | null = null) =>
  Array.from({length: count}, (_, index) => ({title: `Album ${index}`, notes}));

test('delivers more rows with one timestamp than fit a page', async ({
  phoneA,
  phoneB,
}) => {
  await addTestRecords(phoneA.database, ...createDrafts(2500));
  await phoneA.database.write(async transaction => {
    await transaction.update(records).set({updatedAt: 1000});
  });

  await synchronizeInTurn(phoneA, phoneB);

  expect(await listTitles(phoneB)).toHaveLength(2500);
});

test('syncs an edit made while the push of its record is in flight', async ({
  phoneA,
  phoneB,
}) => {
  const {id} = await addRecord(phoneA);
  interceptNextPush(phoneA, async request => {
    await renameRecord(phoneA, id, 'Second edit');
    return fetch(request);
  });

  await synchronizeInTurn(phoneA, phoneB);

  expect(await listTitles(phoneB)).toEqual(['Second edit']);
});

test('neither loses nor doubles a push whose reply is lost', async ({
  phoneA,
  phoneB,
}) => {
  await addRecord(phoneA);
  interceptNextPush(phoneA, dropReply);
  await expect(phoneA.syncAccount()).rejects.toMatchObject({code: 'network'});

  await synchronizeInTurn(phoneA, phoneB);

  expect([await listTitles(phoneA), await listTitles(phoneB)]).toEqual([
    ['Pink Moon'],
    ['Pink Moon'],
  ]);
});

test('neither loses nor doubles rows when the server dies mid-push', async ({
  phoneA,
  phoneB,
}) => {
  const dyingServer = await startDevServer();
  await addTestRecords(phoneA.database, ...createDrafts(1500));
  interceptNextPush(phoneA, async request => {
    const {method, headers} = request;
    const reply = fetch(`${dyingServer.url}/sync/push`, {
      method,
      headers,
      body: await request.text(),
    });
    // Wherever in the request the kill lands, the outcome must be the same.
    const [response] = await Promise.all([
      reply,
      delay(60).then(dyingServer.kill),
    ]);
    return response;
  });
  await phoneA.syncAccount().catch(() => undefined);

  await synchronizeInTurn(phoneA, phoneB);

  expect(await listTitles(phoneB)).toHaveLength(1500);
});

for (const [name, notesLength] of [
  ['invalid', 5001],
  ['too large to send', 5_000_000],
] as const) {
  test(`syncs the rest of the queue past a row that is ${name}`, async ({
    phoneA,
    phoneB,
  }) => {
    await addTestRecords(
      phoneA.database,
      {title: 'Before'},
      {title: 'Refused', notes: 'a'.repeat(notesLength)},
      {title: 'After'},
    );

    await synchronizeInTurn(phoneA, phoneB);

    expect(await listTitles(phoneB)).toEqual(['After', 'Before']);
    expect(await getQueueCounts(phoneA.database.reader)).toEqual({
      pendingCount: 0,
      rejectedCount: 1,
    });
  });
}

test('splits a batch that exceeds the body limit', async ({phoneA, phoneB}) => {
  await addTestRecords(phoneA.database, ...createDrafts(900, 'a'.repeat(5000)));

  await synchronizeInTurn(phoneA, phoneB);

  expect(await listTitles(phoneB)).toHaveLength(900);
});

test("receives a row that another phone pushed between this phone's pull and push", async ({
  phoneA,
  phoneB,
}) => {
  await addRecord(phoneA, {title: 'From A'});
  await addRecord(phoneB, {title: 'From B'});
  interceptNextPush(phoneA, async request => {
    await phoneB.syncAccount();
    return fetch(request);
  });

  await synchronizeInTurn(phoneA, phoneA);

  expect(await listTitles(phoneA)).toEqual(['From A', 'From B']);
});

test('changes nothing when every row is sent again', async ({
  phoneA,
  phoneB,
}) => {
  await addTestRecords(phoneA.database, ...createDrafts(3));
  await synchronizeInTurn(phoneA, phoneB);
  const expectedRecords = await listRecords(phoneB);

  await phoneA.database.write(queueAllRows);
  await synchronizeInTurn(phoneA, phoneB);

  expect(await listRecords(phoneB)).toEqual(expectedRecords);
});
