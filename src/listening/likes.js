import { createTrackField } from './trackField.js';

export function createLikes({ platform, api, tables, outbox, changes }) {
  const liked = createTrackField({
    field: 'liked',
    choices: tables.inMemory('likes-1', row => 'liked' in row),
    clock: platform.clock,
    api,
    outbox,
  });
  // The field reads every answer, so this one reaches each heart, in the queue and on any screen.
  changes.on(['likes'], () =>
    api.get('/marks/recent', { query: { field: 'liked' } }),
  );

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
