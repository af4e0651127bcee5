import { tidyGenres } from './genres.js';
import { lyricsInTags } from './lyricsInTags.js';
import { isPlaceholder } from './placeholders.js';
import { knownTags } from './tagFields.js';
import {
  cleanText,
  lufsFromR128,
  lufsFromReplayGain,
  parseBpm,
  parseCount,
  parsePlace,
  parseYear,
} from './tagValues.js';

function createLookup(tags) {
  const byField = {};
  for (const { field, rank, value = '' } of tags) {
    // A zero byte ends a value. Another may follow, or what an earlier one left.
    for (const piece of typeof value === 'object'
      ? []
      : `${value}`.split('\0')) {
      const text = cleanText(piece);
      if (text !== '' && !isPlaceholder(text)) {
        (byField[field] ??= []).push({ rank, text });
      }
    }
  }
  return {
    /** The values of the most trusted tag. */
    all: field =>
      (byField[field] ?? [])
        .filter(({ rank }, _, [best]) => rank === best.rank)
        .map(({ text }) => text),
    /** The most trusted value that `parse` makes sense of. */
    first(field, parse = text => text) {
      for (const { text } of byField[field] ?? []) {
        const parsed = parse(text);
        if (parsed !== undefined) {
          return parsed;
        }
      }
    },
  };
}

// Before ID3v2.4, a slash parts the list of artists, unless the credit has it too.
function splitAtSlashes(list, credit) {
  const names = [];
  for (const piece of list.split('/')) {
    const isJoined =
      names.length > 0 && credit.includes(`${names.at(-1)}/${piece}`);
    names.push(isJoined ? `${names.pop()}/${piece}` : piece.trim());
  }
  return names.filter(Boolean);
}

const isSlashedList = ({ field, type }) =>
  field === 'artists' && /^ID3v2.[23]/.test(type);

const unlessEmpty = list => (list.length > 0 ? [...new Set(list)] : undefined);

/** What the library keeps of a file's tags. Whatever is missing or senseless is undefined. */
export function tidyTags(native) {
  const tags = knownTags(native);
  const { all, first } = createLookup(tags);
  const place = first('number', parsePlace);
  const artists = tags.some(isSlashedList)
    ? all('artists').flatMap(list => splitAtSlashes(list, all('artist').join()))
    : all('artists');
  return {
    title: first('title'),
    artist: unlessEmpty(all('artist')),
    artists: unlessEmpty(artists),
    album: first('album'),
    albumArtist: unlessEmpty(all('albumArtist')),
    compilation: /^(1|true|yes)$/i.test(first('compilation')) || undefined,
    disc: first('disc', parseCount) ?? place?.disc,
    side: place?.side,
    letter: place?.letter,
    number:
      place?.number ??
      first('numberFromZero', text => parseCount(`${Number(text) + 1}`)),
    year: first('date', parseYear),
    genres: tidyGenres(all('genre')),
    bpm: first('bpm', parseBpm),
    trackLufs:
      first('trackR128', lufsFromR128) ??
      first('trackGain', lufsFromReplayGain),
    albumLufs:
      first('albumR128', lufsFromR128) ??
      first('albumGain', lufsFromReplayGain),
    mayBeCut: tags[0]?.type === 'ID3v1' || undefined,
    hasLyrics: lyricsInTags(tags).length > 0 || undefined,
  };
}
