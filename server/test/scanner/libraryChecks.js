import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import uniqBy from 'lodash/uniqBy.js';
import sharp from 'sharp';
import { hearSegments, hearStream } from '../media/hearTrack.js';
import { pitchAt, SAMPLE_RATE } from '../media/testSignals.js';
import { titlesOf } from './scannedLibrary.js';

const TOLERANCES = {
  durationMs: 100,
  trackGain: 0.01,
  bpm: 0.01,
  heardMs: 150,
  hz: 10,
};

/** The fields of `seen` that `wanted` has, with near enough numbers made equal. */
const comparable = (seen, wanted) =>
  Object.fromEntries(
    Object.entries(wanted).map(([field, value]) => [
      field,
      Math.abs(seen[field] - value) <= TOLERANCES[field] ? value : seen[field],
    ]),
  );

async function checkTones(listener, { id, title, durationMs }, tones) {
  const ways = {
    stream: await hearStream(listener, id, 'format=mp3'),
    segments: await hearSegments(listener, id),
  };
  for (const [way, sound] of Object.entries(ways)) {
    for (const { atMs, hz } of tones) {
      const wanted = { title, way, atMs, hz, heardMs: durationMs };
      const seen = {
        ...wanted,
        hz: pitchAt(sound, atMs / 1000),
        heardMs: (1000 * sound.length) / SAMPLE_RATE,
      };
      assert.deepEqual(comparable(seen, wanted), wanted);
    }
  }
}

async function colourOfCover(listener, { title, artworkUrl }) {
  assert.ok(artworkUrl, `${title} has no picture`);
  const { dominant } = await sharp(
    (await listener.get(artworkUrl)).body,
  ).stats();
  const levels = [dominant.r, dominant.g, dominant.b];
  return ['red', 'green', 'blue'][levels.indexOf(Math.max(...levels))];
}

/** A check for each key of an `expected.json`, called with its value and the whole. */
export const checksOf = library => ({
  async tracks(expected, { noRepeats }) {
    const listed = await library.list('tracks');
    const tracks = noRepeats ? uniqBy(listed, 'title') : listed;
    assert.deepEqual(titlesOf(tracks).sort(), titlesOf(expected).sort());
    for (const { tones, coverColour, ...wanted } of expected) {
      const track = tracks.find(({ title }) => title === wanted.title);
      const { lines } = await library.get(`tracks/${track.id}/lyrics`);
      const seen = {
        ...track,
        artist: track.artistName,
        album: track.albumTitle,
        albumArtist: track.albumArtistName,
        disc: track.discNumber,
        number: track.trackNumber,
        lyrics: lines,
      };
      assert.deepEqual(comparable(seen, wanted), wanted);
      assert.equal(track.hasLyrics, lines.length > 0);
      if (tones) {
        await checkTones(library.owner, { ...track, ...wanted }, tones);
      }
      if (coverColour) {
        assert.equal(await colourOfCover(library.owner, track), coverColour);
      }
    }
  },

  async albums(expected) {
    const albums = await library.albums();
    assert.deepEqual(titlesOf(albums).sort(), titlesOf(expected).sort());
    const unpaired = [...expected];
    for (const { title, artistName, tracks, artworkUrl } of albums) {
      const cover = artworkUrl && (await library.owner.get(artworkUrl));
      const seen = {
        title,
        artist: artistName,
        trackTitles: titlesOf(tracks),
        hasArtwork: cover?.status === 200,
      };
      const index = unpaired.findIndex(wanted =>
        isDeepStrictEqual(comparable(seen, wanted), wanted),
      );
      assert.notEqual(index, -1, `Unexpected: ${JSON.stringify(seen)}`);
      unpaired.splice(index, 1);
    }
  },

  async artists(expected) {
    const names = (await library.list('artists')).map(({ name }) => name);
    assert.deepEqual(
      expected.filter(name => !names.includes(name)),
      [],
    );
  },

  async search(expected) {
    for (const { q, title } of expected) {
      const found = await library.get(`search?${new URLSearchParams({ q })}`);
      assert.ok(titlesOf(found.tracks).includes(title), `${q} → ${title}`);
    }
  },

  async playlists(expected) {
    const playlists = await library.playlists();
    for (const wanted of expected) {
      const seen = playlists.find(({ name }) => name === wanted.name);
      assert.deepEqual(seen?.trackTitles, wanted.trackTitles);
    }
  },

  async problems(expected) {
    assert.deepEqual(Object.keys(await library.problems()), expected);
  },

  async artistPages(expected) {
    const unpaired = await Promise.all(
      (await library.list('artists')).map(async ({ id, name }) => ({
        name,
        titles: titlesOf((await library.get(`artists/${id}`)).albums),
      })),
    );
    for (const { name, albumTitles, inOrder } of expected) {
      const orders = inOrder
        ? [albumTitles, albumTitles.toReversed()]
        : [albumTitles.toSorted()];
      const index = unpaired.findIndex(
        ({ titles, ...page }) =>
          page.name === name &&
          orders.some(order =>
            isDeepStrictEqual(inOrder ? titles : titles.toSorted(), order),
          ),
      );
      assert.notEqual(
        index,
        -1,
        `No such ${name} in ${JSON.stringify(unpaired)}`,
      );
      unpaired.splice(index, 1);
    }
  },

  async absent(expected) {
    for (const [kind, names] of Object.entries(expected)) {
      const listed = await (kind === 'playlists'
        ? library.playlists()
        : library.list(kind));
      assert.deepEqual(
        listed.filter(({ name }) => names.includes(name)),
        [],
      );
    }
  },

  async noRepeats() {
    for (const { tracks } of await library.albums()) {
      assert.deepEqual(titlesOf(tracks), [...new Set(titlesOf(tracks))]);
    }
  },
});
