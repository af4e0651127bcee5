import memoize from 'lodash/memoize.js';
import { createApiClient } from '../api/client.js';
import { eraseSavedMusic } from '../downloads/folders.js';
import { createStore } from '../storage/store.js';
import * as auth from './accountApi.js';
import { findServer, identifyServer } from './findServer.js';
import { createSavedServers } from './savedServers.js';

/**
 * Which server is in use and who is signed in to it. `createListener` builds
 * everything that lives for one sign-in; nothing of it outlasts `close`.
 */
export function createAccount({ platform, storage, toasts, createListener }) {
  const servers = createSavedServers({ secrets: platform.secrets, storage });
  // Undefined until the saved sign-in is read; null when nobody is signed in.
  const listener = createStore(undefined);
  // The server that the person picked to sign in to.
  const chosenServer = createStore(null);
  // Set from the moment that a member's session runs out until someone is signed in again.
  const expiredServerId = createStore(null);
  listener.subscribe(current => current && expiredServerId.set(null));
  // One client for each address, so that it knows a retry when it sees one.
  const signedOutApi = memoize(serverUrl =>
    createApiClient({ platform, serverUrl }),
  );
  let openToken;

  async function openActiveServer() {
    const serverId = servers.store.get().activeId;
    const saved = serverId && (await servers.loadSignIn(serverId));
    if (saved && saved.token === openToken && !listener.get().signal.aborted) {
      return;
    }
    listener.get()?.close();
    listener.set(
      saved &&
        createListener({
          ...saved,
          serverId,
          servers,
          onExpired: () => expire(serverId, saved),
        }),
    );
    openToken = saved?.token;
  }
  // Tabs share what is saved, so they share one account.
  servers.onOutsideChange(openActiveServer);

  /** A guest cannot come back, so nothing of theirs is kept. A member's data waits for them. */
  async function endSignIn(serverId) {
    const user = servers.signedInUser(serverId);
    listener.get()?.close();
    if (user?.role === 'guest') {
      storage.scope(serverId).scope(user.id).clear();
      await eraseSavedMusic(platform, serverId, user.id);
    }
    await (servers.find(serverId)?.isDemo
      ? servers.remove(serverId)
      : servers.forgetSignIn(serverId));
  }

  async function expire(serverId, { token, session }) {
    const saved = await servers.loadSignIn(serverId);
    // Another tab may have signed in afresh; its token is not the one that failed.
    if (!saved || saved.token === token) {
      await endSignIn(serverId);
      // A guest has no password for Sign In, and stays on Welcome with its demo button.
      if (session.get().user.role === 'guest') {
        toasts.show({ text: 'account:demoEnded' });
      } else {
        expiredServerId.set(serverId);
        toasts.show({ text: 'account:sessionEnded' });
      }
    }
    await openActiveServer();
  }

  /** Best effort: a token that the server never hears about runs out by itself. */
  async function revokeToken(serverId) {
    const saved = await servers.loadSignIn(serverId);
    if (saved) {
      const api = createApiClient({
        platform,
        serverUrl: servers.find(serverId).url,
        token: saved.token,
      });
      auth.logOut(api).catch(() => undefined);
    }
  }

  async function signOutOf(serverId) {
    const { server, outbox, reachability } = listener.get() ?? {};
    if (server?.get().id === serverId && reachability.online.get()) {
      await outbox.flush();
    }
    await revokeToken(serverId);
    await endSignIn(serverId);
  }

  /** Signs in through any of the server's ways: `request(api, fields)` gives the new session. */
  async function signIn(url, request, fields) {
    const server = await identifyServer(platform, url);
    const granted = await request(signedOutApi(url), {
      device: platform.device,
      ...fields,
    });
    const isDemo =
      granted.user.role === 'guest' &&
      (servers.find(server.id)?.isDemo ?? true);
    await signOutOf(server.id);
    if (!(await servers.saveSignIn({ ...server, isDemo }, granted))) {
      toasts.show({ text: 'account:notRemembered' });
    }
    servers.activate(server.id);
    await openActiveServer();
    chosenServer.set(null);
  }

  return {
    servers: servers.store,
    signedInUser: servers.signedInUser,
    listener,
    chosenServer,
    expiredServerId,
    /** Resolves once `listener` is no longer undefined. */
    restored: openActiveServer().catch(error => {
      listener.set(null);
      toasts.showFailure(error);
    }),
    findServer: typed => findServer(platform, typed),
    signedOutApi,
    signIn,
    async signOut() {
      await signOutOf(listener.get().server.get().id);
      await openActiveServer();
    },
    /** Resolves with false, and changes nothing, where that server needs a sign-in first. */
    async switchServer(serverId) {
      if (!(await servers.loadSignIn(serverId))) {
        return false;
      }
      servers.activate(serverId);
      await openActiveServer();
      return true;
    },
    async removeServer(serverId) {
      const wasActive = servers.store.get().activeId === serverId;
      if (wasActive) {
        listener.get()?.close();
      }
      await revokeToken(serverId);
      await eraseSavedMusic(platform, serverId);
      await servers.remove(serverId);
      if (wasActive) {
        await openActiveServer();
      }
    },
  };
}
