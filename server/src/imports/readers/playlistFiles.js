import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_BYTES } from '../../files/fileKinds.js';
import { splitLine } from '../../scanner/playlists/dividedFiles.js';
import { isStream, pathsIn } from '../../scanner/playlists/matchLines.js';
import { asM3u } from '../../scanner/playlists/playlistFormats.js';
import { playlistLines } from '../../scanner/playlists/playlistLines.js';
import { tooLarge } from '../problems.js';

const OPENING =
  /^#EXTM3U|^\[playlist\]|^(<[?!][^>]*>\s*)*<(playlist|smil|asx|winampxml)\b/i;
const OWN_NAME = /^#PLAYLIST:(.+)/m;
const DESCRIBED_LINE =
  /^#EXTINF:(-?[\d.]+)[^,\r\n]*,(.*)[\r\n]\s*(?:#(?!EXTINF).*[\r\n]\s*)*([^#\s].*)/gm;

const namesMusic = line => pathsIn(line.trim()).length > 0;

function listsMusic(start) {
  const lines = start.match(/^[^#\s].*/gm) ?? [];
  return (
    !/^[<{]/.test(start) && 2 * lines.filter(namesMusic).length > lines.length
  );
}

/** What #EXTINF says of each path. It finds a track whose file has been renamed since. */
const descriptionsIn = text =>
  new Map(
    [...text.matchAll(DESCRIBED_LINE)].map(([, seconds, label, path]) => {
      const [, artist, title] = /^(.+?) - (.+)/.exec(label) ?? [];
      return [path.trim(), { artist, title, durationMs: 1000 * seconds }];
    }),
  );

export function playlistBytes(file) {
  if (file.size > MAX_BYTES.playlist) {
    const max = MAX_BYTES.playlist / 1024 ** 2;
    throw tooLarge(
      `${file.name} is too large: the limit for a playlist file is ${max} MB`,
      { kind: 'playlist', name: file.name, max },
    );
  }
  return buffer(file.bytes());
}

async function readPlaylist(file) {
  const text = asM3u(await playlistBytes(file));
  const descriptions = descriptionsIn(text);
  return {
    name: OWN_NAME.exec(text)?.[1] ?? posix.parse(file.name).name,
    tracks: playlistLines(text)
      .filter(line => !isStream(line))
      .map(path => ({ path, ...descriptions.get(splitLine(path).file) })),
  };
}

/** With the option `as: 'likes'`, the tracks are liked and no playlist is made. */
export const playlistFiles = {
  source: 'playlists',
  recognises: ({ start }) => OPENING.test(start) || listsMusic(start),
  async read({ files, add, options }) {
    for (const file of files) {
      const playlist = await readPlaylist(file);
      if (options?.as === 'likes') {
        playlist.tracks.forEach(track => add({ track, liked: true }));
      } else if (playlist.tracks.length > 0) {
        add({ playlist });
      }
    }
  },
};
