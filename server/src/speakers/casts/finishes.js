import { classifyPlay } from '../../../../protocol/listening.js';
import { castEventId } from '../../../../protocol/speakers.js';
import { heardOf } from './progress.js';

/** Records a play that is over, if it is a finish by the rule that the app uses. */
export async function recordIfFinished(
  { progress: { runId }, music },
  play,
  durationMs,
) {
  const { index, trackId, waveSessionId, positionMs } = play;
  const kind = classifyPlay({
    listening: heardOf(play),
    durationMs,
    untilMs: durationMs,
    positionMs,
  });
  if (runId && kind === 'finish') {
    const id = castEventId(runId, index);
    await music.recordFinish({ id, trackId, waveSessionId, positionMs });
    play.isRecorded = true;
  }
}
