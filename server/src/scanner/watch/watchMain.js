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

const { tell } = serveParent(({ root, snapshot }) =>
  snapshot ? tell({ isMatch: matchesDisk(snapshot) }) : watchAll(root),
);
