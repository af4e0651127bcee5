import { findCallerBySessionId } from '../../accounts/sessionQueries.js';
import { addressFor } from '../../startup/ownAddress.js';
import { renewLinks } from '../links/linkQueries.js';
import { createLinks } from '../links/links.js';
import { holdSpeaker, releaseSpeakers } from '../speakerQueries.js';
import { openRenderer } from '../upnp/renderer.js';
import { findLiveCast, saveProgress } from './castQueries.js';
import { openListenersMusic } from './listenersMusic.js';
import { currentPlay, heldLinkIds, stateOf } from './progress.js';
import { leaveSpeaker, pollSpeaker } from './pollSpeaker.js';

const WAIT_MS = { closely: 250, usually: 1000, forOtherProcess: 5000 };
const CLOSE_TO_END_MS = 3000;

// A speaker that cannot be given a next track is silent until its stop is noticed.
function waitAfter(progress) {
  const state = stateOf(progress);
  const isEnding =
    state === 'playing' &&
    progress.loaded.durationMs - currentPlay(progress).positionMs <
      CLOSE_TO_END_MS;
  const isUnsettled =
    state === 'loading' || (state === 'playing' && progress.loaded.seek);
  return isEnding || isUnsettled ? WAIT_MS.closely : WAIT_MS.usually;
}

/**
 * Returns the function that polls a speaker once, if it is this process's to drive.
 * That resolves with how long to wait for the next poll, or with null once nobody casts to it.
 */
export function createDriver(parts) {
  const {
    db,
    log,
    settings,
    ffmpegPath,
    prepareStream,
    signal,
    driverId,
    ownPort,
  } = parts;
  const converts = Boolean(ffmpegPath);
  const lastDriven = new Map();

  async function leaveIfOver(speakerId, renderer, liveCast) {
    const last = lastDriven.get(speakerId);
    if (last && last.id !== liveCast?.id) {
      lastDriven.delete(speakerId);
      await leaveSpeaker({ ...last, renderer });
    }
  }

  async function pollFor(caller, { abilities }, renderer, cast) {
    const links = createLinks({
      db,
      caller,
      castId: cast.id,
      abilities,
      converts,
      serverUrl: addressFor(abilities.serverAddress, settings, ownPort()),
      prepareStream: wanted => prepareStream(wanted, signal),
    });
    const music = openListenersMusic(parts, caller);
    return pollSpeaker({ ...cast, renderer, links, music, clock: Date });
  }

  async function drive(speakerId, speaker, renderer, cast) {
    const isTakenUp = !lastDriven.has(speakerId);
    lastDriven.set(speakerId, cast);
    const caller = await findCallerBySessionId(db, cast.sessionId);
    const ending = caller
      ? await pollFor(caller, speaker, renderer, { ...cast, isTakenUp })
      : 'left';
    await saveProgress(db, cast, ending);
    await renewLinks(db, heldLinkIds(cast.progress));
    if (ending) {
      log.debug(`A cast to speaker ${speakerId} is over: ${ending}`);
    }
    return ending ? 0 : waitAfter(cast.progress);
  }

  return async function poll(speakerId) {
    const speaker = await holdSpeaker(db, speakerId, driverId);
    const cast = await findLiveCast(db, speakerId);
    if (!speaker) {
      lastDriven.delete(speakerId);
      return cast ? WAIT_MS.forOtherProcess : null;
    }
    const renderer = openRenderer(speaker, signal);
    await leaveIfOver(speakerId, renderer, cast);
    if (cast) {
      return drive(speakerId, speaker, renderer, cast);
    }
    await releaseSpeakers(db, [speakerId], driverId);
    return null;
  };
}
