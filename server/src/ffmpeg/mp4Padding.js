import { open } from 'node:fs/promises';
import {
  BOX_HEADER_BYTES,
  boxSize,
  boxType,
  statedFrameCount,
} from '../../../protocol/mp4Length.js';

const PADDING_MAX_SECONDS = 0.25;
const MAX_BOXES = 100;
const MAX_INDEX_BYTES = 64 * 2 ** 20;

/** The contents of the `moov` box, which describes the file's tracks. */
async function readIndex(handle) {
  const limit = Math.min((await handle.stat()).size, MAX_INDEX_BYTES);
  const read = async (position, length) => {
    const view = new DataView(new ArrayBuffer(length));
    return (await handle.read(view, 0, length, position)).buffer;
  };
  for (let count = 0, position = 0; count < MAX_BOXES; count++) {
    const header = await read(position, 2 * BOX_HEADER_BYTES);
    const size = boxSize(header);
    if (size < BOX_HEADER_BYTES || !Number.isSafeInteger(position + size)) {
      break;
    }
    if (boxType(header) === 'moov') {
      const length = Math.min(size - BOX_HEADER_BYTES, limit);
      return read(position + BOX_HEADER_BYTES, length);
    }
    position += size;
  }
  return null;
}

/** ffmpeg decodes an AAC encoder's padding as sound. The MP4 file's own count of frames leaves it out. */
export async function withoutMp4Padding(file, { frames, sampleRate }) {
  const handle = await open(file);
  const index = await readIndex(handle).finally(() => handle.close());
  const stated = index && statedFrameCount(index);
  const isBelievable =
    stated && Math.abs(frames - stated) < PADDING_MAX_SECONDS * sampleRate;
  return isBelievable ? stated : frames;
}
