import { waitFor } from './waitFor.js';

/**
 * Resolves with a person's library summary once its `job`, 'scan' or 'analysis', is idle.
 * A large library takes minutes, so this gives up only on a job that stands still.
 */
export async function whenIdle(person, job) {
  let summary;
  const isIdle = () => summary[job].state === 'idle';
  do {
    const doneBefore = summary?.[job].done;
    await waitFor(
      async () => {
        summary = (await person.get('/api/library')).body;
        return isIdle() || summary[job].done !== doneBefore;
      },
      () => `the ${job}, at ${JSON.stringify(summary[job])}`,
    );
  } while (!isIdle());
  return summary;
}
