import type {FastifyInstance} from 'fastify';
import {accountRoutes} from './account/routes';
import {authRoutes, type AuthOptions} from './auth/routes';
import {createBaseApp, type BaseAppOptions} from './baseApp';
import {discogsRoutes} from './discogs/routes';
import {createPremiumProofs} from './entitlements/premiumProof';
import {entitlementRoutes, type ReceiptVerifiers} from './entitlements/routes';
import {healthRoutes} from './health/routes';
import {lookCloserRoutes} from './look-closer/routes';
import {mediaRoutes} from './media/routes';
import type {RecognitionOptions} from './naming/config';
import {namingRoutes} from './naming/routes';
import type {ProviderOptions} from './providers/config';
import {syncRoutes} from './sync/routes';
import {telemetryRoutes} from './telemetry/routes';

export interface AppOptions extends BaseAppOptions {
  auth: AuthOptions;
  providers: ProviderOptions;
  recognition: RecognitionOptions;
  receiptVerifiers: ReceiptVerifiers;
}

/** The entry point hands in the clients of external services. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const app = await createBaseApp(options);
  app.register(healthRoutes);
  app.register(authRoutes, options.auth);
  app.register(accountRoutes, options.auth);
  app.register(syncRoutes);
  app.register(discogsRoutes, options.providers);
  app.register(mediaRoutes, {
    ...options.providers,
    catalog: {
      getReleases: async releaseIds =>
        (await options.recognition.loadCatalog()).getReleases(releaseIds),
    },
  });
  const premiumProofs = createPremiumProofs(
    app.secrets.deriveKey('premium proof'),
  );
  app.register(entitlementRoutes, {
    receiptVerifiers: options.receiptVerifiers,
    premiumProofs,
  });
  app.register(namingRoutes, options.recognition);
  app.register(lookCloserRoutes, {
    recognition: options.recognition,
    requirePremium: premiumProofs.requirePremium,
  });
  app.register(telemetryRoutes);
  return app;
}
