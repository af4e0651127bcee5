import { DOMParser } from '@xmldom/xmldom';
import { cleanText, parseMbid } from '../../tags/tagValues.js';
import { decodeText } from '../../text/decodeText.js';

const BIOGRAPHY_MAX_CHARS = 20_000;
const LINE_BREAK = /\[CR\]|<br ?\/?>|<\/p>|[\r\n]/i;
// Kodi's own markup, and the HTML that its scrapers leave.
const MARKUP =
  /\[\/?(b|i|color[^\]]*)\]|<\/?(a|b|i|p|em|strong|span)( [^>]*)?>/gi;

const tidyBiography = text =>
  text
    .split(LINE_BREAK)
    .map(line =>
      line
        .replace(MARKUP, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n')
    .slice(0, BIOGRAPHY_MAX_CHARS)
    .toWellFormed();

function parseArtist(text) {
  // Kodi allows an address after the XML.
  const [xml] = /<artist\b[^]*<\/artist>/.exec(text) ?? [''];
  try {
    return new DOMParser({ onError() {} }).parseFromString(xml, 'text/xml')
      .documentElement;
  } catch {
    return undefined;
  }
}

/** The `name`, `mbid` and `biography` in an artist.nfo as Kodi and Jellyfin write it, or undefined. */
export function parseArtistNfo(bytes) {
  const artist = parseArtist(decodeText(bytes));
  const field = name =>
    [...artist.childNodes]
      .find(({ nodeName }) => nodeName.toLowerCase() === name)
      ?.textContent.trim() ?? '';
  return (
    artist && {
      name: cleanText(field('name') || field('title')) || undefined,
      mbid: parseMbid(field('musicbrainzartistid')),
      biography:
        tidyBiography(field('biography') || field('outline')) || undefined,
    }
  );
}
