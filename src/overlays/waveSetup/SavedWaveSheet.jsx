import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button.jsx';
import { useListener } from '../../hooks/useServices.js';
import { createStore } from '../../storage/store.js';
import { useWaveName } from './useWaveName.js';
import { WaveEditor } from './WaveEditor.jsx';

/** Changes, renames or deletes a `saved` wave. */
export function SavedWaveSheet({ saved, close }) {
  const { t } = useTranslation('wave');
  const { wave } = useListener();
  const [draft] = useState(() => createStore(saved.settings));
  const naming = useWaveName(saved.name, name =>
    wave.saved.save({ id: saved.id, name, settings: draft.get() }).then(close),
  );

  function remove() {
    close();
    wave.saved.remove(saved);
  }

  return (
    <WaveEditor title={t('saved.editTitle')} settings={draft}>
      {naming.field}
      <View style={styles.buttons}>
        <Button
          kind="quiet"
          icon={Trash}
          title={t('saved.delete')}
          onPress={remove}
        />
        <Button
          title={t('common:save')}
          busy={naming.busy}
          onPress={naming.submit}
          style={styles.fill}
        />
      </View>
    </WaveEditor>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  fill: { flexGrow: 1 },
});
