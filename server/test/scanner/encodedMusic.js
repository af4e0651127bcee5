import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const ffmpeg = (...options) =>
  promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...options.flat(3)]);

export const tagOptions = tags =>
  Object.entries(tags).map(([name, value]) => [
    '-metadata',
    `${name}=${value}`,
  ]);

/** Encodes one stretch of noise into each `{ path, options, tags }`, in a single run of ffmpeg. */
export async function encodeMusic(directory, files, { seconds = 2 } = {}) {
  const outputs = [];
  for (const { path: storedPath, options = '', tags = {} } of files) {
    const file = path.join(directory, storedPath);
    await mkdir(path.dirname(file), { recursive: true });
    outputs.push(options.split(' ').filter(Boolean), tagOptions(tags), file);
  }
  const noise = `anoisesrc=d=${seconds}:r=44100:c=brown:seed=1`;
  await ffmpeg('-f', 'lavfi', '-i', noise, outputs);
}
