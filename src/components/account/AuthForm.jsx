import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { GUTTER } from '../../theme/metrics.js';
import { BRAND } from '../../theme/palettes.js';
import { IconButton } from '../ui/IconButton.jsx';
import { Heading, Text } from '../ui/Text.jsx';
import { AuthLayout } from './AuthLayout.jsx';
import { Wordmark } from './Wordmark.jsx';

/** An AuthLayout whose card holds a form, with a way back. */
export function AuthForm({ leadIn, title, children }) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const compactName = (
    <Heading variant="section" tone={BRAND.cream} style={styles.compactName}>
      {t('appName')}
    </Heading>
  );
  return (
    <AuthLayout header={wide ? <Wordmark /> : compactName}>
      <View style={styles.formHead}>
        <IconButton
          icon={ChevronLeft}
          label={t('back')}
          onPress={useGoBack()}
          style={styles.back}
        />
        <View style={styles.formTitle}>
          <Text variant="caption" tone="secondary" lines={2}>
            {leadIn}
          </Text>
          <Heading level={2} variant="form">
            {title}
          </Heading>
        </View>
      </View>
      {children}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  compactName: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
  formHead: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  back: { marginLeft: -14 },
  formTitle: { flex: 1 },
});
