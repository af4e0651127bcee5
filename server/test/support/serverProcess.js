import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { waitFor } from './waitFor.js';

const MAIN = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Runs the server as `npm start` does, away from any `.env` in the project. */
export function spawnServer(
  variables,
  { cwd = tmpdir(), script = MAIN, args = [] } = {},
) {
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => code);
  const printed = pattern =>
    waitFor(
      () => pattern.exec(output),
      () => `${pattern} in:\n${output}`,
    );

  return {
    pid: child.pid,
    exited,
    output: () => output,
    printed,
    url: async () => (await printed(/running at (\S+)\//))[1],
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
