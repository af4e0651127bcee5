import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import PQueue from 'p-queue';
import { notFound } from '../../errors.js';

// Drawing shares Node's four file threads with the streams, which must not wait.
const DRAWN_AT_ONCE = 2;

async function keep(file, picture) {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(draft, picture);
  await rename(draft, file);
}

/** Covers at the served sizes, drawn on first use and kept in the data folder. */
export function createCovers({ settings, log }) {
  const queue = new PQueue({ concurrency: DRAWN_AT_ONCE });
  const beingDrawn = new Map();

  async function draw(artwork, size, file) {
    const { drawCover } = await import('./drawCover.js');
    const picture = await drawCover(artwork, size).catch(error => {
      log.debug(`Cannot read the cover in ${artwork.path}: ${error.message}`);
      throw notFound('Cover');
    });
    await keep(file, picture).catch(error =>
      log.warn(`Cannot keep covers in DATA_DIR: ${error.message}`),
    );
    return picture;
  }

  function drawOnce(artwork, size, file) {
    if (!beingDrawn.has(file)) {
      const drawing = queue.add(() => draw(artwork, size, file));
      beingDrawn.set(
        file,
        drawing.finally(() => beingDrawn.delete(file)),
      );
    }
    return beingDrawn.get(file);
  }

  return {
    /** Differs for every picture, revision and size. */
    nameOf: (artwork, size) =>
      createHash('sha1')
        .update(JSON.stringify([artwork, size]))
        .digest('hex'),

    read(artwork, size) {
      const name = this.nameOf(artwork, size);
      const file = path.join(
        settings.dataDir,
        'covers',
        name.slice(0, 2),
        `${name}.jpg`,
      );
      return readFile(file).catch(() => drawOnce(artwork, size, file));
    },
  };
}
