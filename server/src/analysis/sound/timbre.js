import { CONTRAST_BAND_COUNT, MFCC_COUNT } from '../features.js';
import { BLOCK_SAMPLES } from './blocks.js';
import { createHarmonyMeter } from './harmony.js';
import { createSpectrum } from './signal.js';
import {
  centreAndWidth,
  contrasts,
  entropy,
  melShares,
  mfccs,
  shapeDistance,
} from './spectralShape.js';
import { createTallies } from './tallies.js';
import { createTonalityMeter } from './tonality.js';

function crossingRate(samples) {
  let crossings = 0;
  for (let index = 1; index < samples.length; index++) {
    crossings += (samples[index] ^ samples[index - 1]) >>> 31;
  }
  return crossings / samples.length;
}

/** Measures, block by block, the features that need no beat. None depends on volume. */
export function createTimbreMeter() {
  const spectrumOf = createSpectrum(BLOCK_SAMPLES);
  const tonality = createTonalityMeter();
  const harmony = createHarmonyMeter();
  const [level, crossings, brightness, bandwidth, flux, noisiness] =
    createTallies(6);
  const mfcc = createTallies(MFCC_COUNT);
  const contrast = createTallies(CONTRAST_BAND_COUNT);
  let magnitudes = new Float64Array(BLOCK_SAMPLES / 2);
  let previous = new Float64Array(BLOCK_SAMPLES / 2);

  function add(samples, blockPower) {
    if (samples.length < BLOCK_SAMPLES || blockPower === 0) {
      return;
    }
    // About as loud as the block seems, so that pauses and fades count for little.
    const weight = blockPower ** 0.3;
    const power = spectrumOf(samples);
    [previous, magnitudes] = [magnitudes, previous];
    for (let bin = 0; bin < power.length; bin++) {
      magnitudes[bin] = Math.sqrt(power[bin]);
    }
    const shares = melShares(power);
    const [centreHz, widthHz] = centreAndWidth(magnitudes);

    tonality.add(power);
    harmony.add(magnitudes, weight);
    level.add(10 * Math.log10(blockPower), weight);
    crossings.add(crossingRate(samples), weight);
    brightness.add(centreHz, weight);
    bandwidth.add(widthHz, weight);
    flux.add(shapeDistance(previous, magnitudes), weight);
    noisiness.add(entropy(shares), weight);
    mfccs(shares).forEach((value, index) => mfcc[index].add(value, weight));
    contrasts(magnitudes).forEach((value, index) =>
      contrast[index].add(value, weight),
    );
  }

  const finish = () => ({
    ...tonality.finish(),
    ...harmony.finish(),
    loudnessSpread: level.spread(),
    zeroCrossings: crossings.mean(),
    brightness: brightness.mean(),
    brightnessSpread: brightness.spread(),
    bandwidth: bandwidth.mean(),
    flux: flux.mean(),
    fluxSpread: flux.spread(),
    entropy: noisiness.mean(),
    ...Object.fromEntries([
      ...mfcc.map((each, index) => [`mfcc${index + 1}`, each.mean()]),
      ...mfcc.map((each, index) => [`mfccSpread${index + 1}`, each.spread()]),
      ...contrast.map((each, index) => [`contrast${index}`, each.mean()]),
    ]),
  });

  return { add, finish };
}
