import xml2js from 'xml2js';
import { SpeakerSilent } from './askSpeaker.js';

// XML 1.0, 2.2: these cannot be written at all, not even escaped.
const UNWRITABLE = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;
// Some devices write the name that their owner gave them unescaped.
const BARE_AMPERSAND = /&(?!#?\w+;)/g;

/** Any text, made fit for one line of XML and cut to a length. */
export const plainText = (text, maxLength) =>
  [...text.replace(UNWRITABLE, ' ').trim()].slice(0, maxLength).join('');

/** In `tree`, `$` holds an element's attributes and `_` its text. All of it is escaped. */
export const writeXml = (tree, { headless = false } = {}) =>
  new xml2js.Builder({
    headless,
    xmldec: { version: '1.0', encoding: 'utf-8' },
    renderOpts: { pretty: false },
  }).buildObject(tree);

/** The root element, without prefixes. With `attributes`, each element has its own in `$`. The parser expands no declared entity. */
export function readXml(text, { attributes = false } = {}) {
  const parse = xml =>
    xml2js.parseStringPromise(xml, {
      explicitRoot: false,
      ignoreAttrs: !attributes,
      tagNameProcessors: [xml2js.processors.stripPrefix],
    });
  return parse(text)
    .catch(() => parse(text.replace(BARE_AMPERSAND, '&amp;')))
    .catch(cause => {
      throw new SpeakerSilent('The answer is not XML', { cause });
    });
}

/** The elements at a path of names below `element`. */
export const elementsAt = (element, ...names) =>
  names.reduce(
    (found, name) => found.flatMap(each => each?.[name] ?? []),
    [element],
  );

export function textAt(element, ...names) {
  const [found] = elementsAt(element, ...names);
  return typeof found === 'string' ? found.trim() : '';
}
