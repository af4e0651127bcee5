import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MIN_MIX_CONFIDENCE } from '../../../protocol/analysis.js';
import {
  HAT,
  KICK,
  ROCK_BEAT,
  analyse,
  assertNear,
  chord,
  groove,
  mix,
  noise,
  on,
  shaped,
  silence,
  tone,
} from './madeMusic.js';

const rock = (seconds, bpm) => groove({ seconds, bpm, hits: ROCK_BEAT });

function assertOnGrid(timeMs, firstMs, periodMs) {
  const nearestMs =
    firstMs + Math.round((timeMs - firstMs) / periodMs) * periodMs;
  assertNear(timeMs, nearestMs, 15);
}

test('a steady beat gives its tempo, its first beat and a beat near the end', () => {
  fc.assert(
    fc.property(
      fc
        .integer({ min: 9000, max: 15_000 })
        .map(hundredths => hundredths / 100),
      fc.integer({ min: 0, max: 3000 }),
      (bpm, silenceMs) => {
        const heard = analyse(silence(silenceMs / 1000), rock(25, bpm));
        assertNear(heard.bpm, bpm, bpm * 0.0003);
        assert.ok(heard.bpmConfidence > MIN_MIX_CONFIDENCE);
        assertNear(heard.introBeatMs, silenceMs, 15);
        assertOnGrid(heard.outroBeatMs, silenceMs, 60_000 / bpm);
        assert.ok(heard.outroBeatMs > 10_000);
      },
    ),
    { seed: 4, numRuns: 8 },
  );
});

test('a slow metronome is not taken for twice its tempo', () => {
  const clicks = groove({ seconds: 25, bpm: 66, hits: on([0, 1, 2, 3], HAT) });
  assertNear(analyse(clicks).bpm, 66, 0.05);
});

test('a dotted rhythm does not hide the beat', () => {
  const hits = on([0, 0.75, 1.5, 2, 2.75, 3.5], HAT);
  assertNear(analyse(groove({ seconds: 25, bpm: 96, hits })).bpm, 96, 0.05);
});

test('loud hi-hats between the beats do not draw them off the bass drum', () => {
  const hits = [...on([0, 1, 2, 3], KICK), ...on([0.5, 1.5, 2.5, 3.5], HAT)];
  const heard = analyse(groove({ seconds: 25, bpm: 125, hits }));
  assertOnGrid(heard.introBeatMs, 0, 480);
  assertOnGrid(heard.outroBeatMs, 0, 480);
});

test('where every half beat sounds alike, chords place the beats and the bars', () => {
  const hits = on([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5], HAT);
  const music = groove({ seconds: 30, bpm: 120, hits, withChords: true });
  const startedLate = music.slice(silence(0.7).length);
  const heard = analyse(startedLate);
  assertNear(heard.introBeatMs, 1300, 15);
  assertOnGrid(heard.outroBeatMs, 1300, 2000);
});

test('busy cymbals do not double a slow backbeat', () => {
  const cymbal = shaped(HAT, () => 0.6);
  const hits = [
    ...on([0, 2], KICK),
    ...on(
      [1, 3],
      shaped(noise(0.15), time => Math.exp(-20 * time)),
    ),
    ...on([0.5, 1.5, 2.5, 3.5], cymbal),
  ];
  assertNear(analyse(groove({ seconds: 25, bpm: 68, hits })).bpm, 68, 0.1);
});

test('music cut in on the second beat is mixed from its next bar line', () => {
  const music = groove({
    seconds: 25,
    bpm: 120,
    hits: ROCK_BEAT,
    withChords: true,
  });
  assertNear(analyse(music.slice(silence(0.5).length)).introBeatMs, 1500, 15);
});

test('a waltz has bars of three beats', () => {
  const hits = [...on([0], KICK), ...on([0, 1, 2], HAT)];
  const waltz = groove({
    seconds: 30,
    bpm: 120,
    hits,
    withChords: true,
    beatsPerBar: 3,
  });
  const heard = analyse(waltz.slice(silence(0.7).length));
  assertNear(heard.introBeatMs, 800, 15);
  assertOnGrid(heard.outroBeatMs, 800, 1500);
});

test('loose playing has a tempo, but is not trusted for a mix', () => {
  const note = shaped(chord(0.5, [0, 4]), time => Math.exp(-9 * time));
  const lateMs = fc.sample(fc.noBias(fc.nat(190)), { seed: 3, numRuns: 120 });
  const heard = analyse(
    mix(
      60,
      lateMs.map((ms, beat) => [beat / 2 + ms / 1000, note]),
    ),
  );
  assertNear(heard.bpm, 120, 2);
  assert.ok(heard.bpmConfidence < 0.1);
  assert.equal(heard.introBeatMs, null);
});

test('each end has its own grid, where a pause shifts the beat', () => {
  const heard = analyse(rock(50, 120), silence(1.17), rock(50, 120));
  assertNear(heard.bpm, 120, 0.1);
  assertNear(heard.introBeatMs, 0, 15);
  assertOnGrid(heard.outroBeatMs, 51_170, 500);
});

test('an end without the beat, or at another tempo, offers none to mix on', () => {
  const heard = analyse(chord(40, [0, 7]), rock(70, 124), rock(40, 101));
  assertNear(heard.bpm, 124, 0.1);
  assert.equal(heard.introBeatMs, null);
  assert.equal(heard.outroBeatMs, null);
});

test('sound with no pulse has no tempo', () => {
  const note = shaped(chord(1, [0, 4]), time => Math.exp(-5 * time));
  const times = fc.sample(fc.noBias(fc.nat(29_000)), { seed: 2, numRuns: 60 });
  const freeTime = mix(
    30,
    times.map(ms => [ms / 1000, note]),
  );
  for (const sound of [
    freeTime,
    noise(20),
    tone(20, 440),
    tone(20, 87),
    KICK,
  ]) {
    const { bpm, bpmConfidence, introBeatMs, outroBeatMs } = analyse(sound);
    assert.deepEqual([bpm, introBeatMs, outroBeatMs], [null, null, null]);
    assert.ok(bpmConfidence < MIN_MIX_CONFIDENCE);
  }
});
