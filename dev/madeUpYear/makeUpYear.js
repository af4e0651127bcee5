import sumBy from 'lodash/sumBy.js';
import { createChance } from '../demoMusic/chance.js';
import {
  DAYS,
  FAVOURITES,
  HOLIDAY,
  OFTEN_SKIPPED,
  PHASES,
  SITTINGS,
} from './habits.js';

const WAVE_SHARE = 0.6;

function appeal({ title, album, mood }, { daysAgo, moods }) {
  const { found, peak, left = 0, fondness } = PHASES[album];
  if (daysAgo > found || daysAgo < left) {
    return 0;
  }
  const craze = 1 + 3 * Math.exp(-(((daysAgo - peak) / 35) ** 2));
  return (
    fondness *
    craze *
    (moods.includes(mood) ? 1 : 0.12) *
    (FAVOURITES.includes(title) ? 1.8 : 1)
  );
}

/** The wave misses less often as the year goes on. */
const skipShare = ({ title }, daysAgo) =>
  (0.1 + (0.3 * daysAgo) / DAYS) * (OFTEN_SKIPPED.includes(title) ? 2.2 : 1);

function* sittingsUntil(now, { between }) {
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    const atHour = hour =>
      new Date(
        now.getFullYear(),
        now.getMonth(),
        now.getDate() - daysAgo,
        0,
        0,
        hour * 3600,
      );
    const day = atHour(12);
    const isAway = daysAgo <= HOLIDAY.from && daysAgo >= HOLIDAY.until;
    const season = 1 + 0.25 * Math.cos(((day.getMonth() + 1.5) * Math.PI) / 6);
    for (const { hour, share, minutes, moods } of SITTINGS[
      day.getDay() % 6 === 0 ? 'weekend' : 'weekday'
    ]) {
      if (!isAway && between(0, 1) < share) {
        const start = atHour(hour + between(-0.9, 0.9)).getTime();
        const end = start + minutes * season * between(0.5, 1.5) * 60_000;
        yield { daysAgo, moods, start, end: Math.min(end, now - 90 * 60_000) };
      }
    }
  }
  // Whenever this is made, something played an hour ago.
  yield {
    daysAgo: 0,
    moods: ['calm', 'upbeat'],
    start: now - 75 * 60_000,
    end: now - 55 * 60_000,
  };
}

/**
 * The events of a listener with the habits of `habits.js`, oldest first, by this machine's clock.
 * `tracks` are the demo's pieces, each with its `id` and `durationMs`.
 */
export function makeUpYear(tracks, now) {
  const chance = createChance('a year of listening');
  const happens = share => chance.between(0, 1) < share;
  const liked = new Set();
  const events = [];

  function draw(sitting, recent) {
    const weight = track =>
      appeal(track, sitting) * (recent.includes(track) ? 0.01 : 1);
    let left = chance.between(0, sumBy(tracks, weight));
    return tracks.find(track => (left -= weight(track)) < 0);
  }

  function listen(sitting) {
    const waveSessionId = happens(WAVE_SHARE)
      ? `made-up-${events.length}`
      : undefined;
    const heard = [];
    let time = sitting.start;
    const record = (kind, track, positionMs) =>
      events.push({
        id: `made-up-${events.length}`,
        trackId: track.id,
        kind,
        positionMs,
        at: new Date(time),
        teaches: true,
        waveSessionId,
      });

    function hear(track) {
      const isSkipped = happens(
        waveSessionId ? skipShare(track, sitting.daysAgo) : 0.04,
      );
      const positionMs = isSkipped
        ? Math.round(chance.between(3000, 24_000))
        : track.durationMs;
      time += positionMs;
      heard.push(track);
      if (
        !isSkipped &&
        FAVOURITES.includes(track.title) &&
        !liked.has(track) &&
        happens(0.2)
      ) {
        liked.add(track);
        record('like', track, positionMs);
      }
      record(isSkipped ? 'skip' : 'finish', track, positionMs);
    }

    while (time < sitting.end) {
      const chosen = draw(sitting, heard.slice(-8));
      tracks
        .filter(track =>
          waveSessionId ? track === chosen : track.album === chosen.album,
        )
        .forEach(hear);
    }
  }

  [...sittingsUntil(now, chance)].forEach(listen);
  return events;
}
