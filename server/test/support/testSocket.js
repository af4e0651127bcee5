import { once } from 'node:events';
import WebSocket from 'ws';
import { SOCKET_PATH } from '../../../protocol/socket.js';
import { waitFor } from './waitFor.js';

/** A socket that keeps all that it hears. `closed` resolves with the close code. */
export async function openTestSocket(url, options) {
  const socket = new WebSocket(url + SOCKET_PATH, options);
  const heard = [];
  socket.on('message', data => heard.push(JSON.parse(data)));
  socket.on('error', () => {});
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  const all = type => heard.filter(message => message.type === type);

  return {
    raw: socket,
    closed,
    all,
    send: message => socket.send(JSON.stringify(message)),
    close: () => socket.close(),
    /** Resolves with the newest message of a type, once that passes `test`. */
    latest: (type, test = () => true) =>
      waitFor(
        () => all(type).slice(-1).find(test),
        () => `${type} with ${test} among ${JSON.stringify(heard).slice(-900)}`,
      ),
  };
}

/** A person's device, online. */
export async function connectAs({ token }, url, { replaces, ...options } = {}) {
  const socket = await openTestSocket(url, options);
  socket.send({ type: 'hello', token, replaces });
  const { address } = await socket.latest('welcome');
  await Promise.all([socket.latest('devices'), socket.latest('party')]);
  return { ...socket, address };
}
