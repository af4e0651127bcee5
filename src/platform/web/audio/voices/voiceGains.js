import { glide } from '../output/glide.js';
import { dbToGain, framesToSeconds, msToFrames } from '../units.js';

export const EDGE_FRAMES = msToFrames(6);
export const FADED_OUT_MS = 50;
const LOUDNESS_GLIDE_SECONDS = 0.05;

/** The gains between one voice and the mixer. Each has one job, so their schedules never meet. */
export function createVoiceGains(mixer, gainDb) {
  const { context, clock, limiter } = mixer;
  const edges = new GainNode(context);
  const blend = new GainNode(context);
  const cut = new GainNode(context);
  const loudness = new GainNode(context, { gain: dbToGain(gainDb) });
  edges.connect(blend).connect(cut).connect(loudness).connect(mixer.input);
  limiter.setNeeded(loudness, gainDb > 0);

  const ramp = (frame, from, to) =>
    edges.gain
      .setValueAtTime(from, framesToSeconds(frame))
      .linearRampToValueAtTime(to, framesToSeconds(frame + EDGE_FRAMES));

  return {
    input: edges,
    fadeInAt(frame) {
      edges.gain.cancelScheduledValues(0).value = 0;
      ramp(frame, 0, 1);
    },
    fadeOutBy: frame => ramp(frame - EDGE_FRAMES, 1, 0),
    cancelFadeOutBy: frame =>
      edges.gain.cancelScheduledValues(framesToSeconds(frame - EDGE_FRAMES)),

    followCurve(curve, frame, frameCount) {
      blend.gain.value = curve[0];
      blend.gain.setValueCurveAtTime(
        curve,
        framesToSeconds(frame),
        framesToSeconds(frameCount),
      );
    },

    // Half a frame early, so that rounding cannot move the cut to the frame after.
    cutAt: frame => cut.gain.setValueAtTime(0, framesToSeconds(frame - 0.5)),
    cancelCut() {
      cut.gain.cancelScheduledValues(context.currentTime);
      glide(context, cut.gain, 1);
    },

    setGainDb(decibels) {
      glide(context, loudness.gain, dbToGain(decibels), LOUDNESS_GLIDE_SECONDS);
      limiter.setNeeded(loudness, decibels > 0);
    },

    /** Fades out, and resolves once nothing more can be heard. */
    async close() {
      glide(context, loudness.gain, 0);
      await clock.sleep(FADED_OUT_MS);
      loudness.disconnect();
      limiter.setNeeded(loudness, false);
    },
  };
}
