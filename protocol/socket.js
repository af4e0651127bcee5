export const SOCKET_PATH = '/api/socket';

export const MESSAGE_MAX_BYTES = 1024 * 1024;
export const MESSAGE_RATE = { messages: 200, seconds: 10 };
export const SOCKETS_PER_SESSION = 20;

/** The server sends a `heartbeat` at least this often. */
export const HEARTBEAT_MS = 20_000;
/** How often the server asks a device that it watches closely, and how long it waits for the answer. */
export const CLOSE_WATCH = { restMs: 1000, patienceMs: 4000 };

export const CLOSE_CODES = {
  badMessage: 4400,
  signInNeeded: 4401,
  tooMany: 4429,
  tryLater: 1013,
};
