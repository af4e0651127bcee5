import { useQuery } from '@tanstack/react-query';
import partition from 'lodash/partition.js';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { reasonToStay } from '../../devices/transfer/transfers.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener, useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { DEVICE_ICONS } from '../account/deviceIcons.js';
import { Icon } from '../ui/Icon.jsx';
import { Row, RowButton } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { NotConnected } from './NotConnected.jsx';
import { PlayingThere } from './PlayingThere.jsx';

const LOOK_EVERY_MS = 5000;

/** The watch that is connected to this phone, if there is one. It needs no server. */
function WatchRow() {
  const { t } = useTranslation('companions');
  const { companions } = useServices();
  const { data: name } = useQuery({
    queryKey: ['watch'],
    queryFn: () => companions.findWatch(),
    enabled: Boolean(companions),
    staleTime: 0,
    refetchInterval: LOOK_EVERY_MS,
  });
  return name ? (
    <Row
      lines={2}
      icon={DEVICE_ICONS.watch}
      title={name}
      caption={t('watchRemote')}
    />
  ) : null;
}

function stateKey({ playing, isActive }) {
  if (!playing) {
    return 'idle';
  }
  const sounding = playing.isParty ? 'state.party' : 'state.playing';
  return isActive ? sounding : 'state.paused';
}

function DeviceRow({ device, ...row }) {
  const { t } = useTranslation('devices');
  const { sheets, session } = useListener();
  return (
    <Row
      lines={2}
      icon={DEVICE_ICONS[device.kind]}
      title={device.name}
      trailing={
        device.isActive && <Icon glyph={AudioLines} size={18} tone="accent" />
      }
      action={
        !session.get().sharedScreen && (
          <RowButton
            icon={Pencil}
            label={t('rename.of', { name: device.name })}
            onPress={() => sheets.open('deviceName', { device })}
          />
        )
      }
      {...row}
    />
  );
}

function OtherDevice({ device, canSend, onMoved }) {
  const { t } = useTranslation('devices');
  const { transfers } = useListener();
  const isAwaited = useStore(transfers.awaited) === device.address;
  const send = async () => (await transfers.sendTo(device)) && onMoved?.();
  useEffect(
    () => (canSend ? transfers.hintTo(device.address) : undefined),
    [canSend, transfers, device.address],
  );
  return (
    <>
      <Divider style={styles.divider} />
      <DeviceRow
        device={device}
        caption={
          isAwaited
            ? t('moving')
            : joinFacts(t(`kinds.${device.kind}`), t(stateKey(device)))
        }
        {...(canSend && {
          label: t('sendTo', { name: device.name }),
          'aria-busy': isAwaited,
          onPress: send,
        })}
      />
      {device.playing && <PlayingThere device={device} onMoved={onMoved} />}
    </>
  );
}

/** The listener's online devices. `onMoved` is called once the music has gone to one, or come from it. */
export function DeviceList({ onMoved }) {
  const { t } = useTranslation('devices');
  const { devices, session } = useListener();
  const online = useStore(devices);
  const staysBecause = usePlayerState(reasonToStay);
  if (!online) {
    return (
      <View>
        <WatchRow />
        <NotConnected />
      </View>
    );
  }
  const [[own], others] = partition(online, { id: session.get().deviceId });
  const hint = others.length > 0 ? (staysBecause ?? 'canSend') : 'alone';
  return (
    <View>
      {own && <DeviceRow device={own} caption={t('thisDevice')} />}
      <WatchRow />
      {others.map(device => (
        <OtherDevice
          key={device.id}
          device={device}
          canSend={!staysBecause}
          onMoved={onMoved}
        />
      ))}
      <Text variant="caption" tone="secondary" style={styles.hint}>
        {t(`hint.${hint}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: 4 },
  hint: { paddingVertical: 10 },
});
