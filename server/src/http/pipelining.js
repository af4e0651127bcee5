const WAITING_MAX = 500;

const waitingCounts = new WeakMap();

/**
 * An `onRequest` hook that holds a pipelined request back until those before it are answered.
 * Node never tells a waiting response that its connection has closed, so whatever its
 * handler had opened would stay open.
 */
export function waitForConnection({ socket }, { raw: response }, proceed) {
  if (response.socket) {
    proceed();
    return;
  }
  const count = change =>
    waitingCounts.set(socket, (waitingCounts.get(socket) ?? 0) + change);
  count(1);
  if (waitingCounts.get(socket) > WAITING_MAX) {
    socket.destroy();
  }
  response.once('socket', () => {
    count(-1);
    setImmediate(() => socket.destroyed || proceed());
  });
}
