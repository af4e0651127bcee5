import { PARTY_POLL_MS } from '../../../protocol/party.js';
import { onAbort } from '../../storage/events.js';
import { createStore } from '../../storage/store.js';
import { fetchParty } from './partyApi.js';

/**
 * The listener's party: undefined until known, and null without one. The socket keeps it
 * current; where that cannot connect, asking again and again does.
 */
export function createPartyState({ platform, api, messages, online, signal }) {
  const state = createStore(undefined);
  let updates = 0;
  let latestUpdate = 0;
  let cancelPoll;

  /** Returns the function that applies an update, unless a newer one has come since. */
  function expectUpdate() {
    updates += 1;
    const own = updates;
    return ({ party }) => {
      if (own > latestUpdate && !signal.aborted) {
        latestUpdate = own;
        state.set(party && { ...party, heardAt: platform.clock.now() });
      }
    };
  }

  /** Makes one of the calls of partyApi.js. */
  const call = (request, ...given) =>
    request(api, ...given).then(expectUpdate());

  async function poll() {
    if (online.get()) {
      await call(fetchParty).catch(() => undefined);
    }
    planPoll();
  }

  function planPoll() {
    cancelPoll?.();
    if (state.get() && !messages.connected.get() && !signal.aborted) {
      cancelPoll = platform.clock.after(PARTY_POLL_MS, poll);
    }
  }

  const update = message => expectUpdate()(message);
  messages.on('party', update);
  state.subscribe(planPoll);
  onAbort(signal, messages.connected.subscribe(planPoll), () => cancelPoll?.());
  return { state, call, update };
}
