import {createHash, randomBytes} from 'node:crypto';
import {and, eq, gt, lt} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {Type, type Static} from 'typebox';
import {
  findOrCreateAccount,
  type Account,
  type Identity,
} from '../account/accounts';
import type {Queries} from '../database/database';
import {DAY_MS} from '../durations';
import {HttpError} from '../errors';
import {sessions} from './schema';

/** A session ends after this long without use. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** The reply of every sign-in route. */
export const SignInSchema = Type.Object({
  token: Type.String(),
  account: Type.Unsafe<Account>(Type.Ref('Account')),
});

type SignIn = Static<typeof SignInSchema>;

interface Session {
  accountId: string;
  tokenHash: string;
}

/** The `security` of the schema of a route that uses `requireSession`. */
export const SESSION_SECURITY = [{session: []}];

const sessionsByRequest = new WeakMap<FastifyRequest, Session>();

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Starts a session, creating the identity's account if it has none. */
export async function signIn(
  queries: Queries,
  identity: Identity,
): Promise<SignIn> {
  const account = await findOrCreateAccount(queries, identity);
  const token = randomBytes(32).toString('base64url');
  await queries.insert(sessions).values({
    tokenHash: hashToken(token),
    accountId: account.userId,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
  });
  return {token, account};
}

/** An `onRequest` hook. Replies 401 `unauthorized` without a live session. */
export async function requireSession(request: FastifyRequest): Promise<void> {
  const {database} = request.server;
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const hasToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await database
    .select()
    .from(sessions)
    .where(and(hasToken, gt(sessions.expiresAt, new Date())));
  if (session === undefined) {
    throw new HttpError(
      401,
      'unauthorized',
      'authorization must hold the bearer token of a live session',
    );
  }
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await database.update(sessions).set({expiresAt}).where(hasToken);
  }
  sessionsByRequest.set(request, session);
}

export function getSession(request: FastifyRequest): Session {
  const session = sessionsByRequest.get(request);
  if (session === undefined) {
    throw new Error(`route ${request.routeOptions.url} lacks requireSession`);
  }
  return session;
}

export async function revokeSession(
  queries: Queries,
  {tokenHash}: Session,
): Promise<void> {
  await queries.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(queries: Queries): Promise<void> {
  await queries.delete(sessions).where(lt(sessions.expiresAt, new Date()));
}
