import { parseJson } from './parseJson.js';
import { createStore } from './store.js';

/** Damaged data, or data from a newer app, counts as nothing saved. */
function upgrade(saved, { version, migrations = {}, isValid = () => true }) {
  try {
    let { value } = saved;
    for (let from = saved.version; from !== version; from += 1) {
      value = migrations[from](value);
    }
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** JSON over the platform's key-value storage, in nested scopes. */
export function openSavedData(keyValue, onWriteFailure, prefix = 'woodnote/') {
  const read = name => parseJson(keyValue.get(prefix + name));
  const remove = name => keyValue.remove(prefix + name);
  const names = () =>
    keyValue
      .keys()
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  /** False where the device has no room. */
  function write(name, value) {
    try {
      keyValue.set(prefix + name, JSON.stringify(value));
      return true;
    } catch (error) {
      onWriteFailure(error);
      return false;
    }
  }

  return {
    read,
    write,
    remove,
    names,
    clear: () => names().forEach(remove),
    /** Calls `handler` with each name that another tab writes or removes. */
    onOutsideChange: handler =>
      keyValue.onOutsideChange?.(
        key => key.startsWith(prefix) && handler(key.slice(prefix.length)),
      ),
    scope: name =>
      openSavedData(
        keyValue,
        onWriteFailure,
        `${prefix}${encodeURIComponent(name)}/`,
      ),
    /**
     * A store that saves each change. To change its shape, raise `version` and
     * add `migrations[oldVersion]`, which returns the next version's value.
     */
    store(name, { initial, ...format }) {
      const load = () => upgrade(read(name), format) ?? initial;
      let saved = load();
      const store = createStore(saved);
      store.subscribe(value => {
        if (value !== saved) {
          saved = value;
          write(name, { version: format.version, value });
        }
      });
      return {
        ...store,
        /** Takes up what another tab saved. Writing that back could undo the tab's next change. */
        reload() {
          saved = load();
          store.set(saved);
        },
      };
    },
  };
}
