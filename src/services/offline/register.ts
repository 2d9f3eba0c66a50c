// A script of its own in index.html, so that even a build which fails to start is replaced by the next one.
import { SERVICE_WORKER_URL, type OfflineRequest } from './messages';

const ask = (worker: ServiceWorker | null | undefined, request: OfflineRequest) =>
  worker?.postMessage(request);

async function register(): Promise<void> {
  const { serviceWorker } = navigator;
  // Only at the start of a visit, so that a new build never arrives in the middle of a take.
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting) serviceWorker.addEventListener('controllerchange', () => location.reload());
  ask(waiting, 'takeOver');

  await serviceWorker.register(SERVICE_WORKER_URL);
  const registration = await serviceWorker.ready;
  const keepPack = () => ask(registration.active, 'keepPack');
  keepPack();
  window.addEventListener('online', keepPack);
  await registration.update();
}

// It fails with no network, on a certificate that is not trusted, and in some private windows. The app runs anyway.
register().catch(() => {});
