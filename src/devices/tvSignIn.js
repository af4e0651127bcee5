import { isUnreachable } from '../api/ApiError.js';
import { collectTvSession, requestTvCode } from './devicesApi.js';

const ASK_EVERY_MS = 1500;

/**
 * A way of signing in, for `account.signIn`: it passes one code after another
 * to `onCode` until a signed-in device approves one.
 */
export function byTvCode({ clock, name, onCode, signal }) {
  async function awaitAnswer(api, secret) {
    for (;;) {
      await new Promise(resolve => clock.after(ASK_EVERY_MS, resolve));
      const answer = await collectTvSession(api, secret, signal).catch(error =>
        // The code on the screen outlasts a restart of the server.
        isUnreachable(error) ? { state: 'waiting' } : Promise.reject(error),
      );
      if (answer.state !== 'waiting') {
        return answer;
      }
    }
  }

  return async function request(api) {
    const { code, secret } = await requestTvCode(api, name, signal);
    onCode(code);
    return (await awaitAnswer(api, secret)).session ?? request(api);
  };
}
