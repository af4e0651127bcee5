import { createTrackField } from './trackField.js';

export function createLikes({ platform, api, tables, outbox }) {
  const liked = createTrackField({
    field: 'liked',
    choices: tables.inMemory('likes-1', row => 'liked' in row),
    clock: platform.clock,
    api,
    outbox,
  });

  /** `moment` is the `{ positionMs, waveSessionId }` of a track that is playing. */
  const toggleAll = (tracks, moment) =>
    liked.set(
      tracks.map(track => {
        const value = !liked.get(track);
        const kind = value ? 'like' : 'unlike';
        return { value, event: { kind, trackId: track.id, ...moment } };
      }),
    );

  return {
    isLiked: liked.get,
    subscribe: liked.subscribe,
    toggle: (track, moment) => toggleAll([track], moment),
    toggleAll,
  };
}
