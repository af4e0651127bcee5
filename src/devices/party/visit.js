import { openMessages } from '../../account/messages.js';
import { createReachability } from '../../account/reachability.js';
import { isUnreachable } from '../../api/ApiError.js';
import { createApiClient } from '../../api/client.js';
import { createMediaUrls } from '../../api/mediaUrls.js';
import { createQueryClient } from '../../api/queryClient.js';
import { createSocketChannel } from '../../api/socketChannel.js';
import { toastsUntil } from '../../shell/toasts.js';
import { createStore } from '../../storage/store.js';
import { createPartyState } from './partyState.js';
import { takePart } from './takingPart.js';

const NO_SAVED_COVERS = {
  subscribe: () => () => {},
  urlOf: () => undefined,
  colourOf: () => undefined,
};

/**
 * What lives for one visitor's pass: as much of a listener's services as a party's screens use.
 * It has a client and a socket of its own, so a sign-in on the same device goes on untouched.
 */
export function openVisit(device, { token, ...granted }, onEnded) {
  const { platform } = device;
  const serverUrl = platform.ownServerUrl;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const toasts = toastsUntil(signal, device.toasts);
  const session = createStore(granted);
  const reachability = createReachability({
    platform,
    probe: () => party.refresh(),
    signal,
  });
  const end = () => signal.aborted || onEnded();
  const onOutcome = error =>
    error?.status === 401 && !isUnreachable(error)
      ? end()
      : reachability.noteOutcome(error);
  const api = {
    ...createApiClient({ platform, serverUrl, token, onOutcome }),
    ...createMediaUrls(serverUrl, session),
  };
  const messages = openMessages({
    platform: { ...platform, push: createSocketChannel(platform) },
    serverUrl,
    token,
    reachability,
    signal,
  });
  const { online } = reachability;
  const party = takePart({
    party: createPartyState({ platform, api, messages, online, signal }),
    toasts,
  });
  party.state.subscribe(now => now || end());
  const queryClient = createQueryClient();
  online.subscribe(isOnline => isOnline && queryClient.invalidateQueries());

  return {
    ...device,
    token,
    close: () => lifetime.abort(),
    user: granted.user,
    session,
    api,
    queryClient,
    reachability,
    refreshAll: party.refresh,
    downloads: { covers: NO_SAVED_COVERS },
    toasts,
    party,
  };
}
