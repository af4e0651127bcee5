import { withoutMp4Padding } from '../../ffmpeg/mp4Padding.js';
import { FfmpegFailure, runFfmpeg } from '../../ffmpeg/runFfmpeg.js';
import { diskTask } from '../../files/disks/diskTask.js';

export const convert = ({ ffmpegPath, ...options }, signal) =>
  runFfmpeg(ffmpegPath, { ...options, signal });

export const countMp4Frames = ({ file, decoded }) =>
  withoutMp4Padding(file, decoded);

// Mediabunny takes 20 MB, so it is loaded only in the folder's process.
export const cutDirectly = async input =>
  (await import('./directCut.js')).cutFile(input);

export const CONVERT = diskTask(import.meta.url, convert, {
  waits: 'forWaking',
  errorTypes: [FfmpegFailure],
});
export const CUT_DIRECTLY = diskTask(import.meta.url, cutDirectly, {
  waits: 'forWaking',
});
export const COUNT_MP4_FRAMES = diskTask(import.meta.url, countMp4Frames, {
  waits: 'forWaking',
});
