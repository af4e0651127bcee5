import { forbidden } from '../../errors.js';
import { findTotals } from '../../library/totalsQueries.js';

export function scanEndpoints({ db, scanner }) {
  const describe = async (caller, { state }) => ({
    scanStatus: {
      scanning: state === 'running',
      count: (await findTotals(db, caller)).tracks,
    },
  });

  return {
    getScanStatus: async ({ caller }) =>
      describe(caller, await scanner.status(caller.folderIds)),

    async startScan({ caller }) {
      if (caller.role !== 'owner') {
        throw forbidden('Only an owner can start a scan');
      }
      return describe(caller, await scanner.start(caller.folderIds));
    },
  };
}
