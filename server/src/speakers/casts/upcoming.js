import { currentPlay } from './progress.js';

/** A batch may hold nothing that can play. After this many, the next poll tries again. */
const BATCHES_PER_POLL = 3;

/** The command's tracks behind the one at `index`, each as `{ index, trackId, waveSessionId }`. */
function queuedBehind(
  { fromIndex, trackIds, waveSessionIds = [], loops },
  index,
) {
  const passed = Math.max(0, index + 1 - fromIndex);
  const length = loops ? trackIds.length : trackIds.length - passed;
  return Array.from({ length }, (_, step) => {
    const at = (passed + step) % trackIds.length;
    return {
      index: fromIndex + passed + step,
      trackId: trackIds[at],
      waveSessionId: waveSessionIds[at],
    };
  });
}

/** Where the server's own additions begin, they replace whatever else an outdated command holds. */
function entriesBehind({ added }, command, index) {
  const queued = queuedBehind(command, index);
  return added
    ? [
        ...queued.filter(entry => entry.index < added.fromIndex),
        ...added.entries.filter(entry => entry.index > index),
      ]
    : queued;
}

/** Adds a batch from the command's feed to `progress.added`. Resolves with whether there was one. */
async function topUp({ progress, command, music }) {
  const [[kind, state] = []] = Object.entries(command.feed ?? {});
  const { plays } = progress;
  const earlier = [
    ...plays,
    ...entriesBehind(progress, command, currentPlay(progress).index),
  ];
  const index = earlier.at(-1).index + 1;
  const { fromIndex = index, entries = [], place } = progress.added ?? {};
  const batch =
    kind && (await music.more(kind, { ...state, ...place }, earlier));
  if (batch) {
    progress.added = {
      fromIndex,
      entries: [
        ...entries.filter(entry => entry.index >= plays[0].index),
        ...batch.entries.map((entry, at) => ({ ...entry, index: index + at })),
      ],
      place: { ...place, ...batch.place },
    };
  }
  return Boolean(batch);
}

/** The entry that is to follow the current play, if any. */
export async function findNext(parts) {
  const { progress, command, music } = parts;
  for (let batches = 0; ; batches++) {
    const next = await music.firstWanted(
      entriesBehind(progress, command, currentPlay(progress).index),
      command.feed?.wave?.settings.mood,
    );
    if (next || batches === BATCHES_PER_POLL || !(await topUp(parts))) {
      return next;
    }
  }
}

const hasReached = (progress, added) =>
  currentPlay(progress)?.index >= added?.fromIndex;

/** Additions are kept only for an app that is behind. One that has caught up says itself what follows. */
export function dropOutdatedAdditions(progress, { fromIndex }) {
  if (
    !hasReached(progress, progress.added) ||
    fromIndex >= currentPlay(progress).index
  ) {
    progress.added = null;
  }
}

/** The additions that the app's queue lacks: those that were played, and those to come. */
export function additionsToReport(progress) {
  const { added, plays } = progress;
  const isWanted = ({ index }) =>
    index > currentPlay(progress).index ||
    plays.some(play => play.index === index);
  return hasReached(progress, added)
    ? { ...added, entries: added.entries.filter(isWanted) }
    : null;
}
