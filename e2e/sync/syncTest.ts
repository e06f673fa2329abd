import {test as baseTest} from '@playwright/test';
import {asc, isNull} from 'drizzle-orm';
import {
  deleteRecord,
  updateRecord,
  type RecordDraft,
} from '../../database/records';
import {records} from '../../database/schema/records';
import {addTestRecords} from '../../dev/testing/testRecords';
import {startDevServer, type DevServer} from '../../tools/node/devServer';
import {HeadlessPhone} from '../../tools/node/headlessPhone';
import {createEmail} from '../support/account';

export {expect} from '@playwright/test';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export async function createPhone(server: DevServer, email: string) {
  const phone = await HeadlessPhone.create(server.url);
  await phone.signIn(email);
  return phone;
}

export async function addRecord(
  phone: HeadlessPhone,
  draft: Partial<RecordDraft> = {},
) {
  const [record] = await addTestRecords(phone.database, draft);
  return record;
}

export function renameRecord(phone: HeadlessPhone, id: string, title: string) {
  return phone.database.write(transaction =>
    updateRecord(transaction, id, {title}),
  );
}

export function removeRecord(phone: HeadlessPhone, id: string) {
  return phone.database.write(transaction => deleteRecord(transaction, id));
}

export function listRecords(phone: HeadlessPhone) {
  return phone.database.reader
    .select()
    .from(records)
    .where(isNull(records.deletedAt))
    .orderBy(asc(records.title), asc(records.id));
}

export async function listTitles(phone: HeadlessPhone): Promise<string[]> {
  return (await listRecords(phone)).map(record => record.title);
}

export async function synchronizeInTurn(...phones: HeadlessPhone[]) {
  for (const phone of phones) {
    await phone.syncAccount();
  }
}

/** Runs `work` with the phones' clock set `offsetMs` ahead of the server's. */
export async function withClockOffset<Result>(
  offsetMs: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
  try {
    return await work();
  } finally {
    Date.now = getRealTime;
  }
}

/** Passes the phone's next push through `handlePush`. */
export function interceptNextPush(
  phone: HeadlessPhone,
  handlePush: (request: Request) => Promise<Response>,
): void {
  const {sendRequest} = phone;
  phone.sendRequest = request => {
    if (request.method !== 'POST') {
      return sendRequest(request);
    }
    phone.sendRequest = sendRequest;
    return handlePush(request);
  };
}

export async function dropReply(request: Request): Promise<Response> {
  await (await fetch(request)).text();
  throw new TypeError('Network request failed');
}

interface SyncFixtures {
  email: string;
  phoneA: HeadlessPhone;
  phoneB: HeadlessPhone;
}

/** `phoneA` and `phoneB` are signed in to the new account `email`. */
export const test = baseTest.extend<SyncFixtures, {server: DevServer}>({
  server: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.kill();
    },
    {scope: 'worker'},
  ],
  email: ({}, provide) => provide(createEmail()),
  phoneA: async ({server, email}, provide) =>
    provide(await createPhone(server, email)),
  phoneB: async ({server, email}, provide) =>
    provide(await createPhone(server, email)),
});
