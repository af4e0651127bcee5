import { DEFAULT_WAVE_SETTINGS } from '../../../protocol/wave.js';
import { upcoming } from '../../playback/queue.js';
import { newFeedState } from '../../wave/waveFeed.js';
import { reportPlaying } from './partyApi.js';

const FILLER_SETTINGS = { ...DEFAULT_WAVE_SETTINGS, activity: 'party' };

export const playsParty = ({ context }, party) =>
  context?.kind === 'party' && context.id === party?.id;

const wasAdded = ({ id }, items = []) =>
  items.some(item => item.partyEntryId && item.track.id === id);

/** The host's wave, with nothing that would tie its plays to a wave or rename the queue. */
const createFiller = waveFeed => ({
  async more(before, options) {
    const { tracks, state } = await waveFeed.more(before, options);
    const unheard = tracks.filter(track => !wasAdded(track, options?.queued));
    return { tracks: unheard.length > 0 ? unheard : tracks, state };
  },
});

/** The leading entries of the queue as the player's items, but for those that it has reached. */
function itemsToLineUp({ queue, tracks }, reachedIds = []) {
  return queue
    .filter(({ id }) => !reachedIds.includes(id))
    .map(({ id, addedBy, track }) => ({
      partyEntryId: id,
      addedBy: addedBy.id,
      track: tracks.find(whole => whole.id === track.id),
    }))
    .filter(item => item.track);
}

/** On the device that hosts a party: plays its queue, and tells the server how far it has got. */
export function createHosting({
  party: { state, call },
  session,
  messages,
  online,
  player,
  waveFeed,
  signal,
}) {
  const filler = createFiller(waveFeed);
  let reportedItem = null;
  let lastReport = Promise.resolve();
  // With nothing at all to play, the queue that the first added track is to replace.
  let idleQueueId = null;

  const isHost = party => party?.hostDeviceId === session.get().deviceId;

  /** One that fails is made again with the next news of the party or of the server. */
  function report(item, playedEntryIds) {
    const playing = {
      trackId: item.track.id,
      entryId: item.partyEntryId ?? null,
      playedEntryIds,
    };
    reportedItem = item;
    lastReport = lastReport
      .then(() => call(reportPlaying, playing))
      .catch(() => {
        reportedItem = null;
      });
  }

  /** Someone may add a track that the wave had already chosen for later. */
  function avoidRepeats() {
    const { queue } = player.state.get();
    const isRepeat = item =>
      !item.partyEntryId && wasAdded(item.track, queue.items);
    if (upcoming(queue).some(isRepeat)) {
      player.replaceFeedTail({ keepNext: false });
    }
  }

  function follow(party) {
    const { items, index, current, wantsSound } = player.state.get();
    const reachedIds = items
      .slice(0, index + 1)
      .map(item => item.partyEntryId)
      .filter(id => party.queue.some(entry => entry.id === id));
    player.lineUp(itemsToLineUp(party, reachedIds));
    avoidRepeats();
    // A second tab restores the same queue, paused and behind, and must not speak for it.
    if (current !== reportedItem && wantsSound && online.get()) {
      report(current, reachedIds);
    }
  }

  function keepInStep() {
    const party = state.get();
    const playerState = player.state.get();
    if (party === undefined || signal.aborted) {
      return;
    }
    if (isHost(party) && playsParty(playerState, party)) {
      follow(party);
    } else if (playerState.context?.kind === 'party') {
      player.stop();
    } else if (
      isHost(party) &&
      playerState.queueId === idleQueueId &&
      party.queue.length > 0
    ) {
      startMusic();
    }
  }

  async function startMusic() {
    const { id } = state.get();
    const isWanted = player.expectMusic();
    const fresh = { tracks: [], state: newFeedState(FILLER_SETTINGS) };
    const batch =
      state.get().queue.length > 0 ? fresh : await filler.more(fresh.state);
    if (state.get()?.id !== id || !isWanted()) {
      return;
    }
    const [{ track, ...itemFields } = {}] = itemsToLineUp(state.get());
    const tracks = track ? [track] : batch.tracks;
    idleQueueId = player.state.get().queueId;
    player.playTracks(tracks, {
      itemFields,
      context: { kind: 'party', id },
      feed: { kind: 'party', state: batch.state },
    });
  }

  player.registerFeed('party', filler);
  state.subscribe(keepInStep);
  online.subscribe(keepInStep);
  player.state.subscribe((now, before) => {
    if (
      now.current !== before.current ||
      now.wantsSound !== before.wantsSound
    ) {
      // Once the player has finished the move that it is in the middle of.
      Promise.resolve().then(keepInStep);
    }
  });
  messages.on('partySkip', ({ trackId }) => {
    const { current, wantsSound } = player.state.get();
    const speaksForParty = wantsSound || current === reportedItem;
    if (speaksForParty && current?.track.id === trackId) {
      player.next();
    }
  });

  return {
    isHost,
    /** Carries on with the party's music, or starts it in place of whatever else is queued. */
    async play() {
      if (playsParty(player.state.get(), state.get())) {
        player.play();
      } else if (isHost(state.get())) {
        await startMusic();
      }
    },
  };
}
