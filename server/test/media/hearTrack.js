import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSegment } from '../../../protocol/segments.js';
import { decode, SAMPLE_RATE, samplesOf } from './testSignals.js';

/** From a file, since ffmpeg leaves an encoder's padding in what comes through a pipe. */
export async function decodeBytes(bytes) {
  const folder = await mkdtemp(path.join(tmpdir(), 'woodnote-heard-'));
  const file = path.join(folder, 'sound');
  await writeFile(file, bytes);
  return decode(file).finally(() => rm(folder, { recursive: true }));
}

async function fetchSound(listener, trackId, route) {
  const { status, body } = await listener.get(
    `/api/tracks/${trackId}/${route}`,
  );
  assert.equal(status, 200, route);
  return body;
}

export const hearStream = async (listener, trackId, query = '') =>
  decodeBytes(await fetchSound(listener, trackId, `stream?${query}`));

/** A track's segments end to end, each trimmed as the browser trims it: counting from its end. */
export async function hearSegments(listener, trackId, query = '') {
  const pieces = [];
  for (let [from, to, isLast] = [0, 2]; !isLast; [from, to] = [to, to + 10]) {
    const bytes = await fetchSound(
      listener,
      trackId,
      `segments/${from}-${to}?${query}`,
    );
    const segment = readSegment(new Uint8Array(bytes).buffer);
    ({ isLast } = segment);
    if (segment.frameCount > 0) {
      const sound = await decodeBytes(Buffer.from(segment.audio));
      const resampled = frames =>
        Math.round((frames * SAMPLE_RATE) / segment.sampleRate);
      const end = sound.length - resampled(segment.tailFrames);
      const start = Math.max(0, end - resampled(segment.frameCount));
      pieces.push(Buffer.from(sound.slice(start, end).buffer));
    }
  }
  return samplesOf(Buffer.concat(pieces));
}
