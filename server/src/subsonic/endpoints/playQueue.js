import { APP_NAME_MAX } from '../../../../protocol/appSecrets.js';
import { badRequest } from '../../errors.js';
import { missingParameter } from '../errors.js';
import { deleteQueue, findQueue, saveQueue } from '../items/queueQueries.js';
import { loadSongs } from '../items/songs.js';
import { PAGE_ITEMS_MAX } from '../lists/scope.js';
import { positionIn } from '../params.js';

const NO_QUEUE = { entries: [], changedAt: new Date(0), changedBy: '' };

export function playQueueEndpoints({ db }) {
  async function save({ caller, params }, place) {
    const trackIds = params.ids('id', 'track');
    if (trackIds.length === 0) {
      await deleteQueue(db, caller);
      return;
    }
    if (trackIds.length > PAGE_ITEMS_MAX) {
      throw badRequest(`A saved queue holds at most ${PAGE_ITEMS_MAX} tracks`);
    }
    if (!trackIds[place]) {
      throw missingParameter('currentIndex');
    }
    const queue = {
      trackIds,
      place,
      positionMs: positionIn(params, 0),
      changedBy: params.text('c', caller.appName).slice(0, APP_NAME_MAX),
    };
    await db.transaction(tx => saveQueue(tx, caller, queue));
  }

  /** Where the current track has gone, the next one starts from its beginning. */
  async function load(caller) {
    const { entries, ...queue } = (await findQueue(db, caller)) ?? NO_QUEUE;
    const current =
      entries.find(({ place }) => place >= queue.place) ?? entries[0];
    return {
      currentIndex: current && entries.indexOf(current),
      position: current?.place === queue.place ? queue.positionMs : 0,
      username: caller.username,
      changed: queue.changedAt,
      changedBy: queue.changedBy,
      entry: await loadSongs(
        db,
        caller,
        entries.map(({ trackId }) => trackId),
      ),
    };
  }

  return {
    savePlayQueue({ caller, params }) {
      const place = params.list('id').indexOf(params.text('current', null));
      return save({ caller, params }, Math.max(0, place));
    },

    savePlayQueueByIndex: request =>
      save(request, request.params.number('currentIndex', 0)),

    async getPlayQueue({ caller }) {
      const { currentIndex, ...queue } = await load(caller);
      return {
        playQueue: { current: queue.entry[currentIndex]?.id, ...queue },
      };
    },

    getPlayQueueByIndex: async ({ caller }) => ({
      playQueueByIndex: await load(caller),
    }),
  };
}
