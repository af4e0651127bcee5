import { linkIdIn } from '../links/links.js';
import { SpeakerSilent } from '../upnp/askSpeaker.js';
import { SpeakerRefusal } from '../upnp/soap.js';
import {
  controlPlayback,
  controlVolume,
  moveOnIfDue,
  silence,
} from './control.js';
import { recordIfFinished } from './finishes.js';
import { observe } from './observe.js';
import { currentPlay, endPlay, heldLinkIds } from './progress.js';
import { applyCommand } from './applyCommand.js';

/** A speaker is given up after this many polls, and this long, without an answer. */
const VANISHED_AFTER = { polls: 3, ms: 5000 };
/** After the server itself was away for this long, it cannot tell what was heard. */
const LOST_AFTER_MS = 120_000;
const IDLE_AFTER_MS = 30 * 60_000;

const isSpeakerFault = error =>
  error instanceof SpeakerSilent || error instanceof SpeakerRefusal;

async function followPlay(parts, status, now) {
  const { progress, links, music } = parts;
  const play = currentPlay(progress);
  const { durationMs } = progress.loaded;
  const linkId = status.url && linkIdIn(status.url);
  const isOwnLink =
    linkId &&
    (heldLinkIds(progress).includes(linkId) || (await links.isOwn(linkId)));
  const ending = observe(progress, { ...status, linkId, isOwnLink }, now);
  // Nobody pressed Stop: the stream was cut because the listener has lost the track.
  const isWithdrawn =
    ending === 'stopped' &&
    !(await music.firstWanted([{ trackId: play.trackId }]));
  if (isWithdrawn) {
    return endPlay(progress, now);
  }
  if (play.outcome || ending) {
    await recordIfFinished(parts, play, durationMs);
  }
  return ending;
}

async function readStatus(parts) {
  const { progress, renderer, clock } = parts;
  const status = await renderer.status();
  const now = clock.now();
  const ending = progress.loaded && (await followPlay(parts, status, now));
  progress.seenAt = now;
  return ending;
}

async function observeAndControl(parts) {
  const { progress, clock } = parts;
  const ending = await readStatus(parts);
  if (ending) {
    return ending;
  }
  applyCommand(progress, parts, clock.now());
  await moveOnIfDue(parts);
  await controlPlayback(parts);
  await controlVolume(parts);
  return clock.now() - progress.usedAt > IDLE_AFTER_MS ? 'idle' : undefined;
}

/**
 * Reads the speaker's status, applies the listener's command, and tells the speaker what is left to do.
 * It changes `progress`, and resolves with the cast's ending if it has come to one.
 * `isTakenUp` says that this process has not polled for the cast before.
 */
export async function pollSpeaker(parts) {
  const { progress, clock } = parts;
  const startedAt = clock.now();
  if (startedAt - progress.seenAt > LOST_AFTER_MS) {
    return 'vanished';
  }
  if (parts.isTakenUp) {
    progress.cutLinkIds = heldLinkIds(progress);
  }
  try {
    const ending = await observeAndControl(parts);
    progress.unanswered = null;
    return ending;
  } catch (error) {
    if (!isSpeakerFault(error)) {
      throw error;
    }
    const { polls, since } = progress.unanswered ?? {
      polls: 0,
      since: startedAt,
    };
    progress.unanswered = { polls: polls + 1, since };
    const isGone =
      polls + 1 >= VANISHED_AFTER.polls &&
      clock.now() - since >= VANISHED_AFTER.ms;
    return isGone ? 'vanished' : undefined;
  }
}

/** Stops the speaker once a cast is over, unless it plays someone else's music by now. */
export async function leaveSpeaker({ progress, renderer }) {
  try {
    const { url, state } = await renderer.status();
    if (url ? heldLinkIds(progress).includes(linkIdIn(url)) : progress.loaded) {
      await silence({ progress, renderer, isStopped: state === 'stopped' });
    }
  } catch (error) {
    if (!isSpeakerFault(error)) {
      throw error;
    }
  }
}
