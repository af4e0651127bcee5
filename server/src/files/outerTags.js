const ID3V2_HEADER_BYTES = 10;
const ID3V1_BYTES = 128;
const APE_FOOTER_BYTES = 32;
const LYRICS3_FOOTER_BYTES = 15;

function leadingTagBytes(header) {
  if (header.toString('latin1', 0, 3) !== 'ID3') {
    return 0;
  }
  const size = header
    .subarray(6)
    .reduce((sum, byte) => (sum << 7) | (byte & 0x7f), 0);
  const hasFooter = header[5] & 0x10;
  return size + (hasFooter ? 2 : 1) * ID3V2_HEADER_BYTES;
}

const endsLyrics3 = tail => tail.toString('latin1').endsWith('LYRICS200');

function trailingTagBytes(tail) {
  const text = tail.toString('latin1');
  if (text.slice(-APE_FOOTER_BYTES).startsWith('APETAGEX')) {
    const footer = tail.subarray(-APE_FOOTER_BYTES);
    const hasHeader = footer[23] & 0x80;
    return footer.readUInt32LE(12) + (hasHeader ? APE_FOOTER_BYTES : 0);
  }
  if (endsLyrics3(tail)) {
    return (
      parseInt(text.slice(-LYRICS3_FOOTER_BYTES), 10) + LYRICS3_FOOTER_BYTES
    );
  }
  return text.startsWith('TAG') ? ID3V1_BYTES : 0;
}

/**
 * Taggers put an MP3's tags around any file. Finds the `leading` and `trailing`
 * ones, `lyrics3` among them, each as `[position, length]`, and the `start` and `end` of what lies between.
 */
export async function findOuterTags(bytesAt, size) {
  const [leading, trailing] = [[], []];
  let [start, end] = [0, size];
  let lyrics3;
  for (;;) {
    const length = leadingTagBytes(await bytesAt(start, ID3V2_HEADER_BYTES));
    if (length === 0) {
      break;
    }
    leading.push([start, length]);
    start += length;
  }
  while (end >= ID3V1_BYTES) {
    const tail = await bytesAt(end - ID3V1_BYTES, ID3V1_BYTES);
    const length = trailingTagBytes(tail);
    if (!(length > 0 && end - length >= start)) {
      break;
    }
    end -= length;
    trailing.push([end, length]);
    if (endsLyrics3(tail)) {
      lyrics3 = [end, length];
    }
  }
  return { leading, trailing, lyrics3, start, end };
}
