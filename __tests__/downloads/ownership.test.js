import { ALBUMS } from '../../dev/standIn/cannedLibrary.js';
import { enterDemo } from '../../src/account/accountApi.js';
import { WAVE } from '../../src/downloads/subjects.js';
import { ownerPath } from '../../src/storage/table.js';
import { STAND_IN_URL, settle, signIn } from '../support/standInDevice.js';
import { createTravellerWithSound, manyTracks } from './support/traveller.js';

const [album] = ALBUMS;

let phone;
beforeEach(async () => {
  phone = await createTravellerWithSound();
});

describe('whose downloads they are', () => {
  const becomeGuest = () =>
    phone.services.account.signIn(STAND_IN_URL, enterDemo);

  it('keeps them through an expired session and a new address, for that user alone', async () => {
    await phone.download({ album });
    phone.standIn.setMode('401');
    await phone.listener.reachability.check();
    await settle();
    phone.standIn.setMode('normal');

    await signIn(phone.services, 'owner');
    await phone.wait(3000);
    expect(phone.playableIds()).toEqual([]);
    await signIn(phone.services, 'member', 'http://elsewhere.test');
    expect(phone.chosenIds()).toHaveLength(4);
    expect(phone.soundFiles()).toHaveLength(4);
  });

  it('stops a guest at 20 tracks, the offline wave included', async () => {
    await becomeGuest();
    await phone.download({ album });
    phone.offerWave(manyTracks(50));
    await phone.download(WAVE);
    expect(phone.toast()).toBe('downloads:guestLimit');
    await phone.download({ album: ALBUMS[1] });
    expect(phone.downloads.countsOf({ album: ALBUMS[1] })).toBeNull();
    expect(phone.soundFiles()).toHaveLength(20);
  });

  it("deletes a guest's at their end, and everyone's with the server", async () => {
    const { account } = phone.services;
    await phone.download({ album });
    await becomeGuest();
    await phone.download({ album });
    expect(phone.soundFiles()).toHaveLength(8);
    await account.signOut();
    expect(phone.soundFiles()).toHaveLength(4);

    await account.removeServer('stand-in');
    expect(phone.platform.files.paths()).toEqual([]);
    expect(phone.platform.keyValue.keys().join()).not.toContain('stand-in');
  });

  it("lets no server's id steer a path", () => {
    expect(ownerPath('../..', 'a/B')).toMatch(/^[a-z0-9_]+\/[a-z0-9_]+$/);
  });
});
