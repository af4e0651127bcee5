import { badRequest } from '../../errors.js';
import { SERVER_KINDS, talkTo } from './kinds.js';

const FOUND_WITHIN_MS = 7000;
const HOME_PORT = /:(?!8?443\b)\d+(\/|$)/;
// Where Navidrome, Jellyfin and Plex keep their own pages, whose address people paste.
const OWN_PAGES = /\/(app|web|rest)(\/.*)?$|\/[^/]+\.(view|html|php)$|\/+$/;

/** The addresses that a typed one can mean, likeliest first and without any login that it holds. */
export function addressesFor(typed) {
  const text = typed.normalize('NFKC').trim();
  const schemes = HOME_PORT.test(text) ? ['http', 'https'] : ['https', 'http'];
  const urls = (
    text.includes('://') ? [text] : schemes.map(scheme => `${scheme}://${text}`)
  )
    .filter(address => /^https?:/i.test(address) && URL.canParse(address))
    .map(address => new URL(address));
  return urls.map(url => url.origin + url.pathname.replace(OWN_PAGES, ''));
}

const notAServer = () =>
  badRequest(
    'Something answers at that address, but not as a Subsonic, Jellyfin or Plex server',
    'former_server_strange',
  ).with({ kind: 'unknown' });

function mostTelling(errors) {
  const having = code => errors.find(error => error.code === code);
  const hasAnswered =
    having('former_server_strange') ?? having('former_login_refused');
  return (
    having('former_server_redirects') ??
    (hasAnswered && notAServer()) ??
    having('former_server_failed') ??
    errors[0]
  );
}

const kindAt = url =>
  Promise.any(
    Object.entries(SERVER_KINDS).map(async ([kind, { isAt }]) =>
      (await talkTo(url, FOUND_WITHIN_MS, isAt))
        ? kind
        : Promise.reject(notAServer()),
    ),
  );

/** Asks what kind of server is at an address, with no login. Gives `{ kind, url }`. */
export async function findServer(typed) {
  const urls = addressesFor(typed);
  if (urls.length === 0) {
    throw badRequest(
      'Enter an http or https address, such as nas:4533',
      'bad_former_address',
    );
  }
  const errors = [];
  // In turn, since a small http server can hang on an https greeting and answer nobody meanwhile.
  for (const url of urls) {
    try {
      return { kind: await kindAt(url), url };
    } catch (failures) {
      errors.push(...failures.errors);
    }
  }
  throw mostTelling(errors);
}
