import { albumParts } from '../albums/albumParts.js';
import { withSpares } from '../albums/formatCopies.js';
import { joinParts } from '../albums/joinParts.js';
import { findAlbumTracks } from '../identity/identityQueries.js';
import { countEach } from '../names.js';
import { findDirectoryFiles } from './directoryQueries.js';
import { findNamesakeAlbums } from './libraryQueries.js';

const placeOf = (directoryId, path, excerpt) =>
  [directoryId, path, excerpt?.startSecond].join('/');

/** The parts that these albums have in directories other than the ones being saved. */
async function partsElsewhere(tx, albums, savedTrackIds) {
  if (albums.length === 0) {
    return [];
  }
  const tracks = await findAlbumTracks(
    tx,
    albums.map(({ id }) => id),
  );
  const others = tracks.filter(({ id }) => !savedTrackIds.has(id));
  const byPlace = new Map(
    others.map(known => [placeOf(known.directoryId, known.path, known), known]),
  );
  const directories = await findDirectoryFiles(tx, [
    ...new Set(others.map(({ directoryId }) => directoryId)),
  ]);
  return directories
    .flatMap(albumParts)
    .map(part => ({
      ...part,
      tracks: part.tracks
        .map(track => ({
          ...track,
          known: byPlace.get(
            placeOf(track.directory.id, track.path, track.file.excerpt),
          ),
        }))
        .filter(({ known }) => known),
    }))
    .filter(part => part.tracks.length > 0);
}

const isReturning = ({ tracks }) =>
  tracks.some(({ known }) => known?.heirFingerprint);

const earlierIdsOf = ({ tracks }) =>
  tracks
    .flatMap(withSpares)
    .map(({ known, forerunner }) => (known ?? forerunner)?.albumId);

// An album's id goes with most of its tracks, whatever it is called now.
function inheritIds(albums, earlierAlbums) {
  const keys = new Map(earlierAlbums.map(({ id, key }) => [id, key]));
  const claims = albums.flatMap(album =>
    [...countEach(earlierIdsOf(album))].map(([id, count]) => ({
      album,
      id,
      weight:
        count +
        (keys.get(id) === album.key ? 0.5 : 0) +
        (isReturning(album) ? 0.25 : 0),
    })),
  );
  claims.sort((one, other) => other.weight - one.weight);
  for (const { album, id } of claims) {
    if (!album.id && keys.delete(id)) {
      Object.assign(album, { id, known: true });
    }
  }
  return [...keys.keys()];
}

/**
 * Works out every album that these parts, or the loss of tracks from
 * `thinnedAlbumIds`, have a bearing on, and which earlier albums are no more.
 */
export async function regroupAlbums(tx, parts, thinnedAlbumIds) {
  const knownTracks = parts
    .flatMap(({ tracks }) => tracks)
    .flatMap(({ known }) => known ?? []);
  const earlierAlbums = await findNamesakeAlbums(tx, {
    albumIds: [
      ...new Set([
        ...thinnedAlbumIds,
        ...knownTracks.map(({ albumId }) => albumId),
      ]),
    ],
    keys: parts.map(({ key }) => key),
  });
  const elsewhere = await partsElsewhere(
    tx,
    earlierAlbums,
    new Set(knownTracks.map(({ id }) => id)),
  );
  const albums = joinParts([...parts, ...elsewhere]);
  return {
    albums,
    earlierIds: earlierAlbums.map(({ id }) => id),
    emptiedIds: inheritIds(albums, earlierAlbums),
  };
}
