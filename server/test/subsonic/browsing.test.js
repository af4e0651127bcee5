import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pick from 'lodash/pick.js';
import { names } from '../library/libraryServer.js';
import { describePicture } from '../library/pictures.js';
import { finishInWoodnote } from './connectApp.js';
import {
  AWKWARD_TITLE,
  RECORDING_ID,
  addListener,
  startSampleServer,
} from './sampleLibrary.js';

const server = await startSampleServer();
const { client, call, outcome, songs } = await addListener(server);
const copper = songs['Copper Stairs'];

const assertHas = (item, fields) =>
  assert.deepEqual(pick(item, Object.keys(fields)), fields);

describe('browsing by tags', () => {
  it('leads from album artists through their own albums to songs', async () => {
    const { index } = (await client.getArtists()).artists;
    assert.deepEqual(
      index.map(({ name, artist }) => [name, names(artist)]),
      [
        ['K', ['The Kilns']],
        ['V', ['Various Artists']],
      ],
    );
    const { artist } = await client.getArtist({ id: index[0].artist[0].id });
    assert.deepEqual(
      [artist.albumCount, names(artist.album)],
      [2, ['Embers', 'Arcades']],
    );
    const { album } = await client.getAlbum({ id: artist.album[1].id });
    assert.deepEqual(names(album.song), ['Copper Stairs', AWKWARD_TITLE]);
    assertHas(album, {
      songCount: 2,
      duration: 2,
      genre: 'Rock',
      releaseDate: { year: 1994, month: 3, day: 7 },
      recordLabels: [{ name: 'Clay' }],
      discTitles: [{ disc: 1, title: 'Morning' }],
    });
  });

  it('shows where an artist with no album appears', async () => {
    const { artist } = await client.getArtist({
      id: songs['Night Ferry'].artistId,
    });
    assert.deepEqual(
      [artist.albumCount, names(artist.album)],
      [1, ['Blue Hour']],
    );
  });

  it("gives a song's fields in the protocol's units, and no nulls", async () => {
    const { song } = await call('getSong', { id: copper.id });
    assertHas(song, {
      type: 'music',
      path: 'The Kilns/Arcades/1.wav',
      suffix: 'wav',
      contentType: 'audio/wav',
      duration: 2,
      bitRate: 128,
      bitDepth: 16,
      channelCount: 1,
      samplingRate: 8000,
      bpm: 120,
      replayGain: { trackGain: -6.5 },
      musicBrainzId: RECORDING_ID,
      displayComposer: 'Traditional',
      works: [{ name: 'Steps' }],
      moods: ['Bright'],
    });
    assert.equal(song.created, new Date(song.created).toISOString());
    assert.doesNotMatch(JSON.stringify(songs), /null|userRating|starred/);
    assert.equal(songs.Glaze.duration, 1);
  });

  it("tells a song's own artists from its album's", () => {
    const { artists, albumArtists, artistId } = songs['Night Ferry'];
    assert.deepEqual(artists, [{ id: artistId, name: 'Meridian' }]);
    assert.deepEqual(names(albumArtists), ['Various Artists']);
  });

  it('counts the songs and albums of each genre', async () => {
    assert.deepEqual((await client.getGenres()).genres.genre, [
      { value: 'Jazz', songCount: 2, albumCount: 1 },
      { value: 'Rock', songCount: 3, albumCount: 2 },
    ]);
  });

  it('finds no id of another kind or shape', async () => {
    for (const id of [
      copper.albumId,
      '1',
      'tr-',
      'tr-0',
      'tr-1 or 1',
      `tr-${'9'.repeat(30)}`,
    ]) {
      assert.equal(await outcome('getSong', { id }), 70, id);
    }
    assert.equal(await outcome('getSong'), 10);
  });
});

it('meets each song once in a walk through the directories', async () => {
  async function walk({ id }) {
    const { directory } = await client.getMusicDirectory({ id });
    assert.ok(directory.child.every(({ parent }) => parent === id));
    return Promise.all(
      directory.child.map(child => (child.isDir ? walk(child) : child.title)),
    );
  }
  const { index } = (await client.getIndexes()).indexes;
  const titles = await Promise.all(
    index.flatMap(({ artist }) => artist).map(walk),
  );
  assert.deepEqual(titles.flat(2).sort(), Object.keys(songs).sort());
});

