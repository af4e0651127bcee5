import { DEFAULT_WAVE_SETTINGS } from '../../../../protocol/wave.js';
import { chanceFromLogOdds, luckOf } from '../chance.js';
import { DAY_MS } from '../taste/leaning.js';
import { beliefAim } from './aim.js';
import { gatherCandidates } from './candidates.js';
import { createRanking } from './ranking.js';
import { lengthPenalty } from './spacing.js';

const ARTIST_REPEAT_PENALTY = 0.5;
// Tastes other than the strongest should reach the device too.
const VARIETY = 3;

const bestFirst = (one, other) => other.merit - one.merit;

/** `size` tracks for the days ahead, as `{ slot, score }`, ordered so that any first few are varied too. */
export function chooseOffline(listening, size) {
  const tomorrow = {
    ...listening,
    settings: DEFAULT_WAVE_SETTINGS,
    // By tomorrow today's sitting is over, and only lasting taste counts.
    now: listening.now + DAY_MS,
    // Without chance, a refresh downloads only what taste has changed.
    random: () => 0.5,
  };
  const request = { ...tomorrow, aim: beliefAim(tomorrow) };
  const { id, artistId, durationMs } = request.survey.catalogue.tracks;
  const candidates = gatherCandidates(request, request.isAllowed);
  const logOdds = createRanking(request, candidates).guess();
  const choices = candidates.map((slot, at) => ({
    slot,
    score: chanceFromLogOdds(logOdds[at]),
    merit:
      logOdds[at] +
      VARIETY * luckOf(id[slot]) -
      lengthPenalty(durationMs[slot]),
  }));

  const artistCounts = new Map();
  for (const choice of choices.sort(bestFirst)) {
    const earlier = artistCounts.get(artistId[choice.slot]) ?? 0;
    artistCounts.set(artistId[choice.slot], earlier + 1);
    choice.merit -= earlier * ARTIST_REPEAT_PENALTY;
  }
  return choices.sort(bestFirst).slice(0, size);
}
