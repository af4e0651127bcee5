import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Icon } from '../../components/ui/Icon.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

export function SecretCard({ app: { name, secret }, copyButton, onDone }) {
  const styles = useStyles();
  const { t } = useTranslation('otherApps');
  const copy = copyButton('secret', secret);
  return (
    <Card tinted>
      <View style={styles.head}>
        <Icon glyph={KeyRound} size={17} tone="accent" />
        <Heading level={2} variant="row" style={styles.title}>
          {t('secretFor', { name })}
        </Heading>
        <Text variant="label" tone="accent">
          {t('shownOnce')}
        </Text>
      </View>
      <View style={styles.box}>
        <Text selectable variant="sheet" style={styles.secret}>
          {secret}
        </Text>
      </View>
      <Text variant="caption">{t('paste')}</Text>
      <View style={styles.buttons}>
        <Button compact title={copy.label} style={styles.copy} {...copy} />
        <Button
          compact
          kind="quiet"
          title={t('done')}
          onPress={onDone}
          style={styles.done}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  box: {
    paddingVertical: 14,
    paddingHorizontal: 6,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  secret: { textAlign: 'center', letterSpacing: 0.3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  copy: { flexGrow: 3, flexBasis: 160 },
  done: { flexGrow: 1 },
}));
