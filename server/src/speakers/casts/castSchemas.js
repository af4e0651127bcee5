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
  object,
  oneOf,
  uuid,
} from '../../http/schemas.js';

const count = between({ min: 0, max: 2 ** 31 - 1 });
const volumeFields = { percent: between({ min: 0, max: 100 }), muted: boolean };
const command = fields => object({ revision: count, ...fields });
const oneOrNone = values => nullable(oneOf([...values, null]));

/**
 * All that the app wants, sent whole each time. A `load` begins a run of tracks, numbered
 * from 0, and `trackIds` are those from `fromIndex` on. `pauseInMs` is the sleep timer.
 */
export const wishSchema = object(
  {
    revision: count,
    fromIndex: count,
    trackIds: array(libraryId, { maxItems: CAST_TRACKS_MAX }),
  },
  {
    load: command({ positionMs: count }),
    seek: command({ index: count, positionMs: count }),
    sound: command({ wanted: boolean }),
    volume: command(volumeFields),
    pauseInMs: count,
  },
);

export const castSchema = object({ id: uuid, wish: wishSchema });

export const reportSchema = object({
  revision: integer,
  run: integer,
  state: oneOf(['loading', 'playing', 'paused']),
  plays: array(
    object({
      index: integer,
      trackId: libraryId,
      positionMs: integer,
      outcome: oneOrNone(['ended', 'failed']),
    }),
  ),
  silentMs: integer,
  volume: nullable(object(volumeFields)),
  ending: oneOrNone(CAST_ENDINGS),
});
