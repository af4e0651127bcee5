import path from 'node:path';
import { REPLAY_GAIN_REFERENCE_LUFS } from '../../../../protocol/loudness.js';
import { fileKbps, streamExtension } from '../../../../protocol/media.js';
import { contentTypeOf } from '../../media/contentTypes.js';
import { writeId } from '../ids.js';
import {
  commonFields,
  genreFields,
  loaderOf,
  toArtistLink,
  toSeconds,
} from './fields.js';
import { findSongRows } from './itemQueries.js';

const gainOf = lufs =>
  lufs === null
    ? null
    : Math.round((REPLAY_GAIN_REFERENCE_LUFS - lufs) * 100) / 100;

const peakOf = peakDb =>
  peakDb === null ? null : Number((10 ** (peakDb / 20)).toPrecision(3));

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

// A track credits its album's artists too.
const creditsOf = ({ creditedIds, creditedNames, albumArtistName }, ids) =>
  ids.map(id =>
    toArtistLink({
      id,
      name: creditedNames[creditedIds.indexOf(id)] ?? albumArtistName,
    }),
  );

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
  artists: creditsOf(track, track.creditedIds.slice(0, track.ownArtists)),
  displayArtist: track.artistName,
  albumArtists: creditsOf(track, track.albumArtistIds),
  displayAlbumArtist: track.albumArtistName,
  displayComposer: track.composers.join(', '),
  track: track.trackNumber,
  discNumber: track.discNumber,
  year: track.year,
  moods: track.moods,
  bpm: Math.round(track.bpm ?? 0),
  comment: track.comment ?? '',
  bookmarkPosition: track.resumeMs,
  replayGain: {
    trackGain: gainOf(track.trackGain),
    albumGain: gainOf(track.albumGain),
    trackPeak: peakOf(track.trackPeakDb),
    albumPeak: peakOf(track.albumPeakDb),
  },
  ...commonFields(track),
  ...genreFields(track.genres),
  ...fileFields(track),
  ...soundFields(track),
  ...workFields(track),
});

/** `(db, caller, trackIds)` gives the protocol's songs, in that order. */
export const loadSongs = loaderOf(findSongRows, toSong);
