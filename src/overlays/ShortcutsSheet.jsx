import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { SwitchRow } from '../components/ui/SwitchRow.jsx';
import { Text } from '../components/ui/Text.jsx';
import { useServices } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import { SHORTCUTS } from '../playback/shortcuts.js';
import { RADIUS } from '../theme/metrics.js';
import { themedStyles } from '../theme/theme.js';

// Lists answer to these themselves, also with the shortcuts off.
const LIST_KEYS = [
  { name: 'selectAll', key: 'Ctrl+A' },
  { name: 'rowMenu', key: '.' },
];

export function ShortcutsSheet() {
  const styles = useStyles();
  const { t } = useTranslation('player', { keyPrefix: 'shortcuts' });
  const { soundSettings } = useServices();
  const areOn = useStore(soundSettings, settings => settings.shortcuts);
  return (
    <>
      <SheetTitle title={t('title')} />
      <View role="list" style={styles.list}>
        {[...SHORTCUTS, ...LIST_KEYS].map(({ name, key }) => (
          <View key={name} role="listitem" style={styles.shortcut}>
            <Text style={styles.name}>{t(name)}</Text>
            {key.split('+').map(part => (
              <Text key={part} variant="time" style={styles.key}>
                {part.length === 1 ? part : t(`keys.${part}`)}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <SwitchRow
        title={t('enabled')}
        value={areOn}
        onChange={shortcuts => soundSettings.merge({ shortcuts })}
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  list: { gap: 7 },
  shortcut: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1 },
  key: {
    minWidth: 28,
    paddingHorizontal: 8,
    paddingVertical: 4,
    textAlign: 'center',
    borderRadius: RADIUS.thumb,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
