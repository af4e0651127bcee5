const POINT_SPACING = 5;
const MIN_CYCLES = 1.6;
const EDGE_SWELL = 0.25;

/** A number from 0 to 1 that is always the same for a track. */
function characterOf(trackId) {
  const sum = [...trackId].reduce(
    (total, letter, place) => total + letter.charCodeAt(0) * (place + 1),
    0,
  );
  // Multiples of the golden ratio spread neighbouring ids far apart.
  return (sum * 0.618034) % 1;
}

/**
 * The scrubber's line for one track: a sine that calms towards both ends, with
 * `drift` in cycles. Places on it are shares of its length, from 0 to 1.
 */
export function waveLine({ trackId, left, length, middle, amplitude, drift }) {
  const character = characterOf(trackId);

  function pointAt(share) {
    const swell = EDGE_SWELL + (1 - EDGE_SWELL) * 4 * share * (1 - share);
    const turns = (MIN_CYCLES + character) * share + character - drift;
    return {
      x: left + share * length,
      y: middle + amplitude * swell * Math.sin(2 * Math.PI * turns),
    };
  }

  function pathBetween(from, to) {
    const steps = Math.max(
      1,
      Math.ceil(((to - from) * length) / POINT_SPACING),
    );
    const points = Array.from({ length: steps + 1 }, (_, step) => {
      const { x, y } = pointAt(from + ((to - from) * step) / steps);
      return `${x.toFixed(1)} ${y.toFixed(2)}`;
    });
    return `M${points.join('L')}`;
  }

  return { pointAt, pathBetween };
}
