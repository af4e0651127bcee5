import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLoopback } from '../../account/serverAddress.js';
import { Button } from '../../components/ui/Button.jsx';
import { QrCode } from '../../components/ui/QrCode.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { FailureNote, FieldNote } from '../../components/ui/TextField.jsx';
import { useListener } from '../../hooks/useServices.js';

/** A link on this server to hand to one person: as a QR code, as text, and by its `code` if it has one. */
export function SecretLinkSheet({ title, caption, code, path }) {
  const { t } = useTranslation('members');
  const { server, platform } = useListener();
  const link = server.get().url + path;
  const { way, passOn } = platform.sharing;
  const passing = useMutation({ mutationFn: () => passOn(link) });
  return (
    <>
      <SheetTitle title={title} caption={caption} />
      <View style={styles.middle}>
        <QrCode text={link} label={t('secret.picture')} size={208} />
        {code && (
          <Text selectable variant="section" style={styles.code}>
            {code}
          </Text>
        )}
        <Text selectable variant="caption" tone="secondary" style={styles.link}>
          {link}
        </Text>
      </View>
      <FieldNote hint={isLoopback(link) && t('secret.loopback')} />
      <FailureNote error={passing.error} />
      <Button
        title={t(
          way === 'copy' && passing.data ? 'secret.copied' : `secret.${way}`,
        )}
        onPress={() => passing.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: 10 },
  code: { letterSpacing: 1.5, textAlign: 'center' },
  link: { maxWidth: '100%', textAlign: 'center' },
});
