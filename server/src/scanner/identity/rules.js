import { DAY_MS } from '../../../../protocol/calendar.js';
import { searchTerms, sortKey } from '../../../../protocol/textKeys.js';
import { withoutExtension } from '../../files/fileKinds.js';
import { creditOf } from '../albums/credits.js';
import { fileFingerprint } from '../cues/excerpts.js';
import { nameOf } from '../storedPaths.js';

// A file is a known track when they have the `same` clues and `when(known, file)`
// holds, which is a like length unless a rule says otherwise. Earlier rules win.

// Two rips of one recording differ by their gaps and padding.
const SAME_RECORDING_MS = 4000;

const folder = track => track.folderId;
// The demo folder's tracks and everyone else's are never taken for each other.
const anyFolder = track => track.isDemo;
const sound = track => track.fingerprint;
const wholeSound = track => fileFingerprint(track.fingerprint);
const isExcerpt = track => wholeSound(track) !== sound(track);
const path = track => track.path;
const stem = track => withoutExtension(track.path);
const fileName = track => nameOf(track.path);
const title = track => sortKey(track.title);
const artist = track => creditOf([track.artistName]).key;
const album = track => sortKey(track.albumTitle);
const disc = track => track.disc ?? 1;
const number = track => track.number;
const bareTitle = track =>
  searchTerms(track.title.replace(/ [([\p{Pd}][^([]*remaster.*/iu, ''))
    .flatMap(({ words }) => words)
    .join('');
const tags = [title, artist, album, number];

const likeLength = (known, file) =>
  Math.abs(known.durationMs - file.durationMs) <= SAME_RECORDING_MS;
const anyLength = () => true;
const likeLengthAnd = condition => (known, file) =>
  likeLength(known, file) && condition(known, file);

const agreeOn = (known, file) => clue => clue(known) === clue(file);

// Recognising a merged track takes its history back from its heir, so a new rip
// or a copy of the heir's file will not do. It has to be the very file that went.
function mayReturn(known, file) {
  const same = agreeOn(known, file);
  return (
    !known.heirFingerprint ||
    (same(folder) &&
      same(sound) &&
      (same(path) || known.heirFingerprint !== sound(file)))
  );
}

// A file that was still being copied may have had neither its tags nor its length.
const wasUnfinished = (known, file) =>
  known.untagged &&
  known.durationMs < file.durationMs &&
  known.modifiedMs > Date.now() - DAY_MS;
const haveTitleTags = (known, file) => !known.untagged && !file.untagged;

// Many songs are called "Intro", so a title needs two more things to agree.
function isSameSong(known, file) {
  const same = agreeOn(known, file);
  const votes = [same(artist), same(album), likeLength(known, file)];
  return haveTitleTags(known, file)
    ? votes.filter(Boolean).length >= 2
    : likeLength(known, file);
}

// An album in one file is often named like its title track.
function isPartAndWhole(known, file) {
  const same = agreeOn(known, file);
  return !same(isExcerpt) && (same(stem) || same(wholeSound));
}

/** Whether two excerpts of a file have most of their sound in common, as after a cue sheet's times were mended. */
function overlap(known, file) {
  const startsMs = [known, file].map(track => track.startSecond * 1000);
  const endsMs = [known, file].map(
    (track, at) => startsMs[at] + track.durationMs,
  );
  const sharedMs = Math.min(...endsMs) - Math.max(...startsMs);
  return sharedMs > Math.max(known.durationMs, file.durationMs) / 2;
}

const rule = (same, when = likeLength) => ({
  same,
  when: (known, file) =>
    mayReturn(known, file) && !isPartAndWhole(known, file) && when(known, file),
});

const endsLike = (one, other) => path(one).endsWith(`/${path(other)}`);

export const CERTAIN = [
  rule([folder, path, sound], anyLength),
  // Tells exact copies apart when both go into a subfolder, or out of one.
  rule(
    [folder, sound, ...tags],
    likeLengthAnd(
      (known, file) =>
        known.isGone && (endsLike(file, known) || endsLike(known, file)),
    ),
  ),
  rule(
    [folder, sound, ...tags],
    likeLengthAnd(known => known.isGone),
  ),
];

/** Its own music folder goes first: a track that leaves takes its members' likes along. */
export const LIKELY = [
  rule([folder, sound, ...tags]),
  rule([folder, sound, title]),
  rule([folder, sound, fileName]),
  rule([folder, sound]),
  rule([folder, wholeSound], overlap),
  rule([folder, stem, title], isSameSong),
  rule([folder, ...tags]),
  rule([folder, title, artist, album]),
  rule([anyFolder, sound, ...tags]),
  rule([anyFolder, sound]),
  rule(
    [folder, stem],
    (known, file) =>
      wasUnfinished(known, file) ||
      (!haveTitleTags(known, file) && likeLength(known, file)),
  ),
  rule([folder, bareTitle, artist, number]),
  rule(
    [anyFolder, ...tags],
    likeLengthAnd(known => known.available),
  ),
];

const cameLater = (lost, copy) =>
  copy.cameAfterFirstScan && copy.addedMs > lost.addedMs;

/** Stricter, since the file has been a track of its own and may be meant as one. */
export const SUCCESSOR = [
  rule(
    [folder, title, artist, album, disc],
    likeLengthAnd(
      (lost, copy) =>
        (!lost.number || !copy.number || lost.number === copy.number) &&
        (!lost.isSpare || lost.albumId === copy.albumId),
    ),
  ),
  rule(
    [folder, sound],
    likeLengthAnd(
      (lost, copy) =>
        cameLater(lost, copy) && !lost.sharesSound && !copy.sharesSound,
    ),
  ),
  // A move to another disk is a copy, and soon after it a deletion.
  rule(
    [anyFolder, sound, title],
    likeLengthAnd(
      (lost, copy) =>
        cameLater(lost, copy) &&
        copy.folderId !== lost.folderId &&
        copy.addedMs > Date.now() - DAY_MS,
    ),
  ),
];
