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
    tables: { track: 'track_ratings', album: 'album_ratings' },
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

const joinAs = (alias, field) => (caller, subject) => {
  const { table, key } = markTable({ subject, field });
  return sql`left join ${table} ${alias} on ${alias}.${key} = ${ROWS[subject]}.id and ${alias}.user_id = ${caller.userId}`;
};

// The caller's own mark on a track `t`, an album `al` or an artist `ar`.
export const joinLike = joinAs(raw('lk'), 'liked');
export const joinRating = joinAs(raw('rt'), 'rating');
export const joinResumePlace = joinAs(raw('rp'), 'resumeMs');

export const joinPlays = caller =>
  sql`left join play_totals pt on pt.track_id = t.id and pt.user_id = ${caller.userId}`;

/** The `from` of a list, with the marks that it is sorted or filtered by. With any, it is `personal`. */
export function withMarks(
  rows,
  caller,
  subject,
  { sort, liked, minRating, played },
) {
  const joins = [
    (liked || sort === 'liked') && joinLike(caller, subject),
    (minRating || sort === 'rating') && joinRating(caller, subject),
    (played || ['played', 'plays'].includes(sort)) && joinPlays(caller),
  ].filter(Boolean);
  return { from: join([rows, ...joins], ' '), personal: joins.length > 0 };
}

export const markFilters = ({ liked, minRating, played }) => [
  liked && sql`lk.liked`,
  minRating && sql`rt.rating >= ${minRating}`,
  played && sql`pt.plays > 0`,
];

/** The key of a negative value, which puts the rows that have none last. */
export const orLast = value => numberKey(sql`coalesce(${value}, 0)`);
export const recentlyLiked = orLast(
  sql`case when lk.liked then newest_first(lk.at) end`,
);
export const bestRated = orLast(sql`-rt.rating`);
