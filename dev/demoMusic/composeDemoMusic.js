import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import envPaths from 'env-paths';
import clamp from 'lodash/clamp.js';
import { Piscina } from 'piscina';
import writeFileAtomic from 'write-file-atomic';
import { contentKey } from '../contentKey.js';
import { MEMORY_GB } from '../machineMemory.js';
import { artistNfo } from './biographies.js';
import { DEMO_ALBUMS, DEMO_ARTISTS } from './catalogue.js';
import { drawCover, drawPortrait } from './pictures/drawPicture.js';

/** Named by the code that composes it, so that every checkout can share it. */
export const DEMO_MUSIC_DIR = path.join(
  envPaths('woodnote', { suffix: '' }).cache,
  `demo-music-${contentKey(['dev/demoMusic', 'assets/fonts'], { packages: /mediabunny|pure-rand|resvg/ })}`,
);
// A thread takes about 300 MB, and a small machine has more cores than gigabytes.
const MOST_THREADS = clamp(Math.round(MEMORY_GB), 1, 4);

/**
 * Writes whatever `dir` lacks of the catalogue. Files appear whole and every
 * run makes the same bytes, so runs may be interrupted or overlap.
 */
export function composeDemoMusic(dir = DEMO_MUSIC_DIR) {
  const pool = new Piscina({
    filename: new URL('./composePiece.js', import.meta.url).href,
    name: 'composePiece',
    minThreads: 0,
    maxThreads: Math.min(availableParallelism(), MOST_THREADS),
    idleTimeout: 1000,
    // Otherwise waiting tasks change places, and the first album comes late.
    stricterFIFO: true,
  });
  const isMissing = file => !existsSync(path.join(dir, file));

  async function save(file, content) {
    const target = path.join(dir, file);
    await mkdir(path.dirname(target), { recursive: true });
    await writeFileAtomic(target, content);
  }

  async function ensure(file, make) {
    if (isMissing(file)) {
      await save(file, await make());
    }
  }

  async function ensureSleeve(album) {
    const artist = DEMO_ARTISTS.find(({ name }) => name === album.artist);
    await ensure(album.coverPath, () => drawCover(album));
    await ensure(artist.picturePath, () => drawPortrait(artist));
    await ensure(artist.biographyPath, () => artistNfo(artist));
  }

  async function ensurePiece(piece, sleeveSaved) {
    if (![piece.path, piece.lyricsPath].filter(Boolean).some(isMissing)) {
      return;
    }
    const { flac, lrc } = await pool.run(piece);
    // The audio comes last, so that a scan finds its pictures and lyrics with it.
    await sleeveSaved;
    if (lrc) {
      await save(piece.lyricsPath, lrc);
    }
    await save(piece.path, flac);
  }

  // One picture at a time, which spares memory.
  let sleeveSaved = Promise.resolve();
  const albums = DEMO_ALBUMS.map(async album => {
    sleeveSaved = sleeveSaved.then(() => ensureSleeve(album));
    await Promise.all([
      sleeveSaved,
      ...album.pieces.map(piece => ensurePiece(piece, sleeveSaved)),
    ]);
  });
  return {
    firstAlbum: albums[0],
    everything: Promise.all(albums).finally(() => pool.destroy()),
  };
}
