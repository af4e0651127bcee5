import { createWebPlatform } from '../src/platform/web/webPlatform.js';
import { startApp } from '../web/startApp.jsx';
import { createFakePushChannel } from './fakes/fakePushChannel.js';

const platform = createWebPlatform();
// The stand-in has no socket. In the console, `push.emitTransfer(tracks)` plays another device's part.
if (document.documentElement.dataset.server === 'stand-in') {
  window.push = platform.push = createFakePushChannel();
}
startApp(platform);
