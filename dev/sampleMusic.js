import { statSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_FILES } from './demoMusic/catalogue.js';
import { DEMO_MUSIC_DIR } from './demoMusic/composeDemoMusic.js';

/** Only guests see the demo folder, so the test logins get a copy of it. */
export const SAMPLE_MUSIC_DIR = path.join(
  import.meta.dirname,
  '.cache/sample-music',
);

const sizeOf = file => statSync(file, { throwIfNoEntry: false })?.size;

/** Copies what has been composed so far, over what an older demo left. */
export async function copyDemoToSampleMusic() {
  for (const file of DEMO_FILES) {
    const source = path.join(DEMO_MUSIC_DIR, file);
    const target = path.join(SAMPLE_MUSIC_DIR, file);
    if (sizeOf(source) && sizeOf(source) !== sizeOf(target)) {
      await cp(source, target);
    }
  }
}
