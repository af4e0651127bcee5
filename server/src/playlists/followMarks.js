import { topicsOf } from '../../../protocol/rules/fields.js';
import { logUnlessOutage } from '../database/database.js';
import {
  DATA_CHANGED,
  HOUSEHOLD,
  notifyDevices,
} from '../database/notifyDevices.js';
import { listOwnRules } from './playlistQueries.js';

const MARK_TOPICS = ['likes', 'ratings', 'plays'];

/** A listener's marks change their smart playlists, so all who can see one of those are told. Returns how to stop. */
export function followMarks({ db, bus, log }) {
  let lastTurn = Promise.resolve();

  async function tellViewers({ topic, audience }) {
    const playlists = await listOwnRules(db, audience.userId);
    const changed = playlists.filter(({ rules }) =>
      topicsOf(rules).includes(topic),
    );
    const mayFollow = one =>
      changed.includes(one) || topicsOf(one.rules).includes('playlists');
    if (changed.length > 0) {
      const isShared = playlists.some(one => one.shared && mayFollow(one));
      await notifyDevices(
        db,
        'smartPlaylists',
        isShared ? HOUSEHOLD : audience,
      );
    }
  }

  const unsubscribe = bus.subscribe(DATA_CHANGED, change => {
    if (MARK_TOPICS.includes(change.topic)) {
      // In turn, so that a burst of marks holds one database connection.
      lastTurn = lastTurn
        .then(() => tellViewers(change))
        .catch(error => logUnlessOutage(log, error));
    }
  });
  return async () => {
    unsubscribe();
    await lastTurn;
  };
}
