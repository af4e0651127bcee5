import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const SAMPLE_RATE = 44_100;

/** `seconds` of `wave(time)` as mono samples. */
export const signal = (seconds, wave) =>
  new Float32Array(Math.round(seconds * SAMPLE_RATE)).map((_, index) =>
    wave(index / SAMPLE_RATE),
  );

export const sine = (frequencyHz, level) => time =>
  level * Math.sin(2 * Math.PI * frequencyHz * time);

/** A rising tone that never repeats itself, so that any slip in time shows. */
export const sweep = time =>
  0.4 * Math.sin(2 * Math.PI * (200 * time + 20 * time ** 2));

export const samplesOf = bytes =>
  new Float32Array(new Uint8Array(bytes).buffer);

async function ffmpeg(args, input, cwd) {
  const options = { cwd, encoding: 'buffer', maxBuffer: Infinity };
  const run = promisify(execFile)('ffmpeg', ['-v', 'error', ...args], options);
  run.child.stdin.end(input);
  return (await run).stdout;
}

// With one title, a scan would take "a.flac" and "a.mp3" for one track.
const withOwnTitles = outputs =>
  outputs.replace(/\S+\.[a-z]\w+(?= |$)/g, '-metadata title=$& $&');

/** Writes mono samples to files in `folder`. `outputs` is ffmpeg's: options and names, split at spaces. */
export const encode = (folder, samples, outputs) =>
  ffmpeg(
    `-y -f f32le -ar ${SAMPLE_RATE} -i - ${withOwnTitles(outputs)}`.split(' '),
    new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
    folder,
  );

/** The first channel of a file. */
export const decode = async file =>
  samplesOf(
    await ffmpeg([
      ...['-i', file, '-af', 'pan=mono|c0=c0'],
      ...['-ar', SAMPLE_RATE, '-f', 'f32le', '-'],
    ]),
  );

/** The greatest difference from `expected` between two of its frames, with `heard` running `lag` behind. */
export function worstError(heard, expected, { from = 0, to, lag = 0 } = {}) {
  let worst = 0;
  for (let index = from; index < (to ?? expected.length); index++) {
    worst = Math.max(worst, Math.abs(heard[index + lag] - expected[index]));
  }
  return worst;
}

/** By how many frames `heard` runs behind `expected`, at one of its seconds. */
export function lagAt(heard, expected, second, reach = 5000) {
  const from = Math.round(second * SAMPLE_RATE);
  let best = { error: Infinity };
  for (let lag = -reach; lag <= reach; lag++) {
    let error = 0;
    for (let index = from; index < from + SAMPLE_RATE / 2; index += 37) {
      error += (heard[index + lag] - expected[index]) ** 2;
    }
    best = error < best.error ? { error, lag } : best;
  }
  return best.lag;
}

/** The pitch in Hz of a plain tone, over the fifth of a second around `second`. */
export function pitchAt(samples, second) {
  const from = Math.round((second - 0.1) * SAMPLE_RATE);
  const rises = [];
  for (let index = from; index < from + SAMPLE_RATE / 5; index++) {
    if (samples[index] < 0 && samples[index + 1] >= 0) {
      rises.push(index);
    }
  }
  return ((rises.length - 1) * SAMPLE_RATE) / (rises.at(-1) - rises[0]);
}
