import assert from 'node:assert/strict';
import { createChance } from '../../../dev/demoMusic/chance.js';
import { describeSound } from '../../src/analysis/describeSound.js';
import { SAMPLE_RATE } from '../../src/analysis/sound/signal.js';
import { createSoundCollector } from '../../src/analysis/soundCollector.js';

const chance = createChance('analysis');
const turn = (hz, time) => Math.sin(2 * Math.PI * hz * time);

const render = (seconds, wave) =>
  new Float32Array(Math.round(seconds * SAMPLE_RATE)).map((_, index) =>
    wave(index / SAMPLE_RATE),
  );

export const silence = seconds => render(seconds, () => 0);
export const noise = seconds =>
  render(seconds, () => chance.between(-0.3, 0.3));
export const tone = (seconds, hz) =>
  render(seconds, time => 0.3 * turn(hz, time));

/** Multiplies a sound by `gain(seconds)`. */
export const shaped = (samples, gain) =>
  samples.map((sample, index) => sample * gain(index / SAMPLE_RATE));

/** `notes` are in semitones above the A of 220 Hz. */
export function chord(seconds, notes) {
  const pitches = notes.map(note => 220 * 2 ** (note / 12));
  return render(
    seconds,
    time =>
      Math.min(1, time * 50, (seconds - time) * 50) *
      pitches.reduce((sum, hz) => sum + 0.06 * turn(hz, time), 0),
  );
}

export const KICK = render(
  0.2,
  time => 0.5 * Math.exp(-25 * time) * turn(110 - 150 * time, time),
);
const HISS = noise(0.1).map((sample, index, all) => sample - all.at(index - 1));
export const HAT = shaped(HISS, time => 0.7 * Math.exp(-50 * time));

/** Mixes `[atSeconds, sound]` pairs. */
export function mix(seconds, parts) {
  const samples = silence(seconds);
  for (const [at, sound] of parts) {
    const start = Math.round(at * SAMPLE_RATE);
    for (let index = 0; index < sound.length; index++) {
      samples[start + index] += sound[index];
    }
  }
  return samples;
}

const TRIADS = [
  [0, 4, 7],
  [5, 9, 12],
  [2, 7, 11],
];

/** Repeats a bar of `[beat, sound]` hits, with a new chord on each bar if asked. */
export function groove({
  seconds,
  bpm,
  hits,
  withChords = false,
  beatsPerBar = 4,
}) {
  const beat = 60 / bpm;
  const chords = withChords
    ? TRIADS.map(notes => chord(beatsPerBar * beat, notes))
    : [];
  const bars = Array.from(
    { length: Math.ceil(seconds / beat / beatsPerBar) },
    (_, bar) =>
      [...hits, [0, chords[bar % TRIADS.length] ?? []]].map(([at, sound]) => [
        (beatsPerBar * bar + at) * beat,
        sound,
      ]),
  );
  return mix(seconds, bars.flat());
}

export const on = (beats, sound) => beats.map(beat => [beat, sound]);
const SOFT_HAT = shaped(HAT, () => 0.3);
export const ROCK_BEAT = [
  ...on([0, 1, 2, 3], KICK),
  ...on([1, 3], HAT),
  ...on([0, 0.5, 1.5, 2, 2.5, 3.5], SOFT_HAT),
];

export const asBytes = samples =>
  Buffer.from(new Int16Array(samples.map(sample => sample * 32_000)).buffer);

/** Analyses sounds played one after another. */
export function analyse(...sounds) {
  const collector = createSoundCollector();
  sounds.map(asBytes).forEach(collector.add);
  return describeSound(collector.finish());
}

export const assertNear = (actual, expected, tolerance) =>
  assert.ok(
    actual !== null && Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`,
  );
