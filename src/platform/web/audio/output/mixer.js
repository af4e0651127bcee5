import { EQ_BANDS_HZ, EQ_Q } from '../../../../playback/sound/equalizer.js';
import { dbToGain } from '../units.js';
import { createAudioClock } from './audioClock.js';
import { glide } from './glide.js';
import { createLimiter } from './limiter.js';
import { createSpatial } from './spatial.js';

const EQ_GLIDE_SECONDS = 0.02;
const SHORTEST_VOLUME_RAMP_MS = 30;

/** What every voice plays into: preamp, equalizer, spatial audio, limiter, volume. */
export function createMixer(context, initial) {
  const input = new GainNode(context, {
    gain: dbToGain(initial.sound.preampDb),
    channelCount: 2,
    channelCountMode: 'explicit',
  });
  const bands = EQ_BANDS_HZ.map(
    (frequency, band) =>
      new BiquadFilterNode(context, {
        type: 'peaking',
        frequency,
        Q: EQ_Q,
        gain: initial.sound.eqDb[band],
      }),
  );
  const equalized = bands.reduce((node, band) => node.connect(band), input);
  const spatializer = createSpatial(context, equalized);
  const limiter = createLimiter(context, spatializer.output);
  const volume = new GainNode(context, { gain: initial.volume });
  limiter.output.connect(volume).connect(context.destination);

  function setSound({ eqDb, preampDb, spatial }) {
    glide(context, input.gain, dbToGain(preampDb), EQ_GLIDE_SECONDS);
    bands.forEach(({ gain }, band) =>
      glide(context, gain, eqDb[band], EQ_GLIDE_SECONDS),
    );
    spatializer.setOn(spatial);
    // Even a cut shifts phases, and that can raise a peak.
    limiter.setNeeded('effects', spatial || eqDb.some(Boolean));
  }

  function setVolume(level, rampMs = 0) {
    const now = context.currentTime;
    const seconds = Math.max(rampMs, SHORTEST_VOLUME_RAMP_MS) / 1000;
    const { value } = volume.gain;
    volume.gain
      .cancelScheduledValues(now)
      .setValueAtTime(value, now)
      .linearRampToValueAtTime(level, now + seconds);
  }

  setSound(initial.sound);
  const clock = createAudioClock(context, input);
  return { context, clock, input, limiter, setSound, setVolume };
}
