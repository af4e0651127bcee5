// An MP4 file is a tree of boxes (ISO/IEC 14496-12). All of this reads DataViews.
const BOX_HEADER_BYTES = 8;
const MAX_BOXES = 100;
const MAX_INDEX_BYTES = 64 * 2 ** 20;

export const bytesOf = view =>
  new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
export const textOf = view => String.fromCharCode(...bytesOf(view));
export const part = ({ buffer, byteOffset, byteLength }, from, to) =>
  new DataView(buffer, byteOffset + from, Math.min(to, byteLength) - from);

const boxSize = header =>
  header.getUint32(0) === 1
    ? Number(header.getBigUint64(BOX_HEADER_BYTES))
    : header.getUint32(0);
const boxType = header => textOf(part(header, 4, BOX_HEADER_BYTES));

/** The contents of every box that a path of types leads to. */
export function boxesAt(contents, [type, ...deeper]) {
  const found = [];
  for (let at = 0; at + BOX_HEADER_BYTES <= contents?.byteLength;) {
    const rest = part(contents, at, Infinity);
    const size = Math.max(BOX_HEADER_BYTES, boxSize(rest));
    if (boxType(rest) === type) {
      found.push(part(rest, BOX_HEADER_BYTES, size));
    }
    at += size;
  }
  return deeper.length ? found.flatMap(box => boxesAt(box, deeper)) : found;
}

/** The contents of the `moov` box, which describes the file's tracks. */
export async function readIndex(fileBytes, read) {
  for (
    let count = 0, position = 0;
    count < MAX_BOXES && position < fileBytes;
    count++
  ) {
    const header = await read(position, 2 * BOX_HEADER_BYTES);
    const size = boxSize(header);
    if (size < BOX_HEADER_BYTES) {
      break;
    }
    if (boxType(header) === 'moov') {
      const length = Math.min(
        size - BOX_HEADER_BYTES,
        fileBytes,
        MAX_INDEX_BYTES,
      );
      return read(position + BOX_HEADER_BYTES, length);
    }
    position += size;
  }
  return null;
}
