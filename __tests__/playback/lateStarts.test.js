import { PLAYLIST } from '../../dev/standIn/cannedHousehold.js';
import { ALBUMS } from '../../dev/standIn/cannedLibrary.js';
import {
  createTraveller,
  json,
  manyTracks,
  refusal,
} from '../downloads/support/traveller.js';
import { settle, signIn } from '../support/standInDevice.js';

const PARTY = {
  id: 'party',
  hostDeviceId: 'device-of-member',
  queue: [],
  tracks: [],
};
/** By the kind of context that each starts, the ways to play music that has to be fetched first. */
const STARTS = {
  album: ({ library }) => library.play({ album: { id: ALBUMS[0].id } }),
  artist: ({ library }) => library.play({ artist: { id: '1' } }),
  playlist: ({ library }) => library.play({ playlist: PLAYLIST }),
  wave: ({ wave }) => wave.start(),
  party: ({ party }) => party.host(),
};

let phone;
beforeEach(async () => {
  phone = await createTraveller();
  phone.answer(/^\/party/, () => json({ party: PARTY }));
});
const playingKind = () => phone.listener.player.state.get().context?.kind;

/** Starts it, and returns the function that lets the server's first answer arrive. */
async function startSlowly(start) {
  const { platform } = phone;
  const { fetch } = platform;
  let release;
  const released = new Promise(resolve => (release = resolve));
  platform.fetch = async (...request) =>
    (await Promise.all([fetch(...request), released]))[0];
  const starting = start(phone.listener);
  await settle();
  platform.fetch = fetch;
  return () => Promise.all([release(), starting]);
}

describe.each(Object.entries(STARTS))('a slow %s', (kind, start) => {
  it('leaves what was started since', async () => {
    const arrive = await startSlowly(start);
    phone.listener.player.playTracks(manyTracks(2));
    await arrive();
    expect(playingKind()).toBe('queue');
  });

  it('wins over an earlier request that is answered first', async () => {
    const earlier = await startSlowly(({ library }) =>
      library.playAll({}, { context: { kind: 'library' } }),
    );
    const arrive = await startSlowly(start);
    await earlier();
    await arrive();
    expect(playingKind()).toBe(kind);
  });

  it('stays silent after a sign-out', async () => {
    const arrive = await startSlowly(start);
    await phone.services.account.signOut();
    await arrive();
    expect(phone.platform.audio.inspect().played).toEqual([]);
    expect(phone.services.toasts.current.get()).toBeNull();
  });
});

test('an album that is queued slowly stays silent for the next user', async () => {
  const arrive = await startSlowly(({ library }) =>
    library.addToQueue({ album: { id: ALBUMS[0].id } }),
  );
  await signIn(phone.services, 'owner');
  await arrive();
  expect(phone.platform.audio.inspect().played).toEqual([]);
});

test("the next user sees neither the last one's Undo nor their late failure", async () => {
  phone.answer(/^\/tracks/, () => refusal(500, 'internal'));
  const arrive = await startSlowly(STARTS.artist);
  await phone.listener.library.likeAll({ album: ALBUMS[0] }, true);
  expect(phone.toast()).toBe('library:likedAll');
  await signIn(phone.services, 'owner');
  expect(phone.services.toasts.current.get()).toBeNull();
  await arrive();
  expect(phone.services.toasts.current.get()).toBeNull();
});
