import { createChance } from '../chance.js';
import { addInto, fadeIn, highPass, lowPass, trace } from './signal.js';

const drum = (releaseSeconds, strike) => ({
  releaseSeconds,
  sound: (_frequencyHz, seconds) => strike(seconds),
});

/** A drumhead: its pitch starts high and settles as the skin relaxes. */
function skin(seconds, { restHz, bendHz, decaySeconds }) {
  const bendSeconds = 0.022;
  return trace(seconds, time => {
    const cycles =
      restHz * time +
      bendHz * bendSeconds * (1 - Math.exp(-time / bendSeconds));
    return Math.sin(2 * Math.PI * cycles) * Math.exp(-time / decaySeconds);
  });
}

function hiss(seconds, { lowHz, highHz, decaySeconds }) {
  const { between } = createChance(`hiss above ${lowHz}`);
  const noise = trace(
    seconds,
    time => between(-2, 2) * Math.exp(-time / decaySeconds),
  );
  const band = samples => lowPass(highPass(samples, lowHz), highHz);
  return band(band(noise));
}

export const kick = drum(0.25, seconds =>
  addInto(
    skin(seconds, { restHz: 52, bendHz: 150, decaySeconds: 0.12 }),
    hiss(seconds, { lowHz: 800, highHz: 4000, decaySeconds: 0.006 }),
    0.4,
  ),
);

export const snare = drum(0.25, seconds =>
  addInto(
    hiss(seconds, { lowHz: 500, highHz: 5500, decaySeconds: 0.07 }),
    skin(seconds, { restHz: 185, bendHz: 70, decaySeconds: 0.045 }),
    0.6,
  ),
);

export const clap = drum(0.2, seconds =>
  fadeIn(
    hiss(seconds, { lowHz: 900, highHz: 2400, decaySeconds: 0.06 }),
    0.006,
  ),
);

export const shaker = drum(0.1, seconds =>
  fadeIn(
    hiss(seconds, { lowHz: 3500, highHz: 7000, decaySeconds: 0.035 }),
    0.015,
  ),
);

export const closedHat = drum(0.08, seconds =>
  hiss(seconds, { lowHz: 5000, highHz: 9000, decaySeconds: 0.025 }),
);

export const openHat = drum(0.15, seconds =>
  hiss(seconds, { lowHz: 4500, highHz: 9000, decaySeconds: 0.09 }),
);

export const crash = drum(1, seconds =>
  hiss(seconds, { lowHz: 3000, highHz: 7000, decaySeconds: 0.65 }),
);
