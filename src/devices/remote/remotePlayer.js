import { TRANSFER_ITEMS_MAX } from '../../../protocol/devices.js';
import { moveItem } from '../../playback/queue.js';
import { createStore } from '../../storage/store.js';
import { createMirror } from './mirror.js';
import { PLAIN_ACTIONS } from './remoteCommands.js';

/**
 * Another device's player, in the shape of this one's own. A control that is under a finger
 * changes at once, and the device's next report has the last word.
 */
export function createRemotePlayer(services, link) {
  const { toasts } = services;
  const { state, position, blend, volume, sleep, moveTo } = createMirror(
    services,
    link,
  );

  const send = (name, value) =>
    link.send({ name, value, musicId: state.get().musicId });
  // A press hands its event to these.
  const bare = name => () => send(name);

  const sounding = (name, fields) => () => {
    send(name);
    state.merge(fields);
    moveTo(position.get().positionMs, position.get().bufferedMs);
  };
  const play = sounding('play', { wantsSound: true });
  const pause = sounding('pause', { wantsSound: false, status: 'paused' });

  const sendingTracks = name => (tracks, options) => {
    if (tracks.length > TRANSFER_ITEMS_MAX) {
      const values = { count: TRANSFER_ITEMS_MAX };
      toasts.show({ text: 'devices:remote.tooMany', values });
    } else if (tracks.length > 0) {
      send(name, { ...options, trackIds: tracks.map(track => track.id) });
    }
  };

  link.on('toast', ({ text, values, verb, canUndo }) =>
    toasts.show({
      text,
      values,
      verb,
      undo: canUndo ? bare('undo') : undefined,
    }),
  );

  return {
    ...Object.fromEntries(
      PLAIN_ACTIONS.map(name => [name, value => send(name, value)]),
    ),
    state,
    position,
    blend,
    play,
    pause,
    toggle: () => (state.get().wantsSound ? pause() : play()),
    next: bare('next'),
    previous: bare('previous'),
    cycleRepeat: bare('repeat'),
    clearUpcoming: bare('clearUpcoming'),
    playTracks: sendingTracks('playTracks'),
    playNow: sendingTracks('playNow'),
    playNext: sendingTracks('playNext'),
    add: sendingTracks('add'),
    addBefore: (itemId, tracks) =>
      sendingTracks('addBefore')(tracks, { itemId }),

    seek(positionMs, item = state.get().current) {
      if (item && Number.isFinite(positionMs)) {
        const { id, track } = item;
        send('seekIn', { positionMs, item: { id, track: { id: track.id } } });
        moveTo(positionMs);
      }
    },

    // By id, since the copy of a queue may lack some items.
    move(itemId, toIndex) {
      const { queue: before, items } = state.get();
      const queue = moveItem(before, itemId, toIndex);
      send('move', { itemId, ontoId: items[toIndex]?.id });
      state.merge({ queue, items: queue.items, index: queue.index });
    },

    volume: {
      ...volume,
      merge(fields) {
        if ('volume' in fields) {
          send('volume', fields.volume);
        } else {
          send('setMuted', fields.muted);
        }
        volume.merge(fields);
      },
    },
    sleep: {
      state: sleep,
      start: minutes => send('sleepAfter', minutes),
      startForTrack: bare('sleepAfterTrack'),
      cancel: bare('cancelSleep'),
    },
    replacedQueue: { kept: createStore(null) },
  };
}
