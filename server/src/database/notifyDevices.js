import { CHANGE_TOPICS } from '../../../protocol/changes.js';
import { publish } from './bus.js';

/** `{ topic, audience }` */
export const DATA_CHANGED = 'data-changed';

export const OWNERS = { roles: ['owner'] };
export const HOUSEHOLD = { roles: ['owner', 'member'] };
export const EVERYONE = { roles: ['owner', 'member', 'guest'] };

/**
 * Tells open devices, on any server process, to ask again about `topic`; within a transaction, only
 * if that commits. The audience is `{ userId }`, `{ roles }`, or all who have a `{ folderId }`.
 */
export function notifyDevices(db, topic, { userId, roles, folderId }) {
  if (!CHANGE_TOPICS.includes(topic)) {
    throw new Error(`${topic} is not in CHANGE_TOPICS`);
  }
  const audience = { userId, roles, folderId };
  return publish(db, DATA_CHANGED, { topic, audience });
}
