import { onAbort } from '../../storage/events.js';
import { reportPlaying } from './partyApi.js';
import { playsParty, reachedEntryIds } from './playsParty.js';

/** Phones count the time themselves, and are told again when it is off by this much. */
const DRIFT_MAX_MS = 1500;
/** A correction that does not hold is repeated no sooner than this. */
const CORRECT_EVERY_MS = 2000;

function stateOf(playerState, party) {
  if (!playerState.wantsSound || playerState.status === 'waiting') {
    return 'paused';
  }
  return playsParty(playerState, party) ? 'playing' : 'otherMusic';
}

/** Returns the function that tells the server what the host's device does, if that has changed. */
export function createHostReports({
  party: { state, call },
  isHost,
  clock,
  online,
  connected,
  player,
  signal,
}) {
  // A second tab restores the same queue, paused and behind, and must not speak for it.
  let hasSounded = false;
  let told = null;
  let lastReport = Promise.resolve();
  let unanswered = 0;
  let correctedAtMs = -Infinity;

  const hasDrifted = ({ positionMs, atMs }) =>
    Math.abs(
      positionMs -
        told.positionMs -
        (told.state === 'playing' ? atMs - told.atMs : 0),
    ) > DRIFT_MAX_MS;

  const isNews = now =>
    now.state !== told?.state ||
    now.item !== told.item ||
    (now.item && hasDrifted(now));

  /** One that fails is made again with the next news of the party or of the server. */
  function send(now, playedEntryIds) {
    const report = {
      state: now.state,
      ...(now.item && {
        trackId: now.item.track.id,
        entryId: now.item.partyEntryId ?? null,
        positionMs: Math.round(now.positionMs),
        playedEntryIds,
      }),
    };
    told = now;
    unanswered += 1;
    lastReport = lastReport
      .then(() => call(reportPlaying, report))
      .catch(() => {
        told = null;
      })
      .then(() => {
        unanswered -= 1;
      });
  }

  /** The server takes a lost socket for a pause, and another tab may have had the last word. */
  const needsCorrecting = now =>
    unanswered === 0 &&
    player.state.get().wantsSound &&
    state.get().hostState !== now.state &&
    Math.abs(now.atMs - correctedAtMs) >= CORRECT_EVERY_MS;

  function reportChanges() {
    const [party, playerState] = [state.get(), player.state.get()];
    hasSounded = isHost(party) && (hasSounded || playerState.wantsSound);
    if (!hasSounded || !online.get() || signal.aborted) {
      return;
    }
    const now = {
      state: stateOf(playerState, party),
      item: playsParty(playerState, party) && playerState.current,
      positionMs: player.exactPositionMs(),
      atMs: clock.now(),
    };
    if (isNews(now)) {
      send(now, reachedEntryIds(playerState, party));
    } else if (needsCorrecting(now)) {
      correctedAtMs = now.atMs;
      send(now, reachedEntryIds(playerState, party));
    }
  }

  // Once the player has finished the move that it is in the middle of.
  player.position.subscribe(
    () => hasSounded && told && Promise.resolve().then(reportChanges),
  );
  // Said before the new socket opens, so that phones never hear of a pause.
  const stopWatching = connected.subscribe(isConnected => {
    if (!isConnected && player.state.get().wantsSound) {
      told = null;
      reportChanges();
    }
  });
  onAbort(signal, stopWatching);
  return reportChanges;
}
