import { MIN_MIX_CONFIDENCE } from './analysis.js';

const DARK = [0, 0.5];
const BRIGHT = [0.5, 1];
const FAINT = [0, 0.5];
// A slower beat is no dance beat, however steady.
const SLOWEST_DANCE_BPM = 85;

/*
 * A track's feel is { intensity, cheer, pulse, bpm }, each null where unknown.
 * Intensity is its rank in the library, from 0 (gentlest) to 1. Cheer runs from
 * 0 (sad or fierce) to 1 (serene or happy), and pulse from 0 (free time) to 1.
 * It fits a mood by lying in any one of the mood's sets of ranges.
 */
const MOOD_RANGES = {
  any: [{}],
  calm: [{ intensity: [0, 0.45], cheer: BRIGHT, danceBeat: FAINT }],
  melancholic: [{ intensity: [0, 0.45], cheer: DARK, danceBeat: FAINT }],
  upbeat: [{ intensity: [0.45, 0.9], cheer: BRIGHT }],
  energetic: [{ intensity: [0.9, 1] }, { intensity: [0.6, 1], cheer: DARK }],
};
// Which way each mood lies from the middle. The sizes add up to one.
const MOOD_DIRECTIONS = {
  calm: { intensity: -0.5, cheer: 0.5 },
  melancholic: { intensity: -0.5, cheer: -0.5 },
  upbeat: { intensity: 0.3, cheer: 0.7 },
  energetic: { intensity: 0.7, cheer: -0.3 },
};
const ACTIVITY_RANGES = {
  any: {},
  work: { intensity: [0.15, 0.6] },
  road: { intensity: [0.35, 0.85] },
  workout: { intensity: [0.65, 1], bpm: [120, 180] },
  sleep: { intensity: [0, 0.2] },
  party: {
    intensity: [0.55, 1],
    bpm: [100, 135],
    pulse: [MIN_MIX_CONFIDENCE, 1],
  },
};

// An unknown value ranks behind a near miss and ahead of a clear one.
const UNKNOWN_GAP = 0.2;
// The wrong cheer or a loose beat spoils a setting less than a wrong intensity does.
const SIDE_WEIGHT = 0.4;

function gapTo(range, value) {
  if (!range) {
    return 0;
  }
  return Number.isFinite(value)
    ? Math.max(range[0] - value, value - range[1], 0)
    : UNKNOWN_GAP;
}

// People move to every beat or to every second one, so double tempo counts.
function tempoGapTo(range, bpm) {
  return range && Number.isFinite(bpm)
    ? Math.min(gapTo(range, bpm), gapTo(range, 2 * bpm)) / range[0]
    : gapTo(range, null);
}

const danceBeatOf = ({ pulse, bpm }) =>
  bpm && bpm < SLOWEST_DANCE_BPM ? 0 : pulse;

const misfitIn = (ranges, feel) =>
  gapTo(ranges.intensity, feel.intensity) +
  tempoGapTo(ranges.bpm, feel.bpm) +
  SIDE_WEIGHT * gapTo(ranges.cheer, feel.cheer) +
  SIDE_WEIGHT * gapTo(ranges.pulse, feel.pulse) +
  SIDE_WEIGHT * gapTo(ranges.danceBeat, danceBeatOf(feel));

export const moodMisfit = (feel, mood) =>
  MOOD_RANGES[mood].reduce(
    (least, ranges) => Math.min(least, misfitIn(ranges, feel)),
    Infinity,
  );

/** How deep in a mood a track lies, from 0 for its opposite to 1. */
export function moodDepth({ intensity, cheer }, mood) {
  const direction = MOOD_DIRECTIONS[mood];
  return (
    0.5 +
    direction.intensity * ((intensity ?? 0.5) - 0.5) +
    direction.cheer * ((cheer ?? 0.5) - 0.5)
  );
}

export const activityMisfit = (feel, activity) =>
  misfitIn(ACTIVITY_RANGES[activity], feel);

/** 0 for a track that fits the mood and the activity, 0.1 for a near miss, 0.5 for its opposite. */
export const misfit = (feel, { mood, activity }) =>
  moodMisfit(feel, mood) + activityMisfit(feel, activity);

/** The third of the library in which an intensity lies. */
export const intensityBand = intensity =>
  ['gentle', 'moderate', 'intense'][Math.min(Math.floor(intensity * 3), 2)];
