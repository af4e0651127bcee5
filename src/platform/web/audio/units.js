import { MIX_SAMPLE_RATE } from '../../../../protocol/segments.js';

export const FRAMES_PER_SECOND = MIX_SAMPLE_RATE;
/** The frames just after the context's present, which may be in the making already. */
export const RENDERING_FRAMES = 128;

export const msToFrames = ms => Math.round((ms * FRAMES_PER_SECOND) / 1000);
export const framesToMs = frames =>
  Math.round((frames * 1000) / FRAMES_PER_SECOND);
export const framesToSeconds = frames => frames / FRAMES_PER_SECOND;
export const dbToGain = decibels => 10 ** (decibels / 20);
