import clamp from 'lodash/clamp.js';
import { CALIBRATION } from '../parameters.js';
import { logit } from '../probability.js';

const { neutralRelevance, baseFinishRate, minSlope, maxBias } = CALIBRATION;

/** How one listener differs from another, whatever music they like. All in log-odds. */
export function createCalibration() {
  let slope = 1;
  let meanRelevance = neutralRelevance;
  let finishRate = baseFinishRate;

  return {
    /** Relevance counts as far as it has predicted finishes: little, for someone who enjoys a jumble of styles. */
    scale: (relevance = neutralRelevance) =>
      neutralRelevance + slope * (relevance - neutralRelevance),

    /** From 0, for someone who keeps to one style at a time, towards 1. */
    variety: () => 1 - slope,

    /** A skip says more from someone who rarely skips. */
    bias: () => clamp(logit(finishRate) - logit(baseFinishRate), 0, maxBias),

    learn({ finished, error, relevance = meanRelevance }) {
      const gap = relevance - meanRelevance;
      const step = CALIBRATION.learningRate * error * gap;
      slope = clamp(slope + step, minSlope, 1);
      meanRelevance += gap / CALIBRATION.relevancePlays;
      finishRate += (finished - finishRate) / CALIBRATION.finishRatePlays;
    },
  };
}
