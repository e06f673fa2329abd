import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import type {FakeAuth} from './fakeAuth';

const MAX_MAIL_COUNT = 5;

/** Serves the test users' credentials and the mail sink. */
export const devAuthRoutes: FastifyPluginAsyncTypebox<FakeAuth> = async (
  app,
  auth,
) => {
  app.get('/dev/credentials/apple', () => auth.createAppleCredential());
  app.get('/dev/credentials/google', () => auth.createGoogleCredential());
  app.get(
    '/dev/mail',
    {schema: {querystring: Type.Object({to: Type.Optional(Type.String())})}},
    ({query}) =>
      auth.mailer.mails
        .filter(mail => query.to === undefined || mail.to === query.to)
        .slice(0, MAX_MAIL_COUNT),
  );
};
