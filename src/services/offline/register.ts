// A script of its own in index.html, so that even a build which fails to start is replaced by the next one.
import { appUrl, hasOwnServer } from '../address/appUrl.web';
import { STATIC_HOST, TAKE_OVER } from './messages';

const TAKE_OVER_MS = 5000;
/** Covers, and the app's code that loads on demand. */
const KEPT_ON_USE = /\/(pack\/covers|_expo|assets|workers)\//;

/** Reloads into the new build if it takes charge before the first touch, and so never in the middle of a take. */
async function offerTakeOver(waiting: ServiceWorker): Promise<void> {
  const untouched = new AbortController();
  for (const touch of ['pointerdown', 'keydown']) addEventListener(touch, () => untouched.abort(), true);
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), {
    signal: untouched.signal,
  });
  waiting.postMessage(TAKE_OVER);
  // The old worker gives way only while it is idle, so it gets no work for now.
  await new Promise((resolve) => setTimeout(resolve, TAKE_OVER_MS));
}

/** Lets a first service worker see, and so keep, what the page fetched before it was there. */
function showWhatWasUsed(): void {
  for (const { name } of performance.getEntriesByType('resource')) {
    if (KEPT_ON_USE.test(name)) fetch(name, { cache: 'force-cache' }).catch(() => {});
  }
}

async function register(): Promise<void> {
  const { serviceWorker } = navigator;
  if (!serviceWorker.controller) serviceWorker.oncontrollerchange = showWhatWasUsed;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting) await offerTakeOver(waiting);
  const registration = await serviceWorker.register(
    appUrl(`service-worker.js${hasOwnServer() ? '' : STATIC_HOST}`),
  );
  await registration.update();
}

// It fails with no network, on a certificate that is not trusted, and in some private windows. The app runs anyway.
const tryToRegister = () => register().catch(() => {});
void tryToRegister();
addEventListener('online', () => navigator.serviceWorker?.controller || tryToRegister());
