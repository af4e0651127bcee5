import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShown } from '../../hooks/useIsShown.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { Button } from '../ui/Button.jsx';
import { Cover } from '../ui/Cover.jsx';
import { Row } from '../ui/Row.jsx';

/** The track that another device has, with the button that brings it here. */
export function PlayingThere({ device, caption, onMoved }) {
  const { t } = useTranslation('devices');
  const { transfers } = useListener();
  const awaited = useStore(transfers.awaited);
  const { title, artistName, artworkUrl, isParty } = device.playing;
  const bring = async () => (await transfers.bringFrom(device)) && onMoved?.();
  const isOffered = useIsShown() && !isParty;
  useEffect(
    () => (isOffered ? transfers.hintFrom(device.address) : undefined),
    [isOffered, transfers, device.address],
  );
  return (
    <Row
      lines={1}
      leading={<Cover artworkUrl={artworkUrl} name={title} size={38} />}
      title={title}
      caption={caption ?? artistName}
      action={
        !isParty && (
          <Button
            compact
            kind="outlined"
            title={t('bring')}
            label={t('bringFrom', { name: device.name })}
            busy={awaited === device.address}
            onPress={bring}
          />
        )
      }
    />
  );
}
