import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_PIECES } from './demoMusic/catalogue.js';
import { DEMO_MUSIC_DIR } from './demoMusic/composeDemoMusic.js';

/** Only guests see the demo folder, so the test logins get a copy of it. */
export const SAMPLE_MUSIC_DIR = path.join(
  import.meta.dirname,
  '.cache/sample-music',
);

/** Copies what has been composed so far. */
export async function copyDemoToSampleMusic() {
  const files = DEMO_PIECES.flatMap(piece => [
    piece.coverPath,
    piece.lyricsPath,
    piece.path,
  ]);
  for (const file of files.filter(Boolean)) {
    const source = path.join(DEMO_MUSIC_DIR, file);
    if (existsSync(source)) {
      await cp(source, path.join(SAMPLE_MUSIC_DIR, file), { force: false });
    }
  }
}
