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

/** Principal component analysis: `{ direction, variance }`, widest first. */
export function principalAxes(centredVectors) {
  const samples = new Matrix(centredVectors);
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    samples.transpose().mmul(samples).div(samples.rows),
    { assumeSymmetric: true },
  );
  return realEigenvalues
    .map((variance, column) => ({
      direction: eigenvectorMatrix.getColumn(column),
      variance,
    }))
    .sort((one, other) => other.variance - one.variance);
}

/** A track's coordinate on an axis. Taste maps store their axes in this shape. */
export const project = ({ weights, zero }, features) =>
  dot(weights, features) - zero;

export const projectAll = (axes, features) =>
  axes.map(axis => project(axis, features));

/** The axis that is a linear combination of `axes`. */
export function combineAxes(axes, coefficients) {
  const combine = partOf => dot(coefficients, axes.map(partOf));
  return {
    weights: axes[0].weights.map((_, at) => combine(axis => axis.weights[at])),
    zero: combine(axis => axis.zero),
  };
}
