import { usesHomeNetwork } from '../startup/ownAddress.js';
import { findServerId } from '../status/statusQueries.js';

/** Tells phones on the home network where this server is. A failure costs only that. */
export function registerDiscovery(api, { db, log, settings }) {
  if (!usesHomeNetwork(settings)) {
    return;
  }
  const warn = error =>
    log.warn(
      `Phones will not find this server by themselves: ${error.message}`,
    );
  let announcing;

  async function start() {
    const listening = api.server.address();
    const { announce } = await import('./announce.js');
    return announce({
      ...settings,
      id: await findServerId(db),
      listening,
      warn,
    });
  }

  api.addHook('onListen', async () => {
    announcing = start().catch(warn);
  });
  api.addHook('preClose', async () => {
    const withdraw = await announcing;
    await withdraw?.().catch(warn);
  });
}
