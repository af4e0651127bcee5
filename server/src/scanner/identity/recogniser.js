import partition from 'lodash/partition.js';
import { albumParts, tracksIn } from '../albums/albumParts.js';
import { createSpool } from '../process/spool.js';
import { childPath } from '../storedPaths.js';
import {
  findDirectoryTracks,
  findGoneTracks,
  rememberFiles,
} from './identityQueries.js';
import { openMatcher } from './matcher.js';
import { CERTAIN, LIKELY } from './rules.js';

const SAME_SOUND_MS = 150;

const describe = track => ({
  folderId: track.directory.folder.id,
  isDemo: track.directory.folder.kind === 'demo',
  path: track.path,
  fingerprint: track.file.reading.fingerprint,
  durationMs: track.file.reading.durationMs,
  startSecond: track.file.excerpt?.startSecond,
  untagged: !track.file.reading.tags.title,
  title: track.title,
  artistName: track.artist.text,
  albumTitle: track.albumTitle,
  number: track.number,
});

function withKnownTracks({ directory, files }) {
  tracksIn(directory).forEach((track, at) => (track.known = files[at].known));
  return directory;
}

async function* findCandidates(connection, { revisited, goneIds }) {
  const changedIds = [];
  for await (const directories of revisited) {
    const ids = directories.map(({ id }) => id);
    changedIds.push(...ids);
    const listed = new Set(
      directories.flatMap(({ id, path, files }) =>
        files.map(({ name }) => `${id}/${childPath(path, name)}`),
      ),
    );
    yield (await findDirectoryTracks(connection, ids)).map(known => ({
      ...known,
      isGone: !listed.has(`${known.directoryId}/${known.path}`),
    }));
  }
  for await (const page of findGoneTracks(connection, {
    goneIds,
    changedIds,
  })) {
    yield page.map(known => ({ ...known, isGone: true }));
  }
}

/**
 * Recognises files as tracks that are gone, or that lie in the directories
 * of `goneIds` or of the `revisited` batches, and sets `track.known`.
 */
export async function openRecogniser({ db, connection }, changes) {
  const matcher = await openMatcher(
    connection,
    [...CERTAIN, ...LIKELY],
    findCandidates(connection, changes),
  );
  const doubtful = createSpool(db);

  return {
    /** Gives the directories that are ready to save. A likely match waits, in case a later file is a certain one. */
    async recogniseCertain(directories) {
      const described = directories.map(directory => ({
        directory,
        files: tracksIn(directory).map(describe),
      }));
      const allFiles = described.flatMap(({ files }) => files);
      await matcher.match(CERTAIN, allFiles);
      const likely = await matcher.findMatchable(LIKELY, allFiles);
      const [waiting, ready] = partition(described, ({ files }) =>
        files.some(file => likely.has(file)),
      );
      for (const { directory, files } of waiting) {
        const { parts, ...asRead } = directory;
        await doubtful.add({ directory: asRead, files }, asRead.files.length);
      }
      return ready.map(withKnownTracks);
    },
    /** Gives the directories that waited. */
    async *recogniseLikely() {
      await matcher.matchSpool(LIKELY, doubtful, ({ files }) => files);
      for await (const { directory, files } of doubtful) {
        directory.parts = albumParts(directory);
        yield withKnownTracks({ directory, files });
      }
    },
  };
}

const isReplaced = ({ known, path, file }) =>
  known &&
  known.path !== path &&
  known.fingerprint !== file.reading.fingerprint;

/** A file that another rip has replaced may only be away. Call this before the directories are saved. */
export async function rememberReplacedFiles(tx, directories) {
  const replaced = directories.flatMap(tracksIn).filter(isReplaced);
  if (replaced.length > 0) {
    await rememberFiles(
      tx,
      replaced.map(({ known }) => known.id),
    );
  }
}

/** Stays as it was while the sound does, so that nothing is analysed or converted twice. */
export function audioKeyOf({ known, file }) {
  const { fingerprint, durationMs } = file.reading;
  const soundsTheSame =
    known?.fingerprint === fingerprint &&
    Math.abs(known.durationMs - durationMs) <= SAME_SOUND_MS;
  return soundsTheSame ? known.audioKey : `${fingerprint}-${durationMs}`;
}
