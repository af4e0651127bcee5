// Node's zones are used, not PostgreSQL's: its system may lack names that browsers send, such as Asia/Calcutta.
import { DAY_MS } from '../../../../protocol/calendar.js';
import { badRequest } from '../../errors.js';

const MINUTE_MS = 60_000;
// No zone has changed its clocks twice within this.
const LOOK_EVERY_MS = 6 * DAY_MS;

function offsetFormat(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', {
      timeZone,
      timeZoneName: 'longOffset',
    });
  } catch {
    throw badRequest('timeZone must be an IANA name, such as Europe/Oslo');
  }
}

/** Returns a function that tells how far the zone's clocks are ahead of UTC at an instant, all in ms. */
export function offsetsOf(timeZone) {
  const { format } = offsetFormat(timeZone);
  return ms => {
    const [, sign = '+', hours = 0, minutes = 0] =
      /GMT(?:([+-])(\d+):(\d+))?/.exec(format(ms));
    return Number(sign + (60 * hours + Number(minutes))) * MINUTE_MS;
  };
}

/** The zone's `{ sinceMs, offsetMs }` at `startMs`, and at each change of its clocks until `endMs`. */
export function clockChanges(offsetAt, startMs, endMs) {
  function changeBetween(early, late) {
    const middle = early + Math.floor((late - early) / 2);
    if (middle === early) {
      return late;
    }
    return offsetAt(middle) === offsetAt(early)
      ? changeBetween(middle, late)
      : changeBetween(early, middle);
  }
  const changes = [{ sinceMs: startMs, offsetMs: offsetAt(startMs) }];
  for (let ms = startMs; ms < endMs; ms += LOOK_EVERY_MS) {
    const offsetMs = offsetAt(ms + LOOK_EVERY_MS);
    if (offsetMs !== changes.at(-1).offsetMs) {
      changes.push({
        sinceMs: changeBetween(ms, ms + LOOK_EVERY_MS),
        offsetMs,
      });
    }
  }
  return changes;
}

/** The first instant of a day, also where midnight is skipped or comes twice. */
export function startOfDay(offsetAt, day) {
  const midnight = Date.parse(day);
  const starts = clockChanges(
    offsetAt,
    midnight - DAY_MS,
    midnight + DAY_MS,
  ).map(({ sinceMs, offsetMs }) => Math.max(sinceMs, midnight - offsetMs));
  return new Date(
    Math.min(...starts.filter(ms => ms + offsetAt(ms) >= midnight)),
  );
}
