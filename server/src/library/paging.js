import { isLimited } from '../../../protocol/rules/fields.js';
import { PAGE_SIZE } from '../../../protocol/server.js';
import { albumList, findAlbums } from './albumQueries.js';
import { artistList, findListedArtists } from './artistQueries.js';
import { readCursor, writeCursor } from './cursors.js';
import {
  countByInitial,
  findMilestones,
  findPlaces,
  tallyRows,
} from './listQueries.js';
import { composers, genres, works } from './tagQueries.js';
import { findTotals } from './totalsQueries.js';
import { trackList } from './trackListQueries.js';
import { findTracks } from './trackQueries.js';

// One for each page of the usual size, so that such a page skips no rows.
const MILESTONE_ROWS = PAGE_SIZE.default;

const KINDS = {
  tracks: { list: trackList, find: findTracks },
  albums: { list: albumList, find: findAlbums },
  artists: { list: artistList, find: findListedArtists },
  genres,
  composers,
  works,
};

/** Pages through a list of one of those kinds, as cheaply at its end as at its start. */
export function createPaging({ db, ruleResolver, cacheFor }) {
  /** Rules that set the order or a limit are worked out whole. Others become the list's conditions. */
  async function prepare(caller, { rules = { all: [] }, sort }, totals) {
    if (sort !== 'rules' && !isLimited(rules)) {
      return { scope: await ruleResolver.scopeOf(db, caller, rules), rules };
    }
    const remember = cacheFor(totals, { personal: true });
    const chosenIds = await remember(rules, () =>
      ruleResolver.select(db, caller, rules),
    );
    return { scope: { caller, chosenIds } };
  }

  async function open(kind, caller, choice) {
    const name = JSON.stringify([kind, Object.entries(choice).sort()]);
    const totals = await findTotals(db, caller);
    const { rules, scope } = await prepare(caller, choice, totals);
    const narrowedTo = ids => ({
      ...KINDS[kind].list(caller, { ...choice, rules, ids }, totals, scope),
      reversed: choice.reverse,
    });
    const list = narrowedTo();
    const remember = cacheFor(totals, list);
    return { list, name, totals, remember, narrowedTo };
  }

  async function startAt({ list, name, remember }, offset) {
    if (offset < MILESTONE_ROWS || list.personal) {
      return { skip: offset };
    }
    const milestones = await remember(['milestones', name], () =>
      findMilestones(db, list, MILESTONE_ROWS),
    );
    const passed = Math.min(
      Math.floor(offset / MILESTONE_ROWS),
      milestones.length,
    );
    return {
      after: milestones[passed - 1],
      skip: offset - passed * MILESTONE_ROWS,
    };
  }

  async function placeOfFirst({ narrowedTo }, ids) {
    const all = { skip: 0, limit: ids.length };
    const rows = await findPlaces(db, narrowedTo(ids), all);
    const places = new Map(rows.map(({ id, place }) => [id, place]));
    return places.get(ids.find(id => places.has(id)));
  }

  return {
    async page(kind, caller, { limit, cursor, after, offset, ...choice }) {
      const opened = await open(kind, caller, choice);
      const { list, name, totals, remember } = opened;
      const place = cursor
        ? readCursor(name, list.keys, cursor)
        : after && (await placeOfFirst(opened, after.split(',')));
      const start = place
        ? { after: place, skip: offset }
        : await startAt(opened, offset);
      const { sort, reverse, seed, ...filter } = choice;
      const { ids: fewIds, ...tally } = list.whole
        ? { total: totals[kind], durationMs: totals.durationMs }
        : await remember(['tally', kind, filter], () => tallyRows(db, list));
      const places = await findPlaces(db, list, {
        ...start,
        fewIds,
        limit: limit + 1,
      });
      const ids = places.slice(0, limit).map(({ id }) => id);
      return {
        items: await KINDS[kind].find(db, caller, ids, choice),
        nextCursor:
          places.length > limit
            ? writeCursor(name, places[limit - 1].place)
            : null,
        ...tally,
      };
    },

    /** Only the ids of a page, for a `list` that need not be of one of those kinds. */
    async idsAt(caller, list, { offset, limit }) {
      const totals = await findTotals(db, caller);
      const remember = cacheFor(totals, list);
      const name = JSON.stringify(list);
      const start = await startAt({ list, name, remember }, offset);
      const places = await findPlaces(db, list, { ...start, limit });
      return places.map(({ id }) => id);
    },

    /** Where each initial begins in an alphabetical list. */
    async index(kind, caller, choice) {
      const { list, name, remember } = await open(kind, caller, choice);
      const initials = await remember(['index', name], () =>
        countByInitial(db, list),
      );
      let passed = 0;
      return initials.map(({ label, count }) => {
        passed += count;
        return { label, count, offset: passed - count };
      });
    },
  };
}
