import { noSpace } from '../../downloads/downloadChecks.js';
import { createResumableDownloads } from '../../downloads/resumableDownloads.js';
import { openArrivingFile } from './arrivingFile.js';

// Downloads leave this much free, so that the phone can still save likes and photos.
const RESERVE_BYTES = 200_000_000;

/** Files in one of the app's own folders, whose path changes with each iOS update and so is never saved. */
export function createPhoneFiles({ fileSystem, fetch, clock }, root) {
  const arriving = createResumableDownloads({
    clock,
    openFile: path =>
      openArrivingFile({ fileSystem, fetch }, `${root}/${path}`),
  });
  const uri = path => encodeURI(`file://${root}/${path}`);
  const freeBytes = async () => (await fileSystem.getFSInfo()).freeSpace;

  async function checkSpace() {
    if ((await freeBytes()) < RESERVE_BYTES) {
      throw noSpace();
    }
  }

  async function remove(folder) {
    arriving.forget(folder);
    if (await fileSystem.exists(`${root}/${folder}`)) {
      await fileSystem.unlink(`${root}/${folder}`);
    }
  }

  return {
    uri,
    imageUrl: async path => uri(path),
    freeBytes,
    remove,

    async download(folder, parts, options) {
      await checkSpace();
      try {
        await fileSystem.mkdir(`${root}/${folder}`, {
          NSURLIsExcludedFromBackupKey: true,
        });
        const { bytes } = await arriving.fetch(folder, parts, options);
        arriving.forget(folder);
        return bytes;
      } catch (error) {
        // Each system words a full disk differently, so the disk itself is asked.
        await checkSpace();
        throw error;
      }
    },

    async list(folder) {
      const path = `${root}/${folder}`;
      return (await fileSystem.exists(path)) ? fileSystem.readdir(path) : [];
    },
  };
}
