import { Platform } from 'react-native';
import { createPhoneFiles } from '../../../src/platform/phone/phoneFiles.js';

const WHOLE = { status: 200, type: 'audio/flac', length: 10, sent: 10 };

/** Behaves as react-native-fs 2.20.0 does, by its Downloader.java and Downloader.m. */
function createFileSystem(documents, answer) {
  const { status, type, length, sent, ending, fillsDisk } = {
    ...WHOLE,
    ...answer,
  };
  const paths = new Set();
  const under = folder =>
    [...paths].filter(path => `${path}/`.startsWith(`${folder}/`));
  const isIos = Platform.OS === 'ios';

  async function transfer({ toFile, begin, progress, resumable }) {
    if (status !== 200) {
      return { statusCode: status, bytesWritten: 0 };
    }
    begin({
      contentLength: length,
      headers: { [isIos ? 'Content-Type' : 'content-type']: type },
    });
    paths.add(toFile);
    progress({ contentLength: length, bytesWritten: sent });
    if (!ending) {
      return { statusCode: status, bytesWritten: sent };
    }
    if (ending === 'cut' && !isIos) {
      throw new Error('unexpected end of stream');
    }
    return new Promise(() => ending === 'cut' && resumable({}));
  }

  return {
    paths,
    DocumentDirectoryPath: documents,
    getFSInfo: async () => ({
      freeSpace: fillsDisk && paths.size > 0 ? 0 : 1e9,
    }),
    mkdir: jest.fn(async path => paths.add(path)),
    exists: async path => under(path).length > 0,
    unlink: async path => under(path).forEach(each => paths.delete(each)),
    readdir: async path => [
      ...new Set(
        under(path).map(each => each.slice(path.length).split('/')[1]),
      ),
    ],
    downloadFile: options => ({ jobId: 7, promise: transfer(options) }),
    stopDownload: jest.fn(),
  };
}

function startDownload(answer) {
  const fileSystem = createFileSystem('/App 1/Documents', answer);
  const files = createPhoneFiles(fileSystem);
  const attempt = new AbortController();
  const result = files.download(
    'server/user/a',
    [{ url: 'http://nas/stream', name: '0.flac' }],
    {
      signal: attempt.signal,
      onProgress: () =>
        answer?.ending === 'hangs' && setTimeout(() => attempt.abort()),
    },
  );
  return { fileSystem, files, result };
}

describe('files on a phone', () => {
  it('stores a download outside backups, under a path that outlives an app update', async () => {
    const { fileSystem, files, result } = startDownload();
    expect(await result).toBe(10);
    expect(await files.list('server/user')).toEqual(['a']);
    expect(await files.list('server/other')).toEqual([]);
    expect(fileSystem.mkdir.mock.calls[0][1]).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(
      createPhoneFiles(createFileSystem('/App 2/Documents')).uri(
        'server/user/a/0.flac',
      ),
    ).toBe('file:///App%202/Documents/downloads/server/user/a/0.flac');
  });

  it('takes a download whose length a proxy left out', () =>
    expect(startDownload({ length: -1 }).result).resolves.toBe(10));

  it.each([
    ['a cut connection', { sent: 4, ending: 'cut' }, 'cut_off'],
    ['an early end', { sent: 9 }, 'cut_off'],
    ['a Wi-Fi login page', { type: 'text/html' }, 'not_music'],
    ['a redirect to one', { status: 302 }, 'cut_off'],
    ['a missing file', { status: 404 }, 'not_found'],
    [
      'a disk that fills',
      { sent: 4, ending: 'cut', fillsDisk: true },
      'no_space',
    ],
  ])('names %s and leaves nothing', async (_, answer, code) => {
    const { fileSystem, result } = startDownload(answer);
    await expect(result).rejects.toMatchObject({ code });
    expect([...fileSystem.paths]).toEqual([]);
  });

  it('stops a transfer that will never settle', async () => {
    const { fileSystem, result } = startDownload({ sent: 4, ending: 'hangs' });
    await expect(result).rejects.toMatchObject({ code: 'cut_off' });
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
    expect([...fileSystem.paths]).toEqual([]);
  });
});
