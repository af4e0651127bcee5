import throttle from 'lodash/throttle.js';
import { DatabaseOutage, openDatabase } from '../../database/database.js';
import { Refusal } from '../../errors.js';
import { lowerPriority } from '../../lowerPriority.js';
import { serveParent } from '../../processes/serveParent.js';
import { INTERRUPTED } from '../problems.js';

const PROGRESS_EVERY_MS = 200;

// Only reading needs the parsers.
const WORK = {
  reading: async () =>
    (await import('../preview/previewImport.js')).previewImport,
  applying: async () => (await import('../write/applyImport.js')).applyImport,
  undoing: async () => (await import('../write/applyImport.js')).undoImport,
};

async function run({ databaseUrl, ...job }) {
  const db = openDatabase(databaseUrl, { debug() {}, warn() {} });
  const report = progress => tell({ progress: Math.min(progress, 1) });
  try {
    const work = await WORK[job.work]();
    await work(db, job, throttle(report, PROGRESS_EVERY_MS));
    return {};
  } catch (error) {
    if (error instanceof Refusal) {
      const { code, message, values } = error;
      return { problem: { code, message, values } };
    }
    const fault = error instanceof DatabaseOutage ? undefined : error.stack;
    return { problem: INTERRUPTED, fault };
  }
}

lowerPriority();
const { tell } = serveParent(async job => tell({ outcome: await run(job) }));
