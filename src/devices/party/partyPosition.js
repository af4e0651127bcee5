/** How far the party's track has got at `nowMs`, counted on from the last news. */
export const positionAt = ({ playing, hostState, heardAt }, nowMs) =>
  Math.min(
    playing.track.durationMs,
    playing.positionMs +
      (hostState === 'playing' ? Math.max(0, nowMs - heardAt) : 0),
  );

/** How long until a person's next track begins. Null if none waits, or while the party does not play. */
export function waitMsOf(party, userId, nowMs) {
  const { queue, playing, hostState } = party;
  const place = queue.findIndex(({ addedBy }) => addedBy.id === userId);
  if (place < 0 || !playing || hostState !== 'playing') {
    return null;
  }
  return [playing, ...queue.slice(0, place)].reduce(
    (sumMs, { track }) => sumMs + track.durationMs,
    -positionAt(party, nowMs),
  );
}
