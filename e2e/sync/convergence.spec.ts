import fc from 'fast-check';
import {ApiError} from '../../api/apiError';
import {records} from '../../database/schema/records';
import type {HeadlessPhone} from '../../tools/node/headlessPhone';
import {createEmail} from '../support/account';
import {
  addRecord,
  createPhone,
  DAY_MS,
  dropReply,
  expect,
  interceptNextPush,
  listRecords,
  removeRecord,
  renameRecord,
  synchronizeInTurn,
  test,
  withClockOffset,
} from './syncTest';

const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];

/** Every state that any phone has written, by record id. */
type History = Map<string, {updatedAt: number; title: string | null}[]>;

interface StepContext {
  phone: HeadlessPhone;
  phones: HeadlessPhone[];
  history: History;
  title: string;
  recordIndex: number;
}

function logWrite(history: History, row: typeof records.$inferSelect | null) {
  if (row !== null) {
    const title = row.deletedAt === null ? row.title : null;
    history.set(row.id, [
      ...(history.get(row.id) ?? []),
      {updatedAt: row.updatedAt, title},
    ]);
  }
}

async function pickRecordId({
  phone,
  recordIndex,
}: StepContext): Promise<string> {
  const rows = await listRecords(phone);
  return rows[recordIndex % rows.length]?.id ?? 'none';
}

async function editRecord(context: StepContext): Promise<void> {
  const {phone, history, title} = context;
  logWrite(
    history,
    await renameRecord(phone, await pickRecordId(context), title),
  );
}

async function synchronizeWithFault(
  phone: HeadlessPhone,
  handlePush: Parameters<typeof interceptNextPush>[1],
) {
  const {sendRequest} = phone;
  interceptNextPush(phone, handlePush);
  await phone.syncAccount().catch(error => {
    if (!(error instanceof ApiError && error.isRetryable)) {
      throw error;
    }
  });
  phone.sendRequest = sendRequest;
}

const STEPS = {
  add: async ({phone, history, title}) =>
    logWrite(history, await addRecord(phone, {title})),
  edit: editRecord,
  delete: async context =>
    logWrite(
      context.history,
      await removeRecord(context.phone, await pickRecordId(context)),
    ),
  sync: ({phone}) => phone.syncAccount(),
  syncDuringOutage: ({phone}) =>
    synchronizeWithFault(phone, async () => new Response('', {status: 503})),
  syncWithLostReply: ({phone}) => synchronizeWithFault(phone, dropReply),
  syncWithEditInFlight: context =>
    synchronizeWithFault(context.phone, async request => {
      await editRecord(context);
      return fetch(request);
    }),
  syncAfterOtherPhones: ({phone, phones}) =>
    synchronizeWithFault(phone, async request => {
      await synchronizeInTurn(...phones.filter(other => other !== phone));
      return fetch(request);
    }),
} satisfies Record<string, (context: StepContext) => Promise<unknown>>;

/** Returns the ids whose final state is not one with the greatest `updatedAt`. */
function findLostWrites(
  history: History,
  titlesById: Map<string, string>,
): string[] {
  return [...history]
    .filter(([id, writes]) => {
      const latest = Math.max(...writes.map(write => write.updatedAt));
      const finalTitle = titlesById.get(id) ?? null;
      return !writes.some(
        write => write.updatedAt === latest && write.title === finalTitle,
      );
    })
    .map(([id]) => id);
}

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])),
    phoneIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
    recordIndex: fc.nat(2),
  }),
  {minLength: 10, maxLength: 60, size: 'max'},
);

test('three phones converge on the latest writes under edits, outages and retries', async ({
  server,
}) => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const email = createEmail();
    const phones = [
      await createPhone(server, email),
      await createPhone(server, email),
      await createPhone(server, email),
    ];
    const history: History = new Map();
    logWrite(history, await addRecord(phones[0]));
    await synchronizeInTurn(...phones);
    for (const [index, {name, phoneIndex, recordIndex}] of steps.entries()) {
      const context = {
        phone: phones[phoneIndex],
        phones,
        history,
        recordIndex,
        title: `Title ${index}`,
      };
      await withClockOffset<unknown>(CLOCK_OFFSETS_MS[phoneIndex], () =>
        STEPS[name](context),
      );
    }

    await synchronizeInTurn(...phones, ...phones);

    const [rows, ...otherRows] = await Promise.all(
      phones.map(({database}) =>
        database.reader.select().from(records).orderBy(records.id),
      ),
    );
    expect(otherRows).toEqual([rows, rows]);
    expect(
      findLostWrites(history, new Map(rows.map(row => [row.id, row.title]))),
    ).toEqual([]);
  });

  await fc.assert(property, {seed: 1972, numRuns: 30});
});
