import keyBy from 'lodash/keyBy.js';
import { currentPlay, stateOf } from './progress.js';
import { additionsToReport } from './upcoming.js';

async function withTracks({ entries, ...added }, findTracks) {
  const tracks = keyBy(
    await findTracks(entries.map(({ trackId }) => trackId)),
    'id',
  );
  const items = entries.map(({ trackId, ...entry }) => ({
    ...entry,
    track: tracks[trackId],
  }));
  return { ...added, items: items.filter(({ track }) => track) };
}

/** What the app is told of a cast whose progress was saved `ageMs` ago. */
export async function reportOf({ progress, ending, ageMs }, findTracks) {
  const { revision, run, volume, seenAt, unanswered, loaded } = progress;
  const current = currentPlay(progress);
  const added = additionsToReport(progress);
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
    ...(added && { added: await withTracks(added, findTracks) }),
    silentMs: current?.outcome
      ? Math.max(0, seenAt + ageMs - current.endedAt)
      : 0,
  };
}
