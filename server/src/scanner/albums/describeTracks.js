import { extensionOf, withoutExtension } from '../../files/fileKinds.js';
import { createPathReader } from '../../files/readableNames.js';
import { groupBy } from '../../groupBy.js';
import { oneFilePerTrack } from '../cues/excerpts.js';
import { nameKey, usual } from '../names.js';
import { isCountingTitle } from '../../tags/placeholders.js';
import { childPath, nameOf, parentOf } from '../storedPaths.js';
import { splitDisc } from '../walk/discNames.js';
import { albumHomes } from './albumHomes.js';
import { albumCreditIn, trackCreditIn } from './credits.js';
import { namesInFolders } from './namesInFolders.js';
import { namesInFile, numberingOf } from './pathNames.js';
import { withArtistsFromTitles, withWholeAlbumTitles } from './neighbours.js';

/** Finds "Song.lrc", "Song.mp3.lrc" or "Song.txt" for "Song.mp3", in any case. */
function createLyricsFinder({ path, files }) {
  const paths = new Map(
    files
      .filter(({ kind, size }) => kind === 'lyrics' && size > 0)
      .map(({ name }) => [nameKey(name), childPath(path, name)]),
  );
  return ({ name, excerpt }) => {
    if (paths.size === 0) {
      return undefined;
    }
    const stem = nameKey(withoutExtension(name));
    // Only times tell which of a file's lines are an excerpt's.
    return ['lrc', `${extensionOf(name)}.lrc`, ...(excerpt ? [] : ['txt'])]
      .map(ending => paths.get(`${stem}.${ending}`))
      .find(Boolean);
  };
}

function placeOf(tags, named) {
  if (!tags.number) {
    const { side, number } = named;
    return { disc: tags.disc ?? named.disc, side, number };
  }
  // "203 Title" with the track number 3 is on the second disc.
  const hundreds = (named.number - tags.number) / 100;
  const discInName =
    Number.isInteger(hundreds) && hundreds > 0 ? hundreds : named.disc;
  return {
    disc: tags.disc ?? discInName,
    side: tags.side,
    number: tags.number,
  };
}

function titleOf({ title }, named) {
  const isNameBetter =
    !title ||
    (isCountingTitle(title) &&
      named.number &&
      /\p{L}{2}/u.test(named.title) &&
      !isCountingTitle(named.title));
  return isNameBetter ? named.title : title;
}

function describeTrack(file, path, surroundings) {
  const { tags } = file.reading;
  const { home, folderDisc, folderNames, numbering, readable } = surroundings;
  const artist = trackCreditIn(tags);
  const album = splitDisc(tags.album ?? '');
  const named =
    file.cueEntry ??
    namesInFile(readable(path), {
      numbering,
      artist: artist?.text ?? folderNames.artist,
      album: tags.album ?? folderNames.album,
    });
  const { disc, side, number } = placeOf(tags, named);
  return {
    file,
    path,
    readablePath: readable(path),
    home,
    folderNames,
    title: titleOf(tags, named),
    artist,
    albumArtist: albumCreditIn(tags),
    albumTitle: album.title || tags.album,
    compilation: tags.compilation,
    year: tags.year ?? folderNames.year,
    namedDisc: folderDisc ?? (album.title ? album.disc : undefined),
    namedSide: tags.letter ?? named.side,
    disc,
    side,
    number,
  };
}

const cluesIn = files => ({
  artist: usual(files.map(({ reading }) => reading.tags.artist?.[0])),
  album: files[0].reading.tags.album,
  fileName: nameOf(files[0].name),
  inSubtitledAlbum: files[0].inSubtitledAlbum,
  undatedNames: files[0].undatedNames,
});

/** A directory's playable files, named by their tags or else by their paths. */
export function describeTracks(directory) {
  const findLyrics = createLyricsFinder(directory);
  const playable = oneFilePerTrack(
    directory.files.filter(({ reading }) => reading?.tags),
  );
  const subfolders = [...groupBy(playable, ({ name }) => parentOf(name))];
  const readable = createPathReader([
    directory.path,
    ...playable.map(({ name }) => name),
  ]);
  const place = readable(directory.path);
  const homes = albumHomes(
    place,
    subfolders.map(([name, files]) => [readable(name), files]),
  );
  return subfolders.flatMap(([, files], at) => {
    const { home, disc } = homes[at];
    const surroundings = {
      home,
      folderDisc: disc,
      folderNames: namesInFolders(home, cluesIn(files)),
      numbering: numberingOf(files.map(({ name }) => readable(name))),
      readable,
    };
    const tracks = files.map(file => {
      const path = childPath(directory.path, file.name);
      const track = describeTrack(file, path, surroundings);
      track.directory = directory;
      track.isAtHome = home === place;
      track.lyricsPath = findLyrics(file);
      return track;
    });
    return withArtistsFromTitles(withWholeAlbumTitles(tracks));
  });
}
