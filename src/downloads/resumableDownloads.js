import noop from 'lodash/noop.js';
import sumBy from 'lodash/sumBy.js';
import { ApiError } from '../api/ApiError.js';
import { checkAnswer, cutOff } from './downloadChecks.js';

/** A request that is silent for this long is given up, and made again. */
export const STALL_MS = 10_000;
// A server may convert a long track whole before it sends the first byte.
const GIVE_UP_MS = 120_000;

/** `bytes` is 0 where a proxy left the length out, or compressed what it counts. */
const versionOf = header => ({
  etag: header('etag'),
  modified: header('last-modified'),
  bytes: header('content-encoding') ? 0 : Number(header('content-length') ?? 0),
});

/** RFC 9110, 13.1.5: only a strong tag promises the same bytes. */
async function resumePoint({ file, version }) {
  const heldBytes = version?.etag?.startsWith('"') ? await file.size() : 0;
  return heldBytes < version?.bytes ? heldBytes : 0;
}

const isRestOf = ({ etag, bytes }, offset, header) =>
  header('etag') === etag &&
  header('content-range') === `bytes ${offset}-${bytes - 1}/${bytes}`;

/** Asks once for what a part lacks. Without a `version`, the bytes that it holds are not trusted. */
async function requestRest(part, url, { signal, onBytes }) {
  const offset = await resumePoint(part);
  await part.file.fetch(url, {
    signal,
    onBytes,
    resume: offset > 0 && {
      Range: `bytes=${offset}-`,
      'If-Range': part.version.etag,
    },
    onHead(status, header) {
      if (status === 206 && isRestOf(part.version ?? {}, offset, header)) {
        return;
      }
      if (status < 300) {
        part.version = null;
      }
      checkAnswer(status, header('content-type'));
      part.version = versionOf(header);
    },
  });
  const bytes = await part.file.size();
  if (bytes === 0 || bytes !== (part.version.bytes || bytes)) {
    part.version = null;
    throw cutOff();
  }
  part.bytes = bytes;
}

/**
 * Fetches the files of a folder. What has arrived is kept until `forget`, so the next try goes on from there.
 * `openFile(path)` gives the platform's `{ size(), fetch(url, { resume, signal, onHead, onBytes }) }`.
 * That sends the `resume` headers, adds a 206 to what it holds and replaces that with a 200.
 */
export function createResumableDownloads({ clock, openFile }) {
  const partsByFolder = new Map();

  async function fetchPart(part, url, { signal, onProgress, onStall }) {
    let gainedAtMs = clock.now();
    function onBytes(heldBytes) {
      if (heldBytes > part.mostBytes) {
        part.mostBytes = heldBytes;
        gainedAtMs = clock.now();
      }
      onProgress(part.version?.bytes ? heldBytes / part.version.bytes : 0);
    }
    while (!part.bytes) {
      const [startedMs, bytesBefore] = [clock.now(), part.mostBytes];
      try {
        await requestRest(part, url, { signal, onBytes });
      } catch (error) {
        // The platform times a stall by a clock of its own.
        const hasStalled = clock.now() - startedMs > STALL_MS / 2;
        const isPromising = hasStalled || part.mostBytes > bytesBefore;
        const isOver = signal.aborted || clock.now() - gainedAtMs >= GIVE_UP_MS;
        if (error instanceof ApiError || isOver || !isPromising) {
          throw error instanceof ApiError ? error : cutOff(error);
        }
        onStall();
      }
    }
    onProgress(1);
  }

  return {
    forget: folder => partsByFolder.delete(folder),

    /** Resolves with the whole `files` for `wanted` (each `{ url, name }`), and their `bytes`. */
    async fetch(folder, wanted, { signal, onProgress = noop, onStall = noop }) {
      const parts = partsByFolder.get(folder) ?? [];
      partsByFolder.set(folder, parts);
      for (const [index, { url, name }] of wanted.entries()) {
        parts[index] ??= { file: openFile(`${folder}/${name}`), mostBytes: 0 };
        await fetchPart(parts[index], url, {
          signal,
          onStall,
          onProgress: share => onProgress((index + share) / wanted.length),
        });
        // A long track's segments must all be cut from one version of its file.
        if (parts[index].version.modified !== parts[0].version.modified) {
          partsByFolder.delete(folder);
          throw cutOff();
        }
      }
      return {
        files: parts.map(({ file }) => file),
        bytes: sumBy(parts, 'bytes'),
      };
    },
  };
}
