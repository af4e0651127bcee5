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
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Row, RowButton } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { DeviceTrack } from './DeviceTrack.jsx';
import { NotConnected } from './NotConnected.jsx';
import { PlayHereButton } from './PlayHereButton.jsx';
import { useRemoteDevice } from './useRemoteDevice.js';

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

/** While another device is in charge, this row is the way back. */
function ThisDevice({ device, canMove, onMoved }) {
  const { t } = useTranslation('devices');
  const { ownPlayer, remote } = useListener();
  const inCharge = useRemoteDevice();
  const musicId = usePlayerState(state => state.musicId);
  const ownTrack = useStore(
    ownPlayer.state,
    own => own.musicId !== musicId && own.current?.track,
  );
  const comeBack = async () => (await remote.playHere()) && onMoved?.();
  return (
    <>
      <DeviceRow
        device={device}
        caption={t('thisDevice')}
        {...(inCharge &&
          (canMove || inCharge.isChosen) && {
            label: t('remote.backHere'),
            onPress: comeBack,
          })}
      />
      {ownTrack && (
        <DeviceTrack
          track={ownTrack}
          action={
            <Button
              compact
              kind="outlined"
              title={t('remote.resume')}
              label={t('remote.resumeHere', { title: ownTrack.title })}
              onPress={() => {
                ownPlayer.play();
                onMoved?.();
              }}
            />
          }
        />
      )}
    </>
  );
}

function OtherDevice({ device, canSend, onMoved }) {
  const { t } = useTranslation('devices');
  const { remote, transfers } = useListener();
  const inCharge = useRemoteDevice();
  const isChosen = inCharge?.isChosen && inCharge.id === device.id;
  const isAwaited = useStore(transfers.awaited) === device.address;
  const send = async () => (await remote.playOn(device)) && onMoved?.();
  const mayGetOwnMusic = canSend && !inCharge;
  useEffect(
    () => (mayGetOwnMusic ? transfers.hintTo(device.address) : undefined),
    [mayGetOwnMusic, transfers, device.address],
  );
  return (
    <>
      <Divider style={styles.divider} />
      <DeviceRow
        device={device}
        caption={
          isAwaited
            ? t('moving')
            : joinFacts(
                t(`kinds.${device.kind}`),
                t(stateKey(device)),
                isChosen && t('remote.isChosen'),
              )
        }
        {...(canSend && {
          label: t('sendTo', { name: device.name }),
          'aria-busy': isAwaited,
          onPress: send,
        })}
      />
      {device.playing && (
        <DeviceTrack
          track={device.playing}
          action={
            !device.playing.isParty && (
              <PlayHereButton device={device} onMoved={onMoved} />
            )
          }
        />
      )}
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
      {own && (
        <ThisDevice device={own} canMove={!staysBecause} onMoved={onMoved} />
      )}
      <WatchRow />
      {others.map(device => (
        <OtherDevice
          key={device.id}
          device={device}
          canSend={staysBecause !== 'hostingParty'}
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
