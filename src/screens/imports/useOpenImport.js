import { useState } from 'react';
import { isAtWork } from './useImports.js';

// A failure that something newer has followed is old news.
const needsAttention = (one, place) =>
  isAtWork(one) ||
  one.state === 'ready' ||
  (one.state === 'failed' && place === 0);

/**
 * The import to show, and a function that opens another by its id. One that needs
 * attention opens by itself, wherever it was started, and stays open once it is brought in.
 */
export function useOpenImport(imports) {
  const waitingId = imports.find(needsAttention)?.id;
  const [seenId, setSeenId] = useState();
  const [openId, open] = useState();
  if (waitingId !== seenId) {
    setSeenId(waitingId);
    open(waitingId ?? openId);
  }
  const withId = wanted =>
    imports.find(({ id, state }) => id === wanted && state !== 'undone');
  return [withId(openId) ?? withId(waitingId), open];
}
