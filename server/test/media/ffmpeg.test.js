import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { constants, getPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { FfmpegFailure, runFfmpeg } from '../../src/ffmpeg/runFfmpeg.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { id3Tag } from '../support/id3Tag.js';
import { isRunning } from '../support/processes.js';
import { waitFor } from '../support/waitFor.js';
import {
  writeFfmpegThatMindsTags,
  writeHangingFfmpeg,
} from './faultyFfmpeg.js';

const AS_PCM = ['-f', 's16le', 'pipe:1'];
const TONE_BYTES = 44_100 * 2;

describe('running ffmpeg', needsFfmpeg, () => {
  let folder;
  const inFolder = name => path.join(folder, name);
  const decode = (file, options) =>
    runFfmpeg('ffmpeg', { file, output: AS_PCM, ...options });

  before(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'woodnote-ffmpeg-'));
    const source = ['-v', 'error', '-f', 'lavfi', '-i', 'sine=d=1'];
    execFileSync('ffmpeg', [...source, inFolder('tone.wav')]);
  });
  after(() => rm(folder, { recursive: true }));

  test('a name that looks like an option or an address stays a name', async () => {
    const file = inFolder('-i concat:a|b %03d "x".wav');
    await copyFile(inFolder('tone.wav'), file);
    assert.equal((await decode(file)).bytes.length, TONE_BYTES);
  });

  test('a WAV behind an ID3 tag is decoded whole, also by versions that refuse the tag', async () => {
    const file = inFolder('tagged.wav');
    const tag = id3Tag({ TITLE: 'Sap' });
    await writeFile(file, [tag, await readFile(inFolder('tone.wav'))]);
    for (const ffmpeg of ['ffmpeg', await writeFfmpegThatMindsTags(folder)]) {
      const { bytes } = await runFfmpeg(ffmpeg, { file, output: AS_PCM });
      assert.equal(bytes.length, TONE_BYTES);
    }
  });

  test('an ffmpeg that has been removed is not blamed on the file', () =>
    assert.rejects(
      runFfmpeg(inFolder('gone'), {
        file: inFolder('tone.wav'),
        output: AS_PCM,
      }),
      { crashed: true, message: /did not start/ },
    ));

  test('a playlist in disguise opens nothing else', async () => {
    const file = inFolder('disguised.mp3');
    await writeFile(file, 'ffconcat version 1.0\nfile tone.wav\n');
    await assert.rejects(decode(file), error => {
      assert.ok(error instanceof FfmpegFailure);
      assert.ok(!error.message.includes(folder));
      return /not on whitelist/.test(error.log);
    });
  });

  test('an error in the reader of the output ends the run', async () => {
    const onOutput = () => assert.fail('no more');
    await assert.rejects(decode(inFolder('tone.wav'), { onOutput }), /no more/);
  });

  test('a run in the background is not outranked by a scan, and an abort ends it', async () => {
    const { command, pidFile } = await writeHangingFfmpeg(folder);
    const listener = new AbortController();
    const run = runFfmpeg(command, {
      file: inFolder('tone.wav'),
      output: AS_PCM,
      signal: listener.signal,
      lowPriority: true,
    });
    const pid = await waitFor(() => readFile(pidFile, 'utf8').then(Number));
    const priority = getPriority(pid);
    listener.abort();
    await assert.rejects(run, { name: 'AbortError' });
    await waitFor(() => !isRunning(pid));
    assert.equal(
      priority,
      Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
    );
  });

  test('a process that makes no progress is given up', async () => {
    const { command } = await writeHangingFfmpeg(folder);
    const file = inFolder('tone.wav');
    await assert.rejects(
      runFfmpeg(command, { file, output: AS_PCM, stallMs: 50 }),
      { hung: true },
    );
  });
});
