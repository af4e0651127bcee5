import { ALBUMS } from '../../dev/standIn/cannedLibrary.js';
import { WAVE } from '../../src/downloads/subjects.js';
import { json, manyTracks } from '../downloads/support/traveller.js';
import { createListener, numbers } from './support/waveListener.js';

const TRACK_MS = 62_000;
const context = { kind: 'album', id: '1', name: 'Overlap' };

async function playAlbum(tracks = manyTracks(5, 1)) {
  const phone = await createListener();
  await phone.act(({ player }) => player.setCarryOn(true));
  await phone.act(({ player }) => player.playTracks(tracks, { context }));
  return phone;
}

async function hear(phone, count) {
  for (let heard = 0; heard < count; heard += 1) {
    await phone.wait(TRACK_MS);
  }
}

const stateOf = phone => phone.listener.player.state.get();

describe('carrying on with a wave', () => {
  it('is off at first, and remembered', async () => {
    const phone = await createListener();
    await phone.act(({ player }) =>
      player.playTracks(manyTracks(1, 1), { context }),
    );
    expect(phone.queuedIds()).toEqual(['1']);
    await phone.act(({ player }) => player.setCarryOn(true));
    await phone.restart();
    expect(stateOf(phone).carriesOn).toBe(true);
    expect(phone.queuedIds()).toEqual(['1', ...numbers(100, 10)]);
  });

  it('follows an album with no gap, seeded by it, and is a wave from then on', async () => {
    const phone = await playAlbum();
    await phone.act(({ player }) => player.toggleLike());
    expect(phone.requests).toEqual([]);
    await hear(phone, 4);
    expect(phone.requests[0].body.seed).toEqual({
      kind: 'queue',
      trackIds: numbers(1, 5),
    });
    expect(phone.platform.audio.inspect().next.item.trackId).toBe('100');
    expect(stateOf(phone).context).toEqual(context);
    await hear(phone, 1);
    expect(stateOf(phone)).toMatchObject({
      status: 'playing',
      current: { source: 'wave', track: { id: '100' } },
      context: { kind: 'wave', name: 'Overlap' },
      canShuffle: false,
    });
  });

  it.each([
    ['the switch', player => player.setCarryOn(false)],
    ['repeat', player => player.cycleRepeat()],
    [
      'a sleep timer for the end of the track',
      player => player.sleep.startForTrack(),
    ],
  ])('is called off by %s', async (_, callOff) => {
    const phone = await playAlbum();
    await hear(phone, 4);
    await phone.act(({ player }) => callOff(player));
    expect(phone.queuedIds()).toEqual(numbers(1, 5));
    await hear(phone, 1);
    expect(phone.currentId()).toBe('1');
  });

  it('stays behind the album through a like, an addition and a shuffle', async () => {
    const phone = await playAlbum();
    await hear(phone, 2);
    await phone.act(({ player }) => player.toggleLike());
    await phone.act(({ player }) => player.add(manyTracks(1, 6)));
    expect(phone.queuedIds()).toEqual([...numbers(1, 6), ...numbers(200, 10)]);
    await phone.act(({ player }) => player.setShuffle(true));
    expect(stateOf(phone).index).toBe(0);
    expect(phone.queuedIds().sort()).toEqual(numbers(1, 6));
    await hear(phone, 6);
    expect(phone.currentId()).toBe('300');
  });

  it('waits for the end of a list that comes in pages', async () => {
    const phone = await playAlbum([]);
    phone.answer(/^\/tracks\?/, () =>
      json({ items: manyTracks(3, 6), total: 8, nextCursor: null }),
    );
    const state = {
      list: {},
      seed: null,
      total: 8,
      round: 0,
      omitted: [],
      after: '5',
    };
    await phone.act(({ player }) =>
      player.playTracks(manyTracks(5, 1), {
        context,
        feed: { kind: 'paged', state },
      }),
    );
    await hear(phone, 8);
    expect(phone.queuedIds()).toEqual([...numbers(1, 8), ...numbers(100, 10)]);
  });

  it('does not follow spoken word', async () => {
    const phone = await playAlbum(
      manyTracks(1, 1).map(track => ({ ...track, spoken: true })),
    );
    expect(phone.queuedIds()).toEqual(['1']);
  });

  it('draws on the downloads offline, those near the album first', async () => {
    const phone = await playAlbum([]);
    await phone.download({ album: ALBUMS[0] });
    const album = phone.downloads.tracksOf({ album: ALBUMS[0] });
    phone.offerWave(
      manyTracks(30).map((track, at) => ({
        ...track,
        artistId: track.id,
        genres: at < 3 ? album[0].genres : ['Polka'],
      })),
    );
    await phone.download(WAVE);
    await phone.setNetwork({ connected: false });
    await phone.act(({ player }) => player.playTracks(album, { context }));
    await hear(phone, 4);
    expect(phone.queuedIds().slice(4, 7).sort()).toEqual(numbers(1000, 3));
    expect(stateOf(phone)).toMatchObject({ status: 'playing', index: 4 });
  });
});
