import { DRIFT, TARGET } from '../parameters.js';
import { drawWeighted, sampleOf } from '../probability.js';

const { posteriorDraws, seedWeight, seedTracks } = TARGET;

/** Anchors drawn from the listener's intent and their own sense of the mood, weighing `share` in all. */
export function intentTarget(request, share = 1) {
  const { model, settings, isOpening, now, random } = request;
  const posterior = model.posteriorAt(now);
  // Someone who starts a new wave may want a change, so it half forgets the session.
  const wanted = isOpening
    ? model.prior().map((prior, at) => (prior + posterior[at]) / 2)
    : posterior;
  const { leaningOf } = model.ownMood(settings.mood);
  const weights = wanted.map(
    (weight, at) => weight * Math.exp(leaningOf(model.anchors[at], now)),
  );
  const exemplars = drawWeighted(weights, posteriorDraws, random()).map(
    ({ at, hits }) => ({
      row: model.anchors[at],
      weight: (share * hits) / posteriorDraws,
    }),
  );
  return { kind: 'intent', exemplars };
}

function seedTarget(request) {
  const seeds = sampleOf(request.seedRows, seedTracks);
  const exemplars = [
    ...seeds.map(row => ({ row, weight: seedWeight / seeds.length })),
    ...intentTarget(request, 1 - seedWeight).exemplars,
  ];
  return { kind: 'seed', exemplars };
}

/**
 * One anchor from the prior, unlike the `recent` rows, if any may play. Someone who finishes
 * everything confirms any posterior, which would keep them in one genre for hours.
 */
function driftTarget(request, recent) {
  const { index, model, settings, isAllowed, now, random } = request;
  const { similarity, embeddings, has } = index;
  const fits = index.feels.filter(settings);
  const behind = recent.filter(has).slice(-DRIFT.recentAvoided);
  const skipped = model.sessionAt(now).rowsOf('skip').filter(has);
  const avoided = [...behind, ...skipped.slice(-DRIFT.skipsAvoided)];
  const nearness = anchor => embeddings.cosine(anchor, behind.at(-1) ?? anchor);
  const weightOf = anchor =>
    fits(anchor) && isAllowed(anchor)
      ? similarity.likelihoodOfSkipping(anchor, avoided) *
        Math.exp(DRIFT.soundWeight * nearness(anchor))
      : 0;
  const weights = model
    .prior()
    .map((prior, at) => prior * weightOf(model.anchors[at]));
  const [drawn] = drawWeighted(weights, 1, random());
  const row = model.anchors[drawn?.at];
  return drawn && { kind: 'drift', exemplars: [{ row, weight: 1 }] };
}

/** What the wave looks for after the `recent` rows: music like the `exemplars`, whose weights add up to 1. */
export function chooseTarget(request, recent) {
  const { model, seedRows, isOpening, now } = request;
  if (seedRows.length > 0) {
    return seedTarget(request);
  }
  const isDrifting = !isOpening && model.sessionAt(now).isPassive();
  return (isDrifting && driftTarget(request, recent)) || intentTarget(request);
}
