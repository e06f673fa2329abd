import type {Database} from '../../database/database';
import {
  digItems,
  digs,
  type Dig,
  type DigItem,
} from '../../database/schema/digs';
import {createRowStamp} from '../../database/syncedRows';

/** Adds a finished dig, by default with one new sleeve, and returns its id. */
export function addTestDig(
  database: Database,
  fields: Partial<Dig> = {},
  items: Partial<DigItem>[] = [{}],
): Promise<string> {
  const stamp = createRowStamp();
  const startedAt = fields.startedAt ?? stamp.createdAt;
  return database.write(async transaction => {
    await transaction.insert(digs).values({
      ...stamp,
      startedAt,
      endedAt: startedAt + 48 * 60_000,
      ...fields,
    });
    for (const [index, item] of items.entries()) {
      await transaction.insert(digItems).values({
        ...createRowStamp(),
        digId: stamp.id,
        artist: 'Can',
        title: 'Ege Bamyasi',
        method: 'cover',
        outcome: 'new',
        at: startedAt + index,
        ...item,
      });
    }
    return stamp.id;
  });
}
