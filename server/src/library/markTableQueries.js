import sql, { join, raw } from 'sql-template-tag';
import { numberKey } from './listQueries.js';

const FIELDS = {
  liked: {
    column: 'liked',
    type: 'boolean',
    tables: { track: 'likes', album: 'album_likes', artist: 'artist_likes' },
  },
  rating: {
    column: 'rating',
    type: 'smallint',
    tables: {
      track: 'track_ratings',
      album: 'album_ratings',
      artist: 'artist_ratings',
    },
  },
  resumeMs: {
    column: 'resume_ms',
    type: 'integer',
    tables: { track: 'resume_places' },
  },
};

/** Where one of protocol/marks.js is kept: its table, the `key` that names its subject, and its value's `column`. */
export function markTable({ subject, field }) {
  const { column, type, tables } = FIELDS[field];
  return {
    subject,
    type,
    table: raw(tables[subject]),
    key: raw(`${subject}_id`),
    column: raw(column),
  };
}

const ROWS = { track: raw('t'), album: raw('al'), artist: raw('ar') };

const joinAs =
  (usualAlias, field) =>
  (caller, subject, alias = usualAlias) => {
    const { table, key } = markTable({ subject, field });
    return sql`left join ${table} ${alias} on ${alias}.${key} = ${ROWS[subject]}.id and ${alias}.user_id = ${caller.userId}`;
  };

// The caller's own mark on a track `t`, an album `al` or an artist `ar`.
export const joinLike = joinAs(raw('lk'), 'liked');
export const joinRating = joinAs(raw('rt'), 'rating');
export const joinResumePlace = joinAs(raw('rp'), 'resumeMs');

/** The user's last word on each track and mood, as rows `c`. */
export const latestMoodCorrections = userId => sql`(
  select distinct on (track_id, mood) * from mood_corrections where user_id = ${userId}
  order by track_id, mood, at desc, arrival desc) c`;

export const joinPlays = caller =>
  sql`left join play_totals pt on pt.track_id = t.id and pt.user_id = ${caller.userId}`;

/** The `from` of a list of albums or artists, with the marks that it needs. With any, it is `personal`. */
export function withMarks(rows, caller, subject, { sort, liked }) {
  const joins = [
    (liked || sort === 'liked') && joinLike(caller, subject),
    sort === 'rating' && joinRating(caller, subject),
  ].filter(Boolean);
  return { from: join([rows, ...joins], ' '), personal: joins.length > 0 };
}

/** The key of a negative value, which puts the rows that have none last. */
export const orLast = value => numberKey(sql`coalesce(${value}, 0)`);
export const recentlyLiked = orLast(
  sql`case when lk.liked then newest_first(lk.at) end`,
);
export const bestRated = orLast(sql`-rt.rating`);

/** For a like joined as `lk`. One that came without a date has the epoch. */
export const likeColumns = sql`
  coalesce(lk.liked, false) as liked, case when lk.liked then nullif(lk.at, 'epoch') end as "likedAt"`;
