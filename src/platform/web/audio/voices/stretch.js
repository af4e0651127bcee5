const HOP = 512;
// Far enough to stay in phase with a 57 Hz bass.
const FREE_SEARCH = 384;
// An attack is placed within 3 ms of its time.
const ATTACK_SEARCH = 128;
const COARSE_STEP = 4;
// How much more alike the wave must be at the edge of the search than on time.
const OFFSET_PENALTY = 0.3;
const ATTACK = { cell: 64, historyCells: 16, ratio: 6, floor: 1e-4 };
const MARGIN = 4 * HOP;
const FADE_IN = Float32Array.from(
  { length: HOP },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / (2 * HOP)) ** 2,
);

function likeness(mono, first, second, stride) {
  let product = 0;
  let energy = Number.EPSILON;
  for (let index = 0; index < HOP; index += stride) {
    product += mono[first + index] * mono[second + index];
    energy += mono[first + index] ** 2 + mono[second + index] ** 2;
  }
  return (2 * product) / energy;
}

/** The place near `centre` whose wave best carries on the one at `natural`. */
function bestSplice(mono, natural, centre, reach) {
  function search(from, to, step) {
    let best = { score: -Infinity };
    for (let place = from; place <= to; place += step) {
      const penalty = OFFSET_PENALTY * ((place - centre) / FREE_SEARCH) ** 2;
      const score = likeness(mono, natural, place, step) - penalty;
      best = score > best.score ? { score, place } : best;
    }
    return best.place;
  }
  const rough = search(centre - reach, centre + reach, COARSE_STEP);
  return search(rough - COARSE_STEP, rough + COARSE_STEP, 1);
}

/** Where the energy of the wave's slope leaps above its recent level. */
function findAttacks(mono) {
  const { cell, historyCells, ratio, floor } = ATTACK;
  const energies = new Float32Array(Math.floor(mono.length / cell));
  for (let index = 1; index < energies.length * cell; index++) {
    energies[Math.floor(index / cell)] += (mono[index] - mono[index - 1]) ** 2;
  }
  const attacks = [];
  for (let index = historyCells; index < energies.length; index++) {
    const history = energies.subarray(index - historyCells, index);
    const usual = history.reduce((sum, each) => sum + each) / historyCells;
    if (energies[index] > ratio * usual + floor) {
      attacks.push(index * cell);
      index += historyCells;
    }
  }
  return attacks;
}

function paddedMono(channels, length) {
  const mono = new Float32Array(length);
  for (const samples of channels) {
    samples.forEach((sample, index) => (mono[index] += sample));
  }
  return mono;
}

/**
 * Plays `audio` from `startFrame` at `rate` with its pitch kept (WSOLA). Each
 * hop fades from the wave as it would go on to the most alike wave near where
 * the tempo wants to be. Nothing is spliced round an attack, so drums are
 * neither doubled nor dropped. Read it in order, in multiples of 512 frames.
 */
export function stretch(audio, startFrame, rate) {
  let natural = startFrame;
  let heldUntil = startFrame;

  const idealFor = frame => startFrame + (frame - startFrame) * rate;
  const inputFor = (fromFrame, frameCount) => [
    Math.round(idealFor(fromFrame)) - MARGIN,
    Math.round(frameCount * rate) + 2 * MARGIN,
  ];

  /** Where the next hop is taken from. `mono` and `attacks` count from `base`. */
  function nextPlace({ mono, attacks, base }, ideal) {
    if (natural <= heldUntil) {
      return natural;
    }
    const centre = ideal - base;
    const attack = attacks.find(
      place => place > natural - base && place < centre + 2 * HOP + FREE_SEARCH,
    );
    const splice = (place, reach) =>
      base + bestSplice(mono, natural - base, Math.round(place), reach);
    if (attack === undefined) {
      return splice(centre, FREE_SEARCH);
    }
    heldUntil = base + attack + HOP;
    return splice(attack - (attack - centre) / rate, ATTACK_SEARCH);
  }

  function read(fromFrame, frameCount) {
    const [base, inputCount] = inputFor(fromFrame, frameCount);
    const input = audio.read(base, inputCount);
    if (!input) {
      return null;
    }
    const mono = paddedMono(input.channels, inputCount);
    const analysis = { mono, attacks: findAttacks(mono), base };
    const channels = input.channels.map(() => new Float32Array(frameCount));
    for (let offset = 0; offset < frameCount; offset += HOP) {
      const place = nextPlace(analysis, idealFor(fromFrame + offset));
      for (const [channel, samples] of input.channels.entries()) {
        for (let index = 0; index < HOP; index++) {
          const going = samples[natural - base + index] ?? 0;
          const coming = samples[place - base + index] ?? 0;
          channels[channel][offset + index] =
            going + (coming - going) * FADE_IN[index];
        }
      }
      natural = place + HOP;
    }
    return { channels, isLast: false };
  }

  return {
    read,
    decode: (fromFrame, frameCount) =>
      audio.decode(...inputFor(fromFrame, frameCount)),
  };
}
