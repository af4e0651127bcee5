import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemotePlace } from '../components/devices/useRemoteDevice.js';
import { VolumeControl } from '../components/player/VolumeControl.jsx';
import { OwnOutputs } from '../components/speakers/OwnOutputs.jsx';
import { SpeakerList } from '../components/speakers/SpeakerList.jsx';
import { useEffectsNote } from '../components/speakers/useEffectsNote.js';
import { Card } from '../components/ui/Card.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { Text } from '../components/ui/Text.jsx';
import { FieldNote } from '../components/ui/TextField.jsx';
import { useListener } from '../hooks/useServices.js';

export function OutputSheet() {
  const { t } = useTranslation('speakers');
  const { user } = useListener();
  const effectsNote = useEffectsNote();
  const place = useRemotePlace();
  const [problem, setProblem] = useState(null);
  return (
    <>
      <SheetTitle title={t('title')} caption={place ?? t('caption')} />
      <View role="radiogroup" aria-label={t('title')}>
        <OwnOutputs onProblem={setProblem} />
        {user.role !== 'guest' && <SpeakerList onProblem={setProblem} />}
      </View>
      <FieldNote error={problem} />
      {effectsNote && !place && (
        <Card tinted style={styles.speaker}>
          <VolumeControl style={styles.volume} />
          <Text variant="caption" tone="secondary">
            {effectsNote}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  speaker: { gap: 2 },
  volume: { marginTop: -8, marginLeft: -12 },
});
