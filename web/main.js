import { keepAppOnDevice } from '../src/platform/web/serviceWorker.js';
import { createWebPlatform } from '../src/platform/web/webPlatform.js';
import { startApp } from './startApp.jsx';

function start() {
  startApp(createWebPlatform());
  keepAppOnDevice();
}

// A TV keeps the browser that it was sold with. These are the newest built-ins that the app needs.
if (AbortSignal.prototype.throwIfAborted && Array.prototype.findLast) {
  start();
} else {
  import('./olderBrowsers.js').then(start);
}
