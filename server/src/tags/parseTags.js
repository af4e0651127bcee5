import { parseBuffer, parseFromTokenizer } from 'music-metadata';
import { findOuterTags } from '../files/outerTags.js';
import { lyrics3Tags } from './lyrics3.js';
import { addMissedMp4Tags } from './missedMp4Tags.js';

const STRAY_BYTES_MAX = 4096;
// An ID3v2 header, or FLAC's mark and the header of its first block.
// eslint-disable-next-line no-control-regex
const TRUE_START = /ID3[\x02-\x04]\0|fLaC\0{3}"/;

function nothingFound(error) {
  if (error.syscall) {
    throw error;
  }
  return { format: {}, native: {}, common: {}, quality: { warnings: [] } };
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

/** Where a file really starts, if a download or a tagger left stray bytes ahead of that. */
async function startBehindStrayBytes({ format, content: { start } }, bytesAt) {
  const isInDoubt =
    !format.container ||
    (/^(MPEG|ADTS)/.test(format.container) &&
      (await bytesAt(start, 1))[0] !== 0xff);
  const offset =
    isInDoubt &&
    (await bytesAt(start, STRAY_BYTES_MAX))
      .toString('latin1')
      .search(TRUE_START);
  return offset > 0 && start + offset;
}

/**
 * What music-metadata finds in a file, which is nothing where it is damaged, and the
 * `content` between its outer tags. `bytesAt(position, length)` reads the same file as `tokenizer`.
 */
export async function parseTags({ tokenizer, bytesAt }, wanted) {
  const { leading, trailing, lyrics3, start, end } = await findOuterTags(
    bytesAt,
    tokenizer.fileInfo.size,
  );
  const content = { start, end };
  const options = {
    // The standard parts artists at slashes, and so cuts "HI/LO" in two.
    id3v23Separator: '',
    skipPostHeaders: leading.length > 0 && trailing.length === 0,
    ...wanted,
  };
  const parseAlone = async place =>
    parseBuffer(await bytesAt(...place), 'audio/mpeg', options).catch(
      nothingFound,
    );
  function parseFrom(position) {
    tokenizer.setPosition(position);
    return parseFromTokenizer(tokenizer, options).catch(nothingFound);
  }
  const { format, native, common, quality } = await parseFrom(0);
  const parsed = { format, native, common, quality, content };
  if (await isMistaken(format, content, bytesAt)) {
    parsed.format = {};
  }
  const trueStart = await startBehindStrayBytes(parsed, bytesAt);
  if (trueStart) {
    const behind = await parseFrom(trueStart);
    letWin(parsed, behind);
    parsed.native = behind.native;
    parsed.format = behind.format;
    common.picture ??= behind.common.picture;
    parsed.hasStrayBytes = Boolean(behind.format.container);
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
  if (lyrics3) {
    parsed.native.Lyrics3 = lyrics3Tags(await bytesAt(...lyrics3));
  }
  await addMissedMp4Tags(parsed, bytesAt, options).catch(nothingFound);
  return parsed;
}
