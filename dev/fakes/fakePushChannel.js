import { createEvents } from '../../src/storage/events.js';
import { createStore } from '../../src/storage/store.js';

export const OTHER_DEVICE = {
  id: 'kitchen-session',
  name: 'Kitchen tablet',
  kind: 'tablet',
  online: true,
  isActive: false,
  playing: null,
  address: 'kitchen-socket',
};

const itemsOf = tracks =>
  tracks.map((track, place) => ({
    id: place + 1,
    trackId: track.id,
    source: 'manual',
  }));

/** A PushChannel with no server behind it. It keeps what is `sent`, and emits what it is told to. */
export function createFakePushChannel() {
  const events = createEvents();
  const connected = createStore(false);
  const sent = [];
  const emit = message => events.emit('message', message);

  function reconnect() {
    connected.set(true);
    emit({ type: 'welcome', address: 'own-socket' });
  }
  const disconnect = () => connected.set(false);

  return {
    connected,
    reconnect,
    retry: () => connected.get() || reconnect(),
    register() {
      reconnect();
      return disconnect;
    },
    onMessage: handler => events.on('message', handler),
    send(message) {
      if (connected.get()) {
        sent.push(JSON.parse(JSON.stringify(message)));
      }
      return connected.get();
    },

    sent,
    emit,
    disconnect,
    /** Another device hands over `tracks`, at `positionMs` in the first. */
    emitTransfer: (tracks, { id = 'transfer-1', positionMs = 0 } = {}) =>
      emit({
        type: 'transfer',
        id,
        from: OTHER_DEVICE,
        tracks,
        playback: {
          items: itemsOf(tracks),
          currentId: 1,
          naturalOrder: null,
          context: { kind: 'queue' },
          feed: null,
          repeat: 'off',
          positionMs,
          listening: { fromMs: 0, spans: [] },
        },
      }),
    /** Another device plays `tracks`, and tells this one as it would tell a remote. */
    emitPlaying(tracks, state) {
      const playing = { ...tracks[0], isPlaying: true };
      emit({
        type: 'devices',
        devices: [{ ...OTHER_DEVICE, isActive: true, playing }],
      });
      emit({
        type: 'remoteReport',
        from: OTHER_DEVICE,
        isWhole: true,
        answered: {},
        state: {
          musicId: 'kitchen-music',
          status: 'playing',
          wantsSound: true,
          context: { kind: 'queue' },
          repeat: 'off',
          ...state,
        },
        position: { positionMs: 0, bufferedMs: 0 },
        volume: { volume: 1, muted: false },
        sleep: null,
        queue: { parts: itemsOf(tracks), currentId: 1, nextId: 2, tracks },
      });
    },
    /** The party has changed; null ends it. */
    emitParty: party => emit({ type: 'party', party }),
  };
}
