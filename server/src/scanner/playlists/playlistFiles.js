import chunk from 'lodash/chunk.js';
import { groupBy } from '../../groupBy.js';
import { findDirectoryFiles } from '../save/directoryQueries.js';
import { childPath } from '../storedPaths.js';
import { splitLine, trackIdsIn, withDividedFiles } from './dividedFiles.js';
import {
  findDirectoriesWithPlaylists,
  findTrackPaths,
} from './importQueries.js';
import { couldBeNamedBy, createLineMatcher } from './matchLines.js';

const DIRECTORIES_AT_ONCE = 100;
const LINES_AT_ONCE = 30_000;

async function readPlaylists(db, folderId) {
  const playlists = [];
  const allIds = await findDirectoriesWithPlaylists(db, folderId);
  for (const ids of chunk(allIds, DIRECTORIES_AT_ONCE)) {
    for (const { path, files } of await findDirectoryFiles(db, ids)) {
      for (const { name, reading } of files) {
        if (reading?.lines?.length > 0) {
          playlists.push({ path: childPath(path, name), lines: reading.lines });
        }
      }
    }
  }
  return playlists;
}

async function matchPlaylists(connection, folderId, playlists) {
  const couldBeNamed = couldBeNamedBy(
    playlists.flatMap(({ lines }) => lines.map(line => splitLine(line).file)),
  );
  const tracks = [];
  for await (const page of findTrackPaths(connection, folderId)) {
    tracks.push(...page.filter(couldBeNamed));
  }
  const match = createLineMatcher(withDividedFiles(tracks));
  return playlists.map(({ path, lines }) => {
    const ids = lines
      .map(splitLine)
      .map(line => trackIdsIn(match(path, line.file), line));
    return {
      path,
      trackIds: ids.flat(),
      unmatchedLines: lines.filter((_, index) => ids[index].length === 0),
    };
  });
}

/** A music folder's playlist files, each as `{ path, trackIds, unmatchedLines }`. */
export async function findPlaylistFiles(connection, folderId) {
  let lineCount = 0;
  const groups = groupBy(await readPlaylists(connection, folderId), file =>
    Math.floor((lineCount += file.lines.length) / LINES_AT_ONCE),
  );
  const matched = [];
  for (const playlists of groups.values()) {
    matched.push(await matchPlaylists(connection, folderId, playlists));
  }
  return matched.flat();
}
