import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RequestedScreen } from '../components/companions/RequestedScreen.jsx';
import { OfflineBanner } from '../components/downloads/OfflineBanner.jsx';
import {
  FloatingHeader,
  HeaderButton,
} from '../components/nav/FloatingHeader.jsx';
import { SideRail } from '../components/nav/SideRail.jsx';
import { TabDock } from '../components/nav/TabDock.jsx';
import { KeyboardShortcuts } from '../components/player/KeyboardShortcuts.jsx';
import { PageTint } from '../components/ui/PageTint.jsx';
import { useLayout } from '../hooks/useLayout.js';
import { useListener, useServices } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import { themedStyles } from '../theme/theme.js';
import { BrowserPageSync } from './BrowserPageSync.jsx';
import { RAIL, TABS } from './destinations.js';
import { OpenSideQueue, PlayerBar, SelectionBars } from './onRequest.jsx';
import { useMenu } from './useMenu.js';
import { LISTENER_SCREENS } from './screenList.js';
import { currentTab } from './visitHistory.js';

const EDGES = {
  none: [],
  phone: ['left', 'right'],
  wide: ['top', 'left', 'right', 'bottom'],
};

const showsBars = name =>
  name === 'Tabs' ||
  (name in LISTENER_SCREENS && !LISTENER_SCREENS[name].immersive);

// The Library has a header of its own.
const showsHeader = ({ routes }) =>
  routes.at(-1).name === 'Tabs' && currentTab(routes) !== 'Library';

function useBars(areShown) {
  const { wide, roomy } = useLayout();
  const size = wide ? 'wide' : 'phone';
  const bars = areShown ? size : 'none';
  // The selection's bars take the place of a phone's own.
  const isSelecting = useStore(useServices().selection.current, Boolean);
  return {
    bars,
    hasDock: bars === 'phone' && !isSelecting,
    hasSideQueue: bars === 'wide' && roomy,
  };
}

function TintBehindBars() {
  const styles = useStyles();
  const shown = useStore(useServices().pageTint);
  return (
    shown && (
      <View style={styles.behind}>
        <PageTint {...shown} />
      </View>
    )
  );
}

/** The bars around the screens. `children` keeps its place in the tree as they come and go. */
export function AppFrame({ state, navigation, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { companions, sheets } = useServices();
  const listener = useListener();
  const topName = state.routes.at(-1).name;
  const { bars, hasDock, hasSideQueue } = useBars(
    listener && showsBars(topName),
  );

  const screenKey = `${state.routes.at(-1).key} ${currentTab(state.routes)}`;

  const search = () => navigation.navigate('Search');
  const menu = useMenu(state, navigation);

  return (
    <SafeAreaView edges={EDGES[bars]} style={styles.ground}>
      {listener && <OfflineBanner underStatusBar={bars !== 'wide'} />}
      <View style={styles.columns}>
        {bars === 'wide' && <TintBehindBars />}
        {bars === 'wide' && <SideRail destinations={RAIL} menu={menu} />}
        {hasDock && showsHeader(state) && (
          <FloatingHeader>
            <HeaderButton icon={Search} label={t('search')} onPress={search} />
            <HeaderButton
              icon={MonitorSmartphone}
              label={t('devices:yours')}
              onPress={() => sheets.open('devices')}
            />
          </FloatingHeader>
        )}
        <View role="main" style={styles.screens}>
          {children}
          <SelectionBars screenKey={screenKey} overPlayer={bars === 'none'} />
        </View>
        {hasSideQueue && <OpenSideQueue />}
        {hasDock && <TabDock destinations={TABS} menu={menu} />}
      </View>
      {bars === 'wide' && <PlayerBar hasSideQueue={hasSideQueue} />}
      {listener && topName !== 'Tv' && (
        <KeyboardShortcuts hasSideQueue={hasSideQueue} />
      )}
      <BrowserPageSync screenKey={screenKey} />
      {companions && (
        <RequestedScreen
          requested={companions.requestedScreen}
          navigation={navigation}
        />
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { flex: 1, backgroundColor: colors.background },
  columns: { flex: 1, flexDirection: 'row' },
  behind: { position: 'absolute', inset: 0, overflow: 'hidden' },
  screens: { flex: 1 },
}));
