import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { APP_PAGE_HEADER } from '../../../protocol/server.js';
import { notFound } from '../errors.js';

const BUILD_DIR = fileURLToPath(new URL('../../../dist', import.meta.url));
const PAGE_FILE = path.join(BUILD_DIR, 'index.html');
const HASHED_FILES = path.join(BUILD_DIR, 'assets', path.sep);

// Code comes only from here. Data may come from any server that the listener adds.
const ANY_SERVER = ['http:', 'https:'];
const POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: [...ANY_SERVER, 'blob:', 'data:'],
  mediaSrc: [...ANY_SERVER, 'blob:', 'data:'],
  connectSrc: [...ANY_SERVER, 'ws:', 'wss:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const isAppPath = url => !/^\/(api|assets)(\/|$)/.test(url);

/** Serves the output of `npm run build`, and its page for every deep link. */
export async function serveBuiltApp(app, { settings, log }) {
  if (!existsSync(PAGE_FILE)) {
    log.warn(
      'The browser app is not built, so only the API is served. Run "npm run build", then restart.',
    );
    return;
  }
  const page = (await readFile(PAGE_FILE, 'utf8')).replace(
    '<base href="/"',
    `<base href="${settings.basePath}/"`,
  );

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    // These three need https, which is the proxy's business.
    hsts: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(staticFiles, {
    root: BUILD_DIR,
    wildcard: false,
    index: false,
    globIgnore: ['index.html', '**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        file.startsWith(HASHED_FILES)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  app.get('/*', (request, reply) => {
    if (!isAppPath(request.url)) {
      throw notFound();
    }
    return reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', [APP_PAGE_HEADER]: '1' })
      .send(page);
  });
}
