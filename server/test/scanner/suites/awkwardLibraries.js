import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { needsFfmpeg } from '../../support/ffmpeg.js';
import { makeScratchDir, removeDir, titlesOf } from '../scannedLibrary.js';

const ARCHIVE = path.join(import.meta.dirname, '../fixtures/libraries.tar.gz');
const NEED_FFMPEG = ['mp3-vbr-no-header', 'ogg-and-opus'];
const TOLERANCES = { durationMs: 100, trackGain: 0.01, bpm: 0.01 };

const casesDir = await makeScratchDir();
execFileSync('tar', ['-xzf', ARCHIVE, '-C', casesDir]);

/** The fields of `seen` that `wanted` has, with near enough numbers made equal. */
const comparable = (seen, wanted) =>
  Object.fromEntries(
    Object.entries(wanted).map(([field, value]) => [
      field,
      Math.abs(seen[field] - value) <= TOLERANCES[field] ? value : seen[field],
    ]),
  );

export const describeAwkwardLibraries = library =>
  describe('awkward libraries', () => {
    after(() => removeDir(casesDir));

    const checks = {
      async tracks(expected) {
        const tracks = await library.list('tracks');
        assert.deepEqual(titlesOf(tracks).sort(), titlesOf(expected).sort());
        for (const wanted of expected) {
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
          const found = await library.get(
            `search?${new URLSearchParams({ q })}`,
          );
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
    };

    for (const name of readdirSync(casesDir)) {
      const { why, ...expected } = JSON.parse(
        readFileSync(path.join(casesDir, name, 'expected.json')),
      );
      const options = NEED_FFMPEG.includes(name) ? needsFfmpeg : {};
      it(`${name}: ${why}`, options, async () => {
        await rename(path.join(casesDir, name, 'music'), library.musicDir);
        await library.scan();
        for (const [aspect, wanted] of Object.entries({
          problems: [],
          ...expected,
        })) {
          await checks[aspect](wanted);
        }
      });
    }
  });
