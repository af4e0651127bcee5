import { setMaxListeners } from 'node:events';
import { Platform } from 'react-native';
import { MMKV } from 'react-native-mmkv';
import { fetch } from 'whatwg-fetch';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { createFakeCompanionModules } from '../../../dev/fakes/phone/fakeCompanionModules.js';
import { createFakeFileSystem } from '../../../dev/fakes/phone/fakeFileSystem.js';
import { createFakeMixer } from '../../../dev/fakes/phone/fakeMixer.js';
import { createFakeProcess } from '../../../dev/fakes/phone/fakeProcess.js';
import { createFakeTrackPlayer } from '../../../dev/fakes/phone/fakeTrackPlayer.js';
import { createFakeXmlHttpRequest } from '../../../dev/fakes/phone/fakeXmlHttpRequest.js';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { logIn } from '../../../src/account/accountApi.js';
import { createCompanions } from '../../../src/devices/companions/companions.js';
import { createPhonePlatform } from '../../../src/platform/phone/phonePlatform.js';
import { createServices } from '../../../src/services.js';
import { createWaveServer, trackIdOf } from './waveServer.js';

// Node takes the many parts that wait for one sign-in's end for a leak.
setMaxListeners(100);

const STEP_MS = 100;
const nextTurn = () => new Promise(process.nextTick);

function createKeychain() {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => entries.get(service),
    setGenericPassword: async (name, password, { service }) =>
      entries.set(service, { password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
}

const replacedGlobals = {};
afterEach(() => {
  Object.assign(global, replacedGlobals);
});

/** Gives the app React Native's own `fetch`, and the process's timers and time. */
function replaceGlobals(appProcess, server) {
  const RealDate = replacedGlobals.Date ?? Date;
  const globals = {
    ...appProcess.timers,
    fetch,
    XMLHttpRequest: createFakeXmlHttpRequest(server.answer),
    WebSocket: class {
      close() {}
    },
    Date: class extends RealDate {
      static now = appProcess.clock.now;
    },
  };
  for (const name of Object.keys(globals)) {
    replacedGlobals[name] ??= global[name];
  }
  Object.assign(global, globals);
}

/** The whole app on its real phone platform, signed in. Only native code and the server are stood in for. */
export async function createLockedPhone(trackFields) {
  const os = Platform.OS;
  const world = createFakeClock();
  const appProcess = createFakeProcess({ os, clock: world });
  const { clock } = appProcess;
  const server = createWaveServer(appProcess, trackFields);
  const fileSystem = createFakeFileSystem({ os, answerFor: server.download });
  const hasFile = url => fileSystem.sizes.has(url.replace('file://', ''));
  const { trackPlayer, device } = createFakeTrackPlayer({
    os,
    clock,
    faultAt: url =>
      url.startsWith('file:') ? !hasFile(url) && 'gone' : server.streamFault(),
  });
  const { mixer, desk, heard } = createFakeMixer({
    os,
    clock,
    player: device.player,
  });
  const { modules, outside } = createFakeCompanionModules({ os, clock });

  replaceGlobals(appProcess, server);
  const platform = createPhonePlatform({
    ...modules,
    os,
    device: { name: 'Test phone', kind: 'phone' },
    commands: { ...modules.commands, ...appProcess.commands },
    keychain: createKeychain(),
    netInfo: server.netInfo,
    fileSystem,
    trackPlayer,
    mixer,
    MMKV,
  });
  const services = createServices({ ...platform, random: () => 0.5 });
  createCompanions(services);

  const ear = {
    trackIds: new Set(),
    overlapped: new Set(),
    longestSilenceMs: 0,
  };
  let silentMs = 0;

  function listen() {
    const trackIds = heard().map(({ url }) => trackIdOf(url));
    trackIds.forEach(id => ear.trackIds.add(id));
    trackIds.slice(1).forEach(id => ear.overlapped.add(id));
    const isGap = trackIds.length === 0 && ear.trackIds.size > 0;
    silentMs = isGap ? silentMs + STEP_MS : 0;
    ear.longestSilenceMs = Math.max(ear.longestSilenceMs, silentMs);
  }

  async function pass(durationMs) {
    await nextTurn();
    for (let passedMs = 0; passedMs < durationMs; passedMs += STEP_MS) {
      world.advance(STEP_MS);
      await nextTurn();
      listen();
    }
  }

  await services.account.restored;
  const login = { username: 'member', password: TEST_PASSWORD };
  await Promise.all([
    services.account.signIn('http://nas.test:4440', logIn, login),
    pass(2000),
  ]);

  return {
    ...appProcess,
    listener: services.account.listener.get(),
    server,
    fileSystem,
    device,
    desk,
    ear,
    heard,
    pass,
    /** As from the widget, with the screen off from then on. */
    async startWave() {
      outside.post('wave');
      appProcess.suspendAfterSilence(
        () => device.player.isSounding() || heard().length > 0,
      );
      await pass(2000);
    },
  };
}
