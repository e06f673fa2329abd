import {randomInt} from 'node:crypto';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {MINUTE_MS} from '../durations';
import {HttpError} from '../errors';
import type {Secrets} from '../secrets';
import {emailCodes} from './schema';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Returns a new code for `email`. It replaces any earlier one. */
export async function createEmailCode(
  queries: Queries,
  secrets: Secrets,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    emailDigest: secrets.getDigest(email),
    codeDigest: secrets.getDigest(`${email} ${code}`),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await queries
    .insert(emailCodes)
    .values(values)
    .onConflictDoUpdate({target: emailCodes.emailDigest, set: values});
  return code;
}

/** Uses up the code, or throws `invalidCode` or `expiredCode`. */
export async function redeemEmailCode(
  queries: Queries,
  secrets: Secrets,
  email: string,
  code: string,
): Promise<void> {
  const isMatch = eq(
    emailCodes.codeDigest,
    secrets.getDigest(`${email} ${code}`),
  );
  // One statement counts and checks the attempt, so that parallel attempts can
  // neither pass the limit nor redeem a code twice. A match uses up the rest.
  const [attempt] = await queries
    .update(emailCodes)
    .set({
      attemptCount: sql`case when ${isMatch} then ${MAX_ATTEMPT_COUNT} else ${emailCodes.attemptCount} + 1 end`,
    })
    .where(
      and(
        eq(emailCodes.emailDigest, secrets.getDigest(email)),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, new Date()),
      ),
    )
    .returning({isMatch: sql<boolean>`${isMatch}`});
  if (attempt === undefined) {
    throw new HttpError(400, 'expiredCode', 'email has no usable code');
  }
  if (!attempt.isMatch) {
    throw new HttpError(400, 'invalidCode', 'code does not match');
  }
}

export async function deleteExpiredEmailCodes(queries: Queries): Promise<void> {
  await queries.delete(emailCodes).where(lt(emailCodes.expiresAt, new Date()));
}
