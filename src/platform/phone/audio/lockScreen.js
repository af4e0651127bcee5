const PROGRESS_INTERVAL_SEC = 0.25;
/** Android refuses to bring a service back to the foreground later, so it stays through an outage. */
const FOREGROUND_GRACE_SEC = 600;

/** The system's media controls: which buttons show, and what pressing them means. */
export function createLockScreen(
  { os, trackPlayer },
  { sendCommand, isLiked },
) {
  const { Capability, Event, RatingType } = trackPlayer;
  // Android's controls have no like button, so the forward button wears a heart.
  const like =
    os === 'ios'
      ? { capability: Capability.Like, event: Event.RemoteLike }
      : { capability: Capability.JumpForward, event: Event.RemoteJumpForward };
  const transport = [
    Capability.Play,
    Capability.Pause,
    Capability.SkipToPrevious,
    Capability.SkipToNext,
  ];
  let likedShown = null;

  Object.entries({
    [Event.RemotePlay]: 'play',
    [Event.RemotePause]: 'pause',
    [Event.RemoteStop]: 'pause',
    [Event.RemoteNext]: 'next',
    [Event.RemotePrevious]: 'previous',
    [like.event]: 'like',
  }).forEach(([event, name]) =>
    trackPlayer.addEventListener(event, () => sendCommand(name)),
  );
  trackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    sendCommand('seek', position * 1000),
  );
  if (os === 'android') {
    // An assistant's "I like this song", which said twice must not take the like back.
    trackPlayer.addEventListener(
      Event.RemoteSetRating,
      ({ rating }) => Boolean(rating) !== isLiked() && sendCommand('like'),
    );
  }

  return {
    async show(liked) {
      if (liked === likedShown) {
        return;
      }
      // Each call replaces every option.
      await trackPlayer.updateOptions({
        capabilities: [...transport, Capability.SeekTo, like.capability],
        compactCapabilities: transport,
        ratingType: RatingType.Heart,
        likeOptions: { isActive: liked },
        forwardIcon: { uri: liked ? 'ic_liked' : 'ic_like' },
        icon: { uri: 'ic_notification' },
        progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
        android: { stopForegroundGracePeriod: FOREGROUND_GRACE_SEC },
      });
      likedShown = liked;
    },
  };
}
