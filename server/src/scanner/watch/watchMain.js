import memoize from 'lodash/memoize.js';
import { coalesce } from '../../coalesce.js';
import { watchFolder } from './watchFolder.js';

const [dataDir] = process.argv.slice(2);

// A plain exit would wait for any thread that a dead network share holds.
const end = () => process.kill(process.pid, 'SIGKILL');
const tell = message => process.send(message, error => error && end());

const watchOf = memoize(root =>
  watchFolder({
    root,
    dataDir,
    onChange: () => tell({}),
    onWarning: warning => tell({ warning }),
  }),
);

process
  .on(
    'message',
    coalesce(root => watchOf(root).watchAll()),
  )
  .on('disconnect', end);

if (!process.connected) {
  end();
}
