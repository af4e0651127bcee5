import { open } from 'node:fs/promises';
import noop from 'lodash/noop.js';
import { CustomSource, LogLevel, Logging } from 'mediabunny';
import { openPacketCutter } from '../../../../protocol/packetCutter.js';
import { systemPath } from '../../files/rawNames.js';
import { isPlainFile } from './plainFiles.js';

// A file that it dislikes is left to ffmpeg, whose failure is logged with the file's name.
Logging.level = LogLevel.Silent;

async function cutPlainFile(handle, span) {
  const read = async (position, length) =>
    (await handle.read(Buffer.alloc(length), { position })).buffer;
  const cutter = await openPacketCutter(
    new CustomSource({
      getSize: async () => (await handle.stat()).size,
      read: (start, end) => read(start, end - start),
      prefetchProfile: 'fileSystem',
      handleUnhandledError: noop,
    }),
  );
  if (!(await isPlainFile(cutter, read))) {
    return null;
  }
  const cut = await cutter.cut(span, cutter.decoderConfig.sampleRate);
  return cut.endsFile ? null : cut;
}

/** Null leaves the file to ffmpeg, which mixes down, finds a true end and gets through damage. */
export async function cutFile({ file, span }) {
  const handle = await open(systemPath(file));
  return cutPlainFile(handle, span)
    .catch(() => null)
    .finally(() => handle.close());
}
