// Old tags and file names hold whatever their computer used.
export const CODE_PAGES = `
  windows-1252 utf-8 windows-1250 windows-1251 windows-1253 windows-1254
  windows-1255 windows-1256 windows-1257 koi8-r cp866 cp874 gb18030 big5 cp932
  euc-jp cp949`.match(/\S+/g);
export const [WESTERN] = CODE_PAGES;

// What other text looks like as Latin-1, and "Björk" or "Déjà Vu" never does. The detector
// has no option to favour Western text, and takes one short sample of it in six for another.
const GARBLED = new RegExp(
  [
    // Control codes that Windows has no common punctuation for.
    /[\x81-\x83\x86-\x90\x98\x9a\x9b\x9d-\x9f]/,
    // A sign inside a word.
    /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xf4][\x80-\xbf]{2}|[a-zA-Z\xf3][\xb3\xb9\xbe\xbf][a-zA-Z]/,
    // A letter where its own language never has it, as in "Kýyý" for "Kıyı".
    /[a-zýü]þ|ý[a-zðþ]*ý|[çü][a-z]*[ðý]|ì[b-df-hj-np-tv-z]|õ(?!e)|ø[íá]|[èÈ][aáiíoý]/,
    // Accents with no plain letter among them.
    /[\xa1-\xff]{4}|(?<![a-zA-Z\x80-\xff])[\xa1-\xff]{2,3}(?![a-zA-Z\x80-\xff])/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

export const looksGarbled = latin1Text => GARBLED.test(latin1Text);
