import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline, useListener } from '../../hooks/useServices.js';
import { Button } from '../ui/Button.jsx';
import { LoadingRows } from '../ui/Loading.jsx';
import { Notice } from '../ui/Notice.jsx';

const TRYING_MS = 2000;

/** Stands in for the devices while the socket is down. It tries to connect before it says so. */
export function NotConnected() {
  const { t } = useTranslation('devices');
  const { platform, messages, reachability } = useListener();
  const online = useOnline();
  const [isTrying, setTrying] = useState(true);
  useEffect(() => {
    if (!isTrying) {
      return undefined;
    }
    reachability.check().then(messages.retry);
    return platform.clock.after(TRYING_MS, () => setTrying(false));
  }, [isTrying, messages, platform, reachability]);

  return isTrying ? (
    <LoadingRows count={2} />
  ) : (
    <Notice
      icon={Unplug}
      title={t('noLink.title')}
      caption={t(online ? 'noLink.online' : 'noLink.offline')}
    >
      <Button
        compact
        kind="quiet"
        title={t('common:retry')}
        onPress={() => setTrying(true)}
      />
    </Notice>
  );
}
