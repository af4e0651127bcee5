import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListStart from 'lucide-react-native/icons/list-start';
import ListX from 'lucide-react-native/icons/list-x';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { indexOfItem } from '../../playback/queue.js';

/** Opens a track's menu, led by actions on this very item rather than on a copy of its track. */
export function useQueueItemMenu({ id, track }) {
  const { t } = useTranslation('player');
  const { player, sheets } = useListener();

  // Asked again on a press, for the music moves on while the menu is open.
  const ownIndex = () => indexOfItem(player.state.get().queue, id);
  function moveNext() {
    const { index } = player.state.get();
    player.move(id, ownIndex() > index ? index + 1 : index);
  }

  return () => {
    const { items, index } = player.state.get();
    const isCurrent = ownIndex() === index;
    const action = (key, icon, words, onPress) => ({
      key,
      icon,
      title: t(words),
      onPress,
    });
    const extraActions = [
      !isCurrent &&
        action('playNow', Play, 'queue.playNow', () => player.jumpTo(id)),
      !isCurrent && action('playNext', ListStart, 'queue.playNext', moveNext),
      ownIndex() > 0 &&
        action('up', ArrowUp, 'reorder.up', () =>
          player.move(id, ownIndex() - 1),
        ),
      ownIndex() < items.length - 1 &&
        action('down', ArrowDown, 'reorder.down', () =>
          player.move(id, ownIndex() + 1),
        ),
      !isCurrent &&
        action('remove', ListX, 'queue.remove', () => player.remove(id)),
    ].filter(Boolean);
    sheets.open('actions', { track, extraActions });
  };
}
