import { EVENT_KINDS } from '../../../../protocol/events.js';
import { WAVE_MOODS } from '../../../../protocol/rules/fields.js';
import { jsonReader } from '../read/json.js';

const trackOf = ({
  title,
  artist,
  album,
  path,
  durationMs,
  musicBrainzId,
}) => ({
  title,
  artist,
  album,
  path,
  durationMs,
  mbid: musicBrainzId,
});
const albumOf = row => ({
  title: row.album,
  artist: row.artist,
  mbid: row.musicBrainzId,
});
const artistOf = row => ({ name: row.artist, mbid: row.musicBrainzId });

const like = row => ({ liked: true, likedAt: Date.parse(row.at) });
const rating = row => ({ rating: row.rating, ratedAt: Date.parse(row.at) });
const keptOut = row => ({ keptOut: true, keptOutAt: Date.parse(row.at) });

function event(row) {
  const { kind, positionMs, teaches, isPlay, mood } = row;
  const listen = {
    at: Date.parse(row.at),
    kind,
    positionMs,
    ...(teaches === false && { teaches }),
    ...(WAVE_MOODS.includes(mood) && { mood }),
    ...(kind === 'finish' && isPlay === false && { addsPlay: false }),
  };
  return (
    [...EVENT_KINDS, 'play'].includes(kind) && { track: trackOf(row), listen }
  );
}

const SECTIONS = {
  likes: row => ({ track: trackOf(row), ...like(row) }),
  albumLikes: row => ({ album: albumOf(row), ...like(row) }),
  artistLikes: row => ({ artist: artistOf(row), ...like(row) }),
  ratings: row => ({ track: trackOf(row), ...rating(row) }),
  albumRatings: row => ({ album: albumOf(row), ...rating(row) }),
  artistRatings: row => ({ artist: artistOf(row), ...rating(row) }),
  resumePlaces: row => ({
    track: trackOf(row),
    resumeMs: row.resumeMs,
    resumedAt: Date.parse(row.at),
  }),
  playCounts: row => ({
    track: trackOf(row),
    playCount: row.playCount,
    skipCount: row.skipCount,
    lastPlayedAt: Date.parse(row.lastPlayedAt),
  }),
  keepOuts: row => ({ track: trackOf(row), ...keptOut(row) }),
  albumKeepOuts: row => ({ album: albumOf(row), ...keptOut(row) }),
  artistKeepOuts: row => ({ artist: artistOf(row), ...keptOut(row) }),
  genreKeepOuts: ({ genre, at }) => ({
    waveChoice: { genre, keptOutAt: Date.parse(at) },
  }),
  letIns: ({ kind }) => ({ waveChoice: { letIn: kind } }),
  savedWaves: ({ name, settings }) => ({ waveChoice: { name, settings } }),
  moodCorrections: row => ({
    track: trackOf(row),
    wrongMoods: row.moods,
    correctedAt: Date.parse(row.at),
  }),
  history: event,
  playlists: row => ({ playlist: { ...row, tracks: row.tracks.map(trackOf) } }),
};

export const woodnote = jsonReader({
  source: 'woodnote',
  isWhole: true,
  keys: ['username', 'likes'],
  paths: Object.keys(SECTIONS).map(section => `$.${section}.*`),
  recordOf: (row, section) => SECTIONS[section](row),
});
