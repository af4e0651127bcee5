const COAST_SEC = 0.12;

/** How far a drag would carry if it coasted on, so that a short flick counts like a long pull. */
export const projectDrag = (distance, pointsPerSec) =>
  distance + pointsPerSec * COAST_SEC;
