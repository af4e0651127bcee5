import { searchText, sortKey } from '../../../../protocol/textKeys.js';
import { readablePath } from '../../files/readableNames.js';
import { yearOf } from '../../tags/dates.js';
import { isSpokenWord } from '../../tags/spokenWord.js';
import { releaseFacts } from '../albums/releaseFacts.js';
import { audioKeyOf } from '../identity/recogniser.js';
import { nameKey } from '../names.js';
import { READER_VERSION } from '../readerVersion.js';
import { childPath } from '../storedPaths.js';

// A first scan, or a better reader, finds old files. Only their dates then tell what is recent.
const addedMsOf = ({ known, forerunner, directory, file }, nowMs) =>
  (known ?? forerunner)?.addedMs ??
  (directory.folder.isNew || directory.folder.isOutdated
    ? Math.max(0, Math.min(file.modifiedMs, nowMs))
    : nowMs);

// A record's sides each count from one, which would read oddly in a single list.
const shownNumber = (track, index, tracks) =>
  track.side
    ? index + 1 - tracks.findIndex(({ disc }) => disc === track.disc)
    : track.number;

/** One field of each item, or nothing where none has it. */
const column = (items, field) =>
  items.some(item => item[field]) ? items.map(item => item[field] ?? '') : [];

const wordsOfCredit = ({ text, artists }) => [
  text,
  ...column(artists, 'name').filter(name => !text.includes(name)),
];

// Unicode folding can swell a name beyond what PostgreSQL will index.
export const artistKey = name => nameKey(name).slice(0, 600).toWellFormed();

/** The `key` to sort by, and the `plain` one of the name itself where a sort tag overrules it. */
function sortKeys(name, sortTag) {
  const plain = sortKey(name);
  const key = sortTag ? sortKey(sortTag) : plain;
  return { key, plain: key === plain ? undefined : plain };
}

export function artistRow({ id, name, mbid, sortTag }) {
  const { key, plain } = sortKeys(name, sortTag);
  return {
    id,
    name,
    name_key: artistKey(name),
    mbid,
    sort_tag: sortTag,
    sort_name: key,
    plain_sort: plain,
    // A sort name is often the name in Latin letters, or its reading.
    search_text: searchText(name, sortTag),
  };
}

export function albumRow(album, { artistId, nowMs }) {
  const { title, artist, tracks } = album;
  const release = releaseFacts(album);
  const { key, plain } = sortKeys(title, release.sortTag);
  const artistIds = [...new Set(artist.artists.map(artistId))];
  const addedMs = tracks.reduce(
    (earliest, track) => Math.min(earliest, addedMsOf(track, nowMs)),
    Infinity,
  );
  return {
    id: album.id,
    folder_id: tracks[0].directory.folder.id,
    group_key: album.key,
    title,
    artist_id: artistIds[0],
    artist_ids: artistIds,
    artist_name: artist.text,
    year: album.year,
    release_date: release.date,
    original_date: release.originalDate,
    original_year: yearOf(release.originalDate),
    release_type: release.type,
    tag_release_types: release.taggedTypes,
    edition: release.edition,
    labels: release.labels,
    catalog_numbers: release.catalogNumbers,
    mbid: release.mbid,
    release_group_mbid: release.releaseGroupMbid,
    artwork_id: album.cover && album.id,
    sort_tag: release.sortTag,
    sort_title: key,
    plain_sort: plain,
    sort_artist: sortKey(artist.sortTag ?? artist.text),
    search_text: searchText(
      title,
      ...wordsOfCredit(artist),
      release.sortTag,
      release.edition,
      ...release.labels,
      ...release.catalogNumbers,
      ...release.composers,
    ),
    added_at: new Date(addedMs).toISOString(),
    available: true,
  };
}

export const artworkRow = ({ id, cover, tracks: [{ directory }] }) => ({
  id,
  folder_id: directory.folder.id,
  path: cover.path,
  embedded: cover.embedded,
  revision: cover.revision,
});

