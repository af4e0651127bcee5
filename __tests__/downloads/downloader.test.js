import { ALBUMS, TRACKS } from '../../dev/standIn/cannedLibrary.js';
import { PING } from '../../dev/standIn/cannedRoutes.js';
import { settle } from '../support/standInDevice.js';
import {
  createTraveller,
  json,
  loginPage,
  noAnswer,
  refusal,
  sound,
} from './support/traveller.js';

const [track] = TRACKS;
const [album] = ALBUMS;
const STREAM = /\/stream/;

describe('downloading', () => {
  let phone;
  beforeEach(async () => {
    phone = await createTraveller();
  });
  const state = () => phone.downloads.stateOf(track.id);
  const reason = () =>
    phone.downloads.chosenEntries().find(entry => entry.track.id === track.id)
      .reason;

  function holdStreams() {
    const held = [];
    const handBack = phone.answer(
      STREAM,
      () => new Promise(resolve => held.push(resolve)),
    );
    return async () => {
      handBack();
      held.forEach(resolve => resolve(sound()));
      await settle();
    };
  }

  it('goes from queued through downloading to done, four at a time', async () => {
    const release = holdStreams();
    await phone.download({ album: ALBUMS[1] });
    await phone.download({ track });
    expect(phone.downloads.stateOf(TRACKS.at(-1).id)).toBe('downloading');
    expect(state()).toBe('queued');
    expect(phone.downloads.localFiles(track.id)).toBeNull();

    await release();
    expect(state()).toBe('done');
    expect(phone.soundFiles()).toContain(
      phone.downloads.localFiles(track.id)[0],
    );
  });

  it('asks for the chosen quality', async () => {
    phone.answer(/ping/, () => json({ ...PING, converts: true }));
    await phone.listener.reachability.check();
    phone.downloads.settings.merge({ quality: 'normal' });
    await phone.download({ track });
    expect(phone.timesAsked(/stream\?quality=normal/)).toBe(1);
  });

  it('retries after 5, 30 and 120 s, and then when asked', async () => {
    const repair = phone.answer(STREAM, () => refusal(500, 'internal'));
    await phone.download({ track });
    for (const [earlier, delayMs] of [5000, 30_000, 120_000].entries()) {
      expect(state()).toBe('failed');
      await phone.wait(delayMs - 1);
      expect(phone.timesAsked(STREAM)).toBe(earlier + 1);
      await phone.wait(1);
      expect(phone.timesAsked(STREAM)).toBe(earlier + 2);
    }
    repair();
    await phone.wait(3_600_000);
    expect(state()).toBe('failed');

    phone.downloads.retry({ track });
    await settle();
    expect(state()).toBe('done');
  });

  it.each([
    ['a restart', () => phone.restart()],
    [
      'time offline',
      async () => {
        await phone.setNetwork({ connected: false });
        await phone.setNetwork({ connected: true });
      },
    ],
  ])(
    'tries what has used up its tries again after %s',
    async (_, reconnect) => {
      const repair = phone.answer(STREAM, noAnswer);
      await phone.download({ track });
      for (const delayMs of [5000, 30_000, 120_000]) {
        await phone.wait(delayMs);
      }
      repair();
      await phone.wait(600_000);
      expect(state()).toBe('failed');
      await reconnect();
      expect(state()).toBe('done');
    },
  );

  it.each([
    ['goes on where it stopped', () => null, 'bytes=10-'],
    [
      'starts anew if it was removed meanwhile',
      () =>
        phone.downloads.remove({ track }).then(() => phone.download({ track })),
      undefined,
    ],
  ])('after time offline, %s', async (_, meanwhile, range) => {
    phone.answer(STREAM, () => {
      phone.platform.network.merge({ connected: false });
      return sound({ 'content-length': '20', etag: '"a"' });
    });
    await phone.download({ track });
    await meanwhile();

    const ranges = [];
    phone.answer(
      STREAM,
      ({ headers }) => ranges.push(headers.Range) && sound(),
    );
    await phone.setNetwork({ connected: true });
    expect([state(), ranges]).toEqual(['done', [range]]);
  });

  it.each([
    ['a cut connection', () => sound({ 'content-length': '11' }), 'cut_off'],
    ['a Wi-Fi login page', loginPage, 'not_music'],
    ['a file that is gone', () => refusal(404, 'not_found'), 'not_found'],
    [
      'a failed conversion',
      () => refusal(422, 'conversion_failed'),
      'conversion_failed',
    ],
  ])('names %s and keeps no file of it', async (_, reply, expected) => {
    phone.answer(STREAM, reply);
    await phone.download({ track });
    expect([state(), reason()]).toEqual(['failed', expected]);
    expect(phone.soundFiles()).toEqual([]);
  });

  it.each([
    ['is silent', noAnswer],
    ['is behind a Wi-Fi login page', loginPage],
  ])('uses up no retries while the server %s', async (_, reply) => {
    const reconnect = phone.answer(/./, reply);
    await phone.download({ track });
    for (let minute = 0; minute < 10; minute += 1) {
      await phone.wait(60_000);
      expect(state()).toBe('queued');
    }
    reconnect();
    await phone.wait(15_000);
    expect(state()).toBe('done');
  });

  it('uses up no retry where the lost server is slow to be noticed', async () => {
    let failSession;
    phone.answer(/./, noAnswer);
    phone.answer(/session/, () =>
      new Promise(resolve => (failSession = resolve)).then(noAnswer),
    );
    await phone.download({ track });
    failSession();
    await settle();
    expect(state()).toBe('queued');
  });

  it('holds the queue on a full disk, and goes on when room is made', async () => {
    phone.answer(STREAM, () => sound());
    await phone.download({ album: ALBUMS[1] });
    await phone.download({ track: TRACKS[1] });
    phone.platform.files.capacityBytes = phone.downloads.totals().bytes;
    await phone.download({ track });
    expect([state(), reason()]).toEqual(['failed', 'no_space']);

    const asked = phone.timesAsked(STREAM);
    await phone.download({ album });
    expect(phone.timesAsked(STREAM)).toBe(asked);

    await phone.downloads.remove({ album: ALBUMS[1] });
    await settle();
    expect(phone.downloads.totals()).toMatchObject({ total: 4, done: 4 });
  });

  it('stops on mobile data unless that is allowed', async () => {
    const release = holdStreams();
    await phone.download({ track });
    await phone.setNetwork({ metered: true });
    await release();
    expect(state()).toBe('queued');
    expect(phone.downloads.obstacle.get()).toBe('metered');

    phone.downloads.settings.merge({ wifiOnly: false });
    await settle();
    expect(state()).toBe('done');
  });

  it('keeps nothing of a track that is removed while it downloads', async () => {
    const release = holdStreams();
    await phone.download({ track });
    await phone.downloads.remove({ track });
    await release();
    expect(state()).toBeNull();
    expect(phone.platform.files.paths()).toEqual([]);
  });

  it('resumes after a restart, and clears away what the kill left', async () => {
    const release = holdStreams();
    await phone.download({ album });
    await phone.restart();
    await release();
    await phone.platform.files.download(
      'stand-in/member/half-written',
      [
        {
          url: phone.listener.api.mediaUrl('/tracks/11/stream'),
          name: '0.flac',
        },
      ],
      { signal: {}, onProgress() {} },
    );
    await phone.wait(3000);
    expect(phone.downloads.countsOf({ album })).toMatchObject({
      total: 4,
      done: 4,
    });
    expect(phone.soundFiles()).toHaveLength(4);
  });

  it('fetches again what has vanished, as after a restore from backup', async () => {
    await phone.download({ album });
    await phone.platform.files.remove('stand-in');
    await phone.restart();
    await phone.wait(3000);
    expect(phone.soundFiles()).toHaveLength(4);
    expect(phone.platform.files.paths()).toHaveLength(6);
  });

  it('deletes no file when its list cannot be read', async () => {
    await phone.download({ album });
    phone.platform.records.read = () => Promise.reject(new Error('Unreadable'));
    await phone.restart();
    await phone.wait(3000);
    await phone.download({ track });
    expect(phone.toast()).toBe('downloads:unreadable');
    expect(phone.soundFiles()).toHaveLength(4);
  });

  it('keeps the rest, and fetches the track again, where one row of its list is damaged', async () => {
    await phone.download({ album });
    phone.damageRow(/downloads-1/);
    await phone.restart();
    expect(phone.downloads.countsOf({ album }).done).toBe(3);
    await phone.wait(3000);
    expect(phone.downloads.countsOf({ album }).done).toBe(4);
    expect(phone.soundFiles()).toHaveLength(4);
  });

  it('leaves the work to the tab that is in charge', async () => {
    phone.platform.inCharge.set(false);
    await phone.download({ track });
    expect(state()).toBe('queued');
    phone.platform.inCharge.set(true);
    await settle();
    expect(state()).toBe('done');
  });

  it('brings the cover and its colour, once, the lyrics and the outline, for a restart offline', async () => {
    const lyrics = { lines: [{ timeMs: 1000, text: 'Low tide' }] };
    phone.answer(/lyrics/, () => json(lyrics));
    const outline = { levels: [0, 255, 90] };
    phone.answer(/outline/, () => json(outline));
    await phone.download({
      track: { ...track, hasLyrics: true, trackPeakDb: -2 },
    });
    await phone.download({ album });
    expect(phone.timesAsked(/artwork.*size=384/)).toBe(1);
    expect(phone.timesAsked(/outline/)).toBe(1);
    expect(phone.timesAsked(/colour/)).toBe(1);

    await phone.setNetwork({ connected: false });
    await phone.restart();
    const { covers, fetchLyrics, fetchOutline } = phone.downloads;
    covers.urlOf(album.artworkUrl, 96);
    expect(await fetchLyrics(track.id)).toEqual(lyrics);
    expect(await fetchOutline(track.id)).toEqual(outline);
    expect(await fetchLyrics(TRACKS[1].id)).toEqual({ lines: [] });
    expect(covers.urlOf(`/moved${album.artworkUrl}`, 96)).toMatch(
      /^file:.*384\.jpg$/,
    );
    expect(covers.colourOf(album.artworkUrl)).toBe('#2f6f73');
  });

  it('downloads without the cover’s colour, and adds it later', async () => {
    const mend = phone.answer(/colour/, () => refusal(404, 'not_found'));
    await phone.download({ track });
    expect(state()).toBe('done');
    mend();
    await phone.download({ album });
    expect(phone.downloads.covers.colourOf(album.artworkUrl)).toBe('#2f6f73');
    expect(phone.timesAsked(/artwork.*size=384/)).toBe(1);
  });

  it('downloads a track whose cover is broken', async () => {
    phone.answer(/artwork/, () => refusal(404, 'not_found'));
    await phone.download({ album });
    expect(phone.downloads.totals()).toMatchObject({ done: 4 });
  });
});
