import sql, { empty, join, raw } from 'sql-template-tag';
import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { WAVE_MOODS } from '../../../../protocol/rules/fields.js';
import { joinLike, joinRating } from '../markTableQueries.js';
import { compileRule } from '../rules/conditionQueries.js';
import {
  joinsNamed,
  joinsOf,
  moodBits,
  trackFirstYear,
} from '../rules/fieldQueries.js';
import { trackIsVisible } from '../visibilityQueries.js';

const itself = key => sql`select ${key}`;
const each = key => sql`select unnest(${key})`;
const ifTrue = key => sql`select true where ${key}`;
const starsUpTo = key =>
  sql`select generate_series(1, ${key} / ${RATING_PER_STAR}::integer)`;
const moodsIn = key => sql`
  select mood from unnest(${WAVE_MOODS}::text[]) with ordinality as moods (mood, place)
  where ${key} & (1 << place::integer - 1) > 0`;

/**
 * Tracks are first counted by the `key` of each kind, which leaves few rows. `values(key)` then gives
 * the chips that such a row stands for, and may read its album `al`.
 */
const SHARED = {
  genre: { key: () => sql`t.genres`, values: each },
  decade: { key: () => sql`${trackFirstYear} / 10 * 10`, values: itself },
  label: { ofAlbum: true, values: () => each(sql`al.labels`) },
  releaseType: { ofAlbum: true, values: () => itself(sql`al.release_type`) },
  format: { key: () => sql`t.codec`, values: itself },
  lossless: { key: () => sql`t.lossless`, values: ifTrue },
  mood: { key: moodBits, values: moodsIn },
};
const KINDS = {
  tracks: {
    ...SHARED,
    liked: { join: 'like', key: () => sql`lk.liked`, values: ifTrue },
    rating: { join: 'rating', key: () => sql`rt.rating`, values: starsUpTo },
    unplayed: {
      join: 'plays',
      key: () => sql`coalesce(pt.plays, 0) = 0`,
      values: ifTrue,
    },
  },
  albums: {
    ...SHARED,
    liked: { ofAlbum: true, values: () => ifTrue(sql`lk.liked`) },
    rating: { ofAlbum: true, values: () => starsUpTo(sql`rt.rating`) },
  },
};

/** `{ kind, value, count }` for the chips of those kinds that some of the list's tracks or albums under `rules` have. */
export function countChips(db, list, kindNames, rules, scope) {
  const { caller } = scope;
  const kinds = kindNames.map(name => ({ name, ...KINDS[list][name] }));
  const byAlbum = list === 'albums' || kinds.some(kind => kind.ofAlbum);
  const keys = [
    ...(byAlbum ? [sql`t.album_id`] : []),
    ...kinds.flatMap(({ name, key }) =>
      key ? sql`${key(scope)} as ${raw(name)}` : [],
    ),
  ];
  const joins = [...joinsOf(rules), ...kinds.map(kind => kind.join)];
  const album = sql`join albums al on al.id = alike.album_id ${joinLike(caller, 'album')} ${joinRating(caller, 'album')}`;
  const count =
    list === 'albums' ? sql`count(distinct alike.album_id)` : sql`sum(tracks)`;
  const counts = kinds.map(
    ({ name, values, ofAlbum }) => sql`
      select ${name} as kind, to_json(value) as value, ${count}::integer as count
      from alike ${ofAlbum ? album : empty}, lateral (${values(raw(`alike.${name}`))}) chip (value)
      where value is not null group by chip.value`,
  );
  return db.rows(sql`
    with alike as materialized (
      select ${join(keys)}, count(*)::integer as tracks from tracks t ${joinsNamed(joins, caller)}
      where ${trackIsVisible(caller)} and ${compileRule(rules, scope)}
      group by ${raw(keys.map((key, at) => at + 1).join())})
    ${join(counts, ' union all ')}`);
}
