import { readStatedFrameCount } from '../../../../../protocol/mp4Length.js';

const PADDING_MAX_SECONDS = 0.2;
const ID3_HEADER_BYTES = 10;
// The LAME header follows the Xing header, and gives the padding in 12 bits at its byte 22.
const BEFORE_MP3_PADDING = /(?:Xing|Info)[^]{4,116}?(?:LAME|Lav[cf])[^]{18}/;
const MP3_HEADER_MAX_BYTES = 4096;
const MP3_DECODER_DELAY_FRAMES = 529;
// RFC 3533, 6: the flags mark the last page, and its position in frames comes next.
const BEFORE_OGG_END = 'OggS\0[\x04\x05]';
const OGG_PAGE_MAX_BYTES = 65_307;
// RFC 7845, 5.1
const OPUS_PRE_SKIP_AT = 10;

const viewOf = async blob => new DataView(await blob.arrayBuffer());

/** The bytes that follow the first match; or null. */
async function viewAfter(pattern, blob) {
  const bytes = await blob.arrayBuffer();
  const match = new TextDecoder('latin1').decode(bytes).match(pattern);
  return match && new DataView(bytes, match.index + match[0].length);
}

async function withoutId3Tags(file) {
  const size = await viewAfter(/^ID3[^]{3}/, file.slice(0, ID3_HEADER_BYTES));
  const addDigit = (sum, at) => sum * 128 + size.getUint8(at);
  return size
    ? withoutId3Tags(
        file.slice(ID3_HEADER_BYTES + [0, 1, 2, 3].reduce(addDigit, 0)),
      )
    : file;
}

async function oggEnd(
  file,
  { packetsEndFrame, sampleRate },
  skippedFrames = 0,
) {
  const end = await viewAfter(BEFORE_OGG_END, file.slice(-OGG_PAGE_MAX_BYTES));
  const frame = end && Number(end.getBigInt64(0, true)) - skippedFrames;
  if (end && Math.abs(packetsEndFrame - frame) > sampleRate) {
    throw new Error('More streams are chained behind the one that was cut');
  }
  return frame;
}

const END_FRAME = {
  async mp3(file, { packetsEndFrame }) {
    const head = (await withoutId3Tags(file)).slice(0, MP3_HEADER_MAX_BYTES);
    const padding = await viewAfter(BEFORE_MP3_PADDING, head);
    const delayedEnd = packetsEndFrame + MP3_DECODER_DELAY_FRAMES;
    return padding && delayedEnd - (padding.getUint16(0) % 2 ** 12);
  },
  aac: file =>
    readStatedFrameCount(file.size, (from, length) =>
      viewOf(file.slice(from, from + length)),
    ),
  vorbis: oggEnd,
  async opus(file, stream) {
    const header = await viewOf(new Blob([stream.description]));
    return oggEnd(file, stream, header.getUint16(OPUS_PRE_SKIP_AT, true));
  },
};

/** Where a file's sound ends, without the padding that fills its last packets. */
export async function soundEndSecond(file, stream, packetsEndSecond) {
  const { codec, sampleRate } = stream;
  const packetsEndFrame = Math.round(packetsEndSecond * sampleRate);
  const frame = await END_FRAME[codec]?.(file, { ...stream, packetsEndFrame });
  const padding = (packetsEndFrame - frame) / sampleRate;
  return frame && padding > 0 && padding < PADDING_MAX_SECONDS
    ? frame / sampleRate
    : packetsEndSecond;
}
