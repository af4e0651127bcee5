import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  SOCKET_PATH,
} from '../../protocol/socket.js';
import { createEvents } from '../storage/events.js';
import { parseJson } from '../storage/parseJson.js';
import { createStore } from '../storage/store.js';

const CONNECT_WITHIN_MS = 15_000;
const SILENCE_MAX_MS = 2.5 * HEARTBEAT_MS;
const RETRY_DELAYS_MS = {
  afterLoss: [300, 1000, 2000, 4000, 8000, 15_000, 30_000],
  // A socket that has never opened is likely stopped by a proxy, and browsers log every attempt.
  neverOpened: [5000, 60_000, 600_000],
};
const JITTER = 0.25;

/**
 * The PushChannel over the server's own socket: `register`, `onMessage`, `send`,
 * `retry`, `reconnect` and the store `connected`. It serves one sign-in at a time.
 * Not partysocket, whose timers are not the platform's clock and which cannot notice silence.
 */
export function createSocketChannel({ clock, random, openSocket }) {
  const events = createEvents();
  const connected = createStore(false);
  let signIn = null;
  let socket = null;
  let address;
  let delaysMs;
  let failures = 0;
  let cancelTimer;

  function next(delayMs, step) {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, step);
  }

  function disconnect() {
    const old = socket;
    socket = null;
    cancelTimer?.();
    old?.close();
    connected.set(false);
  }

  function retryLater() {
    disconnect();
    const delayMs = delaysMs[failures] ?? delaysMs.at(-1);
    failures += 1;
    next(delayMs * (1 - JITTER * random()), connect);
  }

  function onMessage({ data }) {
    const message = parseJson(data);
    next(SILENCE_MAX_MS, retryLater);
    if (message?.type === 'welcome') {
      ({ address } = message);
      delaysMs = RETRY_DELAYS_MS.afterLoss;
      failures = 0;
      connected.set(true);
    }
    if (typeof message?.type === 'string') {
      events.emit('message', message);
    }
  }

  function onClose({ code }) {
    retryLater();
    if (code === CLOSE_CODES.signInNeeded) {
      signIn.onRefused();
    }
  }

  function connect() {
    if (socket || !signIn?.online.get()) {
      return;
    }
    const { serverUrl, token } = signIn;
    const own = openSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    const whileCurrent = handler => event => own === socket && handler(event);
    socket = own;
    // Android cannot close a socket that is still connecting, so one given up on may yet open.
    own.onopen = () =>
      own === socket
        ? own.send(JSON.stringify({ type: 'hello', token, replaces: address }))
        : own.close();
    own.onmessage = whileCurrent(onMessage);
    own.onclose = whileCurrent(onClose);
    own.onerror = whileCurrent(retryLater);
    next(CONNECT_WITHIN_MS, retryLater);
  }

  return {
    connected,

    /** Stays connected while the store `online` is true. Returns the function that ends it. */
    register(given) {
      disconnect();
      signIn = given;
      address = undefined;
      delaysMs = RETRY_DELAYS_MS.neverOpened;
      failures = 0;
      const unsubscribe = given.online.subscribe(connect);
      connect();
      return () => {
        unsubscribe();
        if (signIn === given) {
          signIn = null;
          disconnect();
        }
      };
    },

    onMessage: handler => events.on('message', handler),

    /** False, with nothing sent or kept, while there is no connection. */
    send(message) {
      if (connected.get()) {
        socket.send(JSON.stringify(message));
      }
      return connected.get();
    },

    /** Cuts short the wait before the next attempt. */
    retry: connect,

    /** Gives up the present socket for a new one. */
    reconnect() {
      disconnect();
      connect();
    },
  };
}
