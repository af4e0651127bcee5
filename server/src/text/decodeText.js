import chardet from 'chardet';
import iconv from 'iconv-lite';

/**
 * Turns a file that a person saved, in whatever encoding, into text. chardet is
 * sure of UTF-8 only from the fourth non-ASCII character, so it sees four copies.
 */
export const decodeText = bytes =>
  iconv.decode(bytes, chardet.detect(Buffer.concat(Array(4).fill(bytes))));
