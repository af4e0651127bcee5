import { prefetchBytes } from './streams.js';

/** Ten minutes without a network, what overlaps cut from them, and time to notice that it is back. */
export const PREFETCH_MS = 15 * 60_000;
export const PREFETCH_MAX_BYTES = 300_000_000;
/** A longer track is streamed, so that skipping it wastes no more than was heard. */
const LONGEST_TRACK_MS = 20 * 60_000;
/** Right after a start or a skip, the listener and the wave may both change what follows. */
const SETTLE_MS = 10_000;
/** Until a stream is this far ahead, it has the connection to itself. */
const STREAM_LEAD_MS = 10_000;
const END_TOLERANCE_MS = 1000;

const isWhollyBuffered = ({ audio, item, bufferedMs }) =>
  audio.isLocal || bufferedMs >= item.durationMs - END_TOLERANCE_MS;

/** True while a stream waits for the network, which a prefetch must then give up. */
export const isStarved = play =>
  !play.audio.isLocal && ['loading', 'buffering'].includes(play.state);

/** The items that may have a file, most urgent first, as many as the space allows. */
export function itemsToKeep({ current, next, later }) {
  if (!current) {
    return [];
  }
  const coming = next ? [next.item, ...later] : [];
  // The current item names the quality of the network on which it began.
  const { quality } = (next ?? current).item.source;
  const playing = {
    ...current.item,
    source: { ...current.item.source, quality },
  };
  let bytes = 0;
  return [playing, ...coming]
    .filter(item => !item.source.localFiles)
    .filter(item => item.durationMs <= LONGEST_TRACK_MS)
    .filter(item => (bytes += prefetchBytes(item)) <= PREFETCH_MAX_BYTES);
}

/** Whether the fetch of one of those items may begin now. */
export function isDue(item, { current, next, loadedAt }, nowMs) {
  const hasLead =
    isWhollyBuffered(current) ||
    current.bufferedMs - current.positionMs >= STREAM_LEAD_MS;
  if (current.state !== 'playing' || current.isOver || !hasLead) {
    return false;
  }
  const isNeeded = item.key !== current.item.key || !isWhollyBuffered(current);
  return item === next?.item || (isNeeded && nowMs - loadedAt >= SETTLE_MS);
}
