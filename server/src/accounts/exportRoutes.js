import mapValues from 'lodash/mapValues.js';
import { jsonStream } from '../http/jsonStream.js';
import {
  array,
  boolean,
  integer,
  nullable,
  object,
  string,
  time,
} from '../http/schemas.js';
import {
  exportGenreKeepOuts,
  exportHistory,
  exportKeepOuts,
  exportLetIns,
  exportMarks,
  exportMoodCorrections,
  exportPlayCounts,
  exportPlaylists,
  exportSavedQueue,
  exportSavedWaves,
} from './exportQueries.js';

const track = {
  trackId: string,
  title: string,
  artist: string,
  album: nullable(string),
  path: string,
  durationMs: integer,
  musicBrainzId: nullable(string),
};

const artist = { artist: string, musicBrainzId: nullable(string) };
const IN_WORDS = {
  track,
  album: { albumId: string, album: string, ...artist },
  artist: { artistId: string, ...artist },
};

const marks = (subject, field) => ({
  read: exportMarks(subject, field),
  fields: {
    at: nullable(time),
    ...(field !== 'liked' && { [field]: integer }),
    ...(field === 'resumeMs' && { comment: nullable(string) }),
    ...IN_WORDS[subject],
  },
});

const keepOuts = subject => ({
  read: exportKeepOuts(subject),
  fields: { at: time, ...IN_WORDS[subject] },
});

// Each section is a list. All that its query selects is sent, and `fields` describes it.
const SECTIONS = {
  likes: marks('track', 'liked'),
  albumLikes: marks('album', 'liked'),
  artistLikes: marks('artist', 'liked'),
  ratings: marks('track', 'rating'),
  albumRatings: marks('album', 'rating'),
  artistRatings: marks('artist', 'rating'),
  resumePlaces: marks('track', 'resumeMs'),
  keepOuts: keepOuts('track'),
  albumKeepOuts: keepOuts('album'),
  artistKeepOuts: keepOuts('artist'),
  genreKeepOuts: {
    read: exportGenreKeepOuts,
    fields: { at: time, genre: string },
  },
  letIns: { read: exportLetIns, fields: { kind: string } },
  moodCorrections: {
    read: exportMoodCorrections,
    fields: { at: time, moods: array(string), ...track },
  },
  savedQueue: { read: exportSavedQueue, fields: track },
  history: {
    read: exportHistory,
    fields: {
      at: time,
      kind: string,
      positionMs: integer,
      isPlay: boolean,
      teaches: boolean,
      mood: nullable(string),
      ...track,
    },
  },
  playCounts: {
    read: exportPlayCounts,
    fields: {
      playCount: integer,
      skipCount: integer,
      lastPlayedAt: nullable(time),
      ...track,
    },
  },
  playlists: {
    read: exportPlaylists,
    fields: {
      playlistId: string,
      name: string,
      comment: nullable(string),
      shared: boolean,
      rules: nullable({ type: 'object' }),
      tracks: array(object(track)),
    },
  },
  savedWaves: {
    read: exportSavedWaves,
    fields: { name: string, settings: { type: 'object' } },
  },
};

export function registerExportRoutes(api, { db, ruleResolver }) {
  api.get('/account/export', {
    config: { access: 'account' },
    schema: {
      summary:
        'Export your likes, ratings, resume places, history, playlists and choices for the wave',
      response: {
        200: object({
          username: string,
          ...mapValues(SECTIONS, ({ fields }) => array(object(fields))),
        }),
      },
    },
    handler: ({ caller }, reply) =>
      reply.type('application/json; charset=utf-8').send(
        jsonStream({
          username: caller.username,
          ...mapValues(SECTIONS, ({ read }) => read(db, caller, ruleResolver)),
        }),
      ),
  });
}
