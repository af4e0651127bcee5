import sql, { empty, join } from 'sql-template-tag';
import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { WAVE_MOODS, fieldsIn } from '../../../../protocol/rules/fields.js';
import { joinLike, joinPlays, joinRating } from '../markTableQueries.js';
import {
  joinAnalysis,
  readableTrackPath,
  trackArtworkId,
} from '../trackQueries.js';

const JOINS = {
  album: () => sql`join albums al on al.id = t.album_id and al.available`,
  albumLike: caller => joinLike(caller, 'album', sql`al_lk`),
  albumRating: caller => joinRating(caller, 'album', sql`al_rt`),
  like: caller => joinLike(caller, 'track'),
  rating: caller => joinRating(caller, 'track'),
  plays: joinPlays,
  analysis: () => joinAnalysis,
};

/** The joins of those names, each once, to follow tracks `t`. */
export const joinsNamed = (names, caller) =>
  join(
    Object.entries(JOINS).map(([name, joinFor]) =>
      names.includes(name) ? joinFor(caller) : empty,
    ),
    ' ',
  );

// The wave keeps feels in memory, and hands them over as a byte for each track id, 0 where unknown.
const feelIn = bytes =>
  sql`nullif(get_byte(${bytes}::bytea, least(t.id, ${bytes.length - 1})::integer), 0)`;

/** A bit for each of WAVE_MOODS that a track `t` fits. */
export const moodBits = ({ feels }) => feelIn(feels.moods);
export const moodBit = mood => 1 << WAVE_MOODS.indexOf(mood);

export const trackFirstYear = sql`coalesce(t.original_year, t.year)`;

const one = (value, more) => ({ value, ...more });

const several = values => ({
  values,
  some: test =>
    sql`(${values} <> '{}' and exists (select from unnest(${values}) as one where ${test(sql`one`)}))`,
  sort: sql`lower((${values})[1])`,
});

// Most rows have one artist, and are spared the walk through an array.
const someArtistIn = (
  { first, ids, count },
  wanted,
) => sql`(${first} in (${wanted})
  or ${count} > 1 and exists (select from unnest(${ids}[:${count}]) as one where one in (${wanted})))`;

const artistsOf = (row, count = sql`cardinality(${row}.artist_ids)`) => ({
  name: sql`${row}.artist_name`,
  first: sql`${row}.artist_id`,
  ids: sql`${row}.artist_ids`,
  count,
});

/** Goes by the credit as it is written, and by each artist in it. */
const credit = (artists, sort) => ({
  some: test =>
    sql`(${test(artists.name)} or ${someArtistIn(artists, sql`select id from artists where ${test(sql`name`)}`)})`,
  sort,
});

const from = (joins, fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, { ...field, joins }]),
  );

// A tag that gives only a year or a month stands for its first day.
const taggedDay = date =>
  one(sql`left(${date} || '-01-01', 10)`, { isDay: true });
const stars = value => one(value, { unset: 0, scale: RATING_PER_STAR });
// An imported mark that had no date is dated at the epoch.
const markedAt = (row, isSet) =>
  one(sql`case when ${isSet} then nullif(${row}.at, 'epoch') end`);

/**
 * Where each of protocol's FIELDS is found: its one `value`, which may be a function of the scope,
 * or `some(test)` for several. `unset` stands in for null, and `scale` turns a rule's unit into the column's.
 */
