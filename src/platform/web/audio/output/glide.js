import { RENDERING_FRAMES, framesToSeconds } from '../units.js';

const CLICK_FREE_SECONDS = 0.004;

/** Moves a parameter from wherever it is to `value`, most of the way in `seconds`. */
export function glide(context, parameter, value, seconds = CLICK_FREE_SECONDS) {
  const start = context.currentTime + framesToSeconds(RENDERING_FRAMES);
  parameter.setTargetAtTime(value, start, seconds);
}

/** Joins two paths into `output`, with a way to pass from the dry one to the wet one. */
export function createDryWetSwitch(context) {
  const dry = new GainNode(context);
  const wet = new GainNode(context, { gain: 0 });
  const output = new GainNode(context);
  dry.connect(output);
  wet.connect(output);
  let isWet = false;

  function setWet(wanted, seconds) {
    if (wanted !== isWet) {
      isWet = wanted;
      glide(context, wet.gain, isWet ? 1 : 0, seconds);
      glide(context, dry.gain, isWet ? 0 : 1, seconds);
    }
  }
  return { dry, wet, output, setWet };
}
