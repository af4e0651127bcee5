import { beginPlay, currentPlay, planSeek, unload } from './progress.js';

export const NO_WISH = { revision: 0, fromIndex: 0, trackIds: [] };

function beginRun(progress, { load, trackIds: [trackId] }) {
  unload(progress);
  Object.assign(progress, { run: load.revision, plays: [], failedInRow: 0 });
  if (trackId) {
    beginPlay(progress, trackId, load.positionMs);
  }
}

function seekIn(progress, { index, positionMs }) {
  const play = currentPlay(progress);
  // A phone that has just woken may mean a track that is long over.
  if (play?.index === index && !play.outcome) {
    play.positionMs = positionMs;
    if (progress.loaded) {
      planSeek(progress, positionMs);
    }
  }
}

/**
 * Takes on the commands in a wish that are new. Each bears the revision at which it was given,
 * so a wish may come twice, and an old Play does not undo a Pause pressed on the speaker.
 */
export function takeWish(progress, { wish, isBedtime }, now) {
  const isNew = command => command?.revision > progress.revision;
  if (isNew(wish.load)) {
    beginRun(progress, wish);
  }
  if (isNew(wish.seek)) {
    seekIn(progress, wish.seek);
  }
  if (isNew(wish.sound)) {
    progress.wantsSound = wish.sound.wanted;
    progress.usedAt = now;
  }
  if (isNew(wish.volume)) {
    progress.wantedVolume = wish.volume;
  }
  if (isBedtime && !progress.wasBedtime) {
    progress.wantsSound = false;
  }
  progress.wasBedtime = isBedtime;
  progress.revision = wish.revision;
  progress.plays = progress.plays.filter(
    play => play.index >= wish.fromIndex || play === currentPlay(progress),
  );
}
