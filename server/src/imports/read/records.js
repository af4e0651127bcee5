import { IMPORT_MAX } from '../../../../protocol/imports.js';
import { tooMany } from '../problems.js';
import { Entry, keyOf, noteFacts, text } from './entry.js';

/*
 * The common record, which every reader hands to `add`. All fields are optional. Times are Unix
 * milliseconds, and a rating is 20 for each star. A track may come in any number of records.
 *
 *   { track, liked, likedAt, rating, ratedAt, resumeMs, resumedAt, playCount, skipCount, lastPlayedAt }
 *   { track, listen: { at } }                                     a play, by its start
 *   { track, listen: { at, heardMs, reachedEnd, pressedNext } }   judged once the track's length is known
 *   { track, listen: { at, kind, positionMs, teaches, addsPlay, mood } }   one of Woodnote's own events
 *   { album: { title, artist, mbid }, liked, likedAt, rating, ratedAt }
 *   { artist: { name, mbid }, liked, likedAt }
 *   { playlist: { playlistId, name, comment, shared, rules, tracks: [track] } }   rules as in an .nsp file
 *   { track or album or artist, keptOut, keptOutAt }, { track, wrongMoods, correctedAt }
 *   { waveChoice: { genre, keptOutAt } or { letIn } or { name, settings } }       the last is a saved wave
 *
 * A track is { title, artist, albumArtist, album, durationMs, path, sizeBytes, mbid }, and has an `id`
 * if it is known to be this server's.
 */

/**
 * Gathers records into `entries`, one for each way in which a source names something, and `playlists`
 * of such entries. Whatever a reader passes on is checked here, so a reader need check nothing.
 */
export function createCollection() {
  const entries = new Map();
  const playlists = [];
  const waveChoices = [];
  const counts = {
    sources: 0,
    tracks: 0,
    listens: 0,
    playlistEntries: 0,
    unnamed: 0,
  };

  function count(what, added = 1, words = what) {
    if ((counts[what] += added) > IMPORT_MAX[what]) {
      throw tooMany(words, what);
    }
  }

  function entryFor(source, subject, given) {
    const key = keyOf(source, subject, given ?? {});
    let entry = entries.get(key);
    if (!entry) {
      entry = new Entry(source, subject, key);
      if (!entry.isNamed) {
        counts.unnamed += 1;
        return undefined;
      }
      count('tracks');
      entries.set(key, entry);
    }
    return entry;
  }

  function addPlaylist(source, playlist) {
    const { playlistId, name, comment, shared, rules, tracks = [] } = playlist;
    count('playlistEntries', tracks.length + 1, 'playlist entries');
    playlists.push({
      formerId: text(playlistId),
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
    if (entry && record.listen) {
      count('listens');
      entry.addListen(record.listen);
    } else if (entry) {
      noteFacts(entry, record);
    }
  }

  return {
    /** Gives the source its `add`, which passes over a falsy record. Two sources may tell of the same listens. */
    addSource() {
      const source = counts.sources++;
      return record => {
        if (record?.playlist) {
          addPlaylist(source, record.playlist);
        } else if (record?.waveChoice) {
          count('tracks');
          waveChoices.push(record.waveChoice);
        } else if (record) {
          addHistory(source, record);
        }
      };
    },

    /** Leaves out tracks of which the source says nothing but their names. */
    finish() {
      const listed = new Set(playlists.flatMap(playlist => playlist.entries));
      const hasHistory = entry =>
        entry.heard ||
        listed.has(entry) ||
        (entry.marks ?? entry.playCount ?? entry.skipCount);
      const kept = [...entries.values()].filter(hasHistory);
      entries.clear();
      return { entries: kept, playlists, waveChoices, unnamed: counts.unnamed };
    },
  };
}
