import assert from 'node:assert/strict';
import { rename, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { OUTLINE } from '../../../protocol/analysis.js';
import { FEATURE_NAMES, decodeFeatures } from '../../src/analysis/features.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { rescan, scanned, writeMusic } from '../support/music.js';
import { waitFor } from '../support/waitFor.js';
import { albumOf, startWithMusic } from './analysisServer.js';
import { assertNear } from './madeMusic.js';

test('analysing a library', needsFfmpeg, async t => {
  const tagged = { seconds: 3, tags: { REPLAYGAIN_TRACK_GAIN: '+8 dB' } };
  const tracks = [...albumOf('A', 3), ...albumOf('B', 3), ...albumOf('C', 2)];
  Object.assign(tracks.at(-1), tagged);
  const library = await startWithMusic(t, tracks);
  const { server, musicDir, ffmpeg } = library;
  const owner = await server.addUser('owner');
  const progress = async user => (await user.get('/api/library')).body.analysis;
  const trackNamed = async title =>
    (await owner.get('/api/tracks')).body.items.find(
      track => track.title === title,
    );

  await t.test('tracks wait while analysis is off', async () => {
    assert.deepEqual(await progress(owner), {
      state: 'running',
      done: 0,
      total: 8,
    });
    assert.deepEqual(await ffmpeg.names(), []);
  });

  await t.test(
    'one track of each album is queued ahead of the rest',
    async () => {
      await ffmpeg.hold(true);
      await library.startAnalysis();
      await waitFor(async () => (await ffmpeg.names()).length > 0);
      const queued = await server.db.rows(sql`
      select t.title from graphile_worker.jobs join tracks t on key = 'track-' || t.id
      order by priority, run_at limit 3`);
      assert.deepEqual(queued.map(({ title }) => title).sort(), [
        'A2',
        'B2',
        'C2',
      ]);
    },
  );

  await t.test(
    'every track is measured once, and the wave takes that in',
    async () => {
      const knownToWave = async () =>
        (await owner.get('/api/wave/fit')).body.analysed;
      assert.equal(await knownToWave(), 0);
      await ffmpeg.hold(false);
      await library.analysed();

      assert.deepEqual(await progress(owner), {
        state: 'idle',
        done: 8,
        total: 8,
      });
      assert.deepEqual(
        (await ffmpeg.names()).sort(),
        tracks.map(({ title }) => title),
      );
      const { features } = await library.rowOf('A1');
      assertNear(
        decodeFeatures(features)[FEATURE_NAMES.indexOf('brightness')],
        997,
        50,
      );
      assert.equal(await knownToWave(), 8);
    },
  );

  await t.test(
    'a conversion takes the counted length, while the file is as it was',
    async () => {
      const mp3Bytes = async title => {
        const { id } = await trackNamed(title);
        const { headers } = await owner.call(
          'HEAD',
          `/api/tracks/${id}/stream?format=mp3`,
        );
        return Number(headers.get('content-length'));
      };
      await scanned(server);
      const counted = await mp3Bytes('B1');
      await utimes(path.join(musicDir, 'B/B2.wav'), 1e9, 1e9);
      assert.equal(await mp3Bytes('B2'), counted);
      assert.deepEqual((await ffmpeg.names()).slice(tracks.length), ['B2']);
    },
  );

  await t.test("progress counts only the caller's music", async () => {
    const outsider = await server.addUser('member', { folderIds: [] });
    assert.deepEqual(await progress(outsider), {
      state: 'idle',
      done: 0,
      total: 0,
    });
  });

  await t.test(
    "a loudness tag wins, and an album weighs its tracks' lengths",
    async () => {
      const [measured, withTag] = [
        await trackNamed('C1'),
        await trackNamed('C2'),
      ];
      assertNear(measured.trackGain, -15.2, 0.3);
      assert.equal(withTag.trackGain, -26);
      const power = (10 ** (measured.trackGain / 10) + 3 * 10 ** -2.6) / 4;
      assertNear(measured.albumGain, 10 * Math.log10(power), 0.01);
      assert.equal(withTag.albumGain, measured.albumGain);
    },
  );

  await t.test(
    'new tags pick the octave and regroup the album, with no new analysis',
    async () => {
      await server.db.run(
        sql`update track_analysis set measured_bpm = 87.25, bpm = 87.25`,
      );
      const [first, second, third] = albumOf('A', 3);
      await writeMusic(musicDir, [
        { ...first, bpm: 174 },
        { ...second, bpm: 44 },
        { ...third, bpm: 131 },
        { ...tracks.at(-1), album: 'Single' },
      ]);
      await rename(path.join(musicDir, 'B'), path.join(musicDir, 'Moved'));
      await rescan(server);
      await waitFor(async () => (await trackNamed('C2')).albumGain === -26);
      await waitFor(async () => (await trackNamed('A1')).bpm === 174.5);
      assert.equal((await trackNamed('A2')).bpm, 43.625);
      assert.equal((await trackNamed('A3')).bpm, 87.25);
      assert.equal((await progress(owner)).state, 'idle');
    },
  );

  await t.test('each track has its peak and its outline', async () => {
    const { id, trackPeakDb, albumPeakDb } = await trackNamed('B1');
    assertNear(trackPeakDb, -12.2, 0.3);
    assertNear(albumPeakDb, -12.2, 0.3);
    const { levels } = (await owner.get(`/api/tracks/${id}/outline`)).body;
    assert.equal(levels.length, OUTLINE.parts);
    assertNear(Math.min(...levels), OUTLINE.loudest, 5);
  });

  await t.test('a track whose sound changes is measured again', async () => {
    const runsBefore = (await ffmpeg.names()).length;
    await writeMusic(musicDir, [{ ...tracks[0], seconds: 2 }]);
    await rescan(server);
    await library.analysed();
    assert.equal((await library.rowOf('A1')).frame_count, '16000');
    assert.deepEqual((await ffmpeg.names()).slice(runsBefore), ['A1']);
  });

  await t.test(
    'an older analysis serves until the new one is in, and where that fails',
    async () => {
      await ffmpeg.hold(true);
      await server.db.run(sql`
        update track_analysis set version = 1, track_lufs = -20, track_peak_db = null,
          outline = null, features = substring(features for 4 * 38)
        where track_id in (select id from tracks where title in ('B1', 'B3'))`);
      await library.startAnalysis();
      await scanned(server);
      assert.equal((await progress(owner)).done, 6);
      assert.equal((await trackNamed('B1')).trackGain, -20);
      assert.equal((await owner.get('/api/wave/fit')).body.analysed, 8);

      await writeFile(path.join(musicDir, 'Moved/B3.wav'), 'damaged');
      await ffmpeg.hold(false);
      await library.analysed();
      const [renewed, failed] = await Promise.all(
        ['B1', 'B3'].map(library.rowOf),
      );
      assertNear(renewed.track_lufs, -15.2, 0.3);
      assert.equal(renewed.album_peak_db, null);
      assert.equal(failed.track_lufs, -20);
      assert.ok(failed.failure && failed.features && failed.retry_at);
    },
  );
});
