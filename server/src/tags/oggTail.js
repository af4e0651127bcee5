import { firstSoundHeader, wholePages } from './oggPages.js';

// A page holds at most 65,307 bytes, so the tail has a whole one.
const TAIL_BYTES = 140_000;
const OPUS_RATE = 48_000;
const FULL_SEGMENT = 255;
// The most samples that encoders usually put in a packet.
const PACKET_SAMPLES = { vorbis: 2048, opus: 2880 };

function secondsAt(granule, file, { codec, sampleRate }) {
  if (codec !== 'opus') {
    return granule / sampleRate;
  }
  const head = file.bytesAt(0, 512);
  const preSkip = head.readUInt16LE(head.indexOf('OpusHead') + 10);
  return (granule - preSkip) / OPUS_RATE;
}

// A piece cut from a stream counts on from there, so its first page claims more than it holds.
function startsLate(file, { codec }) {
  const first = firstSoundHeader(file);
  if (!first) {
    return false;
  }
  const packets = first.segments.filter(bytes => bytes < FULL_SEGMENT).length;
  return first.granule > packets * (PACKET_SAMPLES[codec] ?? Infinity);
}

/**
 * The last `sound` of an Ogg file, free of the page numbers that retagging
 * changes, and the length in `seconds`, which only its last page states.
 */
export function readOggTail(file, format) {
  const { size } = file.fileInfo;
  const pages = [
    ...wholePages(file.bytesAt(Math.max(0, size - TAIL_BYTES), TAIL_BYTES)),
  ];
  const lastHeader = pages.findLastIndex(({ granule }) => granule === 0);
  const last = pages.findLast(({ granule }) => granule > 0);
  // Where files were joined, the last one counts from its own start.
  const isOneStream = last?.serial === file.textAt(14, 4);
  const isCertain = isOneStream && !startsLate(file, format);
  return {
    sound: Buffer.concat(pages.slice(lastHeader + 1).map(({ body }) => body)),
    seconds: isCertain ? secondsAt(last.granule, file, format) : undefined,
  };
}
