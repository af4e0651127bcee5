import { usePlayer } from '../../hooks/usePlayer.js';

/** A click takes about as long as the first sound does to arrive. A finger may only be scrolling. */
export function usePrepareOnMouseDown(track) {
  const player = usePlayer();
  return ({ nativeEvent: event }) => {
    const isSelecting = event.shiftKey || event.ctrlKey || event.metaKey;
    const isClick = event.pointerType === 'mouse' && event.button === 0;
    if (track && isClick && !isSelecting) {
      player.prepare(track);
    }
  };
}
