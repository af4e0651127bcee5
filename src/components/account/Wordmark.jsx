import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { GUTTER } from '../../theme/metrics.js';
import { BRAND } from '../../theme/palettes.js';
import { Heading, Text } from '../ui/Text.jsx';

export function Wordmark() {
  const { t } = useTranslation('account');
  const { wide } = useLayout();
  return (
    <View style={[styles.wordmark, !wide && styles.phoneWordmark]}>
      <Heading
        variant="display"
        tone={BRAND.cream}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {t('common:appName')}
      </Heading>
      <Text tone={BRAND.cream} style={styles.tagline}>
        {t('welcome.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { gap: 10 },
  phoneWordmark: { paddingHorizontal: GUTTER, paddingTop: 110 },
  name: { fontSize: 52, lineHeight: 58 },
  tagline: { fontSize: 19, lineHeight: 26 },
});
