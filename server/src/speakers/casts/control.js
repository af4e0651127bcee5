import { SEEK_RETRY_MS } from './observePosition.js';
import {
  beginPlay,
  currentPlay,
  failPlay,
  noteLoaded,
  planSeek,
  unload,
} from './progress.js';
import { findNext } from './upcoming.js';

/** Late, since the queue may still change and not every speaker lets a next track be withdrawn. */
const CUE_BEFORE_END_MS = 20_000;
const READ_VOLUME_EVERY_MS = 3000;
/** A receiver that is waking, or a TV that asks for permission, refuses every track for a while. */
const REFUSED_LOAD = { retryMs: 2000, patienceMs: 30_000 };

async function cue({ progress, renderer }, link) {
  const isTaken = await renderer.cue(link);
  progress.holdsUnwantedNext =
    !isTaken && Boolean(progress.cued?.linkId || progress.holdsUnwantedNext);
  return isTaken;
}

export async function silence({ progress, renderer, isStopped = false }) {
  // A next track outlives a Stop, and would follow whatever is played there later.
  if (progress.cued?.linkId) {
    await cue({ progress, renderer }, null);
  }
  if (!isStopped) {
    await renderer.stop();
  }
  Object.assign(progress, { cued: null, mustStop: false });
}

const heldLink = ({ id, track, isHighRate, albumLevel }) => ({
  linkId: id,
  durationMs: track.durationMs,
  isHighRate,
  albumLevel,
});

const makeLink = ({ progress, command, links }, { trackId, failures }) =>
  links.make(trackId, {
    hasFailed: failures > 0,
    failsAtHighRates: progress.failsAtHighRates,
    normalization: command.normalization,
    albumLevel: progress.albumLevel,
  });

async function load(parts) {
  const { progress, renderer, clock } = parts;
  if (clock.now() - progress.refusal?.lastAt < REFUSED_LOAD.retryMs) {
    return;
  }
  const play = currentPlay(progress);
  const link = await makeLink(parts, play);
  // Many speakers take a new track only while stopped.
  await silence(parts);
  const result = link ? await renderer.load(link) : 'unplayable';
  const now = clock.now();
  const since = progress.refusal?.since ?? now;
  progress.refusal = result === 'notNow' ? { since, lastAt: now } : null;
  if (result !== 'loaded') {
    if (result === 'unplayable' || now - since >= REFUSED_LOAD.patienceMs) {
      failPlay(progress, now, link);
    }
    return;
  }
  noteLoaded(progress, heldLink(link), now);
  if (play.positionMs >= 1000) {
    planSeek(progress, play.positionMs);
  }
  progress.loaded.needsPlay = true;
}

async function playOrPause({ progress, renderer, clock }) {
  const { loaded, wantsSound } = progress;
  const isObeyed = wantsSound
    ? await renderer.play()
    : loaded.hasStarted && (await renderer.pause());
  if (isObeyed) {
    Object.assign(loaded, { isToldToPlay: wantsSound, toldAt: clock.now() });
  } else {
    // Pause is optional in UPnP. Stopping, and loading again later, does the same.
    unload(progress);
  }
}

async function seekIfDue({ progress: { loaded }, renderer, clock }) {
  const { seek } = loaded;
  // Most speakers refuse or lose a seek until sound has started, so those tries are free.
  const isDue = seek?.tries === 0 || clock.now() - seek?.sentAt > SEEK_RETRY_MS;
  if (isDue && !seek.isNear) {
    seek.tries += loaded.hasStarted ? 1 : 0;
    if (await renderer.seek(seek.targetMs)) {
      seek.sentAt = clock.now();
    }
  }
}

async function cueIfDue(parts) {
  const { progress } = parts;
  const { loaded, cued } = progress;
  const leftMs = loaded.durationMs - currentPlay(progress).positionMs;
  // A speaker that does not name what it plays would go on to the next track unnoticed.
  const isDue =
    cued || (loaded.hasStarted && loaded.isNamed && leftMs < CUE_BEFORE_END_MS);
  const next = isDue ? await findNext(parts) : undefined;
  if (next?.trackId !== cued?.trackId) {
    const link = next ? await makeLink(parts, next) : null;
    const isTaken = await cue(parts, link);
    progress.cued = { ...next, ...(link && isTaken && heldLink(link)) };
  } else if (next) {
    // Its number changes when a track ahead of it leaves the queue.
    Object.assign(cued, next);
  }
}

/** There is one chance, so that tracks added to a list that ran out hours ago do not start by themselves. */
export async function moveOnIfDue(parts) {
  const { progress, clock } = parts;
  const play = currentPlay(progress);
  if (play?.moveOnAt && play.moveOnAt <= clock.now()) {
    const next = await findNext(parts);
    play.moveOnAt = null;
    if (next) {
      beginPlay(progress, next);
    } else {
      progress.wantsSound = false;
    }
  }
}

export async function controlPlayback(parts) {
  const { progress, renderer } = parts;
  if (progress.loaded && progress.loaded.isToldToPlay !== progress.wantsSound) {
    await playOrPause(parts);
  }
  if (
    progress.wantsSound &&
    !progress.loaded &&
    currentPlay(progress)?.outcome === null
  ) {
    await load(parts);
  } else if (progress.mustStop) {
    await silence(parts);
  }
  const { loaded, wantsSound } = progress;
  if (loaded && wantsSound) {
    // A speaker that is still opening the track refuses Play, and is asked again.
    loaded.needsPlay &&= !loaded.hasStarted && !(await renderer.play());
    await seekIfDue(parts);
    await cueIfDue(parts);
  }
}

/** The volume is the speaker's own. It changes only when the listener moves it. */
export async function controlVolume({ progress, renderer, clock }) {
  const { wantedVolume: wanted, volume } = progress;
  if (wanted && wanted.percent !== volume?.percent) {
    await renderer.setVolume(wanted.percent);
  }
  if (wanted && wanted.muted !== volume?.muted) {
    await renderer.setMuted(wanted.muted);
  }
  if (wanted || clock.now() - progress.volumeReadAt >= READ_VOLUME_EVERY_MS) {
    // Just after a change, a speaker that glides to it would report a level on the way.
    progress.volume = wanted ?? (await renderer.volume());
    Object.assign(progress, { wantedVolume: null, volumeReadAt: clock.now() });
  }
}
