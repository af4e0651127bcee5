import { randomUUID } from 'node:crypto';
import {
  FINISH_SHARE,
  classifyPlay,
  hear,
  startListening,
} from '../../../../protocol/listening.js';

// The protocol has servers give up on a track this long after its planned end.
const FORGOTTEN_AFTER_MS = 30 * 60_000;
// What buffering and the gap before the next track may add to a track's length.
const OVERRUN_MS = 60_000;
const PLAY_FROM = { share: 0.5, ms: 4 * 60_000 };

/**
 * One hearing of a track in another app. `positionMs` is where it stood at `updatedAt`, by the app's
 * word or else by the clock, and `furthestMs` is the furthest that the app itself reported.
 */
export const openListen = ({ id, durationMs }, now) => ({
  id: randomUUID(),
  trackId: id,
  durationMs,
  startedAt: now,
  updatedAt: now,
  state: 'starting',
  rate: 1,
  positionMs: 0,
  furthestMs: 0,
});

export const isOpen = listen => listen.state !== 'stopped';

export const positionAt = ({ state, positionMs, updatedAt, rate }, now) =>
  ['paused', 'stopped'].includes(state)
    ? positionMs
    : Math.round(positionMs + Math.max(0, now - updatedAt) * rate);

export const isForgotten = ({ updatedAt, durationMs }, now) =>
  now > updatedAt + durationMs + FORGOTTEN_AFTER_MS;

/** Most apps never say that they have stopped, so a track counts as playing only for as long as it lasts. */
export const isUnderWay = (listen, now) =>
  listen.state === 'paused'
    ? !isForgotten(listen, now)
    : isOpen(listen) && now < listen.updatedAt + listen.durationMs + OVERRUN_MS;

/** Takes in a report. Without a `positionMs`, the clock says how far the track has come. */
export function update(listen, { state, positionMs, rate = listen.rate }, now) {
  // A player that has stopped may already be back at the start.
  const reported = state === 'stopped' ? positionMs || undefined : positionMs;
  Object.assign(listen, {
    positionMs: reported ?? positionAt(listen, now),
    furthestMs: Math.max(listen.furthestMs, reported ?? 0),
    updatedAt: now,
    state,
    rate,
  });
}

/** Whether a report begins the track again after it was heard out, as on repeat. */
export const isRestart = (listen, { state, positionMs }, now) =>
  state === 'starting' &&
  positionMs < FINISH_SHARE * listen.durationMs &&
  positionAt(listen, now) >= FINISH_SHARE * listen.durationMs;

export const isLongEnoughForPlay = ({ durationMs }, positionMs) =>
  positionMs >= Math.min(PLAY_FROM.share * durationMs, PLAY_FROM.ms);

/** The `{ kind, positionMs, at }` of a finish or a skip, or null. Only a listen that `gaveWay` to another track can be a skip. */
export function outcomeOf(listen, { gaveWay, now }) {
  const { durationMs, furthestMs, countedAt, updatedAt } = listen;
  const reachedMs = Math.max(furthestMs, positionAt(listen, now));
  const overrunMs = Math.max(0, reachedMs - durationMs);
  // An app that went silent without ever counting the play was probably stopped.
  const heardMs = overrunMs < OVERRUN_MS || countedAt ? reachedMs : furthestMs;
  // A scrobble shows that the clock is behind, as after a seek or a resumed queue.
  const isAheadOfClock = countedAt && furthestMs === 0;
  const kind = classifyPlay({
    listening: hear(startListening(), 0, heardMs),
    durationMs,
    untilMs: durationMs,
    positionMs: reachedMs,
    pressedNext: gaveWay && !isAheadOfClock,
  });
  const endedAt = (isOpen(listen) ? now : updatedAt) - overrunMs;
  const at = Math.max(listen.startedAt, endedAt);
  return kind && { kind, positionMs: reachedMs - overrunMs, at };
}
