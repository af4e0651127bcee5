import { createHosting } from './hosting.js';
import * as requests from './partyApi.js';
import { createPartyState } from './partyState.js';
import { takePart } from './takingPart.js';

/** The party that the listener hosts or has joined. Whatever shows no toast of its own rejects on failure. */
export function createParty({
  platform,
  api,
  storage,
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
    platform,
    storage,
    party,
    session,
    messages,
    online,
    player,
    remote,
    waveFeed,
    toasts,
    signal,
  });
  const actions = takePart({ party, toasts });
  let isLeaving = false;

  /** The host may have removed the listener, or they may have left on another device. */
  async function sayWhyItIsGone({ joinCode }) {
    const hasEnded = await requests
      .fetchHasEnded(api, joinCode)
      .catch(() => false);
    toasts.show({ text: hasEnded ? 'party:over' : 'party:noLongerThere' });
  }
  state.subscribe((now, before) => {
    if (before && !now && !isLeaving) {
      sayWhyItIsGone(before);
    }
  });

  return {
    ...actions,
    call,
    isHost: hosting.isHost,
    play: () => remote.whenKnown().then(hosting.play),
    join: code => call(requests.joinParty, code),
    end: () => call(requests.endParty),

    async host() {
      const isWanted = player.expectMusic();
      party.update(await requests.hostParty(api));
      if (isWanted()) {
        await hosting.play();
      }
    },

    leave() {
      isLeaving = true;
      return actions.leave().finally(() => {
        isLeaving = false;
      });
    },

    skip: track =>
      call(requests.skipAtParty, track.id).catch(toasts.showFailure),
  };
}
