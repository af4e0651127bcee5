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
    /** True if the track will now come from the server, and so is worth another try. */
    distrust(trackId) {
      const wasInUse = Boolean(filesOf(trackId));
      if (wasInUse) {
        damagedIds.add(trackId);
      }
      return wasInUse && !filesOf(trackId);
    },
  };
}
