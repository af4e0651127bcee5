import Speaker from 'lucide-react-native/icons/speaker';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlayHereButton } from '../../../components/devices/PlayHereButton.jsx';
import {
  useDeviceToBringFrom,
  useRemoteDevice,
  useRemoteIcon,
  useRemotePlace,
} from '../../../components/devices/useRemoteDevice.js';
import { ActionsButton } from '../../../components/library/SubjectRow.jsx';
import { CloseButton } from '../../../components/player/PlayerHeader.jsx';
import { useContextLabel } from '../../../components/player/useContextLabel.js';
import { useSpeaker } from '../../../components/speakers/useSpeaker.js';
import { Button } from '../../../components/ui/Button.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { useServices } from '../../../hooks/useServices.js';
import { themedStyles } from '../../../theme/theme.js';

/** Names the device or speaker that the music is on, and opens the choice of them. */
function PlacePill({ style }) {
  const { t } = useTranslation('speakers');
  const { sheets } = useServices();
  const device = useRemoteDevice();
  const place = useRemotePlace();
  const remoteIcon = useRemoteIcon();
  const speaker = useSpeaker();
  return (
    (device ?? speaker) && (
      <Button
        compact
        kind="chosen"
        icon={device ? remoteIcon : Speaker}
        title={place ?? t('playingOn', speaker)}
        onPress={() => sheets.open(device ? 'devices' : 'output')}
        style={style}
      />
    )
  );
}

export function SpreadHead({ track }) {
  const styles = useStyles();
  const { kind, name } = useContextLabel();
  const source = useDeviceToBringFrom();
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.start]}>
        <CloseButton style={styles.ring} />
        <View style={styles.start}>
          <Text variant="label" tone="secondary" lines={1}>
            {kind}
          </Text>
          {name ? (
            <Text variant="row" lines={1}>
              {name}
            </Text>
          ) : null}
        </View>
      </View>
      <PlacePill style={styles.place} />
      <View style={[styles.row, styles.end]}>
        {source && <PlayHereButton isNamed kind="quiet" device={source} />}
        <ActionsButton subject={{ track }} style={styles.ring} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  start: { flex: 1 },
  end: { flex: 1, justifyContent: 'flex-end' },
  place: { maxWidth: '40%' },
  ring: { borderWidth: 1, borderColor: colors.outline },
}));
