import {sql} from 'drizzle-orm';
import {Type, type Static} from 'typebox';
import {NullableText} from '../commonSchemas';
import type {Queries} from '../database/database';
import {accounts, PROVIDERS} from './schema';

export const AccountSchema = Type.Object(
  {
    userId: Type.String(),
    provider: Type.Enum(PROVIDERS),
    displayName: NullableText,
  },
  {$id: 'Account'},
);

export type Account = Static<typeof AccountSchema>;

export type Identity = Pick<
  typeof accounts.$inferInsert,
  'provider' | 'subject' | 'displayName' | 'encryptedAppleRefreshToken'
>;

const accountColumns = {
  userId: accounts.id,
  provider: accounts.provider,
  displayName: accounts.displayName,
};

export async function findOrCreateAccount(
  queries: Queries,
  identity: Identity,
): Promise<Account> {
  const [account] = await queries
    .insert(accounts)
    .values(identity)
    .onConflictDoUpdate({
      target: [accounts.provider, accounts.subject],
      set: {
        displayName: sql`coalesce(excluded.display_name, ${accounts.displayName})`,
        encryptedAppleRefreshToken: identity.encryptedAppleRefreshToken,
      },
    })
    .returning(accountColumns);
  return account;
}
