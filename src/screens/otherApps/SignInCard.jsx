import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLoopback } from '../../account/serverAddress.js';
import { RowCard } from '../../components/ui/Card.jsx';
import { RowButton } from '../../components/ui/Row.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { FieldNote } from '../../components/ui/TextField.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { themedStyles } from '../../theme/theme.js';

/** The address and username that every other app asks for. */
export function SignInCard({ copyButton }) {
  const styles = useStyles();
  const { t } = useTranslation('otherApps');
  const { server, session } = useListener();
  const { url } = useStore(server);
  const { username } = useStore(session).user;
  const line = (what, label, text) => (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text selectable variant="row">
          {text}
        </Text>
      </View>
      <RowButton tone="accent" {...copyButton(what, text)} />
    </View>
  );
  return (
    <View style={styles.whole}>
      <RowCard>
        {line('address', t('address'), url)}
        <View style={styles.rule} />
        {line('username', t('account:username'), username)}
      </RowCard>
      <FieldNote hint={isLoopback(url) && t('loopback')} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  whole: { gap: 8 },
  line: { paddingVertical: 9, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  rule: { height: 1, backgroundColor: colors.hairline },
}));
