import chunk from 'lodash/chunk.js';
import { applyCueSheets } from '../cues/applyCueSheets.js';
import { REASONS } from '../reasons.js';
import { childPath } from '../storedPaths.js';
import { misreadFiles } from './misreadFiles.js';

const FILES_PER_TASK = 100;

const whenStalled = () => ({ problem: REASONS.stalled, tryAgain: true });

/** Gives each unchanged file its earlier `reading`, and returns the files that must be read. */
function reuseReadings(files, earlier, { ffmpegPath }) {
  const byName = new Map(files.map(file => [file.name, file]));
  let lostPicture = false;
  for (const { name, stamp, reading } of earlier?.files ?? []) {
    if (byName.get(name)?.stamp === stamp) {
      byName.get(name).reading = reading;
    } else if (reading?.picture) {
      lostPicture = true;
    }
  }
  const stillHolds = ({ tryAgain, awaitsFfmpeg, tags, picture }) =>
    !earlier.isOutdated &&
    !tryAgain &&
    !(awaitsFfmpeg && ffmpegPath) &&
    // Tracks whose pictures were passed over must now supply the cover.
    !(lostPicture && tags && picture === undefined);
  return files.filter(
    ({ kind, reading }) =>
      kind !== 'lyrics' && !(reading && stillHolds(reading)),
  );
}

// An unchanged file keeps what is known of it while the disk or ffmpeg fails.
function betterReading(earlier, reading) {
  const { problem, tryAgain, awaitsFfmpeg } = reading;
  const isTemporary = problem && (tryAgain || awaitsFfmpeg);
  return isTemporary && earlier && !earlier.problem
    ? { ...earlier, tryAgain, awaitsFfmpeg }
    : reading;
}

/** Sets a `reading` on each file of the directories. Only changed and outdated files are opened. */
export async function readDirectories({
  workers,
  folder,
  directories,
  earlier,
}) {
  const earlierById = new Map(
    earlier.map(directory => [directory.id, directory]),
  );
  const unread = directories.flatMap(({ id, path, files }) =>
    reuseReadings(files, earlierById.get(id), folder).map(file => ({
      file,
      path: childPath(path, file.name),
    })),
  );

  async function readSome(some) {
    const readings = await workers.map('readFile', {
      folder,
      items: some.map(({ path, codePage, file: { kind, size } }) => ({
        path,
        kind,
        size,
        codePage,
      })),
      whenStalled,
    });
    some.forEach(
      ({ file }, index) =>
        (file.reading = betterReading(file.reading, readings[index])),
    );
  }

  const read = files => Promise.all(chunk(files, FILES_PER_TASK).map(readSome));
  await read(unread);
  await read(directories.flatMap(misreadFiles));
  directories.forEach(directory => applyCueSheets(directory, folder));
}
