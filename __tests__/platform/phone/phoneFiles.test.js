import { Platform } from 'react-native';
import { createFakeFileSystem } from '../../../dev/fakes/phone/fakeFileSystem.js';
import { createPhoneFiles } from '../../../src/platform/phone/phoneFiles.js';

const WHOLE = { status: 200, type: 'audio/flac', length: 10, sent: 10 };

function startDownload({ capacityBytes = 1e9, ...answer } = {}) {
  const { type, length } = { ...WHOLE, ...answer };
  const fileSystem = createFakeFileSystem({
    os: Platform.OS,
    answerFor: async () => ({ ...WHOLE, ...answer }),
  });
  Object.assign(fileSystem, { capacityBytes });
  jest.spyOn(fileSystem, 'mkdir');
  const fetch = async () =>
    new Response(null, {
      headers: { 'content-type': type, 'content-length': length },
    });
  const files = createPhoneFiles({ fileSystem, fetch }, '/App 1/downloads');
  const attempt = new AbortController();
  const result = files.download(
    'server/user/a',
    [{ url: 'http://nas/stream', name: '0.flac' }],
    {
      signal: attempt.signal,
      onProgress: () =>
        answer.ending === 'hangs' && setTimeout(() => attempt.abort()),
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
      createPhoneFiles({ fileSystem }, '/App 2/downloads').uri(
        'server/user/a/0.flac',
      ),
    ).toBe('file:///App%202/downloads/server/user/a/0.flac');
  });

  it('takes a download whose length a proxy left out', () =>
    expect(startDownload({ length: -1 }).result).resolves.toBe(10));

  it('takes a download that ends with no report of its progress', () =>
    expect(startDownload({ ending: 'unreported' }).result).resolves.toBe(10));

  it.each([
    ['a cut connection', { sent: 4, ending: 'cut' }, 'cut_off'],
    ['an early end', { sent: 9 }, 'cut_off'],
    ['a Wi-Fi login page', { type: 'text/html' }, 'not_music'],
    [
      'one that comes unreported',
      { type: 'text/html', ending: 'unreported' },
      'not_music',
    ],
    ['a redirect to one', { status: 302 }, 'cut_off'],
    ['a missing file', { status: 404 }, 'not_found'],
    [
      'a disk that fills',
      { sent: 4, ending: 'cut', capacityBytes: 200_000_001 },
      'no_space',
    ],
  ])('names %s and leaves nothing', async (_, answer, code) => {
    const { fileSystem, result } = startDownload(answer);
    await expect(result).rejects.toMatchObject({ code });
    expect([...fileSystem.sizes]).toEqual([]);
  });

  it('stops a transfer that will never settle', async () => {
    const { fileSystem, result } = startDownload({ sent: 4, ending: 'hangs' });
    await expect(result).rejects.toMatchObject({ code: 'cut_off' });
    expect(fileSystem.stopped.size).toBe(1);
    expect([...fileSystem.sizes]).toEqual([]);
  });
});
