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
          items: tracks.map((track, place) => ({
            id: place + 1,
            trackId: track.id,
            source: 'manual',
          })),
          currentId: 1,
          naturalOrder: null,
          context: { kind: 'queue' },
          feed: null,
          repeat: 'off',
          positionMs,
          listening: { fromMs: 0, spans: [] },
        },
      }),
    /** The party has changed; null ends it. */
    emitParty: party => emit({ type: 'party', party }),
  };
}
