import mapValues from 'lodash/mapValues.js';

const byPlays = (one, other) =>
  other.plays - one.plays ||
  other.durationMs - one.durationMs ||
  one.id - other.id;
const byTime = (one, other) =>
  other.durationMs - one.durationMs || byPlays(one, other);

/** Calls `visit` with the map of `owners` and the id, for a track's album and for each of its artists. */
function forOwners(tracks, id, owners, visit) {
  visit(owners.albums, tracks.albumIds[id]);
  visit(owners.artists, tracks.artistIds[id]);
  tracks.guests.get(id)?.forEach(guestId => visit(owners.artists, guestId));
}

/** The `counts` of what was played, and up to `limit` of `{ id, plays, durationMs }` for each. What is new has no track among `heardBefore`. */
export function rankPlays(tracks, playsByTrack, heardBefore, limit) {
  const playCounts = playsByTrack.filter(Boolean).sort();
  const leastForTop = playCounts.at(-limit) ?? 1;
  const leaders = [];
  const played = { albums: new Map(), artists: new Map() };
  playsByTrack.forEach((plays, trackId) => {
    const durationMs = plays * tracks.durationsMs[trackId];
    if (plays >= leastForTop) {
      leaders.push({ id: trackId, plays, durationMs });
    }
    if (plays > 0) {
      forOwners(tracks, trackId, played, (sums, id) => {
        const sum = sums.get(id) ?? { id, plays: 0, durationMs: 0 };
        sum.plays += plays;
        sum.durationMs += durationMs;
        sums.set(id, sum);
      });
    }
  });

  const unheard = mapValues(played, sums => new Map(sums));
  for (const trackId of heardBefore) {
    forOwners(tracks, trackId, unheard, (sums, id) => sums.delete(id));
  }
  const top = (sums, order) => [...sums.values()].sort(order).slice(0, limit);
  return {
    counts: {
      tracks: playCounts.length,
      albums: played.albums.size,
      artists: played.artists.size,
      newAlbums: unheard.albums.size,
      newArtists: unheard.artists.size,
    },
    topTracks: top(leaders, byPlays),
    topAlbums: top(played.albums, byTime),
    topArtists: top(played.artists, byTime),
    newAlbums: top(unheard.albums, byPlays),
    newArtists: top(unheard.artists, byPlays),
  };
}
