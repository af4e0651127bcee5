import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import xml2js from 'xml2js';
import { writeElement } from '../../src/subsonic/xml.js';
import {
  AWKWARD_TITLE,
  addListener,
  startSampleServer,
} from './sampleLibrary.js';

const server = await startSampleServer();
const { secret, songs, ask } = await addListener(server, { post: true });
const song = songs[AWKWARD_TITLE];

const parseXml = text =>
  xml2js.parseStringPromise(text, { explicitRoot: false });
const get = (endpoint, params) =>
  server.nobody.get(
    `/rest/${endpoint}?${new URLSearchParams({ apiKey: secret, ...params })}`,
  );
const getXml = async (...request) => parseXml((await get(...request)).body);

describe('a request', () => {
  it('may end in .view, follow two slashes, and be split between query and form', async () => {
    for (const route of [
      '/rest/getSong',
      '/rest/getSong.view',
      '//rest/getSong',
    ]) {
      const response = await fetch(
        `${server.url}${route}?apiKey=${secret}&v=1.2.0&new=1`,
        {
          method: 'POST',
          body: new URLSearchParams({ id: song.id, f: 'json' }),
        },
      );
      assert.deepEqual((await response.json())['subsonic-response'].song, song);
    }
  });

  it('fails as HTTP 200 and text/xml, open to any page, also for a stream', async () => {
    for (const endpoint of [
      'stream',
      'getCoverArt',
      'nothing',
      'constructor',
      '',
    ]) {
      const { status, headers, body } = await get(endpoint, { id: 'tr-999' });
      assert.deepEqual(
        [
          status,
          headers.get('content-type'),
          headers.get('access-control-allow-origin'),
        ],
        [200, 'text/xml; charset=utf-8', '*'],
      );
      const answer = await parseXml(body);
      assert.deepEqual(
        [answer.$.status, answer.error[0].$.code],
        ['failed', '70'],
      );
    }
  });

  it('never faults the server, whatever its values', async () => {
    const { playlist } = await ask('createPlaylist', { name: 'Any' });
    const values = [
      '\0',
      "'\\",
      '-1',
      '1.5',
      '1e15',
      '1e99',
      'NaN',
      '3',
      'true',
      'Rock',
    ];
    const optional =
      `query genre artist title name comment public rating position size count offset
      fromYear toYear songCount songOffset currentIndex songIndexToRemove maxBitRate timeOffset c`.split(
        /\s+/,
      );
    const params = fc.record({
      id: fc.constantFrom(song.id, song.albumId, song.artistId, playlist.id),
      type: fc.constantFrom('byYear', 'byGenre', 'random', 'recent'),
      spoiled: fc.dictionary(
        fc.constantFrom(...optional),
        fc.constantFrom(...values),
        { minKeys: 4 },
      ),
    });
    const samples = fc.sample(params, { seed: 1, numRuns: 12 });
    const usual = {
      playlistId: playlist.id,
      fromYear: 1,
      toYear: 1,
      position: 1,
    };
    for (const endpoint of server.context.subsonic.endpointNames) {
      for (const { spoiled, ...rest } of samples) {
        const { error } = await ask(endpoint, {
          ...usual,
          ...rest,
          ...spoiled,
        });
        assert.doesNotMatch(error?.message ?? '', /fault/, endpoint);
      }
    }
  });
});

describe('an answer in XML', () => {
  it('has attributes for scalars, and repeats the element of a list', async () => {
    const answer = await getXml('getAlbum', { id: song.albumId, v: '1.16.1' });
    assert.equal(answer.$.xmlns, 'http://subsonic.org/restapi');
    const [album] = answer.album;
    assert.deepEqual(
      album.song.map(({ $ }) => $.title),
      ['Copper Stairs', AWKWARD_TITLE],
    );
    assert.equal(album.song[1].$.created, song.created);
    assert.deepEqual(
      [album.genres, album.moods],
      [[{ $: { name: 'Rock' } }], ['Bright']],
    );
  });

  it('has text for a genre, and an element for a biography', async () => {
    assert.equal((await getXml('getGenres')).genres[0].genre[0]._, 'Jazz');
    const { artistInfo } = await getXml('getArtistInfo', { id: song.artistId });
    assert.deepEqual(artistInfo, [{ biography: ['Loud & warm'] }]);
  });

  it("has nothing but songs in an old client's album", async () => {
    const { album } = await getXml('getAlbum', {
      id: song.albumId,
      v: '1.8.0',
    });
    assert.deepEqual(Object.keys(album[0]), ['$', 'song']);
    assert.deepEqual(Object.keys(album[0].song[0]), ['$']);
  });

  it('carries any text, less what XML cannot hold', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'&<>"\'\n\r\t\0\x1b\uffff]'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    return fc.assert(
      fc.asyncProperty(fc.string({ unit }), async inner => {
        const text = `(${inner})`;
        const kept = text.replace(/(?![\t\n\r])[\p{Cc}\uffff]/gu, '');
        const { $, _ } = await parseXml(
          writeElement('a', { name: text, value: text }),
        );
        assert.deepEqual([$.name, _], [kept, kept]);
      }),
      { seed: 1 },
    );
  });
});
