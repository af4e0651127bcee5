import { findEmptyReason } from './folderQueries.js';
import { summarySchema } from './librarySchemas.js';
import { countNames, findTotals } from './totalsQueries.js';

export function registerSummaryRoutes(
  api,
  { db, ffmpegPath, scanStatus, analysisStatus, vocabularies },
) {
  api.get('/library', {
    schema: {
      summary: "Count the caller's music, and follow its scan and analysis",
      response: { 200: summarySchema },
    },
    async handler({ caller }) {
      // Asked first, so that an idle scan never stands beside counts from before its end.
      const scan = await scanStatus(caller.folderIds);
      const [totals, names, analysis] = await Promise.all([
        findTotals(db, caller),
        countNames(db, caller),
        analysisStatus(caller.folderIds),
      ]);
      // Apps ask this as they open and after each change, well before anyone searches.
      if (scan.state === 'idle') {
        vocabularies.prepare(caller, totals.revision);
      }
      return {
        ...totals,
        ...names,
        emptyReason:
          totals.tracks > 0 ? null : await findEmptyReason(db, caller),
        scan,
        analysis,
        ffmpeg: ffmpegPath !== null,
      };
    },
  });
}
