import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { openMusicDisks } from '../../src/files/disks/musicDisks.js';
import { openMusicFile } from '../../src/files/disks/openFiles.js';
import { plainPicture } from '../library/pictures.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { scanned, writeInto, writeMusic } from '../support/music.js';
import { childrenOf, isRunning } from '../support/processes.js';
import { makeStuck } from '../support/stuckFile.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';

const scratch = await mkdtemp(path.join(tmpdir(), 'woodnote-hung-'));
after(() => rm(scratch, { recursive: true }));
const FILES = ['Album/a.wav', 'Album/a.lrc', 'Album/cover.png'];

async function writeFolder(title) {
  const folder = path.join(scratch, title);
  await writeMusic(folder, [{ path: FILES[0], title, album: title }]);
  await writeInto(folder, FILES[1], '[00:00.10]A line');
  await writeInto(folder, FILES[2], await plainPicture('red', { width: 300 }));
  return folder;
}

const waysInto = ({ id, artworkUrl }) => [
  artworkUrl,
  ...[
    'stream',
    'stream?format=mp3',
    'stream?format=flac',
    'segments/0-1',
    'lyrics',
  ].map(rest => `/api/tracks/${id}/${rest}`),
];

test(
  'four hung folders fail their own music, and nothing else, and no ffmpeg outlives the server',
  needsFfmpeg,
  async t => {
    const [healthy, ...hung] = await Promise.all(
      ['Healthy', 'Hung 1', 'Hung 2', 'Hung 3', 'Hung 4'].map(writeFolder),
    );
    const server = await startTestServer({
      MUSIC_DIR: healthy,
      EXTRA_MUSIC_DIRS: hung.join(path.delimiter),
    });
    t.after(server.close);
    await scanned(server);
    const folderIds = server.context.folders.map(({ id }) => id);
    const member = await server.addUser('member', { folderIds });
    const [playable, ...stuck] = (await member.get('/api/tracks')).body.items;
    for (const folder of hung) {
      await Promise.all(FILES.map(file => makeStuck(path.join(folder, file))));
    }

    async function outcomesOf(answers) {
      const all = await Promise.all(answers);
      return new Set(all.map(({ status, body }) => body.error?.code ?? status));
    }
    const ask = urls => urls.map(url => member.get(url));
    const tryTheRest = () =>
      outcomesOf([
        ...ask([...waysInto(playable), '/api/tracks', '/api/health']),
        server.nobody.post('/api/auth/login', {
          username: member.user.username,
          password: TEST_PASSWORD,
        }),
      ]);

    const refused = outcomesOf(ask(stuck.flatMap(waysInto)));
    assert.deepEqual(await tryTheRest(), new Set([200]));
    assert.deepEqual(await refused, new Set(['folder_not_answering']));
    assert.deepEqual(await tryTheRest(), new Set([200]));

    const stuckFfmpegs = childrenOf(process.pid).flatMap(childrenOf);
    assert.notDeepEqual(stuckFfmpegs, []);
    await server.restart({ EXTRA_MUSIC_DIRS: '' });
    await waitFor(() => !stuckFfmpegs.some(isRunning));
  },
);

test('a folder that is mounted afresh is read again, though its old calls never return', async t => {
  const folderPath = await writeFolder('Remounted');
  const logged = [];
  const note = line => logged.push(line);
  const disks = openMusicDisks(
    { warn: note, info: note },
    { lateMs: 300, giveUpMs: 500 },
  );
  t.after(disks.close);
  const open = () => openMusicFile(disks, { folderPath, path: FILES[0] });

  const putBack = await makeStuck(path.join(folderPath, FILES[0]));
  await Promise.all(
    Array.from({ length: 20 }, () => assert.rejects(open, { status: 503 })),
  );
  await putBack();
  const file = await waitFor(() => open().catch(() => null));
  assert.equal((await file.read(0, 4)).join(''), 'RIFF');
  assert.match(logged.join(), /Remounted is not answering.*answers again/);
});

test("a folder's process hands over every byte of files that are read at once, and replaced meanwhile", async t => {
  const disks = openMusicDisks({ warn() {}, info() {} });
  t.after(disks.close);
  const lengths = [0, 1, 9, 65_526, 65_536, 300_000];

  async function readBack(name) {
    const content = randomBytes(400_000);
    await writeInto(scratch, name, content);
    const file = await openMusicFile(disks, {
      folderPath: scratch,
      path: name,
    });
    await rm(path.join(scratch, name));
    await writeInto(scratch, name, 'something else');
    let bytes = Buffer.alloc(0);
    for (const length of lengths) {
      bytes = Buffer.concat([
        bytes,
        ...(await file.read(bytes.length, length)),
      ]);
    }
    file.close();
    assert.ok(bytes.equals(content));
  }
  await Promise.all(['a.wav', 'b.wav', 'c.wav'].map(readBack));
});
