import {eq} from 'drizzle-orm';
import type {Queries} from './database';
import {keyValues} from './schema/keyValues';

export async function getValue(
  queries: Queries,
  key: string,
): Promise<string | null> {
  const [row] = await queries
    .select()
    .from(keyValues)
    .where(eq(keyValues.key, key));
  return row?.value ?? null;
}

export async function setValue(
  transaction: Queries,
  key: string,
  value: string,
): Promise<void> {
  await transaction
    .insert(keyValues)
    .values({key, value})
    .onConflictDoUpdate({target: keyValues.key, set: {value}});
}

export async function removeValue(
  transaction: Queries,
  key: string,
): Promise<void> {
  await transaction.delete(keyValues).where(eq(keyValues.key, key));
}
