import escapeRegExp from 'lodash/escapeRegExp.js';
import { VARIOUS_ARTISTS } from '../../../../protocol/library.js';
import { nameKey } from '../names.js';

const ARTISTS_PER_CREDIT = 20;
const CREDIT_MAX_CHARS = 500;
// "Ft." is a fort after an article or a linking word, and feet after a round number.
const FORT_OR_FEET = String.raw`(?<=(?:^| )(?:the|of|at|and|with|[&+]|\d+0)|,) ft\.`;
// Chinese, Japanese and Korean list names with these marks, and hardly spell one with them.
const EAST_ASIAN_NAME = String.raw`[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]{2}`;
// Japanese duos are named with an ampersand, and in kana.
const NAME_WITHOUT_KANA = String.raw`[\u3400-\u9fff\uac00-\ud7af]{2}`;
const between = (name, marks) => `(?<=${name}) ?[${marks}] ?(?=${name})`;
const LISTING_MARK = `[、､，／](?=.)|${between(EAST_ASIAN_NAME, ',/')}|${between(NAME_WITHOUT_KANA, '&＆')}`;
// Elsewhere slashes, commas and ampersands are parts of too many real names to split at.
const SEPARATOR = new RegExp(
  String.raw`[;；؛] ?|${LISTING_MARK}|\\\\|(?!${FORT_OR_FEET}) [([]?(?:feat\.|ft\.|featuring )| [([](?:feat|ft) `,
  'i',
);
// With a capital and no full stop, the word may well be part of a name.
const BARE_FEATURING = / (?:feat|ft) /;
// These part a credit only into as many names as it has MusicBrainz ids, or into its album's artists.
const JOINERS = [
  /, | ?\/ ?/,
  / (?:with|meets|vs\.?|[x×+]) /i,
  /,? (?:[&+x×]|and|with|meets|vs\.?|und|et|y|e|и) |, | ?[/＆×・] ?/i,
];
// MusicBrainz's "Various Artists" and "[unknown]" stand for anyone.
const NOBODY = [
  '89ad4ac3-39f7-470e-963a-56509c546377',
  '125ec42a-7229-4250-afc5-e057484327fe',
];

function splitCredit(credit) {
  const names = credit
    .split(SEPARATOR)
    .flatMap(name => name.split(BARE_FEATURING));
  return names.length === 1
    ? names
    : names.map(name => name.replace(/^([^([]*)[)\]]$/, '$1').trim());
}

function splitIntoKnown(name, known) {
  const parted = known.length > 1 && name.split(JOINERS.at(-1));
  return parted && parted.every(part => known.includes(part)) ? parted : name;
}

function namesIn(values, { listed, mbids, known }) {
  if (listed && listed.length === mbids.length) {
    return listed;
  }
  const names = (listed ?? values)
    .flatMap(splitCredit)
    .flatMap(name => splitIntoKnown(name, known))
    .filter(Boolean);
  const oneForEachId =
    names.length < mbids.length &&
    JOINERS.map(joiner =>
      names.flatMap(name => name.split(joiner)).filter(Boolean),
    ).find(parted => parted.length === mbids.length);
  return oneForEachId || names;
}

// "Ash, Ada & Elm, Eli" is joined by the same words as "Ada Ash & Eli Elm".
function sortTagsOf(names, text, sorts) {
  if (sorts.length === 0 || sorts.length === names.length) {
    return sorts;
  }
  const anyOf = texts => new RegExp(texts.map(escapeRegExp).join('|'));
  const joiners = text.split(anyOf(names)).filter(Boolean);
  const parted = sorts[0].split(anyOf(joiners));
  return joiners.length > 0 && parted.length === names.length ? parted : [];
}

/**
 * The `text` to show for an artist tag's values, its `sortTag`, its `artists` as
 * `{ name, mbid, sortTag }`, and the `key` of the first. `listed` names them one by one,
 * and `known` names artists who may be among them.
 */
export function creditOf(
  values,
  { listed, known = [], mbids = [], sorts = [] } = {},
) {
  const text = values.join(', ').slice(0, CREDIT_MAX_CHARS).toWellFormed();
  if (/^(various( artists?)?|v[./]?a\.?)$/i.test(text)) {
    return wholeCredit(VARIOUS_ARTISTS);
  }
  const names = namesIn(values, { listed, mbids, known });
  if (names.length === 0) {
    return wholeCredit(text);
  }
  const ids = names.length === mbids.length ? mbids : [];
  const sortTags = sortTagsOf(names, text, sorts);
  const artists = names.slice(0, ARTISTS_PER_CREDIT).map((name, at) => ({
    name,
    mbid: NOBODY.includes(ids[at]) ? undefined : ids[at],
    sortTag: sortTags[at],
  }));
  return { text, sortTag: sorts[0], artists, key: nameKey(names[0]) };
}

export const soloCredit = artist => ({
  text: artist.name,
  sortTag: artist.sortTag,
  artists: [artist],
  key: nameKey(artist.name),
});

export const wholeCredit = name => soloCredit({ name });

export function trackCreditIn(tags) {
  const values = tags.artist ?? tags.artists;
  // What the tags say of the album's credit holds for the same words on a track.
  const album = `${values}` === `${tags.albumArtist}` ? tags : {};
  return (
    values &&
    creditOf(values, {
      listed: tags.artists ?? album.albumArtists,
      known: tags.albumArtists ?? tags.albumArtist,
      mbids: tags.artistMbids ?? album.albumArtistMbids,
      sorts: tags.artistSort,
    })
  );
}

// Picard lists only a track's artists by name. The album's are among them, by id or by the same credit.
function listedAmongTrackArtists(tags) {
  const { artists, artistMbids, albumArtistMbids } = tags;
  if (albumArtistMbids && artists?.length === artistMbids?.length) {
    const names = albumArtistMbids.map(
      id => artists?.[artistMbids.indexOf(id)],
    );
    return names.length > 1 && names.every(Boolean) ? names : undefined;
  }
  return `${tags.albumArtist}` === `${tags.artist}` ? artists : undefined;
}

export function albumCreditIn(tags) {
  const values = tags.albumArtist ?? tags.albumArtists;
  if (!values) {
    return undefined;
  }
  const credit = creditOf(values, {
    listed: tags.albumArtists ?? listedAmongTrackArtists(tags),
    mbids: tags.albumArtistMbids,
    sorts: tags.albumArtistSort,
  });
  // Tracks with one credit are on one album, whichever of them list its artists.
  return credit.artists[0].name === credit.text
    ? credit
    : { ...credit, key: creditOf(values).key };
}
