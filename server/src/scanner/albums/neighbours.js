import { VARIOUS_ARTISTS } from '../../../../protocol/library.js';
import { creditOf } from './credits.js';

// ID3v1 keeps 30 characters, of which the last may be a space.
const CUT_TITLE_MIN_CHARS = 29;

/** Completes the album titles that an old tag cut short, from the other tracks of their folder. */
export const withWholeAlbumTitles = tracks =>
  tracks.map(track => {
    const { album, mayBeCut } = track.file.reading.tags;
    const whole =
      mayBeCut &&
      album?.length >= CUT_TITLE_MIN_CHARS &&
      tracks.find(
        ({ file }) =>
          !file.reading.tags.mayBeCut &&
          file.reading.tags.album?.startsWith(album),
      );
    return whole
      ? { ...track, albumTitle: whole.albumTitle, namedDisc: whole.namedDisc }
      : track;
  });

function splitTitle({ title, artist, folderNames, file }) {
  const mark = title === file.reading.tags.title ? ' / ' : ' - ';
  const [name, ...rest] = title.split(mark);
  const isOnSampler =
    rest.length > 0 &&
    (artist ?? creditOf([folderNames.artist ?? ''])).text === VARIOUS_ARTISTS;
  return isOnSampler && { artist: creditOf([name]), title: rest.join(mark) };
}

/** CD databases title a sampler's tracks "Artist / Title", and its files are named "Artist - Title". */
export const withArtistsFromTitles = tracks =>
  tracks.length > 1 && tracks.every(splitTitle)
    ? tracks.map(track => ({ ...track, ...splitTitle(track) }))
    : tracks;
