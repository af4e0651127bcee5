import { parseBuffer, parseFromTokenizer } from 'music-metadata';
import { findOuterTags } from '../files/outerTags.js';

// The standard parts artists at slashes, and so cuts "HI/LO" in two.
const WHOLE_NAMES = { id3v23Separator: '' };

function nothingFound(error) {
  if (error.syscall) {
    throw error;
  }
  return { format: {}, native: {}, common: {} };
}

// Bytes of a format that music-metadata does not know can pass for a few MPEG frames.
const isMistaken = async (
  { container, duration, bitrate },
  { start, end },
  bytesAt,
) =>
  /^(MPEG|ADTS)/.test(container) &&
  (duration * bitrate) / 8 < (end - start) / 3 &&
  (await bytesAt(start, 1))[0] !== 0xff;

// Some taggers put a new ID3v2 tag ahead of the old one, and music-metadata prefers the last.
function letWin(first, parsed) {
  for (const [type, frames] of Object.entries(first.native)) {
    const ids = new Set(frames.map(({ id }) => id));
    for (const [other, tags] of Object.entries(parsed.native)) {
      parsed.native[other] = tags.filter(({ id }) => !ids.has(id));
    }
    parsed.native[type] = [...frames, ...(parsed.native[type] ?? [])];
  }
}

/**
 * What music-metadata finds in a file, which is nothing where it is damaged, and the
 * `content` between its outer tags. `bytesAt(position, length)` reads the same file as `tokenizer`.
 */
export async function parseTags({ tokenizer, bytesAt }, wanted) {
  const options = { ...WHOLE_NAMES, ...wanted };
  const parseAlone = async place =>
    parseBuffer(await bytesAt(...place), 'audio/mpeg', options).catch(
      nothingFound,
    );
  const { leading, trailing, ...content } = await findOuterTags(
    bytesAt,
    tokenizer.fileInfo.size,
  );
  const { format, native, common } = await parseFromTokenizer(
    tokenizer,
    options,
  ).catch(nothingFound);
  const parsed = { format, native, common, content };
  if (await isMistaken(format, content, bytesAt)) {
    parsed.format = {};
  }
  if (leading.length > (common.title ? 1 : 0)) {
    letWin(await parseAlone(leading[0]), parsed);
  }
  // It looks for these only behind some formats, and only in the usual order.
  for (const place of common.title ? [] : trailing) {
    const alone = await parseAlone(place);
    parsed.native = { ...alone.native, ...parsed.native };
    common.picture ??= alone.common.picture;
  }
  return parsed;
}
