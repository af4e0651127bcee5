import maxBy from 'lodash/maxBy.js';
import { withoutExtension } from '../../files/fileKinds.js';
import { pathsIn } from '../../scanner/playlists/matchLines.js';
import { exactKey, isCommonTitle } from './keys.js';

// Each test compares the track that a source `wanted` with one of the library, both from describe.js.

export const SAME_LENGTH_MS = 3000;
// A remaster may have a longer fade, or less silence.
const NEAR_LENGTH_MS = 10_000;

/** NaN where the source gives no length, so that it is neither the same nor different. */
const lengthGap = (wanted, track) =>
  Math.abs(wanted.durationMs - track.durationMs);
const sameLength = (...pair) => lengthGap(...pair) <= SAME_LENGTH_MS;
const otherLength = (...pair) => lengthGap(...pair) > NEAR_LENGTH_MS;

const overlap = (some, others) => some?.some(key => others?.includes(key));
const sameRecording = (wanted, track) => wanted.recording === track.recording;
const sameTitle = (wanted, track) =>
  wanted.title === track.title ||
  exactKey(wanted.title ?? '') === exactKey(track.title);
const sameAlbum = ({ album }, track) => album?.key === track.album?.key;
const sameEdition = ({ album }, track) => album?.exact === track.album?.exact;
const sameSize = (wanted, track) =>
  wanted.sizeBytes === track.sizeBytes && sameLength(wanted, track);

const sharesCredit = ({ artist }, track) =>
  overlap(artist?.credited, track.artist?.credited) ||
  overlap(artist?.keys, track.albumArtist?.keys);

const sameArtist = (wanted, track) =>
  overlap(wanted.artist?.keys, track.artist?.keys) ||
  overlap(wanted.artist?.keys, track.leadArtist?.keys) ||
  (sameAlbum(wanted, track) && sharesCredit(wanted, track));

/** A live album's songs often have plain titles, and each album may have its own "Intro". */
const otherTake = (wanted, track) =>
  wanted.album &&
  !sameAlbum(wanted, track) &&
  (wanted.album.hasOtherTakes ||
    track.album?.hasOtherTakes ||
    isCommonTitle(wanted.recording));

const DOUBTS = Object.entries({
  artist: (...pair) => !sameArtist(...pair),
  title: (...pair) => !sameRecording(...pair),
  length: otherLength,
  album: otherTake,
});
const doubtAbout = (...pair) => DOUBTS.find(([, test]) => test(...pair))?.[0];

/** Two paths may end alike by chance, as in "CD1/01 Intro.mp3", so the rest must not speak against it. */
function fitsPath(wanted, track) {
  if (otherLength(wanted, track) && !sameRecording(wanted, track)) {
    return false;
  }
  const keyOf = path => exactKey(withoutExtension(path));
  const isWhole = path => keyOf(path).endsWith(keyOf(track.path));
  const mayBeTheirs = !wanted.artist || sharesCredit(wanted, track);
  return (
    sameLength(wanted, track) ||
    (mayBeTheirs && !otherLength(wanted, track)) ||
    pathsIn(wanted.path).some(isWhole)
  );
}

const sharesName = (...pair) =>
  sameRecording(...pair) || (sameAlbum(...pair) && sameArtist(...pair));

const TIE_BREAKS = [
  sameAlbum,
  sameEdition,
  (...pair) => sameAlbum(...pair) && sameTitle(...pair),
  sameSize,
  sameLength,
];

/** Narrows several tracks down by each test that some of them pass. */
const narrow = (wanted, tracks) =>
  TIE_BREAKS.reduce((left, test) => {
    const passing =
      left.length > 1 ? left.filter(one => test(wanted, one)) : [];
    return passing.length > 0 ? passing : left;
  }, tracks);

const LIKENESS = [sameArtist, sameRecording, sameLength, sameAlbum];
const closest = (wanted, tracks) =>
  maxBy(tracks, track =>
    LIKENESS.reduce((sum, test) => 2 * sum + (test(wanted, track) ? 1 : 0), 0),
  );

/**
 * Judges the tracks that share a key with the wanted one. Gives a `verdict` with the tracks `found`, and the `doubt`
 * about an unsure one. There are several only where a path names a whole file that a cue sheet divides.
 */
export function judge(wanted, candidates) {
  const { byId, byMbid, byPath, bySize, bySong, sizesAreTelling } = candidates;
  const passing = (tracks, test) => tracks.filter(one => test(wanted, one));
  const namedParts = passing(byPath, sameRecording);
  if (byPath.length > 1 && namedParts.length === 0) {
    return { verdict: 'matched', found: byPath };
  }
  const sized = passing(bySize, sameSize);
  const byRule = [
    byId,
    passing(byPath.length > 1 ? namedParts : byPath, fitsPath),
    byMbid,
    passing(sized, sameRecording),
    passing(bySong, (...pair) => !doubtAbout(...pair)),
    sizesAreTelling ? sized : passing(sized, sharesName),
  ].map(tracks => narrow(wanted, tracks));
  const single = byRule.find(tracks => tracks.length === 1);
  if (single) {
    return { verdict: 'matched', found: single };
  }
  const track = closest(wanted, [
    ...byMbid,
    ...byPath,
    ...passing(sized, sharesName),
    ...[sameArtist, sharesCredit, sameAlbum].flatMap(test =>
      passing(bySong, test),
    ),
  ]);
  if (!track) {
    return { verdict: 'missing', found: [] };
  }
  const doubt = doubtAbout(wanted, track) ?? 'several';
  return { verdict: 'unsure', found: [track], doubt };
}
