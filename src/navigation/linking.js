import { getStateFromPath } from '@react-navigation/native';
import findKey from 'lodash/findKey.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import { TABS } from './destinations.js';
import {
  AUTH_SCREENS,
  PERSISTENT_SCREENS,
  LISTENER_SCREENS,
} from './screenList.js';

const pathsOf = screens => mapValues(screens, 'path');

const needsSignIn = ({ name }) => name === 'Tabs' || name in LISTENER_SCREENS;

const WELCOME = { name: 'Welcome' };
const TV = { name: 'Tv' };

const TAB_PATHS = {
  Library:
    /^(artists|composers|folders|genres|history|labels|liked|listening|works)/,
  Settings: /^(settings|devices)/,
};

/** The tabs, open at the one that leads to the linked screen. */
function tabsBeneath({ routes }) {
  const path = LISTENER_SCREENS[routes[0].name]?.path ?? '';
  const name = findKey(TAB_PATHS, pattern => pattern.test(path)) ?? 'Home';
  return { name: 'Tabs', state: { routes: [{ name }] } };
}

/** A linked screen gets the first screen beneath it, for Back to lead to. */
const over = (first, state) =>
  state.routes[0].name === first.name
    ? state
    : { routes: [first, ...state.routes] };

/** A remote steers only the TV's own screens, so there every address but a way in leads to those. */
function onTv(state) {
  const name = state?.routes[0].name;
  return name === TV.name || name in AUTH_SCREENS
    ? over(TV, state)
    : { routes: [TV] };
}

/**
 * Keeps a browser's address and the screens in step. `onOpened` gets the screens
 * of a link, and `onSignInNeeded` those of one that needs a sign-in first.
 */
export function createLinking(
  basePath,
  { isSignedIn, isTv, onOpened, onSignInNeeded },
) {
  return {
    prefixes: [],
    config: {
      path: basePath.slice(1) || undefined,
      screens: {
        Tabs: { screens: pathsOf(keyBy(TABS, 'name')) },
        Welcome: 'welcome',
        ...pathsOf(AUTH_SCREENS),
        ...pathsOf(PERSISTENT_SCREENS),
        ...pathsOf(LISTENER_SCREENS),
      },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (isTv()) {
        return onTv(state);
      }
      if (!state) {
        return undefined;
      }
      const tabs = tabsBeneath(state);
      const [linked] = state.routes;
      const overTabs =
        linked.name === WELCOME.name ? { routes: [tabs] } : over(tabs, state);
      if (isSignedIn()) {
        onOpened(overTabs);
        return overTabs;
      }
      if (needsSignIn(linked)) {
        onSignInNeeded(overTabs);
        return { routes: [WELCOME] };
      }
      return over(WELCOME, state);
    },
  };
}
