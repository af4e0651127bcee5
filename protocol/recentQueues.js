/** What can be taken up again where it was left. A `queue` is one that was put together by hand. */
export const RECENT_KINDS = ['album', 'playlist', 'queue'];
export const RECENTS_SHOWN = 12;
export const RECENT_QUEUE_TRACKS_MAX = 1000;

/** How often the track at `index` comes earlier in the list. Unlike an index, that outlasts edits elsewhere. */
export const copyAt = (trackIds, index) =>
  trackIds.slice(0, index).filter(id => id === trackIds[index]).length;

/** The index of that `copy` of a track, or else of its last one, or -1. */
export function indexOfCopy(trackIds, { trackId, copy }) {
  const indexes = [...trackIds.keys()].filter(at => trackIds[at] === trackId);
  return indexes[copy] ?? indexes.pop() ?? -1;
}
