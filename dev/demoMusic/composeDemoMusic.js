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
import { DEMO_ALBUMS } from './catalogue.js';
import { drawCover } from './covers.js';

/** Named by the code that composes it, so that every checkout can share it. */
export const DEMO_MUSIC_DIR = path.join(
  envPaths('woodnote', { suffix: '' }).cache,
  `demo-music-${contentKey(['dev/demoMusic'], { packages: /mediabunny|pure-rand|resvg/ })}`,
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

  async function ensureCover(album) {
    if (isMissing(album.coverPath)) {
      await save(album.coverPath, await drawCover(album));
    }
  }

  async function ensurePiece(piece, coverSaved) {
    if (![piece.path, piece.lyricsPath].filter(Boolean).some(isMissing)) {
      return;
    }
    const { flac, lrc } = await pool.run(piece);
    // The audio comes last, so that a scan finds its cover and lyrics with it.
    await coverSaved;
    if (lrc) {
      await save(piece.lyricsPath, lrc);
    }
    await save(piece.path, flac);
  }

  const albums = DEMO_ALBUMS.map(async album => {
    const coverSaved = ensureCover(album);
    await Promise.all([
      coverSaved,
      ...album.pieces.map(piece => ensurePiece(piece, coverSaved)),
    ]);
  });
  return {
    firstAlbum: albums[0],
    everything: Promise.all(albums).finally(() => pool.destroy()),
  };
}
