/** Returns the function that likes or unlikes a track: the one that the player is at, unless another is given. */
export const createLikeToggle =
  ({ state, position }, likes) =>
  (track = state.get().current?.track) => {
    const { current } = state.get();
    if (track) {
      const moment = track.id === current?.track.id && {
        positionMs: Math.round(position.get().positionMs),
        waveSessionId: current.waveSessionId,
      };
      likes.toggle(track, moment);
    }
  };
