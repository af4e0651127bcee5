import { FfmpegFailure } from '../../ffmpeg/runFfmpeg.js';
import { SOUND_ONLY } from './ffmpegOptions.js';

/** Sends the sound of a source, as `runFfmpeg` takes it, through `filters`, and writes it to `target` as its `options` say. */
export async function encodeFile(
  converter,
  { filters, options, target, ...source },
  demand,
) {
  const output = [
    ...(source.isJoined ? [] : [...SOUND_ONLY, '-af', filters.join()]),
    ...options,
    `file:${target}`,
  ];
  const { log } = await converter.run(
    { ...source, output, whole: true },
    demand,
  );
  // ffmpeg ends with success even when it could not finish the file.
  if (/Error (writing trailer|closing file)/.test(log)) {
    throw new FfmpegFailure('ffmpeg could not finish its file', { log });
  }
}
