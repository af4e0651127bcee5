import { FEATURE_NAMES, decodeFeatures } from '../../analysis/features.js';
import { createCatalogue } from './catalogue.js';

/** An empty catalogue, and the way to put database rows into it. */
export function startCatalogue() {
  const catalogue = createCatalogue(FEATURE_NAMES);
  const features = new Float32Array(FEATURE_NAMES.length);

  function putRows(rows) {
    for (const row of rows) {
      if (row.isInside) {
        row.features &&= decodeFeatures(row.features, features);
        catalogue.put(row);
      } else {
        catalogue.withdraw(row.id);
      }
    }
  }

  return { catalogue, putRows };
}
