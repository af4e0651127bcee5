import { open } from 'node:fs/promises';
import { readStatedFrameCount } from '../../../protocol/mp4Length.js';
import { systemPath } from '../files/rawNames.js';

const PADDING_MAX_SECONDS = 0.25;

const statedFrameCount = async handle =>
  readStatedFrameCount((await handle.stat()).size, async (position, length) => {
    const view = new DataView(new ArrayBuffer(length));
    return (await handle.read(view, 0, length, position)).buffer;
  });

/** ffmpeg decodes an AAC encoder's padding as sound. The MP4 file's own count of frames leaves it out. */
export async function withoutMp4Padding(file, { frames, sampleRate }) {
  const handle = await open(systemPath(file));
  const stated = await statedFrameCount(handle).finally(() => handle.close());
  const isBelievable =
    stated && Math.abs(frames - stated) < PADDING_MAX_SECONDS * sampleRate;
  return isBelievable ? stated : frames;
}
