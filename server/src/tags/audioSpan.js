const MAX_CHUNKS = 100_000;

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

/** The `{ start, end }` of a file's sound, within the `content` between its outer tags. */
export function audioSpan(file, container, content) {
  if (container === 'flac') {
    return afterFlacBlocks(file, content);
  }
  return (
    (CHUNKED[container] && audioChunk(file, CHUNKED[container])) ?? content
  );
}
