import uniq from 'lodash/uniq.js';
import { DAY_MS } from '../../../../protocol/calendar.js';
import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { EXPLAIN, RATING } from '../parameters.js';
import { characterOf } from '../rank/filters.js';
import { activityFilter, moodFilter } from '../rank/ownFit.js';

const WEEK_MS = 7 * DAY_MS;

const FILTERS = {
  mood: moodFilter,
  activity: activityFilter,
  character: request => characterOf(request).isInCharacter,
};

/** The names of the settings that a track does not fit. */
export const missedSettings = (request, row) =>
  Object.keys(FILTERS).filter(setting => !FILTERS[setting](request)(row));

export const similarAmong = ({ has, similarity }, row, others) =>
  others.filter(
    other => other !== row && has(other) && similarity.isSimilar(other, row),
  );

const counted = (kind, count, more) => count > 0 && { kind, count, ...more };

function nearLikes({ index, model, now }, row) {
  const { likedAt } = model.history;
  const similar = similarAmong(index, row, [...likedAt.keys()]);
  const lately = similar.filter(liked => now - likedAt.get(liked) < WEEK_MS);
  return (
    counted('nearRecentLikes', lately.length) ||
    counted('nearLikes', similar.length)
  );
}

function nearFinishes({ index, model, now }, row) {
  const rows = uniq(model.sessionAt(now).rowsOf('finish'));
  return counted('nearFinishes', similarAmong(index, row, rows).length);
}

function fits(request, row, { setting }) {
  const { index, settings } = request;
  const value = settings[setting];
  const forAnyone = { mood: 'any', activity: 'any', [setting]: value };
  const isOwn = !index.feels.filter(forAnyone)(row);
  const basis = isOwn ? 'listener' : index.feels.basisOf(row);
  const feel = index.feels.feelOf(row);
  return (
    value !== 'any' &&
    FILTERS[setting](request)(row) && {
      kind: 'fits',
      setting,
      value,
      basis,
      feel,
    }
  );
}

function misses(request, row, { setting }) {
  const isUnjudged =
    setting !== 'character' && request.index.feels.basisOf(row) === null;
  const kind = isUnjudged ? 'unjudged' : 'widened';
  const value = request.settings[setting];
  return !FILTERS[setting](request)(row) && { kind, setting, value };
}

function finished({ model: { history } }, row) {
  // An imported count may have no date.
  const finishedAt = history.finishedAt(row);
  const lastAt = finishedAt ? new Date(finishedAt).toISOString() : undefined;
  return counted('finished', history.finishesOf(row), { lastAt });
}

function rated({ model: { history } }, row) {
  const leaning = history.leanings.get(row);
  const stars = (RATING.neutral + leaning * RATING.span) / RATING_PER_STAR;
  return leaning > 0 && counted('rated', stars);
}

/** An album, artist or genre whose other tracks are finished often, and far more often than skipped. */
function stayedWith({ index, model: { history } }, row, { kind }) {
  const isGenre = kind === 'genre';
  const key = isGenre ? index.genresOf(row)[0] : index.tracks[`${kind}Id`][row];
  const tally = history.tallies[kind];
  const finishes = tally.finishes.of(key) - history.finishesOf(row);
  const skips = tally.skips.of(key);
  const { minFinishes, finishesPerSkip } = EXPLAIN.staying;
  return (
    finishes >= Math.max(minFinishes, finishesPerSkip * skips) &&
    counted(kind, finishes, isGenre && { name: index.genres.names[key] })
  );
}

const when = holds => (request, row, reason) => holds(request, row) && reason;

// Any other kind tells what the wave did, which stays true.
const CLAIMS = {
  nearRecentLikes: nearLikes,
  nearLikes,
  nearFinishes,
  fits,
  widened: misses,
  unjudged: misses,
  finished,
  rated,
  album: stayedWith,
  artist: stayedWith,
  genre: stayedWith,
  unheard: when(({ model }, row) => !model.history.isPlayed(row)),
  liked: when(({ model }, row) => model.history.likedAt.has(row)),
  likedAlbum: when(({ model }, row) => model.fondness.isLiked('album', row)),
  likedArtist: when(({ model }, row) => model.fondness.isLiked('artist', row)),
  popular: when(({ popularity }, row) => popularity?.isTop(row)),
};

/** Those of the `reasons` that hold for a track now, with their counts and dates as they are now. */
export const holding = (request, row, reasons) =>
  reasons
    .map(reason =>
      reason.kind in CLAIMS
        ? CLAIMS[reason.kind](request, row, reason)
        : reason,
    )
    .filter(Boolean);
