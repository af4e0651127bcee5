import { usernameKey } from '../../protocol/accounts.js';
import { listMembers } from './accounts/memberQueries.js';
import { issueReset } from './accounts/passwordChanges.js';
import { openDatabase } from './database/database.js';
import { migrate } from './database/migrate.js';
import { createLog } from './startup/log.js';
import { ownAddress } from './startup/ownAddress.js';
import { runCommand } from './startup/runCommand.js';
import { readEnvironment, readSettings } from './startup/settings.js';
import { StartupError } from './startup/StartupError.js';

function choose(members, name) {
  if (members.length === 0) {
    throw new StartupError(
      "This server has no owner yet. Start it, and open the owner's invite that it prints.",
    );
  }
  const chosen = members.find(({ username, role }) =>
    name ? usernameKey(username) === usernameKey(name) : role === 'owner',
  );
  if (!chosen) {
    throw new StartupError(
      `Nobody here is called "${name}". There is: ${members.map(({ username }) => username).join(', ')}`,
    );
  }
  return chosen;
}

await runCommand(async () => {
  const log = createLog();
  const settings = readSettings(readEnvironment());
  await migrate(settings.databaseUrl, log);
  const db = openDatabase(settings.databaseUrl, log);
  const { id, username } = choose(
    await listMembers(db),
    process.argv.slice(2).join(' '),
  );
  const { code } = await issueReset(db, id);
  console.log(
    `"${username}" can choose a new password here, once, within a day:`,
  );
  console.log(`${ownAddress(settings, settings.port)}/reset/${code}`);
  await db.close();
});
