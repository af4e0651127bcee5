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

const liesNear = (span, wish) =>
  span.toSecond > wish.fromSecond - KEPT_AROUND_SECONDS &&
  span.fromSecond < wish.toSecond + KEPT_AROUND_SECONDS;

/** Holds the sound that is wished for, fetches what it lacks, and lets go of the rest. */
export function createTrackPool(platform) {
  const tracks = new Map();
  let wishes = [];
  let isFetching = false;

  function trackOf(item) {
    const key = keyOf(item);
    if (!tracks.has(key)) {
      const audio = createTrackAudio(item.source, platform);
      tracks.set(key, { audio, retryAt: 0 });
    }
    return tracks.get(key);
  }

  function stepTowards(wish) {
    const { audio } = wish.track;
    const missing = audio.fetchedUntil(wish.fromSecond);
    if (wish.decoded && !audio.isDecodedAt(wish.fromSecond)) {
      wish.decoded = false;
      return audio.decodeAt(wish.fromSecond, 'ahead');
    }
    return missing < wish.toSecond ? audio.fetchAt(missing, 'ahead') : null;
  }

  // A failure here is not reported: the voice that comes to need the sound meets it again.
  function nextStep() {
    for (const wish of wishes) {
      const step = wish.track.retryAt <= performance.now() && stepTowards(wish);
      if (step) {
        return step.catch(({ kind }) => {
          const waitMs = kind === 'network' ? RETRY_MS : Infinity;
          wish.track.retryAt = performance.now() + waitMs;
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

    fetchedUntilMs(item, positionMs) {
      const second = Math.floor(positionMs / 1000);
      const until = tracks.get(keyOf(item))?.audio.fetchedUntil(second) ?? 0;
      return Math.max(positionMs, until * 1000);
    },

    /** Takes `{ item, fromSecond, toSecond, decoded }` for all that is worth having, most urgent first. */
    wishFor(wanted) {
      wishes = wanted.map(wish => ({ ...wish, track: trackOf(wish.item) }));
      for (const [key, track] of tracks) {
        const own = wishes.filter(wish => wish.track === track);
        track.audio.dropUnless(span => own.some(wish => liesNear(span, wish)));
        if (own.length === 0) {
          tracks.delete(key);
        }
      }
      if (!isFetching) {
        fetchAhead();
      }
    },
  };
}
