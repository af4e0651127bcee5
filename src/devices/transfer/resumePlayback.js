import { nearItems } from '../../../protocol/devices.js';
import { lookUpTracks } from '../../library/libraryApi.js';
import { retryDelayMs } from '../../playback/retry.js';
import { unpackPlayback } from './packPlayback.js';

/** Resolves after the first attempt, and keeps trying if that failed. */
function fetchWholeQueue(listener, playback) {
  const { platform, api, player, signal } = listener;
  const { queueId } = player.state.get();
  const isWanted = () =>
    !signal.aborted && player.state.get().queueId === queueId;
  const ids = [...new Set(playback.items.map(item => item.trackId))];

  async function attempt(failures) {
    const answer =
      isWanted() && (await lookUpTracks(api, ids, signal).catch(() => null));
    if (answer && isWanted()) {
      player.completeQueue(unpackPlayback(playback, answer.tracks));
    } else if (isWanted()) {
      const delayMs = retryDelayMs(failures + 1, platform.random);
      platform.clock.after(delayMs, () => attempt(failures + 1));
    }
  }
  return attempt(0);
}

/**
 * Starts on the part of a queue whose tracks came with it, so that a long one sounds as soon as
 * a short one. Returns the function that fetches the rest, or null if it cannot be played.
 */
export function takeUp(listener, { playback, tracks }) {
  const items = nearItems(playback);
  const isWhole = items.length === playback.items.length;
  // A feed would take the end of the part for the end of the queue.
  const part = isWhole ? playback : { ...playback, items, feed: null };
  return listener.player.resumeFrom(unpackPlayback(part, tracks))
    ? () => (isWhole ? undefined : fetchWholeQueue(listener, playback))
    : null;
}
