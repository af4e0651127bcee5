import { groupBy } from '../../groupBy.js';
import { assignIds, insertRows, updateRows } from './bulkQueries.js';
import { findArtists } from './libraryQueries.js';
import { artistKey, artistRow } from './libraryRows.js';

const identityOf = ({ name, mbid }) => mbid ?? name;

/** Each artist that the albums credit, once, those with a MusicBrainz id first. */
function creditedOn(albums) {
  const credited = new Map();
  for (const album of albums) {
    for (const { artist: credit } of [album, ...album.tracks]) {
      credit.artists.forEach(artist =>
        credited.set(identityOf(artist), artist),
      );
    }
  }
  return [...credited.values()]
    .map(artist => ({ ...artist, key: artistKey(artist.name) }))
    .sort((one, other) => !one.mbid - !other.mbid);
}

/**
 * Adds the artists that are new, and returns a function from any credited one to their id.
 * A name without a MusicBrainz id goes to any namesake; the scan's end picks the likeliest.
 */
export async function saveArtists(tx, albums) {
  const credited = creditedOn(albums);
  const known = await findArtists(tx, {
    keys: credited.map(({ key }) => key),
    mbids: credited.flatMap(({ mbid }) => mbid ?? []),
  });
  const byKey = groupBy(known, ({ key }) => key);
  const byMbid = new Map(known.map(artist => [artist.mbid, artist]));
  const added = [];
  // A row that an older reader made may be found by other words now.
  const changed = new Set(
    known.filter(artist => artist.searchText !== artistRow(artist).search_text),
  );

  function findOrAdd(artist) {
    const namesakes = byKey.get(artist.key) ?? [];
    const found =
      byMbid.get(artist.mbid) ??
      namesakes.find(({ mbid }) => !mbid || !artist.mbid);
    if (!found) {
      added.push(artist);
      byKey.set(artist.key, [...namesakes, artist]);
    } else if (artist.mbid && !found.mbid) {
      changed.add(Object.assign(found, { mbid: artist.mbid }));
    }
    return found ?? artist;
  }

  const saved = new Map(
    credited.map(artist => [identityOf(artist), findOrAdd(artist)]),
  );
  await updateRows(tx, 'artists', [...changed].map(artistRow));
  await assignIds(tx, 'artists', added);
  await insertRows(tx, 'artists', added.map(artistRow));
  return artist => saved.get(identityOf(artist)).id;
}
