import { strangeAnswer } from './askFormerServer.js';
import { jellyfin } from './jellyfin.js';
import { plex } from './plex.js';
import { subsonic } from './subsonic.js';

const READ_WITHIN_MS = 30 * 60_000;

/** Each can tell whether it `isAt` an address, `signIn` for a login, and `read` with that login. */
export const SERVER_KINDS = { subsonic, jellyfin, plex };

/** Runs `talk(server)` against a deadline. It need not check the shape of answers: one that is wrong ends here. */
export const talkTo = (url, withinMs, talk) =>
  talk({ url, signal: AbortSignal.timeout(withinMs) }).catch(error => {
    throw error instanceof TypeError ? strangeAnswer() : error;
  });

export const serverReaders = Object.entries(SERVER_KINDS).map(
  ([source, kind]) => ({
    source,
    read: ({ options: { url, login }, add, progress }) =>
      talkTo(url, READ_WITHIN_MS, server =>
        kind.read(server, login, { add, progress }),
      ),
  }),
);
