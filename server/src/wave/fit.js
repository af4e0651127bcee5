import { findAlbums } from '../library/albumQueries.js';
import { hashToUnit } from './probability.js';
import { settingsFilter } from './rank/filters.js';

const COVERS = 3;
// Some albums have no cover.
const ALBUMS_TRIED = 12;

/** The `fitting` rows of a request, and those `allowed` once the wave widens. */
export function rowsThatFit(request) {
  const allowed = request.heldRows.filter(request.isAllowed);
  return {
    fitting: allowed.filter(settingsFilter(request)),
    allowed,
  };
}

/** The albums with the most of these rows, one for each artist. */
function fullestAlbumIds({ tracks }, rows) {
  const counts = new Map();
  const bestOfArtist = new Map();
  for (const row of rows) {
    const albumId = tracks.albumId[row];
    const count = (counts.get(albumId) ?? hashToUnit(albumId)) + 1;
    counts.set(albumId, count);
    if (count > (counts.get(bestOfArtist.get(tracks.artistId[row])) ?? 0)) {
      bestOfArtist.set(tracks.artistId[row], albumId);
    }
  }
  return [...new Set(bestOfArtist.values())]
    .sort((one, other) => counts.get(other) - counts.get(one))
    .slice(0, ALBUMS_TRIED)
    .map(String);
}

/** What Wave Setup shows of some settings: how many tracks fit, and a few of their covers. */
export async function describeFit({ db, recommender }, caller, settings) {
  const request = await recommender.requestFor(caller, settings);
  const { index } = request;
  const { fitting, allowed } = rowsThatFit(request);
  const albums = await findAlbums(
    db,
    caller,
    fullestAlbumIds(index, fitting.length > 0 ? fitting : allowed),
  );
  return {
    fitting: fitting.length,
    allowed: allowed.length,
    total: index.rows.length,
    analysed: index.analysedCount,
    artworks: albums.filter(album => album.artworkId).slice(0, COVERS),
  };
}
