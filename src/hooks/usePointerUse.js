import { useEffect, useRef, useState } from 'react';
import { useIsShown } from './useIsShown.js';
import { useServices } from './useServices.js';

/** Time to aim at the next thing. */
const AT_REST_AFTER_MS = 2000;

/** Whether a finger or the mouse is at work in a view, or just was, and the handlers by which that view tells. */
export function usePointerUse() {
  const { clock } = useServices().platform;
  const [isInUse, setInUse] = useState(false);
  const isDown = useRef(false);
  const cancelRest = useRef(null);
  useEffect(() => () => cancelRest.current?.(), []);

  function noteUse(down) {
    isDown.current = down;
    setInUse(true);
    cancelRest.current?.();
    cancelRest.current = down
      ? null
      : clock.after(AT_REST_AFTER_MS, () => setInUse(false));
  }
  const followTouch = ({ nativeEvent }) =>
    noteUse(nativeEvent.touches.length > 0);
  const followMouse = ({ nativeEvent: { pointerType, buttons } }) =>
    pointerType === 'mouse' && noteUse(buttons === 1);

  return [
    useIsShown() && isInUse,
    {
      onTouchStart: followTouch,
      onTouchEnd: followTouch,
      onTouchCancel: () => noteUse(false),
      onPointerDown: followMouse,
      onPointerMove: followMouse,
      onPointerUp: followMouse,
      onMouseLeave: () => isDown.current && noteUse(false),
    },
  ];
}
