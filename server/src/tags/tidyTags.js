import { codePageClues } from './codePages.js';
import { parseDate, yearOf } from './dates.js';
import { tidyGenres } from './genres.js';
import { lyricsInTags } from './lyricsInTags.js';
import { ratingAndPlays } from './ratings.js';
import { knownTags } from './tagFields.js';
import { createTagLookup } from './tagLookup.js';
import {
  lufsFromR128,
  lufsFromReplayGain,
  mbidsIn,
  parseBpm,
  parseCount,
  parseMbid,
  parsePerformer,
  parsePlace,
} from './tagValues.js';

const VALUES_PER_TAG = 40;

const distinct = list =>
  list?.length > 0 ? [...new Set(list)].slice(0, VALUES_PER_TAG) : undefined;

function artistFields({ all, list, first }) {
  const [artist, albumArtist] = [all('artist'), all('albumArtist')];
  return {
    artist: distinct(artist),
    artists: distinct(list('artists', artist?.join())),
    artistSort: distinct(all('artistSort')),
    artistMbids: distinct(all('artistMbids')?.flatMap(mbidsIn)),
    albumArtist: distinct(albumArtist),
    albumArtists: distinct(list('albumArtists', albumArtist?.join())),
    albumArtistSort: distinct(all('albumArtistSort')),
    albumArtistMbids: distinct(all('albumArtistMbids')?.flatMap(mbidsIn)),
    compilation: /^(1|true|yes)$/i.test(first('compilation')) || undefined,
  };
}

function placeFields({ first }) {
  const place = first('number', parsePlace);
  return {
    disc: first('disc', parseCount) ?? place?.disc,
    discSubtitle: first('discSubtitle'),
    side: place?.side,
    letter: place?.letter,
    number:
      place?.number ??
      first('numberFromZero', text => parseCount(`${Number(text) + 1}`)),
  };
}

// Some taggers write the year alone, and the whole date under another name.
function fullestDate(first, field) {
  const date = first(field, parseDate);
  const fuller = text => {
    const other = parseDate(text);
    return other?.startsWith(`${date}-`) ? other : undefined;
  };
  return date && (first(field, fuller) ?? date);
}

function dateFields({ first }) {
  const originalDate = fullestDate(first, 'originalDate');
  const tagged = fullestDate(first, 'date') ?? originalDate;
  // ID3v2.3 keeps the rest of a date in a frame of its own, as DDMM.
  const completed =
    tagged?.length === 4 &&
    first('dayAndMonth', text =>
      parseDate(`${tagged}-${text.slice(2, 4)}-${text.slice(0, 2)}`),
    );
  return { year: yearOf(tagged), date: completed || tagged, originalDate };
}

function releaseFields({ all, list, first }) {
  const labels = distinct(list('labels'));
  return {
    album: first('album'),
    albumSort: first('albumSort'),
    releaseTypes: distinct(
      all('releaseTypes')
        ?.join()
        .toLowerCase()
        .match(/\p{L}+([ -]\p{L}+)*/gu),
    ),
    edition: first('edition'),
    labels,
    // One label's number may well have a slash in it.
    catalogNumbers: distinct(
      (labels?.length > 1 ? list : all)('catalogNumbers'),
    ),
    albumMbid: first('albumMbid', parseMbid),
    releaseGroupMbid: first('releaseGroupMbid', parseMbid),
  };
}

function workFields({ all, list, first }) {
  const movement = first('movement');
  const workMbid = first('workMbid', parseMbid);
  return {
    composers: distinct(list('composers', first('artist'))),
    composerSorts: distinct(list('composerSorts', first('artist'))),
    conductors: distinct(list('conductors')),
    performers: distinct(all('performers'))?.map(parsePerformer),
    // iTunes keeps the work in the frame where others keep any grouping.
    work: first('work') ?? ((movement ?? workMbid) && first('grouping')),
    workMbid,
    movement,
    movementNumber: first('movementNumber', parseCount),
  };
}

const recordingFields = ({ all, list, first }) => ({
  title: first('title'),
  titleSort: first('titleSort'),
  genres: tidyGenres(all('genre') ?? []),
  moods: distinct(list('moods')),
  comment: first('comment'),
  recordingMbid: first('recordingMbid', parseMbid),
  releaseTrackMbid: first('releaseTrackMbid', parseMbid),
  bpm: first('bpm', parseBpm),
  trackLufs:
    first('trackR128', lufsFromR128) ?? first('trackGain', lufsFromReplayGain),
  albumLufs:
    first('albumR128', lufsFromR128) ?? first('albumGain', lufsFromReplayGain),
});

// Most files have few of the fields, and each one is copied between threads.
function mergeDefined(groups) {
  const merged = {};
  for (const group of groups) {
    for (const field in group) {
      if (group[field] !== undefined) {
        merged[field] = group[field];
      }
    }
  }
  return merged;
}

/** What the library keeps of a file's tags. Whatever is missing or senseless is left out. */
export function tidyTags(native, codePage) {
  const tags = knownTags(native);
  const lookup = createTagLookup(tags, codePage);
  const mayBeCut = tags[0]?.type === 'ID3v1' || undefined;
  const album = tags.find(({ field }) => field === 'album')?.value;
  return mergeDefined([
    recordingFields(lookup),
    artistFields(lookup),
    placeFields(lookup),
    dateFields(lookup),
    releaseFields(lookup),
    workFields(lookup),
    ratingAndPlays(tags, lookup),
    {
      mayBeCut,
      cueLines: lookup.all('cueSheet'),
      hasLyrics: lyricsInTags(tags).length > 0 || undefined,
      codePageClues: codePageClues(lookup.eightBitTexts, { album, mayBeCut }),
    },
  ]);
}
