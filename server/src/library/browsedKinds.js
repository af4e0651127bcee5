import { AFTER_IDS_MAX } from '../../../protocol/browsing.js';
import { SHUFFLE_SEED } from '../../../protocol/shuffle.js';
import { between, boolean, libraryId, text } from '../http/schemas.js';
import { ALBUM_ORDERS, albumList, findAlbums } from './albumQueries.js';
import { ARTIST_ORDERS, artistList, findArtists } from './artistQueries.js';
import {
  albumSchema,
  artistSchema,
  genreSchema,
  trackSchema,
} from './librarySchemas.js';
import { GENRE_ORDERS, findGenres, genreList } from './genreQueries.js';
import { TRACK_ORDERS, trackList } from './trackListQueries.js';
import { findTracks } from './trackQueries.js';

const byTags = { genre: text(1000), artistId: libraryId };

const after = {
  type: 'string',
  pattern: `^[0-9]{1,18}(,[0-9]{1,18}){0,${AFTER_IDS_MAX - 1}}$`,
  description:
    'Track ids, with commas. The page starts behind the first of them that the list holds, or else at the top',
};

/** What can be listed. The first sort of each is its default. */
export const BROWSED_KINDS = [
  {
    name: 'tracks',
    schema: trackSchema,
    sorts: Object.keys(TRACK_ORDERS),
    options: {
      ...byTags,
      liked: boolean,
      played: boolean,
      seed: between({ ...SHUFFLE_SEED, default: 0 }),
    },
    pageOptions: { after },
    list: trackList,
    find: findTracks,
  },
  {
    name: 'albums',
    schema: albumSchema,
    sorts: Object.keys(ALBUM_ORDERS),
    options: byTags,
    list: albumList,
    find: findAlbums,
  },
  {
    name: 'artists',
    schema: artistSchema,
    sorts: Object.keys(ARTIST_ORDERS),
    list: artistList,
    find: findArtists,
  },
  {
    name: 'genres',
    schema: genreSchema,
    sorts: Object.keys(GENRE_ORDERS),
    list: genreList,
    find: findGenres,
  },
];
