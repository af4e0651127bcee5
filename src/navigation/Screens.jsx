import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Page } from '../components/ui/Page.jsx';
import { RenderFailure } from '../components/ui/RenderFailure.jsx';
import { useListener, useServices } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import WelcomeScreen from '../screens/account/WelcomeScreen.jsx';
import { useTheme } from '../theme/theme.js';
import { AppFrame } from './AppFrame.jsx';
import { TABS } from './destinations.js';
import {
  AUTH_SCREENS,
  PERSISTENT_SCREENS,
  LISTENER_SCREENS,
} from './screenList.js';
import { Sheets } from './Sheets.jsx';
import { useLinking } from './useLinking.js';
import { withVisitHistory } from './visitHistory.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
// From iOS 26 a swipe anywhere would go back, and take drags from the sliders and the cover.
const STACKED = { ...NO_HEADER, fullScreenGestureEnabled: false };
const IMMERSIVE = { animation: 'slide_from_bottom' };
const KEEP_PAGE_TITLE = { enabled: false };

const withVisits = stack => withVisitHistory(stack, LISTENER_SCREENS);
const withFrame = props => <AppFrame {...props} />;
const withGuard = ({ children }) => <ScreenGuard>{children}</ScreenGuard>;
// AppFrame draws the dock, so that it stays over pushed screens too.
const noTabBar = () => null;

const FailedPage = failure => (
  <Page>
    <RenderFailure {...failure} />
  </Page>
);

/** Keeps a screen's render errors from taking the app down. */
function ScreenGuard({ children }) {
  const queryClient = useQueryClient();
  // A bad answer is the likeliest cause, so trying again asks afresh.
  const forgetAnswers = () => queryClient.removeQueries({ type: 'inactive' });
  return (
    <ErrorBoundary FallbackComponent={FailedPage} onReset={forgetAnswers}>
      {children}
    </ErrorBoundary>
  );
}

/** The stack keeps the history, so a tab is opened through it: `navigate('Tabs', { screen })`. */
function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={noTabBar}
      screenOptions={NO_HEADER}
      screenLayout={withGuard}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const stackScreens = screens =>
  Object.entries(screens).map(([name, { component, immersive }]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={immersive ? IMMERSIVE : undefined}
    />
  ));

export function Screens() {
  const { sheets } = useServices();
  const sheetIsOpen = useStore(sheets.current, Boolean);
  const listener = useListener();
  const [latestKey, setLatestKey] = useState('nobody');
  if (listener && listener.key !== latestKey) {
    setLatestKey(listener.key);
  }
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      theme={theme}
      {...useLinking()}
      documentTitle={KEEP_PAGE_TITLE}
    >
      <View aria-hidden={sheetIsOpen} inert={sheetIsOpen} style={styles.fill}>
        <Stack.Navigator
          UNSTABLE_router={withVisits}
          screenOptions={STACKED}
          layout={withFrame}
          screenLayout={withGuard}
        >
          {/* A new key drops every open screen, so nothing outlives its sign-in. */}
          <Stack.Group navigationKey={listener?.key ?? 'nobody'}>
            {listener ? (
              <Stack.Screen name="Tabs" component={Tabs} />
            ) : (
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
            )}
            {listener && stackScreens(LISTENER_SCREENS)}
          </Stack.Group>
          {/* An invite or a reset link stays open when the old session turns out to be over. */}
          <Stack.Group navigationKey={latestKey}>
            {stackScreens(AUTH_SCREENS)}
          </Stack.Group>
          {stackScreens(PERSISTENT_SCREENS)}
        </Stack.Navigator>
      </View>
      <Sheets key={listener?.key} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
