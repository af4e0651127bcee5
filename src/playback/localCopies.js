import isEqual from 'lodash/isEqual.js';

/** The downloads to play from. One that failed to decode is streamed instead while the server answers. */
export function createLocalCopies({ downloads, reachability }) {
  const damagedIds = new Set();
  const filesOf = trackId =>
    damagedIds.has(trackId) && reachability.online.get()
      ? null
      : downloads.localFiles(trackId);

  return {
    filesOf,
    canPlay: ({ track }) =>
      reachability.online.get() || Boolean(filesOf(track.id)),
    /**
     * For a download that failed to play: it is damaged, unless it was removed or replaced meanwhile.
     * True if the track will now come from elsewhere, and so is worth another try.
     */
    distrust(trackId, failedFiles) {
      const isStillInUse = () => isEqual(filesOf(trackId), failedFiles);
      if (isStillInUse()) {
        damagedIds.add(trackId);
      }
      return !isStillInUse();
    },
  };
}
