import { posix } from 'node:path';
import { readSmartPlaylist } from '../../scanner/playlists/smartPlaylistFile.js';
import { describeReason } from '../../scanner/reasons.js';
import { damaged } from '../problems.js';
import { playlistBytes } from './playlistFiles.js';

/** Navidrome's .nsp. It lists no tracks, so there is nothing to fall back on if its rules cannot be read. */
export const smartPlaylistFile = {
  source: 'playlists',
  recognises: ({ start }) => /^[{/][^]*"(all|any)"\s*:\s*\[/.test(start),
  isWhole: true,
  async read({ files: [file], add }) {
    const { smart, problem } = readSmartPlaylist(await playlistBytes(file));
    if (problem) {
      throw damaged(file.name, describeReason(problem).reason);
    }
    add({
      playlist: { ...smart, name: smart.name || posix.parse(file.name).name },
    });
  },
};
