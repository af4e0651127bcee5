import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');

/** A short name for what these files and folders of the project hold, the same in every checkout. */
export function contentKey(...paths) {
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
  return hash.digest('hex').slice(0, 16);
}
