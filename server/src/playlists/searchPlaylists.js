import { bestMatches } from '../../../protocol/bestMatches.js';
import { listPlaylistNames } from './playlistQueries.js';

export const searchPlaylists = async (db, caller, { query, limit }) =>
  bestMatches(await listPlaylistNames(db, caller), query).slice(0, limit);
