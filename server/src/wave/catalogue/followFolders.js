import PQueue from 'p-queue';
import { surveyCatalogue } from '../survey/survey.js';
import { findMark, forEachChangedPage } from './catalogueQueries.js';
import { startCatalogue } from './startCatalogue.js';

// Up to this size a new survey is quick enough to wait for.
const SMALL_LIBRARY_TRACKS = 3000;
const RESURVEY_EVERY_MS = 60_000;

/** Whether an outdated survey will do while the next is made ready. */
export const canServe = ({ catalogue, slots, coversIds }, trackIds) =>
  slots.length > SMALL_LIBRARY_TRACKS &&
  2 * slots.length > catalogue.availableCount() &&
  coversIds(trackIds);

/**
 * Keeps a survey of some music folders. Only changed tracks are read again, and
 * while a large library is scanned or analysed, its last survey serves until the next is ready.
 */
export function followFolders({ db, log }, folderIds) {
  const { catalogue, putRows } = startCatalogue();
  const reading = new PQueue({ concurrency: 1 });
  const surveying = new PQueue({ concurrency: 1 });
  let mark = null;
  let latest = null;

  async function readChanges() {
    const { changed, ...newMark } = await findMark(db, mark);
    if (changed) {
      await forEachChangedPage(db, folderIds, mark, putRows);
    }
    mark = newMark;
  }

  async function resurvey() {
    const revision = catalogue.revision();
    if (latest?.revision !== revision) {
      const survey = await surveyCatalogue(catalogue);
      latest = { revision, survey, at: Date.now() };
    }
  }

  const isResurveyDue = () =>
    surveying.pending === 0 && Date.now() - latest.at > RESURVEY_EVERY_MS;

  async function surveyThat(willDo) {
    await reading.add(readChanges);
    if (!latest || !willDo(latest.survey)) {
      await surveying.add(resurvey);
    } else if (isResurveyDue()) {
      surveying.add(resurvey).catch(error => log.error(error));
    }
    return latest.survey;
  }

  const isComplete = survey =>
    canServe(survey, []) && survey.slots.length === catalogue.availableCount();

  return {
    isRead: () => latest !== null,
    surveyCovering: trackIds =>
      surveyThat(survey => canServe(survey, trackIds)),
    completeSurvey: () => surveyThat(isComplete),
  };
}
