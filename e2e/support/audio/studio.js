// Runs in the page: the real engine, fed by the real server, playing into a recording.
import { ENGINE_CONTRACT } from '../../../__tests__/support/engineContract.js';
import { platformBasics } from '../../../src/platform/basics.js';
import { createWebEngine } from '../../../src/platform/web/audio/webEngine.js';
import { createSteppedContext } from './steppedContext.js';

const EVENTS = ['state', 'progress', 'advanced', 'ended', 'error', 'command'];

// A page cannot press a media key, so the handlers are kept where a test can call them.
window.mediaKeys = {};
navigator.mediaSession.setActionHandler = (action, handler) => {
  window.mediaKeys[action] = handler;
  window.MediaSession.prototype.setActionHandler.call(
    navigator.mediaSession,
    action,
    handler,
  );
};

/** With `live`, the engine plays to the real device, and nothing is recorded. */
window.openStudio = ({ tracks, mediaKey, live, ...recording }) => {
  const { context, advance, finish } = live
    ? {}
    : createSteppedContext(recording);
  const stored = new Map();
  const network = { up: true, bytes: 0 };
  const events = [];

  const engine = createWebEngine({
    createContext: options => context ?? new AudioContext(options),
    // A recording's time stands still between steps, which is no stalled device.
    clock: live ? platformBasics.clock : { after: () => () => {} },
    files: { read: async name => stored.get(name) },
    async fetch(url, options) {
      if (!network.up) {
        throw new TypeError('Failed to fetch');
      }
      const response = await fetch(url, options);
      network.bytes += Number(response.headers.get('content-length'));
      return response;
    },
  });
  EVENTS.forEach(name =>
    engine.on(name, event => events.push({ event: name, ...event })),
  );

  function item(name, { key = name, gainDb = 0, ...source } = {}) {
    const track = tracks[name];
    const url = (subPath, query) =>
      `/api/tracks/${track.id}${subPath}?${new URLSearchParams({ ...query, key: source.mediaKey ?? mediaKey })}`;
    const own = [...stored.keys()].filter(file => file.startsWith(`${name}/`));
    return {
      key,
      gainDb,
      trackId: track.id,
      durationMs: track.durationMs,
      title: track.title,
      source: {
        url,
        format: track,
        quality: 'original',
        serverConverts: true,
        localFiles: own.length > 0 ? own : null,
        ...source,
      },
    };
  }

  async function download(name, { storedAs, ...options } = {}) {
    const { source } = item(name, options);
    const parts = engine.downloadParts(tracks[name], source);
    for (const [index, { subPath, query, extension }] of parts.entries()) {
      const response = await fetch(source.url(subPath, query));
      stored.set(
        `${name}/${index}.${storedAs ?? extension}`,
        await response.blob(),
      );
    }
  }

  return {
    engine,
    events,
    network,
    item,
    download,
    advance,
    play: (name, { positionMs = 0, ...options } = {}) =>
      engine.load(item(name, options), { positionMs, play: true }),
    playScenario: name =>
      ENGINE_CONTRACT.find(scenario => scenario.name === name).play({
        engine,
        advance,
        item: key =>
          item(key === 'broken' ? 'broken.wav' : 'low.flac', { key }),
      }),
    finish: async () =>
      (await finish()).map(({ buffer }) => new Uint8Array(buffer).toBase64()),
  };
};
