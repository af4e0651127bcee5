import chunk from 'lodash/chunk.js';
import { groupBy } from '../../groupBy.js';
import { findDirectoryFiles } from '../save/directoryQueries.js';
import { childPath } from '../storedPaths.js';
import { markAlbumPlaylists } from './albumPlaylists.js';
import { splitLine, trackIdsIn, withDividedFiles } from './dividedFiles.js';
import {
  findDirectoriesWithPlaylists,
  findTrackPaths,
} from './importQueries.js';
import { couldBeNamedBy, createLineMatcher, isStream } from './matchLines.js';

const DIRECTORIES_AT_ONCE = 100;
export const LINES_AT_ONCE = 30_000;
const UNLISTED = { trackIds: [], unmatchedLines: [] };

async function readPlaylists(db, folderId) {
  const playlists = [];
  const smartOnes = [];
  const allIds = await findDirectoriesWithPlaylists(db, folderId);
  for (const ids of chunk(allIds, DIRECTORIES_AT_ONCE)) {
    for (const { path, files } of await findDirectoryFiles(db, ids)) {
      const liesWithMusic = files.some(({ reading }) => reading?.tags);
      for (const { name, reading: { lines, smart } = {} } of files) {
        if (smart) {
          smartOnes.push({
            path: childPath(path, name),
            ...smart,
            ...UNLISTED,
          });
        }
        // A radio station's file has nothing that a playlist could hold.
        if (lines && !lines.every(isStream)) {
          playlists.push({ path: childPath(path, name), lines, liesWithMusic });
        }
      }
    }
  }
  return { playlists, smartOnes };
}

/** Returns a function from a playlist's path and one of these `lines` to the ids of the tracks that it names. */
export async function loadLineMatcher(connection, folderIds, lines) {
  const couldBeNamed = couldBeNamedBy(lines.map(line => splitLine(line).file));
  const tracks = [];
  for (const folderId of folderIds) {
    for await (const page of findTrackPaths(connection, folderId)) {
      tracks.push(...page.filter(couldBeNamed));
    }
  }
  const match = createLineMatcher(withDividedFiles(tracks));
  return (playlistPath, line) => {
    const named = splitLine(line);
    return trackIdsIn(match(playlistPath, named.file), named);
  };
}

async function matchPlaylists(connection, folderId, playlists) {
  const allLines = playlists.flatMap(({ lines }) => lines);
  const match = await loadLineMatcher(connection, [folderId], allLines);
  return playlists.map(playlist => {
    const { path, lines } = playlist;
    const ids = lines.map(line => match(path, line));
    return {
      ...playlist,
      trackIds: ids.flat(),
      unmatchedLines: lines.filter((_, index) => ids[index].length === 0),
    };
  });
}

/** A music folder's playlist files, each as `{ path, trackIds, unmatchedLines, repeatsAlbum }`, a smart one with `rules` and `name`. */
export async function findPlaylistFiles(connection, folderId) {
  let lineCount = 0;
  const found = await readPlaylists(connection, folderId);
  const groups = groupBy(found.playlists, file =>
    Math.floor((lineCount += file.lines.length) / LINES_AT_ONCE),
  );
  const matched = [found.smartOnes];
  for (const playlists of groups.values()) {
    const files = await matchPlaylists(connection, folderId, playlists);
    matched.push(await markAlbumPlaylists(connection, files));
  }
  return matched.flat();
}
