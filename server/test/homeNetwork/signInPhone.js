import { setMaxListeners } from 'node:events';
import { createFakePlatform } from '../../../dev/fakes/fakePlatform.js';
import { platformBasics } from '../../../src/platform/basics.js';
import { createServices } from '../../../src/services.js';

// Node takes the many parts that wait for one sign-in's end for a leak.
setMaxListeners(100);

/** The app's services on a fake phone that keeps real time, signed in to a real server. */
export async function signInPhone({ url }, member, parts) {
  const { clock, fetch } = platformBasics;
  const { account } = createServices(
    createFakePlatform({ clock, fetch, ...parts }),
  );
  await account.restored;
  const session = (await member.get('/api/auth/session')).body;
  await account.signIn(url, () => ({ ...session, token: member.token }));
  return account.listener.get();
}
