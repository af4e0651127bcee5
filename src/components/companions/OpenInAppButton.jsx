import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../ui/Button.jsx';

const HANDHELD = ['phone', 'tablet'];

/** In a phone's browser, hands an invite's or a party's code on to the app. */
export function OpenInAppButton({ place, code }) {
  const { t } = useTranslation('companions');
  const { ownServerUrl, device } = useServices().platform;
  if (!code || !ownServerUrl || !HANDHELD.includes(device.kind)) {
    return null;
  }
  const [safeCode, server] = [code, ownServerUrl].map(encodeURIComponent);
  const link = `woodnote://${place}/${safeCode}?server=${server}`;
  return (
    <Button
      compact
      kind="link"
      title={t('openInApp')}
      onPress={() => Linking.openURL(link, '_self')}
    />
  );
}
