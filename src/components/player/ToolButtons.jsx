import ListMusic from 'lucide-react-native/icons/list-music';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Moon from 'lucide-react-native/icons/moon';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { toggleState } from '../ui/toggleState.js';
import { ModeButton } from './ModeButton.jsx';

function ScreenButton({ screen, icon, words }) {
  const { t } = useTranslation('player');
  const open = useOpenScreen();
  return (
    <ModeButton
      icon={icon}
      label={t(`${words}.title`)}
      onPress={() => open(screen)}
    />
  );
}

export const LyricsButton = () => (
  <ScreenButton screen="Lyrics" icon={MicVocal} words="lyrics" />
);

export const QueueButton = () => (
  <ScreenButton screen="Queue" icon={ListMusic} words="queue" />
);

export const SoundButton = () => (
  <ScreenButton screen="Sound" icon={SlidersVertical} words="sound" />
);

export function SleepButton() {
  const { t } = useTranslation('player');
  const { player, sheets } = useListener();
  const isSet = useStore(player.sleep.state, Boolean);
  return (
    <ModeButton
      icon={Moon}
      label={t('sleep.title')}
      isOn={isSet}
      onPress={() => sheets.open('sleepTimer')}
      {...toggleState(isSet)}
    />
  );
}
