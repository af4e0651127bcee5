import partition from 'lodash/partition.js';
import { tracksIn } from '../albums/albumParts.js';
import { withSpares } from '../albums/formatCopies.js';
import { saveArtistFolders } from '../artistFolders/saveArtistFolders.js';
import { fileFingerprint } from '../cues/excerpts.js';
import { assignIds, insertRows, updateRows } from './bulkQueries.js';
import { forgetDirectories } from './directoryQueries.js';
import {
  removeArtworks,
  retireAlbums,
  retireTracksExcept,
  updateTracks,
} from './libraryQueries.js';
import {
  albumRow,
  artworkRow,
  directoryRow,
  problemRows,
  trackRow,
} from './libraryRows.js';
import { regroupAlbums } from './regroupAlbums.js';
import { saveArtists } from './saveArtists.js';

async function saveAlbums(tx, { albums, earlierIds, emptiedIds }, lookups) {
  await assignIds(tx, 'albums', albums);
  const rows = wasKnown =>
    albums
      .filter(({ known }) => Boolean(known) === wasKnown)
      .map(album => albumRow(album, lookups));
  if (earlierIds.length > 0) {
    await retireAlbums(tx, emptiedIds);
    await removeArtworks(tx, earlierIds);
    await updateRows(tx, 'albums', rows(true));
  }
  await insertRows(tx, 'albums', rows(false));
  const covered = albums.filter(({ cover }) => cover);
  await insertRows(tx, 'artworks', covered.map(artworkRow));
}

async function saveOwnCovers(tx, tracks) {
  const covers = tracks
    .filter(({ cover }) => cover)
    .map(track => ({
      id: track.known?.artworkId,
      cover: track.cover,
      tracks: [track],
    }));
  // An album's cover has the album's id, so these take theirs from the same sequence.
  await assignIds(tx, 'albums', covers);
  await insertRows(tx, 'artworks', covers.map(artworkRow));
  covers.forEach(({ id, tracks: [track] }) => (track.artworkId = id));
}

async function saveTracks(tx, albums, lookups) {
  const entries = albums.flatMap(album =>
    album.tracks.flatMap((best, index) =>
      withSpares(best).map(track => ({ track, album, index })),
    ),
  );
  const tracks = entries.map(({ track }) => track);
  tracks.forEach(track => (track.id = track.known?.id));
  await assignIds(tx, 'tracks', tracks);
  await saveOwnCovers(tx, tracks);
  const [known, added] = partition(entries, ({ track }) => track.known);
  const rowOf = entry => trackRow(entry, lookups);
  await updateTracks(tx, known.map(rowOf));
  await insertRows(tx, 'tracks', added, rowOf);
}

/** Clears what the last scan left of these directories, and gives the tracks that are no more. */
async function retireLeftovers(tx, directories) {
  const ids = directories.flatMap(({ id }) => id ?? []);
  if (ids.length === 0) {
    return [];
  }
  await forgetDirectories(tx, ids);
  const keptIds = directories
    .flatMap(tracksIn)
    .flatMap(({ known }) => known?.id ?? []);
  return retireTracksExcept(tx, ids, keptIds);
}

/** A file that a cue sheet divides anew is no new music: its tracks keep the album and the date of a `forerunner`. */
function noteForerunners(directories, retired) {
  const byFile = new Map(
    retired.map(track => [fileFingerprint(track.fingerprint), track]),
  );
  for (const track of byFile.size > 0 ? directories.flatMap(tracksIn) : []) {
    track.forerunner = byFile.get(
      fileFingerprint(track.file.reading.fingerprint),
    );
  }
}

/**
 * Makes the library agree with these directories, within one transaction, so
 * that a scan can stop anywhere. A directory that is gone comes with no files.
 */
export async function saveDirectories(tx, directories, nowMs) {
  const retired = await retireLeftovers(tx, directories);
  const thinnedAlbumIds = retired.map(({ albumId }) => albumId);
  noteForerunners(directories, retired);
  const present = directories.filter(({ files }) => files.length > 0);
  await assignIds(tx, 'scanned_directories', present);
  await insertRows(tx, 'scanned_directories', present.map(directoryRow));
  await insertRows(tx, 'scan_problems', present.flatMap(problemRows));
  await saveArtistFolders(tx, directories);

  const parts = present.flatMap(directory => directory.parts);
  const grouping = await regroupAlbums(tx, parts, thinnedAlbumIds);
  const lookups = {
    artistId: await saveArtists(tx, grouping.albums),
    nowMs,
  };
  await saveAlbums(tx, grouping, lookups);
  await saveTracks(tx, grouping.albums, lookups);
}
