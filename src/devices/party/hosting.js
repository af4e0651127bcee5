import { startListening } from '../../../protocol/listening.js';
import { DEFAULT_WAVE_SETTINGS } from '../../../protocol/wave.js';
import { toItems } from '../../playback/playerState.js';
import { EMPTY_QUEUE, insertItems, upcoming } from '../../playback/queue.js';
import { openSavedQueue } from '../../playback/saving/savedQueue.js';
import { newFeedState } from '../../wave/waveFeed.js';
import { createHostReports } from './hostReports.js';
import { positionAt } from './partyPosition.js';
import { playsParty, reachedEntryIds } from './playsParty.js';

const FILLER_SETTINGS = { ...DEFAULT_WAVE_SETTINGS, activity: 'party' };
/** A track with less than this left has been played. */
const WORTH_RESUMING_MS = 2000;

const wasAdded = ({ id }, items = []) =>
  items.some(item => item.partyEntryId && item.track.id === id);

/** The host's wave, with nothing that would tie its plays to a wave or rename the queue. */
const createFiller = waveFeed => ({
  async more(before, options) {
    const { tracks, state } = await waveFeed.more(before, options);
    const unheard = tracks.filter(track => !wasAdded(track, options?.queued));
    return {
      tracks: unheard.length > 0 ? unheard : tracks,
      // A party waits on without a wave, since someone may add a track.
      state: { ...state, isDry: false },
    };
  },
});

const asItems = (entries, { tracks }) =>
  entries
    .map(({ id, addedBy, track }) => ({
      ...(id && { partyEntryId: id, addedBy: addedBy?.id }),
      track: tracks.find(whole => whole.id === track.id),
    }))
    .filter(item => item.track);

/** The items to open with: the track that was playing, at its place, or else the first that waits. */
function openingOf(party, nowMs) {
  const [playing] = asItems(party.playing ? [party.playing] : [], party);
  const positionMs = playing && positionAt(party, nowMs);
  return positionMs < playing?.track.durationMs - WORTH_RESUMING_MS
    ? { items: [playing], positionMs }
    : { items: asItems(party.queue, party).slice(0, 1), positionMs: 0 };
}

/** On the device that hosts a party: plays its queue in place of the host's own, which comes back afterwards. */
export function createHosting({
  platform: { clock, createId, inCharge },
  storage,
  party: { state, call },
  session,
  messages,
  online,
  player,
  remote,
  waveFeed,
  toasts,
  signal,
}) {
  const filler = createFiller(waveFeed);
  const ownQueue = openSavedQueue(storage.scope('before-party'), createId);
  // With nothing at all to play, the queue that the first added track is to replace.
  let idleQueueId = null;

  const isHost = party => party?.hostDeviceId === session.get().deviceId;
  /** Another device that has the party's music is about to stop, since the party has moved here. */
  const isInOtherTab = () =>
    remote.device.get()?.isTab &&
    playsParty(remote.player.state.get(), state.get());
  const reportChanges = createHostReports({
    party: { state, call },
    isHost,
    clock,
    online,
    connected: messages.connected,
    player,
    signal,
  });

  /** Someone may add a track that the wave had already chosen for later. */
  function avoidRepeats() {
    const { queue } = player.state.get();
    const isRepeat = item =>
      !item.partyEntryId && wasAdded(item.track, queue.items);
    if (upcoming(queue).some(isRepeat)) {
      player.replaceFeedTail({ keepNext: false });
    }
  }

  function giveQueueBack() {
    player.stop();
    player.resumeFrom(ownQueue.load(), { play: false });
  }

  function keepInStep() {
    const party = state.get();
    const playerState = player.state.get();
    if (party === undefined || signal.aborted) {
      return;
    }
    if (isHost(party) && playsParty(playerState, party)) {
      const reachedIds = reachedEntryIds(playerState, party);
      const ahead = party.queue.filter(({ id }) => !reachedIds.includes(id));
      player.lineUp(asItems(ahead, party));
      avoidRepeats();
    } else if (playerState.context?.kind === 'party') {
      giveQueueBack();
    } else if (
      isHost(party) &&
      playerState.queueId === idleQueueId &&
      party.queue.length > 0
    ) {
      startMusic();
    }
    reportChanges();
  }

  async function startMusic({ isSkipping } = {}) {
    const context = { kind: 'party', id: state.get().id };
    const isWanted = player.expectMusic();
    const opening = () =>
      openingOf(
        { ...state.get(), ...(isSkipping && { playing: null }) },
        clock.now(),
      );
    const fresh = { tracks: [], state: newFeedState(FILLER_SETTINGS) };
    const batch =
      opening().items.length > 0 ? fresh : await filler.more(fresh.state);
    if (state.get()?.id !== context.id || !isHost(state.get()) || !isWanted()) {
      return;
    }
    const { items, positionMs } = opening();
    const tracks = items.length > 0 ? [items[0].track] : batch.tracks;
    idleQueueId = player.state.get().queueId;
    if (player.state.get().context?.kind !== 'party') {
      ownQueue.save(player.snapshot());
    }
    player.resumeFrom({
      ...insertItems(EMPTY_QUEUE, 0, toItems(tracks, context, items)),
      index: 0,
      context,
      feed: { kind: 'party', state: batch.state },
      repeat: 'off',
      positionMs,
      listening: startListening(),
    });
  }

  /** The party also counts as paused while the player holds other music in silence. */
  function skip({ trackId }) {
    const [party, now] = [state.get(), player.state.get()];
    if (isInOtherTab()) {
      return;
    }
    if (playsParty(now, party)) {
      if (now.current.track.id === trackId) {
        player.next();
      }
    } else if (
      party?.playing?.track.id === trackId &&
      !now.wantsSound &&
      inCharge.get()
    ) {
      startMusic({ isSkipping: true }).catch(toasts.showFailure);
    }
  }

  player.registerFeed('party', filler);
  state.subscribe(keepInStep);
  online.subscribe(keepInStep);
  player.state.subscribe((now, before) => {
    if (
      ['current', 'wantsSound', 'status'].some(
        name => now[name] !== before[name],
      )
    ) {
      // Once the player has finished the move that it is in the middle of.
      Promise.resolve().then(keepInStep);
    }
  });
  messages.on('partySkip', skip);

  return {
    isHost,
    /** Carries on with the party's music, or starts it in place of whatever else is queued. */
    async play() {
      if (isInOtherTab()) {
        return;
      }
      if (playsParty(player.state.get(), state.get())) {
        player.play();
      } else if (isHost(state.get())) {
        await startMusic();
      }
    },
  };
}
