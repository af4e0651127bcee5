import { EQ_PRESETS } from '../../../src/playback/sound/equalizer.js';
import { createFakePhone, isIos, item } from './fakePhone.js';

const FLAT = { gainDb: 0, eqDb: EQ_PRESETS.flat, preampDb: 0, spatial: false };

test('gain, preamp and spatial audio reach the mixer', async () => {
  const phone = createFakePhone();
  await phone.start(item('a', { gainDb: -6 }));
  expect(phone.desk.sound).toMatchObject({ gainDb: -6, spatial: false });

  phone.engine.setSound({ ...FLAT, gainDb: -2, preampDb: -5, spatial: true });
  await phone.pass(50);
  expect(phone.desk.sound).toMatchObject({ gainDb: -7, spatial: true });
});

test('a track of unknown peak is boosted only where a limiter catches it', async () => {
  const phone = createFakePhone();
  await phone.start(item('a', { gainDb: 6 }));
  expect(phone.heard()[0].gainDb).toBe(isIos ? 6 : 0);
});

test('a track of known peak is boosted, and the next is not', async () => {
  let delayMs = 0;
  const phone = createFakePhone({ bridgeDelayMs: () => delayMs });
  await phone.start(item('quiet', { gainDb: 4, isPeakKnown: true }), {
    positionMs: 38_000,
    next: item('loud', { gainDb: -3 }),
  });
  expect(phone.heard()[0].gainDb).toBe(4);
  delayMs = 500;
  await phone.reach('loud', 0);
  expect(phone.heard()[0].gainDb).toBe(-3);
  await phone.pass(5000);
  expect(phone.heard()[0].gainDb).toBe(-3);
});

test('a failing effect costs Android its boost, but no transition', async () => {
  const phone = createFakePhone();
  phone.desk.isEffectBroken = true;
  await phone.start(item('a', { gainDb: 4, isPeakKnown: true }));
  expect(phone.heard()[0].gainDb).toBe(isIos ? 4 : 0);
  expect(phone.engine.delivery().gainDb).toBe(isIos ? 4 : 0);
  expect(phone.engine.capabilities().overlap).toBe(true);
});

test('a track has its own gain from its first moment, however slow JavaScript is', async () => {
  let delayMs = 0;
  const phone = createFakePhone({ bridgeDelayMs: () => delayMs });
  await phone.start(item('quiet'), {
    positionMs: 38_000,
    next: item('loud', { gainDb: -10 }),
  });
  delayMs = 500;
  await phone.reach('loud', 0);
  expect(phone.heard()).toMatchObject([{ positionMs: 0, gainDb: -10 }]);
});

test('a failing effect costs only the equalizer, and a flat one needs no effect', async () => {
  const phone = createFakePhone();
  phone.desk.isEffectBroken = true;
  await phone.start(item('a', { gainDb: -3 }));
  expect(phone.engine.capabilities().eq).toBe(true);

  const bass = { eqDb: EQ_PRESETS.bass, preampDb: -6 };
  phone.engine.setSound({ ...FLAT, ...bass, gainDb: -3 });
  await phone.pass(50);
  expect(phone.engine.capabilities()).toMatchObject({
    overlap: true,
    tempo: true,
    eq: false,
  });
  expect(phone.heard()).toMatchObject([{ level: 1, gainDb: -3 }]);
});

test('a raised band lifts its own frequency and leaves far ones alone', async () => {
  const phone = createFakePhone();
  phone.engine.setSound({ ...FLAT, eqDb: [0, 0, 0, 0, 0, 12, 0, 0, 0, 0] });
  await phone.start(item('a'));
  const { gainsDb, centresHz, upperEdgesHz } = phone.desk.sound;
  const gainDbAt = frequencyHz =>
    gainsDb[
      (isIos ? centresHz : upperEdgesHz).findIndex(each => each >= frequencyHz)
    ];
  expect(gainDbAt(1000)).toBeCloseTo(12, 1);
  expect(gainDbAt(125)).toBeCloseTo(0, 0);
  expect(gainDbAt(16_000)).toBeCloseTo(0, 0);
});

test('spatial audio is offered only with headphones that have it', () => {
  const phone = createFakePhone();
  expect(phone.engine.capabilities()).toMatchObject({
    overlap: true,
    tempo: true,
    eq: true,
    spatial: false,
  });
  phone.desk.hasSpatialHeadphones = true;
  expect(phone.engine.capabilities().spatial).toBe(true);
});

test.each([true, false])(
  'the sleep fade falls evenly to silence (mixer: %s)',
  async withMixer => {
    const phone = createFakePhone({ withMixer });
    await phone.start(item('a'));
    phone.engine.setVolume(0, 10_000);
    await phone.pass(7500);
    expect(phone.heard()[0].level).toBeCloseTo(0.25, 1);
    await phone.pass(2600);
    expect(phone.heard()).toEqual([]);
  },
);

test('without the mixer, loud tracks are still turned down and nothing else is offered', async () => {
  const phone = createFakePhone({ withMixer: false });
  expect(phone.engine.capabilities()).toMatchObject({
    overlap: false,
    tempo: false,
    eq: false,
    spatial: false,
  });
  await phone.start(item('loud', { gainDb: -6.02 }));
  expect(phone.heard()[0].level).toBeCloseTo(0.5);
  await phone.start(item('quiet', { gainDb: 6 }));
  expect(phone.heard()[0].level).toBe(1);
});

test('a mixer that failed is tried again with the next track', async () => {
  const phone = createFakePhone();
  phone.desk.failing.add('setSound');
  await phone.start(item('a', { gainDb: -6 }));
  expect(phone.engine.capabilities().eq).toBe(false);

  phone.desk.failing.clear();
  await phone.start(item('b', { gainDb: -6 }));
  expect(phone.engine.capabilities().eq).toBe(true);
  expect(phone.heard()).toMatchObject([{ level: 1, gainDb: -6 }]);
});
