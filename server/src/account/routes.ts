import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {eq} from 'drizzle-orm';
import {Type} from 'typebox';
import type {AppleTokenClient} from '../auth/appleTokenClient';
import {getSession, requireSession, SESSION_SECURITY} from '../auth/sessions';
import {accounts} from './schema';

export const accountRoutes: FastifyPluginAsyncTypebox<{
  appleTokenClient: AppleTokenClient;
}> = async (app, {appleTokenClient}) => {
  /** Resolves to whether the token was revoked. */
  async function revokeAppleToken(encryptedToken: string | null) {
    if (encryptedToken === null) {
      return false;
    }
    try {
      await appleTokenClient.revokeToken(app.secrets.decrypt(encryptedToken));
      return true;
    } catch (error) {
      app.log.warn({err: error}, 'Apple token revocation failed');
      return false;
    }
  }

  app.delete(
    '/account',
    {
      onRequest: requireSession,
      schema: {
        summary: 'Deletes the account and all of its data',
        security: SESSION_SECURITY,
        response: {
          200: Type.Object({
            needsManualRevocation: Type.Boolean({
              description: 'The user must remove Riffle in their Apple Account',
            }),
          }),
        },
      },
    },
    async request => {
      // The account's other rows go with it, through their foreign keys.
      const [account] = await app.database
        .delete(accounts)
        .where(eq(accounts.id, getSession(request).accountId))
        .returning();
      return {
        needsManualRevocation:
          account?.provider === 'apple' &&
          !(await revokeAppleToken(account.encryptedAppleRefreshToken)),
      };
    },
  );
};
