import { withoutMp4Padding } from '../../ffmpeg/mp4Padding.js';
import { FfmpegFailure, runFfmpeg } from '../../ffmpeg/runFfmpeg.js';
import { diskTask } from '../../files/disks/diskTask.js';

export const convert = ({ ffmpegPath, ...options }, signal) =>
  runFfmpeg(ffmpegPath, { ...options, signal });

export const countMp4Frames = ({ file, decoded }) =>
  withoutMp4Padding(file, decoded);

export const CONVERT = diskTask(import.meta.url, convert, {
  waits: 'forWaking',
  errorTypes: [FfmpegFailure],
});
// Named and not imported, since Mediabunny would add 20 MB to the server's own process.
export const CUT_DIRECTLY = diskTask(
  new URL('./directCut.js', import.meta.url).href,
  { name: 'cutFile' },
  {
    waits: 'forWaking',
  },
);
export const COUNT_MP4_FRAMES = diskTask(import.meta.url, countMp4Frames, {
  waits: 'forWaking',
});
