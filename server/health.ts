import { Hono } from 'hono';
import type { Backend } from './Backend';
import { forgetAttempts, tryAttempt, type Counter } from './rateLimit';

/** A database on a full disk, or a standby, still answers reads. */
async function checkWrites(backend: Backend): Promise<void> {
  const scratch: Counter = ['uploadByUser', 'the health check'];
  await tryAttempt(backend, scratch);
  await forgetAttempts(backend, [scratch]);
}

async function checkHealth(backend: Backend) {
  const passes = (check: Promise<unknown>) =>
    check.then(
      () => true,
      (err) => (backend.log.error({ err }, 'health check failed'), false),
    );
  const [database, storage] = await Promise.all([
    passes(checkWrites(backend)),
    passes(backend.store.check()),
  ]);
  return { database, storage };
}

export function healthRoutes(backend: Backend) {
  // Anyone may ask and the check writes, so those who ask together share one.
  let underWay: ReturnType<typeof checkHealth> | undefined;
  return new Hono().get('/health', async (c) => {
    const health = await (underWay ??= checkHealth(backend).finally(() => (underWay = undefined)));
    return c.json(health, health.database && health.storage ? 200 : 503);
  });
}
