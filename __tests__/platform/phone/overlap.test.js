import {
  DURATION_MS,
  createFakePhone,
  isIos,
  item,
  plan,
} from './fakePhone.js';

let phone;
beforeEach(() => {
  phone = createFakePhone();
});

const approach = (transition, next = item('b', { gainDb: -1 })) =>
  phone.start(item('a', { gainDb: -5 }), {
    positionMs: 15_000,
    next,
    transition,
  });

const expectAlone = trackId => {
  expect(phone.heard()).toMatchObject([{ trackId, level: 1, rate: 1 }]);
  expect(phone.desk.tail?.fade ?? 0).toBe(0);
};

test('a crossfade keeps its power from start to end, each track at its own gain', async () => {
  await approach('crossfade');
  await phone.reach('a', 30_000);
  for (let passedMs = 0; passedMs < 11_000; passedMs += 100) {
    await phone.pass(100);
    const power = phone.heard().reduce((sum, { level }) => sum + level ** 2, 0);
    expect(power).toBeCloseTo(1, 2);
    phone
      .heard()
      .forEach(({ trackId, gainDb }) =>
        expect(gainDb).toBe({ a: -5, b: -1 }[trackId]),
      );
  }
  expect(phone.sent('advanced')).toEqual([
    { fromKey: 'a', toKey: 'b', fromPositionMs: 34_000, kindUsed: 'crossfade' },
  ]);
  expect(phone.sent('state').map(({ state }) => state)).toEqual([
    'loading',
    'playing',
    'playing',
  ]);
  expectAlone('b');
  expect(phone.desk.tail).toBeNull();
});

test('progress follows the outgoing track up to the overlap, without a break', async () => {
  await approach('crossfade');
  await phone.reach('b', 500);
  const positionsMs = phone
    .sent('progress')
    .filter(({ key }) => key === 'a')
    .map(({ positionMs }) => positionMs);
  const stepsMs = positionsMs
    .slice(1)
    .map((positionMs, index) => positionMs - positionsMs[index]);
  expect(Math.min(...stepsMs)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...stepsMs)).toBeLessThan(1000);
  expect(positionsMs.at(-1)).toBeGreaterThanOrEqual(33_500);
});

test('a DJ mix bends the outgoing tempo and enters on the first beat', async () => {
  await approach('djmix');
  await phone.reach('b', 4500);
  const [outgoing, incoming] = phone.heard();
  expect(outgoing.rate).toBe(125 / 120);
  const outgoingBeats = (outgoing.positionMs - 30_000) / 500;
  expect(outgoingBeats).toBeCloseTo((incoming.positionMs - 500) / 480, 0);
  expect(phone.desk.requests.bringIn.onTheBeat).toBe(true);
});

test('music that runs on across a join has no silence and no overlap', async () => {
  await approach('gapless');
  phone.engine.setNext(item('b'), { ...plan('gapless'), runsOn: true });
  await phone.reach('a', DURATION_MS - 4000);
  for (let passedMs = 0; passedMs < 5000; passedMs += 50) {
    await phone.pass(50);
    expect(phone.heard()).toMatchObject([{ level: 1 }]);
  }
  expectAlone('b');
  expect('takeOver' in phone.desk.requests).toBe(isIos);
});

test('other neighbours of an album need no second player', async () => {
  await approach('gapless', item('b', { album: 'Album a' }));
  await phone.reach('b', 500);
  expect(phone.desk.requests.takeOver).toBeUndefined();
});

test.each([
  [0, 'crossfade'],
  [15_000, isIos ? 'crossfade' : 'gapless'],
])(
  'a downloaded MP3 that began at %i ms ends with %s, as its position is known or not',
  async (positionMs, kindUsed) => {
    const source = { localFiles: ['a.mp3'], format: { container: 'mp3' } };
    await phone.start(item('a', { source }), {
      positionMs,
      next: item('b'),
      transition: 'crossfade',
    });
    await phone.reach('b', 500);
    expect(phone.sent('advanced')).toMatchObject([{ kindUsed }]);
  },
);

test('a seek to just before a DJ mix still blends, as a shorter crossfade', async () => {
  await approach('djmix');
  phone.engine.seek(29_000);
  await phone.reach('b', 1500);
  expect(phone.heard()).toMatchObject([
    { trackId: 'a', rate: 1 },
    { trackId: 'b' },
  ]);
  expect(phone.sent('advanced')).toMatchObject([{ kindUsed: 'crossfade' }]);
});

test('a seek to the last seconds joins at the true end', async () => {
  await approach('crossfade');
  phone.engine.seek(38_000);
  await phone.reach('b', 500);
  expect(phone.sent('advanced')).toMatchObject([
    { kindUsed: 'gapless', fromPositionMs: DURATION_MS },
  ]);
  expectAlone('b');
});

describe.each([
  ['while the second player opens', 'a', 28_000],
  ['just before the incoming track is heard', 'a', 33_950],
  ['in the middle of the fade', 'b', 3000],
])('%s', (_, trackId, positionMs) => {
  beforeEach(async () => {
    await approach('crossfade');
    await phone.reach(trackId, positionMs);
  });

  test('Pause is silent, and Play goes on from there', async () => {
    phone.engine.pause();
    await phone.pass(50);
    expect(phone.heard()).toEqual([]);
    await phone.pass(8000);
    phone.engine.play();
    await phone.pass(100);
    expectAlone(trackId);
    expect(Math.abs(phone.heard()[0].positionMs - positionMs)).toBeLessThan(
      500,
    );
  });

  test('a seek moves within the track that is shown', async () => {
    phone.engine.seek(10_000);
    await phone.pass(600);
    expectAlone(trackId);
    expect(phone.heard()[0]).toMatchObject({
      gainDb: { a: -5, b: -1 }[trackId],
    });
    expect(Math.floor(phone.heard()[0].positionMs / 1000)).toBe(10);
  });

  test('a load leaves only the new track', async () => {
    await phone.start(item('c'));
    expectAlone('c');
  });

  test('unplugging silences both players', async () => {
    phone.device.unplug();
    await phone.pass(50);
    expect(phone.heard()).toEqual([]);
    expect(phone.state()).toBe('paused');
  });

  test('a new next track is the one that follows', async () => {
    phone.engine.setNext(item('c'), plan('crossfade'));
    await phone.reach('c', 7000);
    expectAlone('c');
    expect(phone.sent('advanced').at(-1)).toMatchObject({
      fromKey: trackId,
      toKey: 'c',
    });
  });
});

test.each(['setSound', 'setVolume', 'takeOver', 'bringIn', 'crossfade'])(
  'playback goes on when the mixer fails in %s',
  async method => {
    phone.desk.failing.add(method);
    await approach('crossfade', item('b'));
    await phone.reach('b', 7000);
    expectAlone('b');
    expect(phone.sent('advanced')).toMatchObject([
      { fromKey: 'a', toKey: 'b' },
    ]);
    expect(phone.sent('error')).toEqual([]);
  },
);

test('an incoming track that cannot play lets the outgoing one finish', async () => {
  phone.faults.b = { code: 'lost', status: 404 };
  await approach('crossfade');
  await phone.reach('a', DURATION_MS - 100);
  expect(phone.heard()).toMatchObject([{ trackId: 'a', level: 1 }]);
  expect(phone.sent('progress').at(-1).positionMs).toBeGreaterThan(
    DURATION_MS - 1000,
  );
  await phone.pass(1000);
  expect(phone.sent('error')).toEqual([{ key: 'b', kind: 'decode' }]);
});
