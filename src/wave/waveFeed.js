import pick from 'lodash/pick.js';
import { DROPPED_TRACKS_MAX, WAVE_BATCH_SIZE } from '../../protocol/wave.js';
import { fetchNextBatch, requestWave } from './waveApi.js';
import { waveContext } from './waveLabels.js';

const trackIdsOf = items => items.map(item => item.track.id);

/** A wave that has handed out nothing yet. The player saves this with its queue. */
export const newFeedState = (settings, seed = null) => ({
  settings,
  seed,
  waveId: null,
  cursor: null,
  offline: false,
  // Taken out of the queue unheard, and not yet given back to the server.
  droppedIds: [],
  // By track id, the settings that had to give way for it.
  widened: {},
});

/** The server knows the settings of its own waves. Offline, each play has to say what follows from them. */
const offlineFields = ({ mood, activity }) => ({
  eventFields: {
    skip: { mood },
    finish: { mood, teaches: activity !== 'sleep' },
  },
});

function batchOf(tracks, state) {
  const itemFields = state.offline
    ? offlineFields(state.settings)
    : { waveSessionId: state.waveId };
  return { tracks, state, itemFields, context: waveContext(state) };
}

/** The server's answer as a batch for the player. */
export function serverBatch(state, answer, queued = []) {
  const { id = state.waveId, tracks, nextCursor, widened } = answer;
  const widenedNow = tracks
    .map((track, place) => [track.id, widened[place]])
    .filter(([, names]) => names.length > 0);
  return batchOf(tracks, {
    ...state,
    waveId: id,
    cursor: nextCursor,
    isDry: tracks.length === 0,
    offline: false,
    droppedIds: [],
    widened: {
      ...pick(state.widened, trackIdsOf(queued)),
      ...Object.fromEntries(widenedNow),
    },
  });
}

function withDropped(state, replacing) {
  const fromServer = replacing.filter(
    item => item.waveSessionId === state.waveId,
  );
  const droppedIds = [...state.droppedIds, ...trackIdsOf(fromServer)];
  return { ...state, droppedIds: droppedIds.slice(-DROPPED_TRACKS_MAX) };
}

/** Supplies the player from the server, or from the downloads while it is out of reach. */
export function createWaveFeed({
  api,
  outbox,
  fallback,
  offlineWave,
  keepOuts,
}) {
  async function askServer(state, signal) {
    // The picks should answer what the listener has just done.
    await outbox.flush();
    if (!state.waveId) {
      return requestWave(api, state, signal);
    }
    return fetchNextBatch(api, state, signal).catch(error => {
      if (error.status !== 404) {
        throw error;
      }
      // The server forgets waves that lay unused; a new one carries on.
      return requestWave(api, { settings: state.settings }, signal);
    });
  }

  async function drawOffline(state, { replacing = [], queued = [] } = {}) {
    const tracks = await offlineWave.draw(state, {
      count: WAVE_BATCH_SIZE,
      recent: queued
        .filter(item => !replacing.includes(item))
        .map(item => item.track),
    });
    return batchOf(
      tracks,
      tracks.length > 0
        ? { ...withDropped(state, replacing), offline: true, isDry: false }
        : state,
    );
  }

  async function more(state, { signal, replacing = [], queued = [] } = {}) {
    const answer = await fallback.unlessActive(() =>
      askServer(withDropped(state, replacing), signal),
    );
    if (!answer) {
      return drawOffline(state, { replacing, queued });
    }
    const batch = serverBatch(state, answer, queued);
    // The server may not have heard yet what was kept out here.
    const tracks = batch.tracks.filter(
      track => !keepOuts.rulesOut(track, state),
    );
    return { ...batch, tracks };
  }

  return { more, drawOffline, takeBack: withDropped };
}
