import { createStore } from '../storage/store.js';

const isServer = ({ id, url, name }) =>
  [id, url, name].every(field => typeof field === 'string');

const SERVERS = {
  version: 1,
  initial: { list: [], activeId: null },
  isValid: ({ list }) => list.every(isServer),
};
const SESSION = {
  version: 1,
  initial: null,
  isValid: ({ user }) =>
    typeof user.id === 'string' && typeof user.username === 'string',
};

/** The servers that this device knows, and its sign-in to each. Tokens go to the platform's secrets. */
export function createSavedServers({ secrets, storage }) {
  const store = storage.store('servers', SERVERS);
  // Sign-ins that the keystore would not take, which last until the app ends.
  const unsaved = new Map();
  const sessionOf = serverId =>
    storage.scope(serverId).store('session', SESSION);
  const find = serverId => store.get().list.find(({ id }) => id === serverId);
  const others = serverId =>
    store.get().list.filter(({ id }) => id !== serverId);

  function update(fields) {
    const { list } = store.get();
    store.merge({
      list: find(fields.id)
        ? list.map(server =>
            server.id === fields.id ? { ...server, ...fields } : server,
          )
        : [...list, fields],
    });
  }

  async function forgetSignIn(serverId) {
    unsaved.delete(serverId);
    sessionOf(serverId).set(null);
    // A token that stays behind is never used without its session.
    await secrets.remove(serverId).catch(() => undefined);
  }

  return {
    store,
    find,
    update,
    forgetSignIn,
    activate: activeId => store.merge({ activeId }),
    signedInUser: serverId =>
      (unsaved.get(serverId)?.session ?? sessionOf(serverId)).get()?.user,
    /** Calls `handler` once another tab has changed the servers or a sign-in. */
    onOutsideChange: handler =>
      storage.onOutsideChange(name => {
        if (name === 'servers' || name.endsWith('/session')) {
          store.reload();
          handler();
        }
      }),
    /** Resolves with whether the sign-in will outlast the app. */
    async saveSignIn(server, { token, ...session }) {
      try {
        // The address is kept with the token, which may go nowhere else.
        await secrets.set(server.id, `${server.url} ${token}`);
        sessionOf(server.id).set(session);
      } catch {
        unsaved.set(server.id, { token, session: createStore(session) });
      }
      update(server);
      return !unsaved.has(server.id);
    },
    /** `{ token, session }`, where `session` is a store; or null. */
    async loadSignIn(serverId) {
      if (unsaved.has(serverId)) {
        return unsaved.get(serverId);
      }
      const secret = await secrets.get(serverId).catch(() => null);
      const [url, token] = secret?.split(' ') ?? [];
      const session = sessionOf(serverId);
      return token && session.get() && url === find(serverId)?.url
        ? { token, session }
        : null;
    },
    async remove(serverId) {
      await forgetSignIn(serverId);
      storage.scope(serverId).clear();
      const list = others(serverId);
      const { activeId } = store.get();
      store.set({
        list,
        activeId: activeId === serverId ? (list[0]?.id ?? null) : activeId,
      });
    },
  };
}
