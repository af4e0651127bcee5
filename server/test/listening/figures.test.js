import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { recordEvents } from '../../src/listening/events.js';
import { startSharedServer } from '../support/sharedServer.js';
import { eventOf, send } from '../wave/waveLibrary.js';
import { addListenerWith, MARCH, noon } from './listeningCases.js';

const ranked = entries =>
  entries.map(({ track, album, artist, plays }) => [
    artist?.name ?? (album ?? track).title,
    plays,
  ]);

const server = await startSharedServer();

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
