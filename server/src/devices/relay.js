import { object, uuid } from '../http/schemas.js';
import { findSockets } from './presenceQueries.js';
import { BadMessage } from './socket/messageTypes.js';

/** The rest of a queue is the players' own affair. */
export const atLeast = (fields, optional) => ({
  ...object(fields, optional),
  additionalProperties: true,
});

/**
 * Returns the function that defines a message which passes between the sockets of one user.
 * A shared screen may send one that `isPrivileged` only to its own tabs.
 */
export const createRelay =
  ({ db, sockets }) =>
  (type, { fields, optional, watchMs, isPrivileged, complete }) =>
    sockets.onMessage(
      type,
      { fields: { to: uuid, ...fields }, optional },
      async (sender, { to, ...message }) => {
        const { userId, sessionId, sharedScreen } = sender.caller;
        const addresses = [to].flat();
        const [online, added] = await Promise.all([
          findSockets(db, userId, [sender.address, ...addresses]),
          complete?.(sender.caller, message),
        ]);
        const isForOthers = online.some(({ id }) => id !== sessionId);
        if (isPrivileged && sharedScreen && isForOthers) {
          throw new BadMessage('A shared screen cannot control other devices');
        }
        const at = address => online.find(each => each.address === address);
        const whole = { ...message, ...added, from: at(sender.address) };
        for (const address of addresses) {
          if (whole.from && at(address)) {
            await sockets.deliver({ userId, address }, whole, { watchMs });
          } else {
            sender.send({ type: 'left', address });
          }
        }
      },
    );
