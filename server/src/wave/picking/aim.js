import { drawEvenly, sampleOf } from '../chance.js';
import { chooseDrift } from './drift.js';

// Enough to follow the belief steadily.
const DRAWS = 24;
// The rest is left to what the listener finishes and skips.
const SEED = { weight: 0.75, tracks: 8 };

// Starting a new wave is a wish for change, so it half forgets the sitting.
function beliefFor({ taste, isOpening, now }) {
  const belief = taste.beliefAt(now);
  return isOpening
    ? taste.usualBelief().map((usual, at) => (usual + belief[at]) / 2)
    : belief;
}

const drawLeads = (request, totalWeight) =>
  drawEvenly(beliefFor(request), DRAWS, request.random()).map(
    ({ at, hits }) => ({
      slot: request.survey.anchors[at],
      weight: (totalWeight * hits) / DRAWS,
    }),
  );

function seedAim(request) {
  const seeds = sampleOf(request.seedSlots, SEED.tracks);
  return {
    kind: 'seed',
    leads: [
      ...seeds.map(slot => ({ slot, weight: SEED.weight / seeds.length })),
      ...drawLeads(request, 1 - SEED.weight),
    ],
  };
}

export const beliefAim = request => ({
  kind: 'belief',
  leads: drawLeads(request, 1),
});

/** What the wave looks for after the `recent` slots: music like the `leads`, whose weights add up to 1. */
export function aimAfter(request, recent) {
  if (request.seedSlots.length > 0) {
    return seedAim(request);
  }
  const isDrifting = !request.isOpening && request.taste.isAtEase(request.now);
  const slot = isDrifting ? chooseDrift(request, recent) : null;
  return slot === null
    ? beliefAim(request)
    : { kind: 'drift', leads: [{ slot, weight: 1 }] };
}
