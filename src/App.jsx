import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { AppState, View } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { createQueryClient } from './api/queryClient.js';
import { RenderFailure } from './components/ui/RenderFailure.jsx';
import {
  ListenerContext,
  ServicesContext,
  useServices,
} from './hooks/useServices.js';
import { useStore } from './hooks/useStore.js';
import { i18n } from './i18n/index.js';
import { Screens } from './navigation/Screens.jsx';
import { TapShield } from './overlays/host/TapShield.jsx';
import { ToastHost } from './overlays/host/ToastHost.jsx';
import { themedStyles } from './theme/theme.js';
import { Themed } from './theme/Themed.jsx';

// Queries stop polling while the app is out of sight, and catch up when it returns.
focusManager.setEventListener(setFocused => {
  const watch = AppState.addEventListener('change', state =>
    setFocused(state !== 'background'),
  );
  return () => watch.remove();
});

function Shell() {
  const styles = useStyles();
  const { account, language } = useServices();
  const hasWords = useStore(language.locale, Boolean);
  const listener = useStore(account.listener);
  const [signedOutQueries] = useState(createQueryClient);
  return (
    <View style={styles.ground}>
      {hasWords && listener !== undefined && (
        <ErrorBoundary FallbackComponent={RenderFailure}>
          <ListenerContext value={listener}>
            <QueryClientProvider
              client={listener?.queryClient ?? signedOutQueries}
            >
              <Screens />
              <ToastHost />
              <TapShield />
            </QueryClientProvider>
          </ListenerContext>
        </ErrorBoundary>
      )}
    </View>
  );
}

/** `services` comes from `createServices(platform)`, which an entry point calls outside React. */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed>
            <Shell />
          </Themed>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

const useStyles = themedStyles(colors => ({
  ground: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
