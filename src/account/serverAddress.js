import uniq from 'lodash/uniq.js';
import { DEFAULT_PORT } from '../../protocol/server.js';

const SCHEME = /^[a-z][a-z0-9+.-]*:\/\//i;
const PATH_AND_CODE = /^(.*?)(?:\/invite\/([^/]+)|\/reset\/([^/]+))?\/*$/i;
const HTTPS_PORTS = ['443', '8443'];

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function guessOrigins(text, { hostname }) {
  const port = /^[^/?#]*:(\d+)(?:[/?#]|$)/.exec(text)?.[1];
  const guesses = port
    ? [`${HTTPS_PORTS.includes(port) ? 'https' : 'http'}://${hostname}:${port}`]
    : [
        `https://${hostname}`,
        `http://${hostname}:${DEFAULT_PORT}`,
        `http://${hostname}`,
      ];
  return guesses.map(guess => new URL(guess).origin);
}

/** A pasted link may go on past the server's own path, so each shorter path is worth a try. */
function guessPaths(pathname) {
  const parts = pathname.split('/').filter(Boolean);
  const paths = parts.map(
    (_, index) => `/${parts.slice(0, parts.length - index).join('/')}`,
  );
  return uniq([...paths.flatMap(path => [path, path.toLowerCase()]), '']);
}

/**
 * Reads an address as people type or paste it, giving the origins and paths to
 * try, best first, and the code of an invite or reset link. Null if it is no http address.
 */
export function readServerAddress(typed) {
  const text = typed
    .normalize('NFKC')
    .replace(/^[\s\u200b<"']+|[\s\u200b>"'.,]+$/g, '');
  const hasScheme = SCHEME.test(text);
  const url = /\s/.test(text)
    ? null
    : parseUrl(hasScheme ? text : `http://${text}`);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    return null;
  }
  const [, path, inviteCode = null, resetCode = null] = PATH_AND_CODE.exec(
    url.pathname,
  );
  return {
    origins: hasScheme ? [url.origin] : guessOrigins(text, url),
    paths: guessPaths(path),
    inviteCode,
    resetCode,
  };
}

/** An address as it is shown to people. */
export const shortAddress = url => url.replace(/^https?:\/\//, '');

/** Such an address is of no use on any other machine. */
export const isLoopback = url =>
  /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])([:/]|$)/.test(url);
