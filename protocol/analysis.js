/** A track's beats are trusted for a DJ mix from this `bpmConfidence` (0 to 1) up. */
export const MIN_MIX_CONFIDENCE = 0.3;

/** A track's outline is its level in each of so many equal `parts`, from 0 for silence to `loudest`. */
export const OUTLINE = { parts: 160, loudest: 255 };
