import mean from 'lodash/mean.js';
import { WAVE_BATCH_SIZE } from '../../../../protocol/wave.js';
import { CANDIDATES, DIVERSITY, DRIFT } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { generateCandidates } from './candidates.js';
import { dominantArtistBonus } from './diversity.js';
import { settingsFilter } from './filters.js';
import { createScorer } from './scorer.js';
import { chooseTarget } from './target.js';

/** Passes the tracks that have not played since the library was last used up. */
function unusedFilter({ model: { history }, startedAt, isAllowed }, sequence) {
  const round = new Set();
  for (const row of sequence) {
    if (round.has(row)) {
      round.clear();
    }
    round.add(row);
  }
  // A track may also have played by hand, offline, or while it was being given back.
  const heardFrom = round.size === sequence.length ? startedAt : Infinity;
  return row =>
    !round.has(row) && history.playedAt(row) < heardFrom && isAllowed(row);
}

/** The rows that come just before the next: those of this session, then the wave's own. */
function recentOf({ model, now }, sequence) {
  const inWave = sequence.slice(-DIVERSITY.recentTracks);
  const heard = model.sessionAt(now).plays.map(play => play.row);
  return [...heard.filter(row => !inWave.includes(row)), ...inWave];
}

/** Greedy re-ranking: the best of the `candidates` for one position after another, until they run out or a drift moves on. */
function* bestFirst(request, target, candidates, sequence) {
  const isDrift = target.kind === 'drift';
  const end = isDrift ? sequence.length + DRIFT.tracksPerStyle : Infinity;
  const scorer = createScorer(request, target, candidates);
  const left = new Set(candidates);
  const fitting = new Set(candidates.filter(settingsFilter(request)));
  while (left.size > 0 && sequence.length < end) {
    const position = sequence.length;
    const recent = recentOf(request, sequence);
    const { scores, relevance } = scorer.scoreAfter(recent, position);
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
    yield { row: best.row, position, relevanceLift, isDrift };
  }
}

/** The wave from here on: the seed itself, the rest of this round, then round after round. */
function* endlessPicks(request, sequence) {
  const { seedRows, isAllowed } = request;
  const nextTarget = () => chooseTarget(request, recentOf(request, sequence));
  const seeds = sampleOf(seedRows, CANDIDATES.ofSeed, isAllowed);
  if (sequence.length === 0 && seeds.length > 0) {
    yield bestFirst(request, nextTarget(), seeds, sequence).next().value;
  }
  for (;;) {
    const target = nextTarget();
    const among = filter => generateCandidates(request, target, filter);
    const unused = among(unusedFilter(request, sequence));
    const candidates = unused.length > 0 ? unused : among(isAllowed);
    if (candidates.length === 0) {
      return;
    }
    yield* bestFirst(request, target, candidates, sequence);
  }
}

/**
 * The picks that follow the rows `served` so far. There are none only if no track `isAllowed`. A request is
 * `{ index, model, settings, popularity, isAllowed, seedRows, isOpening, startedAt, now, random }`.
 */
export function pickBatch(request, served) {
  const sequence = [...served];
  const picks = [];
  for (const pick of endlessPicks(request, sequence)) {
    sequence.push(pick.row);
    if (picks.push(pick) === WAVE_BATCH_SIZE) {
      break;
    }
  }
  return picks;
}
