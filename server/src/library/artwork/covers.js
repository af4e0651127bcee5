import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fresh from 'fresh';
import PQueue from 'p-queue';
import { ARTWORK_SIZES } from '../../../../protocol/library.js';
import { notFound, orNotFound } from '../../errors.js';
import { findArtwork } from './artworkQueries.js';

// Drawing shares Node's four file threads with the streams, which must not wait.
const DRAWN_AT_ONCE = 2;
const FOR_GOOD = 'private, max-age=31536000, immutable';

async function keep(file, picture) {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(draft, picture);
  await rename(draft, file);
}

/** Sends covers at the served sizes, drawn on first use and kept in the data folder. */
export function createCoverSender({ db, log, dataDir }) {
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

  /** A URL that names the cover's current `revision` may be cached for good. */
  return async function sendCover(
    reply,
    { caller, artworkId, minSize, revision },
  ) {
    const artwork = orNotFound(
      await findArtwork(db, caller, artworkId),
      'Cover',
    );
    const size =
      ARTWORK_SIZES.find(one => one >= minSize) ?? ARTWORK_SIZES.at(-1);
    const name = createHash('sha1')
      .update(JSON.stringify([artwork, size]))
      .digest('hex');
    const file = path.join(dataDir, 'covers', name.slice(0, 2), `${name}.jpg`);
    const etag = `"${name}"`;
    const picture = fresh(reply.request.headers, { etag })
      ? undefined
      : await readFile(file).catch(() => drawOnce(artwork, size, file));
    return reply
      .code(picture ? 200 : 304)
      .type('image/jpeg')
      .headers({
        etag,
        'cache-control':
          revision === artwork.revision ? FOR_GOOD : 'private, no-cache',
      })
      .send(picture);
  };
}
