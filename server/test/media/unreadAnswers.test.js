import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readlink } from 'node:fs/promises';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { writeMusic } from '../support/music.js';
import { childrenOf } from '../support/processes.js';
import { waitFor } from '../support/waitFor.js';
import { startMediaServer } from './mediaServer.js';

const media = await startMediaServer(folder =>
  writeMusic(folder, [{ path: 'long.wav', seconds: 60 }]),
);
after(media.close);

const request = (...headers) =>
  [
    `GET ${media.pathOf('long.wav', 'stream')} HTTP/1.1`,
    'Host: localhost',
    `Authorization: Bearer ${media.member.token}`,
    ...headers,
    '\r\n',
  ].join('\r\n');

function sendTogether(requests) {
  const socket = connect(new URL(media.server.url).port, '127.0.0.1');
  socket.write(requests.join(''));
  return socket;
}

async function openFilesOf(pid) {
  const descriptors = await readdir(`/proc/${pid}/fd`).catch(() => []);
  return Promise.all(
    descriptors.map(fd => readlink(`/proc/${pid}/fd/${fd}`).catch(() => '')),
  );
}

async function isMusicOpen() {
  const pids = [process.pid, ...childrenOf(process.pid)];
  const files = await Promise.all(pids.map(openFilesOf));
  return files.flat().some(file => file.endsWith('long.wav'));
}

test('requests sent together are answered in order', async () => {
  const socket = sendTogether([
    request('Range: bytes=0-3'),
    request('Range: bytes=8-11'),
    request('Range: bytes=12-14', 'Connection: close'),
  ]);
  assert.match(await text(socket), /\nRIFFHTTP.*\nWAVEHTTP.*\nfmt$/s);
});

test(
  'requests that are closed unread release their files',
  { skip: !existsSync('/proc/self/fd') && 'only Linux lists open files' },
  async () => {
    const socket = sendTogether(Array(100).fill(request()));
    await once(socket, 'readable');
    await waitFor(isMusicOpen);
    socket.destroy();
    await media.get('long.wav', 'stream');
    await waitFor(async () => !(await isMusicOpen()));
  },
);
