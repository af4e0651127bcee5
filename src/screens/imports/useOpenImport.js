import { useEffect, useRef, useState } from 'react';
import { removeImport } from '../../imports/importsApi.js';
import { isAtWork, useImportChange } from './useImports.js';

// A failure that something newer has followed is old news.
const needsAttention = (one, place) =>
  isAtWork(one) ||
  one.state === 'ready' ||
  (one.state === 'failed' && place === 0);

/** A failure that has been seen goes once another import takes its place. */
function useRemoveSeenFailure({ id, state } = {}) {
  const { mutate: remove } = useImportChange(removeImport);
  const failedId = useRef(null);
  useEffect(() => {
    if (id && failedId.current && failedId.current !== id) {
      remove(failedId.current);
    }
    failedId.current = state === 'failed' ? id : null;
  }, [id, state, remove]);
}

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
  const found = withId(openId) ?? withId(waitingId);
  useRemoveSeenFailure(found);
  return [found, open];
}
