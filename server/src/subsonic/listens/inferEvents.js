import { randomUUID } from 'node:crypto';
import {
  isForgotten,
  isLongEnoughForPlay,
  isOpen,
  isRestart,
  openListen,
  outcomeOf,
  update,
} from './listen.js';

const LISTENS_KEPT = 5;
// The calls that one press of Next causes arrive within this, in any order.
const SAME_MOMENT_MS = 5000;
const CLOCK_SKEW_MS = 5 * 60_000;
// Kept only to know the scrobble if it comes again.
const ONLY_SCROBBLED = {
  state: 'stopped',
  isJudged: true,
  isOnlyScrobbled: true,
};

// These count a play after seconds, so their scrobbles say nothing of taste.
const SCROBBLES_EARLY = /^(bonob|sublime)/i;
// This one announces a track when the speaker fetches it, which is long before it plays.
const ANNOUNCES_AHEAD = /^bonob/i;

/**
 * Follows one app's calls. `report` and `scrobble` change the `recent` listens, oldest first, and
 * `result` gives those to keep with the events that follow. `client` is the name that the app sends.
 */
export function inferEvents(recent, { client, now }) {
  let listens = structuredClone(recent);
  const events = [];
  const add = ({ at = now, ...event }) =>
    events.push({ positionMs: 0, teaches: true, ...event, at: new Date(at) });
  const isJustNow = listen => now - listen.updatedAt < SAME_MOMENT_MS;

  function judge(listen, { gaveWay = false } = {}) {
    const outcome = outcomeOf(listen, { gaveWay, now });
    if (outcome && !listen.isJudged && !ANNOUNCES_AHEAD.test(client)) {
      listen.isJudged = true;
      add({
        id: listen.id,
        trackId: listen.trackId,
        addsPlay: false,
        ...outcome,
      });
    }
  }

  function endBefore(listen, next) {
    const wasCurrent = isOpen(listen)
      ? !isForgotten(listen, now)
      : isJustNow(listen);
    if (isOpen(listen)) {
      update(listen, { state: 'stopped' }, now);
    }
    judge(listen, { gaveWay: wasCurrent && listen.trackId !== next.id });
  }

  function start(track) {
    const last = listens.at(-1);
    if (last) {
      endBefore(last, track);
    }
    listens.push(openListen(track, now));
    return listens.at(-1);
  }

  /** The end of a track that was never announced leaves alone what is playing. */
  function addUnannounced(track, fields) {
    const listen = { ...openListen(track, now), ...fields };
    listens = listens.toSpliced(-1, 0, listen).slice(-LISTENS_KEPT);
    return listen;
  }

  function listenFor(track, report) {
    const listen = listens.findLast(({ trackId }) => trackId === track.id);
    if (listen && !isForgotten(listen, now)) {
      const isStart =
        report.state === 'starting' || report.positionMs === undefined;
      const isLate =
        report.state === 'stopped' || (!isStart && isJustNow(listen));
      if (isOpen(listen) ? !isRestart(listen, report, now) : isLate) {
        return listen;
      }
    }
    return report.state === 'stopped' ? addUnannounced(track) : start(track);
  }

  /** An app may count one play both ways, or send a scrobble again without a time to know it by. */
  const isCountedAlready = (listen, time) =>
    (listen.countedByStop || time === undefined) &&
    now - listen.countedAt < listen.durationMs / 2;

  return {
    /** `report` is `{ state, positionMs?, rate?, countsPlay? }`. */
    report(track, report) {
      const listen = listenFor(track, report);
      const isStop = report.state === 'stopped';
      if (isOpen(listen) || isStop) {
        update(listen, report, now);
      }
      if (!isStop) {
        return;
      }
      if (
        report.countsPlay &&
        !listen.countedAt &&
        isLongEnoughForPlay(listen, listen.furthestMs)
      ) {
        Object.assign(listen, { countedAt: now, countedByStop: true });
        add({ id: `${listen.id}-play`, trackId: track.id, kind: 'play' });
      }
      judge(listen);
    },

    scrobble(track, time) {
      const at = Math.min(time ?? now, now);
      const play = {
        id: `scrobble-${track.id}-${time ?? randomUUID()}`,
        trackId: track.id,
        kind: 'play',
        at,
      };
      const listen = listens.findLast(
        each =>
          each.trackId === track.id &&
          at > each.startedAt - CLOCK_SKEW_MS &&
          !isForgotten(each, at),
      );
      if (listen && isCountedAlready(listen, time)) {
        return;
      }
      if (listen && !listen.isOnlyScrobbled) {
        listen.countedAt = now;
        add(play);
        judge(listen);
        return;
      }
      const finish = { kind: 'finish', positionMs: track.durationMs };
      add(SCROBBLES_EARLY.test(client) ? play : { ...play, ...finish });
      if (time === undefined) {
        addUnannounced(track, { ...ONLY_SCROBBLED, countedAt: now });
      }
    },

    result: () => ({ listens: listens.slice(-LISTENS_KEPT), events }),
  };
}
