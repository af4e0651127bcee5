import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { IMPORT_MAX } from '../../../protocol/imports.js';
import { badRequest, unavailable } from '../errors.js';
import { tooManyBytes } from './problems.js';

export function checkUploadSize(bytes) {
  if (bytes > IMPORT_MAX.uploadBytes) {
    throw tooManyBytes('This file', 'uploadBytes');
  }
}

async function* withinLimit(stream) {
  let bytes = 0;
  // A request that is destroyed can no longer be told why.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    checkUploadSize((bytes += chunk.length));
    yield chunk;
  }
}

const REFUSALS = {
  ENOSPC: () =>
    unavailable('The server has no room for this file', 'disk_full'),
  ECONNRESET: () => badRequest('The upload was cut off'),
};

/** Each upload has a folder named by its import, for as long as it is being read. */
export function openUploads(dataDir) {
  const root = path.join(dataDir, 'imports');
  return {
    async save(id, stream) {
      const dir = path.join(root, id);
      const file = path.join(dir, 'upload');
      try {
        await mkdir(dir, { recursive: true, mode: 0o700 });
        await pipeline(withinLimit(stream), createWriteStream(file));
      } catch (error) {
        throw REFUSALS[error.code]?.() ?? error;
      }
      return { dir, path: file };
    },
    ids: () => readdir(root).catch(() => []),
    remove: id => rm(path.join(root, id), { recursive: true, force: true }),
  };
}
