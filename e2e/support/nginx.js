import { spawn } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { reservePort } from '../../server/test/support/reservePort.js';
import { waitFor } from '../../server/test/support/waitFor.js';

const EXAMPLE = new URL('../../docs/examples/nginx.conf', import.meta.url);
const TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
  name => `${name}_temp_path .;`,
);

/** A real nginx in front of a server, with the settings that the docs give. */
export async function startNginx(server, basePath) {
  const dir = await mkdtemp(path.join(tmpdir(), 'woodnote-nginx-'));
  const port = await reservePort();
  const location = (await readFile(EXAMPLE, 'utf8'))
    .replace('\nlocation / ', `\nlocation ${basePath || '/'} `)
    .replace('http://127.0.0.1:4440', new URL(server.url).origin);
  await writeFile(
    path.join(dir, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http { access_log off; ${TEMP_PATHS.join(' ')} server { listen 127.0.0.1:${port};\n${location} } }`,
  );
  const nginx = spawn(
    'nginx',
    ['-p', dir, '-c', 'nginx.conf', '-e', 'stderr'],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const log = text(nginx.stderr);
  const url = `http://127.0.0.1:${port}${basePath}`;
  await waitFor(() => fetch(`${url}/api/ping`).catch(() => null));
  return {
    url,
    origin: url.replace('127.0.0.1', 'proxy.test'),
    /** All that nginx has logged, once it is closed. */
    log,
    async close() {
      nginx.kill();
      await log;
      await rm(dir, { recursive: true });
    },
  };
}
