import { startListening } from '../../protocol/listening.js';
import { gaplessPlan, plannedEndMs } from './sound/transitionPlan.js';

// The engine also pauses and resumes by itself: for a call, or unplugged headphones.
const WANTS_SOUND = { playing: true, paused: false, blocked: false };

/** Keeps the queue and the playhead in step with what the engine reports. */
export function followEngine({ state, driver, playhead, transport, sleep }) {
  driver.on('state', ({ state: status }) => {
    const before = state.get();
    const wantsSound = WANTS_SOUND[status] ?? before.wantsSound;
    const hasChanged =
      status !== before.status || wantsSound !== before.wantsSound;
    if (hasChanged && status !== 'idle') {
      state.change({ status, wantsSound });
    }
  });

  driver.on('progress', ({ positionMs, bufferedMs, playedThrough }) => {
    // A speaker's news can come all at once, long after it was heard.
    if (playedThrough) {
      playhead.countTail(positionMs);
    }
    playhead.playTo(positionMs, bufferedMs);
  });

  driver.on('advanced', ({ item, plan, fromPositionMs, kindUsed }) => {
    const { track } = state.get().current;
    const used = kindUsed === 'gapless' ? gaplessPlan(track) : plan;
    // A file that breaks off early was not cut short by its transition.
    const untilMs = plannedEndMs(used);
    const soundsUntilMs = plannedEndMs({ ...used, outAtMs: fromPositionMs });
    playhead.playTo(fromPositionMs);
    playhead.countTail(Math.min(soundsUntilMs, track.durationMs));
    const moveOn = () => {
      playhead.begin(used.inAtMs, startListening(used.inAtMs));
      state.change(transport.at(item));
    };
    transport.leave(moveOn, { untilMs, hasEnded: true });
  });

  driver.on('ended', ({ positionMs }) => {
    const { current, repeat } = state.get();
    const play = !sleep.endsWithTrack();
    playhead.playTo(positionMs ?? current.track.durationMs);
    transport.leave(
      () =>
        repeat === 'one'
          ? transport.open({}, { play })
          : transport.advance({ play }),
      { hasEnded: true },
    );
    if (!play) {
      sleep.cancel();
    }
  });
}
