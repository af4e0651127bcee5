import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { DAY_MS } from '../../../protocol/calendar.js';
import { isInSeason } from '../../../protocol/defaultKeepOuts.js';
import { genreKey } from '../../../protocol/genreKey.js';
import { meansChristmas } from '../../../protocol/genreMeanings.js';
import { namesNobody } from '../../../protocol/library.js';
import { findAlbums } from '../library/albumQueries.js';
import { findArtists } from '../library/artistQueries.js';
import { createFactCache } from '../library/factCache.js';
import { findTotals } from '../library/totalsQueries.js';
import { calendarIn } from '../listening/history/periods.js';
import { findKeepOuts } from '../wave/keepOuts/keepOutQueries.js';
import { findRevisions } from '../wave/model/modelQueries.js';
import { chooseMixes, inOrderOfDay } from './dailyChoice.js';
import {
  findForgottenAlbums,
  findLastArrival,
  findPlayedAlbums,
} from './suggestionQueries.js';

const RECENT_MS = 90 * DAY_MS;
const FORGOTTEN = { shown: 6, drawn: 12 };

/** What the listener keeps out of the wave is not suggested either. */
function welcomeFilter(keepOuts, start) {
  const keys = new Set(keepOuts.map(({ kind, target }) => kind + target));
  const isGenreOut = genre =>
    keys.has(`genre${genreKey(genre)}`) ||
    (meansChristmas(genre) && !isInSeason('christmas', start.getTime()));
  return ({ albumId, artistId, genres }) =>
    !keys.has(`album${albumId}`) &&
    !keys.has(`artist${artistId}`) &&
    !genres.some(isGenreOut);
}

async function describeMixes(db, caller, mixes) {
  const allShown = mixes.flatMap(({ shown }) => shown);
  const [albums, artists] = (
    await Promise.all([
      findAlbums(db, caller, map(allShown, 'albumId')),
      findArtists(db, caller, map(allShown, 'artistId')),
    ])
  ).map(found => keyBy(found, 'id'));
  return mixes
    .map(({ kind, id, shown }) => {
      const artistNames = uniq(
        shown.map(({ artistId }) => artists[artistId]?.name),
      ).filter(name => name && !namesNobody(name));
      return {
        kind,
        id,
        name: kind === 'genre' ? id : artistNames[0],
        artistNames,
        artworks: shown
          .map(({ albumId }) => albums[albumId])
          .filter(album => album?.artworkId),
      };
    })
    .filter(({ name }) => name);
}

/**
 * Gives `suggest(caller, timeZone)`: their mixes and forgotten favourites. Both follow from the
 * date and from what was played before it, so they stay the same all day, on any device and process.
 */
export function createSuggestions(db) {
  const { remember } = createFactCache();

  async function choose(caller, { day, start, since, keepOuts }) {
    const [played, forgotten] = await Promise.all([
      findPlayedAlbums(db, caller, {
        start,
        recentFrom: since,
        keptOutTrackIds: keepOuts
          .filter(({ kind }) => kind === 'track')
          .map(({ target }) => target),
      }),
      findForgottenAlbums(db, caller, { since }),
    ]);
    const isWelcome = welcomeFilter(keepOuts, start);
    const mixes = chooseMixes(played.filter(isWelcome), day);
    const drawn = inOrderOfDay(forgotten.filter(isWelcome), day);
    return {
      mixes: await describeMixes(db, caller, mixes),
      forgottenIds: map(drawn.slice(0, FORGOTTEN.drawn), 'albumId'),
    };
  }

  /** One that has been played since the draw makes way for the next. */
  async function stillForgotten(caller, among, since) {
    const [albums, forgotten] = await Promise.all([
      findAlbums(db, caller, among),
      findForgottenAlbums(db, caller, { since, among }),
    ]);
    const byAlbum = keyBy(forgotten, 'albumId');
    return albums
      .filter(({ id }) => byAlbum[id])
      .map(album => ({
        ...album,
        lastPlayedAt: byAlbum[album.id].lastPlayedAt,
      }))
      .slice(0, FORGOTTEN.shown);
  }

  return async function suggest(caller, timeZone) {
    const calendar = calendarIn(timeZone);
    const day = calendar.dayAt(Date.now());
    const { start } = calendar.read({ from: day, to: day });
    const since = new Date(start - RECENT_MS);
    const [keepOuts, library, revisions, arrival] = await Promise.all([
      findKeepOuts(db, caller.userId),
      findTotals(db, caller),
      findRevisions(db, caller.userId),
      findLastArrival(db, caller, start),
    ]);
    const basis = { day, start, since, keepOuts };
    const { mixes, forgottenIds } = await remember(
      [caller.userId, basis, library.revision, revisions?.history, arrival],
      () => choose(caller, basis),
    );
    return {
      mixes,
      forgotten: await stillForgotten(caller, forgottenIds, since),
    };
  };
}
