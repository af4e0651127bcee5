import { PAGE_SIZE } from '../../../../protocol/server.js';
import {
  array,
  boolean,
  libraryId,
  object,
  string,
  uuid,
} from '../../http/schemas.js';
import { findPlaylistEvenIfAway } from '../../playlists/playlistQueries.js';
import { findTrackStates, findWithdrawnRanges } from './copyQueries.js';

const rangeSchema = object({ firstId: string, lastId: string });
const stateSchema = object({
  id: string,
  available: boolean,
  liked: boolean,
  inPlaylist: boolean,
});

/** What a device asks before it deletes its copy of a track. */
export function registerCopyRoutes(api, { db, filledPlaylist }) {
  api.get('/tracks/withdrawn', {
    schema: {
      summary: 'The ids of the tracks whose folder an owner took away from you',
      response: { 200: object({ ranges: array(rangeSchema) }) },
    },
    handler: async ({ caller }) => ({
      ranges: await findWithdrawnRanges(db, caller),
    }),
  });

  api.post('/tracks/states', {
    schema: {
      summary:
        'Ask whether tracks that you could once see are available, liked, and in a playlist',
      body: object(
        { ids: array(libraryId, { maxItems: PAGE_SIZE.max }) },
        { playlistId: uuid },
      ),
      response: { 200: object({ states: array(stateSchema) }) },
    },
    async handler({ caller, body: { ids, playlistId } }) {
      const found =
        playlistId && (await findPlaylistEvenIfAway(db, caller, playlistId));
      const playlist = found && (await filledPlaylist(found));
      return { states: await findTrackStates(db, caller, ids, playlist) };
    },
  });
}
