import { searchText, sortKey } from '../../../../protocol/textKeys.js';
import { audioKeyOf } from '../identity/recogniser.js';
import { READER_VERSION } from '../readerVersion.js';
import { childPath } from '../storedPaths.js';

// A first scan, or a better reader, finds old files. Only their dates then tell what is recent.
const addedMsOf = ({ known, directory, file }, nowMs) =>
  known?.addedMs ??
  (directory.folder.isNew || directory.folder.isOutdated
    ? Math.max(0, Math.min(file.modifiedMs, nowMs))
    : nowMs);

// A record's sides each count from one, which would read oddly in a single list.
const shownNumber = (track, index, tracks) =>
  track.side
    ? index + 1 - tracks.findIndex(({ disc }) => disc === track.disc)
    : track.number;

export const artistRow = ({ id, key, name }) => ({
  id,
  name,
  name_key: key,
  sort_name: sortKey(name),
  search_text: searchText(name),
});

export const albumRow = (album, { artistId, nowMs }) => ({
  id: album.id,
  folder_id: album.tracks[0].directory.folder.id,
  group_key: album.key,
  title: album.title,
  artist_id: artistId(album.artist.names[0]),
  artist_name: album.artist.text,
  year: album.year,
  artwork_id: album.cover && album.id,
  sort_title: sortKey(album.title),
  sort_artist: sortKey(album.artist.text),
  search_text: searchText(album.title, album.artist.text),
  added_at: new Date(
    album.tracks.reduce(
      (earliest, track) => Math.min(earliest, addedMsOf(track, nowMs)),
      Infinity,
    ),
  ).toISOString(),
  available: true,
});

export const artworkRow = ({ id, cover, tracks }) => ({
  id,
  folder_id: tracks[0].directory.folder.id,
  path: cover.path,
  embedded: cover.embedded,
  revision: cover.revision,
});

export function trackRow({ track, album, index }, { artistId, nowMs }) {
  const { file, artist } = track;
  const { reading } = file;
  const credited = new Map(
    [...artist.names, ...album.artist.names].map(name => [
      artistId(name),
      name,
    ]),
  );
  return {
    id: track.id,
    folder_id: track.directory.folder.id,
    directory_id: track.directory.id,
    path: track.path,
    size_bytes: file.size,
    modified_ms: file.modifiedMs,
    audio_key: audioKeyOf(track),
    container: reading.container,
    codec: reading.codec,
    lossless: reading.lossless,
    sample_rate: reading.sampleRate,
    duration_ms: reading.durationMs,
    title: track.title,
    artist_id: artistId(artist.names[0]),
    artist_name: artist.text,
    artist_ids: [...credited.keys()],
    artist_spellings: [...credited.values()],
    album_id: album.id,
    disc_number: track.disc,
    track_number: shownNumber(track, index, album.tracks),
    position: index + 1,
    year: track.year,
    genres: reading.tags.genres,
    tag_track_lufs: reading.tags.trackLufs,
    tag_album_lufs: reading.tags.albumLufs,
    tag_bpm: reading.tags.bpm,
    has_lyrics: Boolean(reading.tags.hasLyrics || track.lyricsPath),
    lyrics_path: track.lyricsPath,
    untagged: !reading.tags.title,
    sort_title: sortKey(track.title),
    search_text: searchText(
      track.title,
      artist.text,
      ...artist.names.filter(name => !artist.text.includes(name)),
      album.title,
      album.artist.text,
    ),
    added_at: new Date(addedMsOf(track, nowMs)).toISOString(),
    available: true,
  };
}

export const directoryRow = ({ id, folder, path, signature, files }) => ({
  id,
  folder_id: folder.id,
  path,
  signature: files.some(({ reading }) => reading?.tryAgain) ? null : signature,
  reader_version: READER_VERSION,
  has_playlists: files.some(({ kind }) => kind === 'playlist'),
  files: JSON.stringify(files),
});

export const problemRows = ({ id, folder, path, files }) =>
  files
    .filter(({ reading }) => reading?.problem)
    .map(({ name, reading }) => ({
      folder_id: folder.id,
      directory_id: id,
      path: childPath(path, name),
      reason: reading.problem,
    }));
