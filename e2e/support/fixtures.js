import { test as base, expect } from '@playwright/test';
import { DEMO_MUSIC_DIR } from '../../dev/demoMusic/composeDemoMusic.js';
import { SAMPLE_MUSIC_DIR } from '../../dev/sampleMusic.js';
import { writeMusic } from '../../server/test/support/music.js';
import { hostServer } from './hostedServer.js';
import { signIn } from './steps.js';

export { expect };

export const test = base.extend({
  /** One server for many tests, with the demo music for members and guests. Tests share no users. */
  server: [
    async ({}, use) => {
      const server = await hostServer({
        MUSIC_DIR: SAMPLE_MUSIC_DIR,
        DEMO_MUSIC_DIR,
      });
      await server.scanned();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.origin),

  /** Hosts that the test chose as servers, besides the one that served the page. */
  chosenHosts: ({}, use) => use(new Set()),

  /** `startServer(variables)`: a server for this test alone. */
  async startServer({}, use) {
    const started = [];
    await use(async variables => {
      started.push(await hostServer(variables));
      return started.at(-1);
    });
    await Promise.all(started.map(server => server.close()));
  },

  /** `serveMusic(tracks, variables)`: such a server, once it has scanned these tracks. */
  async serveMusic({ startServer }, use, testInfo) {
    await use(async (tracks, variables) => {
      const MUSIC_DIR = testInfo.outputPath('music');
      await writeMusic(MUSIC_DIR, tracks);
      const server = await startServer({ MUSIC_DIR, ...variables });
      await server.scanned();
      return server;
    });
  },

  /** Fails the test on an uncaught error, or on a request to anything but a chosen server. */
  async watch({ chosenHosts }, use) {
    const faults = [];
    function checkAddress(address) {
      const { protocol, host } = new URL(address);
      if (!['blob:', 'data:'].includes(protocol) && !chosenHosts.has(host)) {
        faults.push(`Request to ${address}`);
      }
    }
    // A link's new tab has no frame to ask yet.
    const opensAnotherHost = request =>
      !chosenHosts.has(new URL(request.url()).host) &&
      request.isNavigationRequest() &&
      request.frame().url() === 'about:blank';
    await use(context => {
      context.on('weberror', failure => faults.push(failure.error().stack));
      context.on(
        'console',
        message =>
          /Content.Security.Policy/i.test(message.text()) &&
          faults.push(message.text()),
      );
      context.on('request', request =>
        opensAnotherHost(request)
          ? chosenHosts.add(new URL(request.url()).host)
          : checkAddress(request.url()),
      );
      context.on('page', page =>
        page.on('websocket', socket => checkAddress(socket.url())),
      );
      return context;
    });
    expect(faults).toEqual([]);
  },

  context: ({ context, watch }, use) => use(watch(context)),

  /** `openDevice(options)`: a page in another browser, sharing no storage with `page`. */
  async openDevice({ browser, watch }, use) {
    const contexts = [];
    await use(async options => {
      const context = watch(await browser.newContext(options));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  /** A new member, with `page` signed in as them and showing Home. */
  async member({ page, server }, use) {
    const member = await server.addUser();
    await signIn(page, server, member);
    await use(member);
  },
});
