import { parseJson } from '../../../storage/parseJson.js';
import { createStore } from '../../../storage/store.js';

export const keyValue = {
  get: key => localStorage.getItem(key),
  set: (key, text) => localStorage.setItem(key, text),
  remove: key => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  onOutsideChange: handler =>
    window.addEventListener('storage', ({ key }) => key && handler(key)),
};

const secretKey = name => `woodnote-secret/${name}`;

/** A browser has no keystore; the content security policy keeps other scripts out. */
export const secrets = {
  get: async name => keyValue.get(secretKey(name)),
  set: async (name, text) => keyValue.set(secretKey(name), text),
  remove: async name => keyValue.remove(secretKey(name)),
};

/** A store of this tab alone, which outlasts a reload. */
export function keptOnReload(name) {
  const key = `woodnote/${name}`;
  const store = createStore(parseJson(sessionStorage.getItem(key)));
  store.subscribe(value => sessionStorage.setItem(key, JSON.stringify(value)));
  return store;
}
