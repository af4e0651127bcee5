import { setVolume, VOLUME_STEP } from './sound/soundSettings.js';
import { SEEK_STEP_MS } from './winding.js';

const stepVolume = (volume, direction) =>
  setVolume(volume, volume.get().volume + direction * VOLUME_STEP);

/** What each button outside the screens does: lock screen, keyboard, watch, widget and voice. */
export const PLAYER_COMMANDS = {
  play: player => player.play(),
  pause: player => player.pause(),
  toggle: player => player.toggle(),
  next: player => player.next(),
  previous: player => player.previous(),
  seek: (player, positionMs) => player.seek(positionMs),
  forward: player => player.seekBy(SEEK_STEP_MS),
  back: player => player.seekBy(-SEEK_STEP_MS),
  like: player => player.toggleLike(),
  shuffle: player => player.setShuffle(!player.state.get().shuffle),
  repeat: player => player.cycleRepeat(),
  louder: ({ volume }) => stepVolume(volume, 1),
  quieter: ({ volume }) => stepVolume(volume, -1),
  mute: ({ volume }) => volume.merge({ muted: !volume.get().muted }),
  volume: ({ volume }, level) =>
    Number.isFinite(level) && setVolume(volume, level),
};
