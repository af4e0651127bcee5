import { createFakePhone, isIos, item, plan } from './fakePhone.js';

describe.each([
  ['with the mixer', true],
  ['without the mixer', false],
])('%s', (_, withMixer) => {
  let phone;
  beforeEach(() => {
    phone = createFakePhone({ withMixer });
  });

  test('the system player is left alone until something is to be played', async () => {
    phone.engine.setVolume(0.5, 40);
    phone.engine.stop();
    await phone.pass(500);
    expect(phone.device.setUpOptions).toBeNull();

    await phone.start(item('a'), { positionMs: 12_000 });
    expect(phone.heard()).toMatchObject([{ trackId: 'a', level: 0.5 }]);
    expect(phone.sent('progress')[0].positionMs).toBeGreaterThanOrEqual(12_000);
  });

  test('track-player never holds more than the current and the next track', async () => {
    const upcoming = ['c', 'd'];
    phone.engine.on('advanced', () =>
      phone.engine.setNext(item(upcoming.shift()), plan('gapless')),
    );
    await phone.start(item('a'), { positionMs: 38_000, next: item('b') });
    await phone.reach('c', 1000);
    expect(phone.device.player.queue.map(track => track.title)).toEqual([
      'Title c',
      'Title d',
    ]);
  });

  test('a track plays again after it has ended', async () => {
    await phone.start(item('a'), { positionMs: 39_000 });
    await phone.pass(2000);
    expect(phone.sent('ended')).toEqual([{ key: 'a' }]);

    phone.engine.play();
    await phone.pass(1000);
    expect(phone.heard()[0].positionMs).toBeLessThan(1000);
  });

  test('a stall shows as buffering and ends by itself', async () => {
    await phone.start(item('a'));
    phone.faults.a = { code: 'stall' };
    await phone.pass(5000);
    expect(phone.state()).toBe('buffering');

    delete phone.faults.a;
    await phone.pass(500);
    expect(phone.state()).toBe('playing');
    expect(phone.sent('error')).toEqual([]);
  });

  test('a stall that never ends becomes a network error', async () => {
    await phone.start(item('a'));
    phone.faults.a = { code: 'stall' };
    await phone.pass(61_000);
    expect(phone.sent('error')).toEqual([{ key: 'a', kind: 'network' }]);

    delete phone.faults.a;
    await phone.pass(500);
    expect(phone.heard()).toEqual([]);
  });

  const vague = isIos
    ? 'ios_failed_to_load_resource'
    : 'android-io-bad-http-status';
  const damaged = isIos
    ? 'ios_track_unplayable'
    : 'android-parsing-container-malformed';
  test.each([
    [vague, null, 'network'],
    [vague, 502, 'network'],
    [vague, 200, 'network'],
    [vague, 401, 'auth'],
    [vague, 404, 'decode'],
    [vague, 422, 'decode'],
    [damaged, 200, 'decode'],
    [damaged, null, 'network'],
  ])(
    '%s with the server answering %s is a %s error',
    async (code, status, kind) => {
      phone.faults.a = { code, status };
      await phone.start(item('a'));
      expect(phone.sent('error')).toEqual([{ key: 'a', kind }]);
    },
  );

  test('a damaged download is judged without the server', async () => {
    phone.faults.a = { code: vague };
    await phone.start(item('a', { source: { localFiles: ['a.m4a'] } }));
    expect(phone.sent('error')).toEqual([{ key: 'a', kind: 'decode' }]);
    expect(phone.requests).toEqual([]);
  });

  test('the track after a failure starts from its beginning, at the set volume', async () => {
    phone.engine.setVolume(0.25, 0);
    phone.faults.a = { fromMs: 20_500, code: damaged };
    await phone.start(item('a'), { positionMs: 20_000 });
    await phone.pass(1000);
    await phone.start(item('b'));
    expect(phone.heard()).toMatchObject([{ trackId: 'b', level: 0.25 }]);
    expect(phone.heard()[0].positionMs).toBeLessThan(1000);
  });

  test('a stream that pauses the player as it breaks off is an error, not a pause', async () => {
    await phone.start(item('a'));
    phone.faults.a = { status: null };
    phone.device.player.setPlayWhenReady(false);
    phone.device.player.fail(vague);
    await phone.pass(100);
    expect(phone.sent('error')).toEqual([{ key: 'a', kind: 'network' }]);
    expect(phone.state()).not.toBe('paused');

    await phone.start(item('a', { key: 'again' }), { positionMs: 1000 });
    expect(phone.heard()).toMatchObject([{ trackId: 'a' }]);
  });

  test('a refused set-up fails the track, and the next load sets up again', async () => {
    jest
      .spyOn(phone.trackPlayer, 'setupPlayer')
      .mockRejectedValueOnce(new Error('refused'));
    await phone.start(item('a'));
    expect(phone.sent('error')).toMatchObject([{ key: 'a' }]);

    await phone.start(item('b'));
    expect(phone.heard()).toMatchObject([{ trackId: 'b' }]);
  });
});
