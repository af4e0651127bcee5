import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import { groupBy } from '../../groupBy.js';
import {
  LINES_AT_ONCE,
  loadLineMatcher,
} from '../../scanner/playlists/playlistFiles.js';
import { createDescriber } from './describe.js';
import { songKey } from './keys.js';
import { findLibraryTracks } from './matchQueries.js';
import { judge } from './rules.js';

// At a constant bit rate, files of one length have one size. The library shows how often that happens.
const SIZE_TWINS_MAX = { count: 50, share: 0.01 };
// More tracks than this under one key are not compared one by one.
const FEW = 16;
const NONE = [];

/** The ids of the tracks that each path names. */
async function matchPaths(connection, caller, paths) {
  const idsByPath = new Map();
  for (const some of chunk([...paths], LINES_AT_ONCE)) {
    const match = await loadLineMatcher(connection, caller.folderIds, some);
    some.forEach(path => idsByPath.set(path, match('', path)));
  }
  return idsByPath;
}

/** Keeps tracks only under keys that will be asked for, so memory follows the import and not the library. */
function createIndex() {
  const tracks = new Map();
  return {
    want: key => key && tracks.set(key, NONE),
    offer(key, track) {
      const held = tracks.get(key);
      return held === NONE ? tracks.set(key, [track]) : held?.push(track);
    },
    get: key => tracks.get(key) ?? NONE,
    isWanted: () => tracks.size > 0,
  };
}

const relationKeys = ({ artist, leadArtist, albumArtist, album }) =>
  new Set(
    [
      artist?.keys,
      artist?.credited,
      leadArtist?.keys,
      albumArtist?.keys,
      album?.key,
    ]
      .flat()
      .filter(Boolean),
  );

/** Of the thousands of tracks called "Intro", only those of the wanted artist or album matter. */
function createNarrowing() {
  const byRelation = memoize(tracks =>
    groupBy(
      tracks.flatMap(track =>
        [...relationKeys(track)].map(key => ({ key, track })),
      ),
      ({ key }) => key,
    ),
  );
  return (wanted, tracks) => {
    if (tracks.length <= FEW) {
      return tracks;
    }
    const related = [...relationKeys(wanted)].flatMap(
      key => byRelation(tracks).get(key) ?? [],
    );
    return [...new Set(related.map(({ track }) => track))];
  };
}

/** Returns a function that judges the names of any of these `entries` against the caller's library. */
export async function loadTrackMatcher(connection, caller, entries) {
  const [ids, mbids, sizes, songs] = Array.from({ length: 4 }, createIndex);
  const paths = new Set();
  for (const { names } of entries) {
    ids.want(names.id);
    mbids.want(names.mbid);
    sizes.want(names.sizeBytes);
    songs.want(names.title && songKey(names.title));
    paths.add(names.path);
  }
  paths.delete(undefined);
  const idsByPath = await matchPaths(connection, caller, paths);
  idsByPath.forEach(named => named.forEach(ids.want));

  const describe = createDescriber();
  const lengthBySize = new Map();
  let twins = 0;
  const withPaths = paths.size > 0;
  for await (const rows of findLibraryTracks(connection, caller, {
    withPaths,
  })) {
    for (const row of rows) {
      const track = describe(row);
      ids.offer(row.id, track);
      mbids.offer(row.mbid, track);
      mbids.offer(row.releaseTrackMbid, track);
      songs.offer(track.song, track);
      if (sizes.isWanted()) {
        sizes.offer(row.sizeBytes, track);
        twins += Number(lengthBySize.get(row.sizeBytes) === row.durationMs);
        lengthBySize.set(row.sizeBytes, row.durationMs);
      }
    }
  }
  const { count, share } = SIZE_TWINS_MAX;
  const sizesAreTelling = twins <= Math.max(count, share * lengthBySize.size);
  const relatedTo = createNarrowing();

  return names => {
    const wanted = describe(names);
    const sized = sizes.get(names.sizeBytes);
    return judge(wanted, {
      byId: ids.get(names.id),
      byMbid: relatedTo(wanted, mbids.get(names.mbid)),
      byPath: idsByPath.get(names.path)?.flatMap(ids.get) ?? NONE,
      bySize: sized.length <= FEW ? sized : NONE,
      bySong: relatedTo(wanted, songs.get(wanted.song)),
      sizesAreTelling,
    });
  };
}
