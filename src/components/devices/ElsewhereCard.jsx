import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { DEVICE_ICONS } from '../account/deviceIcons.js';
import { useParty, usePartyName } from '../party/useParty.js';
import { RowCard } from '../ui/Card.jsx';
import { Row } from '../ui/Row.jsx';
import { DeviceTrack } from './DeviceTrack.jsx';
import { PlayHereButton } from './PlayHereButton.jsx';
import {
  useDeviceToBringFrom,
  useRemoteDevice,
  useRemotePlace,
} from './useRemoteDevice.js';

/** On Home: the music that is playing in another room, or will, and the party that the listener is at. */
export function ElsewhereCard() {
  const { t } = useTranslation('devices');
  const { sheets } = useListener();
  const open = useOpenScreen();
  const party = useParty();
  const partyName = usePartyName();
  const device = useRemoteDevice();
  const place = useRemotePlace();
  const source = useDeviceToBringFrom();
  const track = usePlayerState(state => source && state.current?.track);
  const isWaiting = usePlayerState(state => device !== null && !state.current);
  if (!party && !track && !isWaiting) {
    return null;
  }
  return (
    <RowCard>
      {track && (
        <DeviceTrack
          track={track}
          caption={place}
          action={<PlayHereButton device={device} />}
        />
      )}
      {isWaiting && (
        <Row
          chevron
          lines={2}
          icon={DEVICE_ICONS[device.kind]}
          title={t('remote.chosen', { name: device.name })}
          onPress={() => sheets.open('devices')}
        />
      )}
      {party && (
        <Row
          chevron
          lines={1}
          icon={PartyPopper}
          label={partyName}
          title={partyName}
          caption={t('party:waitingCount', { count: party.queue.length })}
          onPress={() => open('Party')}
        />
      )}
    </RowCard>
  );
}
