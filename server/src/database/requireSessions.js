import { StartupError } from '../startup/StartupError.js';
import { connectOrExplain } from './connectOrExplain.js';

const backendOf = async client =>
  (await client.query('select pg_backend_pid() as pid')).rows[0].pid;

/** Through a pooler that lends a connection for one transaction at a time, LISTEN and locks would fail silently. */
export async function requireSessions(client, databaseUrl) {
  const own = await backendOf(client);
  // A pooler makes up the process id that it tells its clients.
  if (own === client.processID) {
    return;
  }
  const isLent = await connectOrExplain(databaseUrl, async other => {
    await other.query('begin');
    return (
      (await backendOf(other)) === own || (await backendOf(client)) !== own
    );
  });
  if (isLent) {
    throw new StartupError(
      "DATABASE_URL leads to a pooler in transaction mode, and Woodnote needs whole sessions. Name PostgreSQL itself, or set PgBouncer's pool_mode to session.",
    );
  }
}
