import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShown } from '../../hooks/useIsShown.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { Button } from '../ui/Button.jsx';

/** Brings another device's music here, and has its sound fetched ahead while it shows. `isNamed` says that the device's name stands beside it. */
export function PlayHereButton({ device, isNamed, onMoved, ...button }) {
  const { t } = useTranslation('devices');
  const { transfers } = useListener();
  const { name, address } = device;
  const awaited = useStore(transfers.awaited);
  const bring = async () => (await transfers.bringFrom(device)) && onMoved?.();
  const isShown = useIsShown();
  useEffect(
    () => (isShown && address ? transfers.hintFrom(address) : undefined),
    [isShown, transfers, address],
  );
  return (
    <Button
      compact
      kind="outlined"
      title={t('bring')}
      label={isNamed ? undefined : t('bringFrom', { name })}
      busy={awaited === address}
      disabled={!address}
      onPress={bring}
      {...button}
    />
  );
}
