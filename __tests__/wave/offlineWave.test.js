import { ALBUMS } from '../../dev/standIn/cannedLibrary.js';
import { WAVE } from '../../src/downloads/subjects.js';
import { json, manyTracks } from '../downloads/support/traveller.js';
import { createListener, numbers } from './support/waveListener.js';

async function travelWith(tracks, { feelOf, settings } = {}) {
  const phone = await createListener();
  await phone.download({ album: ALBUMS[0] });
  phone.offerWave(tracks, feelOf);
  await phone.download(WAVE);
  await phone.setNetwork({ connected: false });
  await phone.act(({ wave }) => wave.start(settings));
  return phone;
}

describe('the offline wave', () => {
  it('draws on other downloads only while it has too few of its own', async () => {
    const lacking = await travelWith([]);
    expect(new Set(lacking.queuedIds())).toEqual(new Set(numbers(11, 4)));
    const stocked = await travelWith(manyTracks(10));
    expect(stocked.queuedIds().sort()).toEqual(numbers(1000, 10));
  });

  it('plays the longest rested first, however little the queue remembers', async () => {
    const phone = await travelWith(manyTracks(20));
    const heard = phone.queuedIds().slice(0, 10);
    await phone.act(({ player }) => heard.slice(1).forEach(player.next));
    await phone.restart();
    await phone.act(({ wave }) => wave.start());
    expect([...heard, ...phone.queuedIds()].sort()).toEqual(numbers(1000, 20));
  });

  it('repeats its few gentle tracks for Sleep, and their finishes teach nothing', async () => {
    const phone = await travelWith(manyTracks(20), {
      feelOf: ({ id }) => ({ intensity: id < 1003 ? 0.1 : 0.9 }),
      settings: { activity: 'sleep' },
    });
    await phone.wait(62_000);
    await phone.act(({ player }) => player.next());
    const playedIds = new Set(phone.queuedIds());
    await phone.setNetwork({ connected: true });
    expect(phone.standIn.events()).toMatchObject([
      { kind: 'finish', teaches: false },
      { kind: 'skip', teaches: true },
    ]);
    expect(playedIds).toEqual(new Set(numbers(1000, 3)));
  });

  it.each([
    ['gentle', 0.1],
    ['gentlest', 0.5],
  ])(
    'finds the %s tracks of a downloaded album for Sleep',
    async (_, least) => {
      const phone = await createListener();
      const feelOf = id => ({ intensity: id < 13 ? least : 0.9 });
      phone.answer(/wave\/feels/, () =>
        json({ items: numbers(11, 4).map(id => ({ id, feel: feelOf(id) })) }),
      );
      await phone.download({ album: ALBUMS[0] });
      phone.offerWave(manyTracks(10), ({ id }) => feelOf(id));
      await phone.download(WAVE);
      await phone.wait(5000);
      await phone.setNetwork({ connected: false });
      await phone.restart();
      await phone.act(({ wave }) => wave.start({ activity: 'sleep' }));
      expect(new Set(phone.queuedIds())).toEqual(new Set(numbers(11, 2)));
    },
  );

  it('plays a work whole and in order, and rests all of it after a skip', async () => {
    const phone = await travelWith(
      manyTracks(24).map((track, at) => ({
        ...track,
        albumId: '9',
        albumPosition: at,
        work: `Sonata ${Math.floor(at / 4)}`,
        movementNumber: (at % 4) + 1,
      })),
    );
    const tracks = () =>
      phone.listener.player.state.get().items.map(item => item.track);
    expect(
      tracks()
        .map(track => track.movementNumber)
        .join(''),
    ).toBe('123412341234');
    for (let skips = 0; skips < 5; skips += 1) {
      await phone.act(({ player }) => player.next());
    }
    expect(
      new Set(
        tracks()
          .slice(0, 6)
          .map(track => track.work),
      ).size,
    ).toBe(6);
  });
});
