import mean from 'lodash/mean.js';
import { WAVE_BATCH_SIZE } from '../../../../protocol/wave.js';
import { sampleOf } from '../chance.js';
import { aimAfter } from './aim.js';
import { gatherCandidates } from './candidates.js';
import { STRETCH_TRACKS } from './drift.js';
import { createRanking } from './ranking.js';
import { settingsTest } from './shaping.js';
import { createUrgency } from './spacing.js';

const RECENT_TRACKS = 100;
const ROUND_END_TRACKS = 100;
const SEED_CANDIDATES = 200;

/** A test for the tracks that have not played since the library was last used up. */
function unusedTest({ taste: { history }, startedAt, isAllowed }, line) {
  const round = new Set();
  for (const slot of line) {
    if (round.has(slot)) {
      round.clear();
    }
    round.add(slot);
  }
  // A track may also have played by hand, offline, or while it was being given back.
  const heardFrom = round.size === line.length ? startedAt : Infinity;
  return slot =>
    !round.has(slot) && history.playedAt(slot) < heardFrom && isAllowed(slot);
}

/** The slots that come just before the next: those of this sitting, then the wave's own. */
function recentOf({ taste, now }, line) {
  const inWave = line.slice(-RECENT_TRACKS);
  const heard = taste.sittingAt(now).map(play => play.slot);
  return [...heard.filter(slot => !inWave.includes(slot)), ...inWave];
}

/** Takes the best of `candidates` for one place after another, until they or a drift's stretch end. */
function* bestFirst(request, candidates, line) {
  const isDrift = request.aim.kind === 'drift';
  const end = isDrift ? line.length + STRETCH_TRACKS : Infinity;
  const ranking = createRanking(request, candidates);
  const left = new Set(candidates.keys());
  const fitting = new Set(candidates.filter(settingsTest(request)));
  while (left.size > 0 && line.length < end) {
    const recent = recentOf(request, line);
    const { scores, wanted } = ranking.scoreAfter(recent, line.length);
    // What fits the settings plays out before the rest, so it has an end of its own.
    if ((fitting.size || left.size) <= ROUND_END_TRACKS) {
      const urgencyOf = createUrgency(
        request.survey,
        fitting.size > 0 ? [...fitting] : [...left].map(at => candidates[at]),
      );
      left.forEach(at => (scores[at] += urgencyOf(candidates[at])));
    }
    let [best] = left;
    for (const at of left) {
      best = scores[at] > scores[best] ? at : best;
    }
    left.delete(best);
    fitting.delete(candidates[best]);
    yield {
      slot: candidates[best],
      place: line.length,
      aimLift: wanted[best] - mean(wanted),
      isDrift,
    };
  }
}

/** The wave from here on: the seed itself, the rest of this round, then round after round. */
function* endlessPicks(request, line) {
  const { seedSlots, isAllowed } = request;
  const aimed = () => ({
    ...request,
    aim: aimAfter(request, recentOf(request, line)),
  });
  const seeds = sampleOf(seedSlots, SEED_CANDIDATES, isAllowed);
  if (line.length === 0 && seeds.length > 0) {
    yield bestFirst(aimed(), seeds, line).next().value;
  }
  for (;;) {
    const stretch = aimed();
    const unused = gatherCandidates(stretch, unusedTest(request, line));
    const candidates =
      unused.length > 0 ? unused : gatherCandidates(stretch, isAllowed);
    if (candidates.length === 0) {
      return;
    }
    yield* bestFirst(stretch, candidates, line);
  }
}

/** The picks that follow the slots `handedOut`. There are none only if no track `isAllowed`. */
export function pickBatch(request, handedOut) {
  const line = [...handedOut];
  const picks = [];
  for (const pick of endlessPicks(request, line)) {
    line.push(pick.slot);
    if (picks.push(pick) === WAVE_BATCH_SIZE) {
      break;
    }
  }
  return picks;
}
