import chunk from 'lodash/chunk.js';
import {
  LINES_AT_ONCE,
  loadLineMatcher,
} from '../../scanner/playlists/playlistFiles.js';
import { createDescriber } from './describe.js';
import { findLibraryTracks } from './matchQueries.js';
import { judge } from './rules.js';

// At a constant bit rate, files of one length have one size. The library shows how often that happens.
const SIZE_TWINS_MAX = { count: 50, share: 0.01 };

/** The ids of the tracks that each path names. */
async function matchPaths(connection, caller, paths) {
  const idsByPath = new Map();
  for (const some of chunk([...new Set(paths)], LINES_AT_ONCE)) {
    const match = await loadLineMatcher(connection, caller.folderIds, some);
    some.forEach(path => idsByPath.set(path, match('', path)));
  }
  return idsByPath;
}

/** Keeps only tracks under the `keys` that will be asked for, so memory follows the import and not the library. */
function createIndex(keys) {
  const none = [];
  const tracks = new Map();
  keys.forEach(key => key && tracks.set(key, none));
  return {
    offer: (key, track) =>
      tracks.has(key) && tracks.set(key, tracks.get(key).concat(track)),
    get: key => tracks.get(key) ?? none,
  };
}

/** For each of the tracks that a source names, what `judge` makes of the caller's library. */
export async function matchTracks(connection, caller, named) {
  const all = field => named.map(names => names[field]).filter(Boolean);
  const idsByPath = await matchPaths(connection, caller, all('path'));
  const describe = createDescriber();
  const wanted = named.map(describe);
  const ids = createIndex([all('id'), ...idsByPath.values()].flat());
  const mbids = createIndex(all('mbid'));
  const sizes = createIndex(all('sizeBytes'));
  const songs = createIndex(wanted.map(({ song }) => song));

  const lengthBySize = new Map();
  let twins = 0;
  for await (const rows of findLibraryTracks(connection, caller)) {
    for (const row of rows) {
      const track = describe(row);
      ids.offer(row.id, track);
      new Set([row.mbid, row.releaseTrackMbid]).forEach(mbid =>
        mbids.offer(mbid, track),
      );
      sizes.offer(row.sizeBytes, track);
      songs.offer(track.song, track);
      twins += Number(lengthBySize.get(row.sizeBytes) === row.durationMs);
      lengthBySize.set(row.sizeBytes, row.durationMs);
    }
  }
  const { count, share } = SIZE_TWINS_MAX;
  const sizesAreTelling = twins <= Math.max(count, share * lengthBySize.size);

  return wanted.map(one => {
    const { id, mbid, path, sizeBytes } = one.names;
    const { verdict, doubt, tracks } = judge(one, {
      byId: ids.get(id),
      byMbid: mbids.get(mbid),
      byPath: idsByPath.get(path)?.flatMap(ids.get) ?? [],
      bySize: sizes.get(sizeBytes),
      bySong: songs.get(one.song),
      sizesAreTelling,
    });
    return { verdict, doubt, found: tracks.map(({ names }) => names) };
  });
}
