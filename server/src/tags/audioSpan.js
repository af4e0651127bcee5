const ID3V1_BYTES = 128;
const LYRICS3_FOOTER_BYTES = 15;
const MAX_CHUNKS = 100_000;

export const ID3_HEADER_BYTES = 10;
export const APE_FOOTER_BYTES = 32;

/** The whole size of the ID3v2 block with this header. */
export function id3TagBytes(header) {
  const size = header
    .subarray(6, ID3_HEADER_BYTES)
    .reduce((sum, byte) => (sum << 7) | (byte & 0x7f), 0);
  const hasFooter = header[5] & 0x10;
  return size + (hasFooter ? 2 : 1) * ID3_HEADER_BYTES;
}

/** The whole size of the APE tag that ends in these bytes, or 0 where none does. */
export function apeTagBytes(footer) {
  if (footer.toString('latin1', 0, 8) !== 'APETAGEX') {
    return 0;
  }
  const hasHeader = footer[23] & 0x80;
  return footer.readUInt32LE(12) + (hasHeader ? APE_FOOTER_BYTES : 0);
}

/** Where a file's own format begins, behind any ID3v2 blocks. */
function afterLeadingTags(file) {
  let start = 0;
  while (file.textAt(start, 3) === 'ID3') {
    start += id3TagBytes(file.bytesAt(start, ID3_HEADER_BYTES));
  }
  return start;
}

function trailingTagBytes(file, end) {
  const apeBytes = apeTagBytes(
    file.bytesAt(end - APE_FOOTER_BYTES, APE_FOOTER_BYTES),
  );
  if (apeBytes > 0) {
    return apeBytes;
  }
  if (file.textAt(end - 9, 9) === 'LYRICS200') {
    const size = Number(file.textAt(end - LYRICS3_FOOTER_BYTES, 6));
    return size + LYRICS3_FOOTER_BYTES;
  }
  return file.textAt(end - ID3V1_BYTES, 3) === 'TAG' ? ID3V1_BYTES : 0;
}

function betweenTags(file) {
  const start = afterLeadingTags(file);
  let end = file.fileInfo.size;
  for (;;) {
    const tagBytes = trailingTagBytes(file, end);
    if (!(tagBytes > 0 && end - tagBytes >= start)) {
      return { start, end };
    }
    end -= tagBytes;
  }
}

const even = size => size + (size % 2);
const wideSize = (head, at) => Number(head.readBigUInt64LE(at));

/** Containers made of chunks: where the first starts, the audio's name, and a chunk's whole size. */
const CHUNKED = {
  wav: { first: 12, id: 'data', size: head => 8 + even(head.readUInt32LE(4)) },
  aiff: { first: 12, id: 'SSND', size: head => 8 + even(head.readUInt32BE(4)) },
  dsf: { first: 0, id: 'data', size: head => wideSize(head, 4) },
  dff: {
    first: 16,
    id: 'DSD ',
    size: head => 12 + even(Number(head.readBigUInt64BE(4))),
  },
  asf: { first: 0, id: '\x36\x26\xb2\x75', size: head => wideSize(head, 16) },
  mp4: {
    first: 0,
    id: 'mdat',
    idAt: 4,
    size: head =>
      head.readUInt32BE(0) === 1
        ? Number(head.readBigUInt64BE(8))
        : head.readUInt32BE(0) || Infinity,
  },
};
const CHUNK_HEAD_BYTES = 24;

function audioChunk(file, { first, id, idAt = 0, size }) {
  let start = first;
  let span;
  for (let count = 0; count < MAX_CHUNKS; count++) {
    const head = file.bytesAt(start, CHUNK_HEAD_BYTES);
    if (head.length < CHUNK_HEAD_BYTES) {
      break;
    }
    const end = Math.min(start + size(head), file.fileInfo.size);
    if (head.toString('latin1', idAt, idAt + 4) === id) {
      // A fragmented MP4 has many.
      span = { start: span?.start ?? start + CHUNK_HEAD_BYTES, end };
    }
    start = end;
  }
  return span;
}

// RFC 9639, section 8.1: each block starts with a "last one" bit and a 24-bit size.
function afterFlacBlocks(file, { start, end }) {
  let at = start + 'fLaC'.length;
  for (let isLast = false; !isLast && at + 4 <= end;) {
    const head = file.bytesAt(at, 4);
    isLast = head[0] >= 0x80;
    at += 4 + head.readUIntBE(1, 3);
  }
  return { start: Math.min(at, end), end };
}

/** The `{ start, end }` of a file's sound, without the tags around it. */
export function audioSpan(file, container) {
  const span =
    (CHUNKED[container] && audioChunk(file, CHUNKED[container])) ??
    betweenTags(file);
  return container === 'flac' ? afterFlacBlocks(file, span) : span;
}
