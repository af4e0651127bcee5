import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { watchDevices } from '../../../src/devices/devices.js';
import { createPlayerInCharge } from '../../../src/devices/remote/playerInCharge.js';
import { createRemote } from '../../../src/devices/remote/remote.js';
import { createSpeakers } from '../../../src/devices/speakers/speakers.js';
import { createTransfers } from '../../../src/devices/transfer/transfers.js';
import { carryOnWithWave } from '../../../src/wave/carryOn.js';
import {
  ALBUM,
  aTrack,
  someTracks,
} from '../../playback/support/testPlayer.js';
import { startDevice } from '../testDevice.js';
import { createCastApi } from './castApi.js';
import { createSwitchboard } from './switchboard.js';

const STEP_MS = 250;

function seededRandom() {
  let share = 0;
  return () => (share = (share + 0.618) % 1);
}

/** One listener's devices on one clock. Each has its own `player`, and the one `inCharge`. */
export function startHome() {
  const clock = createFakeClock();
  const board = createSwitchboard();
  const opened = new Map();
  const castApi = createCastApi();
  const hiddenIds = [];
  const lookUp = async (_, { ids }) => ({
    tracks: ids
      .filter(id => !hiddenIds.includes(id))
      .map(id => aTrack(Number(id))),
  });

  function open(name, { isTv, keyValue } = {}) {
    opened.get(name)?.signOut();
    const device = startDevice(
      {
        api: ({ api }) => ({ ...api, post: lookUp }),
        devices: watchDevices,
        transfers: createTransfers,
        remote: createRemote,
        carryOn: carryOnWithWave,
        speakers: parts => createSpeakers({ ...parts, api: castApi }),
        inCharge: parts =>
          createPlayerInCharge({ ...parts, own: parts.player }),
      },
      {
        clock,
        keyValue,
        random: seededRandom(),
        push: board.openLine(name, { isTv }),
      },
    );
    opened.set(name, device);
    return Object.assign(device, {
      shownOn: () => device.remote.device.get()?.name ?? null,
      shownIds: () =>
        device.inCharge.state.get().items.map(item => item.track.id),
      playOn: other =>
        device.remote.playOn(
          device.devices.get().find(({ id }) => id === other),
        ),
      reload: () => open(name, { isTv, keyValue: device.keyValue }),
    });
  }

  const sounding = () =>
    [...opened].flatMap(([name, { soundingId }]) =>
      soundingId() ? `${name} ${soundingId()}` : [],
    );
  const home = { board, castApi, hiddenIds, open, sounding, mostAtOnce: 0 };

  /** Lets time pass, by default until all that is under way has arrived. */
  home.pass = async (lengthMs = 1000) => {
    for (let leftMs = lengthMs; leftMs >= 0; leftMs -= STEP_MS) {
      await new Promise(resolve => setImmediate(resolve));
      home.mostAtOnce = Math.max(home.mostAtOnce, sounding().length);
      clock.advance(Math.min(leftMs, STEP_MS));
    }
  };
  return home;
}

/** A home in which the device called `where` plays an album. */
export async function playingOn(where, trackCount = 5) {
  const home = startHome();
  const devices = { phone: home.open('phone'), kitchen: home.open('kitchen') };
  devices[where].inCharge.playTracks(someTracks(trackCount), {
    context: ALBUM,
  });
  await home.pass();
  return { home, ...devices };
}
