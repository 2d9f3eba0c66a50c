// Release 1.0.0's page, as far as it deals with service workers. Never change it.
const { serviceWorker } = navigator;

async function register() {
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage('takeOver');
    await new Promise((resolve) => setTimeout(resolve, 5000));
  }
  await serviceWorker.register('/service-worker.js');
  const registration = await serviceWorker.ready;
  registration.active.postMessage('keepPack');
  await registration.update();
}

register().catch(() => {});
