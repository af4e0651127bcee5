import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { connectOrExplain } from '../../src/database/connectOrExplain.js';
import { reservePort } from './reservePort.js';
import { waitFor } from './waitFor.js';

const END_ITS_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = 'restartable'`;

/**
 * A way to one database that can be stopped as `pg_ctl stop` would: PostgreSQL itself
 * ends each connection, and new ones are refused. Every other way to it stays open.
 */
export async function restartablePostgres(databaseUrl) {
  const { host, port, user, password, database } = await connectOrExplain(
    databaseUrl,
    client => client,
  );
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const connections = new Set();
  const door = createServer(socket => {
    connections.add(socket);
    pipeline(socket, connect(target), socket, () =>
      connections.delete(socket.destroy()),
    );
  });
  const doorPort = await reservePort();
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  const start = () =>
    once(door.listen(Number(doorPort), '127.0.0.1').unref(), 'listening');
  await start();

  return {
    url: `postgres://${login}@127.0.0.1:${doorPort}/${database}?application_name=restartable`,
    start,
    async stop() {
      door.close();
      // More than once, for a connection that was still being made.
      await connectOrExplain(databaseUrl, client =>
        waitFor(async () => {
          await client.query(END_ITS_CONNECTIONS);
          return connections.size === 0;
        }),
      );
    },
  };
}
