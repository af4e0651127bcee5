import mean from 'lodash/mean.js';
import { PROJECTION } from '../parameters.js';
import { sampleOf } from '../probability.js';

/**
 * An older analysis lacks the newer features. A feature is left out until most tracks have it, or
 * the library would fall apart into old and new. From then on, its mean fills the gaps.
 * Gives the library's `featuresOf` with that done.
 */
export function withoutFeatureGaps({
  rows,
  featureNames,
  featuresOf,
  isAnalysed,
}) {
  const sample = sampleOf(rows, PROJECTION.sampledTracks, isAnalysed).map(row =>
    featuresOf(row),
  );
  const columns = featureNames.map((_, feature) => {
    const known = sample.map(track => track[feature]).filter(Number.isFinite);
    return {
      isLeftOut: known.length < PROJECTION.minKnownShare * sample.length,
      standIn: mean(known) || 0,
    };
  });
  return (row, into) => {
    const features = featuresOf(row, into);
    for (let feature = 0; feature < features.length; feature++) {
      if (columns[feature].isLeftOut || Number.isNaN(features[feature])) {
        features[feature] = columns[feature].standIn;
      }
    }
    return features;
  };
}
