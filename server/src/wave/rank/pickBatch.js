import mean from 'lodash/mean.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { WAVE_BATCH_SIZE } from '../../../../protocol/wave.js';
import { CANDIDATES, DIVERSITY, DRIFT } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { generateCandidates } from './candidates.js';
import { dominantArtistBonus } from './diversity.js';
import { settingsFilter } from './filters.js';
import { longestRested, playableFilter, unusedFilter } from './rotation.js';
import { createScorer } from './scorer.js';
import { chooseTarget } from './target.js';

/** What leads up to the next `position`: the `recent` rows of this session and of the wave, the last of them still `queued`. */
function leadUp({ model, now }, sequence) {
  const inWave = sequence.slice(-DIVERSITY.recentTracks);
  const heard = model.sessionAt(now).plays.map(play => play.row);
  return {
    position: sequence.length,
    recent: [...heard.filter(row => !inWave.includes(row)), ...inWave],
    queued: takeRightWhile(
      inWave.slice(-WAVE_BATCH_SIZE),
      row => !heard.includes(row),
    ),
  };
}

/** Greedy re-ranking: the best of the `candidates` for one position after another, `count` times at most. */
function* bestFirst(request, { target, candidates, count }, sequence) {
  const isDrift = target.kind === 'drift';
  const end = sequence.length + count;
  const scorer = createScorer(request, target, candidates);
  const left = new Set(candidates);
  const fitting = new Set(candidates.filter(settingsFilter(request)));
  while (left.size > 0 && sequence.length < end) {
    const { scores, relevance, wantsNew } = scorer.scoreAfter(
      leadUp(request, sequence),
    );
    // What fits the settings plays out before the rest, so it has an end of its own.
    const ending = fitting.size > 0 ? fitting : left;
    const bonusOf = dominantArtistBonus(request.index, ending);
    let best = null;
    candidates.forEach((row, at) => {
      const score = scores[at] + bonusOf(row);
      if ((!best || score > best.score) && left.has(row)) {
        best = { row, at, score };
      }
    });
    left.delete(best.row);
    fitting.delete(best.row);
    const relevanceLift = relevance[best.at] - mean(relevance);
    yield { row: best.row, wantsNew, relevanceLift, isDrift };
  }
}

/** The wave up to the position `end`: the seed itself, what has not come up yet, then the longest rested. */
function* picksUntil(end, request, sequence) {
  const { seedRows, isAllowed } = request;
  const nextTarget = () =>
    chooseTarget(request, leadUp(request, sequence).recent);
  const seeds = sampleOf(seedRows, CANDIDATES.ofSeed, isAllowed);
  if (sequence.length === 0 && seeds.length > 0) {
    const opening = { target: nextTarget(), candidates: seeds, count: 1 };
    yield* bestFirst(request, opening, sequence);
  }
  while (sequence.length < end) {
    const target = nextTarget();
    const count = Math.min(
      end - sequence.length,
      target.kind === 'drift' ? DRIFT.tracksPerStyle : Infinity,
    );
    const isUnused = unusedFilter(request, sequence);
    const unused = generateCandidates(request, target, isUnused);
    const isRepeat = unused.length === 0;
    const candidates = isRepeat
      ? longestRested(request, sequence, count)
      : unused;
    if (candidates.length === 0) {
      return;
    }
    const stretch = { target, candidates, count };
    for (const pick of bestFirst(request, stretch, sequence)) {
      yield { ...pick, isRepeat };
    }
  }
}

/**
 * The picks that follow the rows `served` so far. There are none only if no track `isAllowed`. A request is
 * `{ index, model, settings, popularity, heldRows, isAllowed, seedRows, isOpening, startedAt, now, random }`.
 */
export function pickBatch(request, served) {
  const held = { ...request, isAllowed: playableFilter(request) };
  const end = served.length + WAVE_BATCH_SIZE;
  const sequence = [...served];
  const picks = [];
  for (const pick of picksUntil(end, held, sequence)) {
    sequence.push(pick.row);
    picks.push(pick);
  }
  return picks;
}
