import keyBy from 'lodash/keyBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { DAY_MS, splitSpan } from '../../../../protocol/calendar.js';
import { findAlbums } from '../../library/albumQueries.js';
import { findArtists } from '../../library/artistQueries.js';
import { findTracks } from '../../library/trackQueries.js';
import { calendarIn, stepOf } from './periods.js';
import { rankPlays } from './rankingQueries.js';
import {
  countUndatedPlays,
  countWaveLikes,
  findFirstPlay,
  sumByTime,
  sumPlays,
} from './timeQueries.js';

const FINDERS = { track: findTracks, album: findAlbums, artist: findArtists };

const sumOf = rows =>
  Object.fromEntries(
    ['plays', 'durationMs', 'waveFinishes', 'waveSkips'].map(name => [
      name,
      sumBy(rows, row => row?.[name] ?? 0),
    ]),
  );

async function describeTime(db, caller, period) {
  const rows = await sumByTime(db, caller, period);
  const [byDay, byHour] = [keyBy(rows, 'day'), keyBy(rows, 'weekHour')];
  const daysOf = ({ from, to }) =>
    range(Date.parse(from) / DAY_MS, Date.parse(to) / DAY_MS + 1).map(
      day => byDay[day],
    );
  const step = stepOf(period);
  const steps = splitSpan(period, step).map(span => ({
    ...span,
    ...sumOf(daysOf(span)),
  }));
  return {
    ...sumOf(steps),
    step,
    steps,
    playsByHour: range(7).map(day =>
      range(24).map(hour => byHour[24 * day + hour]?.plays ?? 0),
    ),
  };
}

async function describeMusic(db, caller, period, limit) {
  const { tracks, albums, artists, newAlbums, newArtists } = await rankPlays(
    db,
    caller,
    period,
    limit,
  );
  async function named(subject, { top }) {
    const sums = keyBy(top, 'id');
    const items = await FINDERS[subject](
      db,
      caller,
      top.map(({ id }) => id),
    );
    return items.map(item => ({ [subject]: item, ...sums[item.id] }));
  }
  return {
    counts: {
      tracks: tracks.total,
      albums: albums.total,
      artists: artists.total,
      newAlbums: newAlbums.total,
      newArtists: newArtists.total,
    },
    topTracks: await named('track', tracks),
    topAlbums: await named('album', albums),
    topArtists: await named('artist', artists),
    newAlbums: await named('album', newAlbums),
    newArtists: await named('artist', newArtists),
  };
}

/** What the caller's plays add up to. Without dates, from their first play until today. */
export async function describeListening(
  db,
  caller,
  { timeZone, limit, ...days },
) {
  const calendar = calendarIn(timeZone);
  const asked = calendar.read(days);
  const first = await findFirstPlay(db, caller, calendar.read({}));
  const firstDay = first ? calendar.dayAt(first.at) : null;
  const from =
    days.from ?? (firstDay && firstDay < asked.to ? firstDay : asked.to);
  const period = calendar.read({ from, to: asked.to });
  const before = calendar.before(period, new Date());
  const [time, music, waveLikes, earlier, undatedPlays] = await Promise.all([
    describeTime(db, caller, period),
    describeMusic(db, caller, period, limit),
    countWaveLikes(db, caller, period),
    before && sumPlays(db, caller, before),
    countUndatedPlays(db, caller),
  ]);
  return {
    from,
    to: period.to,
    firstDay,
    ...time,
    ...music,
    waveLikes,
    earlier,
    undatedPlays,
  };
}
