import orderBy from 'lodash/orderBy.js';
import { withoutExtension } from '../../files/fileKinds.js';
import { groupBy } from '../../groupBy.js';
import { nameKey } from '../names.js';
import { slotOf } from './playOrder.js';

// Encoders pad a song by a few frames, and rippers differ over its gap.
const SAME_LENGTH_MS = 2500;

// People keep a disc's image beside the files that they split it into.
const formatOf = ({ file: { reading, excerpt } }) =>
  `${reading.container}/${reading.codec}/${Boolean(excerpt)}`;
const isSurround = ({ file }) => file.reading.channels > 2;
const titleTagOf = ({ file }) => nameKey(file.reading.tags.title ?? '');

const haveOneFormat = tracks =>
  tracks.every(track => formatOf(track) === formatOf(tracks[0]));

// One of the two may have no tags, or an old tag that cut its title short.
const mayShareTitle = (one, other) =>
  nameKey(one.title) === nameKey(other.title) ||
  [
    [one, other],
    [other, one],
  ].some(
    ([short, long]) =>
      withoutExtension(short.path) === withoutExtension(long.path) &&
      (short.file.reading.tags.mayBeCut || !titleTagOf(short)) &&
      titleTagOf(long).startsWith(titleTagOf(short)),
  );

/** Whether two tracks that claim one place on an album are one recording in two formats. */
export const areCopies = (one, other) =>
  formatOf(one) !== formatOf(other) &&
  isSurround(one) === isSurround(other) &&
  Math.abs(one.file.reading.durationMs - other.file.reading.durationMs) <=
    SAME_LENGTH_MS &&
  mayShareTitle(one, other);

/** Joins those `songs`, each a list of copies, that have one key and are copies of each other. */
function joinCopies(songs, keyOf) {
  const joined = new Set();
  for (const alike of groupBy(songs, ([track]) => keyOf(track)).values()) {
    for (const [at, song] of alike.entries()) {
      const earlier = alike
        .slice(0, at)
        .find(
          copies =>
            !joined.has(copies) &&
            copies.every(copy => song.every(track => areCopies(copy, track))),
        );
      if (earlier) {
        earlier.push(...song);
        joined.add(song);
      }
    }
  }
  return songs.filter(song => !joined.has(song));
}

const eachAlone = tracks => tracks.map(track => [track]);

const songKey = track =>
  [
    track.home,
    nameKey(track.albumTitle ?? ''),
    track.artist?.key,
    track.namedDisc,
    slotOf(track),
    nameKey(track.title),
  ].join('\n');

/** A directory's songs, each as its best tagged track, with the others as its `copies`. */
export function withoutCopies(tracks) {
  if (haveOneFormat(tracks)) {
    return tracks;
  }
  const stemKey = ({ path }) => withoutExtension(path);
  return [songKey, stemKey].reduce(joinCopies, eachAlone(tracks)).map(song => {
    const [named, ...copies] = orderBy(
      song,
      track => -titleTagOf(track).length,
    );
    return { ...named, copies };
  });
}

function withTagsOf({ reading: { tags } }, file) {
  const { hasLyrics, title } = file.reading.tags;
  const reading = { ...file.reading, tags: { ...tags, hasLyrics } };
  return title ? file : { ...file, reading };
}

/** Undoes `withoutCopies`, with each copy now named and placed as its song is. */
export const withCopies = tracks =>
  tracks.flatMap(track => [
    track,
    ...(track.copies ?? []).map(({ file, path, readablePath, lyricsPath }) => ({
      ...track,
      file: withTagsOf(track.file, file),
      path,
      readablePath,
      lyricsPath,
    })),
  ]);

// Of equally fine formats, FLAC is the one that every device plays as it is.
const QUALITIES = [
  ({ lossless }) => lossless,
  ({ bitDepth, sampleRate }) => (bitDepth > 8 ? bitDepth * sampleRate : 0),
  ({ codec }) => codec === 'flac',
  (_, { excerpt }) => !excerpt,
  ({ bitRateKbps }) => bitRateKbps ?? 0,
].map(
  quality =>
    ({ file }) =>
      -quality(file.reading, file),
);

/** One track for each song of an album: its best copy, with the others as its `spares`. */
export const bestCopies = tracks =>
  haveOneFormat(tracks)
    ? tracks
    : joinCopies(eachAlone(tracks), slotOf).map(song => {
        const [best, ...spares] = orderBy(song, [...QUALITIES, 'path']);
        const { lyricsPath } =
          [best, ...spares].find(copy => copy.lyricsPath) ?? {};
        const { title, artist } = best;
        return {
          ...best,
          lyricsPath,
          spares: spares.map(spare => ({
            ...spare,
            title,
            artist,
            isSpare: true,
          })),
        };
      });

export const withSpares = track => [track, ...(track.spares ?? [])];
