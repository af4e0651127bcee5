import chunk from 'lodash/chunk.js';
import { REASONS } from '../reasons.js';
import { childPath } from '../storedPaths.js';

const FILES_PER_TASK = 100;

const whenStalled = () => ({ problem: REASONS.stalled, tryAgain: true });

function withEarlierReadings(files, earlierFiles, { ffmpegPath }) {
  const stamps = new Map(files.map(({ name, stamp }) => [name, stamp]));
  const isUnchanged = ({ name, stamp }) => stamps.get(name) === stamp;
  // Tracks whose pictures were passed over must now supply the cover.
  const lostPicture = earlierFiles.some(
    file => file.reading?.picture && !isUnchanged(file),
  );
  const stillHolds = ({ tryAgain, awaitsFfmpeg, tags, picture } = {}) =>
    !tryAgain &&
    !(awaitsFfmpeg && ffmpegPath) &&
    !(lostPicture && tags && picture === undefined);
  const readings = new Map(
    earlierFiles
      .filter(file => isUnchanged(file) && stillHolds(file.reading))
      .map(({ name, reading }) => [name, reading]),
  );
  return files.map(file => ({ reading: readings.get(file.name), ...file }));
}

/** The batch's directories with a `reading` on each file. Only changed files are opened. */
export async function readDirectories({ workers, folder, batch, earlier }) {
  const earlierFiles = new Map(earlier.map(({ id, files }) => [id, files]));
  const directories = batch.map(directory => ({
    ...directory,
    files: withEarlierReadings(
      directory.files,
      earlierFiles.get(directory.id) ?? [],
      folder,
    ),
  }));
  const unread = directories.flatMap(directory =>
    directory.files
      .filter(({ kind, reading }) => kind !== 'lyrics' && !reading)
      .map(file => ({ file, path: childPath(directory.path, file.name) })),
  );

  async function readSome(some) {
    const readings = await workers.map('readFile', {
      folder,
      items: some.map(({ path, file: { kind, size } }) => ({
        path,
        kind,
        size,
      })),
      whenStalled,
    });
    some.forEach(({ file }, index) => (file.reading = readings[index]));
  }

  await Promise.all(chunk(unread, FILES_PER_TASK).map(readSome));
  return directories;
}
