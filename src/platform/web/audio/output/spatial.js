import once from 'lodash/once.js';
import { createDryWetSwitch } from './glide.js';
import { limited } from './limiter.js';

const SPEAKER_ANGLE = Math.PI / 6;
// The browsers' head model booms and dulls. These undo its measured response to
// two speakers, so that only the sense of place changes.
const TONE_CORRECTION = [
  { type: 'lowshelf', frequency: 45, gain: 3 },
  { type: 'peaking', frequency: 180, Q: 0.5, gain: -8 },
  { type: 'peaking', frequency: 1400, Q: 1.2, gain: 3 },
  { type: 'peaking', frequency: 3800, Q: 1.6, gain: -4 },
  { type: 'peaking', frequency: 8700, Q: 1.4, gain: 6 },
];
const SWITCH_SECONDS = 0.05;

/** For headphones: the two channels as a pair of speakers in front of the listener. */
export function createSpatial(context, source) {
  const { dry, wet, output, setWet } = createDryWetSwitch(context);
  source.connect(dry);

  // The browser loads its head model with the first such panner.
  const placeSpeakers = once(() => {
    const channels = new ChannelSplitterNode(context, { numberOfOutputs: 2 });
    TONE_CORRECTION.reduce(
      (node, filter) => node.connect(new BiquadFilterNode(context, filter)),
      source,
    ).connect(channels);
    const ears = new GainNode(context);
    [-SPEAKER_ANGLE, SPEAKER_ANGLE].forEach((angle, channel) => {
      const speaker = new PannerNode(context, {
        panningModel: 'HRTF',
        positionX: Math.sin(angle),
        positionZ: -Math.cos(angle),
      });
      channels.connect(speaker, channel).connect(ears);
    });
    // The head model sharpens peaks by more than the mixer's limiter can catch alone.
    limited(context, ears).connect(wet);
  });

  function setOn(isOn) {
    if (isOn) {
      placeSpeakers();
    }
    setWet(isOn, SWITCH_SECONDS);
  }
  return { output, setOn };
}
