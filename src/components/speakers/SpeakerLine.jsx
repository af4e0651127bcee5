import Speaker from 'lucide-react-native/icons/speaker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useSpeaker } from './useSpeaker.js';

/** Says why this device is silent. */
export function SpeakerLine() {
  const { t } = useTranslation('speakers');
  const speaker = useSpeaker();
  return (
    speaker && (
      <View style={styles.line}>
        <Icon glyph={Speaker} size={14} tone="accent" />
        <Text variant="caption" tone="accent" lines={1} style={styles.name}>
          {t('playingOn', speaker)}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  name: { flexShrink: 1 },
});
