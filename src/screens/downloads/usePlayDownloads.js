import { useCallback } from 'react';
import { useListener } from '../../hooks/useServices.js';

const CONTEXT = { kind: 'downloads' };

/** Plays the downloads from the given track on, newest first unless `sorted`, or shuffled without one. */
export function usePlayDownloads() {
  const { downloads, player } = useListener();
  return useCallback(
    (track, sorted) => {
      const tracks =
        sorted ?? downloads.chosenEntries().map(entry => entry.track);
      const start = track
        ? { index: tracks.findIndex(({ id }) => id === track.id) }
        : { shuffle: true };
      player.playTracks(track ? tracks : downloads.tracks.get(), {
        ...start,
        context: CONTEXT,
      });
    },
    [downloads, player],
  );
}
