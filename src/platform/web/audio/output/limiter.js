import { dbToGain, framesToSeconds } from '../units.js';
import { createDryWetSwitch } from './glide.js';

const LIMITING = {
  threshold: -3,
  knee: 0,
  ratio: 20,
  attack: 0.001,
  release: 0.15,
};
// A compressor node adds back 0.6 of what it takes from a full-scale signal,
// and looks 6 ms ahead (Web Audio API, "DynamicsCompressorNode: Processing").
const MAKEUP_DB = -0.6 * LIMITING.threshold * (1 - 1 / LIMITING.ratio);
const LOOK_AHEAD_FRAMES = 264;
const ENGAGE_SECONDS = 0.002;
const RELEASE_SECONDS = 0.3;

/** A node with the sound of `source`, its peaks held down. */
export const limited = (context, source) =>
  source
    .connect(new DynamicsCompressorNode(context, LIMITING))
    .connect(new GainNode(context, { gain: dbToGain(-MAKEUP_DB) }));

/**
 * It is in the path only while something can lift the sound past full scale,
 * so that a loud master played as it is keeps its peaks.
 */
export function createLimiter(context, source) {
  const { dry, wet, output, setWet } = createDryWetSwitch(context);
  const delayTime = framesToSeconds(LOOK_AHEAD_FRAMES);
  source.connect(new DelayNode(context, { delayTime })).connect(dry);
  limited(context, source).connect(wet);
  const causes = new Set();

  function setNeeded(cause, isNeeded) {
    if (isNeeded) {
      causes.add(cause);
    } else {
      causes.delete(cause);
    }
    const engaged = causes.size > 0;
    setWet(engaged, engaged ? ENGAGE_SECONDS : RELEASE_SECONDS);
  }
  return { output, setNeeded };
}
