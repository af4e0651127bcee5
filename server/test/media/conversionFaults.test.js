import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { scanned, writeMusic } from '../support/music.js';
import { isRunning } from '../support/processes.js';
import { spawnServer } from '../support/serverProcess.js';
import { waitFor } from '../support/waitFor.js';
import { writeFfmpegWithFullDisk, writeHangingFfmpeg } from './faultyFfmpeg.js';
import { startMediaServer } from './mediaServer.js';
import { encode } from './testSignals.js';

const WHOLE = 'stream?format=flac';
const NOISE = Float32Array.from(randomBytes(16 * 44_100), byte => byte / 511);

describe('conversion under strain', needsFfmpeg, () => {
  let media;
  before(async () => {
    media = await startMediaServer(async folder => {
      const names = ['a.wav', 'changing.wav', 'ruined.wav'];
      await writeMusic(
        folder,
        names.map(name => ({ path: name })),
      );
      await encode(folder, NOISE, 'noise.flac');
    });
  });
  after(() => media.close());

  const statusOf = async (...asked) => (await media.get(...asked)).status;
  const emptyCache = () => rm(media.cacheDir, { recursive: true, force: true });

  async function cachedBytes() {
    const sizeOf = name =>
      statSync(path.join(media.cacheDir, name), { throwIfNoEntry: false })
        ?.size ?? 0;
    return sumBy(await media.cached(), sizeOf);
  }

  async function restartEmpty(changes) {
    await media.server.restart(changes);
    await emptyCache();
  }

  /** Asks and does not wait. Gives a function that hangs up. */
  function startAsking(rest, url = media.server.url) {
    const listener = new AbortController();
    fetch(url + media.pathOf('a.wav', rest), {
      headers: { authorization: `Bearer ${media.member.token}` },
      signal: listener.signal,
    }).catch(() => {});
    return () => listener.abort();
  }

  async function hangingFfmpeg() {
    const { command, pidFile } = await writeHangingFfmpeg(media.scratch);
    const started = async count =>
      waitFor(async () => {
        const pids = (await readFile(pidFile, 'utf8')).match(/\d+/g) ?? [];
        return pids.length >= count && pids.map(Number);
      });
    return { FFMPEG_PATH: command, started };
  }

  test('ffmpeg stops when the listener leaves', async () => {
    const { FFMPEG_PATH, started } = await hangingFfmpeg();
    await restartEmpty({ FFMPEG_PATH });
    const hangUps = [startAsking('segments/0-2'), startAsking(WHOLE)];
    const pids = await started(2);
    hangUps.forEach(hangUp => hangUp());
    await waitFor(() => !pids.some(isRunning));
    await waitFor(async () => (await media.cached()).length === 0);
  });

  test('playing goes ahead of any number of downloads', async () => {
    const { FFMPEG_PATH, started } = await hangingFfmpeg();
    await restartEmpty({ FFMPEG_PATH });
    const places = Math.ceil(availableParallelism() / 2);
    const hangUps = Array.from({ length: places * 6 }, (_, second) =>
      startAsking(`segments/${second}-${second + 1}?purpose=download`),
    );
    await started(places);
    await writeFile(FFMPEG_PATH, '#!/bin/sh\nexec ffmpeg "$@"\n');
    assert.equal(await statusOf('a.wav', 'segments/0-1'), 200);
    assert.equal((await started(places)).length, places);
    hangUps.forEach(hangUp => hangUp());
  });

  test('a server killed in mid-conversion leaves no ffmpeg, and nothing half made', async () => {
    const { FFMPEG_PATH, started } = await hangingFfmpeg();
    await restartEmpty();
    const doomed = spawnServer({ ...media.server.variables, FFMPEG_PATH });
    startAsking(WHOLE, await doomed.url());
    const [pid] = await started(1);
    await doomed.stop('SIGKILL');
    await waitFor(() => !isRunning(pid));
    assert.match((await media.cached())[0], /partial$/);

    await media.server.restart();
    const { body } = await media.get('a.wav', WHOLE);
    assert.equal((await media.decodeBytes(body)).length, 44_100);
    assert.equal((await media.cached()).length, 1);
  });

  test('DATA_DIR can be deleted while the server runs', async () => {
    const { body } = await media.get('a.wav', WHOLE);
    await rm(media.server.variables.DATA_DIR, { recursive: true });
    assert.ok((await media.get('a.wav', WHOLE)).body.equals(body));
  });

  test('a changed file drops its old conversions', async () => {
    await scanned(media.server);
    await emptyCache();
    await media.get('changing.wav', WHOLE);
    const [stale] = await media.cached();
    await writeMusic(media.musicDir, [{ path: 'changing.wav', seconds: 2 }]);
    const { body } = await media.get('changing.wav', WHOLE);
    assert.equal((await media.decodeBytes(body)).length, 2 * 44_100);
    await waitFor(async () => !(await media.cached()).includes(stale));
  });

  test('a file that cannot be converted gets a clear refusal', async () => {
    await scanned(media.server);
    await writeFile(path.join(media.musicDir, 'ruined.wav'), 'not sound');
    for (const rest of [WHOLE, 'stream?format=mp3', 'segments/0-2']) {
      const { status, body } = await media.get('ruined.wav', rest);
      assert.deepEqual([status, body.error.code], [422, 'conversion_failed']);
    }
  });

  test('the cache keeps to its size', async () => {
    await restartEmpty({ CONVERSION_CACHE_MB: '1' });
    let sentBytes = 0;
    for (const span of ['0-4', '4-8', '8-12', '12-16']) {
      sentBytes += (await media.get('noise.flac', `segments/${span}`)).body
        .length;
    }
    assert.ok(sentBytes > 1.5 * 2 ** 20);
    await waitFor(async () =>
      (await media.cached()).some(name => name.includes('_12-16')),
    );
    await waitFor(async () => (await cachedBytes()) <= 2 ** 20);
  });

  test('a full disk refuses whole conversions only', async () => {
    const FFMPEG_PATH = await writeFfmpegWithFullDisk(media.scratch);
    await restartEmpty({ FFMPEG_PATH });
    assert.equal(await statusOf('a.wav', WHOLE), 507);

    await emptyCache();
    await writeFile(media.cacheDir, 'a file in the way of every write');
    assert.equal(await statusOf('a.wav', WHOLE), 507);
    assert.equal(await statusOf('a.wav', 'segments/0-2'), 200);
    assert.equal(await statusOf('a.wav', 'stream?format=mp3'), 200);
  });
});
