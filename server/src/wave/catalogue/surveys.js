import PQueue from 'p-queue';
import { findTotals } from '../../library/totalsQueries.js';
import { keepWhileUsed } from '../keepWhileUsed.js';
import { surveyCatalogue } from '../survey/survey.js';
import { RECENT_EVENTS } from '../taste/taste.js';
import { forEachSampledPage } from './catalogueQueries.js';
import { followFolders } from './followFolders.js';
import { startCatalogue } from './startCatalogue.js';

const FOLDER_SETS_KEPT = 50;
const SAMPLED_TRACKS = 2000;
// A smaller library is read whole about as soon as a sample of it.
const SAMPLING_FROM_TRACKS = 10_000;

/** Surveys of callers' music folders. Each covers at least the `trackIds` asked for. */
export function createSurveys({ db, log }) {
  const followed = keepWhileUsed(FOLDER_SETS_KEPT, folderIds =>
    followFolders({ db, log }, folderIds),
  );
  // One at a time, or a crowd's samples would hold up the reading that ends the need for them.
  const sampling = new PQueue({ concurrency: 1 });
  const isRead = ({ folderIds }) => followed(folderIds).isRead();
  const countTracks = async caller => (await findTotals(db, caller)).tracks;

  const surveyFor = ({ folderIds }, trackIds = []) =>
    followed(folderIds).surveyCovering(trackIds);

  async function surveySample(caller, trackIds) {
    const step = Math.ceil((await countTracks(caller)) / SAMPLED_TRACKS) || 1;
    const wanted = { step, trackIds, lastEvents: RECENT_EVENTS };
    const { catalogue, putRows } = startCatalogue();
    await forEachSampledPage(db, caller, wanted, putRows);
    return surveyCatalogue(catalogue);
  }

  return {
    surveyFor,
    completeSurveyFor: ({ folderIds }) => followed(folderIds).completeSurvey(),
    isLongInComing: async caller =>
      !isRead(caller) && (await countTracks(caller)) >= SAMPLING_FROM_TRACKS,
    sampleFor: (caller, trackIds) =>
      sampling.add(() =>
        (isRead(caller) ? surveyFor : surveySample)(caller, trackIds),
      ),
  };
}
