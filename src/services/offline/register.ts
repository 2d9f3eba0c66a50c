// A script of its own in index.html, so that even a build which fails to start is replaced by the next one.
import { SERVICE_WORKER_URL, type OfflineRequest } from './messages';

const ask = (worker: ServiceWorker | null | undefined, request: OfflineRequest) =>
  worker?.postMessage(request);

const TAKE_OVER_MS = 5000;

/** Reloads into the new build if it takes charge before the first touch, and so never in the middle of a take. */
async function offerTakeOver(waiting: ServiceWorker): Promise<void> {
  const untouched = new AbortController();
  for (const touch of ['pointerdown', 'keydown']) addEventListener(touch, () => untouched.abort(), true);
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), {
    signal: untouched.signal,
  });
  ask(waiting, 'takeOver');
  // The old worker gives way only while it is idle, so it gets no work for now.
  await new Promise((resolve) => setTimeout(resolve, TAKE_OVER_MS));
}

async function register(): Promise<void> {
  const { serviceWorker } = navigator;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting) await offerTakeOver(waiting);

  await serviceWorker.register(SERVICE_WORKER_URL);
  const registration = await serviceWorker.ready;
  const keepPack = () => ask(registration.active, 'keepPack');
  keepPack();
  window.addEventListener('online', keepPack);
  await registration.update();
}

// It fails with no network, on a certificate that is not trusted, and in some private windows. The app runs anyway.
register().catch(() => {});
