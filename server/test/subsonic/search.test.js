import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { names, startLibraryServer } from '../library/libraryServer.js';
import { rescan, writeMusic } from '../support/music.js';
import { connectApp } from './connectApp.js';

const trackOf = number => ({
  path: `${number % 23}/${number}.wav`,
  title: `Study ${number}`,
  album: `Book ${number % 23}`,
  artist: `Trio ${number % 23}`,
  seconds: 0.05,
});
const server = await startLibraryServer({
  MUSIC_DIR: Array.from({ length: 230 }, (_, number) => trackOf(number)),
});
const app = await connectApp(server, await server.addUser());
const search = async params => (await app.client.search3(params)).searchResult3;

async function pagesOf(query, betweenPages) {
  const pages = [];
  do {
    const { song } = await search({
      query,
      songCount: 70,
      songOffset: pages.length * 70,
    });
    pages.push(names(song));
    await betweenPages?.(pages.length);
  } while (pages.at(-1).length > 0);
  return {
    sizes: pages.map(page => page.length),
    distinct: new Set(pages.flat()).size,
  };
}

describe('search3', () => {
  for (const query of ['', '""', '*', 'stud*']) {
    it(`gives each song once for '${query}', in full pages and then an empty one`, async () => {
      assert.deepEqual(await pagesOf(query), {
        sizes: [70, 70, 70, 20, 0],
        distinct: 230,
      });
    });
  }

  it('counts and offsets each kind by itself, and takes 0 for none', async () => {
    for (const query of ['', 'trio']) {
      const { artist, album, song } = await search({
        query,
        artistOffset: 20,
        albumCount: 2 ** 31 - 1,
        songCount: 0,
      });
      assert.deepEqual([artist.length, album.length, song], [3, 23, []]);
    }
  });

  it('finds what Woodnote finds, typos included', async () => {
    assert.deepEqual(names((await search({ query: 'stduy 229' })).song), [
      'Study 229',
    ]);
    assert.equal(await app.outcome('search3', { query: 'a'.repeat(201) }), 0);
  });

  it('loses and repeats nothing when music arrives during a sync', async () => {
    async function addMusic(page) {
      if (page === 2) {
        await writeMusic(server.variables.MUSIC_DIR, [
          { path: 'A/1.wav', title: 'A first' },
        ]);
        await rescan(server);
      }
    }
    assert.deepEqual(await pagesOf('', addMusic), {
      sizes: [70, 70, 70, 21, 0],
      distinct: 231,
    });
  });
});
