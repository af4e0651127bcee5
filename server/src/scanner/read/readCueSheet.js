import { isAscii } from 'node:buffer';
import { tidyTags } from '../../tags/tidyTags.js';
import { decodeText, detectEncoding } from '../../text/decodeText.js';

/** A sheet has too few words to tell a code page by, so one that is not Unicode is read as old tags are. */
export function readCueSheet(file, { codePage }) {
  const bytes = file.bytesAt(0, file.fileInfo.size);
  const encoding = isAscii(bytes) ? 'ascii' : detectEncoding(bytes);
  const isUnicode = /^utf/i.test(encoding);
  const value = decodeText(bytes, isUnicode ? encoding : 'latin1');
  const { cueLines = [], codePageClues } = tidyTags(
    { cue: [{ id: 'CUESHEET', value }] },
    codePage,
  );
  return isUnicode
    ? { cueLines, isUnicode }
    : { cueLines, codePage, codePageClues };
}
