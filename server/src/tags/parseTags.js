import { parseFromTokenizer } from 'music-metadata';
import { id3TagBytes } from './audioSpan.js';
import { mendedTags } from './mendedTags.js';
import { withCoveredId3v1, withFirstId3v2Winning } from './stackedTags.js';

const NOTHING_FOUND = { format: {}, native: {}, common: {} };
const HEAD_BYTES = 10;
const ID3V1_BYTES = 128;

// Extensions lie, so content decides. music-metadata's own guess is slow, does
// not know DSDIFF, and cannot see past a long ID3 tag.
const PARSERS = [
  [/^fLaC/, '.flac'],
  [/^(\xff|\0{4})/, '.mp3'],
  [/^(MPCK|MP\+)/, '.mpc'],
  [/^FRM8/, '.dff'],
];
const NOT_MP3 = /^(MAC |wvpk|TTA1|tBaK|ajkg|OggS|RIFF|FORM)/;

async function ownBeginning(bytesAt, start = 0, tagsAhead = 0) {
  const head = await bytesAt(start, HEAD_BYTES);
  const magic = head.toString('latin1');
  return magic.startsWith('ID3')
    ? ownBeginning(bytesAt, start + id3TagBytes(head), tagsAhead + 1)
    : { magic, tagsAhead };
}

async function endsInTag(bytesAt, size) {
  const tail = await bytesAt(Math.max(0, size - ID3V1_BYTES), ID3V1_BYTES);
  return /^TAG|APETAGEX/.test(tail.toString('latin1'));
}

/**
 * What music-metadata finds in a file, which is nothing where it is damaged.
 * `bytesAt(position, length)` reads the same file as `tokenizer`.
 */
export async function parseTags({ tokenizer, bytesAt }, options) {
  const { magic, tagsAhead } = await ownBeginning(bytesAt);
  const { size } = tokenizer.fileInfo;

  async function parseAs(extension) {
    tokenizer.fileInfo.path = extension;
    tokenizer.setPosition(0);
    try {
      const all = await parseFromTokenizer(tokenizer, { ...options });
      const parsed =
        tagsAhead > 1 ? await withFirstId3v2Winning(all, bytesAt) : all;
      return await mendedTags(parsed, count => bytesAt(0, count), options);
    } catch (error) {
      if (error.syscall) {
        throw error;
      }
      return NOTHING_FOUND;
    }
  }
  // Taggers put an MP3's tags around any file, whose sound may then pass for MP3 frames.
  const outerTags = async format => ({ ...(await parseAs('.mp3')), format });

  const [, extension] = PARSERS.find(([pattern]) => pattern.test(magic)) ?? [];
  if (tagsAhead > 0 && !extension) {
    return NOT_MP3.test(magic) ? outerTags({}) : parseAs('.mp3');
  }
  const own = await parseAs(extension);
  if (own.common.title || !(await endsInTag(bytesAt, size))) {
    return own;
  }
  const outer = await outerTags(own.format);
  return outer.common.title ? outer : withCoveredId3v1(own, bytesAt, size);
}
