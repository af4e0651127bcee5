import times from 'lodash/times.js';
import { dayOf, splitSpan, weekdayOf } from '../../protocol/calendar.js';
import { stepOf } from '../../server/src/listening/history/periods.js';
import { ALBUMS, ARTISTS, TRACKS } from './cannedLibrary.js';

// Whatever days are asked about, the wave played the first track at noon on the first of them.
const [track] = TRACKS;
const PLAY = { plays: 1, durationMs: track.durationMs };
const PICK = { ...PLAY, waveFinishes: 1, waveSkips: 0 };
const SILENCE = { plays: 0, durationMs: 0, waveFinishes: 0, waveSkips: 0 };

const daysOf = ({ to = dayOf(Date.now()), from = to }) => ({ from, to });

export function cannedFigures({ query }) {
  const days = daysOf(query);
  const step = stepOf(days);
  const albums = [{ album: ALBUMS[0], ...PLAY }];
  const artists = [{ artist: ARTISTS[0], ...PLAY }];
  return {
    ...days,
    ...PICK,
    waveLikes: 0,
    step,
    steps: splitSpan(days, step).map((span, place) => ({
      ...span,
      ...(place === 0 ? PICK : SILENCE),
    })),
    playsByHour: times(7, day =>
      times(24, hour =>
        Number(day + 1 === weekdayOf(days.from) && hour === 12),
      ),
    ),
    counts: { tracks: 1, albums: 1, artists: 1, newAlbums: 1, newArtists: 1 },
    topTracks: [{ track, ...PLAY }],
    topAlbums: albums,
    topArtists: artists,
    newAlbums: albums,
    newArtists: artists,
    earlier: { plays: 10, durationMs: 10 * track.durationMs },
    firstDay: '2020-01-01',
    undatedPlays: 0,
  };
}

export const cannedHistory = ({ query }) => ({
  tracks: [
    {
      ...track,
      entryId: '1',
      playedAt: new Date(`${daysOf(query).from}T12:00`).toISOString(),
      skipped: false,
    },
  ],
  nextCursor: null,
  plays: query.from ? 1 : null,
  total: query.withTotal ? 1 : null,
});
