import { useEffect, useState } from 'react';
import { TYPING_PAUSE_MS } from '../../search/SearchField.jsx';

/** A text as it was when the typing last paused. */
export function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
