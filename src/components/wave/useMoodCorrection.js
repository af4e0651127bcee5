import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { playingWave } from '../../wave/playingWave.js';

/** While a wave with a mood plays, the action that takes a track out of that mood, or lets it back in. */
export function useMoodCorrection(track) {
  const { t } = useTranslation('wave');
  const { moodCorrections, session } = useListener();
  const { subscribe, isWrong, correct, undo } = moodCorrections;
  const mood = usePlayerState(
    state => playingWave(state)?.settings.mood ?? 'any',
  );
  const isCorrected = useSyncExternalStore(
    subscribe,
    () => track && isWrong(track, mood),
  );
  if (!track || mood === 'any' || session.get().sharedScreen) {
    return null;
  }
  return {
    key: 'wrongMood',
    icon: isCorrected ? Undo2 : ThumbsDown,
    title: t(`wrongMood.${isCorrected ? 'allow' : 'correct'}`),
    onPress: () => (isCorrected ? undo : correct)(track, mood),
  };
}
