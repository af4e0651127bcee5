/** A track's beats are trusted for a DJ mix from this `bpmConfidence` (0 to 1) up. */
export const MIN_MIX_CONFIDENCE = 0.3;
