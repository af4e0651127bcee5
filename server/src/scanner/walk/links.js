import { realpathSync, statSync } from 'node:fs';
import path from 'node:path';
import { kindOfFile } from '../../files/fileKinds.js';
import { liesWithin, mayFollowLink } from '../../files/musicFiles.js';
import { REASONS } from '../reasons.js';
import { isClutter } from './folderNames.js';

const isScannedAnyway = (realRoot, target) =>
  liesWithin(realRoot, target) &&
  !path.relative(realRoot, target).split(path.sep).some(isClutter);

/**
 * What a symbolic link amounts to: `{ directory }` (its real path) to walk,
 * `{ isFile }`, a `{ reason }` to refuse it, or nothing worth a mention.
 */
export function judgeLink(file, { realRoot, otherRoots }) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) {
    return { reason: REASONS.brokenLink };
  }
  const kind = stats.isDirectory() ? 'directory' : kindOfFile(file);
  if (!kind) {
    return {};
  }
  const target = realpathSync.native(file);
  const link = path.join(
    realpathSync.native(path.dirname(file)),
    path.basename(file),
  );
  if (liesWithin(target, link) || liesWithin(target, realRoot)) {
    return { reason: REASONS.loop };
  }
  const reachesOtherFolder = otherRoots.some(
    other => liesWithin(other, target) || liesWithin(target, other),
  );
  if (
    reachesOtherFolder ||
    !(kind === 'directory' || mayFollowLink({ link, target, realRoot }))
  ) {
    return { reason: REASONS.foreignLink };
  }
  if (kind === 'directory') {
    return isScannedAnyway(realRoot, target) ? {} : { directory: target };
  }
  return { isFile: kind !== 'audio' || !isScannedAnyway(realRoot, target) };
}
