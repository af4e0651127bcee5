import { DAY_MS, createLeaning } from './leaning.js';

const LIFE_DAYS = {
  sitting: 0.06,
  week: 5,
  fortnight: 14,
  season: 200,
  years: 3000,
};

const LIKED = { track: 0.6, album: 0.25, artist: 0.15 };

const doublings = (amount, most) =>
  Math.min(most, Math.ceil(Math.log2(1 + Math.max(amount, 0))));

/** Everything that a listener can lean for or against. `run` is their current run of finishes or skips. */
export function createLeanings({ tracks }, history, run) {
  const leaning = (keyOf, variance, life) =>
    createLeaning({ keyOf, variance, lifeDays: LIFE_DAYS[life] });
  const track = slot => slot;
  const album = slot => tracks.albumId[slot];
  const artist = slot => tracks.artistId[slot];
  const anything = () => 0;
  const runSoFar = () =>
    2 * doublings(run.length, 6) + Number(run.kind === 'skip');

  // How long ago the track was played, and how that went: some people want repeats, some do not.
  function lastPlay(slot, day) {
    if (!history.isPlayed(slot)) {
      return 0;
    }
    const age = Math.ceil(
      doublings(day - history.playedAt(slot) / DAY_MS, 10) / 2,
    );
    return 1 + 2 * age + Number(history.wasLastSkipped(slot));
  }

  // Music met in the same season of life rises and falls together.
  const firstHeard = slot =>
    Math.ceil(history.firstPlayedAt(slot) / DAY_MS / LIFE_DAYS.season);

  return {
    track: [leaning(track, 1.5, 'years'), leaning(track, 0.5, 'week')],
    album: [leaning(album, 0.2, 'years'), leaning(album, 1.2, 'sitting')],
    artist: [
      leaning(artist, 0.3, 'years'),
      leaning(artist, 0.2, 'fortnight'),
      leaning(artist, 0.3, 'sitting'),
    ],
    acquaintance: [
      leaning(lastPlay, 0.04, 'season'),
      leaning(firstHeard, 0.05, 'years'),
    ],
    // These take the blame for runs of skips and restless days, and never rank a track.
    restlessness: [
      leaning(runSoFar, 0.3, 'years'),
      leaning(anything, 0.3, 'years'),
      leaning(anything, 0.5, 'sitting'),
    ],
  };
}

/** What the likes that hold add to a track's log-odds. It is counted and not learnt, so an unlike undoes it at once. */
export const likingFor = ({ tracks }, history, slot) =>
  (history.likedAt.has(slot) ? LIKED.track : 0) +
  LIKED.album * Math.log2(1 + history.albumLikes.of(tracks.albumId[slot])) +
  LIKED.artist * Math.log2(1 + history.artistLikes.of(tracks.artistId[slot]));
