import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { findOuterTags } from '../files/outerTags.js';
import { hasRawBytes, systemPath } from '../files/rawNames.js';
import { lowerPriority } from '../lowerPriority.js';
import { endWithThisProcess } from '../processes/serveParent.js';
import { joinedInput } from './joinedInput.js';

// Demuxers that read one file. Playlists (hls, concat, dash) would open others.
const AUDIO_DEMUXERS =
  'aac,ac3,aiff,amr,ape,asf,au,avi,caf,dsf,dts,eac3,flac,flv,iff,loas,matroska,mov,mp3,mpc,mpc8,mpeg,ogg,shn,tak,tta,w64,wav,wv';
const STALL_MS = 60_000;
const LOG_MAX_CHARS = 1_000_000;
const PROGRESS_FD = 3;
const INPUT_FD = 4;

/** ffmpeg could not do the job. `hung` and `crashed` mark causes outside the file. */
export class FfmpegFailure extends Error {
  constructor(message, { log = '', hung = false, crashed = false } = {}) {
    super(message);
    Object.assign(this, { log, hung, crashed });
  }
}

/** Whether ffmpeg ran to its end and could make nothing of the file. */
export const isRefusedFile = error =>
  error instanceof FfmpegFailure && !error.hung && !error.crashed;

/** Calls `onStall` once ffmpeg's progress reports have stood still for `stallMs`. */
function watchProgress(child, stallMs, onStall) {
  const timer = setTimeout(onStall, stallMs);
  let lastPosition;
  child.stdout.on('data', () => timer.refresh());
  child.stdio[PROGRESS_FD].setEncoding('utf8').on('data', report => {
    const position = /out_time_us=(\S+)/.exec(report)?.[1];
    if (position && position !== lastPosition) {
      lastPosition = position;
      timer.refresh();
    }
  });
  return timer;
}

function sendToBackground(child) {
  try {
    lowerPriority(child.pid);
  } catch {
    // It has already ended.
  }
}

async function superviseChild(child, { onOutput, signal, stallMs, inputUrl }) {
  const chunks = [];
  let log = '';
  const failed = new AbortController();
  const stopped = AbortSignal.any([failed.signal, signal].filter(Boolean));

  child.stderr.setEncoding('utf8').on('data', text => {
    log = (log + text).slice(-LOG_MAX_CHARS);
  });
  child.stdout.on('data', chunk => {
    try {
      return onOutput ? onOutput(chunk) : chunks.push(chunk);
    } catch (error) {
      failed.abort(error);
    }
  });
  const watchdog = watchProgress(child, stallMs, () =>
    failed.abort(new FfmpegFailure('ffmpeg hung', { log, hung: true })),
  );

  try {
    const [code, killedBy] = await once(child, 'close', { signal: stopped });
    if (code !== 0) {
      const reason = log.replaceAll(`${inputUrl}: `, '').trim().split('\n');
      throw new FfmpegFailure(
        reason.at(-1) || `ffmpeg ended with ${killedBy ?? code}`,
        { log, crashed: killedBy !== null },
      );
    }
    return { bytes: Buffer.concat(chunks), log };
  } catch (error) {
    throw stopped.aborted ? stopped.reason : error;
  } finally {
    clearTimeout(watchdog);
    child.kill('SIGKILL');
    child.stdio.forEach(stream => stream?.destroy());
  }
}

async function runOnce(
  ffmpegPath,
  {
    file,
    descriptor,
    isJoined = false,
    input = [],
    output,
    onOutput,
    signal,
    lowPriority = false,
    logLevel = 'error',
    stallMs = STALL_MS,
  },
) {
  const inputUrl = descriptor ? `file:/dev/fd/${INPUT_FD}` : `file:${file}`;
  const { urls = [inputUrl], options = [] } = isJoined
    ? await joinedInput(file, inputUrl)
    : {};
  const allowed = [
    '-protocol_whitelist',
    'file,subfile',
    '-format_whitelist',
    AUDIO_DEMUXERS,
  ];
  const args = [
    ['-nostdin', '-hide_banner', '-nostats', '-loglevel', logLevel],
    ['-progress', `pipe:${PROGRESS_FD}`],
    urls.flatMap(url => [...allowed, ...input, '-i', url]),
    [...options, ...output],
  ].flat();
  signal?.throwIfAborted();
  const child = spawn(ffmpegPath, args.map(String), {
    stdio: ['ignore', 'pipe', 'pipe', 'pipe', descriptor ?? 'ignore'],
  });
  endWithThisProcess(child);
  await once(child, 'spawn').catch(({ code }) => {
    throw new FfmpegFailure(`ffmpeg did not start (${code})`, {
      crashed: true,
    });
  });
  if (lowPriority) {
    sendToBackground(child);
  }
  return superviseChild(child, { onOutput, signal, stallMs, inputUrl });
}

async function leadingTagBytes(file) {
  const handle = await open(systemPath(file));
  const bytesAt = async (position, length) =>
    (await handle.read(Buffer.alloc(length), { position })).buffer;
  const { start } = await findOuterTags(bytesAt, 0).finally(() =>
    handle.close(),
  );
  return start;
}

async function runPastTags(ffmpegPath, options) {
  try {
    return await runOnce(ffmpegPath, options);
  } catch (error) {
    // From version 8, ffmpeg refuses WAV, AIFF and WavPack behind an ID3 tag. It is
    // skipped only then, since in other formats ffmpeg is asked to read it.
    const tagBytes =
      error.log?.includes('Error opening input') &&
      (await leadingTagBytes(options.file).catch(() => 0));
    if (!tagBytes) {
      throw error;
    }
    const input = ['-skip_initial_bytes', tagBytes, ...(options.input ?? [])];
    return runOnce(ffmpegPath, { ...options, input });
  }
}

/**
 * Runs ffmpeg on one music file and resolves with `{ bytes, log }`: its
 * standard output (unless `onOutput` takes the chunks) and standard error.
 * `input` holds the options before `-i`, `output` everything after the file.
 * With `isJoined` its sound comes mapped and filtered, and `output` must do neither.
 */
export async function runFfmpeg(ffmpegPath, options) {
  if (!hasRawBytes(options.file)) {
    return runPastTags(ffmpegPath, options);
  }
  // Node passes arguments only as UTF-8, so such a file is handed over open.
  const handle = await open(systemPath(options.file));
  return runPastTags(ffmpegPath, {
    ...options,
    descriptor: handle.fd,
  }).finally(() => handle.close());
}
