import uniqBy from 'lodash/uniqBy.js';
import { createEvents } from '../../../storage/events.js';
import { createDeck } from './deck.js';
import { createAudioOutput } from './output/audioOutput.js';
import { createSystemSession } from './systemSession.js';
import { downloadParts } from './tracks/deliveries.js';
import { fetchAudio } from './tracks/fetchAudio.js';
import { createTrackPool } from './tracks/trackPool.js';
import { prefetchesFor } from './tracks/prefetches.js';
import { FRAMES_PER_SECOND } from './units.js';

const CAPABILITIES = { overlap: true, tempo: true, eq: true, spatial: true };
const PREPARED_MAX = 3;

/** The browser's audio engine; docs/internals/audio.md describes the interface. */
export function createWebEngine({ createContext, clock, fetch, files }) {
  const events = createEvents();
  // Handlers call back into the engine, so they run only once it is at rest.
  const emit = (name, event) => queueMicrotask(() => events.emit(name, event));
  const platform = {
    files,
    fetchAudio: (url, options) => fetchAudio(fetch, url, options),
  };
  const pool = createTrackPool(platform);
  const output = createAudioOutput({ createContext, clock });
  const deck = createDeck({ output, pool, platform, emit, onTick });
  const session = createSystemSession({
    deck,
    output,
    onCommand: command => events.emit('command', command),
  });
  let later = [];
  let prepared = [];

  function renewPrefetches() {
    pool.setPrefetches(prefetchesFor({ ...deck.status(), later, prepared }));
  }

  function onTick() {
    // Deferred past the setNext that follows a load, so that its sound is kept.
    queueMicrotask(renewPrefetches);
    const { item, positionMs } = deck.status();
    if (item) {
      const fetchedMs = pool.fetchedUntilMs(item, positionMs);
      const bufferedMs = Math.min(item.durationMs, fetchedMs);
      emit('progress', { key: item.key, positionMs, bufferedMs });
    }
  }

  events.on('state', session.refresh);

  return {
    ...deck.controls,
    pause() {
      session.cancelResume();
      deck.controls.pause();
    },
    stop() {
      session.cancelResume();
      deck.controls.stop();
    },
    unlock: session.unlock,
    setAwake: session.setAwake,
    setVolume: output.setVolume,
    setSound({ gainDb, ...effects }) {
      deck.setGainDb(gainDb);
      output.setSound(effects);
    },
    setLater(items) {
      later = items;
      renewPrefetches();
    },
    prepare(item, fromMs = 0) {
      output.openAsleep();
      // A download starts quickly anyway, so only the latest is worth its memory.
      const streamed = prepared.filter(each => !each.item.source.localFiles);
      const wanted = [{ item, fromMs }, ...streamed];
      prepared = uniqBy(wanted, 'item.trackId').slice(0, PREPARED_MAX);
      renewPrefetches();
    },
    delivery() {
      const { item, gainDb } = deck.status();
      if (!item) {
        return null;
      }
      const { quality, serverConverts, localFiles } = item.source;
      return {
        trackId: item.trackId,
        isDownload: Boolean(localFiles),
        query: serverConverts ? { quality, ...pool.encodingOf(item) } : {},
        inSegments: serverConverts,
        mixRate: FRAMES_PER_SECOND,
        gainDb,
      };
    },
    capabilities: () => CAPABILITIES,
    downloadParts,
    on: events.on,
  };
}
