// RFC 3533, section 6.
const CAPTURE = 'OggS\0';
const FIXED_BYTES = 27;
const HEADER_MAX_BYTES = FIXED_BYTES + 255;
const FULL_SEGMENT = 255;
const BEGINS_STREAM = 2;
// A page holds at most 65,307 bytes, so the tail has a whole one.
const TAIL_BYTES = 140_000;
// The most samples that encoders usually put in a packet.
const PACKET_SAMPLES = { vorbis: 2048, opus: 2880 };

function headerAt(bytes, at) {
  const bodyStart = at + FIXED_BYTES + bytes[at + 26];
  const segments = bytes.subarray(at + FIXED_BYTES, bodyStart);
  return {
    beginsStream: bytes[at + 5] === BEGINS_STREAM,
    granule: Number(bytes.readBigInt64LE(at + 6)),
    serial: bytes.readUInt32LE(at + 14),
    segments,
    bodyStart,
    bodyEnd: segments.reduce((sum, segment) => sum + segment, bodyStart),
  };
}

/** The whole pages near the end of a file, each with its `body`. */
function lastPages(file) {
  const bytes = file.bytesAt(
    Math.max(0, file.fileInfo.size - TAIL_BYTES),
    TAIL_BYTES,
  );
  const pages = [];
  let at = bytes.indexOf(CAPTURE);
  while (at >= 0 && at + FIXED_BYTES <= bytes.length) {
    const page = headerAt(bytes, at);
    if (page.bodyEnd > bytes.length) {
      break;
    }
    page.body = bytes.subarray(page.bodyStart, page.bodyEnd);
    pages.push(page);
    at = bytes.indexOf(CAPTURE, page.bodyEnd);
  }
  return pages;
}

/** The pages from the start of a file, up to the first that has sound. */
function firstPages(file) {
  const pages = [];
  let at = 0;
  while (
    !(pages.at(-1)?.granule > 0) &&
    at + FIXED_BYTES <= file.fileInfo.size &&
    file.textAt(at, CAPTURE.length) === CAPTURE
  ) {
    pages.push(headerAt(file.bytesAt(at, HEADER_MAX_BYTES), 0));
    at += pages.at(-1).bodyEnd;
  }
  return pages;
}

/** The last sound of an Ogg file, free of the page numbers that retagging changes. */
export function lastOggSound(file) {
  const pages = lastPages(file);
  const sound = pages.slice(
    pages.findLastIndex(page => page.granule === 0) + 1,
  );
  return Buffer.concat(sound.map(({ body }) => body));
}

/** A piece cut from a stream counts on from there, so its first page claims more than it holds. */
export function isCutFromStream(file, codec) {
  const { granule, segments = [] } = firstPages(file).at(-1) ?? {};
  const packets = segments.filter(bytes => bytes < FULL_SEGMENT).length;
  return granule > packets * (PACKET_SAMPLES[codec] ?? Infinity);
}

/** Whether the file ends in a stream that began after another's sound. */
export function isChained(file) {
  const serials = new Set(firstPages(file).map(({ serial }) => serial));
  return lastPages(file).some(
    (page, at, pages) =>
      (serials.size > 0 && !serials.has(page.serial)) ||
      (page.beginsStream && pages[at - 1]?.granule > 0),
  );
}
