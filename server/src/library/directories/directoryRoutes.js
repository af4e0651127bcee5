import {
  array,
  integer,
  libraryId,
  nullable,
  object,
  pageQuery,
  string,
} from '../../http/schemas.js';
import {
  artworkUrls,
  directoryPath,
  indexSchema,
  offset,
} from '../librarySchemas.js';

const place = {
  musicFolderId: {
    ...libraryId,
    description:
      "Without it: the caller's music folders, or what is in the only one",
  },
  path: directoryPath,
};

const contentsSchema = object({
  musicFolderId: nullable(string),
  musicFolderName: nullable({
    ...string,
    description: 'Where the caller has several',
  }),
  ownTrackCount: { ...integer, description: 'In the directory itself' },
  items: array(
    object({
      musicFolderId: string,
      path: string,
      name: string,
      trackCount: { ...integer, description: 'At any depth' },
      artworkUrls,
    }),
  ),
  total: integer,
});

export function registerDirectoryRoutes(api, { directories }) {
  api.get('/directories', {
    schema: {
      summary: 'List the directories in a directory that hold music',
      querystring: object({}, { ...place, limit: pageQuery.limit, offset }),
      response: { 200: contentsSchema },
    },
    handler: ({ caller, query }) => directories.page(caller, query),
  });

  api.get('/directories/index', {
    schema: {
      summary: 'Find where each initial begins in a list of directories',
      querystring: object({}, place),
      response: { 200: indexSchema },
    },
    handler: async ({ caller, query }) => ({
      initials: await directories.index(caller, query),
    }),
  });
}
