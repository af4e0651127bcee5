import max from 'lodash/max.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { groupBy } from '../../groupBy.js';
import { classifyListen, countOf, pairListens } from '../listens.js';
import { exactKey } from '../match/keys.js';

function itemKey(entry, verdict, found) {
  if (verdict === 'matched') {
    return found;
  }
  const { title = '', artist = '', album = '', path, mbid, id } = entry.names;
  const names = [title, artist, album].map(exactKey);
  return JSON.stringify([
    entry.subject,
    found?.id,
    names,
    !title && [path, mbid, id],
  ]);
}

/** An item is a line of the preview: one track, album or artist with all `entries` that name it, however they spell it. */
export function createItems(playlists) {
  const items = new Map();
  const listed = new Map();
  playlists.forEach(({ entries }) =>
    entries.forEach(entry => listed.set(entry)),
  );

  function numberOf(entry, { verdict, doubt }, found) {
    const key = itemKey(entry, verdict, found);
    if (items.has(key)) {
      items.get(key).entries.push(entry);
    } else {
      items.set(key, {
        number: items.size + 1,
        verdict,
        doubt,
        found,
        entries: [entry],
      });
    }
    return items.get(key).number;
  }

  return {
    add(entry, match) {
      const found = match.found.length > 0 ? match.found : [undefined];
      const numbers = found.map(one => numberOf(entry, match, one));
      if (listed.has(entry)) {
        listed.set(entry, numbers);
      }
    },
    all: () => [...items.values()],
    /** For an entry of one of the `playlists`. */
    numbersOf: entry => listed.get(entry),
  };
}

/** Within one source, two copies of a song were played apart, and a listen that is listed twice happened once. */
function addUp(entries, durationMs) {
  const all = entries.flatMap(entry => entry.listens);
  // Woodnote's own events are distinct even within one millisecond.
  const distinct = uniqBy(all, listen => (!listen.kind && listen.at) || listen);
  const [listens, undated] = partition(
    distinct.map(listen => classifyListen(listen, durationMs)).filter(Boolean),
    'at',
  );
  const total = (kind, field) =>
    Math.max(
      sumBy(entries, field) ?? 0,
      countOf(kind, undated) && countOf(kind, [...listens, ...undated]),
    );
  return {
    listens,
    playCount: total('play', 'playCount'),
    skipCount: total('skip', 'skipCount'),
  };
}

/** All that an item's entries say. Sources overlap, so the larger count holds, and a listen in both counts once. */
export function historyOf({ entries, found }) {
  const durationMs = found?.durationMs;
  const sources = [...groupBy(entries, ({ source }) => source).values()].map(
    some => addUp(some, durationMs),
  );
  const listens = sources.reduce(
    (known, source) =>
      known.concat(pairListens(source.listens, known, durationMs).fresh),
    [],
  );
  const playCount = max(sources.map(source => source.playCount));
  return {
    listens,
    playCount,
    plays: Math.max(playCount, countOf('play', listens)),
    skipCount: max(sources.map(source => source.skipCount)),
    lastPlayedAt: max(entries.map(entry => entry.lastPlayedAt)),
    marks: Object.assign({}, ...entries.map(entry => entry.marks)),
  };
}
