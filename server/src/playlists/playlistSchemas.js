import { PLAYLIST_TRACKS_MAX } from '../../../protocol/playlists.js';
import {
  array,
  boolean,
  integer,
  libraryId,
  nullable,
  object,
  string,
  time,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';

export const trackIdsSchema = array(libraryId, {
  maxItems: PLAYLIST_TRACKS_MAX,
});

export const rulesSchema = {
  type: 'object',
  additionalProperties: true,
  description:
    'In the shape of an .nsp file. With rules, `trackIds` are what fits now',
};

export const playlistSchema = object(
  {
    id: string,
    ownerId: string,
    ownerName: string,
    name: string,
    shared: boolean,
    updatedAt: time,
    revision: integer,
    trackCount: integer,
    unavailableCount: integer,
    durationMs: integer,
    artworkUrls: array(string),
    unmatchedLines: array(string),
  },
  { trackIds: array(string), rules: nullable(rulesSchema) },
);

export const entrySchema = object({
  entryId: string,
  ...trackSchema.properties,
});
