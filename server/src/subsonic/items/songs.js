import path from 'node:path';
import round from 'lodash/round.js';
import { fileKbps, streamExtension } from '../../../../protocol/media.js';
import { contentTypeOf } from '../../media/contentTypes.js';
import { writeId } from '../ids.js';
import {
  commonFields,
  loaderOf,
  toArtistLink,
  toNamed,
  toSeconds,
} from './fields.js';
import { findSongRows } from './itemQueries.js';

const REPLAY_GAIN_LUFS = -18;

const gainOf = lufs =>
  lufs === null ? null : round(REPLAY_GAIN_LUFS - lufs, 2);

function fileFields(track) {
  const extension = streamExtension(track, {});
  // Apps file their downloads by path, and the tracks of a cue sheet share one.
  const file = track.isExcerpt
    ? track.path.replace(/\.\w+$/, ` - ${track.albumPosition}.${extension}`)
    : track.path;
  return {
    path: file,
    suffix: path.extname(file).slice(1).toLowerCase(),
    contentType: contentTypeOf(extension),
  };
}

const soundFields = track => ({
  size: track.sizeBytes,
  duration: toSeconds(track.durationMs),
  bitRate: track.bitRate ?? Math.round(fileKbps(track)),
  bitDepth: track.bitDepth ?? 0,
  samplingRate: track.sampleRate ?? 0,
  channelCount: track.channels ?? 0,
});

const workFields = ({ work, workMusicBrainzId, movement, movementNumber }) => ({
  works: work ? [{ name: work, musicBrainzId: workMusicBrainzId }] : [],
  movements: movement ? [{ name: movement, number: movementNumber }] : [],
});

const toSong = track => ({
  id: writeId('track', track.id),
  parent: writeId('album', track.albumId),
  isDir: false,
  isVideo: false,
  type: 'music',
  mediaType: 'song',
  title: track.title,
  album: track.albumTitle,
  albumId: writeId('album', track.albumId),
  artist: track.artistName,
  artistId: writeId('artist', track.artistId),
  artists: track.artists.map(toArtistLink),
  displayArtist: track.artistName,
  albumArtists: track.albumArtists.map(toArtistLink),
  displayAlbumArtist: track.albumArtistName,
  displayComposer: track.composers.join(', '),
  track: track.trackNumber,
  discNumber: track.discNumber,
  year: track.originalYear ?? track.year,
  genre: track.genres[0],
  genres: track.genres.map(toNamed),
  moods: track.moods,
  bpm: Math.round(track.bpm ?? 0),
  comment: track.comment ?? '',
  bookmarkPosition: track.resumeMs,
  replayGain: {
    trackGain: gainOf(track.trackGain),
    albumGain: gainOf(track.albumGain),
  },
  ...commonFields(track),
  ...fileFields(track),
  ...soundFields(track),
  ...workFields(track),
});

/** `(db, caller, trackIds)` gives the protocol's songs, in that order. */
export const loadSongs = loaderOf(findSongRows, toSong);
