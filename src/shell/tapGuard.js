import { createStore } from '../storage/store.js';

/** A tap this soon after another, and within `reach` points of it, is the second half of a double tap. */
export const DOUBLE_TAP = { withinMs: 400, reach: 22 };

/**
 * Shields the spot that was just tapped, so that a double tap acts once: its second half
 * reaches neither the same control nor whatever has taken that one's place.
 */
export function createTapGuard(clock) {
  // `{ x, y, controlId }`, or null.
  const shield = createStore(null);
  const lift = () => shield.set(null);
  let cancelLift;

  function covers(x, y) {
    const spot = shield.get();
    return spot && Math.hypot(x - spot.x, y - spot.y) < DOUBLE_TAP.reach;
  }

  return {
    shield,
    lift,
    /** Wraps a control's `onPress`. */
    guard: (onPress, controlId) => event => {
      const { pageX: x, pageY: y, detail } = event.nativeEvent ?? {};
      // Keys and screen readers press at no spot, and every press of theirs is meant.
      if (!(x || y) || detail === 0) {
        return onPress(event);
      }
      // A busy phone can take the second tap before it has drawn the shield.
      if (covers(x, y)) {
        return event.preventDefault();
      }
      cancelLift?.();
      cancelLift = clock.after(DOUBLE_TAP.withinMs, lift);
      shield.set({ x, y, controlId });
      return onPress(event);
    },
  };
}
