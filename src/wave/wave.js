import {
  DEFAULT_WAVE_SETTINGS,
  WAVE_SETTING_VALUES,
} from '../../protocol/wave.js';
import { createStore } from '../storage/store.js';
import { carryOnWithWave } from './carryOn.js';
import { createDownloadFeels } from './downloadFeels.js';
import { createKeepOuts } from './keepOuts.js';
import { createLetIns } from './letIns.js';
import { createOfflineBounds } from './offlineBounds.js';
import { createOfflineWave } from './offlineWave.js';
import { watchPlayingWave } from './playingWave.js';
import { createSavedWaves } from './savedWaves.js';
import {
  isPlaylistGone,
  markWaveStarted,
  requestWave,
  topicsOfWave,
} from './waveApi.js';
import { createWaveFeed, newFeedState, serverBatch } from './waveFeed.js';

const PREPARED_KEY = ['listening', 'prepared-wave'];
const PREPARED_FRESH_MS = 60 * 60 * 1000;

const isValid = settings =>
  Object.entries(WAVE_SETTING_VALUES).every(([name, values]) =>
    values.includes(settings[name]),
  );

/** The listener's wave: its settings, and the ways to start and steer it. */
export function createWave({
  platform,
  api,
  queryClient,
  storage,
  tables,
  reachability,
  changes,
  outbox,
  marks,
  moodCorrections,
  downloads,
  player,
  toasts,
  signal,
}) {
  const settings = storage.store('wave-settings', {
    version: 1,
    initial: DEFAULT_WAVE_SETTINGS,
    isValid,
  });
  const starting = createStore(false);
  const saved = createSavedWaves({ api, queryClient, storage, toasts });
  const letIns = createLetIns({ api, storage, changes });
  const withinBounds = createOfflineBounds({
    platform,
    api,
    storage,
    changes,
    marks,
    downloads,
    player,
    settings,
    saved,
    letIns,
    signal,
  });
  const keepOuts = createKeepOuts({
    platform,
    api,
    queryClient,
    tables,
    outbox,
    changes,
    marks,
    moodCorrections,
    toasts,
  });
  const offlineWave = createOfflineWave({
    platform,
    storage,
    downloads,
    player,
    keepOuts,
    withinBounds,
    feels: createDownloadFeels({
      platform,
      api,
      tables,
      changes,
      downloads,
      signal,
    }),
  });
  const { fallback } = downloads;
  const feed = createWaveFeed({ api, outbox, fallback, offlineWave, keepOuts });
  player.registerFeed('wave', feed);
  watchPlayingWave({
    player,
    outbox,
    changes,
    fallback,
    keepOuts,
    letIns,
    toasts,
  });
  carryOnWithWave({ player });
  player.on('played', () =>
    queryClient.invalidateQueries({ queryKey: PREPARED_KEY }),
  );

  /** A first batch and its first sound, fetched before the button is pressed. */
  const preparedQuery = chosen => ({
    queryKey: [...PREPARED_KEY, chosen],
    async queryFn() {
      await outbox.flush();
      const answer = await requestWave(api, {
        settings: chosen,
        prepared: true,
      });
      answer.tracks.slice(0, 1).forEach(track => player.prepare(track));
      return answer;
    },
    staleTime: ({ state }) =>
      state.data?.tracks.length > 0 ? PREPARED_FRESH_MS : 0,
    gcTime: 0,
    meta: { changesWith: topicsOfWave(chosen) },
  });

  async function takePrepared(state) {
    reachability.expectAnswer();
    const answer = await queryClient.fetchQuery(preparedQuery(state.settings));
    queryClient.invalidateQueries({
      queryKey: PREPARED_KEY,
      refetchType: 'none',
    });
    // If this is lost, the wave's next request tells the server the same.
    markWaveStarted(api, answer.id).catch(() => {});
    return serverBatch(state, answer);
  }

  async function firstBatch(state) {
    if (state.seed) {
      await outbox.flush();
      const { seedKeptOut, ...answer } = await requestWave(api, state);
      return { ...serverBatch(state, answer), seedKeptOut };
    }
    const batch = await fallback.unlessActive(() => takePrepared(state));
    return batch ?? feed.drawOffline(state);
  }

  function sayWhyNot({ settings: { rules } }, error) {
    const online = reachability.online.get();
    if (rules && isPlaylistGone(error)) {
      toasts.show({ text: 'wave:from.playlistGone' });
    } else if (error) {
      toasts.showFailure(error);
    } else {
      toasts.show({
        text: `wave:${rules ? 'from.' : ''}${online ? 'nothing' : 'nothingOffline'}`,
      });
    }
  }

  /** Says which `entry` keeps a seed out. Without one, its rating does. */
  function offerToLetIn(seed, entry, began) {
    async function letIn() {
      await wave.letBackIn(entry);
      await wave.startFrom(seed);
    }
    toasts.show(
      entry
        ? {
            text: `wave:keptOut.${began ? 'seed' : 'done'}`,
            values: { name: entry.name },
            verb: 'wave:keptOut.letIn',
            undo: letIn,
          }
        : { text: 'wave:keptOut.seedOneStar', values: { name: seed.name } },
    );
  }

  /** Resolves with whether the wave began. If not, other music came first or a toast says why. */
  async function begin(newState) {
    const isWanted = player.expectMusic();
    starting.set(true);
    const batch = await firstBatch(newState).catch(error =>
      sayWhyNot(newState, error),
    );
    starting.set(false);
    if (!batch || !isWanted()) {
      return false;
    }
    const { tracks, state, context, itemFields } = batch;
    const began = tracks.length > 0;
    if (began) {
      const waveFeed = { kind: 'wave', state };
      player.playTracks(tracks, { context, itemFields, feed: waveFeed });
    } else {
      sayWhyNot(state);
    }
    if (batch.seedKeptOut) {
      offerToLetIn(state.seed, batch.seedKeptOut.by, began);
    }
    return began;
  }

  const wave = {
    ...keepOuts.actions,
    feed,
    settings,
    saved,
    starting,
    preparedQuery,
    /** `once` holds settings for this wave alone, such as a spoken mood. */
    start: once => begin(newFeedState({ ...settings.get(), ...once })),
    /** A wave of its own, such as a saved one. `chosen` may hold `rules`, and a `name` or a `rulesName` to show. */
    startWith: chosen =>
      begin(newFeedState({ ...DEFAULT_WAVE_SETTINGS, ...chosen })),
    /** `seed` is `{ kind, id, name }`. It sets the tone, so the saved settings stand aside. */
    startFrom: seed => begin(newFeedState(DEFAULT_WAVE_SETTINGS, seed)),
  };
  return wave;
}
