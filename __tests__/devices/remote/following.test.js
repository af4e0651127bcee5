import { FOLLOWED_FOR_MS } from '../../../src/devices/remote/following.js';
import { SILENCE_MAX_MS } from '../../../src/devices/remote/link.js';
import { ALBUM, someTracks } from '../../playback/support/testPlayer.js';
import { playingOn, startHome } from './testHome.js';

async function startNewMusic(home, device) {
  device.inCharge.playTracks(someTracks(3, 50), { context: ALBUM, index: 1 });
  await home.pass();
  return home.sounding();
}

describe('new music', () => {
  it('starts here beside a device that was only followed, and can be resumed here', async () => {
    const { home, phone } = await playingOn('kitchen');
    expect(await startNewMusic(home, phone)).toEqual(['phone 51', 'kitchen 1']);
    phone.inCharge.pause();
    await home.pass();
    expect(phone.shownOn()).toBe('kitchen');
    phone.engine.command('play');
    await home.pass();
    expect([phone.shownOn(), home.sounding()]).toEqual([
      null,
      ['phone 51', 'kitchen 1'],
    ]);
  });

  it('says that the followed device plays on, and offers to pause it', async () => {
    const { home, phone } = await playingOn('kitchen');
    await startNewMusic(home, phone);
    expect(phone.toast()).toBe('devices:remote.stillPlaying');
    phone.toasts.undo();
    await home.pass();
    expect(home.sounding()).toEqual(['phone 51']);
  });

  it('stops saying so once that device is paused', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen');
    await startNewMusic(home, phone);
    kitchen.inCharge.pause();
    await home.pass();
    expect(phone.toast()).toBeUndefined();
  });

  it('starts where the music was moved to, also after a reload', async () => {
    const { home, phone } = await playingOn('phone');
    phone.playOn('kitchen');
    await home.pass();
    const reloaded = phone.reload();
    await home.pass();
    expect(await startNewMusic(home, reloaded)).toEqual(['kitchen 51']);
  });

  it('starts on an idle device that was chosen, without the tracks that are gone', async () => {
    const home = startHome();
    const [phone] = [home.open('phone'), home.open('kitchen')];
    await home.pass();
    phone.playOn('kitchen');
    await home.pass();
    home.hiddenIds.push('50');
    expect(await startNewMusic(home, phone)).toEqual(['kitchen 51']);
  });

  it('is never shown in part, though its tracks are known before the last press is answered', async () => {
    const { home, phone } = await playingOn('kitchen');
    phone.playOn('kitchen');
    const shown = new Set();
    phone.inCharge.state.subscribe(({ current, context }) =>
      shown.add(`${context.kind} ${current.track.id}`),
    );
    phone.inCharge.playTracks(someTracks(5, 50));
    phone.inCharge.cycleRepeat();
    await home.pass();
    expect([...shown]).toEqual(['queue 50']);
  });

  it('starts here again once the chosen device has long been paused', async () => {
    const { home, phone } = await playingOn('phone');
    phone.playOn('kitchen');
    await home.pass();
    phone.inCharge.pause();
    await home.pass();
    phone.clock.advance(FOLLOWED_FOR_MS - 5000);
    expect(phone.shownOn()).toBe('kitchen');
    await home.pass(5000);
    expect(await startNewMusic(home, phone)).toEqual(['phone 51']);
  });

  it('follows music that a remote moves between two other devices', async () => {
    const { home, phone } = await playingOn('kitchen');
    home.open('tv', { isTv: true });
    await home.pass();
    phone.playOn('tv');
    await home.pass();
    expect([phone.shownOn(), home.sounding()]).toEqual(['tv', ['tv 1']]);
    expect(await startNewMusic(home, phone)).toEqual(['tv 51']);
  });
});

it.each([true, false])(
  'a move takes along that a wave carries on (%s)',
  async isOn => {
    const { home, phone, kitchen } = await playingOn('phone');
    phone.player.setCarryOn(isOn);
    kitchen.player.setCarryOn(!isOn);
    await home.pass();
    const { feed } = phone.player.state.get();
    phone.playOn('kitchen');
    await home.pass();
    expect(kitchen.player.state.get()).toMatchObject({ carriesOn: isOn, feed });
  },
);

describe('a device stops being shown as playing', () => {
  it('at once when it closes', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen');
    kitchen.signOut();
    await home.pass(0);
    expect([phone.shownOn(), phone.shownIds()]).toEqual([null, []]);
  });

  it('when it falls silent, until it is heard from again', async () => {
    const { home, phone } = await playingOn('kitchen');
    home.board.loses = () => true;
    await home.pass(SILENCE_MAX_MS);
    expect(phone.shownOn()).toBeNull();
    home.board.loses = () => false;
    await home.pass(SILENCE_MAX_MS);
    expect(phone.shownOn()).toBe('kitchen');
  });

  it('when it leaves a press unanswered, which is said', async () => {
    const { home, phone } = await playingOn('kitchen');
    home.board.loses = () => true;
    phone.inCharge.next();
    await home.pass(5000);
    expect([phone.shownOn(), phone.toast()]).toEqual([
      null,
      'devices:outcome.silent',
    ]);
  });

  it('but not for a short restart of the server, which a press waits out', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen');
    [kitchen, phone].forEach(({ push }) =>
      push.disconnect({ isReconnecting: true }),
    );
    await home.pass();
    phone.inCharge.next();
    for (const { push } of [phone, kitchen]) {
      expect(phone.shownOn()).toBe('kitchen');
      push.connect();
      await home.pass();
    }
    expect(home.sounding()).toEqual(['kitchen 2']);
    expect(phone.inCharge.state.get().index).toBe(1);
  });
});
