import { fetchParty } from './partyApi.js';
import { createStore } from '../../storage/store.js';

const POLL_MS = 3000;

/**
 * The listener's party: undefined until known, and null without one. The socket keeps it
 * current; where that cannot connect, asking again and again does.
 */
export function createPartyState({
  platform,
  api,
  messages,
  reachability,
  signal,
}) {
  const state = createStore(undefined);
  let updates = 0;
  let latestUpdate = 0;
  let cancelPoll;

  /** Returns the function that takes in news, unless fresher news has come since. */
  function expectNews() {
    updates += 1;
    const own = updates;
    return ({ party }) => {
      if (own > latestUpdate && !signal.aborted) {
        latestUpdate = own;
        state.set(party);
      }
    };
  }

  /** Makes one of the calls of api/party.js. */
  const call = (request, ...given) => request(api, ...given).then(expectNews());

  async function poll() {
    if (reachability.online.get()) {
      await call(fetchParty).catch(() => undefined);
    }
    planPoll();
  }

  function planPoll() {
    cancelPoll?.();
    if (state.get() && !messages.connected.get() && !signal.aborted) {
      cancelPoll = platform.clock.after(POLL_MS, poll);
    }
  }

  const take = news => expectNews()(news);
  messages.on('party', take);
  state.subscribe(planPoll);
  const unsubscribe = messages.connected.subscribe(planPoll);
  signal.addEventListener('abort', () => {
    unsubscribe();
    cancelPoll?.();
  });
  return { state, call, take };
}
