/**
 * react-native-fs 2.20.0, by its Downloader.java and Downloader.m, keeping only
 * sizes. `answerFor(url)` resolves with `{ status, type, length, sent, ending }`,
 * where a transfer's `ending` may be `cut`, `hangs` or `unreported`.
 */
export function createFakeFileSystem({ os, answerFor }) {
  const sizes = new Map();
  const stopped = new Set();
  let jobCount = 0;
  const under = folder =>
    [...sizes.keys()].filter(path => `${path}/`.startsWith(`${folder}/`));

  async function transfer(jobId, options) {
    const { fromUrl, toFile, begin, progress, resumable } = options;
    const answer = await answerFor(fromUrl);
    const { status, type, length, sent = length, ending } = answer;
    if (stopped.has(jobId)) {
      throw new Error('Download has been aborted');
    }
    if (status !== 200) {
      return { statusCode: status, bytesWritten: 0 };
    }
    sizes.set(toFile, sent);
    if (ending !== 'unreported') {
      begin({
        contentLength: length,
        headers: { [os === 'ios' ? 'Content-Type' : 'content-type']: type },
      });
      progress({ contentLength: length, bytesWritten: sent });
    }
    if (!ending || ending === 'unreported') {
      return { statusCode: status, bytesWritten: sent };
    }
    if (ending === 'cut' && os === 'android') {
      throw new Error('unexpected end of stream');
    }
    return new Promise(() => ending === 'cut' && resumable({}));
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
    downloadFile(options) {
      jobCount += 1;
      return { jobId: jobCount, promise: transfer(jobCount, options) };
    },
    stopDownload: jobId => stopped.add(jobId),
  };
  return fileSystem;
}
