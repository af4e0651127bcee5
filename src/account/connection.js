import once from 'lodash/once.js';
import { CHANGE_TOPICS } from '../../protocol/changes.js';
import { isUnreachable } from '../api/ApiError.js';
import { createApiClient } from '../api/client.js';
import { createMediaUrls } from '../api/mediaUrls.js';
import { createQueryClient } from '../api/queryClient.js';
import { refreshQueries } from '../api/refreshQueries.js';
import { createStore } from '../storage/store.js';
import { fetchSession } from './accountApi.js';
import { watchChanges } from './changes.js';
import { identifyServer } from './findServer.js';
import { openMessages } from './messages.js';
import { createReachability } from './reachability.js';

/** One sign-in's link to its server: the client, the cache of answers, and whether it can be reached. */
export function openConnection({ platform, signIn, signal }) {
  const { servers, serverId, token, session, onExpired } = signIn;
  const server = createStore(servers.find(serverId));
  const serverUrl = server.get().url;
  const queryClient = createQueryClient();
  const reachability = createReachability({ platform, probe: refresh, signal });
  const expire = once(onExpired);

  function onOutcome(error) {
    if (signal.aborted) {
      return;
    }
    // A proxy's or a Wi-Fi login page's 401 says nothing about the token.
    if (error?.status === 401 && !isUnreachable(error)) {
      expire();
    } else {
      reachability.noteOutcome(error);
    }
  }
  const api = {
    ...createApiClient({ platform, serverUrl, token, onOutcome }),
    ...createMediaUrls(serverUrl, session),
  };

  async function refresh() {
    const [current, identity] = await Promise.all([
      fetchSession(api),
      // Only the session's request counts towards `online`, so a failure waits for it.
      identifyServer(platform, serverUrl).catch(() => null),
    ]);
    if (!signal.aborted && identity?.id === serverId) {
      session.set(current);
      servers.update(identity);
      server.merge(identity);
    }
  }

  reachability.online.subscribe(
    online => online && queryClient.invalidateQueries(),
  );
  signal.addEventListener('abort', () => queryClient.clear());
  reachability.connect();

  const messages = openMessages({
    platform,
    serverUrl,
    token,
    reachability,
    signal,
  });
  const changes = watchChanges({
    clock: platform.clock,
    messages,
    online: reachability.online,
    signal,
  });
  changes.on(CHANGE_TOPICS, topics => refreshQueries(queryClient, topics));
  changes.on(['account'], refresh);

  /** For a pull on a list. Resolves once the screens are current. */
  async function refreshAll() {
    await refresh();
    messages.retry();
    changes.catchUp();
    await queryClient.refetchQueries(
      { type: 'active' },
      { cancelRefetch: false },
    );
  }

  return {
    server,
    session,
    api,
    queryClient,
    reachability,
    messages,
    changes,
    refreshAll,
  };
}
