import { decodeText } from '../../text/decodeText.js';

const LINE_MAX_CHARS = 2000;

/** The lines of an .m3u file that name something, without its comments. */
export const playlistLines = bytes =>
  decodeText(bytes)
    .split(/[\r\n]+/)
    .map(line =>
      line
        .slice(0, LINE_MAX_CHARS)
        .toWellFormed()
        .replace(/\p{Cc}/gu, '')
        .trim(),
    )
    // A comment starts with "#", but so does "#1 Singles/01.mp3".
    .filter(line => line !== '' && !/^#(?!\d.*\.\w+$)/.test(line));
