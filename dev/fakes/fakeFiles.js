import sum from 'lodash/sum.js';
import {
  checkAnswer,
  checkLength,
  cutOff,
  noSpace,
} from '../../src/downloads/downloadChecks.js';

/** `platform.files` in memory, keeping only each file's size. Set `capacityBytes` to fill the disk. */
export function createFakeFiles(fetch, existingPaths = []) {
  const sizes = new Map(existingPaths.map(path => [path, 1]));
  const pathsIn = folder =>
    [...sizes.keys()].filter(path => path.startsWith(`${folder}/`));

  async function fetchSize(url, signal) {
    const response = await fetch(url, { signal }).catch(error => {
      throw cutOff(error);
    });
    checkAnswer(response.status, response.headers.get('content-type'));
    const { byteLength } = await response.arrayBuffer();
    checkLength(byteLength, Number(response.headers.get('content-length')));
    if (signal.aborted) {
      throw cutOff();
    }
    return byteLength;
  }

  const files = {
    capacityBytes: 64_000_000_000,
    paths: () => [...sizes.keys()],
    uri: path => `file:///downloads/${path}`,
    imageUrl: async path => files.uri(path),
    freeBytes: async () => files.capacityBytes - sum([...sizes.values()]),
    list: async folder => [
      ...new Set(pathsIn(folder).map(path => path.split('/').at(-2))),
    ],
    remove: async folder => pathsIn(folder).forEach(path => sizes.delete(path)),

    async download(folder, parts, { signal, onProgress }) {
      const fetched = [];
      for (const { url } of parts) {
        fetched.push(await fetchSize(url, signal));
        onProgress(fetched.length / parts.length);
      }
      if (sum([...fetched, ...sizes.values()]) > files.capacityBytes) {
        throw noSpace();
      }
      parts.forEach(({ name }, index) =>
        sizes.set(`${folder}/${name}`, fetched[index]),
      );
      return sum(fetched);
    },
  };
  return files;
}
