import type {FastifyInstance} from 'fastify';
import {accountRoutes} from './account/routes';
import {authRoutes, type AuthOptions} from './auth/routes';
import {createBaseApp, type BaseAppOptions} from './baseApp';
import {createPremiumProofs} from './entitlements/premiumProof';
import {entitlementRoutes, type ReceiptVerifiers} from './entitlements/routes';
import {healthRoutes} from './health/routes';
import {syncRoutes} from './sync/routes';
import {telemetryRoutes} from './telemetry/routes';

export interface AppOptions extends BaseAppOptions {
  auth: AuthOptions;
  receiptVerifiers: ReceiptVerifiers;
}

/** The entry point hands in the clients of external services. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const app = await createBaseApp(options);
  app.register(healthRoutes);
  app.register(authRoutes, options.auth);
  app.register(accountRoutes, options.auth);
  app.register(syncRoutes);
  const premiumProofs = createPremiumProofs(
    app.secrets.deriveKey('premium proof'),
  );
  app.register(entitlementRoutes, {
    receiptVerifiers: options.receiptVerifiers,
    premiumProofs,
  });
  app.register(telemetryRoutes);
  return app;
}
