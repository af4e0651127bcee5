import { openDB } from 'idb';

/** Returns a function that gives the connection to a database of one store, both called `name`. */
export function connectTo(name, storeOptions) {
  let connection = null;
  return () => {
    connection ??= openDB(`woodnote-${name}`, 1, {
      upgrade: database => database.createObjectStore(name, storeOptions),
      terminated() {
        connection = null;
      },
    });
    return connection;
  };
}
