export const playingWave = ({ feed }) =>
  feed?.kind === 'wave' ? feed.state : null;

const changesPicks = ({ kind, subject, field }) =>
  kind === 'mark'
    ? subject === 'track' && field === 'rating'
    : kind !== 'finish';

/** Replaces a playing wave's upcoming tracks when they are out of date, and says when the wave has widened. */
export function watchPlayingWave({ player, outbox, fallback, toasts }) {
  let widenedWaveId = null;

  function replaceTail(options) {
    if (playingWave(player.state.get())) {
      player.replaceFeedTail(options);
    }
  }

  function noteWidening(state) {
    const wave = playingWave(state);
    const [name] = wave?.widened[state.current?.track.id] ?? [];
    if (name && wave.waveId !== widenedWaveId) {
      widenedWaveId = wave.waveId;
      const setting = `${name}.${wave.settings[name]}`;
      toasts.show({ text: 'wave:widened', values: { setting } });
    }
  }

  // Once the server has heard of a skip, a like or a rating, it can pick better.
  outbox.onDelivered(events => events.some(changesPicks) && replaceTail());
  // Offline, only what the engine has prefetched can stay. It also stays
  // once the server is back, since the next tunnel may be seconds away.
  fallback.subscribe(isActive =>
    replaceTail({ keepNext: !isActive, keepPrefetched: true }),
  );
  player.state.subscribe(
    (now, before) => now.current !== before.current && noteWidening(now),
  );
}
