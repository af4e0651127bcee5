import { byWaveName } from '../../protocol/savedWaves.js';
import { deleteSavedWave, fetchSavedWaves, putSavedWave } from './waveApi.js';

const SAVED_LIST = {
  version: 1,
  initial: [],
  isValid: waves =>
    waves.every(({ id, name, settings }) => id && name && settings),
};

/** The settings that play a saved wave under its name. */
export const settingsOfSaved = ({ name, settings }) => ({ ...settings, name });

/** Waves saved by name, each `{ id, name, settings }`. The `list` stays on the device, so they play offline too. */
export function createSavedWaves({ api, queryClient, storage, toasts }) {
  const list = storage.store('saved-waves', SAVED_LIST);

  /** Keeps the list current for as long as it is watched. */
  const query = {
    queryKey: ['saved-waves'],
    async queryFn({ signal }) {
      list.set(await fetchSavedWaves(api, signal));
      return list.get();
    },
    meta: { changesWith: ['savedWaves'] },
  };
  const refresh = () =>
    queryClient.invalidateQueries({ queryKey: query.queryKey });
  const without = ({ id }) => list.get().filter(each => each.id !== id);

  /** Makes or changes one. It rejects, so that a form can say why. */
  async function save(wave) {
    const saved = await putSavedWave(api, wave);
    list.set([...without(wave), saved].sort(byWaveName));
    refresh();
    return saved;
  }

  async function remove(wave) {
    await deleteSavedWave(api, wave);
    list.set(without(wave));
    refresh();
    toasts.show({
      text: 'wave:saved.deleted',
      values: { name: wave.name },
      undo: () => save(wave).catch(toasts.showFailure),
    });
  }

  return {
    list,
    query,
    /** The list as the server has it or, failing that, as last seen. */
    latest: () => queryClient.fetchQuery(query).then(list.get, list.get),
    save,
    remove: wave => remove(wave).catch(toasts.showFailure),
  };
}
