import { createFakeEngine } from '../../../dev/fakes/fakeEngine.js';
import { createFakePlatform } from '../../../dev/fakes/fakePlatform.js';
import { createFallback } from '../../../src/downloads/fallback.js';
import { createMarks } from '../../../src/listening/marks.js';
import { createPlayer } from '../../../src/playback/player.js';
import { createSoundSettings } from '../../../src/playback/sound/soundSettings.js';
import { createToasts } from '../../../src/shell/toasts.js';
import { openSavedData } from '../../../src/storage/savedData.js';
import { createStore } from '../../../src/storage/store.js';
import { openTables } from '../../../src/storage/table.js';

export const ALBUM = { kind: 'album', id: 'a1', name: 'Harbour Light' };

export const aTrack = (number, fields) => ({
  id: String(number),
  title: `Track ${number}`,
  artistName: 'The Salt Orchard',
  albumId: 'a1',
  albumTitle: ALBUM.name,
  albumPosition: number,
  artworkUrl: null,
  durationMs: 200_000,
  liked: false,
  ...fields,
});

/** Tracks numbered from `first`. */
export const someTracks = (count, first = 1) =>
  Array.from({ length: count }, (_, offset) => aTrack(first + offset));

const settle = () => new Promise(resolve => setImmediate(resolve));

/** The real player over a fake engine. Pass an earlier one's `keyValue` to restart it. */
export function startPlayer({ downloadedIds = [], ...platformParts } = {}) {
  const platform = createFakePlatform(platformParts);
  const { clock } = platform;
  const engine = createFakeEngine({ clock });
  const storage = openSavedData(platform.keyValue, () => {});
  const lifetime = new AbortController();
  const online = createStore(true);
  const downloaded = createStore(downloadedIds);
  const events = [];
  const sentMarks = [];
  const marks = createMarks({
    platform,
    api: { observe() {} },
    tables: openTables({
      platform,
      serverId: 'home',
      user: { id: 'member' },
      signal: lifetime.signal,
    }),
    outbox: {
      recordAll: entries => sentMarks.push(...entries),
      deliveredSequence: () => 0,
    },
    changes: { on() {} },
  });
  const reachability = {
    online,
    overdue: createStore(false),
    check: async () => online.get(),
  };
  const services = {
    platform: { ...platform, audio: engine },
    api: { mediaUrl: path => `/api${path}`, artworkUrl: url => url },
    storage,
    server: createStore({ converts: true }),
    soundSettings: createSoundSettings(storage),
    outbox: { record: event => events.push(event) },
    marks,
    likes: {
      isLiked: track => track.liked,
      toggle: (track, details) =>
        events.push({ kind: 'like', trackId: track.id, ...details }),
      subscribe: createStore().subscribe,
    },
    reachability,
    toasts: createToasts(),
    downloads: {
      playable: downloaded,
      fallback: createFallback({
        reachability,
        manifest: { onFilesChange() {} },
      }),
      covers: { urlOf() {} },
      localFiles: trackId =>
        downloaded.get().includes(trackId) ? [`${trackId}.flac`] : null,
    },
    signal: lifetime.signal,
  };
  const player = createPlayer(services);

  return {
    ...services,
    player,
    engine,
    clock,
    online,
    downloaded,
    events,
    sentMarks,
    keyValue: platform.keyValue,
    signOut: () => lifetime.abort(),
    queuedIds: () => player.state.get().items.map(item => item.track.id),
    soundingId: () =>
      engine.inspect().state === 'playing'
        ? engine.inspect().item.trackId
        : null,
    verdicts: () => events.map(({ kind, trackId }) => `${kind} ${trackId}`),
    /** Lets time pass a second at a go, with promises settling in between. */
    async pass(lengthMs = 0) {
      await settle();
      for (let leftMs = lengthMs; leftMs > 0; leftMs -= 1000) {
        clock.advance(Math.min(leftMs, 1000));
        await settle();
      }
    },
  };
}

export function playAlbum(trackCount, options) {
  const rig = startPlayer(options);
  rig.player.playTracks(someTracks(trackCount), { context: ALBUM });
  return rig;
}
