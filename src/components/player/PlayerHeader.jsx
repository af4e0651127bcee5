import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClose } from '../../hooks/useGoBack.js';
import { useKeys } from '../../hooks/useKeys.js';
import { BAR, TOUCH_SIZE } from '../../theme/metrics.js';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';

export function CloseButton({ style }) {
  const { t } = useTranslation();
  const close = useClose();
  useKeys({ Escape: close });
  return (
    <IconButton
      icon={ChevronDown}
      label={t('close')}
      onPress={close}
      style={style}
    />
  );
}

/** The top of a screen that slides up: Close, a small `label` over a `title`, and one `action`. */
export function PlayerHeader({ label, title, action }) {
  return (
    <View style={styles.header}>
      <CloseButton />
      <View style={styles.words}>
        <Text variant="label" tone="secondary" lines={1} style={styles.centred}>
          {label}
        </Text>
        {title ? (
          <Text variant="row" lines={1} style={styles.centred}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: BAR.topGap,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  words: { flex: 1 },
  centred: { textAlign: 'center' },
  action: { minWidth: TOUCH_SIZE, flexDirection: 'row', gap: 2 },
});
