import { serveParent } from '../../processes/serveParent.js';
import { createWorkers } from './workers.js';

// The threads start up while the rest of the code loads.
const workers = createWorkers();
const loading = import('./scanRequests.js').then(({ createScanAnswerer }) =>
  createScanAnswerer(workers),
);

const { tell } = serveParent(
  async request => tell(await (await loading)(request)),
  { leavesSignals: true },
);
