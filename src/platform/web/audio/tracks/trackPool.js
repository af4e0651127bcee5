import { createDecodedSpans } from './decodedSpans.js';
import { createTrackAudio } from './trackAudio.js';

const KEPT_AROUND_SECONDS = 60;
const RETRY_MS = 2000;

/** Items with the same key have the same bytes, as when a track repeats. */
const keyOf = ({ source }) =>
  JSON.stringify([
    source.url('/stream', {}).split('?')[0],
    source.format.sizeBytes,
    source.quality,
    source.serverConverts,
    source.localFiles?.[0],
  ]);

const liesNear = (span, prefetch) =>
  span.toSecond > prefetch.fromSecond - KEPT_AROUND_SECONDS &&
  span.fromSecond < prefetch.toSecond + KEPT_AROUND_SECONDS;

/** Holds the sound that is to be prefetched, fetches what it lacks, and lets go of the rest. */
export function createTrackPool(platform) {
  const tracks = new Map();
  const decodedSpans = createDecodedSpans();
  let prefetches = [];
  let isFetching = false;

  function trackOf(item) {
    const key = keyOf(item);
    if (!tracks.has(key)) {
      const audio = createTrackAudio(item.source, platform, decodedSpans);
      tracks.set(key, { audio, retryAt: 0 });
    }
    return tracks.get(key);
  }

  function stepTowards(prefetch) {
    const { audio } = prefetch.track;
    const missing = audio.fetchedUntil(prefetch.fromSecond);
    if (prefetch.decoded && !audio.keepDecodedAt(prefetch.fromSecond)) {
      prefetch.decoded = false;
      return audio.decodeAt(prefetch.fromSecond, 'ahead');
    }
    return missing < prefetch.toSecond ? audio.fetchAt(missing, 'ahead') : null;
  }

  // A failure here is not reported: the voice that comes to need the sound meets it again.
  function nextStep() {
    for (const prefetch of prefetches) {
      const step =
        prefetch.track.retryAt <= performance.now() && stepTowards(prefetch);
      if (step) {
        return step.catch(({ kind }) => {
          const waitMs = kind === 'network' ? RETRY_MS : Infinity;
          prefetch.track.retryAt = performance.now() + waitMs;
        });
      }
    }
    return null;
  }

  async function fetchAhead() {
    isFetching = true;
    for (let step = nextStep(); step; step = nextStep()) {
      await step;
    }
    isFetching = false;
  }

  return {
    audioOf(item) {
      const track = trackOf(item);
      track.audio.renewSource(item.source);
      track.retryAt = 0;
      return track.audio;
    },

    encodingOf: item => tracks.get(keyOf(item))?.audio.encoding(),

    fetchedUntilMs(item, positionMs) {
      const second = Math.floor(positionMs / 1000);
      const until = tracks.get(keyOf(item))?.audio.fetchedUntil(second) ?? 0;
      return item.source.localFiles
        ? Infinity
        : Math.max(positionMs, until * 1000);
    },

    /** Takes `{ item, fromSecond, toSecond, decoded }` for all that is worth having, most urgent first. */
    setPrefetches(wanted) {
      prefetches = wanted.map(prefetch => ({
        ...prefetch,
        track: trackOf(prefetch.item),
      }));
      for (const [key, track] of tracks) {
        const own = prefetches.filter(prefetch => prefetch.track === track);
        track.audio.dropUnless(span =>
          own.some(prefetch => liesNear(span, prefetch)),
        );
        if (own.length === 0) {
          track.audio.close();
          tracks.delete(key);
        }
      }
      if (!isFetching) {
        fetchAhead();
      }
    },
  };
}
