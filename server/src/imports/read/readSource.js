import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { IMPORT_MAX } from '../../../../protocol/imports.js';
import { DatabaseOutage } from '../../database/database.js';
import { Refusal } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { damaged, tooLarge, unknownKind } from '../problems.js';
import { READERS } from '../readers/index.js';
import { openUpload } from './openUpload.js';
import { createCollection } from './records.js';

/** Refuses a file that goes on and on without a record, before its parser has filled the memory. */
function createRecordLimit() {
  const most = IMPORT_MAX.recordMegabytes;
  let bytesSinceRecord = 0;
  return {
    onRecord: () => (bytesSinceRecord = 0),
    onText(bytes) {
      if ((bytesSinceRecord += bytes) > most * 1024 ** 2) {
        throw tooLarge(
          `One entry in it is too large: the limit is ${most} MB`,
          { kind: 'entry', max: most },
        );
      }
    },
  };
}

async function readUpload(upload, run, progress) {
  let [done, total] = [0, 0];
  const { onRecord, onText } = createRecordLimit();
  const onBytes = bytes => progress((done += bytes) / total);
  const files = await openUpload(upload, { onBytes, onText });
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
      await run(reader, { files: some, scratchDir: upload.dir }, onRecord);
    }
  }
}

/** Runs the readers that know the job's `upload`, or else the one of its `source`, and gives what they found. */
export async function readSource(db, job, progress) {
  const { id: importId, caller, options, upload } = job;
  const collection = createCollection();
  let { source } = job;

  function run(reader, input, onRecord) {
    source ??= reader.source;
    const add = collection.addSource();
    return reader.read({
      db,
      caller,
      importId,
      options,
      add(record) {
        onRecord?.();
        add(record);
      },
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
