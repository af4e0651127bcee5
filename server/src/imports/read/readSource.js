import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { DatabaseOutage } from '../../database/database.js';
import { Refusal } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { damaged, unknownKind } from '../problems.js';
import { READERS } from '../readers/index.js';
import { openUpload } from './openUpload.js';
import { createCollection } from './records.js';

async function readUpload(upload, run, progress) {
  let [done, total] = [0, 0];
  const files = await openUpload(upload, bytes =>
    progress((done += bytes) / total),
  );
  const byReader = groupBy(files, file =>
    READERS.find(reader => reader.recognises?.(file)),
  );
  byReader.delete(undefined);
  if (byReader.size === 0) {
    throw unknownKind();
  }
  total = sumBy([...byReader.values()].flat(), 'size');
  for (const [reader, itsFiles] of byReader) {
    for (const some of reader.isWhole ? chunk(itsFiles) : [itsFiles]) {
      await run(reader, { files: some, scratchDir: upload.dir });
    }
  }
}

/** Runs the readers that know the job's `upload`, or else the one of its `source`, and gives what they found. */
export async function readSource(db, job, progress) {
  const { id: importId, caller, options, upload } = job;
  const collection = createCollection();
  let { source } = job;

  function run(reader, input) {
    source ??= reader.source;
    const add = collection.addSource();
    return reader.read({
      db,
      caller,
      importId,
      options,
      add,
      progress,
      ...input,
    });
  }

  if (upload) {
    await readUpload(upload, run, progress).catch(error => {
      const isNamed =
        error instanceof Refusal || error instanceof DatabaseOutage;
      throw isNamed ? error : damaged(upload.name, error.message);
    });
  } else {
    await run(READERS.find(reader => reader.source === source));
  }
  return { source, ...collection.finish() };
}
