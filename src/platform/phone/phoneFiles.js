import find from 'lodash/find.js';
import { ApiError } from '../../api/ApiError.js';
import {
  SILENCE_DEADLINE_MS,
  checkAnswer,
  checkLength,
  cutOff,
  noSpace,
} from '../../downloads/downloadChecks.js';

// Downloads leave this much free, so that the phone can still save likes and photos.
const RESERVE_BYTES = 200_000_000;
const CONNECT_DEADLINE_MS = 15_000;
const PROGRESS_EVERY_MS = 250;

const contentTypeIn = headers =>
  find(headers, (value, name) => name.toLowerCase() === 'content-type');

/** Files in one of the app's own folders, whose path changes with each iOS update and so is never saved. */
export function createPhoneFiles({ fileSystem, fetch }, root) {
  const uri = path => encodeURI(`file://${root}/${path}`);
  const freeBytes = async () => (await fileSystem.getFSInfo()).freeSpace;

  async function checkSpace() {
    if ((await freeBytes()) < RESERVE_BYTES) {
      throw noSpace();
    }
  }

  async function remove(folder) {
    if (await fileSystem.exists(`${root}/${folder}`)) {
      await fileSystem.unlink(`${root}/${folder}`);
    }
  }

  async function askForHead(url, signal) {
    const { headers } = await fetch(url, { method: 'HEAD', signal });
    return {
      headers: { 'content-type': headers.get('content-type') },
      contentLength: Number(headers.get('content-length')),
    };
  }

  async function fetchFile(fromUrl, toFile, signal, onProgress) {
    if (signal.aborted) {
      throw cutOff();
    }
    let head;
    let stop;
    const { statusCode, bytesWritten } = await new Promise(
      (resolve, reject) => {
        const job = fileSystem.downloadFile({
          fromUrl,
          toFile,
          connectionTimeout: CONNECT_DEADLINE_MS,
          readTimeout: SILENCE_DEADLINE_MS,
          progressInterval: PROGRESS_EVERY_MS,
          begin(answer) {
            head = answer;
          },
          progress: soFar =>
            onProgress(Math.max(0, soFar.bytesWritten / soFar.contentLength)),
          // On iOS, a transfer that was cut or stopped reports only this, and never settles.
          resumable: () => reject(cutOff()),
        });
        stop = () => {
          fileSystem.stopDownload(job.jobId);
          reject(cutOff());
        };
        signal.addEventListener('abort', stop);
        job.promise.then(resolve, reject);
      },
    ).finally(() => signal.removeEventListener('abort', stop));

    // iOS sends the headers with the first report of progress, which it does not promise.
    if (statusCode === 200) {
      head ??= await askForHead(fromUrl, signal);
    }
    checkAnswer(statusCode, contentTypeIn(head?.headers));
    checkLength(bytesWritten, head.contentLength);
    return bytesWritten;
  }

  return {
    uri,
    imageUrl: async path => uri(path),
    freeBytes,
    remove,

    async download(folder, parts, { signal, onProgress }) {
      await checkSpace();
      try {
        await fileSystem.mkdir(`${root}/${folder}`, {
          NSURLIsExcludedFromBackupKey: true,
        });
        let bytes = 0;
        for (const [index, { url, name }] of parts.entries()) {
          bytes += await fetchFile(
            url,
            `${root}/${folder}/${name}`,
            signal,
            share => onProgress((index + share) / parts.length),
          );
        }
        return bytes;
      } catch (error) {
        // Each system words a full disk differently, so the disk itself is asked.
        await checkSpace().finally(() => remove(folder));
        throw error instanceof ApiError ? error : cutOff(error);
      }
    },

    async list(folder) {
      const path = `${root}/${folder}`;
      return (await fileSystem.exists(path)) ? fileSystem.readdir(path) : [];
    },
  };
}
