import { ALBUMS, ARTISTS, TRACKS } from '../../dev/standIn/cannedLibrary.js';
import { LIKED, WAVE } from '../../src/downloads/subjects.js';
import { settle } from '../support/standInDevice.js';
import {
  createTravellerWithSound,
  json,
  refusal,
} from './support/traveller.js';

const [album] = ALBUMS;
const playlist = { id: '7' };
const QUARTER_HOUR_MS = 15 * 60_000;
const DAY_MS = 96 * QUARTER_HOUR_MS;

let phone;
beforeEach(async () => {
  phone = await createTravellerWithSound();
});

const setPlaylist = (trackIds, rules) =>
  phone.answer(/playlists\/7/, ({ path }) =>
    path.includes('/entries')
      ? json({
          items: trackIds.map(wanted => TRACKS.find(({ id }) => id === wanted)),
        })
      : json({ ...playlist, name: 'Ferry', rules }),
  );

describe('collections', () => {
  it('keeps a track that two of them hold until both are gone', async () => {
    setPlaylist(['11', '21']);
    await phone.download({ album });
    await phone.download({ playlist });
    expect(phone.timesAsked(/11\/stream/)).toBe(1);

    await phone.downloads.remove({ album });
    expect(phone.chosenIds()).toEqual(['11', '21']);
    expect(phone.soundFiles()).toHaveLength(2);
    await phone.downloads.remove({ playlist });
    expect(phone.platform.files.paths()).toEqual([]);
  });

  it('follows an artist who is split, and fetches no sound again', async () => {
    const [artist] = ARTISTS;
    await phone.download({ artist });
    const [first, ...others] = phone.downloads.tracks.get();
    const halves = { 8: [first], 9: others };
    phone.answer(/artists\/1$/, () => refusal(404, 'not_found'));
    phone.answer(/successors/, () =>
      json({ artists: [{ id: '8' }, { id: '9' }] }),
    );
    for (const [id, items] of Object.entries(halves)) {
      phone.answer(new RegExp(`artists/${id}$`), () =>
        json({ name: `Half ${id}` }),
      );
      phone.answer(new RegExp(`artistId=${id}`), () => json({ items }));
    }
    await phone.restart();
    await phone.wait(DAY_MS);

    expect(phone.timesAsked(/1\d\/stream/)).toBe(artist.trackCount);
    await phone.downloads.remove({ artist: { id: '9' } });
    expect(phone.chosenIds()).toEqual([first.id]);
  });

  it('keeps a playlist current, without a track that the listener removed', async () => {
    setPlaylist(['11', '12', '13']);
    await phone.download({ playlist });
    await phone.downloads.remove({ track: { id: '12' } });

    setPlaylist(['21', '12', '11', '21']);
    await phone.wait(QUARTER_HOUR_MS);
    expect(phone.downloads.tracksOf({ playlist }).map(({ id }) => id)).toEqual([
      '21',
      '11',
      '21',
    ]);
    expect(phone.soundFiles()).toHaveLength(2);

    phone.answer(/playlists\/7/, () => refusal(404, 'not_found'));
    await phone.wait(QUARTER_HOUR_MS);
    expect(phone.downloads.collections('playlist')).toEqual([]);
    expect(phone.soundFiles()).toEqual([]);
  });

  it('follows a smart playlist as soon as marks change what fits', async () => {
    const rules = { all: [{ is: { rating: 5 } }] };
    setPlaylist(['11', '12'], rules);
    await phone.download({ playlist });
    await phone.restart();
    await phone.wait(3000);

    setPlaylist(['12', '21'], rules);
    phone.platform.push.emit({ type: 'changed', topic: 'smartPlaylists' });
    await phone.wait(3000);
    expect(phone.playableIds()).toEqual(['12', '21']);
    expect(phone.soundFiles()).toHaveLength(2);
  });

  it('deletes nothing on a 404 or an empty list alone', async () => {
    setPlaylist(['11', '21']);
    phone.offerWave(TRACKS.slice(1, 3));
    await phone.download({ playlist });
    await phone.download(WAVE);
    phone.answer(/^\/(?!auth)/, () => refusal(404, 'not_found'));
    phone.platform.push.reconnect();
    await phone.wait(QUARTER_HOUR_MS);
    setPlaylist([]);
    phone.offerWave([]);
    await phone.wait(8 * DAY_MS);
    expect(phone.timesAsked(/tracks\/withdrawn/)).toBe(1);
    expect(phone.playableIds()).toEqual(['11', '12', '13', '21']);
  });

  it('takes a removed track back into its album', async () => {
    await phone.download({ album });
    await phone.downloads.remove({ track: TRACKS[1] });
    expect(phone.soundFiles()).toHaveLength(3);
    await phone.download({ track: TRACKS[1] });
    expect(phone.downloads.countsOf({ album }).done).toBe(4);
    await phone.downloads.remove({ album });
    expect(phone.chosenIds()).toEqual([]);
  });

  it('puts a removed track back at its places in a playlist', async () => {
    const order = ['12', '21', '11', '21'];
    setPlaylist(order);
    await phone.download({ playlist });
    const tracks = [TRACKS[1], TRACKS[4]];
    for (const track of tracks) {
      await phone.downloads.remove({ track });
    }
    for (const track of tracks) {
      await phone.download({ track });
    }
    const stored = phone.downloads.tracksOf({ playlist });
    expect(stored.map(({ id }) => id)).toEqual(order);
  });

  it('brings Liked back when the removal of its last track is undone', async () => {
    const [track] = TRACKS;
    phone.answer(/liked=true/, () => json({ items: [track] }));
    await phone.download(LIKED);
    const before = phone.downloads.collectionOf(LIKED);
    const emptied = await phone.downloads.remove({ track });
    expect(phone.downloads.collectionOf(LIKED)).toBeUndefined();
    await phone.downloads.add({ track }, emptied);
    expect(phone.downloads.collections('liked', 'track')).toEqual([before]);
  });

  it('follows likes in a downloaded Liked', async () => {
    phone.answer(/liked=true/, () =>
      json({
        items: TRACKS.filter(({ id }) =>
          phone.standIn.events().some(({ trackId }) => trackId === id),
        ),
      }),
    );
    await phone.download(LIKED);
    await phone.wait(3000);
    phone.listener.likes.toggle(TRACKS[2]);
    phone.platform.push.emit({ type: 'changed', topic: 'likes' });
    await settle();
    expect(phone.chosenIds()).toEqual([TRACKS[2].id]);
  });

  it("reads every page of an artist's tracks", async () => {
    phone.answer(/artistId=1/, ({ path }) =>
      path.includes('cursor')
        ? json({ items: [TRACKS[1]], nextCursor: null })
        : json({ items: [TRACKS[0]], nextCursor: 'more' }),
    );
    await phone.download({ artist: { id: '1' } });
    expect(phone.chosenIds()).toEqual(['11', '12']);
  });

  it('picks up later analysis, and loses nothing that the server mislays', async () => {
    await phone.download({ album });
    phone.answer(/albums\/1/, () =>
      json({ ...album, tracks: [{ ...TRACKS[0], bpm: 96 }] }),
    );
    await phone.wait(DAY_MS);
    expect(phone.downloads.tracksOf({ album }).map(({ bpm }) => bpm)).toEqual([
      96,
      null,
      null,
      null,
    ]);

    phone.answer(/albums\/1/, () => refusal(404, 'not_found'));
    await phone.wait(DAY_MS);
    expect(phone.chosenIds()).toHaveLength(4);
    expect(phone.timesAsked(/stream/)).toBe(4);
  });

  it('fetches a replaced file again, and plays the old one until it has come', async () => {
    await phone.download({ album });
    const oldFiles = phone.downloads.localFiles('11');
    phone.answer(/albums\/1/, () =>
      json({ ...album, tracks: [{ ...TRACKS[0], sizeBytes: 5_000_000 }] }),
    );
    const repair = phone.answer(/stream/, () => refusal(500, 'internal'));
    for (const waitMs of [DAY_MS, 5000, 30_000, 120_000, QUARTER_HOUR_MS]) {
      await phone.wait(waitMs);
    }
    await phone.restart();
    expect(phone.timesAsked(/11\/stream/)).toBe(5);
    expect(phone.downloads.localFiles('11')).toEqual(oldFiles);

    repair();
    await phone.wait(DAY_MS);
    await phone.wait(DAY_MS);
    expect(phone.downloads.localFiles('11')).not.toEqual(oldFiles);
    expect(phone.soundFiles()).toContain(phone.downloads.localFiles('11')[0]);
    expect(phone.soundFiles()).toHaveLength(4);
    expect(phone.timesAsked(/stream/)).toBe(9);
  });

  it('lets a removal overtake an answer that is still on its way', async () => {
    let release;
    phone.answer(/albums\/1/, ({ usual }) =>
      new Promise(resolve => (release = resolve)).then(usual),
    );
    const adding = phone.download({ album });
    await settle();
    await phone.downloads.remove({ album });
    release();
    await adding;
    expect(phone.downloads.totals().total).toBe(0);
  });
});
