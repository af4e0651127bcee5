import { canServe } from './catalogue/followFolders.js';
import { keepWhileUsed } from './keepWhileUsed.js';
import { followTaste } from './taste/followTaste.js';

const LISTENERS_KEPT = 500;

function followListener({ db, log, surveys }, caller) {
  const tasteOver = survey => followTaste(db, caller.userId, survey);
  // These differ while the listener's history is replayed over a new survey.
  let serving = null;
  let newest = null;

  async function moveTo(survey) {
    const followed = newest?.survey === survey ? newest : tasteOver(survey);
    newest = followed;
    const outlook = await followed.outlook();
    serving = followed;
    return outlook;
  }

  const whole = trackIds => surveys.surveyFor(caller, trackIds).then(moveTo);
  const complete = () => surveys.completeSurveyFor(caller).then(moveTo);

  async function standIn() {
    const outlook = await serving.outlook();
    // If this fails, the next request tries again.
    whole().catch(error => log.debug(error));
    return outlook;
  }

  async function prompt(trackIds) {
    if (await surveys.isLongInComing(caller)) {
      if (!serving?.survey.coversIds(trackIds)) {
        serving = tasteOver(await surveys.sampleFor(caller, trackIds));
      }
      return standIn();
    }
    const survey = await surveys.surveyFor(caller, trackIds);
    const isBehind = serving && serving.survey !== survey;
    return isBehind && canServe(serving.survey, trackIds)
      ? standIn()
      : moveTo(survey);
  }

  return { whole, complete, prompt };
}

/** An outlook is `{ survey, taste }`: a caller's music, covering at least `trackIds`, and what they make of it. */
export function createOutlooks(context) {
  const followed = keepWhileUsed(LISTENERS_KEPT, caller =>
    followListener(context, caller),
  );
  const listenerOf = ({ userId, folderIds }) => followed({ userId, folderIds });
  return {
    outlookFor: (caller, trackIds) => listenerOf(caller).whole(trackIds),
    /** With even the tracks that have only just arrived. */
    completeOutlookFor: caller => listenerOf(caller).complete(),
    /** In a large library, a sample or the last outlook stands in until the whole and newest is ready. */
    promptOutlookFor: (caller, trackIds) => listenerOf(caller).prompt(trackIds),
  };
}
