import { readlinkSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';
import { kindOfFile } from '../../files/fileKinds.js';
import { liesWithin, mayFollowLink } from '../../files/musicFiles.js';
import { pathFromSystem, systemPath } from '../../files/rawNames.js';
import { REASONS } from '../reasons.js';
import { isClutter } from './folderNames.js';

const ask = (forPath, file) =>
  pathFromSystem(forPath(systemPath(file), 'buffer'));

const isScannedAnyway = (realRoot, target) =>
  liesWithin(realRoot, target) &&
  !path.relative(realRoot, target).split(path.sep).some(isClutter);

/**
 * What a symbolic link amounts to: `{ directory }` (its real path) to walk,
 * `{ isFile }`, a `{ reason }` to refuse it, or nothing worth a mention.
 * One that leaves the folder also has an `exit`: its `target`, and the path that it `names`.
 */
export function judgeLink(file, { realRoot }) {
  const stats = statSync(systemPath(file), { throwIfNoEntry: false });
  if (!stats) {
    return { reason: REASONS.brokenLink };
  }
  const kind = stats.isDirectory() ? 'directory' : kindOfFile(file);
  if (!kind) {
    return {};
  }
  const target = ask(realpathSync.native, file);
  const link = path.join(
    ask(realpathSync.native, path.dirname(file)),
    path.basename(file),
  );
  if (liesWithin(target, link) || liesWithin(target, realRoot)) {
    return { reason: REASONS.loop };
  }
  if (kind !== 'directory' && !mayFollowLink({ link, target, realRoot })) {
    return { reason: REASONS.foreignLink };
  }
  const names = path.resolve(path.dirname(link), ask(readlinkSync, file));
  const exit = !liesWithin(realRoot, target) && { target, names };
  if (kind === 'directory') {
    return isScannedAnyway(realRoot, target) ? {} : { directory: target, exit };
  }
  return {
    isFile: kind !== 'audio' || !isScannedAnyway(realRoot, target),
    exit,
  };
}
