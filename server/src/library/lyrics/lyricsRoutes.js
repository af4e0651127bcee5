import {
  array,
  integer,
  libraryId,
  nullable,
  object,
  string,
} from '../../http/schemas.js';
import { readTrackLyrics } from './trackLyrics.js';

const line = object({ timeMs: nullable(integer), text: string });

export function registerLyricsRoutes(api, { db, log, ffmpegPath }) {
  api.get(
    '/tracks/:id/lyrics',
    {
      schema: {
        summary: 'A track’s lyrics, with times where it has them',
        params: object({ id: libraryId }),
        response: { 200: object({ lines: array(line) }) },
      },
    },
    async ({ caller, params }) => ({
      lines: await readTrackLyrics({ db, log, ffmpegPath }, caller, params.id),
    }),
  );
}
