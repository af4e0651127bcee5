import countBy from 'lodash/countBy.js';
import { DAY_MS } from '../taste/leaning.js';

// An artist rests hard for 3 tracks and softly for 10; less in a library with few artists.
const HARD_REST = { tracks: 3, penalty: 12 };
const SOFT_REST = { tracks: 10, penalty: 3 };
// Twice running is worst of all, even for an artist whose turn is urgent.
const BACK_TO_BACK_PENALTY = 25;
const URGENCY = 20;
// Each finish wears its artist a little, and more in a sitting that has been repeating artists.
const WEAR = { perFinish: 0.2, perRepeat: 0.08, finishes: 20 };
// For another copy of a song, and for the song itself once the library is used up.
const SAME_SONG = { penalty: 10, extraIfLast: 30 };
const JUST_PLAYED = { withinMs: DAY_MS / 4, penalty: 8 };
const LATELY_PLAYED = { withinMs: 3.75 * DAY_MS, penalty: 2 };
const LATELY_SKIPPED = { withinMs: 30 * DAY_MS, penalty: 1 };
// Skits and hour-long sets make poor radio.
const SONG_LENGTH = { minMs: 30_000, maxMs: 20 * 60_000, penalty: 4 };

export const lengthPenalty = durationMs =>
  durationMs < SONG_LENGTH.minMs || durationMs > SONG_LENGTH.maxMs
    ? SONG_LENGTH.penalty
    : 0;

/** The penalty of each artist lately heard or waiting in the queue, by id. */
function artistPenalties({ survey, taste, now }, recent) {
  const { artistId } = survey.catalogue.tracks;
  const room = Math.ceil(survey.artists.keys.length / 3);
  const hardTracks = Math.min(HARD_REST.tracks, room);
  const penalties = new Map();
  const add = (slot, penalty) =>
    penalties.set(
      artistId[slot],
      (penalties.get(artistId[slot]) ?? 0) + penalty,
    );

  recent
    .slice(-Math.min(SOFT_REST.tracks, room))
    .reverse()
    .forEach((slot, age) =>
      add(slot, age < hardTracks ? HARD_REST.penalty - age : SOFT_REST.penalty),
    );
  recent.slice(-1).forEach(slot => add(slot, BACK_TO_BACK_PENALTY));
  const finished = taste
    .sittingAt(now)
    .filter(play => play.kind === 'finish')
    .map(play => play.slot)
    .slice(-WEAR.finishes);
  const repeats =
    finished.length - new Set(finished.map(slot => artistId[slot])).size;
  finished.forEach(slot =>
    add(slot, WEAR.perFinish + WEAR.perRepeat * repeats),
  );
  return penalties;
}

function repeatPenalty(history, slot, now) {
  if (!history.isPlayed(slot)) {
    return 0;
  }
  const ageMs = now - history.playedAt(slot);
  if (ageMs < JUST_PLAYED.withinMs) {
    return JUST_PLAYED.penalty;
  }
  if (ageMs < LATELY_PLAYED.withinMs) {
    return LATELY_PLAYED.penalty;
  }
  return ageMs < LATELY_SKIPPED.withinMs && history.wasLastSkipped(slot)
    ? LATELY_SKIPPED.penalty
    : 0;
}

/** The penalty, in log-odds, for playing a track anywhere in the wave. */
export const restPenalty = ({ survey, taste, now }, slot) =>
  repeatPenalty(taste.history, slot, now) +
  lengthPenalty(survey.catalogue.tracks.durationMs[slot]);

/** Gives the penalty for playing a track straight after the `recent` slots, queued ones included. */
export function createSpacing(request, recent) {
  const { artistId, song } = request.survey.catalogue.tracks;
  const byArtist = artistPenalties(request, recent);
  const bySong = new Map(
    recent.map((slot, at) => [
      song[slot],
      SAME_SONG.penalty + SAME_SONG.extraIfLast / (recent.length - at),
    ]),
  );
  return slot =>
    (byArtist.get(artistId[slot]) ?? 0) + (bySong.get(song[slot]) ?? 0);
}

/** Gives a bonus to an artist who holds half of the slots `left`, which would otherwise bunch at the end. */
export function createUrgency({ catalogue }, left) {
  const { artistId } = catalogue.tracks;
  const counts = countBy(left, slot => artistId[slot]);
  return slot => (2 * counts[artistId[slot]] >= left.length ? URGENCY : 0);
}
