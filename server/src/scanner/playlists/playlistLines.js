const LINE_MAX_CHARS = 2000;
// VLC's way to play a part of the file on the next line.
const START_OPTION =
  /^#EXTVLCOPT:start-time=([\d.]+)\r?\n(?:#EXT.*\r?\n){0,3}(.+)/gm;

/** The lines of an .m3u text that name something, without its comments. */
export const playlistLines = m3u =>
  m3u
    .replace(START_OPTION, '$2#t=$1')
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
