import sum from 'lodash/sum.js';
import { noSpace } from '../../src/downloads/downloadChecks.js';
import { createResumableDownloads } from '../../src/downloads/resumableDownloads.js';
import { createFakeClock } from './fakeClock.js';

/** An answer that is shorter than it says counts as cut. */
function openCountedFile(fetch) {
  let heldBytes = 0;
  return {
    size: () => heldBytes,
    async fetch(url, { resume, signal, onHead, onBytes }) {
      const response = await fetch(url, { signal, headers: { ...resume } });
      const { status, headers } = response;
      onHead(status, name => headers.get(name));
      const { byteLength } = await response.arrayBuffer();
      heldBytes = (status === 206 ? heldBytes : 0) + byteLength;
      onBytes(heldBytes);
      if (signal.aborted || byteLength < headers.get('content-length')) {
        throw new Error('The transfer was cut');
      }
    },
  };
}

/** `platform.files` in memory, keeping only each file's size. Set `capacityBytes` to fill the disk. */
export function createFakeFiles(fetch, existingPaths = []) {
  const sizes = new Map(existingPaths.map(path => [path, 1]));
  const pathsIn = folder =>
    [...sizes.keys()].filter(path => path.startsWith(`${folder}/`));

  const arriving = createResumableDownloads({
    clock: createFakeClock(),
    openFile: () => openCountedFile(fetch),
  });

  const files = {
    capacityBytes: 64_000_000_000,
    paths: () => [...sizes.keys()],
    uri: path => `file:///downloads/${path}`,
    imageUrl: async path => files.uri(path),
    freeBytes: async () => files.capacityBytes - sum([...sizes.values()]),
    list: async folder => [
      ...new Set(pathsIn(folder).map(path => path.split('/').at(-2))),
    ],

    async remove(folder) {
      arriving.forget(folder);
      pathsIn(folder).forEach(path => sizes.delete(path));
    },

    async download(folder, parts, options) {
      const fetched = await arriving.fetch(folder, parts, options);
      arriving.forget(folder);
      if (sum([fetched.bytes, ...sizes.values()]) > files.capacityBytes) {
        throw noSpace();
      }
      parts.forEach(({ name }, index) =>
        sizes.set(`${folder}/${name}`, fetched.files[index].size()),
      );
      return fetched.bytes;
    },
  };
  return files;
}
