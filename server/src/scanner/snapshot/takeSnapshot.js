import { deflateRawSync } from 'node:zlib';

// Two changes within one step of a file system's clock, which is a second at most, leave the same time.
const CLOCK_STEP_MS = 1100;
// Few enough that what a comparison unpacks dies young, and the watcher stays small.
const NAMES_PER_PAGE = 250;

/** Gathers the `stamps` of a scan's listings, at about 15 bytes a file. One listing without any leaves no snapshot. */
export function takeSnapshot() {
  let cutoffMs = Date.now() - CLOCK_STEP_MS;
  const pages = [];
  let page = [];
  let nameCount = 0;

  function closePage() {
    pages.push(deflateRawSync(JSON.stringify(page), { level: 1 }));
    [page, nameCount] = [[], 0];
  }

  return {
    cutoffMs: () => cutoffMs,
    add({ stamps }) {
      cutoffMs = stamps && cutoffMs;
      if (cutoffMs) {
        page.push(stamps);
        nameCount += stamps.names.length;
      }
      if (nameCount >= NAMES_PER_PAGE) {
        closePage();
      }
    },
    finish(scanned) {
      closePage();
      const folders = scanned.map(({ id, path, realRoot, requested }) => ({
        id,
        path,
        realRoot,
        requested,
      }));
      return cutoffMs && { folders, pages };
    },
  };
}
