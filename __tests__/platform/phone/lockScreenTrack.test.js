import { createFakePhone, isIos, item } from './fakePhone.js';

test.each(['gapless', 'crossfade'])(
  'the lock screen follows a %s join, with the server’s cover and never the file’s',
  async transition => {
    const { device, start, reach } = createFakePhone();
    const shown = () => (isIos ? device.player.track() : device.nowPlaying);
    const artwork = 'http://nas.test/cover';
    await start(item('a', { artwork }), {
      positionMs: 15_000,
      next: item('b'),
      transition,
    });
    expect(device.setUpOptions.autoUpdateMetadata ?? true).toBe(isIos);
    expect(shown()).toMatchObject({ title: 'Title a', artwork });
    await reach('b', 500);
    expect(shown()).toMatchObject({ title: 'Title b', artwork: undefined });
  },
);
