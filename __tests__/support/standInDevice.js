import { timeoutManager } from '@tanstack/react-query';
import { setMaxListeners } from 'node:events';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { createFakePlatform } from '../../dev/fakes/fakePlatform.js';
import { createStandIn } from '../../dev/standIn/standIn.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { logIn } from '../../src/account/accountApi.js';
import { createServices } from '../../src/services.js';

// Node takes the many parts that wait for one sign-in's end for a leak.
setMaxListeners(100);

export const STAND_IN_URL = 'http://stand-in.test:4440';

/** Lets every promise that is ready run. */
export const settle = () => new Promise(resolve => setTimeout(resolve));

// The cache's five-minute clean-up timers must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (...timer) => setTimeout(...timer).unref(),
  setInterval: (...timer) => setInterval(...timer).unref(),
  clearTimeout,
  clearInterval,
});

const running = [];
afterEach(() =>
  running.splice(0).forEach(({ account }) => account.listener.get()?.close()),
);

/** Starts the app's services on a platform, or starts them again as after a kill. */
export async function launch(platform) {
  const services = createServices(platform);
  running.push(services);
  await services.account.restored;
  return services;
}

export async function signIn(
  { account },
  username = 'member',
  url = STAND_IN_URL,
) {
  await account.signIn(url, logIn, { username, password: TEST_PASSWORD });
  await settle();
  return account.listener.get();
}

/** A fake phone whose network leads to the stand-in server while it is connected. */
export function createStandInDevice(parts) {
  const clock = createFakeClock();
  const standIn = createStandIn(clock);
  const requests = [];
  const platform = createFakePlatform({
    clock,
    async fetch(url, options) {
      requests.push({ url, ...options });
      if (!platform.network.get().connected) {
        throw new TypeError('Network request failed');
      }
      return standIn.fetch(url, options);
    },
    ...parts,
  });
  return { platform, standIn, requests };
}
