import sumBy from 'lodash/sumBy.js';
import { roughLength } from '../../i18n/durations.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { firstYear } from '../../library/releases.js';

/** "9 tracks · 38 min" */
export const describeTracks = (t, tracks) =>
  joinFacts(
    t('library:count.tracks', { count: tracks.length }),
    roughLength(t, sumBy(tracks, 'durationMs')),
  );

/** "Mono · 2013 reissue · Lantern · LN 1355" */
export const describeRelease = (
  t,
  { edition, year, originalYear, labels, catalogNumbers },
) =>
  joinFacts(
    edition,
    originalYear && year > originalYear && t('library:reissue', { year }),
    labels?.join(', '),
    catalogNumbers?.join(', '),
  );

/** The words and picture that stand for a `{ track }`, an `{ album }` or an `{ artist }`. */
export function describeSubject(t, { track, album, artist }) {
  if (artist) {
    const caption = t('library:count.tracks', { count: artist.trackCount });
    const { name, artworkUrl } = artist;
    return { title: name, caption, cover: { name, artworkUrl, round: true } };
  }
  const { title, artistName, artworkUrl } = track ?? album;
  return {
    title,
    caption: joinFacts(artistName, track ? track.albumTitle : firstYear(album)),
    cover: { name: track?.albumTitle ?? title, artworkUrl },
  };
}
