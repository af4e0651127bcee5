import { completeScan } from '../scanQueries.js';

/** Answers requests for a scan without one, while the disks are as this server's last scan left them. */
export function createQuickScan({ db, matchesDisk }) {
  let snapshot;
  let answered;

  // Another server may have scanned since, or a crash of the database have taken the scan back.
  const followsOwnScan = ({ id, completed, isUnsettled }) =>
    !isUnsettled &&
    answered.some(own => own.id === id && own.requested === completed);

  return {
    /** Takes the snapshot of each full scan, or the lack of one. */
    remember(taken) {
      snapshot = taken;
      answered = taken?.folders;
    },
    /** Resolves with whether it could. */
    async answer(requests) {
      const isUnchanged =
        snapshot &&
        requests.every(followsOwnScan) &&
        (await matchesDisk(snapshot));
      if (isUnchanged) {
        for (const request of requests) {
          await completeScan(db, { ...request, isUnchanged });
        }
        answered = requests;
      }
      return Boolean(isUnchanged);
    },
  };
}
