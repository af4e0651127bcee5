import sumBy from 'lodash/sumBy.js';
import takeRight from 'lodash/takeRight.js';
import { WAVE_BATCH_SIZE } from '../../protocol/wave.js';
import { misfit } from '../../protocol/waveFit.js';

const NEAR_MISS = 0.15;
const ARTIST_GAP = 3;
// A track rests until this share of the others has played. Any more would fix their order.
const RESTING_SHARE = 0.75;

/** The candidates that pass, or all of them where none does. */
function prefer(candidates, passes) {
  const passing = candidates.filter(passes);
  return passing.length > 0 ? passing : candidates;
}

function bestFitting(candidates, allowance) {
  const best = Math.min(...candidates.map(each => each.misfit));
  return candidates.filter(each => each.misfit <= best + allowance);
}

/** Hearing a fitting track again is better than hearing the opposite of the mood. */
function poolFor(candidates, settings) {
  const ranked = candidates
    .map(each => ({ ...each, misfit: misfit(each.feel, settings) }))
    .sort((first, second) => first.misfit - second.misfit);
  const limit = Math.max(
    NEAR_MISS,
    ranked.slice(0, WAVE_BATCH_SIZE).at(-1).misfit,
  );
  return ranked.filter(each => each.misfit <= limit);
}

function drawByScore(candidates, random) {
  let remaining = random() * sumBy(candidates, 'score');
  return (
    candidates.find(({ score }) => (remaining -= score) < 0) ?? candidates[0]
  );
}

function pickNext(pool, heard, random) {
  const notAmong = tracks => {
    const ids = new Set(tracks.map(({ id }) => id));
    return ({ track }) => !ids.has(track.id);
  };
  const resting = takeRight(heard, Math.floor(pool.length * RESTING_SHARE));
  let candidates = bestFitting(prefer(pool, notAmong(resting)), NEAR_MISS);
  for (const { artistId } of takeRight(heard, ARTIST_GAP).reverse()) {
    candidates = prefer(candidates, ({ track }) => track.artistId !== artistId);
  }
  candidates = prefer(candidates, notAmong(heard));
  return drawByScore(bestFitting(candidates, 0), random).track;
}

/**
 * Draws `count` tracks from `candidates` (`{ track, score, feel }`) to follow the
 * `recent` ones: those that fit `settings` first, artists apart, by the weight of their scores.
 */
export function pickOffline(candidates, { settings, count, recent, random }) {
  if (candidates.length === 0) {
    return [];
  }
  const pool = poolFor(candidates, settings);
  const heard = [...recent];
  for (let drawn = 0; drawn < count; drawn += 1) {
    heard.push(pickNext(pool, heard, random));
  }
  return heard.slice(recent.length);
}
