import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { luckOf, sampleOf } from '../chance.js';
import {
  blendGauges,
  centred,
  covarianceOf,
  dot,
  meanOf,
  principalAxes,
  readGauge,
} from '../survey/vectors.js';
import { areKin } from './regions.js';

const CENTRE = { x: 0.5, y: 0.5 };
const RADIUS = { ofWholeLibrary: 0.36, least: 0.03 };
const CHANNEL = 0.015;
const ANGLES = Array.from({ length: 36 }, (_, step) => (step * Math.PI) / 18);
const MEASURED_TRACKS = 200;
const FEWEST_FOR_AXES = 4;
const SCATTER = {
  artist: { reach: 1.2, salt: 1 },
  album: { reach: 0.6, salt: 2 },
  track: { reach: 0.9, salt: 3 },
  // Just enough to part copies of one recording.
  sound: { reach: 0.15, salt: 4 },
};

const distance = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

/** The free place next to `host` that lies nearest the centre of the map. */
function freePlace(islands, host, radius) {
  const isFree = place =>
    islands.every(island => distance(place, island) >= island.radius + radius);
  for (let reach = host.radius + radius + CHANNEL; ; reach += CHANNEL) {
    const free = ANGLES.map(angle => ({
      x: host.x + reach * Math.cos(angle),
      y: host.y + reach * Math.sin(angle),
    })).filter(isFree);
    if (free.length > 0) {
      return minBy(free, place => distance(place, CENTRE));
    }
  }
}

/** An island's mean sound, and gauges for the two directions in which its tracks differ most. */
function measureSound({ catalogue, space }, slots) {
  const vectors = sampleOf(
    space ? slots : [],
    MEASURED_TRACKS,
    slot => catalogue.tracks.analysed[slot],
  )
    .map(slot => catalogue.featuresOf(slot))
    .map(features => space.axes.map(gauge => readGauge(gauge, features)));
  const mean = meanOf(vectors);
  if (vectors.length < FEWEST_FOR_AXES) {
    return { mean, axes: null };
  }
  const axes = principalAxes(covarianceOf(centred(vectors)))
    .slice(0, 2)
    .map(({ direction, variance }) => {
      const shares = direction.map(share => share / Math.sqrt(variance + 0.01));
      const gauge = blendGauges(space.axes, shares);
      return { ...gauge, zero: gauge.zero + dot(shares, mean) };
    });
  return { mean, axes };
}

function affinity(one, other) {
  const length = mean => Math.sqrt(dot(mean, mean)) + 1e-6;
  const alike =
    one.mean && other.mean
      ? dot(one.mean, other.mean) / length(one.mean) / length(other.mean)
      : 0;
  return alike + Number(areKin(one, other));
}

/** An island for a region's `slots`, sized by their `share` of the library, beside the one most like it. */
export function raiseIsland(survey, islands, { key, name, slots, share }) {
  const radius = Math.max(
    RADIUS.ofWholeLibrary * Math.sqrt(share),
    RADIUS.least,
  );
  const island = { key, name, radius, ...measureSound(survey, slots) };
  const host = maxBy(islands, other => affinity(island, other));
  return { ...island, ...(host ? freePlace(islands, host, radius) : CENTRE) };
}

/** A point in a disc of radius `reach` that depends only on an id. */
function scatter(id, { reach, salt }) {
  const angle = 2 * Math.PI * luckOf(id, salt);
  const length = reach * Math.sqrt(luckOf(id, -salt));
  return [length * Math.cos(angle), length * Math.sin(angle)];
}

/** Where a track lies on its island: by its sound, or until analysis with its artist and album. */
export function placeOn(island, { tracks, featuresOf }, slot) {
  const steps =
    island.axes && tracks.analysed[slot]
      ? [
          island.axes.map(gauge => readGauge(gauge, featuresOf(slot))),
          scatter(tracks.id[slot], SCATTER.sound),
        ]
      : [
          scatter(tracks.artistId[slot], SCATTER.artist),
          scatter(tracks.albumId[slot], SCATTER.album),
          scatter(tracks.id[slot], SCATTER.track),
        ];
  const [across, down] = [0, 1].map(axis =>
    steps.reduce((sum, step) => sum + step[axis], 0),
  );
  // Outliers are drawn in, so that no dot leaves its island.
  const length = Math.hypot(across, down) + 1e-6;
  const scale = (island.radius * Math.tanh(length / 2)) / length;
  return { x: island.x + across * scale, y: island.y + down * scale };
}
