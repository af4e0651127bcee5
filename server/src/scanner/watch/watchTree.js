import fs from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { kindOfFile } from '../../files/fileKinds.js';
import { liesWithin } from '../../files/musicFiles.js';
import { pathFromSystem, systemPath } from '../../files/rawNames.js';
import { isClutter } from '../walk/folderNames.js';

// Elsewhere Node imitates this with a watch for every file, clutter included.
const recursive = ['darwin', 'win32'].includes(process.platform);
// The scan reports such directories, or finds them gone.
const UNREADABLE = ['ENOENT', 'ENOTDIR', 'EACCES', 'EPERM'];

const directoryAt = where => ({ where, children: new Map(), isNew: true });

/**
 * Watches each directory under `root`, but for clutter and `ignoredDir`, and calls `onChange` at every
 * change. Directories that came or moved are watched from the next `refresh`, as is the root at first.
 */
export function watchTree({ root, ignoredDir, onChange }) {
  const top = directoryAt(root);
  const changed = new Set([top]);

  const isIgnored = (directory, name) =>
    name.split(path.sep).some(isClutter) ||
    (ignoredDir && liesWithin(ignoredDir, path.join(directory.where, name)));

  function notice(directory, type, name) {
    if (isIgnored(directory, name)) {
      return;
    }
    // Whatever was made, moved or removed may be a directory.
    if (type === 'rename') {
      changed.add(directory);
      Object.assign(directory.children.get(name) ?? {}, { isNew: true });
    }
    if (type === 'rename' || !name || kindOfFile(name)) {
      onChange();
    }
  }

  function unwatch(directory) {
    changed.delete(directory);
    directory.watcher?.close();
    directory.children.forEach(unwatch);
  }

  /** Watches before it lists, so that nothing falls between the two. */
  async function watchAndList(directory) {
    const where = systemPath(directory.where);
    // A hung share should hold up this call, and not the next, which blocks.
    await stat(where);
    const watcher = fs
      .watch(where, { recursive, encoding: 'buffer' })
      .on('change', (type, name) =>
        notice(directory, type, name ? pathFromSystem(name) : ''),
      )
      .on('error', () => notice(directory, 'rename', ''));
    directory.watcher?.close();
    directory.watcher = watcher;
    const entries = recursive
      ? []
      : await readdir(where, { withFileTypes: true, encoding: 'buffer' });
    return entries
      .filter(entry => entry.isDirectory())
      .map(({ name }) => pathFromSystem(name))
      .filter(name => !isIgnored(directory, name));
  }

  async function update(directory, isWhole, failures) {
    const { where, children } = directory;
    changed.delete(directory);
    directory.isNew = false;
    const names = new Set(
      await watchAndList(directory).catch(error => {
        if (directory === top || !UNREADABLE.includes(error.code)) {
          failures.first ??= error;
        }
      }),
    );
    for (const [name, child] of children) {
      if (!names.has(name)) {
        unwatch(child);
        children.delete(name);
      }
    }
    for (const name of names) {
      const child = children.get(name) ?? directoryAt(path.join(where, name));
      children.set(name, child);
      if (isWhole || child.isNew) {
        await update(child, true, failures);
      }
    }
  }

  return {
    /**
     * One at a time. With `isWhole` it also finds what tells of no change, such as a new
     * mount. It watches all that it can, and then rejects if there was any that it could not.
     */
    async refresh({ isWhole = false } = {}) {
      const failures = {};
      for (const directory of isWhole ? [top] : [...changed]) {
        if (isWhole || changed.has(directory)) {
          await update(directory, isWhole, failures);
        }
      }
      if (failures.first) {
        throw failures.first;
      }
    },
    close: () => unwatch(top),
  };
}
