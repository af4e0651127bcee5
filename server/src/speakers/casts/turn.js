import { linkIdIn } from '../links/links.js';
import { SpeakerSilent } from '../upnp/askSpeaker.js';
import { SpeakerRefusal } from '../upnp/soap.js';
import { commandPlayback, commandVolume, silence } from './command.js';
import { observe } from './observe.js';
import { heldLinkIds, moveOnIfDue } from './progress.js';
import { takeWish } from './takeWish.js';

/** A speaker is given up after this many turns, and this long, without an answer. */
const VANISHED_AFTER = { turns: 3, ms: 5000 };
/** After the server itself was away for this long, it cannot tell what was heard. */
const LOST_AFTER_MS = 120_000;
const IDLE_AFTER_MS = 30 * 60_000;

const isSpeakerFault = error =>
  error instanceof SpeakerSilent || error instanceof SpeakerRefusal;

async function look({ progress, renderer, links, clock }) {
  const status = await renderer.status();
  const now = clock.now();
  let ending;
  if (progress.loaded) {
    const linkId = status.url && linkIdIn(status.url);
    const isOwnLink =
      linkId &&
      (heldLinkIds(progress).includes(linkId) || (await links.isOwn(linkId)));
    ending = observe(progress, { ...status, linkId, isOwnLink }, now);
  }
  progress.seenAt = now;
  return ending;
}

async function lookAndCommand(parts) {
  const { progress, wish, clock } = parts;
  const ending = await look(parts);
  if (ending) {
    return ending;
  }
  takeWish(progress, parts, clock.now());
  moveOnIfDue(progress, wish, clock.now());
  await commandPlayback(parts);
  await commandVolume(parts);
  return clock.now() - progress.usedAt > IDLE_AFTER_MS ? 'idle' : undefined;
}

/**
 * Looks at the speaker, takes the listener's wish, and tells the speaker what is left to do.
 * It changes `progress`, and resolves with the cast's ending if it has come to one.
 */
export async function takeTurn(parts) {
  const { progress, clock } = parts;
  const startedAt = clock.now();
  if (startedAt - progress.seenAt > LOST_AFTER_MS) {
    return 'vanished';
  }
  try {
    const ending = await lookAndCommand(parts);
    progress.unanswered = null;
    return ending;
  } catch (error) {
    if (!isSpeakerFault(error)) {
      throw error;
    }
    const { turns, since } = progress.unanswered ?? {
      turns: 0,
      since: startedAt,
    };
    progress.unanswered = { turns: turns + 1, since };
    const isGone =
      turns + 1 >= VANISHED_AFTER.turns &&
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
