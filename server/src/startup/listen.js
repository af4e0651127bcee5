import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from './StartupError.js';

const explain = (error, { host, port }) =>
  ['listen', 'getaddrinfo'].includes(error.syscall)
    ? new StartupError(
        `Cannot listen on ${host}:${port} (${error.code}). Stop what is using that port, or set HOST and PORT.`,
      )
    : error;

/** Comes before any write, since what has the port may be a server on the same database. */
export async function requireFreePort({ host, port }) {
  const probe = createServer(socket => socket.destroy());
  await once(probe.listen(port, host), 'listening').catch(error => {
    throw explain(error, { host, port });
  });
  await once(probe.close(), 'close');
}

export async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw explain(error, { host, port });
  }
}
