import { orNotFound } from '../errors.js';
import { findAlbumDetails, findAlbumsOfArtist } from './albumQueries.js';
import {
  findArtistDetails,
  findArtists,
  findSuccessorIds,
} from './artistQueries.js';
import {
  findOutline,
  findTrackDetails,
  findTracksOfAlbum,
} from './trackQueries.js';

export async function getTrack(db, caller, id) {
  return orNotFound(await findTrackDetails(db, caller, id), 'Track');
}

export async function getOutline(db, caller, id) {
  const { outline } = orNotFound(await findOutline(db, caller, id), 'Track');
  return { levels: [...(outline ?? [])] };
}

export async function getAlbum(db, caller, id) {
  const album = await findAlbumDetails(db, caller, id);
  return {
    ...orNotFound(album, 'Album'),
    tracks: await findTracksOfAlbum(db, caller, id),
  };
}

export async function getArtist(db, caller, id) {
  const [artist] = await findArtists(db, caller, [id]);
  return {
    ...orNotFound(artist, 'Artist'),
    ...(await findArtistDetails(db, caller, id)),
    albums: await findAlbumsOfArtist(db, caller, id),
  };
}

export const getArtistSuccessors = async (db, caller, id) => ({
  artists: await findArtists(db, caller, await findSuccessorIds(db, id)),
});
