import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import Ajv from 'ajv';
import {
  ALBUM,
  aTrack,
  startPlayer,
} from '../../../__tests__/playback/support/testPlayer.js';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { createFakeSpeaker } from '../../../dev/fakes/fakeSpeaker.js';
import { serveSpeaker } from '../../../dev/fakes/serveSpeaker.js';
import { ApiError } from '../../../src/api/ApiError.js';
import { createSpeakers } from '../../../src/devices/speakers/speakers.js';
import { commandSchema } from '../../src/speakers/casts/castSchemas.js';
import { NO_COMMAND } from '../../src/speakers/casts/applyCommand.js';
import {
  leaveSpeaker,
  pollSpeaker,
} from '../../src/speakers/casts/pollSpeaker.js';
import { reportOf, startProgress } from '../../src/speakers/casts/progress.js';
import { linkIdIn } from '../../src/speakers/links/links.js';
import { describeSpeaker } from '../../src/speakers/upnp/describeSpeaker.js';
import { openRenderer } from '../../src/speakers/upnp/renderer.js';

const isCommand = new Ajv().compile(commandSchema);
export const shortTrack = number => aTrack(number, { durationMs: 30_000 });

/** The server's rules for one speaker, with memory in place of its database. */
function simulateServer(clock, renderer) {
  const linkIds = new Set();
  const links = {
    async make(trackId, { hasFailed } = {}) {
      const url = `http://server.test/speaker-links/${randomBytes(16).toString('hex')}/${trackId}.${hasFailed ? 'mp3' : 'flac'}`;
      linkIds.add(linkIdIn(url));
      return { id: linkIdIn(url), url, track: shortTrack(trackId) };
    },
    isOwn: async id => linkIds.has(id),
  };
  let cast;

  function answer(method, path, { pauseInMs, ...command } = {}) {
    if (path === '/casts') {
      cast = { command: NO_COMMAND, progress: startProgress(clock.now()) };
    } else if (!path.includes(cast.id)) {
      throw new ApiError('not_found');
    }
    if (method === 'post') {
      cast.id = randomUUID();
      return { id: cast.id, wish: cast.command };
    }
    if (method === 'put' && isCommand({ ...command, pauseInMs })) {
      Object.assign(cast, { command, pauseAt: clock.now() + pauseInMs });
    } else if (method === 'delete') {
      cast.ending = 'left';
    }
    return structuredClone(reportOf({ ...cast, ageMs: 0 }));
  }

  async function poll() {
    if (cast && !cast.ending) {
      const isPauseDue = cast.pauseAt <= clock.now();
      cast.ending = await pollSpeaker({
        ...cast,
        isPauseDue,
        renderer,
        links,
        clock,
      });
    }
    if (cast?.ending && !cast.isLeft) {
      cast.isLeft = true;
      await leaveSpeaker({ ...cast, renderer });
    }
  }
  return { answer, poll };
}

/**
 * The app's player, casting an album of 30-second tracks through the server's rules to a fake
 * speaker. Time moves only in `pass`, and in `sleep`, where the phone's timers stand still.
 */
export async function simulateHome(
  t,
  { trackCount = 6, prepare, ...speakerOptions } = {},
) {
  const clock = createFakeClock();
  const speaker = createFakeSpeaker({ clock, ...speakerOptions });
  const served = await serveSpeaker(speaker);
  t.after(served.close);
  const server = simulateServer(
    clock,
    openRenderer(await describeSpeaker(served)),
  );
  const home = { clock, speaker, switchOff: served.close, isConnected: true };
  let timers;

  function startApp(keyValue) {
    timers = createFakeClock();
    const app = startPlayer({
      keyValue,
      clock: { now: clock.now, after: timers.after },
    });
    const send = method => async (path, body) => {
      app.online.set(home.isConnected);
      if (!home.isConnected) {
        throw new ApiError('unreachable');
      }
      return server.answer(method, path, body);
    };
    const api = Object.fromEntries(
      ['get', 'post', 'put', 'delete'].map(method => [method, send(method)]),
    );
    Object.assign(home, {
      app,
      player: app.player,
      speakers: createSpeakers({ ...app, api }),
    });
  }

  async function run(seconds, isAwake) {
    for (let second = 0; second < seconds; second++) {
      await settle();
      clock.advance(1000);
      await server.poll();
      timers.advance(isAwake ? 1000 : 0);
    }
    await settle();
  }

  const fileOf = ({ url }) => url.split('/').at(-1);
  Object.assign(home, {
    pass: seconds => run(seconds, true),
    sleep: seconds => run(seconds, false),
    killAndRestartApp: () => startApp(home.app.keyValue),
    filesPlayed: () => speaker.inspect().played.map(fileOf),
    message: () => home.app.toasts.current.get()?.text,
    onSpeaker() {
      const { track, state, positionMs } = speaker.inspect();
      return `${parseInt(fileOf(track), 10)} ${state.split('_')[0].toLowerCase()} at ${Math.round(positionMs / 1000)}`;
    },
    inApp() {
      const { current, status } = home.player.state.get();
      return `${current.track.id} ${status} at ${Math.round(home.player.position.get().positionMs / 1000)}`;
    },
  });

  startApp();
  const tracks = Array.from({ length: trackCount }, (_, index) =>
    shortTrack(index + 1),
  );
  home.player.playTracks(tracks, { context: ALBUM });
  await prepare?.(home);
  await home.speakers.playOn({ id: 'kitchen', name: 'Kitchen' });
  await home.pass(3);
  return home;
}
