import { sweepAudio } from './audio/releaseAudio';
import type { Backend } from './Backend';
import { eraseDeleted } from './database/openDatabase';
import { MINUTE_MS } from './time';

const INTERVAL_MS = 15 * MINUTE_MS;

async function tidy(backend: Backend): Promise<void> {
  const { db } = backend;
  await db.deleteFrom('rateLimits').where('endsAt', '<', backend.now().toISOString()).execute();
  // better-auth dates these by the system's clock.
  for (const table of ['verification', 'oauthAccessToken', 'oauthRefreshToken', 'session'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', new Date().toISOString()).execute();
  }
  await sweepAudio(backend);
  await eraseDeleted(backend);
}

/** Clears what has expired, now and every so often. Replicas may all do so at once. Gives a way to stop. */
export function startHousekeeping(backend: Backend): () => Promise<void> {
  const run = () => tidy(backend).catch((err) => backend.log.error({ err }, 'housekeeping failed'));
  let running = run();
  const timer = setInterval(() => (running = running.then(run)), INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
