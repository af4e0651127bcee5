import { createWorkers } from './workers.js';

// The threads start up while the rest of the code loads.
const workers = createWorkers();
const loading = import('./scanRequests.js').then(({ createScanAnswerer }) =>
  createScanAnswerer(workers),
);

// A plain exit would wait for any thread that a dead network share holds.
const end = () => process.kill(process.pid, 'SIGKILL');

process
  .on('message', async request => process.send(await (await loading)(request)))
  .on('disconnect', end)
  // These reach the whole process group, and it is for the server to end this one.
  .on('SIGINT', () => {})
  .on('SIGTERM', () => {});

if (!process.connected) {
  end();
}
