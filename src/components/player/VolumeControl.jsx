import VolumeLow from 'lucide-react-native/icons/volume-1';
import VolumeHigh from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayer } from '../../hooks/usePlayer.js';
import { useStore } from '../../hooks/useStore.js';
import { setVolume, VOLUME_STEP } from '../../playback/sound/soundSettings.js';
import { Slider } from '../ui/Slider.jsx';
import { toggleState } from '../ui/toggleState.js';
import { ModeButton } from './ModeButton.jsx';

export function MuteButton() {
  const { t } = useTranslation('player');
  const output = usePlayer().volume;
  const { volume, muted, isFixed } = useStore(output);
  const audibleIcon = volume < 0.5 ? VolumeLow : VolumeHigh;
  return isFixed ? null : (
    <ModeButton
      icon={muted || volume === 0 ? VolumeOff : audibleIcon}
      label={t('mute')}
      isOn={muted}
      onPress={() => output.merge({ muted: !muted })}
      {...toggleState(muted)}
    />
  );
}

export function VolumeControl({ style }) {
  const { t } = useTranslation('player');
  const output = usePlayer().volume;
  const { volume, muted, isFixed } = useStore(output);
  const percent = muted ? 0 : Math.round(volume * 100);
  return isFixed ? null : (
    <View style={[styles.row, style]}>
      <MuteButton />
      <Slider
        label={t('volume')}
        value={percent}
        valueText={t('percent', { share: percent / 100 })}
        max={100}
        nudge={VOLUME_STEP * 100}
        onChange={chosen => setVolume(output, chosen / 100)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
