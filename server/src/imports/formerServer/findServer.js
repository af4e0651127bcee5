import { badRequest } from '../../errors.js';
import { SERVER_KINDS, talkTo } from './kinds.js';

const FOUND_WITHIN_MS = 8000;
// Where Navidrome, Jellyfin and Plex keep their own pages, whose address people paste.
const OWN_PAGES = /\/(app|web|rest)(\/.*)?$|\/[^/]+\.(view|html|php)$|\/+$/;

/** The addresses that a typed one can mean, without any login that it holds. */
export function addressesFor(typed) {
  const text = typed.normalize('NFKC').trim();
  const urls = (
    text.includes('://') ? [text] : [`https://${text}`, `http://${text}`]
  )
    .filter(address => /^https?:/i.test(address) && URL.canParse(address))
    .map(address => new URL(address));
  return urls.map(url => url.origin + url.pathname.replace(OWN_PAGES, ''));
}

const notAServer = () =>
  badRequest(
    'Something answers at that address, but not as a Subsonic, Jellyfin or Plex server',
    'former_server_strange',
  );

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

/** Asks what kind of server is at an address, with no login. Gives `{ kind, url }`. */
export async function findServer(typed) {
  const urls = addressesFor(typed);
  if (urls.length === 0) {
    throw badRequest(
      'Enter an http or https address, such as nas:4533',
      'bad_former_address',
    );
  }
  const attempts = await Promise.allSettled(
    urls.flatMap(url =>
      Object.entries(SERVER_KINDS).map(async ([kind, { isAt }]) => {
        if (!(await talkTo(url, FOUND_WITHIN_MS, isAt))) {
          throw notAServer();
        }
        return { kind, url };
      }),
    ),
  );
  const found = attempts.find(({ value }) => value);
  if (!found) {
    throw mostTelling(attempts.map(({ reason }) => reason));
  }
  return found.value;
}
