import { searchTerms } from '../../../../protocol/textKeys.js';
import { creditOf } from '../albums/credits.js';
import { withoutExtension } from '../../files/fileKinds.js';
import { groupBy } from '../../groupBy.js';
import { nameKey } from '../names.js';
import { nameOf } from '../storedPaths.js';

/** Two rips of one recording differ by their gaps and padding. */
export const SAME_RECORDING_MS = 4000;
const SAME_SOUND_MS = 150;

const bareTitle = title =>
  searchTerms(title.replace(/ [([-][^([]*remaster.*/, ''))
    .flatMap(({ words }) => words)
    .join('');

/**
 * What a file must share with a known track to be it, strongest evidence first.
 * Its own music folder goes first: a track that leaves takes its members' likes along.
 */
const CERTAIN = [
  { key: ({ path, sound }) => `${path}\n${sound}`, anyLength: true },
  { key: ({ sound, song }) => `${sound}\n${song}`, onlyIfGone: true },
];
const LIKELY = [
  { key: ({ sound, song }) => `${sound}\n${song}` },
  { key: ({ sound, title }) => `${sound}\n${title}` },
  { key: ({ sound, path }) => `${sound}\n${nameOf(path)}` },
  { key: ({ sound }) => sound },
  { key: ({ stem, title }) => `${stem}\n${title}`, anyLength: true },
  { key: ({ song }) => song },
  { key: ({ title, artist, album }) => `${title}\n${artist}\n${album}` },
  { key: ({ sound, song }) => `${sound}\n${song}`, anyFolder: true },
  { key: ({ sound }) => sound, anyFolder: true },
  { key: ({ stem }) => stem },
  // A file that was still being copied may not have had its tags yet.
  { key: ({ path }) => path, anyLength: true, onlyIfUntagged: true },
  {
    key: ({ title, artist, number }) =>
      `${bareTitle(title)}\n${artist}\n${number}`,
  },
  { key: ({ song }) => song, anyFolder: true, onlyIfJustLost: true },
];

const fingerprintIn = audioKey => audioKey.split('-')[0];

// The demo folder's tracks and everyone else's are never taken for each other.
const keyOf = (rule, clues) =>
  `${rule.anyFolder ? clues.isDemo : clues.folderId}\n${rule.key(clues)}`;

function cluesOf({ folderId, isDemo, path, fingerprint, number, ...names }) {
  const title = nameKey(names.title);
  const artist = creditOf([names.artistName]).key;
  const album = nameKey(names.albumTitle);
  return {
    folderId,
    isDemo,
    path,
    stem: withoutExtension(path),
    sound: fingerprint,
    song: `${title}\n${artist}\n${album}\n${number}`,
    title,
    artist,
    album,
    number,
  };
}

const cluesOfFile = track =>
  cluesOf({
    folderId: track.directory.folder.id,
    isDemo: track.directory.folder.kind === 'demo',
    path: track.path,
    fingerprint: track.file.reading.fingerprint,
    number: track.number ?? null,
    title: track.title,
    artistName: track.artist.text,
    albumTitle: track.albumTitle,
  });

const lengthsDifferMs = (known, track) =>
  Math.abs(known.durationMs - track.file.reading.durationMs);

const passes = (rule, known, track) =>
  (rule.anyLength || lengthsDifferMs(known, track) <= SAME_RECORDING_MS) &&
  (!rule.onlyIfGone || known.isGone) &&
  (!rule.onlyIfJustLost || known.available) &&
  (!rule.onlyIfUntagged || known.namedByPath);

/**
 * Recognises files as tracks that are gone or whose directories changed, and
 * sets `track.known`. Each known track is given out once.
 */
export function createRecogniser(knownTracks) {
  const candidates = knownTracks.map(known => ({
    known,
    clues: cluesOf({ ...known, fingerprint: fingerprintIn(known.audioKey) }),
    taken: false,
  }));
  let freeCount = candidates.length;
  const indexes = new Map();

  function find(rule, track, clues) {
    if (!indexes.has(rule)) {
      const free = candidates.filter(({ taken }) => !taken).reverse();
      indexes.set(
        rule,
        groupBy(free, candidate => keyOf(rule, candidate.clues)),
      );
    }
    const alike = indexes.get(rule).get(keyOf(rule, clues)) ?? [];
    while (alike.at(-1)?.taken) {
      alike.pop();
    }
    return alike.findLast(
      ({ known, taken }) => !taken && passes(rule, known, track),
    );
  }

  const strangers = tracks =>
    (freeCount > 0 ? tracks : [])
      .filter(({ known }) => !known)
      .map(track => [track, cluesOfFile(track)]);

  const recognise = rules => tracks => {
    const waiting = strangers(tracks);
    for (const rule of rules) {
      for (const [track, clues] of waiting) {
        const match = !track.known && find(rule, track, clues);
        if (match) {
          match.taken = true;
          track.known = match.known;
          freeCount -= 1;
        }
      }
    }
  };

  return {
    recogniseCertain: recognise(CERTAIN),
    /** Only for when every file has had its chance of a certain match. */
    recogniseLikely: recognise(LIKELY),
    hasLikely: tracks =>
      strangers(tracks).some(([track, clues]) =>
        LIKELY.some(rule => find(rule, track, clues)),
      ),
  };
}

/** Stays as it was while the sound does, so that nothing is analysed or converted twice. */
export function audioKeyOf(track) {
  const { known, file } = track;
  const { fingerprint, durationMs } = file.reading;
  const soundsTheSame =
    known &&
    fingerprintIn(known.audioKey) === fingerprint &&
    lengthsDifferMs(known, track) <= SAME_SOUND_MS;
  return soundsTheSame ? known.audioKey : `${fingerprint}-${durationMs}`;
}
