import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '../../components/account/deviceIcons.js';
import { DeviceTrack } from '../../components/devices/DeviceTrack.jsx';
import { PlayHereButton } from '../../components/devices/PlayHereButton.jsx';
import {
  useDeviceToBringFrom,
  useRemoteDevice,
  useRemotePlace,
} from '../../components/devices/useRemoteDevice.js';
import { useParty, usePartyName } from '../../components/party/useParty.js';
import { RowCard } from '../../components/ui/Card.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { useHeldStill } from './useHeldStill.js';

/** The music that is playing in another room, or will, and the party that the listener is at. */
export function ElsewhereCard({ isInUse }) {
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
  const due = [
    track && (
      <DeviceTrack
        key="device"
        track={track}
        caption={place}
        action={<PlayHereButton device={device} />}
      />
    ),
    isWaiting && (
      <Row
        key="device"
        chevron
        lines={2}
        icon={DEVICE_ICONS[device.kind]}
        title={t('remote.chosen', { name: device.name })}
        onPress={() => sheets.open('devices')}
      />
    ),
    party && (
      <Row
        key="party"
        chevron
        lines={1}
        icon={PartyPopper}
        label={partyName}
        title={partyName}
        caption={t('party:waitingCount', { count: party.queue.length })}
        onPress={() => open('Party')}
      />
    ),
  ].filter(Boolean);
  const rows = useHeldStill(due, row => row.key, isInUse);
  return rows.length > 0 && <RowCard>{rows}</RowCard>;
}
