import { randomUUID } from 'node:crypto';
import {
  mkdir,
  open,
  readFile,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

const FILES_MAX = 50_000;
const COMPLETE = '.cached';
const PARTIAL = '.partial';

/**
 * A cached file's name: of which track or cover, of which version of it, made how.
 * Its ending is no audio file's or picture's, since DATA_DIR may lie inside a music folder.
 */
export const cacheName = ({ id, version }, recipe) =>
  `${id}_${version}_${recipe}${COMPLETE}`;

/** A folder of files that can be made again. It sheds older versions, and the least recently used beyond `maxBytes`. */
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
    const [id, version] = name.split('_');
    const lastVersion = versions.get(id);
    if (lastVersion && lastVersion !== version) {
      [...sizes.keys()]
        .filter(other => other.startsWith(`${id}_${lastVersion}_`))
        .forEach(stale => sizes.delete(stale));
    }
    versions.set(id, version);
    sizes.set(name, size);
  }

  async function takeStock() {
    const files = [];
    for (const name of await readdir(directory).catch(() => [])) {
      const stats = await stat(pathOf(name)).catch(() => null);
      if (name.endsWith(PARTIAL)) {
        await remove(name);
      } else if (stats && name.endsWith(COMPLETE)) {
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

    /** A small file's bytes; null for a miss. */
    async read(name) {
      sizes.get(name);
      const bytes = await readFile(pathOf(name)).catch(() => null);
      // A power cut can leave a file that has its name but not its content.
      return bytes?.length > 0 ? bytes : null;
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
