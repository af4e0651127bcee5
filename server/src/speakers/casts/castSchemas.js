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
} from '../../http/schemas.js';

const count = between({ min: 0, max: 2 ** 31 - 1 });
const volumeFields = { percent: between({ min: 0, max: 100 }), muted: boolean };
const action = fields => object({ revision: count, ...fields });
const oneOrNone = values => nullable(oneOf([...values, null]));

/**
 * All that the app wants, sent whole each time. A `load` begins a run of tracks, numbered
 * from 0, and `trackIds` are those from `fromIndex` on. `pauseInMs` is the sleep timer.
 */
export const commandSchema = object(
  {
    revision: count,
    fromIndex: count,
    trackIds: array(libraryId, { maxItems: CAST_TRACKS_MAX }),
  },
  {
    load: action({ positionMs: count }),
    seek: action({ index: count, positionMs: count }),
    sound: action({ wanted: boolean }),
    volume: action(volumeFields),
    pauseInMs: count,
  },
);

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
