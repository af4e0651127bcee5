import { EigenvalueDecomposition, Matrix } from 'ml-matrix';

/** Null for no vectors. */
export function meanOf(vectors) {
  if (vectors.length === 0) {
    return null;
  }
  const mean = Array(vectors[0].length).fill(0);
  for (const vector of vectors) {
    for (let axis = 0; axis < mean.length; axis++) {
      mean[axis] += vector[axis] / vectors.length;
    }
  }
  return mean;
}

export function dot(one, other) {
  let sum = 0;
  for (let axis = 0; axis < one.length; axis++) {
    sum += one[axis] * other[axis];
  }
  return sum;
}

export function centred(vectors) {
  const mean = meanOf(vectors);
  return vectors.map(vector =>
    mean.map((middle, axis) => vector[axis] - middle),
  );
}

export function covarianceOf(centredVectors) {
  const rows = new Matrix(centredVectors);
  return rows.transpose().mmul(rows).div(rows.rows);
}

/** The directions of a covariance matrix as `{ direction, variance }`, widest first. */
export function principalAxes(covariance) {
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    covariance,
    { assumeSymmetric: true },
  );
  return realEigenvalues
    .map((variance, column) => ({
      direction: eigenvectorMatrix.getColumn(column),
      variance,
    }))
    .sort((one, other) => other.variance - one.variance);
}

/** A gauge reads one number from a track's features: `{ weights, zero }`. */
export const readGauge = ({ weights, zero }, features) =>
  dot(weights, features) - zero;

/** The gauge that reads the sum of `gauges`, each times its share. */
export const blendGauges = (gauges, shares) => ({
  weights: gauges[0].weights.map((_, feature) =>
    dot(
      shares,
      gauges.map(gauge => gauge.weights[feature]),
    ),
  ),
  zero: dot(
    shares,
    gauges.map(gauge => gauge.zero),
  ),
});
