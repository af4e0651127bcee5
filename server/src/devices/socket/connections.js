/**
 * The signed-in sockets of this process. A connection is `{ address, caller, send(message), … }`,
 * and an audience is `{ userId }`, narrowed by `sessionId` or `address` if wanted.
 */
export function createConnections() {
  const byUser = new Map();
  const ofUser = userId => byUser.get(userId) ?? [];

  return {
    all: () => [...byUser.values()].flat(),
    of: ({ userId, sessionId, address }) =>
      ofUser(userId).filter(
        connection =>
          (!sessionId || connection.caller.sessionId === sessionId) &&
          (!address || connection.address === address),
      ),
    add(connection) {
      const { userId } = connection.caller;
      byUser.set(userId, [...ofUser(userId), connection]);
    },
    remove(connection) {
      const { userId } = connection.caller;
      const others = ofUser(userId).filter(other => other !== connection);
      if (others.length > 0) {
        byUser.set(userId, others);
      } else {
        byUser.delete(userId);
      }
    },
  };
}
