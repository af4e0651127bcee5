import { onAbort } from '../storage/events.js';

/**
 * Keeps one piece of music from sounding on two devices, whatever was lost on the way: the one
 * that began it last plays on. Returns the function that gives this device's `{ musicId, startedAt }`.
 */
export function soundOnce({ platform, messages, devices, player, signal }) {
  const { clock, random, tabs } = platform;
  let claim = null;
  // Devices' clocks differ, so a start counts as later than every one that is known.
  let latestStart = 0;

  function giveWayTo({ musicId, startedAt }) {
    if (musicId === claim?.musicId && startedAt > claim?.startedAt) {
      // The finish is the other's to record.
      player.forgetHeard();
      player.pause();
    }
  }

  player.state.subscribe(({ wantsSound, musicId }) => {
    if (!wantsSound) {
      claim = null;
    } else if (musicId !== claim?.musicId) {
      // The fraction settles a tie.
      latestStart = Math.max(clock.now(), latestStart + 1) + random();
      claim = { musicId, startedAt: latestStart };
      tabs?.announceSound();
    }
  });

  devices.subscribe(list => {
    for (const { address, playing } of list ?? []) {
      const { musicId, startedAt = 0 } = playing ?? {};
      latestStart = Math.max(latestStart, startedAt);
      if (startedAt && musicId === claim?.musicId) {
        giveWayTo(playing);
        // A TV is not shown the other devices, so it has to be told.
        if (startedAt < claim?.startedAt) {
          messages.send({ type: 'giveWay', to: address, ...claim });
        }
      }
    }
  });
  messages.on('giveWay', giveWayTo);
  if (tabs) {
    // Tabs share their loudspeakers, so there any music makes way.
    onAbort(
      signal,
      tabs.onSound(() => claim && player.pause()),
    );
  }

  return () => claim;
}
