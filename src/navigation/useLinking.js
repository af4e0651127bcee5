import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useListener, useServices } from '../hooks/useServices.js';
import { createLinking } from './linking.js';
import { AUTH_SCREENS } from './screenList.js';

const accountOf = ({ server, user }) => `${server.get().id} ${user.id}`;
const withoutAuthScreens = ({ routes }) => ({
  routes: routes.filter(({ name }) => !(name in AUTH_SCREENS)),
});

/**
 * Props for the NavigationContainer. A link opened while signed out waits for the
 * sign-in, and so do the screens that were open when a session ran out.
 */
export function useLinking() {
  const { platform, account } = useServices();
  const listener = useListener();
  const ref = useNavigationContainerRef();
  const lastSignedIn = useRef(null);
  const waiting = useRef(null);

  useEffect(() => {
    if (!listener) {
      return undefined;
    }
    if (waiting.current?.isFor(listener)) {
      ref.resetRoot(waiting.current.state);
    }
    waiting.current = null;
    return () => {
      if (account.expiredServerId.get() && lastSignedIn.current) {
        waiting.current = {
          state: withoutAuthScreens(lastSignedIn.current),
          isFor: next => accountOf(next) === accountOf(listener),
        };
      }
    };
  }, [listener, account, ref]);

  return useMemo(() => {
    function onStateChange(state) {
      if (account.listener.get()) {
        lastSignedIn.current = state;
      }
    }
    function onSignInNeeded(state) {
      // Its ids mean nothing on another server.
      const isFor = ({ server }) => server.get().url === platform.ownServerUrl;
      waiting.current = { state, isFor };
    }
    const linking =
      platform.basePath === null
        ? undefined
        : createLinking(platform.basePath, {
            isSignedIn: account.listener.get,
            onOpened: onStateChange,
            onSignInNeeded,
          });
    return { ref, linking, onStateChange };
  }, [platform, account, ref]);
}
