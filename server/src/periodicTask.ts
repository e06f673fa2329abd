import type {FastifyInstance} from 'fastify';

/**
 * Runs `task` while `app` listens: at once, then every `intervalMs`. Every
 * instance runs it, so it must be idempotent.
 */
export function addPeriodicTask(
  app: FastifyInstance,
  intervalMs: number,
  task: () => Promise<unknown>,
): void {
  let timer: NodeJS.Timeout | undefined;
  const runTask = () =>
    task().catch(error => app.log.error({err: error}, 'periodic task failed'));

  app.addHook('onListen', async () => {
    timer = setInterval(runTask, intervalMs);
    await runTask();
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
