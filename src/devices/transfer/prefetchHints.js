// Well inside the opening seconds that an engine fetches for a hint.
const HINT_EVERY_MS = 3000;
/** A list that was left open must not have every device fetch all that plays here. */
const HINTS_MAX = 10;

/** Lets a device fetch the sound before the music moves to it. Both functions return the one that stops them. */
export function createPrefetchHints({ platform, player, messages }) {
  const mayFetch = () => !platform.network.get().metered;

  function sendHint(address) {
    const { current } = player.state.get();
    if (current) {
      messages.send({
        type: 'transferHint',
        to: address,
        trackId: current.track.id,
        positionMs: player.position.get().positionMs,
      });
    }
  }

  function askForHint(address) {
    if (mayFetch()) {
      messages.send({ type: 'transferHintRequest', to: address });
    }
  }

  const forAWhile = send => address => {
    let cancel;
    function repeat(count) {
      send(address);
      if (count < HINTS_MAX) {
        cancel = platform.clock.after(HINT_EVERY_MS, () => repeat(count + 1));
      }
    }
    repeat(1);
    return () => cancel();
  };

  messages.on('transferHint', ({ tracks: [track], positionMs }) => {
    if (track && mayFetch()) {
      player.prepare(track, positionMs);
    }
  });
  messages.on('transferHintRequest', ({ from }) => sendHint(from.address));

  return {
    /** Tells a device where the music is here. */
    hintTo: forAWhile(sendHint),
    /** Has a device tell where the music is there. */
    hintFrom: forAWhile(askForHint),
  };
}
