import { parseBuffer } from 'music-metadata';
import {
  APE_FOOTER_BYTES,
  apeTagBytes,
  ID3_HEADER_BYTES,
  id3TagBytes,
} from './audioSpan.js';

// music-metadata looks for ID3v1 only behind some frames of sound.
const LAST_FRAMES_BYTES = 32 * 1024;

const tagsIn = bytes =>
  parseBuffer(bytes, 'audio/mpeg', { skipCovers: true }).then(
    ({ native }) => native,
    () => ({}),
  );

/**
 * Some taggers put a new ID3v2 tag ahead of the old one, and music-metadata
 * lists the values of both. The old one may only fill what the new one lacks.
 */
export async function withFirstId3v2Winning(parsed, bytesAt) {
  const header = await bytesAt(0, ID3_HEADER_BYTES);
  const type = `ID3v2.${header[3]}`;
  const { [type]: first = [] } = await tagsIn(
    await bytesAt(0, id3TagBytes(header)),
  );
  const ids = new Set(first.map(({ id }) => id));
  const native = Object.fromEntries(
    Object.entries(parsed.native).map(([name, tags]) => [
      name,
      tags.filter(({ id }) => !ids.has(id)),
    ]),
  );
  native[type]?.unshift(...first);
  return { ...parsed, native };
}

/** Loudness tools may append an APE tag behind ID3v1, which is then no longer last. */
export async function withCoveredId3v1(parsed, bytesAt, size) {
  const apeBytes = apeTagBytes(
    await bytesAt(size - APE_FOOTER_BYTES, APE_FOOTER_BYTES),
  );
  if (!(apeBytes > 0 && apeBytes < size)) {
    return parsed;
  }
  const length = Math.min(size - apeBytes, LAST_FRAMES_BYTES);
  const covered = await tagsIn(await bytesAt(size - apeBytes - length, length));
  return covered.ID3v1
    ? { ...parsed, native: { ...parsed.native, ID3v1: covered.ID3v1 } }
    : parsed;
}
