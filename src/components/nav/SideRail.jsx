import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { BAR } from '../../theme/metrics.js';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { Text } from '../ui/Text.jsx';
import { RailItem } from './RailItem.jsx';

/** What the header and the dock become on a wide screen. A slim rail has no room for the `footer`. */
export function SideRail({ destinations, currentName, onOpen, footer }) {
  const { t } = useTranslation();
  const { fullRail } = useLayout();
  return (
    <FrostedPanel
      role="navigation"
      aria-label={t('mainMenu')}
      style={[styles.rail, fullRail && styles.full]}
    >
      <ScrollView
        contentContainerStyle={[styles.content, fullRail && styles.fullContent]}
      >
        {fullRail && (
          <Text variant="section" style={styles.name}>
            {t('appName')}
          </Text>
        )}
        {destinations.map(destination => (
          <RailItem
            key={destination.name}
            destination={destination}
            isCurrent={destination.name === currentName}
            onPress={() => onOpen(destination)}
          />
        ))}
        {fullRail && <View style={styles.footer}>{footer}</View>}
      </ScrollView>
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  rail: { zIndex: 1, width: 92, margin: BAR.inset, marginRight: 0 },
  full: { width: 224 },
  content: { flexGrow: 1, padding: 7, gap: 2 },
  fullContent: { padding: 12 },
  name: {
    fontSize: 24,
    paddingHorizontal: 13,
    paddingTop: 10,
    paddingBottom: 16,
  },
  footer: { marginTop: 'auto', padding: 12 },
});
