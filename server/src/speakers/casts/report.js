import { currentPlay, stateOf } from './progress.js';

/** What the app is told of a cast whose progress was saved `ageMs` ago. */
export function reportOf({ progress, ending, ageMs }) {
  const { revision, run, volume, seenAt, unanswered, loaded } = progress;
  const current = currentPlay(progress);
  const state =
    unanswered && progress.wantsSound ? 'loading' : stateOf(progress);
  const positionNow = ({ positionMs }) =>
    state === 'playing' && !ending
      ? Math.min(loaded.durationMs, positionMs + ageMs)
      : positionMs;
  return {
    revision,
    run,
    state,
    volume,
    ending,
    plays: progress.plays.map(play =>
      play === current ? { ...play, positionMs: positionNow(play) } : play,
    ),
    silentMs: current?.outcome
      ? Math.max(0, seenAt + ageMs - current.endedAt)
      : 0,
  };
}
