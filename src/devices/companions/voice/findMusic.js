import memoize from 'lodash/memoize.js';
import { SEARCH_MAX_CHARS } from '../../../../protocol/browsing.js';
import { PAGE_SIZE } from '../../../../protocol/server.js';
import { isUnreachable } from '../../../api/ApiError.js';
import { plainWords, readWords } from './readWords.js';
import { DECADES, UNHEARD } from './vocabulary.js';

// Which kind wins among names that were said in full, and among those said in part.
const WHOLE_NAME_ORDER = [
  'savedWave',
  'playlist',
  'artist',
  'genre',
  'album',
  'track',
];
const PART_NAME_ORDER = ['artist', 'savedWave', 'playlist', 'album', 'track'];

/** Nobody says "(2011 Remaster)". */
const EDITION = /\s+(?:[([].*|- .*)$/;

/** Dictation writes "70s" for what was typed as "seventies" or "1970s". */
function asDecade(word) {
  const [, digit] = /^(?:19)?([2-9])0s$/.exec(word) ?? [];
  return DECADES[digit - 2] ?? word;
}

function heardWords(name) {
  const words = plainWords(name);
  const heard = words.filter(word => !UNHEARD.includes(word));
  return heard.length > 0 ? heard : words;
}

const soundOf = name => heardWords(name).map(asDecade).join('');
const nameOf = item => item.title ?? item.name;
const holds = (name, said) =>
  heardWords(said).every(word => plainWords(name).includes(word));

const isNamed = (item, { name, artist }) =>
  [nameOf(item), nameOf(item).replace(EDITION, '')]
    .map(soundOf)
    .includes(soundOf(name)) &&
  (!artist || soundOf(item.artistName ?? '').includes(soundOf(artist)));

/** The listener's own lists and waves that a reading names, in full or in part. */
const ownNamed = (own, reading) =>
  own.filter(
    each =>
      isNamed(each, reading) ||
      (!reading.artist && holds(each.name, reading.name)),
  );

/** For each reading, what the library has of each kind, best first. */
async function searchAll({ library, playlists, wave }, readings) {
  const source = library.source.get();
  const search = memoize(q => source.search({ q, limit: PAGE_SIZE.default }));
  const [savedWaves, ownLists, genres, ...results] = await Promise.all([
    source.name === 'server' ? wave.saved.latest() : wave.saved.list.get(),
    playlists.sources[source.name].list(),
    source.page('genres', { sort: 'size', limit: PAGE_SIZE.max }),
    ...readings.map(({ name, artist = '' }) =>
      search(
        heardWords(`${name} ${artist}`).join(' ').slice(0, SEARCH_MAX_CHARS),
      ),
    ),
  ]);
  return readings.map((reading, index) => ({
    reading,
    found: {
      artist: results[index].artists,
      album: results[index].albums,
      track: results[index].tracks,
      genre: genres.items,
      playlist: ownNamed(ownLists, reading),
      savedWave: ownNamed(savedWaves, reading),
    },
  }));
}

const firstMatch = (searches, kinds, matches) =>
  searches
    .flatMap(({ reading, found }) =>
      kinds
        .filter(kind => (reading.kind ?? kind) === kind)
        .map(kind => ({
          kind,
          item: found[kind].find(item => matches(item, reading)),
        })),
    )
    .find(({ item }) => item);

/** "My workout wave" is the one saved under that name, if there is one. */
const savedWaveIn = ({ wave }, readings) =>
  firstMatch(
    readings.map(reading => ({
      reading,
      found: { savedWave: wave.saved.list.get() },
    })),
    ['savedWave'],
    isNamed,
  );

const notFound = ({ library }, words) => ({
  failure: {
    text: `companions:${library.source.get().name === 'server' ? 'notFound' : 'notDownloaded'}`,
    values: { words },
  },
});

/**
 * The `{ kind, item, shuffle }` that spoken words ask for, or `{ failure }`.
 * It looks on the server or, while that is out of reach, among the downloads.
 */
export async function findMusic(listener, words) {
  if (words.length > SEARCH_MAX_CHARS) {
    return { failure: { text: 'companions:tooLong' } };
  }
  const { described, readings, shuffle } = readWords(words);
  if (described.isCertain) {
    return savedWaveIn(listener, readings) ?? described;
  }
  const searches = await searchAll(listener, readings).catch(error =>
    isUnreachable(error)
      ? searchAll(listener, readings)
      : Promise.reject(error),
  );
  const match =
    firstMatch(searches, WHOLE_NAME_ORDER, isNamed) ||
    described ||
    firstMatch(searches, PART_NAME_ORDER, (item, { isLiteral }) => !isLiteral);
  return match ? { ...match, shuffle } : notFound(listener, words);
}
