import { array, libraryId, object } from '../http/schemas.js';
import {
  getAlbum,
  getArtist,
  getArtistSuccessors,
  getOutline,
  getTrack,
} from './items.js';
import {
  albumWithTracksSchema,
  artistSchema,
  artistWithAlbumsSchema,
  lyricsSchema,
  outlineSchema,
  trackDetailsSchema,
} from './librarySchemas.js';
import { readTrackLyrics } from './lyrics.js';

export function registerItemRoutes(api, { db, log, disks, ffmpegPath }) {
  const route = (url, summary, answer, get) =>
    api.get(url, {
      schema: {
        summary,
        params: object({ id: libraryId }),
        response: { 200: answer },
      },
      handler: ({ caller, params }) => get(db, caller, params.id),
    });

  route(
    '/tracks/:id',
    'Get a track with its credits',
    trackDetailsSchema,
    getTrack,
  );
  route(
    '/albums/:id',
    'Get an album with its tracks',
    albumWithTracksSchema,
    getAlbum,
  );
  route(
    '/artists/:id',
    'Get an artist with their albums',
    artistWithAlbumsSchema,
    getArtist,
  );
  route(
    '/artists/:id/successors',
    'Find the artists that one was split into or renamed to',
    object({ artists: array(artistSchema) }),
    getArtistSuccessors,
  );
  route(
    '/tracks/:id/outline',
    'A track’s loudness over time, for a waveform',
    outlineSchema,
    getOutline,
  );
  route(
    '/tracks/:id/lyrics',
    'A track’s lyrics, with times where it has them',
    lyricsSchema,
    async (_db, caller, id) => ({
      lines: await readTrackLyrics({ db, log, disks, ffmpegPath }, caller, id),
    }),
  );
}
