import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, MESSAGE_RATE } from '../../../../protocol/socket.js';
import { keepHeartbeat } from './heartbeat.js';
import { BadMessage } from './messageTypes.js';

const SIGN_IN_WITHIN_MS = 10_000;
// Several of the longest queue. A device that is this far behind has stopped reading.
const BACKLOG_MAX_BYTES = 16 * 1024 * 1024;

function createConnection(socket) {
  function sendText(text) {
    if (socket.bufferedAmount > BACKLOG_MAX_BYTES) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  }
  return {
    ...keepHeartbeat(socket),
    address: randomUUID(),
    caller: null,
    sendText,
    send: message => sendText(JSON.stringify(message)),
    isOpen: () => socket.readyState === socket.OPEN,
    close: code => socket.close(code),
  };
}

function createRateCheck() {
  let endsAtMs = 0;
  let count = 0;
  return function isTooMany() {
    if (Date.now() > endsAtMs) {
      endsAtMs = Date.now() + MESSAGE_RATE.seconds * 1000;
      count = 0;
    }
    count += 1;
    return count > MESSAGE_RATE.messages;
  };
}

/** Passes a socket's messages to `onMessage` one at a time, in order, and then calls `onEnd`. */
export function serveSocket(socket, { onMessage, onEnd, logError }) {
  const connection = createConnection(socket);
  const isTooMany = createRateCheck();
  const signInDeadline = setTimeout(
    () => connection.caller || socket.terminate(),
    SIGN_IN_WITHIN_MS,
  );
  let lastTurn = Promise.resolve();

  function refuse(error) {
    if (!(error instanceof BadMessage)) {
      logError(error);
      connection.close(CLOSE_CODES.tryLater);
    } else if (connection.caller) {
      // A newer app may say more than this server knows, which is no reason to hang up.
      connection.send({ type: 'refused', reason: error.message });
    } else {
      connection.close(CLOSE_CODES.badMessage);
    }
  }

  function inTurn(step) {
    socket.pause();
    const turn = lastTurn
      .then(step)
      .catch(refuse)
      .then(() => turn === lastTurn && socket.resume());
    lastTurn = turn;
  }

  socket.on('message', data => {
    if (isTooMany()) {
      connection.close(CLOSE_CODES.tooMany);
    } else if (connection.isOpen()) {
      inTurn(() => onMessage(connection, data));
    }
  });
  // ws closes the socket itself after a broken or oversized frame.
  socket.on('error', () => {});
  socket.on('close', () => {
    clearTimeout(signInDeadline);
    inTurn(() => connection.caller && onEnd(connection));
  });
}
