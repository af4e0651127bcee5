import { MARKS } from '../../../protocol/marks.js';
import { WAVE_MOODS } from '../../../protocol/rules/fields.js';
import { PAGE_SIZE } from '../../../protocol/server.js';
import {
  array,
  boolean,
  libraryId,
  nothing,
  object,
  oneOf,
  string,
} from '../http/schemas.js';
import { markValues } from '../library/librarySchemas.js';
import { listRecentMarks, setMark } from './marks.js';
import { findMoodCorrections } from './moodCorrectionQueries.js';

const marked = array(object({ id: string }, markValues));

export function registerMarkRoutes(api, { db }) {
  const setting = ({ subject, field, valueIn, access, ...schema }) => ({
    config: { access },
    schema: {
      ...schema,
      params: object({ id: libraryId }),
      response: { 204: nothing },
    },
    async handler({ caller, params, body }, reply) {
      const value = valueIn(body);
      await setMark(db, caller, {
        subject,
        subjectId: params.id,
        field,
        value,
      });
      return reply.code(204).send();
    },
  });

  for (const subject of MARKS.rating.subjects) {
    api.put(
      `/${subject}s/:id/rating`,
      setting({
        summary: `Rate this ${subject}, or take its rating back with null`,
        access: 'ownDevice',
        body: object({ rating: markValues.rating }),
        subject,
        field: 'rating',
        valueIn: body => body.rating,
      }),
    );
  }

  for (const subject of ['album', 'artist']) {
    const liking = (summary, liked) =>
      setting({ summary, subject, field: 'liked', valueIn: () => liked });
    const url = `/${subject}s/:id/like`;
    api.put(url, liking(`Like this ${subject}`, true));
    api.delete(url, liking(`Unlike this ${subject}`, false));
  }

  api.get('/marks/recent', {
    schema: {
      summary: `Your last ${PAGE_SIZE.max} likes, ratings or resume places of each kind, on any device, with those taken back`,
      querystring: object(
        {},
        { field: { ...oneOf(Object.keys(MARKS)), default: 'liked' } },
      ),
      response: {
        200: object({ tracks: marked, albums: marked, artists: marked }),
      },
    },
    handler: ({ caller, query }) => listRecentMarks(db, caller, query.field),
  });

  api.get('/marks/moods', {
    schema: {
      summary:
        'The tracks that you said are not in a mood, with those taken back',
      response: {
        200: object({
          corrections: array(
            object({
              trackId: string,
              mood: oneOf(WAVE_MOODS),
              isWrong: boolean,
            }),
          ),
        }),
      },
    },
    handler: async ({ caller }) => ({
      corrections: await findMoodCorrections(db, caller),
    }),
  });
}
