import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { samplesOf } from '../../../server/test/media/testSignals.js';
import { trackIdsByPath } from '../../../server/test/media/trackIds.js';
import { needsFfmpeg } from '../../../server/test/support/ffmpeg.js';
import { test as base } from '../fixtures.js';
import { hostServer } from '../hostedServer.js';
import { writeStudioMusic } from './studioMusic.js';

export { expect } from '../fixtures.js';

/** studio.js and all that it imports, as one script for a page. */
export async function bundleStudio() {
  const entry = fileURLToPath(new URL('./studio.js', import.meta.url));
  const lib = { entry, formats: ['iife'], name: '_' };
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: { lib, write: false, minify: false },
  });
  return output[0].code;
}

export async function tracksByPath(server, member) {
  const { items } = (await member.get('/api/tracks?limit=1000')).body;
  return Object.fromEntries([
    ...Object.entries(await trackIdsByPath(server.db)).map(([name, id]) => [
      name,
      items.find(track => track.id === id),
    ]),
    ...items
      .filter(track => track.isExcerpt)
      .map(track => [track.title, track]),
  ]);
}

export const test = base.extend({
  studioServer: [
    async ({}, use) => {
      base.skip(Boolean(needsFfmpeg.skip), 'ffmpeg is not installed');
      const folder = await mkdtemp(path.join(tmpdir(), 'woodnote-studio-'));
      const [script] = await Promise.all([
        bundleStudio(),
        writeStudioMusic(folder),
      ]);
      const server = await hostServer({ MUSIC_DIR: folder });
      await server.scanned();
      const member = await server.addUser();
      const tracks = await tracksByPath(server, member);
      await writeFile(path.join(folder, 'broken.wav'), 'no longer sound');
      await use({ ...server, script, tracks, mediaKey: member.mediaKey });
      await server.close();
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  // Each recording has an engine of its own, so tests can share a page.
  studioPage: [
    async ({ browser, studioServer }, use) => {
      const page = await browser.newPage();
      await page.addInitScript(studioServer.script);
      await page.goto(`${studioServer.origin}/api/ping`);
      await use(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ studioServer }, use) => use(studioServer.origin),

  /**
   * `record(steps, argument)` runs `steps(studio, argument)` in the page, and
   * gives its `result`, the engine's `events` and the `left` and `right` output.
   */
  async record({ studioPage: page, studioServer, watch, chosenHosts }, use) {
    const { tracks, mediaKey, origin } = studioServer;
    chosenHosts.add(new URL(origin).host);
    watch(page.context());
    await use(async (steps, argument, { sound = true, ...recording } = {}) => {
      const options = JSON.stringify({
        tracks,
        mediaKey,
        seconds: 30,
        ...recording,
      });
      const { channels, ...rest } = await page.evaluate(`(async () => {
        const studio = openStudio(${options});
        const result = await (${steps})(studio, ${JSON.stringify(argument)});
        const events = [...studio.events];
        const channels = ${sound} ? await studio.finish() : [];
        studio.engine.stop();
        return { result, events, channels };
      })()`);
      const [left, right] = channels.map(text =>
        samplesOf(Buffer.from(text, 'base64')),
      );
      return { ...rest, left, right };
    });
  },
});
