import { useEffect, useState } from 'react';

const FILL_FRAMES = 5;

/**
 * One place in a list: `blank` until it has children. When a whole screen of
 * them arrives at once they fill in over a few frames, so that no frame is long.
 */
export function DeferredRow({ position, blank, children }) {
  const isLoaded = Boolean(children);
  const [isFilled, setFilled] = useState(false);
  const turn = position % FILL_FRAMES;
  if (isFilled && !isLoaded) {
    setFilled(false);
  }
  useEffect(() => {
    let frame;
    function fillAfter(frames) {
      if (frames > 0) {
        frame = requestAnimationFrame(() => fillAfter(frames - 1));
      } else {
        setFilled(true);
      }
    }
    if (isLoaded && !isFilled) {
      fillAfter(turn);
    }
    return () => frame && cancelAnimationFrame(frame);
  }, [isLoaded, isFilled, turn]);
  return isFilled ? children : blank;
}
