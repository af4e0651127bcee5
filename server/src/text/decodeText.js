import { createRequire } from 'node:module';

// The detector is large, and most threads of a scan never need it.
const require = createRequire(import.meta.url);

// Among all that it knows, the detector takes a short text for a Mac or mainframe code page.
const ENCODINGS_IN_USE = `
  utf-8 utf-16 utf-16-le utf-16-be windows-1250 windows-1251 windows-1252
  windows-1253 windows-1254 windows-1255 windows-1256 windows-1257 iso-8859-2
  koi8-r cp874 gb18030 big5 cp932 euc-jp cp949`.match(/\S+/g);

/** The likeliest of these encodings. Bytes that look binary count as the first. */
export const detectEncoding = (bytes, detectEncodings = ENCODINGS_IN_USE) =>
  require('jschardet').detect(bytes, { detectEncodings }).encoding ??
  detectEncodings[0];

/** Text as a person saved it. */
export const decodeText = (bytes, encoding = detectEncoding(bytes)) =>
  // From version 1.0, iconv-lite ignores the byte-order mark of UTF-16.
  require('iconv-lite').decode(bytes, encoding);
