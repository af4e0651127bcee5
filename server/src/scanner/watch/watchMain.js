import memoize from 'lodash/memoize.js';
import { coalesce } from '../../coalesce.js';
import { serveParent } from '../../processes/serveParent.js';
import { watchFolder } from './watchFolder.js';

const [dataDir] = process.argv.slice(2);

const watchOf = memoize(root =>
  watchFolder({
    root,
    dataDir,
    onChange: () => tell({}),
    onWarning: warning => tell({ warning }),
  }),
);

const { tell } = serveParent(coalesce(root => watchOf(root).watchAll()));
