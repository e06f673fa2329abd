import type {FastifyInstance} from 'fastify';
import {createBaseApp, type BaseAppOptions} from './baseApp';
import {healthRoutes} from './health/routes';
import {syncRoutes} from './sync/routes';

export type AppOptions = BaseAppOptions;

/** The entry point hands in the clients of external services. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const app = await createBaseApp(options);
  app.register(healthRoutes);
  app.register(syncRoutes);
  return app;
}
