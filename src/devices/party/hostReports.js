import { onAbort } from '../../storage/events.js';
import { reportPlaying } from './partyApi.js';
import { playsParty, reachedEntryIds } from './playsParty.js';

/** Phones count the time themselves, and are told again when it is off by this much. */
const DRIFT_MAX_MS = 1500;
/** Long enough for a report that is on its way to arrive. */
const CORRECT_AFTER_MS = 2000;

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
  player,
  signal,
}) {
  // A second tab restores the same queue, paused and behind, and must not speak for it.
  let hasSounded = false;
  let told = null;
  let lastReport = Promise.resolve();
  let cancelCorrection = null;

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
    lastReport = lastReport
      .then(() => call(reportPlaying, report))
      .catch(() => {
        told = null;
      });
  }

  /** The server takes a lost socket for a pause, and another tab may have had the last word. */
  const isMisheard = (party = state.get()) =>
    isHost(party) &&
    player.state.get().wantsSound &&
    party.hostState !== told?.state;

  function correct() {
    cancelCorrection = null;
    if (isMisheard()) {
      told = null;
      reportChanges();
    }
  }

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
    } else if (isMisheard()) {
      cancelCorrection ??= clock.after(CORRECT_AFTER_MS, correct);
    }
  }

  // Once the player has finished the move that it is in the middle of.
  player.position.subscribe(
    () => hasSounded && told && Promise.resolve().then(reportChanges),
  );
  onAbort(signal, () => cancelCorrection?.());
  return reportChanges;
}
