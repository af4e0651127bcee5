import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import { endOf, nextBatch } from '../../../../protocol/listBatches.js';
import { readPage } from '../../../../protocol/listPages.js';
import { SHUFFLE_SEED } from '../../../../protocol/shuffle.js';
import {
  array,
  between,
  boolean,
  integer,
  nullable,
  object,
  oneOf,
  string,
  uuid,
} from '../../http/schemas.js';
import { BROWSED_KINDS, readChoice } from '../../library/browsedKinds.js';
import { findPlaylist } from '../../playlists/playlistQueries.js';

/** A cast's progress is saved every second, so it holds few tracks ahead. */
const PAGE_TRACKS = 20;

const { options, sorts } = BROWSED_KINDS.find(({ name }) => name === 'tracks');
const key = { ...string, pattern: '^[0-9]{1,18}(#[0-9]{1,6})?$' };
const placeFields = { round: integer, after: nullable(key) };

export const listPlaceFields = { ...placeFields, isAtEnd: boolean };

export const listFeedSchema = object(
  {
    list: {
      ...object(
        {},
        { ...options, sort: oneOf(sorts), reverse: boolean, playlistId: uuid },
      ),
      description: 'A playlist, or a query of GET /tracks',
    },
    seed: nullable(between(SHUFFLE_SEED)),
    ...placeFields,
    omitted: array(object({ key }, { round: integer })),
  },
  {
    first: nullable(object(placeFields)),
    isAtEnd: boolean,
    repeats: boolean,
    carriesOn: { ...boolean, description: 'A wave follows its end' },
  },
);

/** Returns the function that gives a long list's next tracks, and the `place` behind them. Null at its end. */
export function createListFeed({ db, paging, ruleResolver, viewFor }, caller) {
  const source = {
    async page(kind, wanted) {
      const query = omitBy({ ...wanted, offset: 0 }, value => value === '');
      return paging.page(
        kind,
        caller,
        await readChoice({ db, ruleResolver }, sorts, { caller, query }),
      );
    },
    async playlistTrackIds(id) {
      const playlist = await findPlaylist(db, caller, id);
      const { describe } = await viewFor(caller);
      return playlist ? (await describe(playlist)).trackIds : [];
    },
    lookUp: ids => ids.map(id => ({ id })),
  };
  const read = (list, place) =>
    readPage(source, list, { ...place, limit: PAGE_TRACKS });

  return async function more(state, earlier) {
    if (state.isAtEnd && !state.repeats) {
      return null;
    }
    const earlierKeys = earlier.map(entry => entry.key ?? entry.trackId);
    const batch = await nextBatch(read, state, { earlierKeys, isOnline: true });
    return {
      entries: batch.tracks.map(({ id }, at) => ({
        ...batch.itemFields[at],
        trackId: id,
      })),
      place: pick(
        batch.state ?? endOf(state.round),
        Object.keys(listPlaceFields),
      ),
    };
  };
}
