import { hear, startListening } from '../../../../protocol/listening.js';

/** A phone that is awake hears of a failure in this time, says so, and chooses what follows. */
const WAIT_AFTER_FAILURE_MS = 3000;
const FAILED_IN_ROW_MAX = 3;
const TRIES_PER_TRACK = 2;
/** A waking app shows the last few as played. It needs more where the finishes are its own to record. */
const PLAYS_KEPT = { recorded: 30, unrecorded: 200 };

/** All that the server knows of a cast. It is plain JSON, so that any process can carry on from it. */
export const startProgress = now => ({
  // Of the last command applied, and of the load that began the run of tracks now playing.
  revision: 0,
  run: 0,
  runId: null,
  // `{ index, trackId, positionMs, outcome }` for the latest tracks that the app has yet to leave.
  plays: [],
  // `{ fromIndex, entries, place }`: what the server has taken from the feed by itself.
  added: null,
  wantsSound: false,
  // The link that the speaker holds, and the one that it is to play next.
  loaded: null,
  cued: null,
  // Those of them whose streams a restart of the server has cut.
  cutLinkIds: [],
  // The loudness at which the last track's album plays.
  albumLevel: null,
  mustStop: false,
  // It would not give up a next track, or is not taking any track (`{ since, lastAt }`).
  holdsUnwantedNext: false,
  refusal: null,
  // What has been learnt of it. Whether it tells its position is null until that is clear.
  tellsPosition: null,
  failsAtHighRates: false,
  wasPauseDue: false,
  volume: null,
  wantedVolume: null,
  volumeReadAt: 0,
  failedInRow: 0,
  unanswered: null,
  seenAt: now,
  usedAt: now,
});

export const currentPlay = ({ plays }) => plays.at(-1);

export const heldLinkIds = ({ loaded, cued }) =>
  [loaded?.linkId, cued?.linkId].filter(Boolean);

export function beginPlay(
  progress,
  { index, trackId, waveSessionId },
  { positionMs = 0, listening } = {},
) {
  const play = {
    index,
    trackId,
    waveSessionId,
    positionMs,
    listening,
    heardFromMs: positionMs,
    outcome: null,
    failures: 0,
  };
  const kept = progress.runId ? PLAYS_KEPT.recorded : PLAYS_KEPT.unrecorded;
  progress.plays = [...progress.plays, play].slice(-kept);
}

export const heardOf = ({
  listening = startListening(),
  heardFromMs = 0,
  positionMs,
}) => hear(listening, heardFromMs, positionMs);

/** Moves a play to a position without counting what lies between as heard. */
export const jumpTo = (play, positionMs) =>
  Object.assign(play, {
    listening: heardOf(play),
    heardFromMs: positionMs,
    positionMs,
  });

/** Notes that the speaker has been told to play a link. */
export function noteLoaded(
  progress,
  { linkId, durationMs, isHighRate, albumLevel },
  now,
) {
  progress.albumLevel = albumLevel;
  progress.loaded = {
    linkId,
    durationMs,
    isHighRate,
    // What it was told.
    isToldToPlay: true,
    toldAt: now,
    needsPlay: false,
    seek: null,
    // What it has reported.
    state: 'loading',
    isNamed: false,
    hasStarted: false,
    playingMs: 0,
    hasMoved: false,
    reportedMs: null,
    movedAt: now,
    oldTail: null,
  };
}

export function planSeek({ loaded }, positionMs) {
  const targetMs = Math.floor(positionMs / 1000) * 1000;
  loaded.seek = { targetMs, sentAt: 0, tries: 0, isNear: false };
  loaded.oldTail = null;
}

/** Lets go of what the speaker holds. The play keeps its place, and is loaded again if sound is wanted. */
export function unload(progress) {
  progress.mustStop ||=
    Boolean(progress.loaded) && progress.loaded.state !== 'stopped';
  progress.loaded = null;
}

export function endPlay(progress, now) {
  unload(progress);
  progress.failedInRow = 0;
  Object.assign(currentPlay(progress), {
    outcome: 'ended',
    endedAt: now,
    moveOnAt: now,
  });
}

/** A `link` above 48 kHz is taken to have failed for that, and does not count as a try. */
export function failPlay(progress, now, link = progress.loaded) {
  const play = currentPlay(progress);
  unload(progress);
  if (link?.isHighRate) {
    progress.failsAtHighRates = true;
    return;
  }
  play.failures += 1;
  if (play.failures >= TRIES_PER_TRACK) {
    progress.failedInRow += 1;
    const goesOn = progress.failedInRow < FAILED_IN_ROW_MAX;
    const moveOnAt = goesOn ? now + WAIT_AFTER_FAILURE_MS : null;
    Object.assign(play, { outcome: 'failed', endedAt: now, moveOnAt });
  }
}

export function stateOf({ wantsSound, loaded }) {
  if (!wantsSound) {
    return 'paused';
  }
  const isSounding =
    loaded?.state === 'playing' && loaded.seek?.isNear !== false;
  return isSounding ? 'playing' : 'loading';
}
