import {
  FRAMES_PER_SECOND,
  RENDERING_FRAMES,
  framesToSeconds,
  msToFrames,
} from '../units.js';
import { EDGE_FRAMES, FADED_OUT_MS, createVoiceGains } from './voiceGains.js';

const BLOCK_FRAMES = 16_384;
// Up to the first, blocks are made in one go; up to the second, with a breath between.
const AHEAD_FRAMES = { atOnce: msToFrames(1400), most: msToFrames(8000) };
const BREATH_FRAMES = msToFrames(10);
const RETRY_MS = 1000;
const LAGGING_CLOCK_LEAD_FRAMES = msToFrames(80);

/**
 * Plays `audio` from `fromFrame` as a chain of buffers on the mixer's clock.
 * A voice never pauses or jumps: `onSilent(finished)` tells when it has reached
 * the end or run dry, and a new voice carries on.
 */
export function createBufferVoice(
  mixer,
  { audio, fromFrame, gainDb, onSilent = () => {} },
) {
  const { context, clock } = mixer;
  const gains = createVoiceGains(mixer, gainDb);
  const sounding = new Set();
  let block = audio.read(fromFrame, BLOCK_FRAMES);
  let startFrame = Infinity;
  let scheduledFrames = 0;
  let finished = false;
  let stopped = false;

  const endFrame = () => startFrame + scheduledFrames;

  async function awaitBlock() {
    const frame = fromFrame + scheduledFrames;
    while (!block && !stopped) {
      await audio.decode(frame, BLOCK_FRAMES);
      block = audio.read(frame, BLOCK_FRAMES);
    }
  }

  function nodeForBlock() {
    const buffer = new AudioBuffer({
      numberOfChannels: block.channels.length,
      length: Math.max(1, block.channels[0].length),
      sampleRate: FRAMES_PER_SECOND,
    });
    block.channels.forEach((samples, channel) =>
      buffer.copyToChannel(samples, channel),
    );
    const node = new AudioBufferSourceNode(context, { buffer });
    node.onended = () => {
      node.disconnect();
      if (sounding.delete(node) && sounding.size === 0 && !stopped) {
        onSilent(finished);
      }
    };
    sounding.add(node);
    node.connect(gains.input);
    return node;
  }
  const playBlockAt = frame => nodeForBlock().start(framesToSeconds(frame));

  function noteBlockScheduled() {
    scheduledFrames += block.channels[0].length;
    finished = block.isLast;
    block = null;
    if (!finished) {
      // Should the next block not come, the sound runs dry without a click.
      gains.fadeOutBy(endFrame());
    }
  }

  const canExtend = () =>
    !stopped && clock.now() + RENDERING_FRAMES < endFrame() - EDGE_FRAMES;

  async function keepFed() {
    while (!finished && canExtend()) {
      await awaitBlock().catch(() => clock.sleep(RETRY_MS));
      if (block && canExtend()) {
        gains.cancelFadeOutBy(endFrame());
        playBlockAt(endFrame());
        noteBlockScheduled();
      }
      if (endFrame() - clock.now() > AHEAD_FRAMES.atOnce) {
        const dueFrame = endFrame() - AHEAD_FRAMES.most;
        await clock.until(Math.max(dueFrame, clock.now() + BREATH_FRAMES));
      }
    }
  }

  function begin(frame) {
    startFrame = frame;
    noteBlockScheduled();
    keepFed();
  }

  // A buffer whose time has passed starts late, and would overlap the next one.
  function startNow(leadFrames = RENDERING_FRAMES) {
    const node = nodeForBlock();
    const frame = clock.now() + leadFrames;
    gains.fadeInAt(frame);
    node.start(framesToSeconds(frame));
    if (clock.now() < frame) {
      return begin(frame);
    }
    sounding.delete(node);
    node.stop();
    startNow(leadFrames * 4);
  }

  // A task of its own keeps the screen's redraws from using up the lead.
  async function startOnLaggingClock() {
    await clock.sleep(0);
    if (!stopped) {
      startNow(LAGGING_CLOCK_LEAD_FRAMES);
      await clock.sleep(0);
    }
  }

  return {
    /** Null where the voice can start at once; else a promise of that moment. */
    loading: block ? null : awaitBlock(),
    gains,
    start: () => (clock.lags ? startOnLaggingClock() : startNow()),
    startAt(frame) {
      playBlockAt(frame);
      begin(frame);
    },
    positionFrame: () =>
      fromFrame +
      Math.max(0, Math.min(scheduledFrames, clock.now() - startFrame)),
    /** The track's true length; null until its last block is scheduled. */
    lengthFrames: () => (finished ? fromFrame + scheduledFrames : null),
    clockFrameOf: positionFrame => startFrame + positionFrame - fromFrame,
    isStopped: () => stopped,
    stop() {
      stopped = true;
      const fadedOut = clock.now() + msToFrames(FADED_OUT_MS);
      sounding.forEach(node => node.stop(framesToSeconds(fadedOut)));
      gains.close();
    },
  };
}
