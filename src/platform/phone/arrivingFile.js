import find from 'lodash/find.js';
import { STALL_MS } from '../../downloads/resumableDownloads.js';

const PROGRESS_EVERY_MS = 250;

const stopped = () => new Error('The transfer was stopped');
const headerIn = headers => name =>
  find(headers, (value, each) => each.toLowerCase() === name) ?? null;

/**
 * A file on its way, as resumableDownloads.js asks for. Android writes it in place, and by
 * our patch appends a 206. iOS holds a cut transfer's bytes itself, and asks for the rest
 * under the same ETag when that job is resumed.
 */
export function openArrivingFile({ fileSystem, fetch }, toFile) {
  let job = {};

  const sizeOnDisk = async () =>
    (await fileSystem.exists(toFile))
      ? (await fileSystem.stat(toFile)).size
      : 0;

  /** A job outlives a request on iOS, so each request puts its own handlers on it. */
  function startJob(fromUrl, headers, offset) {
    const own = fileSystem.downloadFile({
      fromUrl,
      toFile,
      headers,
      connectionTimeout: STALL_MS,
      readTimeout: STALL_MS,
      progressInterval: PROGRESS_EVERY_MS,
      begin(answer) {
        own.hasHead = true;
        try {
          own.onHead(answer.statusCode, headerIn(answer.headers));
        } catch (error) {
          own.refusal = error;
        }
      },
      progress({ bytesWritten }) {
        own.bytes = offset + bytesWritten;
        own.onBytes(own.bytes);
      },
      // On iOS, a transfer that was cut or stopped reports only this, and does not settle.
      resumable() {
        own.isResumable = true;
        own.onCut(new Error('The transfer was cut'));
      },
    });
    return Object.assign(own, { bytes: 0 });
  }

  const unlessStopped = (outcome, signal) =>
    new Promise((resolve, reject) => {
      function stop() {
        fileSystem.stopDownload(job.jobId);
        reject(stopped());
      }
      signal.addEventListener('abort', stop);
      outcome
        .finally(() => signal.removeEventListener('abort', stop))
        .then(resolve, reject);
    });

  return {
    async size() {
      await job.ended;
      return job.isResumable ? job.bytes : sizeOnDisk();
    },

    async fetch(url, { resume, signal, onHead, onBytes }) {
      // A job that was stopped may still be writing.
      await job.ended;
      const headers = { ...resume };
      const offset = resume ? await sizeOnDisk() : 0;
      if (signal.aborted) {
        throw stopped();
      }
      if (resume && job.isResumable) {
        fileSystem.resumeDownload(job.jobId);
      } else {
        job = startJob(url, headers, offset);
      }
      const outcome = new Promise((resolve, onCut) => {
        Object.assign(job, { isResumable: false, onHead, onBytes, onCut });
        job.promise.then(resolve, onCut);
      });
      job.ended = outcome.catch(() => null);
      const { statusCode } = await unlessStopped(outcome, signal);

      if (job.refusal) {
        throw job.refusal;
      }
      if (statusCode >= 300) {
        onHead(statusCode, headerIn({}));
      } else if (!job.hasHead) {
        // iOS sends the headers with the first report of progress, which it does not promise.
        const head = await fetch(url, { method: 'HEAD', headers, signal });
        onHead(statusCode, name => head.headers.get(name));
      }
    },
  };
}
