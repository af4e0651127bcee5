import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuthLayout } from '../../../components/account/AuthLayout.jsx';
import { Button } from '../../../components/ui/Button.jsx';
import { Spinner } from '../../../components/ui/Spinner.jsx';
import { Heading, Text } from '../../../components/ui/Text.jsx';
import { useServices } from '../../../hooks/useServices.js';
import { useStore } from '../../../hooks/useStore.js';
import { GUTTER } from '../../../theme/metrics.js';
import { BRAND } from '../../../theme/palettes.js';
import { CheckingLink } from '../../account/linkStates.jsx';

/** The error codes that asking again will not change. */
export const FINAL_REASONS = [
  'party_over',
  'visitors_closed',
  'removed_from_party',
];

/** The page of someone who is outside a party. Its children go on a card. */
export function JoinPage({ hostName, children }) {
  const { t } = useTranslation('party');
  const header = (
    <View style={styles.header}>
      <Text variant="label" tone={BRAND.cream}>
        {t('common:appName')}
      </Text>
      <Heading variant="display" tone={BRAND.cream} lines={3}>
        {hostName ? t('hostedBy', { name: hostName }) : t('link.title')}
      </Heading>
    </View>
  );
  return <AuthLayout header={header}>{children}</AuthLayout>;
}

export const CheckingParty = () => (
  <JoinPage>
    <CheckingLink />
  </JoinPage>
);

/** Says why there is no way in. Unless the `reason` is final, the page goes on by itself. */
export function CannotJoin({ hostName, reason }) {
  const { t } = useTranslation('party', { keyPrefix: 'joining' });
  const navigation = useNavigation();
  const hasSignIn = useStore(useServices().account.listener, Boolean);
  return (
    <JoinPage hostName={hostName}>
      <View role="status" style={styles.reason}>
        <View style={styles.words}>
          <Heading level={2} variant="section">
            {t(`${reason}.title`)}
          </Heading>
          <Text tone="secondary">
            {t(`${reason}.advice`, { name: hostName })}
          </Text>
        </View>
        {!FINAL_REASONS.includes(reason) && <Spinner />}
      </View>
      {hasSignIn && (
        <Button
          kind="quiet"
          title={t('ownMusic')}
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
      )}
    </JoinPage>
  );
}

const styles = StyleSheet.create({
  header: { padding: GUTTER, paddingTop: 48, gap: 6 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1, gap: 6 },
});
