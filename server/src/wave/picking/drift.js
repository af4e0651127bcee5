import { drawEvenly } from '../chance.js';

/** A drifting wave stays this long in one style. */
export const STRETCH_TRACKS = 5;

const TRACKS_LEFT_BEHIND = 2 * STRETCH_TRACKS;
const SKIPS_AVOIDED = 10;
// How strongly the next stretch is drawn to the sound of the last track.
const SOUND_PULL = 3;

/**
 * The anchor that leads the stretch after the `recent` slots, or null if none may play.
 * Someone who finishes everything bears out any belief, which would keep them
 * in one genre for hours, so their wave wanders among their habits instead.
 */
export function chooseDrift(request, recent) {
  const { survey, taste, settings, isAllowed, now, random } = request;
  const { anchors, likeness, sound, covers } = survey;
  const fits = survey.feels.fitting(settings);
  const behind = recent.filter(covers).slice(-TRACKS_LEFT_BEHIND);
  const skipped = taste
    .sittingAt(now)
    .filter(play => play.kind === 'skip' && covers(play.slot))
    .slice(-SKIPS_AVOIDED);
  const avoided = [...behind, ...skipped.map(play => play.slot)];
  const appeal = anchor =>
    fits(anchor) && isAllowed(anchor)
      ? likeness.chanceOfNone(anchor, avoided) *
        Math.exp(SOUND_PULL * sound.alike(anchor, behind.at(-1) ?? anchor))
      : 0;
  const weights = taste
    .usualBelief()
    .map((habit, at) => habit * appeal(anchors[at]));
  const [drawn] = drawEvenly(weights, 1, random());
  return drawn ? anchors[drawn.at] : null;
}
