/** Likes of tracks. Unlike other marks they are events of the history, which teach the wave. */
export function createLikes({ marks }) {
  const { liked } = marks.track;

  /** `moment` is the `{ positionMs, waveSessionId }` of a track that is playing. */
  const toggleAll = (tracks, moment) =>
    liked.setAll(
      tracks.map(track => {
        const { id } = track;
        const value = !liked.get(track);
        const kind = value ? 'like' : 'unlike';
        return { id, value, event: { kind, trackId: id, ...moment } };
      }),
    );

  return {
    isLiked: liked.get,
    subscribe: liked.subscribe,
    toggle: (track, moment) => toggleAll([track], moment),
    toggleAll,
  };
}
