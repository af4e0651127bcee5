import { groupBy } from '../groupBy.js';
import { decodeText, detectEncoding } from '../text/decodeText.js';

// Old tags declare Latin-1, and hold whatever their computer used.
const CODE_PAGES = `
  windows-1252 utf-8 windows-1250 windows-1251 windows-1253 windows-1255
  windows-1256 koi8-r cp874 gb18030 big5 cp932 euc-jp cp949`.match(/\S+/g);
const [WESTERN] = CODE_PAGES;
const SAMPLE_MAX_CHARS = 200;
// ID3v1 cuts a value at 28 or 30 bytes, and half a character would rule its code page out.
const UNCUT_MAX_CHARS = 27;

// What other text looks like as Latin-1, and "Björk" or "Déjà Vu" never does.
const GARBLED = new RegExp(
  [
    // Control codes that Windows has no common punctuation for.
    /[\x81-\x83\x86-\x90\x98\x9a\x9b\x9d-\x9f]/,
    // A sign inside a word.
    /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xf4][\x80-\xbf]{2}|[a-zA-Z][\xb3\xb9\xbe\xbf][a-zA-Z]/,
    // Accents with no plain letter among them.
    /[\xa1-\xff]{4}|(?<![a-zA-Z\x80-\xff])[\xa1-\xff]{2,3}(?![a-zA-Z\x80-\xff])/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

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
    .filter(album => textsIn(album).some(text => GARBLED.test(text)))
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
