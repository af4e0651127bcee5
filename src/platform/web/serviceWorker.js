import { Workbox } from 'workbox-window';

/**
 * Lets the app open without its server, where the browser allows it: on https and localhost.
 * A new version is fetched in the background and waits for the next start, so it never cuts into music.
 */
export function keepAppOnDevice() {
  if (!navigator.serviceWorker) {
    return;
  }
  const worker = new Workbox(new URL('sw.js', document.baseURI).href);
  worker.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister) {
      worker.addEventListener('controlling', () => window.location.reload());
      worker.messageSkipWaiting();
    }
  });
  // Browsers refuse a worker in private windows and behind an untrusted certificate.
  worker.register().catch(error => console.warn(error));
}
