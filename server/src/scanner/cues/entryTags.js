import omit from 'lodash/omit.js';
import { nameKey } from '../names.js';

/** What a file's tags say of one recording, and so of none of its entries. */
const OF_WHOLE_FILE = `
  title titleSort number side letter recordingMbid releaseTrackMbid movement
  movementNumber bpm trackLufs hasLyrics rating playCount mayBeCut cueLines`.match(
  /\S+/g,
);

/** Tags that hold only for as long as the name that they describe does. */
const DETAILS = {
  artist: ['artists', 'artistSort', 'artistMbids'],
  albumArtist: ['albumArtists', 'albumArtistSort', 'albumArtistMbids'],
  album: ['albumSort'],
  composers: ['composerSorts'],
};

function overlay(under, { genres, ...over }) {
  const outdated = Object.keys(DETAILS)
    .filter(
      name =>
        over[name] && nameKey(`${over[name]}`) !== nameKey(`${under[name]}`),
    )
    .flatMap(name => DETAILS[name]);
  return {
    ...omit(under, outdated),
    ...over,
    genres: genres?.length > 0 ? genres : under.genres,
    // Sheets seldom have more than the year.
    date: under.date?.startsWith(over.date ?? '') ? under.date : over.date,
    codePageClues: undefined,
  };
}

/** An entry's own tags, then its sheet's, then those of the file. */
export const entryTags = (entry, sheet, { tags }) =>
  [
    { album: tags.title, ...omit(tags, OF_WHOLE_FILE) },
    sheet.tags.albumArtist ? { artist: sheet.tags.albumArtist } : {},
    omit(sheet.tags, OF_WHOLE_FILE),
    entry.tags,
  ].reduce(overlay);
