import { useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { settingsOfSaved } from '../../wave/savedWaves.js';
import { Chip, ChipRow } from '../ui/Chip.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { useStartWaveWith } from './useWaveActions.js';
import { iconOfWave } from './waveIcons.js';

const playingName = ({ context }) => context?.kind === 'wave' && context.name;

/** The saved waves. A press plays one; a hold, a right click or the pencil edits it. Without any, nothing is drawn. */
export function SavedWaveChips({ style }) {
  const { t } = useTranslation('wave');
  const { wave, sheets, session } = useListener();
  const online = useOnline();
  const startWith = useStartWaveWith();
  const playing = usePlayerState(playingName);
  const waves = useStore(wave.saved.list);
  useQuery({ ...wave.saved.query, enabled: online });
  const canEdit = online && !session.get().sharedScreen;

  const edit = saved => sheets.open('savedWave', { saved });
  const chooseOneToEdit = () =>
    sheets.open('choice', {
      title: t('saved.edit'),
      options: waves.map(({ name }, value) => ({ value, title: name })),
      onChoose: place => edit(waves[place]),
    });

  return (
    waves.length > 0 && (
      <View role="group" aria-label={t('saved.title')} style={style}>
        <ChipRow>
          {waves.map(saved => (
            <Chip
              key={saved.id}
              icon={iconOfWave(saved.settings)}
              title={saved.name}
              label={t('saved.play', { name: saved.name })}
              chosen={saved.name === playing}
              aria-current={saved.name === playing}
              onPress={() => startWith(settingsOfSaved(saved))}
              onLongPress={canEdit ? () => edit(saved) : undefined}
            />
          ))}
          {canEdit && (
            <IconButton
              icon={Pencil}
              iconSize={17}
              tone="secondary"
              label={t('saved.edit')}
              onPress={
                waves.length > 1 ? chooseOneToEdit : () => edit(waves[0])
              }
            />
          )}
        </ChipRow>
      </View>
    )
  );
}
