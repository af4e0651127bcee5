import { PLAYER_COMMANDS } from './commands.js';

const command = (name, key) => ({
  name,
  key,
  run: ({ player }) => PLAYER_COMMANDS[name](player),
});

/** Each `run` is handed the listener's services, `open(screenName)` and `openQueue()`. */
export const SHORTCUTS = [
  command('toggle', 'Space'),
  command('next', 'Shift+ArrowRight'),
  command('previous', 'Shift+ArrowLeft'),
  command('forward', 'ArrowRight'),
  command('back', 'ArrowLeft'),
  command('louder', 'Shift+ArrowUp'),
  command('quieter', 'Shift+ArrowDown'),
  command('mute', 'M'),
  command('like', 'L'),
  command('shuffle', 'S'),
  command('repeat', 'R'),
  { name: 'nowPlaying', key: 'N', run: ({ open }) => open('NowPlaying') },
  { name: 'queue', key: 'Q', run: ({ openQueue }) => openQueue() },
  { name: 'lyrics', key: 'Y', run: ({ open }) => open('Lyrics') },
  { name: 'search', key: '/', run: ({ open }) => open('Search') },
  { name: 'undo', key: 'Z', run: ({ toasts }) => toasts.undo() },
  { name: 'help', key: '?', run: ({ sheets }) => sheets.open('shortcuts') },
];
