import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setImmediate as settle } from 'node:timers/promises';
import Ajv from 'ajv';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  ALBUM,
  aTrack,
  startPlayer,
} from '../../../__tests__/playback/support/testPlayer.js';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { createFakeSpeaker } from '../../../dev/fakes/fakeSpeaker.js';
import { serveSpeaker } from '../../../dev/fakes/serveSpeaker.js';
import { endOf } from '../../../protocol/listBatches.js';
import { ApiError } from '../../../src/api/ApiError.js';
import { createSpeakers } from '../../../src/devices/speakers/speakers.js';
import { carryOnWithWave } from '../../../src/wave/carryOn.js';
import { commandSchema } from '../../src/speakers/casts/castSchemas.js';
import { NO_COMMAND } from '../../src/speakers/casts/applyCommand.js';
import {
  leaveSpeaker,
  pollSpeaker,
} from '../../src/speakers/casts/pollSpeaker.js';
import { startProgress } from '../../src/speakers/casts/progress.js';
import { reportOf } from '../../src/speakers/casts/report.js';
import { linkIdIn } from '../../src/speakers/links/links.js';
import { describeSpeaker } from '../../src/speakers/upnp/describeSpeaker.js';
import { openRenderer } from '../../src/speakers/upnp/renderer.js';

const isCommand = new Ajv({ removeAdditional: true }).compile(commandSchema);
export const shortTrack = number => aTrack(number, { durationMs: 30_000 });

const WAVE_ID = randomUUID();

/** A wave that counts up in batches of ten. */
function waveBatch({ cursor = null }) {
  const numbers = range(Number(cursor) + 1, Number(cursor) + 11);
  const place = { waveId: WAVE_ID, cursor: String(numbers.at(-1)) };
  return { tracks: numbers.map(shortTrack), place };
}

function moreOfWave(state) {
  const { tracks, place } = waveBatch(state);
  return {
    tracks,
    itemFields: { waveSessionId: WAVE_ID },
    state: { ...state, ...place },
  };
}

export function playWave({ player }) {
  const { tracks, itemFields, state } = moreOfWave({
    settings: {},
    cursor: null,
  });
  player.playTracks(tracks, {
    context: { kind: 'wave' },
    feed: { kind: 'wave', state },
    itemFields,
  });
}

export const LIST_IDS = range(1001, 1061).map(String);

/** A list that comes in batches of ten. */
function listBatch({ after }) {
  const ids = LIST_IDS.slice(LIST_IDS.indexOf(after) + 1).slice(0, 10);
  const isLast = ids.at(-1) === LIST_IDS.at(-1);
  const place = isLast ? endOf(0) : { round: 0, after: ids.at(-1) };
  return { tracks: ids.map(shortTrack), place };
}

function moreOfList(state) {
  const { tracks, place } = listBatch(state);
  return { tracks, state: { ...state, ...place } };
}

export function playListThenWave({ player }) {
  const { tracks, state } = moreOfList({ list: {}, seed: null, omitted: [] });
  player.playTracks(tracks, { context: ALBUM, feed: { kind: 'paged', state } });
  player.setCarryOn(true);
}

const simulateMusic = ({ events, keptOutIds }) => ({
  firstWanted: async entries =>
    entries.find(({ trackId }) => !keptOutIds.includes(trackId)),
  async more(kind, state) {
    const isWave = kind === 'wave' || (state.isAtEnd && state.carriesOn);
    const { tracks, place } = (isWave ? waveBatch : listBatch)(state);
    return {
      entries: tracks.map(({ id }) => ({
        trackId: id,
        waveSessionId: place.waveId,
      })),
      place,
    };
  },
  recordFinish: async event => events.push({ ...event, kind: 'finish' }),
});