describe('lists', () => {
  it('sorts and filters albums', async () => {
    const { person, ...app } = await addListener(server);
    await finishInWoodnote(person, songs.Glaze, new Date('2020-01-01'));
    await finishInWoodnote(person, songs.Glaze, new Date('2020-01-02'));
    await finishInWoodnote(person, songs.Slip);
    await app.call('setRating', { id: copper.albumId, rating: 2 });
    await app.call('setRating', { id: songs.Slip.albumId, rating: 4 });
    await app.call('star', { albumId: songs.Glaze.albumId });

    for (const [params, expected] of [
      [{ type: 'alphabeticalByName', offset: 1, size: 1 }, 'Blue Hour'],
      [{ type: 'alphabeticalByArtist' }, 'Arcades,Embers,Blue Hour'],
      [{ type: 'byYear', fromYear: 1994, toYear: 2001 }, 'Arcades,Embers'],
      [{ type: 'byYear', fromYear: 2020, toYear: 1995 }, 'Blue Hour,Embers'],
      [{ type: 'byGenre', genre: 'Jazz' }, 'Blue Hour'],
      [{ type: 'frequent' }, 'Embers,Blue Hour'],
      [{ type: 'recent' }, 'Blue Hour,Embers'],
      [{ type: 'highest' }, 'Blue Hour,Arcades'],
      [{ type: 'starred' }, 'Embers'],
      [{ type: 'newest', offset: 500 }, ''],
    ]) {
      const { albumList2 } = await app.client.getAlbumList2(params);
      assert.equal(names(albumList2.album).join(), expected, params.type);
    }
    assert.equal(await outcome('getAlbumList2', { type: 'byYear' }), 10);
    assert.equal(await outcome('getAlbumList2', { type: 'constructor' }), 0);
  });

  it('draws random songs from a genre and years', async () => {
    const drawn = async params =>
      names((await client.getRandomSongs(params)).randomSongs.song).sort();
    assert.deepEqual(await drawn({ genre: 'Jazz' }), ['Night Ferry', 'Slip']);
    assert.deepEqual(await drawn({ fromYear: 1995, toYear: 2009 }), ['Glaze']);
    assert.equal((await drawn({ size: 3 })).length, 3);
  });

  it("fills an artist's top songs up with unplayed ones", async () => {
    const { person, ...app } = await addListener(server);
    await finishInWoodnote(person, songs.Glaze);
    const { song } = (await app.client.getTopSongs({ artist: 'the kilns' }))
      .topSongs;
    assert.deepEqual(
      [song.length, song[0].title, song[0].playCount],
      [4, 'Glaze', 1],
    );
  });
});

describe('what the files say besides', () => {
  it('gives lyrics with their times, or as plain text', async () => {
    const lyricsOf = async ({ id }) =>
      (await client.getLyricsBySongId({ id })).lyricsList.structuredLyrics;
    assertHas((await lyricsOf(copper))[0], {
      synced: true,
      line: [
        { start: 500, value: 'Up & up' },
        { start: 1250, value: 'And down' },
      ],
    });
    assertHas((await lyricsOf(songs[AWKWARD_TITLE]))[0], {
      synced: false,
      line: [{ value: 'No times' }, { value: 'at all' }],
    });
    assert.deepEqual(await lyricsOf(songs.Glaze), []);

    const wordsBy = async artist =>
      (await client.getLyrics({ artist, title: 'copper stairs' })).lyrics.value;
    assert.equal(await wordsBy('The Kilns'), 'Up & up\nAnd down');
    assert.equal(await wordsBy('Meridian'), '');
  });

  it("gives an artist's biography for any id of theirs", async () => {
    for (const id of [copper.id, copper.albumId, copper.artistId]) {
      const { artistInfo2 } = await client.getArtistInfo2({ id });
      assert.equal(artistInfo2.biography, 'Loud & warm');
    }
  });

  it('lets a cover be kept for good only under the id that changes with it', async () => {
    for (const id of [
      copper.coverArt,
      copper.id,
      copper.albumId,
      copper.artistId,
    ]) {
      const response = await client.getCoverArt({ id, size: 100 });
      assert.equal(
        await describePicture(await response.arrayBuffer()),
        'jpeg 128x128 red',
      );
      assert.equal(
        /immutable/.test(response.headers.get('cache-control')),
        id === copper.coverArt,
      );
    }
    assert.equal(await outcome('getCoverArt', { id: songs.Slip.albumId }), 70);
  });
});
