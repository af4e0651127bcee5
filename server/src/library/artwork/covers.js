import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import fresh from 'fresh';
import memoize from 'lodash/memoize.js';
import PQueue from 'p-queue';
import { ARTWORK_SIZES } from '../../../../protocol/library.js';
import { notFound, orNotFound } from '../../errors.js';
import { cacheName, openCacheFolder } from '../../files/cacheFolder.js';
import { isSilentDisk } from '../../files/disks/musicDisks.js';
import { pictureType } from '../../tags/picturesIn.js';
import { findArtwork } from './artworkQueries.js';
import { CoverTooLarge } from './CoverTooLarge.js';
import { DRAWN_AT_ONCE, DRAW_COVER, OPEN_COVER } from './drawCover.js';
import { readOwnFile } from '../ownFiles.js';

const CACHE_BYTES = 1024 ** 3;
const FOR_GOOD = 'private, max-age=31536000, immutable';
const MAIN_COLOUR = { as: 'colour', size: 16 };

/** Sends covers at the served sizes, and their main colours, drawn on first use by their music folder's process and kept in the data folder. */
export function createCovers({ db, log, disks, dataDir }) {
  const cache = openCacheFolder(path.join(dataDir, 'covers'), CACHE_BYTES);
  // Each folder's covers queue apart, so that a silent disk holds up only its own.
  const queueOf = memoize(() => new PQueue({ concurrency: DRAWN_AT_ONCE }));
  const largeCovers = new PQueue({ concurrency: 1 });
  const beingDrawn = new Map();
  const warnOnce = memoize(message => log.warn(message));

  function explainFailure(artwork, error) {
    if (isSilentDisk(error)) {
      throw error;
    }
    const message = `Cannot show the cover in ${artwork.path}: ${error.message}.`;
    if (error instanceof CoverTooLarge) {
      warnOnce(`${message} Save it smaller.`);
    } else {
      log.debug(message);
    }
    throw notFound('Cover');
  }

  async function draw(artwork, rendition, name) {
    await readOwnFile({ db, disks }, OPEN_COVER, { ...artwork, name });
    const attempt = alone =>
      disks.run(artwork.folderPath, DRAW_COVER, { name, ...rendition, alone });
    const picture = Buffer.concat(
      (await attempt(false)) ?? (await largeCovers.add(() => attempt(true))),
    );
    cache
      .add(name, file => writeFile(file, picture))
      .catch(({ code }) =>
        warnOnce(`Cannot keep covers in DATA_DIR (${code}).`),
      );
    return picture;
  }

  function drawOnce(artwork, rendition, name) {
    if (!beingDrawn.has(name)) {
      const drawing = queueOf(artwork.folderPath)
        .add(() => draw(artwork, rendition, name))
        .catch(error => explainFailure(artwork, error))
        .finally(() => beingDrawn.delete(name));
      beingDrawn.set(name, drawing);
    }
    return beingDrawn.get(name);
  }

  /** The bytes of a `rendition`, or null where the caller has them. A URL that names the cover's current `revision` may be cached for good. */
  async function prepare(reply, { caller, artworkId, revision }, rendition) {
    const artwork = orNotFound(
      await findArtwork(db, caller, artworkId),
      'Cover',
    );
    const recipe = rendition.as ?? rendition.size;
    const version = hash('sha1', JSON.stringify(artwork)).slice(0, 16);
    const name = cacheName({ id: artworkId, version }, recipe);
    const etag = `"${version}-${recipe}"`;
    const bytes = fresh(reply.request.headers, { etag })
      ? null
      : ((await cache.read(name)) ??
        (await drawOnce(artwork, rendition, name)));
    reply.headers({
      etag,
      'cache-control':
        revision === artwork.revision ? FOR_GOOD : 'private, no-cache',
    });
    return bytes;
  }

  async function sendCover(reply, { minSize, ...wanted }) {
    const size =
      ARTWORK_SIZES.find(one => one >= minSize) ?? ARTWORK_SIZES.at(-1);
    const picture = await prepare(reply, wanted, { size });
    return picture
      ? reply.type(pictureType(picture)).send(picture)
      : reply.code(304).send();
  }

  async function sendColour(reply, wanted) {
    const colour = (await prepare(reply, wanted, MAIN_COLOUR))?.toString();
    return colour ? reply.send({ colour }) : reply.code(304).send();
  }

  return { sendCover, sendColour, close: cache.whenWritten };
}
