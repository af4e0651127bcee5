const COAST_SEC = 0.12;

/** How far a drag would carry if it coasted on, so that a short flick counts like a long pull. */
export const projectDrag = (distance, pointsPerSec) =>
  distance + pointsPerSec * COAST_SEC;

const SKIP_REACH = 70;

/** The player's action that a sideways swipe asks for, if it carries far enough. */
export function skipOfSwipe(distance, pointsPerSec) {
  const reach = projectDrag(distance, pointsPerSec);
  if (Math.abs(reach) < SKIP_REACH) {
    return null;
  }
  return reach < 0 ? 'next' : 'previous';
}
