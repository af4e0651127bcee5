import keyBy from 'lodash/keyBy.js';
import { FINDERS } from '../../library/items.js';
import {
  countUndatedPlays,
  countWaveLikes,
  countWavePicks,
  findFirstPlay,
  findHeardBefore,
  findPlayColumns,
  findPlayedIds,
} from './figureQueries.js';
import { calendarIn, inParts } from './periods.js';
import { rankPlays } from './rankings.js';
import { sumOverTime, sumPlays } from './timeSums.js';
import { createTrackTables } from './trackTables.js';

// Reading the plays takes longest, and PostgreSQL builds a JSON array on one core.
const READERS = 3;

async function describeRankings(db, caller, rankings) {
  const { counts, topTracks, topAlbums, topArtists, newAlbums, newArtists } =
    rankings;
  async function named(subject, top) {
    const sums = keyBy(top, 'id');
    const items = await FINDERS[subject](
      db,
      caller,
      top.map(({ id }) => id),
    );
    return items.map(item => ({ [subject]: item, ...sums[item.id] }));
  }
  return {
    counts,
    topTracks: await named('track', topTracks),
    topAlbums: await named('album', topAlbums),
    topArtists: await named('artist', topArtists),
    newAlbums: await named('album', newAlbums),
    newArtists: await named('artist', newArtists),
  };
}

/** Without dates, a period runs from the caller's first play until today. */
async function findPeriods(db, caller, { timeZone, from, to }) {
  const calendar = calendarIn(timeZone);
  const last = calendar.read({ from, to }).to;
  const first = await findFirstPlay(db, caller, calendar.read({}));
  const firstDay = first ? calendar.dayAt(first.at) : null;
  const period = calendar.read({
    from: from ?? (firstDay && firstDay < last ? firstDay : last),
    to: last,
  });
  return { firstDay, period, before: calendar.before(period, new Date()) };
}

/** Returns a function that tells what the caller's plays between two dates add up to. */
export function createFigures(db) {
  const tracksOf = createTrackTables(db);
  return async function describeListening(caller, { limit, ...days }) {
    const { firstDay, period, before } = await findPeriods(db, caller, days);
    const [
      tracks,
      plays,
      earlierPlays,
      heardBefore,
      waveDays,
      waveLikes,
      undatedPlays,
    ] = await Promise.all([
      tracksOf(caller),
      Promise.all(
        inParts(period, READERS).map(part => findPlayColumns(db, caller, part)),
      ),
      before && findPlayedIds(db, caller, before),
      findHeardBefore(db, caller, period),
      countWavePicks(db, caller, period),
      countWaveLikes(db, caller, period),
      countUndatedPlays(db, caller),
    ]);
    const { playsByTrack, ...sums } = sumOverTime(
      period,
      tracks,
      plays,
      waveDays,
    );
    const rankings = rankPlays(tracks, playsByTrack, heardBefore, limit);
    return {
      from: period.from,
      to: period.to,
      firstDay,
      ...sums,
      ...(await describeRankings(db, caller, rankings)),
      earlier: before && sumPlays(tracks, earlierPlays),
      waveLikes,
      undatedPlays,
    };
  };
}
