const COMMANDS = {
  play: 'play',
  pause: 'pause',
  stop: 'pause',
  nexttrack: 'next',
  previoustrack: 'previous',
};
// Holds the bar still while sound is awaited. A rate of zero is refused.
const WAITING_RATE = 0.0001;

/** Media keys, and the system's panel and lock screen for what is playing. */
export function createMediaControls(onCommand) {
  const session = navigator.mediaSession;
  if (!session) {
    return { show() {} };
  }
  let shownItem = null;

  for (const [action, name] of Object.entries(COMMANDS)) {
    session.setActionHandler(action, () => onCommand({ name }));
  }
  session.setActionHandler('seekto', ({ seekTime }) =>
    onCommand({ name: 'seek', value: Math.round(seekTime * 1000) }),
  );

  function describe({ title, artist, album, artwork }) {
    const pictures = artwork ? [{ src: artwork }] : [];
    return new MediaMetadata({ title, artist, album, artwork: pictures });
  }

  function show({ item, isPlaying, state, positionMs }) {
    if (item !== shownItem) {
      shownItem = item;
      session.metadata = item && describe(item);
    }
    session.playbackState = item ? (isPlaying ? 'playing' : 'paused') : 'none';
    if (item) {
      session.setPositionState({
        duration: item.durationMs / 1000,
        position: Math.min(positionMs, item.durationMs) / 1000,
        playbackRate: isPlaying && state !== 'playing' ? WAITING_RATE : 1,
      });
    }
  }
  return { show };
}
