import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { DAY_MS, daysIn, splitSpan } from '../../../../protocol/calendar.js';
import { FIRST_WEEK_HOUR, WEEK_HOURS, stepOf } from './periods.js';

const NO_SUMS = { plays: 0, durationMs: 0, waveFinishes: 0, waveSkips: 0 };

/** A period's sums, whole and by step, its `playsByHour` of each weekday, and its `playsByTrack`. */
export function sumOverTime(period, tracks, playColumns, waveDays) {
  const unit = stepOf(period);
  const steps = splitSpan(period, unit).map(span => ({ ...span, ...NO_SUMS }));
  const stepOfDay = steps.flatMap(step => Array(daysIn(step)).fill(step));
  const firstDay = Date.parse(period.from) / DAY_MS;
  // A few zones have set their clocks back across midnight, into the day before the period.
  const stepAt = day => stepOfDay[Math.max(0, day - firstDay)];
  const weekHours = Array(WEEK_HOURS).fill(0);
  const playsByTrack = new Int32Array(tracks.size);

  function addPlay(id, hour) {
    const step = stepAt(Math.floor(hour / 24));
    step.plays++;
    step.durationMs += tracks.durationsMs[id];
    weekHours[(hour + FIRST_WEEK_HOUR) % WEEK_HOURS]++;
    playsByTrack[id]++;
  }
  for (const { trackIds, hours } of playColumns) {
    trackIds.forEach(
      (id, place) => tracks.has(id) && addPlay(id, hours[place]),
    );
  }
  for (const { day, waveFinishes, waveSkips } of waveDays) {
    stepAt(day).waveFinishes += waveFinishes;
    stepAt(day).waveSkips += waveSkips;
  }
  return {
    ...mapValues(NO_SUMS, (_, name) => sumBy(steps, name)),
    step: unit,
    steps,
    playsByHour: chunk(weekHours, 24),
    playsByTrack,
  };
}

export function sumPlays(tracks, trackIds) {
  const seen = trackIds.filter(tracks.has);
  return {
    plays: seen.length,
    durationMs: sumBy(seen, id => tracks.durationsMs[id]),
  };
}
