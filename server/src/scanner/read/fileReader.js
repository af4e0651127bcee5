import { closeSync, openSync } from 'node:fs';
import { PLAYLIST_TRACKS_MAX } from '../../../../protocol/playlists.js';
import { extensionOf } from '../../files/fileKinds.js';
import { systemPath } from '../../files/rawNames.js';
import { playlistLines } from '../playlists/playlistLines.js';
import { reasonForError, REASONS } from '../reasons.js';
import { parentOf } from '../storedPaths.js';
import { BlockTokenizer } from '../../tags/BlockTokenizer.js';
import { isPicture, PICTURE_MAGIC_BYTES } from '../../tags/picturesIn.js';
import { isLoose } from '../../tags/placeholders.js';
import { readAudioFile } from './readAudioFile.js';
import { readCueSheet } from './readCueSheet.js';

async function readPlaylist(file) {
  const bytes = file.bytesAt(0, file.fileInfo.size);
  if (extensionOf(file.fileInfo.path) === 'nsp') {
    const { readSmartPlaylist } =
      await import('../playlists/smartPlaylistFile.js');
    return readSmartPlaylist(bytes);
  }
  const { asM3u } = await import('../playlists/playlistFormats.js');
  const lines = playlistLines(asM3u(bytes));
  return lines.length > PLAYLIST_TRACKS_MAX
    ? { problem: REASONS.hugePlaylist }
    : { lines };
}

async function readBiography(file) {
  const { parseArtistNfo } = await import('../artistFolders/artistNfo.js');
  const artist = parseArtistNfo(file.bytesAt(0, file.fileInfo.size));
  return artist ? { artist } : { problem: REASONS.badBiography };
}

// The file may be fine where the disk or ffmpeg failed, so the next scan tries again.
function readingOfFailure(error, kind) {
  if (error.hung || error.crashed) {
    return { problem: REASONS.ffmpegFailed, tryAgain: true };
  }
  return error.syscall
    ? { problem: reasonForError(error), tryAgain: true }
    : { problem: kind === 'playlist' ? REASONS.badPlaylist : REASONS.noAudio };
}

/**
 * Reads a run of neighbouring files. One picture is enough for an album, so
 * once a track has given one, the tracks after it are read without theirs.
 */
export function createFileReader(readAhead) {
  let pictured = {};

  async function readAudio(file, { ffmpegPath, codePage }) {
    if (file.fileInfo.size === 0) {
      return { problem: REASONS.empty };
    }
    const read = skipCovers =>
      readAudioFile(file, { ffmpegPath, codePage, skipCovers });
    const albumOf = ({ tags }) =>
      !isLoose(tags) && `${tags.album}/${tags.albumArtist ?? tags.artist}`;
    const directory = parentOf(file.fileInfo.path);
    if (pictured.directory === directory) {
      const reading = await read(true);
      if (!reading.tags || albumOf(reading) === pictured.album) {
        return reading;
      }
    }
    const reading = await read(false);
    const album = reading.picture && albumOf(reading);
    pictured = album ? { directory, album } : {};
    return reading;
  }

  const readers = {
    audio: readAudio,
    playlist: readPlaylist,
    cueSheet: readCueSheet,
    biography: readBiography,
    image: file => ({
      isPicture: isPicture(file.bytesAt(0, PICTURE_MAGIC_BYTES)),
    }),
  };

  return async (item, { realRoot, ffmpegPath }, heartbeat) => {
    const { path, kind, size, codePage } = item;
    const onDisk = `${realRoot}/${path}`;
    let descriptor;
    try {
      const startMs = performance.now();
      descriptor = await (readAhead?.take(item) ??
        openSync(systemPath(onDisk), 'r'));
      const file = new BlockTokenizer(
        descriptor,
        { size, path: onDisk },
        heartbeat,
      );
      file.bytesAt(0, 1);
      readAhead?.noteWait(item, performance.now() - startMs);
      return await readers[kind](file, { ffmpegPath, codePage });
    } catch (error) {
      return readingOfFailure(error, kind);
    } finally {
      if (descriptor !== undefined) {
        closeSync(descriptor);
      }
    }
  };
}
