import { randomBytes } from 'node:crypto';
import pick from 'lodash/pick.js';
import { gainDb, withSteadyAlbumGain } from '../../../../protocol/loudness.js';
import { conversionFor } from '../../../../protocol/media.js';
import { hashSecret } from '../../accounts/codes.js';
import { findCallerBySessionId } from '../../accounts/sessionQueries.js';
import { notFound } from '../../errors.js';
import { chooseFormat } from './formats.js';
import { findLink, findLinkedTrack, insertLink } from './linkQueries.js';

export const TOKEN_PATTERN = '[0-9a-f]{32}';
// A speaker may report a URL wrapped in one of its own.
const TOKEN_IN_URL = new RegExp(
  `speaker-links(?:/|%2F)(${TOKEN_PATTERN})`,
  'i',
);

const idOfToken = token => hashSecret(token).toString('hex');

/** The id of the link in a URL that a speaker reports. For any other URL it is no link's id. */
export const linkIdIn = url => idOfToken(TOKEN_IN_URL.exec(url)?.[1] ?? '');

/** What the media area is asked for, to answer a link. */
export const streamOf = (
  { caller, trackId, format, changes, contentType },
  purpose,
) => ({
  caller,
  trackId,
  contentType,
  query: { format, purpose },
  chooseConversion(track, query) {
    // On a home network size is no matter, so a lossy track too may go as FLAC.
    const conversion =
      format === 'flac' ? { format } : conversionFor(track, query);
    return conversion && { ...conversion, ...changes };
  },
});

/** The links of one cast. Each is good for one track, as the listener who casts may hear it. */
export function createLinks({
  db,
  caller,
  castId,
  abilities,
  converts,
  serverUrl,
  prepareStream,
}) {
  return {
    /** Null for a track that the listener cannot play. */
    async make(
      trackId,
      { hasFailed, failsAtHighRates, normalization, albumLevel },
    ) {
      const track = await findLinkedTrack(db, caller, trackId);
      if (!track) {
        return null;
      }
      const steady = withSteadyAlbumGain(track, albumLevel);
      const chosen = chooseFormat(track, {
        mediaTypes: abilities.mediaTypes,
        lacksHighRates: abilities.lacksHighRates || failsAtHighRates,
        converts,
        hasFailed,
        // No limiter follows, so a peak that is not known yet is taken to be at full scale.
        gainDb: gainDb(
          { ...steady, trackPeakDb: track.trackPeakDb ?? 0 },
          normalization,
        ),
      });
      const token = randomBytes(16).toString('hex');
      const id = idOfToken(token);
      await insertLink(db, { id, castId, trackId, ...chosen });
      // A speaker may ask for its next track only as the last one ends, too late to begin converting.
      prepareStream(streamOf({ caller, trackId, ...chosen }, 'ahead'));

      const folder = `${serverUrl}/api/speaker-links/${token}`;
      return {
        id,
        track,
        ...chosen,
        albumLevel: pick(steady, ['albumId', 'albumGain', 'isGuess']),
        // Some speakers go by the extension alone.
        url: `${folder}/track.${chosen.extension}`,
        coverUrl: track.artworkId && `${folder}/cover.jpg`,
      };
    },

    isOwn: async id => (await findLink(db, id))?.castId === castId,
  };
}

/** What a token leads to, with the `caller` in whose name it is fetched. */
export async function followLink(db, token) {
  const link = await findLink(db, idOfToken(token));
  const caller = link && (await findCallerBySessionId(db, link.sessionId));
  if (!caller) {
    throw notFound('Link');
  }
  return { ...link, caller };
}
