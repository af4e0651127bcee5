import { AFTER_IDS_MAX } from '../../../protocol/browsing.js';
import { RELEASE_TYPES } from '../../../protocol/library.js';
import { SHUFFLE_SEED } from '../../../protocol/shuffle.js';
import {
  between,
  boolean,
  integer,
  libraryId,
  oneOf,
  text,
} from '../http/schemas.js';
import { ALBUM_ORDERS } from './albumQueries.js';
import { ARTIST_ORDERS } from './artistQueries.js';
import {
  albumSchema,
  directoryPath,
  listedArtistSchema,
  picturedTagSchema,
  rating,
  rulesText,
  trackSchema,
  workSchema,
} from './librarySchemas.js';
import { TAG_ORDERS } from './tagQueries.js';
import { TRACK_ORDERS } from './trackListQueries.js';

const tag = text(1000);
const byTags = {
  rules: rulesText,
  genre: tag,
  composer: tag,
  work: tag,
  artistId: libraryId,
};

const byMarks = { liked: boolean, minRating: rating };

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
      musicFolderId: libraryId,
      directory: directoryPath,
      deep: {
        ...boolean,
        description:
          'With musicFolderId: also the tracks in directories beneath',
      },
      ...byMarks,
      played: boolean,
      seed: between({ ...SHUFFLE_SEED, default: 0 }),
    },
    pageOptions: { after },
    tally: { durationMs: { ...integer, description: 'Of the whole list' } },
  },
  {
    name: 'albums',
    schema: albumSchema,
    sorts: Object.keys(ALBUM_ORDERS),
    options: {
      ...byTags,
      ...byMarks,
      label: tag,
      releaseType: oneOf(RELEASE_TYPES),
      own: {
        ...boolean,
        description:
          'With artistId: their own albums, or those that they only appear on',
      },
    },
  },
  {
    name: 'artists',
    schema: listedArtistSchema,
    sorts: Object.keys(ARTIST_ORDERS),
    options: { liked: boolean },
  },
  {
    name: 'genres',
    schema: picturedTagSchema,
    sorts: Object.keys(TAG_ORDERS),
  },
  {
    name: 'composers',
    schema: picturedTagSchema,
    sorts: Object.keys(TAG_ORDERS),
  },
  {
    name: 'works',
    schema: workSchema,
    sorts: Object.keys(TAG_ORDERS),
    options: { composer: tag },
  },
];

/** A query for a list as `paging` takes it, with its rules checked and its sort chosen. */
export async function readChoice(
  { db, ruleResolver },
  sorts,
  { caller, query },
) {
  const rules =
    query.rules && (await ruleResolver.accept(db, caller, query.rules));
  const isOrdered = rules?.sort && sorts.includes('rules');
  return {
    sort: isOrdered ? 'rules' : sorts[0],
    ...query,
    ...(rules && { rules }),
  };
}
