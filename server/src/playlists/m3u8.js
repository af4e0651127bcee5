const oneLine = text => text.replace(/[\r\n]+/g, ' ');

// A line that starts with # would be read as a comment.
const pathLine = path => oneLine(path).replace(/^#/, './#');

/** Paths are relative to the music folder, so the file works when it is saved there. */
export const toM3u8 = (name, files) =>
  [
    '#EXTM3U',
    `#PLAYLIST:${oneLine(name)}`,
    ...files.flatMap(({ path, title, artistName, durationMs }) => [
      oneLine(
        `#EXTINF:${Math.round(durationMs / 1000)},${artistName} - ${title}`,
      ),
      pathLine(path),
    ]),
    '',
  ].join('\n');
