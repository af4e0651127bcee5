import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { codecName } from '../../i18n/codecName.js';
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

/** "1959 · Mono", which tells an artist's releases apart. */
export const describeEdition = album =>
  joinFacts(firstYear(album), album.edition);

/** "FLAC 24/96" or "MP3 320", with a figure only where every track has it. */
export function describeFormat(t, tracks) {
  const valuesOf = field => uniq(tracks.map(track => track[field]));
  const shared = field => valuesOf(field).length === 1 && tracks[0][field];
  const codec = joinFacts(...valuesOf('codec').map(codecName));
  if (!shared('codec')) {
    return codec;
  }
  if (!tracks[0].lossless) {
    const kbps = shared('bitRate');
    return kbps ? t('library:format.lossy', { codec, kbps }) : codec;
  }
  const bitDepth = shared('bitDepth');
  const kilohertz = shared('sampleRate') / 1000;
  // DSD has one bit.
  return bitDepth > 1 && kilohertz
    ? t('library:format.lossless', { codec, bitDepth, kilohertz })
    : codec;
}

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
