import { DAY_MS } from '../../../../protocol/calendar.js';
import { OFFLINE } from '../parameters.js';
import { hashToUnit, sigmoid } from '../probability.js';
import { generateCandidates } from './candidates.js';
import { lengthPenalty } from './diversity.js';
import { createScorer } from './scorer.js';
import { intentTarget } from './target.js';

const bestFirst = (one, other) => other.priority - one.priority;

/** `size` tracks for the days ahead, as `{ row, score }`, ordered so that any first few are varied too. */
export function pickOffline(today, size) {
  // By tomorrow the session is over, and only lasting taste counts.
  // Without randomness, a refresh downloads only what taste has changed.
  const request = { ...today, now: today.now + DAY_MS, random: () => 0.5 };
  const { id, artistId } = request.index.tracks;
  const target = intentTarget(request);
  const candidates = generateCandidates(request, target, request.isAllowed);
  const logOdds = createScorer(request, target, candidates).predict();
  const picks = candidates.map((row, at) => ({
    row,
    score: sigmoid(logOdds[at]),
    priority:
      logOdds[at] +
      OFFLINE.noise * hashToUnit(id[row]) -
      lengthPenalty(request.index, row),
  }));

  const artistCounts = new Map();
  for (const pick of picks.sort(bestFirst)) {
    const earlier = artistCounts.get(artistId[pick.row]) ?? 0;
    artistCounts.set(artistId[pick.row], earlier + 1);
    pick.priority -= earlier * OFFLINE.artistRepeatPenalty;
  }
  return picks.sort(bestFirst).slice(0, size);
}
