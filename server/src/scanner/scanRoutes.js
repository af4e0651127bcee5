import {
  boolean,
  integer,
  nullable,
  object,
  oneOf,
  page,
  string,
  time,
} from '../http/schemas.js';
import { shortListQuery } from '../http/shortList.js';
import { listFolders, listProblems } from './reports.js';

const scanSchema = object({ state: string, done: integer, total: integer });

const problemSchema = object(
  {
    folderId: string,
    path: string,
    reason: string,
    code: string,
  },
  { detail: string },
);

const folderSchema = object(
  {
    id: string,
    name: string,
    path: string,
    kind: oneOf(['main', 'extra']),
    trackCount: integer,
    spareCount: integer,
    memberCount: integer,
    unavailable: boolean,
    unavailableReason: nullable(string),
    scannedAt: nullable(time),
  },
  { unavailableCode: string, unavailableDetail: string },
);

export function registerScanRoutes(api, { db, scanner }) {
  const config = { access: 'owner' };

  api.post(
    '/library/scan',
    {
      config,
      schema: {
        summary: 'Look through the music folders for changes',
        response: { 202: object({ scan: scanSchema }) },
      },
    },
    async ({ caller }, reply) => {
      const scan = await scanner.start(caller.folderIds);
      return reply.code(202).send({ scan });
    },
  );

  api.get(
    '/library/problems',
    {
      config,
      schema: {
        summary: 'What the scan could not read, and why',
        querystring: shortListQuery,
        response: { 200: page(problemSchema) },
      },
    },
    ({ query }) => listProblems(db, query),
  );

  api.get(
    '/library/folders',
    {
      config,
      schema: {
        summary: 'The music folders, and whether each can be read',
        response: { 200: page(folderSchema) },
      },
    },
    () => listFolders(db),
  );
}
