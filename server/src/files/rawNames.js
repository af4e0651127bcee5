import { isUtf8 } from 'node:buffer';

// On Linux a name is any bytes, but PostgreSQL and JSON take only text. In a name that is
// not UTF-8, each byte from 0x80 is kept as the private character U+EF00 plus its value.
const RAW_BYTES = /([\uef80-\uefff]+)/;
const RAW_BASE = 0xef00;

export const hasRawBytes = path => RAW_BYTES.test(path);

function storedName(eightBitName) {
  const bytes = Buffer.from(eightBitName, 'latin1');
  return isUtf8(bytes) && !hasRawBytes(bytes.toString())
    ? bytes.toString()
    : eightBitName.replace(/[\x80-\xff]/g, byte =>
        String.fromCharCode(RAW_BASE + byte.charCodeAt(0)),
      );
}

/** A path that the system gave as bytes. */
export const pathFromSystem = bytes =>
  bytes.toString('latin1').split('/').map(storedName).join('/');

/** What to hand to `node:fs` for any path within a music folder. */
export const systemPath = path =>
  hasRawBytes(path)
    ? Buffer.concat(
        path
          .split(RAW_BYTES)
          .map((run, at) => Buffer.from(run, at % 2 ? 'latin1' : 'utf8')),
      )
    : path;
