import { conversionFor, extensionOf } from '../../../protocol/media.js';
import { createReader } from '../files/createReader.js';
import { noFfmpeg } from './refusals.js';
import { contentTypeOf } from './contentTypes.js';
import { openMp3Stream } from './conversion/mp3Stream.js';
import { openWholeFile } from './conversion/wholeFile.js';
import { fileChunks } from './fileChunks.js';

const fromFile = (handle, size) => ({
  size,
  chunks: (start, end) => fileChunks(handle, start, end),
});

/**
 * Calls `send` with a track's sound as the query asks for it, in the form that
 * `sendAudio` takes. With no `converter` that is always the file itself.
 */
export async function withStream(converter, track, wanted, demand, send) {
  const { query, chooseConversion = conversionFor } = wanted;
  if (track.isExcerpt && !converter) {
    throw noFfmpeg();
  }
  const conversion = converter && chooseConversion(track, query);
  const described = {
    contentType: contentTypeOf(extensionOf(track, conversion)),
    etag: [track.version, ...Object.values(conversion ?? {})].join('-'),
    mtime: track.mtime,
  };
  if (!conversion) {
    return send({ ...described, ...fromFile(track.handle, track.size) });
  }
  if (conversion.format === 'mp3') {
    const mp3 = await openMp3Stream(converter, track, conversion, demand);
    return send({ ...described, ...mp3 });
  }
  const { handle } = await openWholeFile(converter, track, conversion, demand);
  try {
    const { size } = await handle.stat();
    const readAt = createReader(handle);
    const read = async (position, length) => [await readAt(position, length)];
    return await send({ ...described, ...fromFile({ read }, size) });
  } finally {
    await handle.close();
  }
}
