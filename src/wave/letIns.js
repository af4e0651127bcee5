import { fetchLetIn } from './waveApi.js';

/** A store of the kinds that stay out by default and that the listener has let in, as last heard from the server. */
export function createLetIns({ api, storage, changes }) {
  const letIns = storage.store('wave-let-ins', {
    version: 1,
    initial: [],
    isValid: Array.isArray,
  });
  changes.on(['keepOuts'], async () => letIns.set(await fetchLetIn(api)));
  return letIns;
}
