import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListStart from 'lucide-react-native/icons/list-start';
import ListX from 'lucide-react-native/icons/list-x';
import Play from 'lucide-react-native/icons/play';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayer } from '../../hooks/usePlayer.js';
import { indexOfItem } from '../../playback/queue.js';

/** Gives the actions on some `items` of the queue themselves, rather than on copies of their tracks. */
export function useQueueActions() {
  const { t } = useTranslation('player');
  const player = usePlayer();
  return useCallback(
    ({ items }) => {
      const { current, queue } = player.state.get();
      const [{ id }] = items;
      const otherIds = items
        .map(item => item.id)
        .filter(each => each !== current?.id);
      // Asked again on a press, for the music moves on while a menu is open.
      const ownIndex = () => indexOfItem(player.state.get().queue, id);
      const action = (key, icon, words, onPress) => ({
        key,
        icon,
        title: t(words),
        onPress,
      });
      const step = (key, icon, by) =>
        items.length === 1 &&
        queue.items[ownIndex() + by] &&
        action(key, icon, `reorder.${key}`, () =>
          player.move(id, ownIndex() + by),
        );
      const onOthers = (key, icon, act) =>
        otherIds.length > 0 &&
        action(key, icon, `queue.${key}`, () => act(otherIds));

      function playNow(ids) {
        if (ids.length > 1) {
          player.moveNext(ids);
        }
        player.jumpTo(ids[0]);
      }
      return [
        onOthers('playNow', Play, playNow),
        onOthers('playNext', ListStart, player.moveNext),
        step('up', ArrowUp, -1),
        step('down', ArrowDown, 1),
        onOthers('remove', ListX, player.removeAll),
      ].filter(Boolean);
    },
    [player, t],
  );
}
