import path from 'node:path';
import round from 'lodash/round.js';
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

const fileFields = track => ({
  path: track.path,
  suffix: path.extname(track.path).slice(1).toLowerCase(),
  contentType: contentTypeOf(track.container),
  size: track.sizeBytes,
  duration: toSeconds(track.durationMs),
  bitRate:
    track.bitRate ??
    Math.round((track.sizeBytes * 8) / Math.max(1, track.durationMs)),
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
  ...workFields(track),
});

/** `(db, caller, trackIds)` gives the protocol's songs, in that order. */
export const loadSongs = loaderOf(findSongRows, toSong);
