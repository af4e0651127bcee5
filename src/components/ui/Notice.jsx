import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText.js';
import { GUTTER, RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** Stands where there is nothing to show, and names the next step. Its children are buttons. */
export function Notice({ icon, title, caption, children, ...rest }) {
  const styles = useStyles();
  return (
    <View style={styles.notice} {...rest}>
      {icon && (
        <View style={styles.badge}>
          <Icon glyph={icon} size={26} tone="accent" />
        </View>
      )}
      <Text variant="block" style={styles.words}>
        {title}
      </Text>
      {caption && (
        <Text variant="caption" tone="secondary" style={styles.words}>
          {caption}
        </Text>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

export function FailureNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <Notice
      role="alert"
      icon={TriangleAlert}
      title={t('couldNotLoad')}
      caption={errorText(error)}
    >
      <Button
        compact
        kind="quiet"
        title={t('retry')}
        onPress={() => onRetry()}
      />
    </Notice>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 32,
    paddingHorizontal: GUTTER,
  },
  badge: {
    padding: 16,
    marginBottom: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.wash,
  },
  words: { maxWidth: 360, textAlign: 'center' },
  buttons: {
    marginTop: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
}));
