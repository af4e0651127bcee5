import {
  beginPlay,
  currentPlay,
  jumpTo,
  planSeek,
  unload,
} from './progress.js';
import { dropOutdatedAdditions } from './upcoming.js';

export const NO_COMMAND = { revision: 0, fromIndex: 0, trackIds: [] };

function beginRun(
  progress,
  { load, trackIds: [trackId], waveSessionIds: [waveSessionId] = [] },
) {
  unload(progress);
  Object.assign(progress, {
    run: load.revision,
    runId: load.runId,
    plays: [],
    added: null,
    failedInRow: 0,
  });
  if (trackId) {
    beginPlay(progress, { index: 0, trackId, waveSessionId }, load);
  }
}

function seekIn(progress, { index, positionMs }) {
  const play = currentPlay(progress);
  // A phone that has just woken may mean a track that is long over.
  if (play?.index === index && !play.outcome) {
    jumpTo(play, positionMs);
    if (progress.loaded) {
      planSeek(progress, positionMs);
    }
  }
}

/**
 * Applies those of a command's actions that are new. Each bears the revision at which it was given,
 * so a command may come twice, and an old Play does not undo a Pause pressed on the speaker.
 */
export function applyCommand(progress, { command, isPauseDue }, now) {
  const isNew = action => action?.revision > progress.revision;
  if (isNew(command.load)) {
    beginRun(progress, command);
  }
  if (isNew(command)) {
    dropOutdatedAdditions(progress, command);
  }
  if (isNew(command.seek)) {
    seekIn(progress, command.seek);
  }
  if (isNew(command.sound)) {
    // Play after a pause gives a speaker that refused everything its time again.
    progress.refusal = progress.wantsSound ? progress.refusal : null;
    progress.wantsSound = command.sound.wanted;
    progress.usedAt = now;
  }
  if (isNew(command.volume)) {
    progress.wantedVolume = command.volume;
  }
  if (isPauseDue && !progress.wasPauseDue) {
    progress.wantsSound = false;
  }
  progress.wasPauseDue = isPauseDue;
  progress.revision = command.revision;
  progress.plays = progress.plays.filter(
    play => play.index >= command.fromIndex || play === currentPlay(progress),
  );
}
