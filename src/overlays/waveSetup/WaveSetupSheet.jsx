import truncate from 'lodash/truncate.js';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLAYLIST_NAME_MAX } from '../../../protocol/playlists.js';
import { Button } from '../../components/ui/Button.jsx';
import { SwitchRow } from '../../components/ui/SwitchRow.jsx';
import {
  useStartWave,
  useStartWaveWith,
} from '../../components/wave/useWaveActions.js';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { settingsOfSaved } from '../../wave/savedWaves.js';
import { describeSettings } from '../../wave/waveLabels.js';
import { useWaveName } from './useWaveName.js';
import { WaveEditor } from './WaveEditor.jsx';

/** Shapes the wave of Home's button. One that is saved gets a chip of its own, and leaves that wave as it was. */
export function WaveSetupSheet({ close }) {
  const { t } = useTranslation('wave');
  const { wave, platform, session } = useListener();
  const startWave = useStartWave();
  const startWith = useStartWaveWith();
  const settings = useStore(wave.settings);
  const [before] = useState(settings);
  // One id for all tries, so that a lost answer makes no second wave.
  const [id] = useState(() => platform.createId());
  const [wantsSaving, setWantsSaving] = useState(false);
  const canSave = useOnline() && !session.get().sharedScreen;
  const isSaving = canSave && wantsSaving;

  const suggested = truncate(describeSettings(t, settings), {
    length: PLAYLIST_NAME_MAX,
    omission: '…',
  });
  const naming = useWaveName(suggested, async name => {
    const saved = await wave.saved.save({ id, name, settings });
    close();
    await startWith(settingsOfSaved(saved));
    wave.settings.set(before);
  });

  function start() {
    close();
    startWave();
  }

  return (
    <WaveEditor title={t('shape')} settings={wave.settings}>
      {canSave && (
        <SwitchRow
          title={t('saved.save')}
          caption={t('saved.saveHint')}
          value={wantsSaving}
          onChange={setWantsSaving}
          style={styles.tight}
        />
      )}
      {isSaving && naming.field}
      <Button
        iconFilled
        icon={Play}
        title={t(isSaving ? 'saved.saveAndStart' : 'start')}
        busy={naming.busy}
        onPress={isSaving ? naming.submit : start}
      />
    </WaveEditor>
  );
}

const styles = StyleSheet.create({ tight: { marginVertical: -6 } });
