import { playlistIdsIn } from '../../../../protocol/rules/fields.js';
import { RuleError, readRules } from '../../../../protocol/rules/readRules.js';
import { badRequest, notFound } from '../../errors.js';
import { needsFeels } from './fieldQueries.js';
import { selectTrackIds } from './selectionQueries.js';

function readGiven(given) {
  try {
    return readRules(typeof given === 'string' ? JSON.parse(given) : given);
  } catch (error) {
    if (error instanceof SyntaxError) {
      throw badRequest('The rules are not valid JSON', 'bad_rules');
    }
    throw error instanceof RuleError
      ? badRequest(error.message, error.code)
      : error;
  }
}

/**
 * Looks up what rules name beyond a track's own row. `findIncluded(db, caller, id)` gives a playlist
 * that the caller can see, with the `rules` and the `owner` of a smart one.
 */
export function createRuleResolver({ feelsFor, findIncluded }) {
  /** `met` holds each smart playlist's tracks, so that one is worked out once however often it is included. */
  async function contentsOf(db, caller, id, met) {
    const playlist = await findIncluded(db, caller, id);
    if (!playlist?.rules) {
      // One that was since deleted, or is no longer shared, holds nothing.
      return playlist ? {} : { trackIds: [] };
    }
    if (!met.has(id)) {
      // Two edits at once can close a circle, which ends here.
      met.set(id, []);
      met.set(id, await select(db, playlist.owner, playlist.rules, met));
    }
    return { trackIds: met.get(id) };
  }

  /** What `compileRule` needs. */
  async function scopeOf(db, caller, rules, met = new Map()) {
    const playlists = new Map();
    for (const id of playlistIdsIn(rules)) {
      playlists.set(id, await contentsOf(db, caller, id, met));
    }
    const feels = needsFeels(rules) ? await feelsFor(caller) : undefined;
    return { caller, playlists, feels };
  }

  /** The ids of the caller's tracks that the rules choose, in order. */
  async function select(db, caller, rules, met) {
    return selectTrackIds(db, rules, await scopeOf(db, caller, rules, met));
  }

  /** Refuses rules that name a playlist which the caller cannot see, or that lead back to `ownId`. */
  async function checkIncluded(db, caller, rules, ownId) {
    const waiting = [{ owner: caller, rules }];
    const met = new Set();
    for (const including of waiting) {
      for (const id of playlistIdsIn(including.rules)) {
        if (id === ownId) {
          throw badRequest(
            'A playlist cannot include itself, not even through another',
            'playlist_includes_itself',
          );
        }
        const playlist = await findIncluded(db, including.owner, id);
        if (!playlist && including.rules === rules) {
          throw notFound('Playlist');
        }
        if (ownId && playlist?.rules && !met.has(id)) {
          met.add(id);
          waiting.push(playlist);
        }
      }
    }
  }

  /** Rules from a request, as an object or as JSON text, checked and spelled alike. */
  async function accept(db, caller, given, ownId) {
    const rules = readGiven(given);
    await checkIncluded(db, caller, rules, ownId);
    return rules;
  }

  return { accept, scopeOf, select, feelsFor };
}
