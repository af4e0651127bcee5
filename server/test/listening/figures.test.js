import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { recordEvents } from '../../src/listening/events.js';
import { startTestServer } from '../support/testServer.js';
import { eventOf, send } from '../wave/waveLibrary.js';
import { addListenerWith } from './listeningCases.js';

const MARCH = { from: '2025-03-01', to: '2025-03-31' };
const noon = day => `2025-${day}T12:00:00.000Z`;
const playsIn = ({ steps }) => steps.map(({ plays }) => plays);
const hoursIn = ({ playsByHour }) =>
  playsByHour.flatMap((hours, day) =>
    hours.flatMap((plays, hour) => (plays ? [[day, hour, plays]] : [])),
  );
const ranked = entries =>
  entries.map(({ track, album, artist, plays }) => [
    artist?.name ?? (album ?? track).title,
    plays,
  ]);

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

describe('the days and hours of a listener', () => {
  // Each has a play just before its days, and one just after. `hours` are [weekday from Monday, hour, plays].
  const CASES = {
    'midnight in New York': {
      days: {
        from: '2025-06-02',
        to: '2025-06-03',
        timeZone: 'America/New_York',
      },
      times: [
        '2025-06-02T03:59:59.999Z',
        '2025-06-02T04:00Z',
        '2025-06-03T03:59:59.999Z',
        '2025-06-03T04:00Z',
        '2025-06-04T04:00Z',
      ],
      steps: [2, 1],
      hours: [
        [0, 0, 1],
        [0, 23, 1],
        [1, 0, 1],
      ],
    },
    'a day of 23 hours in Berlin': {
      days: { from: '2025-03-30', to: '2025-03-30', timeZone: 'Europe/Berlin' },
      times: [
        '2025-03-29T22:59Z',
        '2025-03-30T00:59Z',
        '2025-03-30T01:00Z',
        '2025-03-30T21:59Z',
        '2025-03-30T22:00Z',
      ],
      steps: [3],
      hours: [
        [6, 1, 1],
        [6, 3, 1],
        [6, 23, 1],
      ],
    },
    'a day of 25 hours in Berlin': {
      days: { from: '2025-10-26', to: '2025-10-26', timeZone: 'Europe/Berlin' },
      times: [
        '2025-10-25T21:59Z',
        '2025-10-26T00:30Z',
        '2025-10-26T01:30Z',
        '2025-10-26T22:59Z',
        '2025-10-26T23:00Z',
      ],
      steps: [3],
      hours: [
        [6, 2, 2],
        [6, 23, 1],
      ],
    },
    'a day with two midnights in Havana': {
      days: {
        from: '2025-11-02',
        to: '2025-11-02',
        timeZone: 'America/Havana',
      },
      times: [
        '2025-11-02T03:59Z',
        '2025-11-02T04:00Z',
        '2025-11-02T05:00Z',
        '2025-11-03T05:00Z',
      ],
      steps: [2],
      hours: [[6, 0, 2]],
    },
    'a day with no midnight in Santiago': {
      days: {
        from: '2025-09-07',
        to: '2025-09-07',
        timeZone: 'America/Santiago',
      },
      times: ['2025-09-07T03:59Z', '2025-09-07T04:00Z', '2025-09-08T03:00Z'],
      steps: [1],
      hours: [[6, 1, 1]],
    },
    'the ends of a leap year in Auckland': {
      days: {
        from: '2024-01-01',
        to: '2024-12-31',
        timeZone: 'Pacific/Auckland',
      },
      times: [
        '2023-12-31T10:59Z',
        '2023-12-31T11:00Z',
        '2024-02-29T10:59Z',
        '2024-12-31T10:59Z',
        '2024-12-31T11:00Z',
      ],
      steps: [1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
      hours: [
        [0, 0, 1],
        [1, 23, 1],
        [3, 23, 1],
      ],
    },
    'a week across New Year, half an hour off UTC and by an old name': {
      days: { from: '2024-12-30', to: '2025-01-05', timeZone: 'Asia/Calcutta' },
      times: [
        '2024-12-29T18:29Z',
        '2024-12-31T18:29Z',
        '2024-12-31T18:30Z',
        '2025-01-05T18:30Z',
      ],
      steps: [0, 1, 1, 0, 0, 0, 0],
      hours: [
        [1, 23, 1],
        [2, 0, 1],
      ],
    },
  };

  for (const [name, { days, times, steps, hours }] of Object.entries(CASES)) {
    it(`add up for ${name}`, async () => {
      const user = await addListenerWith(server);
      const instants = times.map(time => new Date(time).toISOString());
      await user.play(user.tracks[0], ...instants);
      const inside = instants.slice(1, -1);

      const figures = await user.figures(days);
      assert.equal(figures.plays, inside.length);
      assert.equal(figures.durationMs, inside.length * 200_000);
      assert.equal(figures.topTracks[0].plays, inside.length);
      assert.deepEqual(playsIn(figures), steps);
      assert.deepEqual(hoursIn(figures), hours);

      const { tracks } = await user.history(days);
      assert.deepEqual(
        tracks.map(({ playedAt }) => playedAt),
        inside.reverse(),
      );
      for (const [day, hour, plays] of hours) {
        const cell = await user.history({ ...days, weekHour: 24 * day + hour });
        assert.deepEqual([cell.plays, cell.tracks.length], [plays, plays]);
      }
    });
  }

  it('run from the first play without dates, and compare a month with the one before', async () => {
    const user = await addListenerWith(server);
    assert.equal((await user.figures()).firstDay, null);
    await user.play(
      user.tracks[0],
      ...['01-31', '02-01', '02-28', '03-31'].map(noon),
    );

    const { from, plays } = await user.figures();
    assert.deepEqual([from, plays], ['2025-01-31', 4]);
    assert.deepEqual((await user.figures(MARCH)).earlier, {
      plays: 2,
      durationMs: 400_000,
    });
  });

  it('are refused where they make no sense', async () => {
    const user = await addListenerWith(server);
    const queries = [
      'from=2025-02-30',
      'from=2025-03-02&to=2025-03-01',
      'to=9999-01-01',
      'from=0000-01-01',
      'timeZone=Mars/Olympus',
    ];
    for (const query of queries) {
      for (const path of ['listening', 'history']) {
        assert.equal(
          (await user.get(`/api/${path}?${query}`)).status,
          400,
          query,
        );
      }
    }
  });
});

describe('what a listener played', () => {
  const LIBRARY = [
    { title: 'Firebrick', album: 'Arcades', artist: 'Kiln' },
    { title: 'Embers', album: 'Glaze', artist: 'Kiln' },
    { title: 'Canopy', album: 'Green Hours', artist: 'Understory' },
  ];

  it('ranks tracks by plays, and albums and artists by time, with guests', async () => {
    const user = await addListenerWith(server, LIBRARY);
    const [short, duet, long] = user.tracks;
    await server.db.run(
      sql`update tracks set duration_ms = 900000 where id = ${long.id}`,
    );
    await server.db.run(
      sql`update tracks set artist_ids = artist_ids || ${long.artistId}::bigint, own_artists = 2 where id = ${duet.id}`,
    );
    await user.play(short, noon('03-01'), noon('03-02'));
    await user.play(duet, noon('03-03'));
    await user.play(long, noon('03-04'));

    const figures = await user.figures({ ...MARCH, limit: 2 });
    assert.deepEqual(ranked(figures.topTracks), [
      ['Firebrick', 2],
      ['Canopy', 1],
    ]);
    assert.deepEqual(ranked(figures.topAlbums), [
      ['Green Hours', 1],
      ['Arcades', 2],
    ]);
    assert.deepEqual(ranked(figures.topArtists), [
      ['Understory', 2],
      ['Kiln', 3],
    ]);
    assert.equal(figures.counts.albums, 3);
    assert.equal(figures.durationMs, 1_500_000);
  });

  it('is a discovery only if none of it was heard before, in any app', async () => {
    const user = await addListenerWith(server, LIBRARY);
    const [reported, byKnownArtist, unknown] = user.tracks;
    const scrobble = eventOf('play', reported, {
      at: new Date(noon('01-01')),
      teaches: true,
    });
    await recordEvents(server.db, { userId: user.user.id }, [scrobble]);
    await user.play(byKnownArtist, noon('03-01'), noon('03-02'));
    await user.play(unknown, noon('03-03'));

    const { newAlbums, newArtists } = await user.figures(MARCH);
    assert.deepEqual(ranked(newAlbums), [
      ['Glaze', 2],
      ['Green Hours', 1],
    ]);
    assert.deepEqual(ranked(newArtists), [['Understory', 1]]);
  });

  it('gives no time to plays that an import only counted', async () => {
    const user = await addListenerWith(server);
    const [track] = user.tracks;
    await server.db.run(sql`
      insert into undated_plays (user_id, track_id, plays, skips, last_played_at)
      values (${user.user.id}, ${track.id}, 40, 0, ${noon('03-05')})`);
    await user.play(track, noon('03-20'));

    const { plays, undatedPlays, newAlbums } = await user.figures(MARCH);
    assert.deepEqual([plays, undatedPlays, newAlbums], [1, 40, []]);
    assert.equal((await user.history()).tracks.length, 1);
  });

  it('counts a scrobble once, though a finish was inferred from it', async () => {
    const user = await addListenerWith(server);
    const fields = { at: new Date(noon('03-01')), teaches: true };
    await recordEvents(server.db, { userId: user.user.id }, [
      eventOf('play', user.tracks[0], fields),
      eventOf('finish', user.tracks[0], { ...fields, addsPlay: false }),
    ]);
    const { plays, durationMs } = await user.figures(MARCH);
    assert.deepEqual([plays, durationMs], [1, 200_000]);
    assert.equal((await user.history()).tracks.length, 1);
  });

  it('tells how the wave did, by its own picks alone', async () => {
    const user = await addListenerWith(server, LIBRARY);
    const [kept, regretted, chosen] = user.tracks;
    const pick = { at: noon('03-01'), waveSessionId: 'wave' };
    const own = { at: noon('03-02') };
    await send(
      user,
      ...['finish', 'like', 'finish'].map(kind => eventOf(kind, kept, pick)),
      ...['like', 'skip'].map(kind => eventOf(kind, regretted, pick)),
      eventOf('unlike', regretted, own),
      ...['finish', 'skip', 'like'].map(kind => eventOf(kind, chosen, own)),
    );
    const { waveFinishes, waveSkips, waveLikes } = await user.figures(MARCH);
    assert.deepEqual([waveFinishes, waveSkips, waveLikes], [2, 1, 1]);
  });

  it('is hidden from the owner, and leaves with a folder that is taken away', async () => {
    const user = await addListenerWith(server);
    const owner = await server.addUser('owner', { folderIds: [user.folderId] });
    await user.play(user.tracks[0], noon('03-01'));
    await server.db.run(
      sql`delete from folder_access where user_id = ${user.user.id}`,
    );

    for (const caller of [owner, user]) {
      const { body } = await caller.get(
        `/api/listening?userId=${user.user.id}`,
      );
      assert.deepEqual(
        [body.plays, body.topTracks, body.firstDay],
        [0, [], null],
      );
      assert.deepEqual((await caller.get('/api/history')).body.tracks, []);
    }
  });

  it('pages through plays of one moment as new ones come, with skips on request', async () => {
    const user = await addListenerWith(server);
    const [track] = user.tracks;
    await send(user, eventOf('skip', track, { at: noon('03-01') }));
    await user.play(track, ...Array(3).fill(noon('03-02')));

    const first = await user.history({ limit: 2, skips: true });
    await user.play(track, noon('03-03'));
    const second = await user.history({
      limit: 2,
      skips: true,
      cursor: first.nextCursor,
    });
    const listens = [...first.tracks, ...second.tracks];
    assert.equal(new Set(listens.map(({ entryId }) => entryId)).size, 4);
    assert.deepEqual(
      listens.map(({ skipped }) => skipped),
      [false, false, false, true],
    );
    assert.equal(second.nextCursor, null);
    assert.equal((await user.history()).tracks.length, 4);
  });
});
