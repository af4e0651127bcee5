import { parseTime } from '../read/parseTime.js';
import {
  findAnnotations,
  findBookmarks,
  findPlaylistTracks,
  findPlaylists,
  findScrobbles,
} from './navidromeQueries.js';

const SUBJECTS = { media_file: 'track', album: 'album', artist: 'artist' };

const namesIn = row => JSON.parse(row.names);

/** One Navidrome user's data as common records, but that a track's listens are one list of `listenTimes`. */
export function* recordsOfUser(file, userId) {
  for (const [table, subject] of Object.entries(SUBJECTS)) {
    for (const row of findAnnotations(file, userId, table)) {
      yield {
        [subject]: namesIn(row),
        liked: Boolean(row.starred),
        likedAt: parseTime(row.starred_at),
        ...(subject !== 'artist' && {
          rating: row.rating * 20,
          ratedAt: parseTime(row.rated_at),
        }),
        ...(subject === 'track' && {
          playCount: row.play_count,
          lastPlayedAt: parseTime(row.play_date),
        }),
      };
    }
  }
  for (const row of findScrobbles(file, userId)) {
    yield { track: namesIn(row), listenTimes: JSON.parse(row.times) };
  }
  for (const row of findBookmarks(file, userId)) {
    yield {
      track: namesIn(row),
      resumeMs: row.position,
      resumedAt: parseTime(row.updated_at),
    };
  }
  for (const { id, name, comment, rules, ...row } of findPlaylists(
    file,
    userId,
  )) {
    const tracks = findPlaylistTracks(file, id).map(namesIn);
    yield {
      playlist: {
        name,
        comment,
        shared: row.public,
        rules: JSON.parse(rules || 'null'),
        tracks,
      },
    };
  }
}
