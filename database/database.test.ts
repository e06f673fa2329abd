import {createTestDatabase} from '../dev/testing/testDatabase';
import {getValue, setValue} from './keyValues';
import {digs} from './schema/digs';
import {keyValues} from './schema/keyValues';

function startFailingWrite(database) {
  return database
    .write(async transaction => {
      await setValue(transaction, 'failed', 'a');
      await new Promise(resolve => setTimeout(resolve, 10));
      throw new Error('write failed');
    })
    .catch(() => undefined);
}

it('keeps a write made during another write that fails', async () => {
  const database = await createTestDatabase();

  await Promise.all([
    startFailingWrite(database),
    database.write(transaction => setValue(transaction, 'kept', 'b')),
  ]);

  expect(await database.reader.select().from(keyValues)).toEqual([
    {key: 'kept', value: 'b'},
  ]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const database = await createTestDatabase();
  const failingWrite = startFailingWrite(database);

  const value = await getValue(database.reader, 'failed');
  await failingWrite;

  expect(value).toBeNull();
});

it('notifies a subscriber after a commit to its table', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe([keyValues], listener);

  await database.write(transaction => setValue(transaction, 'key', 'value'));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify a subscriber of another table', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe([digs], listener);

  await database.write(transaction => setValue(transaction, 'key', 'value'));

  expect(listener).not.toHaveBeenCalled();
});
