import countBy from 'lodash/countBy.js';
import { DIVERSITY } from '../parameters.js';
import { hashToUnit } from '../probability.js';

const { hardArtistGap, softArtistGap, fatigue, sameSong } = DIVERSITY;

export function lengthPenalty({ tracks: { durationMs } }, row) {
  const { minMs, maxMs, penalty } = DIVERSITY.length;
  return durationMs[row] < minMs || durationMs[row] > maxMs ? penalty : 0;
}

export function repeatPenalty(history, row, now) {
  const ageMs = history.isPlayed(row) ? now - history.playedAt(row) : Infinity;
  const applies = ({ withinMs, onlyIfSkipped }) =>
    ageMs < withinMs && (!onlyIfSkipped || history.wasLastSkipped(row));
  return DIVERSITY.repeats.find(applies)?.penalty ?? 0;
}

/** The penalty of each artist lately heard or waiting in the queue, by id. */
function artistPenalties({ index, model, now }, recent) {
  const artistOf = row => index.tracks.artistId[row];
  const penalties = new Map();
  const add = (row, penalty) =>
    penalties.set(artistOf(row), (penalties.get(artistOf(row)) ?? 0) + penalty);

  const room = Math.ceil(index.artists.keys.length / 3);
  const shortest = Math.min(softArtistGap.tracks, room);
  recent.toReversed().forEach((row, age) => {
    const rest = shortest * (1 + softArtistGap.spread * hashToUnit(row));
    if (age < Math.round(rest)) {
      const isHard = age < Math.min(hardArtistGap.tracks, room);
      add(row, isHard ? hardArtistGap.penalty - age : softArtistGap.penalty);
    }
  });
  recent.slice(-1).forEach(row => add(row, DIVERSITY.backToBackPenalty));

  const { finishes, perFinish, perRepeat } = fatigue;
  const finished = model.sessionAt(now).rowsOf('finish').slice(-finishes);
  const repeats = finished.length - new Set(finished.map(artistOf)).size;
  finished.forEach(row => add(row, perFinish + perRepeat * repeats));
  return penalties;
}

/** Gives the penalty for more of a genre that has just played, as far as this listener likes variety. */
export function genrePenalty({ index, model }, recent) {
  const { mainGenre } = index.membership;
  const { tracks, free, penalty } = DIVERSITY.sameGenre;
  const codes = recent.slice(-tracks).map(row => mainGenre[row]);
  const counts = countBy(codes.filter(Boolean));
  const perTrack = penalty * model.calibration.variety();
  return row => perTrack * Math.max((counts[mainGenre[row]] ?? 0) - free, 0);
}

/** Gives the penalty for playing a track straight after the `recent` rows, queued ones included. */
export function spacingAfter(request, recent) {
  const { artistId, song } = request.index.tracks;
  const byArtist = artistPenalties(request, recent);
  const bySong = new Map(
    recent.map((row, at) => [
      song[row],
      sameSong.penalty + sameSong.extraIfLast / (recent.length - at),
    ]),
  );
  return row =>
    (byArtist.get(artistId[row]) ?? 0) + (bySong.get(song[row]) ?? 0);
}

/** Gives a bonus to an artist who holds half of the few rows `left`, which would otherwise bunch at the end. */
export function dominantArtistBonus({ tracks: { artistId } }, left) {
  const { lastTracks, bonus } = DIVERSITY.dominantArtist;
  if (left.size > lastTracks) {
    return () => 0;
  }
  const counts = countBy([...left], row => artistId[row]);
  return row => (2 * counts[artistId[row]] >= left.size ? bonus : 0);
}
