import { tidyCode } from '../../../protocol/accounts.js';
import { readServerAddress } from '../../account/serverAddress.js';
import { moodAndActivityIn } from './moodAndActivity.js';

const LINK = /^woodnote:\/\/([\w-]+)(?:\/([\w-]*))?\/?(?:\?([^#]*))?(?:#|$)/i;
const LINK_MAX_CHARS = 2000;
const NOW_PLAYING = { name: 'NowPlaying' };

/** Shows the host that would really be contacted, whatever stands before an @ in the link. */
function plainAddress(given) {
  const read = given && readServerAddress(given);
  if (!read) {
    return '';
  }
  const [[origin, ...otherGuesses], [path]] = [read.origins, read.paths];
  return (otherGuesses.length > 0 ? new URL(origin).host : origin) + path;
}

const PLACES = new Map(
  Object.entries({
    'now-playing': () => ({ screen: NOW_PLAYING }),
    wave: ({ query }) => ({
      wave: moodAndActivityIn(query),
      screen: NOW_PLAYING,
    }),
    party: ({ code, address }) => ({
      screen: { name: 'Party', params: { code } },
      address,
    }),
    invite: ({ code, address }) => ({
      address: address && code ? `${address}/invite/${code}` : address,
    }),
  }),
);

/**
 * What a `woodnote://` link asks for: a `screen`, a `wave`, or the `address` of a
 * server to offer. Anyone can make a link, so it only ever fills in a form.
 */
export function readLink(url = '') {
  const [, place = '', code = '', search = ''] =
    (url.length <= LINK_MAX_CHARS && LINK.exec(url)) || [];
  const query = Object.fromEntries(new URLSearchParams(search));
  return (
    PLACES.get(place.toLowerCase())?.({
      query,
      code: tidyCode(code),
      address: plainAddress(query.server),
    }) ?? {}
  );
}
