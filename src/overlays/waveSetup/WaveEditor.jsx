import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WAVE_SETTING_VALUES } from '../../../protocol/wave.js';
import { Button } from '../../components/ui/Button.jsx';
import { Heading } from '../../components/ui/Text.jsx';
import { SettingPills } from '../../components/wave/SettingPills.jsx';
import { useLayout } from '../../hooks/useLayout.js';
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

function ChoicePage({ kind, from, onDone }) {
  const { t } = useTranslation('wave');
  const Choices = FROM_CHOICES[kind];
  return (
    <>
      <View style={styles.head}>
        <Heading level={3} variant="block" style={styles.fill}>
          {t('from.choose', { context: kind })}
        </Heading>
        <Button
          compact
          title={t('filters:done')}
          dataSet={{ focusName: `from-${kind}` }}
          onPress={onDone}
        />
      </View>
      <Choices from={from} onDone={onDone} />
    </>
  );
}

/** Edits the wave that the store `settings` holds, in two columns where there is room. Its `children` go at the foot. */
export function WaveEditor({ title, settings, children }) {
  const { fullRail: hasColumns } = useLayout();
  const chosen = useStore(settings);
  const from = useFrom(chosen, settings.merge);
  const [opened, setOpened] = useState(null);
  // The sheet keeps its height, or it would slide away under the finger.
  const [minHeight, setMinHeight] = useState(0);
  const column = [styles.parts, hasColumns && styles.fill];
  useFocusFollowing(opened);

  return (
    <View style={[styles.parts, hasColumns && styles.roomy]}>
      <FitHeader title={title} settings={chosen} />
      <View
        style={[
          hasColumns ? styles.columns : styles.parts,
          opened && { minHeight },
        ]}
        onLayout={({ nativeEvent }) =>
          opened || setMinHeight(nativeEvent.layout.height)
        }
      >
        {(hasColumns || !opened) && (
          <View style={[column, hasColumns && styles.roomy]}>
            {Object.keys(WAVE_SETTING_VALUES).map(name => (
              <SettingPills key={name} name={name} settings={settings} />
            ))}
          </View>
        )}
        <View style={column}>
          {opened ? (
            <ChoicePage
              kind={opened}
              from={from}
              onDone={() => setOpened(null)}
            />
          ) : (
            <>
              <FromRows from={from} onOpen={setOpened} />
              {children}
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 14 },
  roomy: { gap: 30 },
  columns: { flexDirection: 'row', gap: 32 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
