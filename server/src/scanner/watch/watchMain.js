import memoize from 'lodash/memoize.js';
import { coalesce } from '../../coalesce.js';
import { serveParent } from '../../processes/serveParent.js';
import { matchesDisk } from '../snapshot/stamps.js';
import { watchFolder } from './watchFolder.js';

const [dataDir] = process.argv.slice(2);

const watchOf = memoize(root =>
  watchFolder({
    root,
    dataDir,
    onChange: () => tell({ isChanged: true }),
    onWarning: warning => tell({ warning }),
  }),
);

const watchAll = coalesce(root => watchOf(root).watchAll());

async function compare(snapshot) {
  await tell({ isMatch: matchesDisk(snapshot) });
  // An idle process would keep the buffers of many comparisons.
  setImmediate(() => globalThis.gc());
}

const { tell } = serveParent(({ root, snapshot }) =>
  snapshot ? compare(snapshot) : watchAll(root),
);
