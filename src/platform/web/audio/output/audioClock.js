import { FRAMES_PER_SECOND, framesToSeconds, msToFrames } from '../units.js';

/**
 * Time in frames of the context. Waiting is done by a silent node that ends,
 * because a hidden tab's timers can be held back for a minute.
 */
export function createAudioClock(context, destination) {
  const now = () => Math.round(context.currentTime * FRAMES_PER_SECOND);

  const until = frame =>
    new Promise(resolve => {
      const silence = new ConstantSourceNode(context, { offset: 0 });
      silence.onended = () => {
        silence.disconnect();
        resolve();
      };
      silence.connect(destination);
      silence.start();
      silence.stop(framesToSeconds(frame));
    });

  return {
    now,
    until,
    sleep: ms => until(now() + msToFrames(ms)),
    /** Firefox, the one browser with no base latency, moves its clock and takes orders only between tasks. */
    lags: context.baseLatency === 0,
  };
}
