import chunk from 'lodash/chunk.js';
import { WebSocketServer } from 'ws';
import { MESSAGE_MAX_BYTES, SOCKET_PATH } from '../../../../protocol/socket.js';

/** Java's HTTP client and `curl --http2` ask to upgrade every request, and expect a plain answer. */
function declineUpgrade(httpServer, request, stream, head) {
  const lines = chunk(request.rawHeaders, 2)
    .filter(([name]) => name.toLowerCase() !== 'upgrade')
    .map(([name, value]) => `${name}: ${value}\r\n`);
  const plain = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${lines.join('')}\r\n`;
  stream.unshift(Buffer.concat([Buffer.from(plain, 'latin1'), head]));
  httpServer.emit('connection', stream);
}

/** Hands each WebSocket that opens at the socket's path to `onSocket`. */
export function acceptSockets(api, basePath, onSocket) {
  const httpServer = api.server;
  const paths = [SOCKET_PATH, basePath + SOCKET_PATH];
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MESSAGE_MAX_BYTES,
  });

  httpServer.on('upgrade', (request, stream, head) => {
    if (paths.includes(request.url.split('?')[0])) {
      socketServer.handleUpgrade(request, stream, head, onSocket);
    } else if (httpServer.listenerCount('upgrade') === 1) {
      // With no other listener to take it, the request would hang.
      declineUpgrade(httpServer, request, stream, head);
    }
  });
  api.addHook('preClose', async () => {
    socketServer.close();
    socketServer.clients.forEach(socket => socket.terminate());
  });
}
