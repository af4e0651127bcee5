import { childPath } from '../storedPaths.js';
import { findCandidateTracks } from './identityQueries.js';
import { createMatcher } from './matcher.js';
import { CERTAIN, LIKELY } from './rules.js';

const SAME_SOUND_MS = 150;

const describe = track => ({
  track,
  folderId: track.directory.folder.id,
  isDemo: track.directory.folder.kind === 'demo',
  path: track.path,
  fingerprint: track.file.reading.fingerprint,
  durationMs: track.file.reading.durationMs,
  untagged: !track.file.reading.tags.title,
  title: track.title,
  artistName: track.artist.text,
  albumTitle: track.albumTitle,
  number: track.number,
});

const unknownIn = tracks => tracks.filter(({ known }) => !known).map(describe);

/** Recognises files as tracks that are gone or in `revisited` directories, and sets `track.known`. */
export async function loadRecogniser(db, revisited) {
  const listed = new Set(
    revisited.flatMap(({ id, path, files }) =>
      files.map(({ name }) => `${id}/${childPath(path, name)}`),
    ),
  );
  const knownTracks = await findCandidateTracks(
    db,
    revisited.map(({ id }) => id),
  );
  for (const known of knownTracks) {
    known.isGone = !listed.has(`${known.directoryId}/${known.path}`);
  }
  const matcher = createMatcher(knownTracks);
  const recognise = rules => tracks =>
    matcher
      .match(rules, unknownIn(tracks))
      .forEach((known, { track }) => (track.known = known));
  return {
    recogniseCertain: recognise(CERTAIN),
    /** Only for when every file has had its chance of a certain match. */
    recogniseLikely: recognise(LIKELY),
    hasLikely: tracks =>
      unknownIn(tracks).some(file => matcher.canMatch(LIKELY, file)),
  };
}

/** Stays as it was while the sound does, so that nothing is analysed or converted twice. */
export function audioKeyOf({ known, file }) {
  const { fingerprint, durationMs } = file.reading;
  const soundsTheSame =
    known?.fingerprint === fingerprint &&
    Math.abs(known.durationMs - durationMs) <= SAME_SOUND_MS;
  return soundsTheSame ? known.audioKey : `${fingerprint}-${durationMs}`;
}
