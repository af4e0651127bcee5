import { nearItems } from '../../../protocol/devices.js';
import { lookUpTracks } from '../../library/libraryApi.js';
import { retryDelayMs } from '../../playback/retry.js';
import { unpackPlayback } from './packPlayback.js';

const cameWhole = playback =>
  nearItems(playback).length === playback.items.length;

/** Starts on the tracks that came with a queue, so that a long one sounds as soon as a short one. False if it cannot be played. */
export function resumePlayback(player, playback, tracks) {
  // A feed would take the end of the part for the end of the queue.
  const part = cameWhole(playback)
    ? playback
    : { ...playback, items: nearItems(playback), feed: null };
  return player.resumeFrom(unpackPlayback(part, tracks));
}

/** Fetches the other tracks, if there are any. Resolves after the first attempt, and keeps trying if that failed. */
export function completeQueue(playback, { platform, api, player, signal }) {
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
  return cameWhole(playback) ? undefined : attempt(0);
}
