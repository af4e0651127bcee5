import throttle from 'lodash/throttle.js';
import { useCallback, useSyncExternalStore } from 'react';
import { useListener } from '../../hooks/useServices.js';

const REDRAW_EVERY_MS = 300;

/** The downloads, redrawn as they change: a few times a second, however fast tracks arrive. */
export function useDownloads() {
  const { downloads } = useListener();
  const subscribe = useCallback(
    redraw => {
      const calmly = throttle(redraw, REDRAW_EVERY_MS);
      const stop = downloads.revision.subscribe(calmly);
      return () => {
        stop();
        calmly.cancel();
      };
    },
    [downloads],
  );
  useSyncExternalStore(subscribe, downloads.revision.get);
  return downloads;
}

/** One track's state, or null. Only its own changes redraw. */
export function useDownloadState(trackId) {
  const { downloads } = useListener();
  const read = () => downloads.stateOf(trackId);
  useSyncExternalStore(downloads.progress.subscribe, read);
  return useSyncExternalStore(downloads.revision.subscribe, read);
}
