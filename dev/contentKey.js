import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');

const lockedVersions = pattern =>
  Object.entries(
    JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'))).packages,
  )
    .filter(([name]) => pattern.test(name))
    .map(([name, { version }]) => `${name}@${version}`);

/**
 * A short name for what these files and folders of the project hold, and for the versions of
 * the `packages` that match a pattern. It is the same in every checkout.
 */
export function contentKey(paths, { packages } = {}) {
  const hash = createHash('sha256');
  function add(name) {
    const file = path.join(ROOT, name);
    if (statSync(file).isDirectory()) {
      for (const child of readdirSync(file).sort()) {
        add(`${name}/${child}`);
      }
    } else {
      hash.update(`${name}\0`).update(readFileSync(file));
    }
  }
  paths.forEach(add);
  if (packages) {
    hash.update(lockedVersions(packages).join());
  }
  return hash.digest('hex').slice(0, 16);
}
