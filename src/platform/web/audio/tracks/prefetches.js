import { canBeDecoded } from './deliveries.js';

// Two minutes without a network, and time to refill afterwards.
const RESERVE_SECONDS = 150;
const OPENING_SECONDS = 6;
// A file this small is fetched whole, so that no seek waits for the server.
const SMALL_FILE_BYTES = 12e6;

function prefetch(item, fromMs, seconds, decoded = false) {
  const fromSecond = Math.floor(fromMs / 1000);
  // A download needs no reserve.
  const wanted = item.source.localFiles ? OPENING_SECONDS : seconds;
  return { item, fromSecond, toSecond: fromSecond + wanted, decoded };
}

const opening = ({ item, fromMs }) =>
  prefetch(item, fromMs, OPENING_SECONDS, true);

const isSmall = ({ source }) =>
  source.quality === 'original' && source.format.sizeBytes <= SMALL_FILE_BYTES;

/** The reserve runs on through as many of the coming tracks as it takes. */
function reserve(stretches) {
  let missingSeconds = RESERVE_SECONDS;
  return stretches.flatMap(({ item, fromMs }) => {
    const prefetches =
      missingSeconds > 0 ? prefetch(item, fromMs, missingSeconds) : [];
    missingSeconds -= (item.durationMs - fromMs) / 1000;
    return prefetches;
  });
}

function whilePlaying({ item, positionMs, nextItem, fading, later, prepared }) {
  const coming = (nextItem ? [nextItem, ...later] : []).map(each => ({
    item: each,
    fromMs: 0,
  }));
  return [
    prefetch(item, positionMs, OPENING_SECONDS),
    ...(fading ? [prefetch(fading.item, fading.fromMs, 0)] : []),
    ...[...coming.slice(0, 1), ...prepared].map(opening),
    ...reserve([{ item, fromMs: positionMs }, ...coming]),
    ...(isSmall(item) ? [prefetch(item, 0, item.durationMs / 1000)] : []),
  ];
}

/** The sound that is worth having at hand, most urgent first. */
export function prefetchesFor(status) {
  const prefetches = status.item
    ? whilePlaying(status)
    : status.prepared.map(opening);
  return prefetches.filter(({ item }) => canBeDecoded(item));
}
