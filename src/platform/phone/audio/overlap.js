import noop from 'lodash/noop.js';
import { overlapTiming } from './overlapTiming.js';

/** Even a late or gapless entrance lets the outgoing track ring out this long. */
const SHORTEST_FADE_MS = 200;
const PROGRESS_STEP_MS = 250;

/**
 * Two tracks at once, from a player that holds one. The mixer's second player
 * (the tail) takes over the outgoing track, track-player moves on unheard, and
 * the mixer fades between them. Any failure leaves track-player's own advance.
 *
 * An attempt's `stage` goes from `opening` to `cued` (track-player has moved
 * on, the listener has not) to `fading`.
 */
export function createOverlap(
  { os, mixer, clock },
  { engineState, main, inTurn, onChange },
) {
  let attempt = null;
  let isTailOpen = false;

  // While cued, track-player no longer knows where the outgoing track is.
  function countTail(mine, cuedAt) {
    if (attempt === mine && mine.stage === 'cued') {
      const { durationMs } = mine.outgoing.item;
      const positionMs = mine.timing.takeOverAtMs + clock.now() - cuedAt;
      clock.after(PROGRESS_STEP_MS, () => countTail(mine, cuedAt));
      engineState.reportPosition(Math.min(positionMs, durationMs), durationMs);
    }
  }

  const announce = ({ timing, outgoing }) =>
    engineState.advance(
      timing.kind,
      Math.max(timing.outAtMs, outgoing.positionMs),
    );

  async function carryOut(mine) {
    const { outgoing, incoming, timing } = mine;
    const { kind, outAtMs, inAtMs, overlapMs, outRate, outCurve, inCurve } =
      timing;
    const { url, scanToSeek } = outgoing.audio;

    await mixer.takeOver({ url, scanToSeek, atMs: timing.takeOverAtMs });
    await inTurn(async () => {
      if (attempt === mine) {
        mine.stage = 'cued';
        incoming.positionMs = inAtMs;
        incoming.hasSought = inAtMs > 0;
        countTail(mine, clock.now());
        await main.skipToNext(inAtMs);
      }
    });
    if (attempt !== mine) {
      return;
    }
    onChange();
    const leftMs = await mixer.bringIn({
      outAtMs,
      inAtMs,
      overlapMs,
      outRate,
      onTheBeat: kind === 'djmix',
    });
    if (attempt === mine) {
      mine.stage = 'fading';
      const fade = mixer.crossfade({
        outCurve,
        inCurve,
        durationMs: Math.max(leftMs, SHORTEST_FADE_MS),
      });
      announce(mine);
      onChange();
      inTurn(main.correctLockScreenTime);
      await fade;
    }
  }

  function finish(mine) {
    if (attempt === mine) {
      attempt = null;
      if (mine.stage === 'cued') {
        announce(mine);
      }
      onChange();
    }
  }

  return {
    stage: () => attempt?.stage,

    /** Called as the outgoing play proceeds. Each transition is tried once. */
    beginIfDue(outgoing, incoming) {
      const timing =
        !isTailOpen &&
        !incoming.wasAttempted &&
        overlapTiming(os, incoming.plan, outgoing);
      if (timing) {
        const mine = { stage: 'opening', outgoing, incoming, timing };
        attempt = mine;
        isTailOpen = true;
        incoming.wasAttempted = true;
        const end = () => finish(mine);
        carryOut(mine).then(end, end);
      }
    },

    /** The transition may be tried again. The tail sounds on until `closeTail`. */
    abandon() {
      if (attempt) {
        attempt.incoming.wasAttempted = false;
        attempt = null;
      }
    },

    async closeTail() {
      if (isTailOpen && !attempt) {
        await mixer.dropTail().catch(noop);
        isTailOpen = false;
      }
    },
  };
}
