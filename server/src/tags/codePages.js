import { groupBy } from '../groupBy.js';
import { CODE_PAGES, looksGarbled, WESTERN } from '../text/codePages.js';
import { decodeText, detectEncoding } from '../text/decodeText.js';

const SAMPLE_MAX_CHARS = 200;
// ID3v1 cuts a value at 28 or 30 bytes, and half a character would rule its code page out.
const UNCUT_MAX_CHARS = 27;

export const isEightBit = text =>
  /[\x80-\xff]/.test(text) && !/[\u0100-\uffff]/.test(text);

export const inCodePage = (text, codePage) =>
  codePage || /[\x80-\x9f]/.test(text)
    ? decodeText(Buffer.from(text, 'latin1'), codePage ?? WESTERN)
    : text;

/** What a file's reading keeps for `findCodePage`, if a code page could change its tags. */
export function codePageClues(eightBitTexts, { album, mayBeCut }) {
  const maxChars = mayBeCut ? UNCUT_MAX_CHARS : SAMPLE_MAX_CHARS;
  return eightBitTexts.length > 0
    ? { album, texts: eightBitTexts.filter(text => text.length <= maxChars) }
    : undefined;
}

/**
 * From the clues of one folder's files: the `codePage` of its garbled albums, and those
 * albums' `garbled` clues. One title is too short to tell by, but all of them are enough.
 */
export function findCodePage(clues) {
  const textsIn = some => some.flatMap(({ texts }) => texts);
  const garbled = [...groupBy(clues, ({ album }) => album).values()]
    .filter(album => textsIn(album).some(looksGarbled))
    .flat();
  const sample = Buffer.from(
    [...new Set(textsIn(garbled))].join('\n'),
    'latin1',
  );
  return {
    garbled: new Set(garbled),
    codePage:
      garbled.length > 0 ? detectEncoding(sample, CODE_PAGES) : undefined,
  };
}

/** Texts that are long enough to tell their own code page, such as a song's lines, read in it. */
export function inOwnCodePage(texts) {
  const { codePage } = findCodePage([{ texts: texts.filter(isEightBit) }]);
  return texts.map(text =>
    isEightBit(text) ? inCodePage(text, codePage) : text,
  );
}
