import omit from 'lodash/omit.js';
import { NORMALIZATIONS } from '../../../../protocol/loudness.js';
import { INTEGER_MAX } from '../../../../protocol/server.js';
import {
  CAST_ENDINGS,
  CAST_TRACKS_MAX,
} from '../../../../protocol/speakers.js';
import {
  array,
  between,
  boolean,
  integer,
  libraryId,
  nullable,
  number,
  object,
  oneOf,
  string,
  text,
} from '../../http/schemas.js';
import { trackSchema } from '../../library/librarySchemas.js';
import { listFeedSchema, listPlaceFields } from '../feeds/listFeed.js';
import { waveFeedSchema, wavePlaceFields } from '../feeds/waveFeed.js';

const count = between({ min: 0, max: INTEGER_MAX });
const volumeFields = { percent: between({ min: 0, max: 100 }), muted: boolean };
const action = (fields, optional) =>
  object({ revision: count, ...fields }, optional);
const oneOrNone = values => nullable(oneOf([...values, null]));

const listeningSchema = object({
  fromMs: number,
  spans: array(array(number, { minItems: 2, maxItems: 2 })),
});
const runId = {
  ...text(64),
  description:
    'With it, the server records each finish, under the id `runId/index`',
};

/**
 * All that the app wants, sent whole each time. A `load` begins a run of tracks, numbered from 0,
 * and `trackIds` are those from `fromIndex` on. `waveSessionIds` names the wave of each, if any.
 * Behind the last one the run `loops`, or goes on from its `feed`. `pauseInMs` is the sleep timer.
 */
export const commandSchema = object(
  {
    revision: count,
    fromIndex: count,
    trackIds: array(libraryId, { maxItems: CAST_TRACKS_MAX }),
  },
  {
    waveSessionIds: array(nullable(text(100)), { maxItems: CAST_TRACKS_MAX }),
    loops: boolean,
    feed: {
      ...object({}, { wave: waveFeedSchema, list: listFeedSchema }),
      maxProperties: 1,
    },
    normalization: oneOf(NORMALIZATIONS),
    load: action({ positionMs: count }, { runId, listening: listeningSchema }),
    seek: action({ index: count, positionMs: count }),
    sound: action({ wanted: boolean }),
    volume: action(volumeFields),
    pauseInMs: count,
  },
);

/** An app that takes up a cast has its own feed. */
export const wishSchema = {
  ...commandSchema,
  properties: omit(commandSchema.properties, 'feed'),
};

const addedSchema = {
  ...object({
    fromIndex: integer,
    items: array(
      object(
        { index: integer, track: trackSchema },
        { waveSessionId: string, round: integer, key: string },
      ),
    ),
    place: object({}, { ...wavePlaceFields, ...listPlaceFields }),
  }),
  description:
    "What the server has taken from the feed by itself, and the feed's place behind that",
};

export const reportSchema = object(
  {
    revision: integer,
    run: integer,
    state: oneOf(['loading', 'playing', 'paused']),
    plays: array(
      object(
        {
          index: integer,
          trackId: libraryId,
          positionMs: integer,
          outcome: oneOrNone(['ended', 'failed']),
        },
        { isRecorded: boolean },
      ),
    ),
    silentMs: integer,
    volume: nullable(object(volumeFields)),
    ending: oneOrNone(CAST_ENDINGS),
  },
  { added: addedSchema },
);
