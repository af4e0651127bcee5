import { TRANSFER_WINDOW_MS } from '../../../protocol/devices.js';
import { describePlace } from '../../../src/devices/remote/describePlace.js';
import { playingOn } from './testHome.js';

const DEN = { id: 'den', name: 'Den' };

async function casting() {
  const all = await playingOn('phone');
  await all.phone.speakers.playOn(DEN);
  await all.home.pass();
  return all;
}

async function movedOffSpeaker() {
  const all = await casting();
  all.kitchen.remote.playHere();
  await all.home.pass();
  return all;
}

const heard = home => [home.castApi.speakerState(), ...home.sounding()];

it('a remote names the speaker that the other device plays on', async () => {
  const { home, phone, kitchen } = await casting();
  const place = () =>
    describePlace(kitchen.remote.device.get(), kitchen.inCharge.state.get());
  expect(place()).toBe('Playing on Den');
  phone.speakers.playHere();
  await home.pass();
  expect(place()).toBe('Playing on phone');
});

it('a speaker that is chosen on a remote gets the music that was shown', async () => {
  const { home, phone } = await playingOn('kitchen');
  await phone.speakers.playOn(DEN);
  phone.remote.playHere();
  await home.pass();
  expect(heard(home)).toEqual(['playing']);
});

describe('once music has moved from a speaker to another device', () => {
  it('the speaker is free for others', async () => {
    const { home } = await movedOffSpeaker();
    await home.pass(TRANSFER_WINDOW_MS);
    expect(heard(home)).toEqual([null, 'kitchen 1']);
  });

  it('it goes back to the speaker if that device closes at once', async () => {
    const { home, kitchen } = await movedOffSpeaker();
    kitchen.signOut();
    await home.pass(TRANSFER_WINDOW_MS);
    expect(heard(home)).toEqual(['playing']);
  });

  it('Play here plays here, and not on the speaker', async () => {
    const { home, phone } = await movedOffSpeaker();
    phone.remote.playHere();
    await home.pass();
    expect(heard(home)).toEqual([null, 'phone 1']);
  });

  it('a reload of the first device does not pause it', async () => {
    const { home, phone } = await movedOffSpeaker();
    // A page that is reloaded says no goodbye to its speaker.
    const keys = phone.keyValue.keys();
    const saved = keys.map(key => [key, phone.keyValue.get(key)]);
    jest.spyOn(home.castApi, 'delete').mockResolvedValue();
    phone.signOut();
    saved.forEach(entry => phone.keyValue.set(...entry));
    home.castApi.isHeld = true;
    const reloaded = phone.reload();
    await home.pass();
    expect(reloaded.speakers.current.get()).toEqual(DEN);
    expect(heard(home)).toEqual(['paused', 'kitchen 1']);
  });
});
