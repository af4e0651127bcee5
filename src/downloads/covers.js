import noop from 'lodash/noop.js';
import { ARTWORK_SIZES } from '../../protocol/library.js';
import { fetchArtworkColour } from '../api/artwork.js';
import { createStore } from '../storage/store.js';

// One for rows and tiles, one for the player.
const [SMALL_PX, LARGE_PX] = ARTWORK_SIZES.slice(-2);

/** The artwork's id and revision, which stay the same when the server's address changes. */
const keyOf = artworkUrl => artworkUrl?.split('/').pop();

/** The covers of downloaded tracks, each stored once, with its main colour. */
export function createCovers({ platform, api, tables, folders }) {
  const stored = tables.inMemory('covers-1', ({ folder }) => folder);
  const fetching = new Map();
  const urls = new Map();
  const lastOpened = createStore(null);

  function fetchCover(key, artworkUrl, options) {
    const sizes = [SMALL_PX, LARGE_PX].map(sizePx => ({
      url: api.artworkUrl(artworkUrl, sizePx),
      name: `${sizePx}.jpg`,
    }));
    return folders.fill(sizes, {
      ...options,
      onStored: cover => stored.change([[key, cover]]),
    });
  }

  /** A colour that does not come holds up no download: the next refresh asks again. */
  async function fetchMissing(key, artworkUrl, options) {
    if (!stored.get(key)) {
      await fetchCover(key, artworkUrl, options);
    }
    const { signal } = options;
    const colour = await fetchArtworkColour(api, artworkUrl, signal).catch(
      noop,
    );
    if (stored.get(key) && colour) {
      stored.change([[key, { ...stored.get(key), colour }]]);
    }
  }

  async function open(path) {
    urls.set(path, null);
    urls.set(path, await platform.files.imageUrl(path).catch(() => undefined));
    lastOpened.set(path);
  }

  return {
    stored,
    keyOf,

    async save(artworkUrl, options) {
      const key = keyOf(artworkUrl);
      // An album's tracks share a cover. If the one fetching it gives up, the next takes over.
      while (fetching.has(key)) {
        await fetching.get(key).catch(() => null);
      }
      if (key && !stored.get(key)?.colour) {
        const fetched = fetchMissing(key, artworkUrl, options);
        fetching.set(
          key,
          fetched.finally(() => fetching.delete(key)),
        );
        await fetching.get(key);
      }
    },

    /** Undefined for a cover that is not stored, and null for the moment that it takes to open. */
    urlOf(artworkUrl, sizePx) {
      const cover = stored.get(keyOf(artworkUrl));
      if (!cover) {
        return undefined;
      }
      const name = `${sizePx > SMALL_PX ? LARGE_PX : SMALL_PX}.jpg`;
      const path = folders.pathOf(cover.folder, name);
      if (!urls.has(path)) {
        open(path);
      }
      return urls.get(path);
    },

    colourOf: artworkUrl => stored.get(keyOf(artworkUrl))?.colour,

    subscribe(watcher) {
      const stops = [stored.subscribe(watcher), lastOpened.subscribe(watcher)];
      return () => stops.forEach(stop => stop());
    },
  };
}
