import { IMPORT_MAX } from '../../../../protocol/imports.js';
import { tooMany } from '../problems.js';

/*
 * The common record, which every reader hands to `add`. All fields are optional. Times are Unix
 * milliseconds, and a rating is 20 for each star. A track may come in any number of records.
 *
 *   { track, liked, likedAt, rating, ratedAt, resumeMs, resumedAt, playCount, skipCount, lastPlayedAt }
 *   { track, listen: { at } }                                     a play, by its start
 *   { track, listen: { at, heardMs, reachedEnd, pressedNext } }   judged once the track's length is known
 *   { track, listen: { at, kind, positionMs, teaches, addsPlay } }   one of Woodnote's own events
 *   { album: { title, artist, mbid }, liked, likedAt, rating, ratedAt }
 *   { artist: { name, mbid }, liked, likedAt }
 *   { playlist: { name, comment, shared, rules, tracks: [track] } }   rules as in an .nsp file
 *
 * A track is { title, artist, albumArtist, album, durationMs, path, sizeBytes, mbid }, and has an `id`
 * if it is known to be this server's.
 */

const TEXT_MAX_CHARS = 2000;
const INTEGER_MAX = 2 ** 31 - 1;
const COUNT_MAX = 1_000_000;
// Last.fm dates a listen of unknown time in 1970.
const EARLIEST_MS = Date.UTC(1990, 0);
const CLOCK_SLACK_MS = 86_400_000;

const text = value =>
  ['string', 'number'].includes(typeof value)
    ? String(value)
        .slice(0, TEXT_MAX_CHARS)
        .toWellFormed()
        .replaceAll('\0', '')
        .trim() || undefined
    : undefined;

const amount = (value, most) =>
  value >= 1 && value <= most ? Math.round(value) : undefined;

const time = value =>
  value >= EARLIEST_MS && value <= Date.now() + CLOCK_SLACK_MS
    ? Math.round(value)
    : undefined;

const tidyNames = given => ({
  id: text(given.id),
  title: text(given.title),
  artist: text(given.artist) ?? text(given.albumArtist) ?? text(given.name),
  album: text(given.album),
  path: text(given.path),
  mbid: text(given.mbid)?.toLowerCase(),
  durationMs: amount(given.durationMs, INTEGER_MAX),
  sizeBytes: amount(given.sizeBytes, Number.MAX_SAFE_INTEGER),
});

function noteFacts(entry, record) {
  const marks = [
    ['liked', Boolean(record.liked), record.likedAt],
    ['rating', amount(record.rating, 100), record.ratedAt],
    ['resumeMs', amount(record.resumeMs, INTEGER_MAX), record.resumedAt],
  ];
  for (const [field, value, at] of marks) {
    if (value) {
      entry.marks = { [field]: { value, at: time(at) }, ...entry.marks };
    }
  }
  const totals = {
    playCount: amount(record.playCount, COUNT_MAX),
    skipCount: amount(record.skipCount, COUNT_MAX),
    lastPlayedAt: time(record.lastPlayedAt),
  };
  for (const [field, value] of Object.entries(totals)) {
    if (value > (entry[field] ?? 0)) {
      entry[field] = value;
    }
  }
}

/**
 * Gathers records into `entries`, one for each way in which a source names something, and `playlists`
 * of such entries. Whatever a reader passes on is checked here, so a reader need check nothing.
 */
export function createCollection() {
  const entries = new Map();
  const playlists = [];
  const counts = {
    sources: 0,
    tracks: 0,
    listens: 0,
    playlistEntries: 0,
    unnamed: 0,
  };

  function count(what, added = 1, words = what) {
    if ((counts[what] += added) > IMPORT_MAX[what]) {
      throw tooMany(words, IMPORT_MAX[what]);
    }
  }

  function entryFor(source, subject, given) {
    const names = tidyNames(given ?? {});
    const name = subject === 'artist' ? names.artist : names.title;
    if (!(name ?? names.path ?? names.mbid ?? names.id)) {
      counts.unnamed += 1;
      return undefined;
    }
    const key = JSON.stringify([source, subject, names]);
    let entry = entries.get(key);
    if (!entry) {
      count('tracks');
      // A copy, since a parser's strings keep alive the whole chunks that they were cut from.
      entry = { source, subject, names: JSON.parse(key)[2], listens: [] };
      entries.set(key, entry);
    }
    return entry;
  }

  function addPlaylist(source, { name, comment, shared, rules, tracks = [] }) {
    count('playlistEntries', tracks.length + 1, 'playlist entries');
    playlists.push({
      name: text(name),
      comment: text(comment),
      shared: Boolean(shared),
      rules,
      entries: tracks.flatMap(track => entryFor(source, 'track', track) ?? []),
    });
  }

  function addHistory(source, record) {
    const subject = ['album', 'artist'].find(one => record[one]) ?? 'track';
    const entry = entryFor(source, subject, record[subject]);
    if (!entry) {
      return;
    }
    noteFacts(entry, record);
    if (record.listen) {
      count('listens');
      record.listen.at = time(record.listen.at);
      entry.listens.push(record.listen);
    }
  }

  return {
    /** Gives the source its `add`, which passes over a falsy record. Two sources may tell of the same listens. */
    addSource() {
      const source = counts.sources++;
      return record => {
        if (record?.playlist) {
          addPlaylist(source, record.playlist);
        } else if (record) {
          addHistory(source, record);
        }
      };
    },

    /** Leaves out tracks of which the source says nothing but their names. */
    finish() {
      const listed = new Set(playlists.flatMap(playlist => playlist.entries));
      const hasHistory = entry =>
        entry.listens.length > 0 ||
        listed.has(entry) ||
        (entry.marks ?? entry.playCount ?? entry.skipCount);
      const kept = [...entries.values()].filter(hasHistory);
      entries.clear();
      return { entries: kept, playlists, unnamed: counts.unnamed };
    },
  };
}
