import { ALBUMS } from '../../dev/standIn/cannedLibrary.js';
import {
  createTraveller,
  json,
  manyTracks,
  sound,
} from '../downloads/support/traveller.js';

const DAY_MS = 86_400_000;
const TRACKS = [
  { title: 'old jazz', genres: ['Jazz'], year: 1974 },
  { title: 'new jazz', genres: ['Jazz'], year: 2020 },
  { title: 'rock', genres: ['Rock'], year: 1974 },
  { title: 'carol', genres: ['Jazz', 'Christmas'], year: 1974 },
  { title: 'chapter', genres: [], year: 1974, spoken: true },
].map((fields, place) => ({ ...manyTracks(5)[place], ...fields }));

async function phoneIn(month) {
  const phone = await createTraveller();
  const { clock } = phone.platform;
  const realNow = clock.now;
  const startMs = realNow();
  const dayMs = new Date(2030, month - 1).getTime() + DAY_MS;
  clock.now = () => dayMs + realNow() - startMs;
  phone.answer(/^\/albums\/\d+$/, () => json({ ...ALBUMS[0], tracks: TRACKS }));
  phone.answer(/\/stream/, () => sound());
  return Object.assign(phone, {
    async leaveHome() {
      await phone.download({ album: ALBUMS[0] });
      await phone.wait(5000);
      await phone.setNetwork({ connected: false });
      await phone.restart();
    },
    async hears(...all) {
      const { wave, player } = phone.listener;
      const began = await wave.startWith(
        all.length > 0 ? { rules: { all } } : {},
      );
      const titles = player.state.get().items.map(({ track }) => track.title);
      return began ? [...new Set(titles)].sort() : [];
    },
  });
}

describe('the offline wave', () => {
  it('keeps to genres and decades, and leaves out speech and Christmas unless they are asked for', async () => {
    const phone = await phoneIn(7);
    await phone.leaveHome();
    expect(await phone.hears()).toEqual(['new jazz', 'old jazz', 'rock']);
    expect(
      await phone.hears(
        { is: { genre: 'Jazz' } },
        { inTheRange: { firstYear: [1970, 1979] } },
      ),
    ).toEqual(['old jazz']);
    expect(await phone.hears({ is: { genre: 'Christmas' } })).toEqual([
      'carol',
    ]);
  });

  it('plays what is in season, and what was let in', async () => {
    const phone = await phoneIn(12);
    phone.answer(/default-keep-outs/, () =>
      json({ items: [{ kind: 'spoken', letIn: true }] }),
    );
    phone.platform.push.emit({ type: 'changed', topic: 'keepOuts' });
    await phone.leaveHome();
    expect(await phone.hears()).toHaveLength(TRACKS.length);
  });

  it('keeps to any rules of a saved wave by what the server said, and plays nothing rather than guess', async () => {
    const phone = await phoneIn(7);
    const onLabel = { is: { label: 'Lantern' } };
    phone.answer(/within/, () =>
      json({ trackIds: [TRACKS[2].id, TRACKS[4].id], asksFor: [] }),
    );
    phone.listener.wave.saved.list.set([
      { id: '1', name: 'Lantern', settings: { rules: { all: [onLabel] } } },
    ]);
    await phone.leaveHome();
    expect(await phone.hears(onLabel)).toEqual(['rock']);
    expect(await phone.hears({ is: { label: 'Other' } })).toEqual([]);
    expect(phone.toast()).toBe('wave:from.nothingOffline');
  });
});
