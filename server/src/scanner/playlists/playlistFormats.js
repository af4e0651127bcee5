import { createRequire } from 'node:module';
import sortBy from 'lodash/sortBy.js';
import { decodeText } from '../../text/decodeText.js';

// Most libraries have only .m3u files, and need no XML parser.
const require = createRequire(import.meta.url);

const filesInPls = text =>
  sortBy([...text.matchAll(/^[ \t]*File(\d+) *=(.*)/gim)], ([, place]) =>
    Number(place),
  ).map(([, , file]) => file);

const attribute = (element, wanted) =>
  [...element.attributes].find(({ name }) => name.toLowerCase() === wanted)
    ?.value;

const child = (element, wanted) =>
  [...element.childNodes].find(({ localName }) => localName === wanted);

/** A track may have names and no file, and then its names stand for the file. */
function xspfEntry(track) {
  const textOf = name =>
    child(track, name)
      ?.textContent.trim()
      .replace(/[\r\n]+/g, ' ');
  const label = ['creator', 'title'].map(textOf).filter(Boolean).join(' - ');
  const seconds = textOf('duration') / 1000 || -1;
  return [`#EXTINF:${seconds},${label}`, textOf('location') || label];
}

/** By the element that is one entry: in XSPF, in WPL and ZPL, and in ASX or Winamp's B4S. */
const FILE_OF = new Map(
  Object.entries({
    track: xspfEntry,
    media: media => attribute(media, 'src'),
    entry: entry =>
      attribute(entry, 'playstring') ??
      attribute(child(entry, 'ref') ?? entry, 'href'),
  }),
);

function filesInXml(text) {
  const { DOMParser } = require('@xmldom/xmldom');
  // ASX has its tags in any case, even "<Entry>" with "</ENTRY>".
  const xml = text.replace(/<\/?\w+/g, tag => tag.toLowerCase());
  const elements = new DOMParser({ onError() {} })
    .parseFromString(xml, 'text/xml')
    .getElementsByTagName('*');
  return [...elements].flatMap(
    element => FILE_OF.get(element.localName)?.(element) ?? [],
  );
}

/** A playlist file of any format as the text of an .m3u file. Throws where it is damaged XML. */
export function asM3u(bytes) {
  const text = decodeText(bytes).trim();
  if (/^<(\?|!|playlist|smil|asx|winampxml)/i.test(text)) {
    return filesInXml(text).join('\n');
  }
  return /^\[playlist\]\s*$/im.test(text) ? filesInPls(text).join('\n') : text;
}
