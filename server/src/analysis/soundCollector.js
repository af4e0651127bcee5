import { createBlockCutter } from './sound/blocks.js';
import { createExcerptKeeper } from './sound/excerpts.js';
import { outlineOf } from './sound/outline.js';
import { powerOf, samplesToMs } from './sound/signal.js';
import { createTimbreMeter } from './sound/timbre.js';

/** Takes a track's decoded bytes as they come, and keeps what `describeSound` needs. */
export function createSoundCollector() {
  const timbre = createTimbreMeter();
  const powers = [];
  const keeper = createExcerptKeeper();
  let sampleCount = 0;
  const cutter = createBlockCutter(samples => {
    sampleCount += samples.length;
    const power = powerOf(samples);
    powers.push(power);
    timbre.add(samples, power);
    keeper.add(samples, power);
  });

  function finish() {
    cutter.flush();
    return {
      durationMs: samplesToMs(sampleCount),
      excerpts: keeper.finish(),
      outline: outlineOf(powers),
      timbre: timbre.finish(),
    };
  }

  return { add: cutter.add, finish };
}
