import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import { DAY_MS } from '../../protocol/calendar.js';
import { FEELS_TRACKS_MAX } from '../../protocol/wave.js';
import { deletions } from '../storage/table.js';
import { fetchFeels } from './waveApi.js';
import { whenDownloadsSettle } from './whenDownloadsSettle.js';

// A feel changes when its track is analysed, and slowly as the library grows.
const FRESH_MS = 2 * DAY_MS;

/** The feel of every download, asked for while the server is in reach, so that moods and activities hold offline. */
export function createDownloadFeels({
  platform,
  api,
  tables,
  changes,
  downloads,
  signal,
}) {
  const known = tables.inMemory('download-feels-1', row => 'feel' in row);

  async function ask() {
    await Promise.all([downloads.ready, known.loaded]);
    const atMs = platform.clock.now();
    const ids = downloads.playable.get().map(({ id }) => id);
    const isDue = id => !(known.get(id)?.atMs > atMs - FRESH_MS);
    known.change(deletions(difference(known.keys(), ids)));
    for (const some of chunk(ids.filter(isDue), FEELS_TRACKS_MAX)) {
      const items = downloads.fallback.get() ? [] : await fetchFeels(api, some);
      known.change(items.map(({ id, feel }) => [id, { feel, atMs }]));
    }
  }
  changes.on(['library'], ask);
  whenDownloadsSettle({ platform, downloads, signal }, ask);

  return { loaded: known.loaded, of: ({ id }) => known.get(id)?.feel ?? {} };
}
