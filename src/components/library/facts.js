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

/** The words and picture that stand for a subject: see library/library.js. */
export function describeSubject(
  t,
  { track, album, artist, playlist, several },
) {
  if (several) {
    const { kind, count, durationMs } = several;
    return {
      title: t(`library:count.${kind}`, { count }),
      caption: durationMs && roughLength(t, durationMs),
    };
  }
  if (playlist) {
    const { name, trackCount: count, artworkUrls } = playlist;
    const caption = t('library:count.tracks', { count });
    return {
      title: name,
      caption,
      cover: { name, artworkUrl: artworkUrls[0] },
    };
  }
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
