import path from 'node:path';
import { unescape } from 'node:querystring';
import {
  extensionOf,
  kindOfFile,
  withoutExtension,
} from '../../files/fileKinds.js';
import { spellingsOf } from '../../files/readableNames.js';
import { groupBy } from '../../groupBy.js';
import { nameKey } from '../names.js';
import { nameOf, parentOf } from '../storedPaths.js';

const loosely = file => nameKey(withoutExtension(file));

// A few accents are too little to tell a code page by, and some players write "?" for them.
const NOT_PLAIN = /[^ -~]|\?/g;
const plainPart = file =>
  withoutExtension(file).normalize('NFC').replace(NOT_PLAIN, '').toLowerCase();

function isMostlyPlain(file) {
  const letterCount = text => nameOf(text).match(/\p{L}|\?/gu)?.length ?? 0;
  return 2 * letterCount(plainPart(file)) > letterCount(loosely(file));
}

export const isStream = line => /^(https?|rtsp|mms):/i.test(line);

/** The paths that a line may mean: as written, then with its %20 escapes undone. */
export function pathsIn(line) {
  const written = line.replace(/^"(.*)"$/, '$1').replaceAll('\\', '/');
  const file = written.replace(/^file:\/*(localhost\/)?/i, '/');
  return isStream(file) || !['audio', 'cueSheet'].includes(kindOfFile(file))
    ? []
    : [...new Set([file, unescape(file)])];
}

function sharedEnding(one, other) {
  const limit = Math.min(one.length, other.length);
  let count = 0;
  while (count < limit && one.at(-1 - count) === other.at(-1 - count)) {
    count += 1;
  }
  return count;
}

// "Greatest Hits/01.mp3" could be anyone's, but "Greatest Hits/01 Voltage.mp3" could not.
function isConvincing(shared, wanted, steps) {
  const isTitled = /\p{L}/u.test(wanted.at(-1).replace('track', ''));
  return shared >= Math.min(wanted.length, steps.length, isTitled ? 2 : 3);
}

/** The entries whose paths end most like one from another computer. */
function endingLike(wantedKey, namesakes) {
  const wanted = wantedKey
    .split('/')
    .filter(step => !/^(\.{0,2}|[a-z]:)$/.test(step));
  const byLength = groupBy(namesakes, ({ steps }) => {
    const shared = sharedEnding(wanted, steps);
    return isConvincing(shared, wanted, steps) ? shared : 0;
  });
  const longest = Math.max(0, ...byLength.keys());
  const best = longest > 0 ? byLength.get(longest) : [];
  const whole = best.filter(({ steps }) => steps.length === longest);
  return whole.length > 0 ? whole : best;
}

/** Finds tracks by their paths, present or former, as `keyOf` spells them. */
function createPathIndex(tracks, keyOf) {
  const entries = tracks.flatMap(({ id, available, ...track }) =>
    [track.path, ...track.formerPaths].flatMap((file, age) => {
      const rank = (available ? 0 : 2) + Math.min(age, 1);
      return spellingsOf(file)
        .map(keyOf)
        .map(key => ({ id, file, key, steps: key.split('/'), rank }));
    }),
  );
  const byName = groupBy(entries, ({ key }) => nameOf(key));
  const byKey = groupBy(entries, ({ key }) => key);

  return (playlistPath, file) => {
    const beside = folder => byKey.get(keyOf(path.posix.join(folder, file)));
    const found =
      spellingsOf(parentOf(playlistPath)).map(beside).find(Boolean) ??
      endingLike(keyOf(file), byName.get(nameOf(keyOf(file))) ?? []);
    const isExact = entry => extensionOf(entry.file) === extensionOf(file);
    const [best] = found.toSorted(
      (one, other) => one.rank - other.rank || isExact(other) - isExact(one),
    );
    const isOneFile = found.every(
      entry =>
        entry.id === best.id || loosely(entry.file) === loosely(best.file),
    );
    return isOneFile ? best?.id : undefined;
  };
}

const fileNamesOf = file => [loosely, plainPart].map(key => key(nameOf(file)));

/** Returns a test of whether any of these lines could name a track. A matcher needs no other tracks. */
export function couldBeNamedBy(lines) {
  const names = new Set(lines.flatMap(pathsIn).flatMap(fileNamesOf));
  return track =>
    [track.path, track.cuePath, ...track.formerPaths]
      .filter(Boolean)
      .flatMap(spellingsOf)
      .flatMap(fileNamesOf)
      .some(name => names.has(name));
}

/**
 * Returns a function from a playlist's path and one of its lines to a track id.
 * Lines are only ever compared with the folder's tracks, never opened.
 */
export function createLineMatcher(tracks) {
  const findByName = createPathIndex(tracks, loosely);
  let findByPlainPart;

  function match(playlistPath, file) {
    const id = findByName(playlistPath, file);
    if (id || !isMostlyPlain(file)) {
      return id;
    }
    findByPlainPart ??= createPathIndex(
      tracks.filter(track => track.path.search(NOT_PLAIN) >= 0),
      plainPart,
    );
    return findByPlainPart(playlistPath, file);
  }

  return (playlistPath, line) =>
    pathsIn(line)
      .map(file => match(playlistPath, file))
      .find(Boolean);
}
