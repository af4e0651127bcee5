import { HIDDEN_TRACK_TITLE } from '../../../../protocol/library.js';

// A disc's lead-in is two seconds of silence, and no track of one is shorter than four.
const HIDDEN_TRACK_MIN_SECONDS = 4;
// More than an encoder's padding, which is all that a split track has after the next one's start.
const LAST_ENTRY_MIN_SECONDS = 0.25;

const HIDDEN_TRACK = {
  number: 0,
  isAudio: true,
  startSecond: 0,
  tags: { title: HIDDEN_TRACK_TITLE },
};

/** Sound ahead of a disc's first entry is a hidden track. In a later file, it is that entry's gap. */
function withOpening([first, ...others], opensDisc) {
  if (!opensDisc) {
    return [{ ...first, startSecond: 0 }, ...others];
  }
  const hidesTrack = first.startSecond >= HIDDEN_TRACK_MIN_SECONDS;
  return [...(hidesTrack ? [HIDDEN_TRACK] : []), first, ...others];
}

/**
 * The audio among a file's cue entries, each with the `endSecond` where the next
 * begins, which the last one lacks. Null where the file is too short for them.
 */
export function divideFile({ durationMs }, entries, { opensDisc }) {
  const isInFile = ({ startSecond }) =>
    startSecond <= durationMs / 1000 - LAST_ENTRY_MIN_SECONDS;
  if (entries.some(entry => entry.isAudio && !isInFile(entry))) {
    return null;
  }
  return withOpening(entries.filter(isInFile), opensDisc)
    .map((entry, at, all) => ({
      ...entry,
      endSecond: all
        .slice(at + 1)
        .find(next => next.startSecond > entry.startSecond)?.startSecond,
    }))
    .filter(({ isAudio }) => isAudio);
}
