import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {DAY_MS, HOUR_MS} from '../durations';
import {HttpError} from '../errors';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  createEmailCode,
  redeemEmailCode,
} from './emailCodes';
import type {Mail, Mailer} from './mailer';
import {signIn, SignInSchema} from './sessions';

const HOURLY_ADDRESS_LIMIT = {max: 5, timeWindowMs: HOUR_MS};
const DAILY_ADDRESS_LIMIT = {max: 15, timeWindowMs: DAY_MS};

const Email = Type.String({format: 'email', maxLength: 254});

function createCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Riffle code`,
    text: [
      `Your Riffle sign-in code is ${code}.`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export const emailRoutes: FastifyPluginAsyncTypebox<{mailer: Mailer}> = async (
  app,
  {mailer},
) => {
  app.post(
    '/auth/email/request',
    {
      config: {rateLimit: {max: 20, timeWindow: '1 hour'}},
      schema: {
        summary: 'Mails a one-time code, whether or not the account exists',
        body: Type.Object({email: Email}),
        response: {204: Type.Null()},
      },
    },
    async (request, reply) => {
      const email = request.body.email.toLowerCase();
      await app.consumeRateLimit(`hourly code ${email}`, HOURLY_ADDRESS_LIMIT);
      await app.consumeRateLimit(`daily code ${email}`, DAILY_ADDRESS_LIMIT);
      const code = await createEmailCode(app.database, app.secrets, email);
      await mailer.send(createCodeMail(email, code)).catch(error => {
        // The error's message may quote the address.
        const {code: reason, responseCode} = error;
        request.log.error({reason, responseCode}, 'SMTP delivery failed');
        throw new HttpError(502, 'mailFailed', 'the code could not be sent');
      });
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/email/verify',
    {
      config: {rateLimit: {max: 60, timeWindow: '1 hour'}},
      schema: {
        summary: 'Signs in with a mailed code',
        body: Type.Object({
          email: Email,
          code: Type.String({pattern: `^[0-9]{${CODE_LENGTH}}$`}),
        }),
        response: {200: SignInSchema},
      },
    },
    async ({body}) => {
      const email = body.email.toLowerCase();
      await redeemEmailCode(app.database, app.secrets, email, body.code);
      return signIn(app.database, {
        provider: 'email',
        subject: email,
        displayName: email,
      });
    },
  );
};
