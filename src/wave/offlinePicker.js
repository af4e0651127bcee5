import dropWhile from 'lodash/dropWhile.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import takeRight from 'lodash/takeRight.js';
import { WAVE_BATCH_SIZE } from '../../protocol/wave.js';
import { activityMisfit, misfit } from '../../protocol/waveFit.js';
import { groupIntoWorks, movementComesAlong } from '../../protocol/works.js';

const NEAR_MISS = 0.15;
const NEARLY_AS_GENTLE = 0.05;
const ARTIST_GAP = 3;
// A track rests until this share of the others has played. Any more would fix their order.
const RESTING_SHARE = 0.75;

/** The pieces that pass, or all of them where none does. */
function prefer(pieces, passes) {
  const passing = pieces.filter(passes);
  return passing.length > 0 ? passing : pieces;
}

function bestFitting(pieces, allowance) {
  const best = minBy(pieces, 'misfit').misfit;
  return pieces.filter(piece => piece.misfit <= best + allowance);
}

/** What is drawn as one: a lone track, or the `tracks` of a work, for which its best-fitting movement stands. */
function pieceOf(movements, settings) {
  const best = minBy(
    movements.map(each => ({ ...each, misfit: misfit(each.feel, settings) })),
    'misfit',
  );
  const tracks = movements
    .filter(({ feel }) => movementComesAlong(feel, best.feel, settings))
    .map(({ track }) => track);
  return { ...best, tracks };
}

/** What is gentle enough for Sleep, or the nearest where nothing is. */
function gentlest(pieces) {
  const gapOf = ({ feel }) => activityMisfit(feel, 'sleep');
  const limit = Math.max(
    NEAR_MISS,
    gapOf(minBy(pieces, gapOf)) + NEARLY_AS_GENTLE,
  );
  return pieces.filter(piece => gapOf(piece) <= limit);
}

/** Hearing a fitting track again is better than hearing the opposite of the mood, and for a sleeper however few there are. */
function poolFor(candidates, settings) {
  const all = groupIntoWorks(candidates).map(work => pieceOf(work, settings));
  const ranked = sortBy(
    settings.activity === 'sleep' ? gentlest(all) : all,
    'misfit',
  );
  const limit = Math.max(
    NEAR_MISS,
    ranked.slice(0, WAVE_BATCH_SIZE).at(-1).misfit,
  );
  return ranked.filter(piece => piece.misfit <= limit);
}

/** The pieces that have rested longest, each with its last place among the `heard`, or -1. */
function rested(pool, heard) {
  const places = new Map(heard.map(({ id }, place) => [id, place]));
  const latestFirst = sortBy(
    pool.map(piece => ({
      ...piece,
      heardAt: Math.max(...piece.tracks.map(({ id }) => places.get(id) ?? -1)),
    })),
    piece => -piece.heardAt,
  );
  let resting = Math.floor(sumBy(pool, 'tracks.length') * RESTING_SHARE);
  return dropWhile(latestFirst, ({ heardAt, tracks }, at) => {
    const rests = heardAt >= 0 && resting > 0 && at < pool.length - 1;
    resting -= tracks.length;
    return rests;
  });
}

function drawByScore(pieces, random) {
  let remaining = random() * sumBy(pieces, 'score');
  return pieces.find(({ score }) => (remaining -= score) < 0) ?? pieces[0];
}

function nearFilter(seedTracks) {
  const artistIds = new Set(seedTracks.map(track => track.artistId));
  const genres = new Set(seedTracks.flatMap(track => track.genres));
  return ({ track }) =>
    artistIds.has(track.artistId) ||
    track.genres?.some(genre => genres.has(genre));
}

/**
 * Draws `count` tracks from `candidates` (`{ track, score, feel }`), or more to end a work, to follow the `recent`
 * ones: those that fit `settings` first, artists apart, near any `seedTracks`, by the weight of their scores.
 */
export function pickOffline(
  candidates,
  { settings, count, recent, seedTracks = [], random },
) {
  if (candidates.length === 0) {
    return [];
  }
  const pool = poolFor(candidates, settings);
  const isNearSeed = nearFilter(seedTracks);
  const heard = [...recent];
  while (heard.length < recent.length + count) {
    let pieces = bestFitting(rested(pool, heard), NEAR_MISS);
    pieces = prefer(pieces, ({ heardAt }) => heardAt < 0);
    for (const { artistId } of takeRight(heard, ARTIST_GAP).reverse()) {
      pieces = prefer(pieces, ({ track }) => track.artistId !== artistId);
    }
    pieces = prefer(pieces, isNearSeed);
    heard.push(...drawByScore(bestFitting(pieces, 0), random).tracks);
  }
  return heard.slice(recent.length);
}
