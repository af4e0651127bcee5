import { addInto, gainOf, highPass, lowPass, samplesIn } from './signal.js';

// A Schroeder reverberator. Each ear has its own delays, which gives the width.
const ECHO_SECONDS_BY_EAR = [
  [0.0311, 0.0371, 0.0433, 0.0497, 0.0571, 0.0673],
  [0.0329, 0.0389, 0.0419, 0.0523, 0.0593, 0.0647],
];
const SCATTER_SECONDS = [0.0127, 0.0051, 0.0017];
const SCATTER_FEEDBACK = 0.6;
const TREBLE_KEPT = 0.7;
const ECHO_GAIN = 0.2;

/** An all-pass filter: it smears each click and leaves the tone alone. */
function scatter(samples, delaySeconds) {
  const delay = samplesIn(delaySeconds);
  const output = new Float32Array(samples.length);
  addInto(output, samples, -SCATTER_FEEDBACK);
  for (let index = delay; index < samples.length; index++) {
    output[index] +=
      samples[index - delay] + SCATTER_FEEDBACK * output[index - delay];
  }
  return output;
}

function addEchoes(channel, sent, delaySeconds, roomSeconds) {
  const feedback = gainOf((-60 * delaySeconds) / roomSeconds);
  const loop = new Float64Array(samplesIn(delaySeconds));
  let position = 0;
  let dulled = 0;
  for (let index = 0; index < channel.length; index++) {
    dulled += TREBLE_KEPT * (loop[position] - dulled);
    channel[index] += ECHO_GAIN * dulled;
    loop[position] = sent[index] + feedback * dulled;
    position = position + 1 === loop.length ? 0 : position + 1;
  }
}

/** Adds the reverberation of `sent`, which dies away over `roomSeconds`. */
export function addRoom(channels, sent, roomSeconds) {
  const scattered = SCATTER_SECONDS.reduce(
    scatter,
    lowPass(highPass(sent, 200), 6000),
  );
  channels.forEach((channel, ear) => {
    for (const delaySeconds of ECHO_SECONDS_BY_EAR[ear]) {
      addEchoes(channel, scattered, delaySeconds, roomSeconds);
    }
  });
}
