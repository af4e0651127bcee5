/** A phone that is awake hears of a failure in this time, says so, and chooses what follows. */
const WAIT_AFTER_FAILURE_MS = 3000;
const FAILED_IN_ROW_MAX = 3;
const TRIES_PER_TRACK = 2;

/** All that the server knows of a cast. It is plain JSON, so that any process can carry on from it. */
export const startProgress = now => ({
  // Of the last command applied, and of the load that began the run of tracks now playing.
  revision: 0,
  run: 0,
  // `{ index, trackId, positionMs, outcome }` for each track that the app has yet to leave.
  plays: [],
  wantsSound: false,
  // The link that the speaker holds, and the one that it is to play next.
  loaded: null,
  cued: null,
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

export const nextTrackId = (progress, { fromIndex, trackIds }) =>
  trackIds[currentPlay(progress).index + 1 - fromIndex];

export const heldLinkIds = ({ loaded, cued }) =>
  [loaded?.linkId, cued?.linkId].filter(Boolean);

export function beginPlay(progress, trackId, positionMs = 0) {
  const index = (currentPlay(progress)?.index ?? -1) + 1;
  progress.plays.push({
    index,
    trackId,
    positionMs,
    outcome: null,
    failures: 0,
  });
}

/** Notes that the speaker has been told to play a link. */
export function noteLoaded(progress, { linkId, durationMs, isHighRate }, now) {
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

/** There is one chance, so that tracks added to a list that ran out hours ago do not start by themselves. */
export function moveOnIfDue(progress, command, now) {
  const play = currentPlay(progress);
  if (play?.moveOnAt && play.moveOnAt <= now) {
    play.moveOnAt = null;
    const trackId = nextTrackId(progress, command);
    if (trackId) {
      beginPlay(progress, trackId);
    } else {
      progress.wantsSound = false;
    }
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
