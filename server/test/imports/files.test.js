import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { IMPORT_MAX } from '../../../protocol/imports.js';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { bring, preview, settled, apply, undo } from './bring.js';
import {
  iTunesXml,
  jsonLines,
  lastFmCsv,
  listenBrainzRow,
  spotifyRow,
  zipOf,
} from './exports.js';
import {
  ABSENT,
  CAFE,
  FERRY,
  PLUM,
  listenerWithMusic,
  march,
} from './listener.js';

const server = await startSharedServer();

const isStored = async id =>
  (await readdir(`${server.variables.DATA_DIR}/imports`)).includes(id);

describe('exported files', { concurrency: 2 }, () => {
  it('brings an iTunes library, with no invented dates', async () => {
    const person = await listenerWithMusic(server);
    const played = { 'Play Count': 12, 'Play Date UTC': new Date(march(5)) };
    const xml = iTunesXml(
      [
        { ...FERRY, keys: { ...played, Rating: 90, Loved: true } },
        {
          ...CAFE,
          keys: { Rating: 60, 'Rating Computed': true, 'Album Rating': 60 },
        },
        { ...PLUM, keys: { Favorited: true } },
        { ...ABSENT, keys: played },
        { ...ABSENT, title: 'Episode 1', keys: { ...played, Podcast: true } },
      ],
      [
        { Name: 'Library', Master: true, ids: [1, 2, 3, 4] },
        { Name: 'R&B <late>', ids: [2, 4, 1, 2] },
      ],
    );
    const { source, matched, missing, totals } = await bring(person, xml);
    assert.deepEqual([source, matched, missing], ['itunes', 3, 1]);
    assert.deepEqual(totals, { plays: 12, likes: 2, ratings: 2, playlists: 1 });
    assert.deepEqual(await person.each('playCount'), [12, 0, 0]);
    assert.deepEqual(await person.each('lastPlayedAt'), [march(5), null, null]);
    assert.deepEqual(await person.each('rating'), [90, null, null]);
    assert.deepEqual(await person.each('liked'), [true, false, true]);
    assert.equal(
      (await read(person, `/albums/${person.tracks[1].albumId}`)).rating,
      60,
    );
    assert.deepEqual(await person.history(), []);
    assert.deepEqual(await person.playlists(), [
      ['R&B <late>', CAFE.title, FERRY.title, CAFE.title],
    ]);
  });

  it("holds Spotify's history to Woodnote's thresholds, and brings its likes and playlists", async () => {
    const person = await listenerWithMusic(server);
    const zip = await zipOf({
      'Data/Streaming_History_Audio_2021.json': [
        { ...FERRY, at: march(1) },
        { ...CAFE, at: march(2), heardMs: 9000, reason: 'fwdbtn' },
        { ...CAFE, at: march(3), heardMs: 190_000, reason: 'fwdbtn' },
        { ...PLUM, at: march(4), heardMs: 140_000, reason: 'fwdbtn' },
        { ...PLUM, at: march(5), heardMs: 4000 },
        { ...PLUM, at: march(6), incognito: true },
        { title: null, at: march(7) },
      ].map(spotifyRow),
      'Data/YourLibrary.json': {
        tracks: [{ ...PLUM, track: PLUM.title }],
        artists: [{ name: 'blue meridian' }],
      },
      'Data/Playlist1.json': {
        playlists: [
          {
            name: 'Drive',
            items: [
              { track: null },
              { track: { trackName: FERRY.title, artistName: FERRY.artist } },
              {
                track: null,
                localTrack: {
                  uri: 'spotify:local:Zo%C3%AB+%26+the+Kilns:Arcades:Caf%C3%A9%2C+Closed:200',
                },
              },
            ],
          },
        ],
      },
      'Data/ReadMeFirst.pdf': '%PDF-1.4',
    });
    await bring(person, await zipOf({ 'my_spotify_data.zip': zip }));
    assert.deepEqual(await person.history(), [
      [FERRY.title, 'finish', march(1)],
      [CAFE.title, 'skip', march(2)],
      [CAFE.title, 'finish', march(3)],
    ]);
    assert.deepEqual(await person.each('liked'), [false, false, true]);
    assert.equal(
      (await read(person, `/artists/${person.tracks[0].artistId}`)).liked,
      true,
    );
    assert.deepEqual(await person.playlists(), [
      ['Drive', FERRY.title, CAFE.title],
    ]);
  });

  it("names ListenBrainz's loved tracks by its listens", async () => {
    const person = await listenerWithMusic(server);
    const listens = [
      { ...FERRY, at: march(1), msid: 'one' },
      { ...CAFE, at: march(2), msid: 'two' },
    ];
    const zip = await zipOf({
      'listens/2021/3.jsonl': jsonLines(listens.map(listenBrainzRow)),
      'feedback.jsonl': jsonLines([
        { recording_msid: 'one', recording_mbid: null, score: -1 },
        { recording_msid: 'two', recording_mbid: null, score: 1 },
      ]),
    });
    await bring(person, zip);
    assert.deepEqual(await person.each('lastPlayedAt'), [
      march(1),
      march(2),
      null,
    ]);
    assert.deepEqual(await person.each('liked'), [false, true, false]);
  });

  it('brings a playlist file as a playlist, or as likes', async () => {
    const person = await listenerWithMusic(server);
    await server.db.run({
      text: `update tracks set path = 'Crossings/01 Night Ferry.flac' where id = $1`,
      values: [person.tracks[0].id],
    });
    const m3u = [
      '\ufeff#EXTM3U',
      '#EXTINF:200,Velvet Acre - Plum Season',
      '#EXTGRP:Fruit',
      'D:\\Old\\plum.mp3',
      'D:\\Old\\Crossings\\01 Night Ferry.mp3',
      'https://radio.example/live',
    ].join('\r\n');
    await bring(person, m3u, { name: 'Sunday.m3u8' });
    assert.deepEqual(await person.playlists(), [
      ['Sunday', PLUM.title, FERRY.title],
    ]);
    const answer = await person.post('/api/imports?as=likes', Buffer.from(m3u));
    await apply(person, await settled(person, answer));
    assert.deepEqual(await person.each('liked'), [true, false, true]);
  });

  it('fills a playlist that has grown in place, and takes that back', async () => {
    const person = await listenerWithMusic(server);
    const bringSunday = (...tracks) =>
      bring(
        person,
        [
          '#EXTM3U',
          ...tracks.map(
            ({ artist, title }) =>
              `#EXTINF:-1,${artist} - ${title}\n${title}.mp3`,
          ),
        ].join('\n'),
        { name: 'Sunday.m3u8' },
      );
    const first = await bringSunday(PLUM);
    const second = await bringSunday(FERRY, PLUM);
    assert.deepEqual(await person.playlists(), [
      ['Sunday', FERRY.title, PLUM.title],
    ]);
    await undo(person, second);
    assert.deepEqual(await person.playlists(), [['Sunday', PLUM.title]]);
    await undo(person, first);
    assert.deepEqual(await person.playlists(), []);
  });

  it('finds by their names the tracks of an XSPF playlist that names no files', async () => {
    const person = await listenerWithMusic(server);
    const tracks = ['Plum Season', 'Never Recorded'].map(
      title =>
        `<track><creator>Velvet Acre</creator><title>${title}</title></track>`,
    );
    const { missing } = await bring(
      person,
      `<playlist version="1"><trackList>${tracks.join('')}</trackList></playlist>`,
      { name: 'Heard.xspf' },
    );
    assert.equal(missing, 1);
    assert.deepEqual(await person.playlists(), [['Heard', PLUM.title]]);
  });

  it('brings a smart playlist file with its rules', async () => {
    const person = await listenerWithMusic(server);
    await bring(
      person,
      '// Fruit\n{ "all": [{ "contains": { "title": "plum" } }] }',
      { name: 'Plums.nsp' },
    );
    assert.deepEqual(await person.playlists(), [['Plums', PLUM.title]]);
  });

  it('lists what was not found as text that no spreadsheet will change', async () => {
    const person = await listenerWithMusic(server);
    const odd = { artist: '=1+1', album: '4:44', title: 'Ünë; "two"' };
    const { id } = await preview(
      person,
      lastFmCsv([
        { ...odd, at: march(1) },
        { ...FERRY, at: march(2) },
      ]),
    );
    assert.equal(await isStored(id), false);
    assert.equal(
      String(await read(person, `/imports/${id}/missing.csv`)),
      `\ufeffArtist,Album,Title,Plays,Liked,Stars,Path\r\n'=1+1,'4:44,"Ünë; ""two""",1,,,\r\n`,
    );
  });

  it('names the cause for a file that it cannot take, and deletes the upload', async () => {
    const person = await listenerWithMusic(server);
    const history = JSON.stringify([spotifyRow({ ...FERRY, at: march(1) })]);
    const zip = await zipOf({ 'history.json': history });
    const bomb = Buffer.from(zip);
    bomb.writeUInt32LE(
      IMPORT_MAX.unpackedBytes + 1,
      bomb.indexOf('PK\x01\x02') + 24,
    );
    for (const [content, problem] of [
      ['', 'unknown_kind'],
      ['Dear diary,\nnothing happened.', 'unknown_kind'],
      [history.slice(0, -1), 'damaged'],
      [zip.subarray(0, -30), 'damaged'],
      [
        `${jsonLines(Array(2000).fill(listenBrainzRow({ ...FERRY, at: march(1) })))}\0`,
        'damaged',
      ],
      [bomb, 'too_large'],
      [
        history
          .slice(0, -1)
          .padEnd((IMPORT_MAX.recordMegabytes + 1) * 1024 ** 2),
        'too_large',
      ],
      [lastFmCsv([]), 'nothing_found'],
    ]) {
      const found = await preview(person, content);
      assert.deepEqual(
        [found.state, found.problem],
        ['failed', problem],
        found.message,
      );
      assert.equal(await isStored(found.id), false);
    }
  });

  it('refuses too large a file before it is sent', async () => {
    const { token } = await listenerWithMusic(server);
    const upload = request(`${server.url}/api/imports?name=huge.zip`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/octet-stream',
        'content-length': IMPORT_MAX.uploadBytes + 1,
      },
    });
    upload.on('error', () => {}).flushHeaders();
    const [response] = await once(upload, 'response');
    assert.equal(response.statusCode, 413);
    assert.match((await json(response)).error.message, /1 GB/);
  });
});
