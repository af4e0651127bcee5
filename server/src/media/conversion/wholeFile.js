import { FfmpegFailure } from '../../ffmpeg/runFfmpeg.js';
import { MONO_OR_STEREO, SOUND_ONLY, seeksExactly } from './ffmpegOptions.js';
import { trueSeconds } from './trackLength.js';

// Up to here, decoding from the start is as quick as a seek.
const OPENING_SECONDS = 10;
const M4A = ['-movflags', '+faststart', '-f', 'ipod'];
const HIGH_RATES = 'aformat=sample_rates=44100|48000|88200|96000';

const ENCODINGS = {
  aac: kbps => ({
    rates: 'aformat=sample_rates=44100|48000',
    // The default coder takes several times as long, while a listener waits.
    options: ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', `${kbps}k`, ...M4A],
  }),
  alac: () => ({ rates: HIGH_RATES, options: ['-c:a', 'alac', ...M4A] }),
  flac: () => ({ rates: HIGH_RATES, options: ['-c:a', 'flac', '-f', 'flac'] }),
};

/** A complete converted file, as `{ file, handle }`. Close the handle. */
export function openWholeFile(converter, track, { format, kbps }, demand) {
  const { rates, options } = ENCODINGS[format](kbps);
  const recipe = `whole${kbps ?? ''}.${format}`;
  return converter.openFile(track, recipe, demand, async (target, job) => {
    const withoutPadding =
      track.codec === 'aac'
        ? [`atrim=duration=${await trueSeconds(converter, track, job)}`]
        : [];
    const filters = [...withoutPadding, MONO_OR_STEREO, rates].join(',');
    const output = [
      ...SOUND_ONLY,
      '-af',
      filters,
      ...options,
      `file:${target}`,
    ];
    const { log } = await converter.run(
      { file: track.file, output, whole: true },
      job,
    );
    // ffmpeg ends with success even when it could not finish the file.
    if (/Error (writing trailer|closing file)/.test(log)) {
      throw new FfmpegFailure('ffmpeg could not finish its file', { log });
    }
  });
}

/**
 * The `{ file, canSeek }` to decode a track's `second` from. A format that does
 * not seek exactly is first converted whole into one that does.
 */
export async function exactSource(converter, track, second, demand) {
  const original = { file: track.file, canSeek: seeksExactly(track) };
  if (original.canSeek || second <= OPENING_SECONDS) {
    return original;
  }
  try {
    const lossless = { format: 'flac' };
    const whole = await openWholeFile(converter, track, lossless, demand);
    await whole.handle.close();
    return { file: whole.file, canSeek: true };
  } catch (error) {
    if (error.code === 'no_room') {
      return original;
    }
    throw error;
  }
}
