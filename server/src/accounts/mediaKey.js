import { createHmac, timingSafeEqual } from 'node:crypto';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const SHAPE =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,6})\.([\w-]{43})$/;

const weekOf = nowMs => Math.floor(nowMs / WEEK_MS);
const sign = (secret, week) =>
  createHmac('sha256', secret).update(String(week)).digest('base64url');

/**
 * A key for the URLs of streams and covers. It stays the same for a week, so
 * covers are cached, and works through the week after.
 */
export function createMediaKey({ sessionId, tokenHash }, nowMs) {
  const week = weekOf(nowMs);
  return `${sessionId}.${week}.${sign(tokenHash, week)}`;
}

/** Null for a malformed or expired key. */
export function readMediaKey(key, nowMs) {
  const [, sessionId, week, signature] = SHAPE.exec(key) ?? [];
  if (!sessionId || weekOf(nowMs) > Number(week) + 1) {
    return null;
  }
  return {
    sessionId,
    isSignedWith: tokenHash =>
      timingSafeEqual(
        Buffer.from(signature),
        Buffer.from(sign(tokenHash, week)),
      ),
  };
}
