import { endianness } from 'node:os';
import { FfmpegFailure, runFfmpeg } from '../ffmpeg/runFfmpeg.js';
import { trimToExcerpt } from '../ffmpeg/trimToExcerpt.js';
import { SAMPLE_RATE } from './sound/signal.js';

const FILTERS = [
  // Most codecs give tiny frames, and each one costs every filter a call.
  'asetnsamples=n=16384:p=0',
  'ebur128=framelog=verbose:peak=sample',
  'aformat=sample_fmts=s16:channel_layouts=mono',
  // Only there to count the frames, before their rate changes.
  'volumedetect',
  `aresample=${SAMPLE_RATE}`,
];

const MP4_INPUT = /^Input #0, mov,/m;
const FILE_RATE = /^ +Stream #0:.*: Audio: .*?, (\d+) Hz/gm;
const FRAME_COUNT = /^\[Parsed_volumedetect.*\] n_samples: (\d+)/gm;
const LOUDNESS =
  /^\[Parsed_ebur128.*\] Summary:\s+Integrated loudness:\s+I:\s+(\S+) LUFS/gm;
// Silence has a peak of -inf.
const PEAK = /^ +Sample peak:\s+Peak:\s+(-?[\d.]+) dBFS/gm;
/** What ebur128 reports where nothing passed its gate. */
const SILENT_LUFS = -70;

const numbersIn = (log, pattern) =>
  [...log.matchAll(pattern)].map(match => Number(match[1]));

/** The filters report once for each stretch of a file whose format changes part-way. */
function readStretches(log) {
  const loudness = numbersIn(log, LOUDNESS);
  // From the end, since some versions begin with an empty report from one filter only.
  return numbersIn(log, FRAME_COUNT)
    .reverse()
    .map(frames => ({ frames, lufs: loudness.pop() }))
    .filter(({ frames }) => frames > 0);
}

function overallLufs(stretches) {
  let frameSum = 0;
  let powerSum = 0;
  for (const { frames, lufs } of stretches) {
    if (lufs > SILENT_LUFS) {
      frameSum += frames;
      powerSum += frames * 10 ** (lufs / 10);
    }
  }
  return frameSum > 0 ? 10 * Math.log10(powerSum / frameSum) : null;
}

/**
 * Streams a file's sound, or an `excerpt` of it, to `onOutput`. Resolves with the loudness and peak of all its
 * channels and the number and rate of its frames, each null where there is no one answer.
 */
export async function decode(ffmpegPath, file, { excerpt = {}, ...options }) {
  const { input, filters } = trimToExcerpt(excerpt);
  const { log } = await runFfmpeg(ffmpegPath, {
    ...options,
    file,
    input,
    output: [
      ...['-map', '0:a:0', '-af', [...filters, ...FILTERS].join(',')],
      ...['-f', `s16${endianness().toLowerCase()}`, 'pipe:1'],
    ],
    logLevel: 'info',
  });
  const stretches = readStretches(log);
  if (stretches.length === 0) {
    throw new FfmpegFailure('No sound could be decoded', { log });
  }
  const peaks = numbersIn(log, PEAK);
  return {
    lufs: overallLufs(stretches),
    peakDb: peaks.length > 0 ? Math.max(...peaks) : null,
    frames: stretches.length === 1 ? stretches[0].frames : null,
    sampleRate: numbersIn(log, FILE_RATE)[0] || null,
    isMp4: MP4_INPUT.test(log),
  };
}
