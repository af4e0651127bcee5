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
 * The line of a track that is not analysed: a sine that calms towards both ends, with
 * `drift` in cycles. Places on it are shares of its length, from 0 to 1.
 */
export function waveLine({ trackId, length, middle, amplitude, drift }) {
  const character = characterOf(trackId);

  function heightAt(share) {
    const swell = EDGE_SWELL + (1 - EDGE_SWELL) * 4 * share * (1 - share);
    const turns = (MIN_CYCLES + character) * share + character - drift;
    return middle + amplitude * swell * Math.sin(2 * Math.PI * turns);
  }

  const steps = Math.max(1, Math.ceil(length / POINT_SPACING));
  const points = Array.from({ length: steps + 1 }, (_, step) => {
    const share = step / steps;
    return `${(share * length).toFixed(1)} ${heightAt(share).toFixed(2)}`;
  });
  return { path: `M${points.join('L')}`, heightAt };
}