export function trackRow({ track, album, index }, { artistId, nowMs }) {
  const { file, artist } = track;
  const { reading } = file;
  const { tags } = reading;
  const { key, plain } = sortKeys(track.title, tags.titleSort);
  const credited = new Map();
  for (const one of [...artist.artists, ...album.artist.artists]) {
    const earlier = credited.get(artistId(one));
    credited.set(artistId(one), {
      name: one.name,
      mbid: one.mbid ?? earlier?.mbid,
      sortTag: one.sortTag ?? earlier?.sortTag,
    });
  }
  const artists = [...credited.values()];
  const {
    composers = [],
    conductors = [],
    performers = [],
    labels = [],
  } = tags;
  return {
    id: track.id,
    folder_id: track.directory.folder.id,
    directory_id: track.directory.id,
    path: track.path,
    readable_path:
      track.readablePath === track.path ? undefined : track.readablePath,
    size_bytes: file.size,
    file_size_bytes: file.excerpt?.fileSize,
    start_second: file.excerpt?.startSecond,
    end_second: file.excerpt?.endSecond,
    cue_path: file.cueName && childPath(track.directory.path, file.cueName),
    joined: Boolean(reading.isJoined),
    modified_ms: file.modifiedMs,
    audio_key: audioKeyOf(track),
    container: reading.container,
    codec: reading.codec,
    lossless: reading.lossless,
    sample_rate: reading.sampleRate,
    bit_rate_kbps: reading.bitRateKbps,
    bit_depth: reading.bitDepth,
    channels: reading.channels,
    duration_ms: reading.durationMs,
    title: track.title,
    artist_id: artistId(artist.artists[0]),
    artist_name: artist.text,
    artist_ids: [...credited.keys()],
    own_artists: new Set(artist.artists.map(artistId)).size,
    artist_spellings: column(artists, 'name'),
    artist_mbids: column(artists, 'mbid'),
    artist_sort_tags: column(artists, 'sortTag'),
    album_id: album.id,
    artwork_id: track.artworkId,
    disc_number: track.disc,
    track_number: shownNumber(track, index, album.tracks),
    position: index + 1,
    year: track.year,
    genres: tags.genres,
    spoken: isSpokenWord(track.path, tags),
    tag_track_lufs: tags.trackLufs,
    tag_album_lufs: tags.albumLufs,
    tag_bpm: tags.bpm,
    has_lyrics: Boolean(tags.hasLyrics || track.lyricsPath),
    lyrics_path: track.lyricsPath,
    untagged: !tags.title,
    release_date: tags.date,
    original_date: tags.originalDate,
    original_year: yearOf(tags.originalDate),
    disc_subtitle: tags.discSubtitle ?? track.discName,
    composers,
    composer_sort_tags:
      tags.composerSorts?.length === composers.length ? tags.composerSorts : [],
    conductors,
    performers: column(performers, 'name'),
    performer_roles: performers.map(({ role }) => role),
    work: tags.work,
    movement: tags.movement,
    movement_number: tags.movementNumber,
    tag_moods: tags.moods ?? [],
    comment: tags.comment,
    recording_mbid: tags.recordingMbid,
    release_track_mbid: tags.releaseTrackMbid,
    work_mbid: tags.workMbid,
    tag_rating: tags.rating,
    tag_play_count: tags.playCount,
    sort_tag: tags.titleSort,
    sort_title: key,
    plain_sort: plain,
    search_text: searchText(
      track.title,
      ...wordsOfCredit(artist),
      album.title,
      album.artist.text,
      tags.titleSort,
      tags.work,
      tags.movement,
      ...composers,
      ...conductors,
      ...column(performers, 'name'),
      ...labels,
      ...tags.genres,
    ),
    added_at: new Date(addedMsOf(track, nowMs)).toISOString(),
    available: !track.isSpare,
    spare: Boolean(track.isSpare),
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
    .map(({ name, reading, cueProblem }) => ({
      name,
      reason: reading?.problem ?? cueProblem,
    }))
    .filter(({ name, reason }) => reason && !name.startsWith('../'))
    .map(({ name, reason }) => ({
      folder_id: folder.id,
      directory_id: id,
      path: childPath(path, name),
      readable_path: readablePath(childPath(path, name)),
      reason,
    }));
