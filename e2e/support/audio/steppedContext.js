import { MIX_SAMPLE_RATE } from '../../../protocol/segments.js';

const RENDER_QUANTUM = 128;

let pendingWork = 0;

const counted = original =>
  function (...args) {
    pendingWork++;
    return original.apply(this, args).finally(() => pendingWork--);
  };

for (const [owner, method] of [
  [window, 'fetch'],
  [Response.prototype, 'arrayBuffer'],
  [Response.prototype, 'text'],
  [ReadableStreamDefaultReader.prototype, 'read'],
  [Blob.prototype, 'arrayBuffer'],
  [BaseAudioContext.prototype, 'decodeAudioData'],
]) {
  owner[method] = counted(owner[method]);
}

async function workIsDone() {
  await window.scheduler.postTask(() => {});
  while (pendingWork > 0) {
    await new Promise(resolve => setTimeout(resolve, 2));
  }
}

/**
 * An audio context that records, and whose time moves only in `advance`. It
 * stands still during any fetch or decode, so a busy machine changes nothing.
 * With `lagSeconds`, its clock is behind what has been rendered, as Firefox's is.
 */
export function createSteppedContext({
  seconds,
  numberOfChannels = 2,
  stepFrames = 4096,
  lagSeconds,
}) {
  const context = new OfflineAudioContext({
    numberOfChannels,
    length: seconds * MIX_SAMPLE_RATE,
    sampleRate: MIX_SAMPLE_RATE,
  });
  const { suspend, resume } = OfflineAudioContext.prototype;
  Object.defineProperties(context, {
    state: { value: 'running' },
    resume: { value: async () => {} },
    suspend: { value: async () => {} },
  });
  let rendering = null;
  let frame = 0;
  if (lagSeconds) {
    Object.defineProperties(context, {
      baseLatency: { value: 0 },
      currentTime: {
        get: () => Math.max(0, frame / MIX_SAMPLE_RATE - lagSeconds),
      },
    });
  }

  const runOn = () =>
    rendering ? resume.call(context) : (rendering = context.startRendering());

  async function advance(ms) {
    const quanta = Math.round((ms * MIX_SAMPLE_RATE) / 1000 / RENDER_QUANTUM);
    const target = frame + quanta * RENDER_QUANTUM;
    await workIsDone();
    while (frame < target) {
      frame = Math.min(target, frame + stepFrames);
      const reached = suspend.call(context, (frame - 1) / MIX_SAMPLE_RATE);
      runOn();
      await reached;
      await workIsDone();
    }
  }

  /** Ends the recording, and gives its two channels. */
  async function finish() {
    runOn();
    const buffer = await rendering;
    return [0, 1].map(channel =>
      buffer.getChannelData(channel).slice(0, frame),
    );
  }

  return { context, advance, finish };
}
