import ListMusic from 'lucide-react-native/icons/list-music';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Moon from 'lucide-react-native/icons/moon';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { useDropTarget } from '../selection/useDragging.js';
import { toggleState } from '../ui/toggleState.js';
import { ModeButton } from './ModeButton.jsx';
import { useOpenQueue } from './useOpenQueue.js';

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

/** Rows can be dropped on it. */
export function QueueButton({ opensBeside }) {
  const { t } = useTranslation('player');
  const { library, isSideQueueOpen } = useListener();
  const drop = useDropTarget(library.addToQueue);
  const isOpen = useStore(isSideQueueOpen);
  return (
    <View ref={drop.ref}>
      <ModeButton
        icon={ListMusic}
        label={t('queue.title')}
        isOn={drop.isOver || (opensBeside && isOpen)}
        aria-expanded={opensBeside ? isOpen : undefined}
        onPress={useOpenQueue(opensBeside)}
      />
    </View>
  );
}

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
