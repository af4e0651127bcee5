import { DROPPED_TRACKS_MAX } from '../../../../protocol/wave.js';
import {
  array,
  libraryId,
  nullable,
  object,
  uuid,
} from '../../http/schemas.js';
import { heldSettingsFields, seedSchema } from '../../wave/waveSchemas.js';

export const wavePlaceFields = {
  waveId: nullable(uuid),
  cursor: nullable(libraryId),
  droppedIds: array(libraryId, { maxItems: DROPPED_TRACKS_MAX }),
};

export const waveFeedSchema = object(
  { settings: object({}, heldSettingsFields) },
  { seed: nullable(seedSchema), ...wavePlaceFields },
);

/** Returns the function that gives a wave's next tracks, and the `place` behind them. */
export function createWaveFeed({ waves }, caller) {
  const begin = async (settings, seed = null) =>
    waves.create(caller, {
      settings: await waves.accepted(caller, settings),
      seed,
      prepared: false,
    });

  // A wave that lay unused is forgotten, and a new one carries on.
  const carryOn = ({ settings, waveId, cursor, droppedIds = [] }) =>
    waves
      .next(caller, waveId, { cursor, droppedIds })
      .catch(error =>
        error.status === 404 ? begin(settings) : Promise.reject(error),
      );

  return async function more(state) {
    const batch = await (state.waveId
      ? carryOn(state)
      : begin(state.settings, state.seed));
    const waveId = batch.id ?? state.waveId;
    return {
      entries: batch.tracks.map(({ id }) => ({
        trackId: id,
        waveSessionId: waveId,
      })),
      place: { waveId, cursor: batch.nextCursor, droppedIds: [] },
    };
  };
}
