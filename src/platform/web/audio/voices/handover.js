import { createBufferVoice } from './bufferVoice.js';
import { chooseJoin } from './chooseJoin.js';
import { stretch } from './stretch.js';

const FIRST_LOOK_MS = 10;
const LOOK_EVERY_MS = 250;
const SAFE_LEAD_FRAMES = 2048;

/**
 * Schedules the passage from the `outgoing` voice to the next track, and calls
 * `onBegun` when that sounds. For an overlap a tail voice takes over from the
 * outgoing one, which itself runs on muted, so cancelling is just unmuting.
 */
export function startHandover(
  mixer,
  { outgoing, plan, openIncoming, onBegun },
) {
  const { clock, limiter } = mixer;
  let voices = [];
  let begin = null;
  let over = false;

  function openTail({ outAtFrame }) {
    const { audio, gainDb } = outgoing;
    return createBufferVoice(mixer, {
      audio:
        plan.outRate === 1 ? audio : stretch(audio, outAtFrame, plan.outRate),
      fromFrame: outAtFrame,
      gainDb,
    });
  }

  async function blend(incoming, tail, frame, overlapFrames) {
    incoming.gains.followCurve(plan.inCurve, frame, overlapFrames);
    tail.gains.followCurve(plan.outCurve, frame, overlapFrames);
    tail.startAt(frame);
    outgoing.voice.gains.cutAt(frame);
    // Two loud tracks at equal power can peak 3 dB above either.
    limiter.setNeeded(tail, true);
    await clock.until(frame + overlapFrames);
    limiter.setNeeded(tail, false);
    tail.stop();
  }

  async function setUp(join) {
    const incoming = openIncoming(join.inAtFrame);
    const tail = join.overlapFrames > 0 ? openTail(join) : null;
    voices = [incoming, tail].filter(Boolean);
    await Promise.all(voices.map(voice => voice.loading));
    const frame = outgoing.voice.clockFrameOf(join.outAtFrame);
    if (over || frame < clock.now() + SAFE_LEAD_FRAMES) {
      return;
    }
    if (tail) {
      blend(incoming, tail, frame, join.overlapFrames);
    }
    incoming.startAt(frame);
    begin = () => {
      over = true;
      voices = [];
      begin = null;
      onBegun({ join, incoming, tail });
    };
    await clock.until(frame);
    begin?.();
  }

  function discardVoices() {
    voices.splice(0).forEach(voice => voice.stop());
  }

  async function watch() {
    await clock.sleep(FIRST_LOOK_MS);
    while (!over) {
      const join = chooseJoin(plan, {
        positionFrame: outgoing.voice.positionFrame(),
        lengthFrames: outgoing.voice.lengthFrames(),
      });
      if (join) {
        // If the next track never comes, this one just ends, and loading the next tells why.
        await setUp(join).then(discardVoices, discardVoices);
      }
      await clock.sleep(LOOK_EVERY_MS);
    }
  }

  watch();
  return {
    isScheduled: () => begin !== null,
    /** For a gapless join, whose two sides report the same instant in either order. */
    beginNow: () => begin(),
    cancel() {
      if (begin) {
        outgoing.voice.gains.cancelCut();
      }
      over = true;
      begin = null;
      discardVoices();
    },
  };
}
