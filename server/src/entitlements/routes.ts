import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {eq, lt, sql} from 'drizzle-orm';
import {Type} from 'typebox';
import {createNullable, NullableInteger} from '../commonSchemas';
import {DAY_MS} from '../durations';
import {HttpError} from '../errors';
import {addPeriodicTask} from '../periodicTask';
import type {PremiumProofs} from './premiumProof';
import {replacedSubscriptions} from './schema';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type Subscription,
} from './subscription';

/** Also the longest that a proof outlives a refund. */
const PROOF_LIFETIME_MS = DAY_MS;
const STORE_TIMEOUT_MS = 15_000;
/** Longer than any replaced subscription still had to run. */
const REPLACED_RETENTION_DAYS = 400;

const VerificationRequest = Type.Object(
  {
    store: Type.Enum(['apple', 'google']),
    receipt: Type.String({
      minLength: 1,
      maxLength: 16_384,
      description: "Apple's signed transaction or Google's purchase token.",
    }),
  },
  {additionalProperties: false},
);

const Verification = Type.Object({
  premium: Type.Boolean(),
  plan: createNullable(Type.Enum(['monthly', 'yearly'])),
  expiresAt: NullableInteger,
  inTrial: Type.Boolean(),
  proof: Type.Union([Type.String(), Type.Null()], {
    description: 'Valid for 24 hours, or until `expiresAt` if that is sooner.',
  }),
});

const NO_ENTITLEMENT = {
  premium: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  proof: null,
};

export type ReceiptVerifiers = Record<'apple' | 'google', ReceiptVerifier>;

interface EntitlementRoutesOptions {
  receiptVerifiers: ReceiptVerifiers;
  premiumProofs: PremiumProofs;
}

/** Apple's client has no timeout of its own. */
async function rejectAfterTimeout(): Promise<never> {
  await sleep(STORE_TIMEOUT_MS, undefined, {ref: false});
  throw new Error(`the store did not reply within ${STORE_TIMEOUT_MS} ms`);
}

export const entitlementRoutes: FastifyPluginAsyncTypebox<
  EntitlementRoutesOptions
> = async (app, {receiptVerifiers, premiumProofs}) => {
  const {database, secrets} = app;

  async function verifyReceipt(store: keyof ReceiptVerifiers, receipt: string) {
    try {
      return await Promise.race([
        receiptVerifiers[store](receipt),
        rejectAfterTimeout(),
      ]);
    } catch (error) {
      if (error instanceof InvalidReceiptError) {
        throw error;
      }
      app.log.error({err: error, store}, 'receipt verification failed');
      throw new HttpError(
        503,
        'storeUnavailable',
        `store ${store} is unavailable`,
      );
    }
  }

  async function recordReplacement({replacedId}: Subscription) {
    if (replacedId !== undefined) {
      await database
        .insert(replacedSubscriptions)
        .values({idDigest: secrets.getDigest(replacedId)})
        .onConflictDoNothing();
    }
  }

  async function isReplaced({id}: Subscription) {
    const rowCount = await database.$count(
      replacedSubscriptions,
      eq(replacedSubscriptions.idDigest, secrets.getDigest(id)),
    );
    return rowCount > 0;
  }

  app.post(
    '/entitlements/verify',
    {
      config: {rateLimit: {max: 30, timeWindow: '1 minute'}},
      schema: {
        summary: 'Checks a receipt with its store and returns a Premium proof',
        body: VerificationRequest,
        response: {200: Verification},
      },
    },
    async ({body: {store, receipt}}) => {
      const subscription = await verifyReceipt(store, receipt);
      if (subscription === null || subscription.expiresAt <= Date.now()) {
        return NO_ENTITLEMENT;
      }
      await recordReplacement(subscription);
      if (await isReplaced(subscription)) {
        return NO_ENTITLEMENT;
      }
      const {id, plan, expiresAt, inTrial} = subscription;
      const proof = await premiumProofs.signProof({
        subscriberId: secrets.getDigest(id),
        expiresAt: Math.min(expiresAt, Date.now() + PROOF_LIFETIME_MS),
      });
      return {premium: true, plan, expiresAt, inTrial, proof};
    },
  );

  addPeriodicTask(app, DAY_MS, () =>
    database
      .delete(replacedSubscriptions)
      .where(
        lt(
          replacedSubscriptions.replacedAt,
          sql`now() - make_interval(days => ${REPLACED_RETENTION_DAYS})`,
        ),
      ),
  );
};
