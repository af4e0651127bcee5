const oneLine = text => text.replace(/[\r\n]+/g, ' ');

// A line that starts with # would be read as a comment.
const pathLine = path => oneLine(path).replace(/^#/, './#');

// M3U has no way of its own to name a part of a file.
const excerptLines = ({ startSecond, endSecond }) =>
  Object.entries({ start: startSecond, stop: endSecond })
    .filter(([, second]) => Number.isFinite(second))
    .map(([edge, second]) => `#EXTVLCOPT:${edge}-time=${second.toFixed(3)}`);

/** Paths are relative to the music folder, so the file works when it is saved there. */
export const toM3u8 = (name, files) =>
  [
    '#EXTM3U',
    `#PLAYLIST:${oneLine(name)}`,
    ...files.flatMap(({ path, title, artistName, durationMs, ...times }) => [
      oneLine(
        `#EXTINF:${Math.round(durationMs / 1000)},${artistName} - ${title}`,
      ),
      ...excerptLines(times),
      pathLine(path),
    ]),
    '',
  ].join('\n');
