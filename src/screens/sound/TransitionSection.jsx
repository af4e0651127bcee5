import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card.jsx';
import { PillGroup } from '../../components/ui/PillGroup.jsx';
import { Slider } from '../../components/ui/Slider.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import {
  MAX_CROSSFADE_SEC,
  TRANSITIONS,
} from '../../playback/sound/transitionPlan.js';
import { TransitionSketch } from './TransitionSketch.jsx';

export function TransitionSection() {
  const { t } = useTranslation('player', { keyPrefix: 'sound.transition' });
  const { soundSettings } = useServices();
  const { transition, crossfadeSec } = useStore(soundSettings);
  const overlaps = transition !== 'gapless';
  // The others fit each blend to its two tracks.
  const meaning = transition === 'crossfade' ? 'length' : 'aim';
  const lengthText = t('seconds', { seconds: crossfadeSec });
  return (
    <View style={styles.section}>
      <PillGroup
        fill
        label={t('label')}
        options={TRANSITIONS.map(value => ({
          value,
          title: t(`${value}.title`),
        }))}
        value={transition}
        onChange={chosen => soundSettings.merge({ transition: chosen })}
      />
      <Card>
        <TransitionSketch overlapSec={overlaps ? crossfadeSec : 0} />
        {overlaps && (
          <View style={styles.length}>
            <Text tone="secondary">{t(meaning)}</Text>
            <Slider
              label={t(`${meaning}Label`)}
              value={crossfadeSec}
              valueText={lengthText}
              max={MAX_CROSSFADE_SEC}
              onChange={chosen => soundSettings.merge({ crossfadeSec: chosen })}
              style={styles.slider}
            />
            <Text variant="row" style={styles.seconds}>
              {lengthText}
            </Text>
          </View>
        )}
        <Text variant="caption" tone="secondary">
          {t(`${transition}.caption`)}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  length: {
    marginVertical: -8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  slider: { flex: 1 },
  seconds: { minWidth: 30, textAlign: 'right' },
});
