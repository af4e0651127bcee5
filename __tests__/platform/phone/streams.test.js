import { createFakePhone, isIos, item } from './fakePhone.js';

const MINUTE_MS = 60_000;
const file = (container, codec, kbps, durationMs = 4 * MINUTE_MS) => ({
  container,
  codec,
  lossless: kbps > 320,
  sizeBytes: (kbps * durationMs) / 8,
  durationMs,
});
const itemOf = (trackId, { durationMs, ...format }, source) =>
  item(trackId, { durationMs, source: { format, ...source } });

async function askedFor(track, { transition, ...source } = {}) {
  const phone = createFakePhone();
  await phone.start(itemOf('a', track, source), {
    next: item('b'),
    transition,
  });
  return Object.fromEntries(new URL(phone.heard()[0].url).searchParams);
}

test.each([
  ['mp3', 'mp3', 256, { ios: 'mp3', android: 'mp3' }],
  ['mp4', 'aac', 256, { ios: 'm4a', android: 'm4a' }],
  ['mp4', 'alac', 900, { ios: 'm4a', android: 'flac' }],
  ['flac', 'flac', 900, { ios: 'flac', android: 'flac' }],
  ['ogg', 'opus', 128, { ios: 'mp3', android: 'ogg' }],
  ['ogg', 'vorbis', 160, { ios: 'mp3', android: 'ogg' }],
  ['aiff', 'pcm', 1411, { ios: 'aiff', android: 'flac' }],
  ['asf', 'wma', 128, { ios: 'mp3', android: 'mp3' }],
  ['wavpack', 'wavpack', 900, { ios: 'm4a', android: 'flac' }],
  ['other', 'other', 128, { ios: 'mp3', android: 'mp3' }],
])(
  '%s holding %s is downloaded in a format that this system plays',
  (container, codec, kbps, extensions) => {
    const parts = createFakePhone().engine.downloadParts(
      file(container, codec, kbps),
      {
        quality: 'original',
        serverConverts: true,
      },
    );
    expect(parts).toMatchObject([
      {
        subPath: '/stream',
        query: { purpose: 'download' },
        extension: isIos ? extensions.ios : extensions.android,
      },
    ]);
  },
);

test('a part of a file, or a joined file, is asked for in a format that this system seeks in', async () => {
  const format = isIos ? 'alac' : 'flac';
  const excerpt = { ...file('wav', 'pcm', 1411), isExcerpt: true };
  const joined = { ...file('adts', 'aac', 128), isJoined: true };
  expect(await askedFor(excerpt)).toMatchObject({ format });
  expect(await askedFor(joined)).toMatchObject({ format });
});

test('a server without ffmpeg is asked for the file as it is', async () => {
  const track = file('flac', 'flac', 900);
  const options = { quality: 'normal', serverConverts: false };
  expect(await askedFor(track, options)).toEqual({});
  expect(createFakePhone().engine.downloadParts(track, options)).toEqual([
    { subPath: '/stream', query: {}, extension: 'flac' },
  ]);
});

test('a stream is converted by codec, not by container', async () => {
  expect((await askedFor(file('mp4', 'aac', 256))).format).toBeUndefined();
  expect((await askedFor(file('mp4', 'alac', 900))).format).toBe(
    isIos ? undefined : 'flac',
  );
});

test('the chosen quality is passed on', async () => {
  expect(
    await askedFor(file('mp4', 'aac', 256), { quality: 'normal' }),
  ).toEqual({ quality: 'normal' });
});

test('iOS streams FLAC as ALAC, unless converting would hold up a very long track', async () => {
  expect((await askedFor(file('flac', 'flac', 900))).format).toBe(
    isIos ? 'alac' : undefined,
  );
  expect(
    (await askedFor(file('flac', 'flac', 900, 120 * MINUTE_MS))).format,
  ).toBeUndefined();
});

test('MP3 is made exactly seekable only while overlaps are on', async () => {
  const track = file('mp3', 'mp3', 190);
  expect(
    (await askedFor(track, { transition: 'gapless' })).format,
  ).toBeUndefined();
  expect((await askedFor(track, { transition: 'crossfade' })).format).toBe(
    'mp3',
  );
});

test('the server starts converting a prepared or next track ahead of time', async () => {
  const phone = createFakePhone();
  const rare = file('ape', 'ape', 900);
  phone.engine.prepare(item('plain'));
  phone.engine.prepare(itemOf('prepared', rare));
  await phone.start(item('a'), { next: itemOf('next', rare) });
  expect(phone.requests).toEqual([
    expect.stringMatching(/^HEAD .*prepared.*purpose=ahead/),
    expect.stringMatching(/^HEAD .*next.*purpose=ahead/),
  ]);
});

test('a launch deletes what an earlier run had prefetched, and nothing else', async () => {
  const leftInCache = ['prefetched/7/12.flac', 'images/cover.jpg'];
  const phone = createFakePhone({ leftInCache });
  await phone.pass(0);
  expect(phone.cacheFiles.paths()).toEqual(['images/cover.jpg']);
});

test('a download plays from its file', async () => {
  const phone = createFakePhone();
  await phone.start(item('a', { source: { localFiles: ['a.flac'] } }));
  expect(phone.heard()[0].url).toBe('file:///downloads/a.flac');
});
