import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { IMPORT_MAX } from '../../../protocol/imports.js';
import { badRequest, notFound } from '../errors.js';
import { limitArrival } from './arrival.js';
import { replyWithError } from './errorReplies.js';
import { TOO_DEEP, isTooDeep } from './nesting.js';
import { waitForConnection } from './pipelining.js';
import { senderOf } from './sender.js';

const BODY_LIMIT_BYTES = 1024 * 1024;
// Subsonic apps put a whole queue or playlist in the URL.
const HEADER_LIMIT_BYTES = 256 * 1024;
const PREFLIGHT_CACHE_SECONDS = 86_400;
const COMPRESS_FROM_BYTES = 4096;

// Routes know nothing of BASE_PATH, so a proxy may pass it on or strip it.
function withoutBasePath(url, basePath) {
  const rest = url.slice(basePath.length);
  if (!url.startsWith(basePath) || !/^([/?]|$)/.test(rest)) {
    return url;
  }
  // An app that was given an address with a closing slash sends two.
  return rest.replace(/^\/*/, '/');
}

function dropUnset(fields, { properties = {}, required = [] } = {}, unset) {
  for (const [name, { nullable }] of Object.entries(properties)) {
    if (fields?.[name] === unset && !nullable && !required.includes(name)) {
      delete fields[name];
    }
  }
}

/**
 * Many clients write an optional field that they leave out as null, or as `?cursor=`.
 * The validator would refuse that, or read the null as false or 0.
 */
async function dropUnsetFields({ body, query, routeOptions: { schema } }) {
  dropUnset(body, schema?.body, null);
  dropUnset(query, schema?.querystring, '');
}

export async function createHttpServer({ settings, log }) {
  const app = Fastify({
    // Fastify's own lines, which would name each request's URL, stay out of the log.
    loggerInstance: log.child({}, { level: 'error' }),
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    http: { maxHeaderSize: HEADER_LIMIT_BYTES },
    requestTimeout: IMPORT_MAX.uploadMs,
    // A slow machine may take its time to start.
    pluginTimeout: 0,
    // A listener's open stream must not hold up a stop.
    forceCloseConnections: true,
    rewriteUrl: ({ url }) => withoutBasePath(url, settings.basePath),
    frameworkErrors: replyWithError,
  });
  app.decorateRequest('sender', {
    getter() {
      return senderOf(this);
    },
  });
  app.addHook('onRequest', limitArrival);
  app.addHook('onRequest', waitForConnection);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  // Many clients name JSON on every request, with or without a body.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addHook('preValidation', async ({ body }) => {
    if (isTooDeep(body)) {
      throw badRequest(TOO_DEEP);
    }
  });
  app.addHook('preValidation', dropUnsetFields);

  // There are no cookies, so another origin can do nothing without a token.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  return app;
}

/** Compresses JSON answers. Audio and covers are compressed already, and ranges must stay exact. */
export async function compressAnswers(api) {
  api.addHook('onRoute', route => {
    if (['media', 'public'].includes(route.config?.access)) {
      route.compress = false;
    }
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
}
