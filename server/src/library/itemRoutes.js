import { notFound } from '../errors.js';
import { libraryId, object } from '../http/schemas.js';
import { findAlbums, findAlbumsOfArtist } from './albumQueries.js';
import { findArtists } from './artistQueries.js';
import {
  albumWithTracksSchema,
  artistWithAlbumsSchema,
} from './browseSchemas.js';
import { trackSchema } from './librarySchemas.js';
import { findTracks, findTracksOfAlbum } from './trackQueries.js';

const routeFor = (summary, answer) => ({
  schema: {
    summary,
    params: object({ id: libraryId }),
    response: { 200: answer },
  },
});

export function registerItemRoutes(api, { db }) {
  async function findOne(find, { caller, params }, what) {
    const [item] = await find(db, caller, [params.id]);
    if (!item) {
      throw notFound(what);
    }
    return item;
  }

  api.get('/tracks/:id', routeFor('Get a track', trackSchema), request =>
    findOne(findTracks, request, 'Track'),
  );

  api.get(
    '/albums/:id',
    routeFor('Get an album with its tracks', albumWithTracksSchema),
    async request => {
      const album = await findOne(findAlbums, request, 'Album');
      const tracks = await findTracksOfAlbum(db, request.caller, album.id);
      return { ...album, tracks };
    },
  );

  api.get(
    '/artists/:id',
    routeFor('Get an artist with their albums', artistWithAlbumsSchema),
    async request => {
      const artist = await findOne(findArtists, request, 'Artist');
      const albums = await findAlbumsOfArtist(db, request.caller, artist.id);
      return { ...artist, albums };
    },
  );
}
