import mapValues from 'lodash/mapValues.js';
import { MARKS } from '../../protocol/marks.js';
import { itemsIn } from './itemsIn.js';
import { createMarkField } from './markField.js';

/** The table that keeps each field on this device. */
const TABLES = {
  track: {
    liked: 'likes-1',
    rating: 'ratings-1',
    resumeMs: 'resume-places-1',
    playCount: 'play-counts-1',
    lastPlayedAt: 'last-plays-1',
  },
  album: { liked: 'album-likes-1', rating: 'album-ratings-1' },
  artist: { liked: 'artist-likes-1' },
};

/** The listener's own fields by subject, as in `marks.album.rating.set(album, 80)`. */
export function createMarks({
  platform: { clock },
  api,
  tables,
  outbox,
  changes,
}) {
  const marks = mapValues(TABLES, (fields, subject) =>
    mapValues(fields, (table, field) => {
      const choices = tables.inMemory(table, row => field in row);
      return createMarkField({ subject, field, choices, clock, outbox });
    }),
  );

  api.observe(() => {
    const delivered = outbox.deliveredSequence();
    return answer => {
      for (const [subject, fields] of Object.entries(marks)) {
        const items = itemsIn(answer, subject);
        for (const { loaded, reconcile } of Object.values(fields)) {
          loaded.then(() => reconcile(items, delivered));
        }
      }
    };
  });
  // Every answer is read, so these reach each heart and star, in the queue and on any screen.
  for (const [field, { topic }] of Object.entries(MARKS)) {
    changes.on([topic], () => api.get('/marks/recent', { query: { field } }));
  }

  return {
    ...marks,
    /** Counts the finish at `place` in the outbox ahead of the server. */
    countPlay(track, place) {
      const { playCount, lastPlayedAt } = marks.track;
      playCount.expect(track, (playCount.get(track) ?? 0) + 1, place);
      lastPlayedAt.expect(track, new Date(clock.now()).toISOString(), place);
    },
  };
}
