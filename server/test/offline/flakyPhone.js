import { createFakePlatform } from '../../../dev/fakes/fakePlatform.js';
import { createServices } from '../../../src/services.js';

export const LINKS = ['good', 'down', 'losesAnswers'];

const never = () => new Promise(() => undefined);
const noAnswer = () => new TypeError('Network request failed');

/** The app's services on a fake phone, signed in to a real server over a link that can fail. */
export async function createFlakyPhone(serverUrl, member, clock) {
  const { keyValue, secrets } = createFakePlatform();
  let link = 'good';
  let life;
  let account;
  let resentEvents = 0;
  const listener = () => account.listener.get();

  async function start() {
    const ownLife = {};
    life = ownLife;
    // A killed app's request still reaches the server, but nobody hears the answer.
    async function fetchOverLink(url, options) {
      const isBatch = url.endsWith('/events');
      const losesAnswer = link === 'losesAnswers' && isBatch;
      if (link === 'down') {
        throw noAnswer();
      }
      const response = await fetch(url, options);
      const text = await response.text();
      resentEvents += isBatch ? JSON.parse(text).duplicates : 0;
      if (life !== ownLife) {
        return never();
      }
      if (losesAnswer) {
        throw noAnswer();
      }
      return new Response(text, response);
    }
    ({ account } = createServices(
      createFakePlatform({ clock, keyValue, secrets, fetch: fetchOverLink }),
    ));
    await account.restored;
  }

  async function setLink(chosen) {
    link = chosen;
    await listener().reachability.check();
  }

  await start();
  const session = (await member.get('/api/auth/session')).body;
  await account.signIn(serverUrl, () => ({ ...session, token: member.token }));

  return {
    listener,
    setLink,
    resentEvents: () => resentEvents,
    async killAndRestart() {
      listener().close();
      await start();
    },
    async land() {
      await listener().outbox.flush();
      await setLink('good');
      await listener().outbox.flush();
    },
  };
}
