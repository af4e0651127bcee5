import { MORE_BY_ARTIST_MAX, namesNobody } from '../../../protocol/library.js';
import { orNotFound } from '../errors.js';
import {
  findAlbumDetails,
  findAlbums,
  findAlbumsOfArtist,
  findMoreByArtist,
} from './albumQueries.js';
import {
  findArtistDetails,
  findArtists,
  findArtistTotals,
  findSuccessorIds,
} from './artistQueries.js';
import {
  findOutline,
  findTrackDetails,
  findTracks,
  findTracksOfAlbum,
} from './trackQueries.js';

/** By subject, the query that finds its items by their ids. */
export const FINDERS = {
  track: findTracks,
  album: findAlbums,
  artist: findArtists,
};

export async function getTrack(db, caller, id) {
  return orNotFound(await findTrackDetails(db, caller, id), 'Track');
}

export async function getOutline(db, caller, id) {
  const { outline } = orNotFound(await findOutline(db, caller, id), 'Track');
  return { levels: [...(outline ?? [])] };
}

export async function getAlbum(db, caller, id) {
  const album = orNotFound(await findAlbumDetails(db, caller, id), 'Album');
  const [tracks, moreByArtist] = await Promise.all([
    findTracksOfAlbum(db, caller, id),
    namesNobody(album.artistName)
      ? []
      : findMoreByArtist(db, caller, album, MORE_BY_ARTIST_MAX),
  ]);
  return { ...album, tracks, moreByArtist };
}

export async function getArtist(db, caller, id) {
  const [[artist], details, totals, albums] = await Promise.all([
    findArtists(db, caller, [id]),
    findArtistDetails(db, caller, id),
    findArtistTotals(db, caller, id),
    findAlbumsOfArtist(db, caller, id),
  ]);
  return { ...orNotFound(artist, 'Artist'), ...details, ...totals, albums };
}

export const getArtistSuccessors = async (db, caller, id) => ({
  artists: await findArtists(db, caller, await findSuccessorIds(db, id)),
});