/** The server's rules for one speaker, with memory in place of its database. */
function simulateServer({ clock, renderer, music, isHighRate }) {
  const linkIds = new Set();
  const links = {
    async make(trackId, { hasFailed, failsAtHighRates }) {
      const flac = failsAtHighRates ? '48k.flac' : 'flac';
      const url = `http://server.test/speaker-links/${randomBytes(16).toString('hex')}/${trackId}.${hasFailed ? 'mp3' : flac}`;
      linkIds.add(linkIdIn(url));
      return {
        id: linkIdIn(url),
        url,
        track: shortTrack(trackId),
        isHighRate: isHighRate && !failsAtHighRates,
      };
    },
    isOwn: async id => linkIds.has(id),
  };
  let cast;
  let isTakenUp = false;

  async function answer(method, path, { pauseInMs, ...command } = {}) {
    if (path === '/casts') {
      cast = { command: NO_COMMAND, progress: startProgress(clock.now()) };
    } else if (
      !path.includes(cast.id) &&
      !path.endsWith(`${cast.firstId}/rejoin`)
    ) {
      throw new ApiError('not_found');
    }
    if (method === 'post') {
      cast.id = randomUUID();
      cast.firstId ??= cast.id;
      return { id: cast.id, wish: cast.command };
    }
    if (method === 'put') {
      assert.ok(isCommand(structuredClone({ ...command, pauseInMs })));
      Object.assign(cast, { command, pauseAt: clock.now() + pauseInMs });
    } else if (method === 'delete') {
      cast.ending = 'left';
    }
    return reportOf(structuredClone({ ...cast, ageMs: 0 }), ids =>
      ids.map(shortTrack),
    );
  }

  async function poll() {
    if (cast && !cast.ending) {
      const isPauseDue = cast.pauseAt <= clock.now();
      cast.ending = await pollSpeaker({
        ...cast,
        isPauseDue,
        renderer,
        links,
        music,
        clock,
        isTakenUp,
      });
      isTakenUp = false;
    }
    if (cast?.ending && !cast.isLeft) {
      cast.isLeft = true;
      await leaveSpeaker({ ...cast, renderer });
    }
  }
  const restart = () => {
    isTakenUp = true;
  };
  return { answer, poll, restart };
}

/**
 * The app's player, casting an album of 30-second tracks through the server's rules to a fake
 * speaker. Time moves only in `pass`, and in `sleep`, where the phone's timers stand still.
 */
export async function simulateHome(
  t,
  { trackCount = 6, prepare, isHighRate, ...speakerOptions } = {},
) {
  const clock = createFakeClock();
  const speaker = createFakeSpeaker({ clock, ...speakerOptions });
  const served = await serveSpeaker(speaker);
  t.after(served.close);
  const events = [];
  const keptOutIds = [];
  const server = simulateServer({
    clock,
    renderer: openRenderer(await describeSpeaker(served)),
    music: simulateMusic({ events, keptOutIds }),
    isHighRate,
  });
  const home = {
    clock,
    speaker,
    keptOutIds,
    switchOff: served.close,
    restartServer: server.restart,
    isConnected: true,
  };
  let timers;

  function startApp(keyValue) {
    timers = createFakeClock();
    const app = startPlayer({
      keyValue,
      clock: { now: clock.now, after: timers.after },
    });
    setMaxListeners(100, app.signal);
    app.player.registerFeed('wave', { more: async state => moreOfWave(state) });
    app.player.registerFeed('paged', {
      more: async state => moreOfList(state),
    });
    carryOnWithWave(app);
    app.outbox.record = event => events.push(event);
    const send = method => async (path, body) => {
      app.online.set(home.isConnected);
      if (!home.isConnected || (home.losesCommands && method === 'put')) {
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
      speakers: createSpeakers({ ...app, api, transfers: { onMove() {} } }),
    });
  }

  async function run(seconds, { isAwake, stepSeconds = 1 } = {}) {
    for (let second = 0; second < seconds; second += stepSeconds) {
      await settle();
      clock.advance(stepSeconds * 1000);
      await server.poll();
      timers.advance(isAwake ? 1000 : 0);
    }
    await settle();
  }

  const fileOf = ({ url }) => url.split('/').at(-1);
  Object.assign(home, {
    pass: seconds => run(seconds, { isAwake: true }),
    sleep: run,
    killAndRestartApp() {
      timers.advance(0);
      startApp(home.app.keyValue);
    },
    /** What the server has of finishes and skips, from itself and from the app. */
    verdicts: () =>
      uniqBy(events, event => event.id ?? event).map(
        ({ kind, trackId }) => `${kind} ${trackId}`,
      ),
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
