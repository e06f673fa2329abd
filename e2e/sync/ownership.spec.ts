import {
  mergeRowsIntoAccount,
  replaceRowsWithAccount,
} from '../../database/syncOwner';
import {HeadlessPhone} from '../../tools/node/headlessPhone';
import {createEmail} from '../support/account';
import {
  addRecord,
  createPhone,
  expect,
  listTitles,
  renameRecord,
  synchronizeInTurn,
  test,
} from './syncTest';

test('merges what is on the phone at first sign-in', async ({
  server,
  email,
  phoneA,
}) => {
  await addRecord(phoneA, {title: 'In the account'});
  await phoneA.syncAccount();
  const newPhone = await HeadlessPhone.create(server.url);
  await addRecord(newPhone, {title: 'On the phone'});

  await newPhone.signIn(email);
  await synchronizeInTurn(newPhone, phoneA);

  const expectedTitles = ['In the account', 'On the phone'];
  expect([await listTitles(newPhone), await listTitles(phoneA)]).toEqual([
    expectedTitles,
    expectedTitles,
  ]);
});

test.describe('after phone A signs in to another account', () => {
  let otherAccountPhone: HeadlessPhone;
  let recordId: string;

  test.beforeEach(async ({server, phoneA}) => {
    const otherEmail = createEmail();
    otherAccountPhone = await createPhone(server, otherEmail);
    await addRecord(otherAccountPhone, {title: 'Second account'});
    recordId = (await addRecord(phoneA, {title: 'First account'})).id;
    await synchronizeInTurn(otherAccountPhone, phoneA);
    await phoneA.signIn(otherEmail);
  });

  test('uploads nothing until the user chooses', async ({phoneA}) => {
    const result = await phoneA.syncAccount();
    await otherAccountPhone.syncAccount();

    expect(result).toBe('ownerConflict');
    expect(await listTitles(otherAccountPhone)).toEqual(['Second account']);
  });

  test('merging uploads the records', async ({phoneA}) => {
    await phoneA.database.write(transaction =>
      mergeRowsIntoAccount(transaction, phoneA.userId),
    );

    await synchronizeInTurn(phoneA, otherAccountPhone);

    expect(await listTitles(otherAccountPhone)).toEqual([
      'First account',
      'Second account',
    ]);
  });

  test('editing a merged record leaves the first account alone', async ({
    phoneA,
    phoneB,
  }) => {
    await phoneA.database.write(transaction =>
      mergeRowsIntoAccount(transaction, phoneA.userId),
    );

    await renameRecord(phoneA, recordId, 'Edited');
    await synchronizeInTurn(phoneA, phoneB);

    expect(await listTitles(phoneB)).toEqual(['First account']);
  });

  test('replacing removes the records from that phone only', async ({
    phoneA,
    phoneB,
  }) => {
    await phoneA.database.write(transaction =>
      replaceRowsWithAccount(transaction, phoneA.userId),
    );

    await synchronizeInTurn(phoneA, phoneB);

    expect([await listTitles(phoneA), await listTitles(phoneB)]).toEqual([
      ['Second account'],
      ['First account'],
    ]);
  });
});
