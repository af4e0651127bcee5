import { createFakePhone, isIos, item } from './fakePhone.js';

let phone;
beforeEach(async () => {
  phone = createFakePhone();
  await phone.start(item('a', { artwork: 'http://nas.test/cover' }));
});

async function takeCall(meanwhile = () => {}) {
  phone.device.startCall();
  await phone.pass(2000);
  expect(phone.heard()).toEqual([]);
  meanwhile();
  await phone.pass(2000);
  phone.device.endCall();
  await phone.pass(500);
}

describe('calls and headphones', () => {
  test('music that a call interrupted comes back after it', async () => {
    await takeCall(() => expect(phone.state()).toBe('paused'));
    expect(phone.heard()).toMatchObject([{ trackId: 'a' }]);
    expect(phone.state()).toBe('playing');
  });

  test('music paused just before a call stays paused', async () => {
    phone.engine.pause();
    await phone.pass(100);
    await takeCall();
    expect(phone.heard()).toEqual([]);
  });

  test('music paused during a call stays paused', async () => {
    await takeCall(phone.engine.pause);
    expect(phone.heard()).toEqual([]);
  });

  test('Play during a call is shown as paused again', async () => {
    phone.engine.pause();
    await phone.pass(100);
    phone.device.startCall();
    await phone.pass(100);
    const statesBefore = phone.sent('state').length;
    phone.engine.play();
    await phone.pass(500);
    expect(phone.sent('state').slice(statesBefore)).toEqual([
      { key: 'a', state: 'paused' },
    ]);
  });

  test('unplugging pauses, and a later call does not undo that', async () => {
    phone.device.unplug();
    await phone.pass(5000);
    expect(phone.state()).toBe('paused');
    await takeCall();
    expect(phone.heard()).toEqual([]);

    phone.engine.play();
    await phone.pass(100);
    expect(phone.heard()).toMatchObject([{ trackId: 'a' }]);
  });

  test('unplugging while a failed track waits for the network stops its retry', async () => {
    phone.faults.a = { code: 'lost', status: null };
    await phone.pass(500);
    phone.device.unplug();
    await phone.pass(100);
    expect(phone.sent('command')).toEqual([{ name: 'pause' }]);
  });
});

if (isIos) {
  describe('Siri, which interrupts as a call does', () => {
    test.each([
      ['Resume', 'a', () => phone.engine.play()],
      ['Next', 'b', () => phone.engine.load(item('b'))],
    ])('%s is heard once Siri has gone', async (_, trackId, ask) => {
      await takeCall(ask);
      expect(phone.heard()).toMatchObject([{ trackId }]);
      expect(phone.state()).toBe('playing');
    });

    test('an end that is never reported does not undo a later unplugging', async () => {
      phone.device.startCall();
      await phone.pass(2000);
      phone.device.isInCall = false;
      phone.engine.play();
      await phone.reach('a', 3000);
      phone.device.unplug();
      await phone.pass(5000);
      await takeCall();
      expect(phone.heard()).toEqual([]);
    });
  });
}

describe('the lock screen', () => {
  test('shows the track with its artwork', () => {
    expect(phone.device.player.track()).toMatchObject({
      title: 'Title a',
      artist: 'The Salt Orchard',
      album: 'Album a',
      artwork: 'http://nas.test/cover',
      duration: 40,
    });
  });

  test.each([
    ['remote-play', undefined, { name: 'play' }],
    ['remote-pause', undefined, { name: 'pause' }],
    ['remote-next', undefined, { name: 'next' }],
    ['remote-previous', undefined, { name: 'previous' }],
    ['remote-seek', { position: 12.5 }, { name: 'seek', value: 12_500 }],
    [
      isIos ? 'remote-like' : 'remote-jump-forward',
      { interval: 15 },
      { name: 'like' },
    ],
  ])('passes %s on as a command', async (button, event, command) => {
    await phone.device.press(button, event);
    expect(phone.sent('command')).toEqual([command]);
  });

  if (!isIos) {
    test.each([
      [true, false, [{ name: 'like' }]],
      [true, true, []],
      [false, true, [{ name: 'like' }]],
      [false, false, []],
      [undefined, true, [{ name: 'like' }]],
    ])(
      'takes a rating of %s where liked is %s',
      async (rating, liked, sent) => {
        expect(phone.device.options.ratingType).toBe('Heart');
        phone.engine.setLiked(liked);
        await phone.device.press('remote-set-rating', { rating });
        expect(phone.sent('command')).toEqual(sent);
      },
    );
  }

  test('fills the heart while a liked track plays', async () => {
    const heart = () =>
      isIos
        ? phone.device.options.likeOptions.isActive
        : phone.device.options.forwardIcon.uri === 'ic_liked';
    expect(phone.device.options.capabilities).toContain(
      isIos ? 'Like' : 'JumpForward',
    );
    expect(heart()).toBe(false);

    phone.engine.setLiked(true);
    await phone.pass(100);
    expect(heart()).toBe(true);

    await phone.start(item('b'));
    expect(heart()).toBe(false);
  });
});
