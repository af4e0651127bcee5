import { FRAMES_PER_SECOND } from '../units.js';

const SEAM_FRAMES = 256;

// Two decodes of a lossy passage differ in their noise, so one fades into the other.
function blendSeam(output, channel, offset, before) {
  const going = new Float32Array(Math.min(output.length, SEAM_FRAMES - offset));
  before.copyTo(going, channel, before.frameCount + offset);
  going.forEach((sample, index) => {
    const share = (offset + index) / SEAM_FRAMES;
    output[index] = sample + (output[index] - sample) * share;
  });
}

/** Fills one output for each channel from a decoded span. What a damaged span lacks stays silent. */
export function copySpan(span, fromFrame, outputs, spanBefore) {
  const offset = fromFrame - span.fromSecond * FRAMES_PER_SECOND;
  const available = Math.max(0, span.piece.frameCount - offset);
  outputs.forEach((output, channel) => {
    span.piece.copyTo(output.subarray(0, available), channel, offset);
    if (offset < SEAM_FRAMES && spanBefore?.piece) {
      blendSeam(output, channel, offset, spanBefore.piece);
    }
  });
}
