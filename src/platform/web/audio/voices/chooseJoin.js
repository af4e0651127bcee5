import { msToFrames } from '../units.js';

const SET_UP_AHEAD_FRAMES = msToFrames(6000);
const SET_UP_TAKES_FRAMES = msToFrames(200);
const SHORTEST_LATE_OVERLAP_FRAMES = msToFrames(500);

function overlappingJoin(plan, { positionFrame, lengthFrames }) {
  const plannedFrame = msToFrames(plan.outAtMs);
  const outAtFrame = Math.max(
    plannedFrame,
    positionFrame + SET_UP_TAKES_FRAMES,
  );
  const missedFrames = Math.round((outAtFrame - plannedFrame) / plan.outRate);
  const overlapFrames = msToFrames(plan.overlapMs) - missedFrames;
  const shortest = missedFrames > 0 ? SHORTEST_LATE_OVERLAP_FRAMES : 1;
  if (overlapFrames < shortest || outAtFrame >= (lengthFrames ?? Infinity)) {
    return null;
  }
  // A mix that starts late joins the incoming track late too, which keeps the beats together.
  const skippedFrames = plan.kind === 'djmix' ? missedFrames : 0;
  const inAtFrame = msToFrames(plan.inAtMs) + skippedFrames;
  return { kind: plan.kind, outAtFrame, inAtFrame, overlapFrames };
}

const gaplessJoin = ({ lengthFrames }) =>
  lengthFrames === null
    ? null
    : {
        kind: 'gapless',
        outAtFrame: lengthFrames,
        inAtFrame: 0,
        overlapFrames: 0,
      };

/**
 * Fits a plan to where the outgoing track really is; null while it is too early
 * to tell. After a seek into the overlap, what is left of it is used.
 */
export function chooseJoin(plan, outgoing) {
  const join = overlappingJoin(plan, outgoing) ?? gaplessJoin(outgoing);
  const isNear =
    join && join.outAtFrame - outgoing.positionFrame <= SET_UP_AHEAD_FRAMES;
  return isNear ? join : null;
}
