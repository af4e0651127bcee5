import { openAsBlob } from 'node:fs';
import { fromBlob } from 'strtok3';
import { parseTags } from './parseTags.js';
import { systemPath } from '../files/rawNames.js';

/** A file's tags as a scan finds them, read without blocking a request. */
export async function readRawTags(file, options) {
  const blob = await openAsBlob(systemPath(file));
  const bytesAt = async (position, length) =>
    Buffer.from(await blob.slice(position, position + length).arrayBuffer());
  return parseTags(
    { tokenizer: fromBlob(blob, { fileInfo: { path: file } }), bytesAt },
    options,
  );
}
