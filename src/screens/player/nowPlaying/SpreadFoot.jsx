import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DevicesButton } from '../../../components/devices/DevicesButton.jsx';
import { ModeButton } from '../../../components/player/ModeButton.jsx';
import {
  SleepButton,
  SoundButton,
} from '../../../components/player/ToolButtons.jsx';
import { TransportButtons } from '../../../components/player/TransportButtons.jsx';
import { VolumeControl } from '../../../components/player/VolumeControl.jsx';
import { OutputButton } from '../../../components/speakers/OutputButton.jsx';
import { Cover } from '../../../components/ui/Cover.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useServices } from '../../../hooks/useServices.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { useUpNext } from './useUpNext.js';

function UpNext() {
  const { t } = useTranslation('player');
  const { track, title } = useUpNext();
  return (
    <View style={[styles.side, styles.next]}>
      {track && (
        <Cover
          artworkUrl={track.artworkUrl}
          name={track.albumTitle}
          size={52}
        />
      )}
      <View style={styles.words}>
        <Text variant="label" tone="secondary">
          {t('upNext')}
        </Text>
        <Text variant="row" tone={track ? 'text' : 'secondary'} lines={1}>
          {joinFacts(title, track?.artistName)}
        </Text>
      </View>
    </View>
  );
}

export function SpreadFoot({ track }) {
  const { t } = useTranslation('library');
  const { sheets } = useServices();
  const { roomy } = useLayout();
  return (
    <View style={styles.foot}>
      <UpNext />
      <View style={roomy && styles.transport}>
        <TransportButtons large withModes />
      </View>
      <View style={[styles.side, styles.tools]}>
        {roomy && (
          <ModeButton
            repeats={false}
            icon={Info}
            label={t('actions.info')}
            onPress={() => sheets.open('info', { track })}
          />
        )}
        <SleepButton />
        <SoundButton />
        <OutputButton />
        <DevicesButton />
        <VolumeControl style={styles.volume} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  next: { gap: 12 },
  words: { flex: 1, gap: 2 },
  transport: { width: 330 },
  tools: { justifyContent: 'flex-end' },
  volume: { flex: 1, maxWidth: 180, marginRight: -8 },
});
