import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { BAR } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { RunningJob } from '../library/RunningJob.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { Text } from '../ui/Text.jsx';
import { DOWNLOADED, MAIN_LISTS, useWaysIn } from './places.js';
import { RailItem } from './RailItem.jsx';
import { RailPlaylists } from './RailPlaylists.jsx';

const itemsOf = (destinations, menu) =>
  destinations.map(destination => (
    <RailItem key={destination.name} destination={destination} menu={menu} />
  ));

function Sidebar({ top, foot, menu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <ScrollView contentContainerStyle={styles.fullContent}>
        <Text variant="section" style={styles.name}>
          {t('appName')}
        </Text>
        {itemsOf(top, menu)}
        <Text variant="label" tone="secondary" style={styles.group}>
          {t('places.Library')}
        </Text>
        {itemsOf([...MAIN_LISTS, ...useWaysIn(), DOWNLOADED], menu)}
        <RailPlaylists menu={menu} />
      </ScrollView>
      <View style={styles.foot}>
        <RunningJob style={styles.job} />
        {itemsOf(foot, menu)}
      </View>
    </>
  );
}

/**
 * What the header and the dock become on a wide screen: a `slim` list of destinations or, with more
 * room, a sidebar with the library's sections and the playlists between a `top` and a `foot`.
 */
export function SideRail({ destinations: { slim, top, foot }, menu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fullRail } = useLayout();
  return (
    <FrostedPanel
      role="navigation"
      aria-label={t('mainMenu')}
      style={[styles.rail, fullRail && styles.full]}
    >
      {fullRail ? (
        <Sidebar top={top} foot={foot} menu={menu} />
      ) : (
        <ScrollView contentContainerStyle={styles.slimContent}>
          {itemsOf(slim, menu)}
        </ScrollView>
      )}
    </FrostedPanel>
  );
}

const useStyles = themedStyles(colors => ({
  rail: { zIndex: 1, width: 92, margin: BAR.inset, marginRight: 0 },
  full: { width: 224 },
  slimContent: { padding: 7, gap: 2 },
  fullContent: { padding: 12 },
  name: {
    fontSize: 24,
    paddingHorizontal: 13,
    paddingTop: 8,
    paddingBottom: 14,
  },
  group: { paddingHorizontal: 14, paddingTop: 19, paddingBottom: 8 },
  foot: {
    marginHorizontal: 12,
    paddingTop: 6,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  job: { padding: 12 },
}));
