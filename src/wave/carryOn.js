import findLast from 'lodash/findLast.js';
import isEqual from 'lodash/isEqual.js';
import { DEFAULT_WAVE_SETTINGS, SEED_TRACKS_MAX } from '../../protocol/wave.js';
import { awaitsNewOrder } from '../playback/pagedFeed.js';
import { isEndless } from '../playback/playerState.js';
import { isWavePick } from '../playback/linedUpWave.js';
import { newFeedState } from './waveFeed.js';
import { waveContext } from './waveLabels.js';

const isOwn = item => !isWavePick(item);

/** What keeps a wave from carrying on after this queue, if anything does. */
export function carryOnObstacle({ repeat, items }, sleepTimer) {
  if (repeat !== 'off') {
    return 'repeat';
  }
  if (sleepTimer?.endOfTrack) {
    return 'sleep';
  }
  return findLast(items, isOwn)?.track.spoken ? 'spoken' : null;
}

function seedOf({ items, context }) {
  const tracks = items
    .filter(isOwn)
    .slice(-SEED_TRACKS_MAX)
    .map(item => item.track);
  return {
    kind: 'queue',
    trackIds: tracks.map(track => track.id),
    name: context.name ?? tracks.at(-1)?.title,
  };
}

export function lineUpWave(player) {
  const state = newFeedState(DEFAULT_WAVE_SETTINGS, seedOf(player.state.get()));
  player.setLinedUpWave({ kind: 'wave', state }, waveContext(state));
}

/** While the listener wants it, keeps a wave lined up behind any queue whose end is known. */
export function carryOnWithWave({ player }) {
  const isWanted = now =>
    now.carriesOn &&
    now.current &&
    !isEndless(now.context) &&
    !carryOnObstacle(now, player.sleep.state.get());

  function lineUp() {
    const now = player.state.get();
    if (!isWanted(now)) {
      return;
    }
    const { feed, items, hasMore } = now;
    // Until the wave has picked, its seed follows the queue.
    const isDue = feed?.linedUp
      ? items.every(isOwn) && !isEqual(seedOf(now), feed.state.seed)
      : !hasMore && !awaitsNewOrder(now);
    if (isDue) {
      lineUpWave(player);
    }
  }

  function reconsider() {
    const now = player.state.get();
    if (isWanted(now)) {
      // The queue's own feed reacts to the change first.
      Promise.resolve().then(lineUp);
    } else if (now.feed?.linedUp) {
      player.dropLinedUpWave();
    }
  }
  player.state.subscribe(reconsider);
  player.sleep.state.subscribe(reconsider);
  reconsider();
}
