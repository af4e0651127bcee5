import { createHmac, timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '../../../protocol/calendar.js';

const WEEK_MS = 7 * DAY_MS;
// The process that made a key may have a clock that is ahead of this one's.
const CLOCK_SLACK_MS = DAY_MS;
const SHAPE = /^([0-9a-f-]{36})\.(\d{1,6})\.[\w-]{43}$/;

const weekOf = nowMs => Math.floor(nowMs / WEEK_MS);
const isCurrent = (week, nowMs) =>
  week >= weekOf(nowMs) - 1 && week <= weekOf(nowMs + CLOCK_SLACK_MS);

/**
 * Keys for the URLs of streams and covers. A session's key stays the same for
 * a week, so covers are cached, and works through the week after.
 */
export function createMediaKeys(serverKey) {
  const secret = serverKey.derive('media keys');

  function keyFor(sessionId, week) {
    const claim = `${sessionId}.${week}`;
    return `${claim}.${createHmac('sha256', secret).update(claim).digest('base64url')}`;
  }

  return {
    addTo: (session, nowMs = Date.now()) => ({
      ...session,
      mediaKey: keyFor(session.deviceId, weekOf(nowMs)),
    }),

    /** Null for a key that is forged or not of these weeks. */
    sessionIdOf(key, nowMs = Date.now()) {
      const [, sessionId, week] = SHAPE.exec(key) ?? [];
      const isGenuine =
        isCurrent(Number(week), nowMs) &&
        timingSafeEqual(Buffer.from(key), Buffer.from(keyFor(sessionId, week)));
      return isGenuine ? sessionId : null;
    },
  };
}
