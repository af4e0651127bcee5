/**
 * react-native-fs 2.20.0, by its Downloader.java and Downloader.m, keeping only
 * sizes. `answerFor(url, headers)` resolves with `{ status, type, length, sent, headers, ending }`,
 * where a transfer's `ending` may be `cut`, `hangs` (until it is stopped) or `unreported`.
 */
export function createFakeFileSystem({ os, answerFor }) {
  const sizes = new Map();
  const stopped = new Set();
  const jobs = [];
  const under = folder =>
    [...sizes.keys()].filter(path => `${path}/`.startsWith(`${folder}/`));

  const hang = job =>
    stopped.has(job.id) || new Promise(resolve => (job.onStop = resolve));

  /** NSURLSession keeps the bytes, and reports neither the status nor the headers of the rest. */
  async function resumeOnIos(job, { etag, heldBytes }) {
    await new Promise(resolve => {
      job.onResume = resolve;
      job.resumable({});
    });
    stopped.delete(job.id);
    const headers = { Range: `bytes=${heldBytes}-`, 'If-Range': etag };
    return transfer(Object.assign(job, { headers, begin() {} }), heldBytes);
  }

  async function transfer(job, resumedBytes = 0) {
    const answer = await answerFor(job.fromUrl, job.headers);
    const { status, type, length, sent = length, headers, ending } = answer;
    if (stopped.has(job.id)) {
      throw new Error('Download has been aborted');
    }
    if (status >= 300) {
      return { statusCode: status, bytesWritten: 0 };
    }
    const ifPartial = bytes => (status === 206 ? bytes : 0);
    const bytesWritten = ifPartial(resumedBytes) + sent;
    if (os === 'android') {
      sizes.set(job.toFile, ifPartial(sizes.get(job.toFile)) + sent);
    }
    if (ending !== 'unreported') {
      job.begin({
        statusCode: status,
        headers: { 'Content-Type': type, 'content-length': length, ...headers },
      });
      job.progress({ bytesWritten });
    }
    if (!['cut', 'hangs'].includes(ending)) {
      if (os === 'ios') {
        sizes.set(job.toFile, bytesWritten);
      }
      return { statusCode: status, bytesWritten };
    }
    await (ending === 'hangs' && hang(job));
    return os === 'android'
      ? Promise.reject(new Error('unexpected end of stream'))
      : resumeOnIos(job, { ...headers, heldBytes: bytesWritten });
  }

  const fileSystem = {
    sizes,
    stopped,
    capacityBytes: 8e9,
    usedBytes: () => [...sizes.values()].reduce((sum, size) => sum + size, 0),
    DocumentDirectoryPath: '/App/Documents',
    CachesDirectoryPath: '/App/Caches',
    getFSInfo: async () => ({
      freeSpace: fileSystem.capacityBytes - fileSystem.usedBytes(),
    }),
    mkdir: async path => sizes.set(path, 0),
    exists: async path => under(path).length > 0,
    unlink: async path => under(path).forEach(each => sizes.delete(each)),
    readdir: async path => [
      ...new Set(
        under(path).map(each => each.slice(path.length).split('/')[1]),
      ),
    ],
    stat: async path => ({ size: sizes.get(path) }),
    downloadFile(options) {
      const job = { ...options, id: jobs.length };
      jobs.push(job);
      return { jobId: job.id, promise: transfer(job) };
    },
    stopDownload(jobId) {
      stopped.add(jobId);
      jobs[jobId].onStop?.();
    },
    resumeDownload: jobId => jobs[jobId].onResume(),
  };
  return fileSystem;
}
