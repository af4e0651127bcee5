import { Platform } from 'react-native';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { createFakeFileSystem } from '../../../dev/fakes/phone/fakeFileSystem.js';
import { STALL_MS } from '../../../src/downloads/resumableDownloads.js';
import { createPhoneFiles } from '../../../src/platform/phone/phoneFiles.js';

const FOLDER = 'server/user/a';
const CUT = { sent: 2, ending: 'cut' };

/** Answers as the server does for a file of `size` bytes. */
function answerWith({ size = 10, etag = '"a"', modified, ...faults }, asked) {
  const isRest = asked['If-Range'] === etag || faults.ignoresIfRange;
  const offset = isRest ? parseInt(asked.Range.replace('bytes=', ''), 10) : 0;
  return {
    status: isRest ? 206 : 200,
    type: 'audio/flac',
    length: size - offset,
    headers: {
      etag,
      'Last-Modified': modified,
      'Content-Range': `bytes ${offset}-${size - 1}/${size}`,
    },
    ...faults,
  };
}

/** Each of `turns` shapes one answer, and the last one all that follow. */
function phoneMeeting(...turns) {
  const clock = createFakeClock();
  const offsets = [];
  let answer;
  const fileSystem = createFakeFileSystem({
    os: Platform.OS,
    async answerFor(url, asked) {
      const turn = turns.length > 1 ? turns.shift() : turns[0];
      if (turn.isSilent) {
        clock.advance(STALL_MS);
        throw new Error('timeout');
      }
      answer = answerWith(turn, asked);
      offsets.push((turn.size ?? 10) - answer.length);
      return answer;
    },
  });
  const fetch = async () =>
    new Response(null, {
      headers: { 'content-type': answer.type, 'content-length': answer.length },
    });
  const files = createPhoneFiles(
    { fileSystem, fetch, clock },
    '/App 1/downloads',
  );
  const download = ({ names = ['0.flac'], ...options } = {}) =>
    files.download(
      FOLDER,
      names.map(name => ({ url: 'http://nas/stream', name })),
      { signal: new AbortController().signal, ...options },
    );
  return { fileSystem, files, download, offsets };
}

describe('files on a phone', () => {
  it('stores a download outside backups, under a path that outlives an app update', async () => {
    const { fileSystem, files, download } = phoneMeeting({});
    jest.spyOn(fileSystem, 'mkdir');
    expect(await download()).toBe(10);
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

  it.each([
    ['whose length a proxy left out', { length: undefined, sent: 10 }],
    ['that ends with no report of its progress', { ending: 'unreported' }],
  ])('takes a download %s', (_, turn) =>
    expect(phoneMeeting(turn).download()).resolves.toBe(10),
  );

  it.each([
    ['a connection that is always cut', { sent: 0, ending: 'cut' }, 'cut_off'],
    ['an early end', { sent: 9 }, 'cut_off'],
    ['a Wi-Fi login page', { type: 'text/html' }, 'not_music'],
    [
      'one that comes unreported',
      { type: 'text/html', ending: 'unreported' },
      'not_music',
    ],
    ['a redirect to one', { status: 302 }, 'cut_off'],
    ['a missing file', { status: 404 }, 'not_found'],
  ])('names %s', (_, turn, code) =>
    expect(phoneMeeting(turn).download()).rejects.toMatchObject({ code }),
  );

  it('names a disk that fills', async () => {
    const { fileSystem, download } = phoneMeeting({ sent: 4 });
    const onProgress = () => (fileSystem.capacityBytes = 0);
    await expect(download({ onProgress })).rejects.toMatchObject({
      code: 'no_space',
    });
  });

  it('goes on where it stopped, through any number of cuts', async () => {
    const { download, offsets } = phoneMeeting(CUT, CUT, CUT, CUT, {});
    expect([await download(), offsets]).toEqual([10, [0, 2, 4, 6, 8]]);
  });

  it('stops a transfer that hangs, and goes on from there when asked again', async () => {
    const { download, offsets } = phoneMeeting(
      { sent: 4, ending: 'hangs' },
      {},
    );
    const attempt = new AbortController();
    await expect(
      download({ signal: attempt.signal, onProgress: () => attempt.abort() }),
    ).rejects.toMatchObject({ code: 'cut_off' });
    expect([await download(), offsets]).toEqual([10, [0, 4]]);
  });

  it.each([
    ['has changed', CUT, { etag: '"b"' }],
    ['has only a weak tag', { ...CUT, etag: 'W/"a"' }, { etag: 'W/"a"' }],
  ])('starts anew where the file %s', async (_, ...turns) => {
    const { download, offsets } = phoneMeeting(...turns);
    expect([await download(), offsets]).toEqual([10, [0, 0]]);
  });

  it('refuses the rest of another version, which a proxy may send', async () => {
    const changed = { etag: '"b"', size: 12 };
    const { download, offsets } = phoneMeeting(
      CUT,
      { ...changed, ignoresIfRange: true },
      changed,
    );
    await expect(download()).rejects.toMatchObject({ code: 'cut_off' });
    expect([await download(), offsets]).toEqual([12, [0, 2, 0]]);
  });

  it('joins no parts of two versions', async () => {
    const names = ['0.segment', '1.segment'];
    const { download, offsets } = phoneMeeting(
      { modified: 'Monday' },
      { modified: 'Friday' },
    );
    await expect(download({ names })).rejects.toMatchObject({
      code: 'cut_off',
    });
    expect([await download({ names }), offsets.length]).toEqual([20, 4]);
  });

  it('asks a silent server again for two minutes, as it may be converting', async () => {
    const onStall = jest.fn();
    await expect(
      phoneMeeting({ isSilent: true }).download({ onStall }),
    ).rejects.toMatchObject({ code: 'cut_off' });
    expect(onStall).toHaveBeenCalledTimes(11);
  });
});
