import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import {
  centred,
  combineAxes,
  dot,
  meanOf,
  principalAxes,
  projectAll,
} from '../index/vectors.js';
import { MAP } from '../parameters.js';
import { hashToUnit, sampleOf } from '../probability.js';
import { areRelated } from './regions.js';

const CENTRE = { x: 0.5, y: 0.5 };
const ANGLES = Array.from({ length: 36 }, (_, step) => (step * Math.PI) / 18);
const SALTS = { artist: 1, album: 2, track: 3, analysed: 4 };

const distance = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

/** The free place next to `neighbour` that lies nearest the centre of the map. */
function freePlace(placed, neighbour, radius) {
  const isFree = place =>
    placed.every(region => distance(place, region) >= region.radius + radius);
  for (let reach = neighbour.radius + radius + MAP.gap; ; reach += MAP.gap) {
    const free = ANGLES.map(angle => ({
      x: neighbour.x + reach * Math.cos(angle),
      y: neighbour.y + reach * Math.sin(angle),
    })).filter(isFree);
    if (free.length > 0) {
      return minBy(free, place => distance(place, CENTRE));
    }
  }
}

/** A region's `mean` sound, and the two `axes` on which its tracks differ most. */
function measureSound({ projection, isAnalysed, featuresOf }, rows) {
  const { min, max } = MAP.tracksForAxes;
  const vectors = sampleOf(projection ? rows : [], max, isAnalysed).map(row =>
    projectAll(projection.axes, featuresOf(row)),
  );
  const mean = meanOf(vectors);
  if (vectors.length < min) {
    return { mean, axes: null };
  }
  const axes = principalAxes(centred(vectors))
    .slice(0, 2)
    .map(({ direction, variance }) => {
      const shares = direction.map(share => share / Math.sqrt(variance + 0.01));
      const axis = combineAxes(projection.axes, shares);
      return { ...axis, zero: axis.zero + dot(shares, mean) };
    });
  return { mean, axes };
}

function similarity(one, other) {
  const length = mean => Math.sqrt(dot(mean, mean)) + 1e-6;
  const cosine =
    one.mean && other.mean
      ? dot(one.mean, other.mean) / length(one.mean) / length(other.mean)
      : 0;
  return cosine + Number(areRelated(one, other));
}

/** A disc for a region's `rows`, sized by their `share` of the library, beside the most similar of those `placed`. */
export function placeRegion(index, placed, { key, name, rows, share }) {
  const { ofWholeLibrary, min } = MAP.radius;
  const radius = Math.max(ofWholeLibrary * Math.sqrt(share), min);
  const region = { key, name, radius, ...measureSound(index, rows) };
  const neighbour = maxBy(placed, other => similarity(region, other));
  const place = neighbour ? freePlace(placed, neighbour, radius) : CENTRE;
  return { ...region, ...place };
}

/** An offset within a disc that depends only on an id. */
function scatter(kind, id) {
  const angle = 2 * Math.PI * hashToUnit(id, SALTS[kind]);
  const length = MAP.scatter[kind] * Math.sqrt(hashToUnit(id, -SALTS[kind]));
  return [length * Math.cos(angle), length * Math.sin(angle)];
}

/** A track's `[x, y]` in its region: by its sound, or until analysis with its artist and album. */
export function placeTrack({ tracks, featuresOf }, region, row) {
  const offsets =
    region.axes && tracks.analysed[row]
      ? [
          projectAll(region.axes, featuresOf(row)),
          scatter('analysed', tracks.id[row]),
        ]
      : [
          scatter('artist', tracks.artistId[row]),
          scatter('album', tracks.albumId[row]),
          scatter('track', tracks.id[row]),
        ];
  const [across, down] = [sumBy(offsets, 0), sumBy(offsets, 1)];
  // Outliers are drawn in, so that no dot leaves its region.
  const length = Math.hypot(across, down) + 1e-6;
  const scale = (region.radius * Math.tanh(length / 2)) / length;
  return [region.x + across * scale, region.y + down * scale];
}
