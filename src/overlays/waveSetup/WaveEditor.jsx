import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WAVE_SETTING_VALUES } from '../../../protocol/wave.js';
import { Button } from '../../components/ui/Button.jsx';
import { Heading } from '../../components/ui/Text.jsx';
import { SettingPills } from '../../components/wave/SettingPills.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { FitHeader } from './FitHeader.jsx';
import { FROM_CHOICES } from './FromChoices.jsx';
import { FromRows } from './FromRows.jsx';
import { useFrom } from './useFrom.js';

/** A browser's focus goes from a row of "From" to its page, and back to that row. */
function useFocusFollowing(opened) {
  const { page } = useServices().platform;
  const lastOpened = useRef(null);
  useEffect(() => {
    lastOpened.current = opened ?? lastOpened.current;
    if (lastOpened.current) {
      page?.focusSheet(`from-${lastOpened.current}`);
    }
  }, [page, opened]);
}

/** Edits the wave that the store `settings` holds. Its `children` go at the foot. */
export function WaveEditor({ title, settings, children }) {
  const { t } = useTranslation('wave');
  const chosen = useStore(settings);
  const from = useFrom(chosen, settings.merge);
  const [opened, setOpened] = useState(null);
  // The sheet keeps its height, or it would slide away under the finger.
  const [minHeight, setMinHeight] = useState(0);
  const Choices = FROM_CHOICES[opened];
  const onDone = () => setOpened(null);
  useFocusFollowing(opened);

  return (
    <View style={styles.parts}>
      <FitHeader title={title} settings={chosen} />
      {opened ? (
        <View key={opened} style={[styles.parts, { minHeight }]}>
          <View style={styles.head}>
            <Heading level={3} variant="block" style={styles.fill}>
              {t('from.choose', { context: opened })}
            </Heading>
            <Button
              compact
              title={t('filters:done')}
              dataSet={{ focusName: `from-${opened}` }}
              onPress={onDone}
            />
          </View>
          <Choices from={from} onDone={onDone} />
        </View>
      ) : (
        <View
          style={styles.parts}
          onLayout={({ nativeEvent }) =>
            setMinHeight(nativeEvent.layout.height)
          }
        >
          {Object.keys(WAVE_SETTING_VALUES).map(name => (
            <SettingPills key={name} name={name} settings={settings} />
          ))}
          <FromRows from={from} onOpen={setOpened} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 14 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
