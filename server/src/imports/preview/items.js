import max from 'lodash/max.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { groupBy } from '../../groupBy.js';
import { classifyListen, countOf, pairListens } from '../listens.js';
import { exactKey } from '../match/keys.js';

function itemKey({ subject, names, match }, found) {
  if (match.verdict === 'matched') {
    return found;
  }
  const { title, artist = '', album = '', path, mbid, id } = names;
  const name = title ? [title, artist, album].map(exactKey) : [path, mbid, id];
  return JSON.stringify([subject, found?.id, name]);
}

/**
 * An item is a line of the preview: one track, album or artist with all `entries` that name it, however they spell it.
 * Each entry is told its `itemNumbers`.
 */
export function groupIntoItems(entries) {
  const items = new Map();
  for (const entry of entries) {
    const { found } = entry.match;
    entry.itemNumbers = (found.length > 0 ? found : [undefined]).map(one => {
      const key = itemKey(entry, one);
      const item = items.get(key) ?? { number: items.size + 1, found: one };
      item.entries = [entry].concat(item.entries ?? []);
      items.set(key, item);
      return item.number;
    });
  }
  return [...items.values()];
}

/** Within one source, two copies of a song were played apart, and a listen that is listed twice happened once. */
function addUp(entries, durationMs) {
  const all = entries.flatMap(entry => entry.listens);
  // Woodnote's own events are distinct even within one millisecond.
  const distinct = uniqBy(all, listen => (!listen.kind && listen.at) || listen);
  const [listens, undated] = partition(
    distinct.flatMap(listen => classifyListen(listen, durationMs) ?? []),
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
