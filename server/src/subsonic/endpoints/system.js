import { usernameKey } from '../../../../protocol/accounts.js';
import { forbidden } from '../../errors.js';

const EXTENSIONS = [
  'apiKeyAuthentication',
  'formPost',
  'indexBasedQueue',
  'playbackReport',
  'songLyrics',
  'sonicSimilarity',
  'topSongsByArtistId',
];

const ROLES = {
  scrobblingEnabled: true,
  streamRole: true,
  downloadRole: true,
  playlistRole: true,
  // This one covers ratings.
  commentRole: true,
  coverArtRole: false,
  adminRole: false,
  settingsRole: false,
  uploadRole: false,
  podcastRole: false,
  jukeboxRole: false,
  shareRole: false,
  videoConversionRole: false,
};

/** Refuses a `username` other than the caller's. */
export function requireSelf({ caller, params }) {
  const username = params.text('username', caller.username);
  if (usernameKey(username) !== usernameKey(caller.username)) {
    throw forbidden('An app can ask only about its own listener');
  }
}

export const systemEndpoints = ({ ffmpegPath }) => ({
  ping: () => ({}),

  getLicense: () => ({ license: { valid: true } }),

  getOpenSubsonicExtensions: {
    isPublic: true,
    answer: () => ({
      openSubsonicExtensions: EXTENSIONS.concat(
        ffmpegPath ? 'transcodeOffset' : [],
      ).map(name => ({ name, versions: [1] })),
    }),
  },

  tokenInfo: ({ caller }) => ({ tokenInfo: { username: caller.username } }),

  getUser({ caller, params }) {
    requireSelf({ caller, params });
    const { username, folderIds } = caller;
    return { user: { username, ...ROLES, folder: folderIds.map(Number) } };
  },
});
