import { useNavigationContainerRef } from '@react-navigation/native';
import isMatch from 'lodash/isMatch.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useListener, useServices } from '../hooks/useServices.js';
import { createStore } from '../storage/store.js';
import { createLinking } from './linking.js';
import { takeScannedParty } from '../devices/party/scannedParty.js';
import { AUTH_SCREENS } from './screenList.js';

const whoIs = ({ server, user }) => ({
  serverUrl: server.get().url,
  account: `${server.get().id} ${user.id}`,
});
const withoutAuthScreens = ({ routes }) => ({
  routes: routes.filter(({ name }) => !(name in AUTH_SCREENS)),
});

/**
 * Props for the NavigationContainer. A link opened while signed out waits for the
 * sign-in, and so do the screens that were open when a session ran out.
 */
export function useLinking() {
  const { platform, account, storage } = useServices();
  const listener = useListener();
  const ref = useNavigationContainerRef();
  const lastSignedIn = useRef(null);
  const [waiting] = useState(
    () => platform.page?.keptOnReload('waiting-screens') ?? createStore(null),
  );

  useEffect(() => {
    if (!listener) {
      return undefined;
    }
    const { state, ...wanted } = waiting.get() ?? {};
    const party = takeScannedParty({ storage, platform }, listener);
    if (party) {
      ref.resetRoot(party);
    } else if (state && isMatch(whoIs(listener), wanted)) {
      ref.resetRoot(state);
    }
    waiting.set(null);
    return () => {
      if (account.expiredServerId.get() && lastSignedIn.current) {
        waiting.set({
          state: withoutAuthScreens(lastSignedIn.current),
          account: whoIs(listener).account,
        });
      }
    };
  }, [listener, account, ref, waiting, storage, platform]);

  return useMemo(() => {
    function onStateChange(state) {
      if (account.listener.get()) {
        lastSignedIn.current = state;
      }
    }
    const linking =
      platform.basePath === null
        ? undefined
        : createLinking(platform.basePath, {
            isSignedIn: account.listener.get,
            isTv: () => account.listener.get()?.session.get().sharedScreen,
            onOpened(state) {
              waiting.set(null);
              onStateChange(state);
            },
            // Its ids mean nothing on another server.
            onSignInNeeded: state =>
              waiting.set({ state, serverUrl: platform.ownServerUrl }),
          });
    return { ref, linking, onStateChange };
  }, [platform, account, ref, waiting]);
}