const COLUMNS = {
  ...from([], {
    title: one(sql`t.title`, { sort: sql`t.sort_title` }),
    artist: credit(
      artistsOf(sql`t`, sql`t.own_artists`),
      sql`(select sort_name from artists where id = t.artist_id)`,
    ),
    genre: {
      ...several(sql`t.genres`),
      // Testing the few names first lets the index find their tracks.
      some: test =>
        sql`t.genres && array(select genre from genre_totals where ${test(sql`genre`)})`,
    },
    composer: several(sql`t.composers`),
    conductor: several(sql`t.conductors`),
    performer: several(sql`t.performers`),
    work: one(sql`t.work`),
    movement: one(sql`t.movement`),
    discSubtitle: one(sql`t.disc_subtitle`),
    comment: one(sql`t.comment`),
    mood: several(sql`t.tag_moods`),
    year: one(sql`t.year`),
    originalYear: one(sql`t.original_year`),
    firstYear: one(trackFirstYear),
    date: taggedDay(sql`t.release_date`),
    originalDate: taggedDay(sql`t.original_date`),
    trackNumber: one(sql`t.track_number`),
    discNumber: one(sql`t.disc_number`),
    hasLyrics: one(sql`t.has_lyrics`),
    spoken: one(sql`t.spoken`),
    duration: one(sql`t.duration_ms`, { scale: 1000, isRounded: true }),
    codec: one(sql`t.codec`),
    fileType: one(sql`split_part(t.path, '.', -1)`),
    lossless: one(sql`t.lossless`),
    bitRate: one(sql`t.bit_rate_kbps`),
    bitDepth: one(sql`t.bit_depth`),
    sampleRate: one(sql`t.sample_rate`),
    channels: one(sql`t.channels`),
    size: one(sql`t.size_bytes`),
    filePath: one(readableTrackPath),
    folder: one(readableTrackPath),
    dateAdded: one(sql`t.added_at`),
    dateModified: one(sql`to_timestamp(t.modified_ms / 1000::float8)`),
    artistLoved: one(({ caller }) =>
      someArtistIn(
        artistsOf(sql`t`),
        sql`select artist_id from artist_likes where user_id = ${caller.userId} and liked`,
      ),
    ),
    waveMood: one(moodBits, { needsFeels: true }),
    intensity: one(({ feels }) => sql`(${feelIn(feels.intensities)} - 1)`, {
      needsFeels: true,
    }),
    artistId: several(sql`t.artist_ids`),
    albumId: one(sql`t.album_id`),
    musicFolderId: one(sql`t.folder_id`),
    id: one(sql`t.id`),
  }),
  ...from(['album'], {
    album: one(sql`al.title`, { sort: sql`al.sort_title` }),
    albumArtist: credit(artistsOf(sql`al`), sql`al.sort_artist`),
    albumArtistId: several(sql`al.artist_ids`),
    label: several(sql`al.labels`),
    catalogNumber: several(sql`al.catalog_numbers`),
    edition: one(sql`al.edition`),
    releaseType: one(sql`al.release_type`),
    compilation: one(sql`al.release_type = 'compilation'`),
    hasCoverArt: one(sql`${trackArtworkId} is not null`, { needsTrack: true }),
  }),
  ...from(['album', 'albumLike'], {
    albumLoved: one(sql`al_lk.liked`, { unset: false }),
  }),
  ...from(['album', 'albumRating'], { albumRating: stars(sql`al_rt.rating`) }),
  ...from(['like'], {
    loved: one(sql`lk.liked`, { unset: false }),
    dateLoved: markedAt(sql`lk`, sql`lk.liked`),
  }),
  ...from(['rating'], {
    rating: stars(sql`rt.rating`),
    dateRated: markedAt(sql`rt`, sql`rt.rating > 0`),
  }),
  ...from(['plays'], {
    playCount: one(sql`pt.plays`, { unset: 0 }),
    skipCount: one(sql`pt.skips`, { unset: 0 }),
    lastPlayed: one(sql`pt.last_played_at`, {
      // Never is longer ago than any play.
      sort: sql`coalesce(pt.last_played_at, '-infinity')`,
    }),
  }),
  ...from(['analysis'], {
    bpm: one(sql`coalesce(an.bpm, t.tag_bpm)`, { isRounded: true }),
  }),
};

/** A field's column, with its `value` worked out for the scope. */
export function columnOf(field, scope) {
  const column = COLUMNS[field];
  return typeof column.value === 'function'
    ? { ...column, value: column.value(scope) }
    : column;
}

export const joinsOf = rule =>
  fieldsIn(rule).flatMap(field => COLUMNS[field].joins);

/** Whether a rule can be tested on an album `al`, without its tracks. */
export const isAboutAlbums = rule =>
  fieldsIn(rule)
    .map(field => COLUMNS[field])
    .every(({ joins, needsTrack }) => joins.includes('album') && !needsTrack);

export const needsFeels = rules =>
  fieldsIn(rules).some(field => COLUMNS[field].needsFeels);
