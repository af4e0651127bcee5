import { createHosting, playsParty } from './hosting.js';
import * as requests from './partyApi.js';
import { createPartyState } from './partyState.js';

/** The party that the listener hosts or has joined. Whatever shows no toast of its own rejects on failure. */
export function createParty({
  platform,
  api,
  session,
  messages,
  reachability,
  player,
  remote,
  waveFeed,
  toasts,
  signal,
}) {
  const { online } = reachability;
  const party = createPartyState({ platform, api, messages, online, signal });
  const { state, call } = party;
  const hosting = createHosting({
    party,
    session,
    messages,
    online,
    player,
    waveFeed,
    signal,
  });
  let isLeaving = false;

  state.subscribe((now, before) => {
    if (!now) {
      toasts.withdraw('party:removed');
    }
    if (before && !now && !isLeaving) {
      toasts.show({ text: 'party:over' });
    }
  });

  /** A second tab is a remote for the one that has the party's music. */
  async function playUnlessElsewhere() {
    if (
      !remote.device.get() ||
      !playsParty(remote.player.state.get(), state.get())
    ) {
      await hosting.play();
    }
  }

  return {
    ...hosting,
    play: () => remote.whenKnown().then(playUnlessElsewhere),
    state,
    refresh: () => call(requests.fetchParty),
    join: code => call(requests.joinParty, code),
    end: () => call(requests.endParty),

    async host() {
      const isWanted = player.expectMusic();
      party.update(await requests.hostParty(api));
      if (isWanted()) {
        await playUnlessElsewhere();
      }
    },

    leave() {
      isLeaving = true;
      return call(requests.leaveParty).finally(() => {
        isLeaving = false;
      });
    },

    add: ({ id, title }) =>
      call(requests.addToParty, id).then(
        () => toasts.show({ text: 'party:added', values: { title } }),
        toasts.showFailure,
      ),
    /** The row goes at once. Going later, it could slide the next one under a finger that taps again. */
    remove({ id }) {
      const before = state.get();
      const queue = before.queue.filter(entry => entry.id !== id);
      state.merge({ queue });
      const removal = call(requests.removeFromParty, id);
      toasts.show({
        text: 'party:removed',
        values: { count: 1 },
        addsUp: true,
        undo: () =>
          removal
            .then(() => call(requests.restoreToParty, id))
            .catch(toasts.showFailure),
      });
      return removal.catch(error => {
        state.update(now => (now?.queue === queue ? before : now));
        toasts.showFailure(error);
      });
    },
    skip: track =>
      call(requests.skipAtParty, track.id).catch(toasts.showFailure),
  };
}
