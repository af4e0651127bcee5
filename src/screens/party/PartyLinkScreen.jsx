import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui/Text.jsx';
import { useListener, useServices } from '../../hooks/useServices.js';
import { rememberScannedParty } from '../../devices/party/scannedParty.js';
import ScannedCodeScreen from '../devices/ScannedCodeScreen.jsx';
import { useHasEnded } from './useHasEnded.js';
import { CheckingParty, CannotJoin } from './visit/JoinPage.jsx';

function SignedOut(screen) {
  const { t } = useTranslation('party');
  const services = useServices();
  const { code } = screen.route.params;
  const api = services.account.signedOutApi(services.platform.ownServerUrl);
  const { data: hasEnded, isLoading } = useHasEnded(api, code);
  const mayBeOn = !isLoading && !hasEnded;
  useEffect(() => {
    if (mayBeOn) {
      rememberScannedParty(services, code);
    }
  }, [mayBeOn, services, code]);

  if (!mayBeOn) {
    return hasEnded ? <CannotJoin reason="party_over" /> : <CheckingParty />;
  }
  return (
    <ScannedCodeScreen {...screen}>
      <Text tone="secondary">{t('join.membersOnly')}</Text>
    </ScannedCodeScreen>
  );
}

/** Where the TV's QR code leads while visitors are not let in. */
export default function PartyLinkScreen(screen) {
  return useListener() ? (
    <ScannedCodeScreen {...screen} />
  ) : (
    <SignedOut {...screen} />
  );
}
