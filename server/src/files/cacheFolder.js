import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

const FILES_MAX = 20_000;
const PARTIAL = '.partial';

/**
 * A conversion's file name: whose it is, of which version of the file, made how.
 * Its ending is no audio file's, since DATA_DIR may lie inside a music folder.
 */
export const cacheName = (track, recipe) =>
  `${track.id}_${track.version}_${recipe}.cached`;

/** A folder of converted files that sheds the least recently used beyond `maxBytes`. */
export function openCacheFolder(directory, maxBytes) {
  const pathOf = name => path.join(directory, name);
  const remove = name => rm(pathOf(name), { force: true }).catch(() => {});
  const versions = new LRUCache({ max: FILES_MAX });
  const sizes = new LRUCache({
    max: FILES_MAX,
    maxSize: maxBytes,
    // A file larger than the whole cache stays, alone, so that it can be played.
    sizeCalculation: size => Math.max(1, Math.min(size, maxBytes)),
    dispose: (size, name, reason) => reason !== 'set' && remove(name),
  });

  function note(name, size) {
    const [trackId, version] = name.split('_');
    const lastVersion = versions.get(trackId);
    if (lastVersion && lastVersion !== version) {
      [...sizes.keys()]
        .filter(other => other.startsWith(`${trackId}_${lastVersion}_`))
        .forEach(stale => sizes.delete(stale));
    }
    versions.set(trackId, version);
    sizes.set(name, size);
  }

  async function takeStock() {
    const files = [];
    for (const name of await readdir(directory).catch(() => [])) {
      const stats = await stat(pathOf(name)).catch(() => null);
      if (name.endsWith(PARTIAL)) {
        await remove(name);
      } else if (stats) {
        files.push({ name, size: stats.size, mtimeMs: stats.mtimeMs });
      }
    }
    files.sort((first, second) => first.mtimeMs - second.mtimeMs);
    files.forEach(({ name, size }) => note(name, size));
  }
  const stockTaken = takeStock();
  const writes = new PQueue();

  async function store(name, write) {
    await stockTaken;
    const partial = `${randomUUID()}${PARTIAL}`;
    try {
      await mkdir(directory, { recursive: true });
      await write(pathOf(partial));
      const { size } = await stat(pathOf(partial));
      await rename(pathOf(partial), pathOf(name));
      note(name, size);
    } catch (error) {
      await remove(partial);
      throw error;
    }
  }

  return {
    pathOf,

    /** An open handle, which outlives the file's eviction; null for a miss. */
    async open(name) {
      sizes.get(name);
      return open(pathOf(name)).catch(() => null);
    },

    /** `write(path)` makes the file, which gets its name only once it is complete. */
    add: (name, write) => writes.add(() => store(name, write)),

    whenWritten: () => writes.onIdle(),

    async clear() {
      await Promise.all([...sizes.keys()].map(remove));
      sizes.clear();
    },
  };
}
