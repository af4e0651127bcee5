import { inCodePage, isEightBit } from './codePages.js';
import { isPlaceholder } from './placeholders.js';
import { cleanText } from './tagValues.js';

// ID3v2.3 lists these in one frame with the musicians.
const STUDIO_ROLE = /^(arranger|engineer|producer|(dj-)?mix)$/i;

/** The texts of those ID3 frames that have a structure. */
const FRAME_TEXTS = {
  // Programs keep their own data in comments with a description.
  comment: ({ descriptor, text }) => (descriptor || !text ? [] : [text]),
  recordingMbid: ({ owner_identifier: owner, identifier }) =>
    owner === 'http://musicbrainz.org' ? [`${Buffer.from(identifier)}`] : [],
  performers: people =>
    Object.entries(people)
      .filter(
        ([role, names]) => Array.isArray(names) && !STUDIO_ROLE.test(role),
      )
      .flatMap(([role, names]) => names.map(name => `${name} (${role})`)),
};

// A zero byte ends a value. Another may follow, or what an earlier one left.
const textsOf = ({ field, value = '' }) =>
  typeof value === 'object'
    ? ((value && FRAME_TEXTS[field]?.(value)) ?? [])
    : `${value}`.split(field === 'cueSheet' ? /[\0\r\n]+/ : '\0');

// Before ID3v2.4, a slash parts a list, unless the credit has it too.
function splitAtSlashes(list, credit) {
  const names = [];
  for (const piece of list.split('/')) {
    const isJoined =
      names.length > 0 && credit.includes(`${names.at(-1)}/${piece}`);
    names.push(isJoined ? `${names.pop()}/${piece}` : piece.trim());
  }
  return names;
}

/** Finds clean values by field among a file's `knownTags`. A field with none gives undefined. */
export function createTagLookup(tags, codePage) {
  const byField = new Map();
  const eightBitTexts = new Set();
  for (const tag of tags) {
    const { field, rank, type } = tag;
    for (const raw of field === 'lyrics' ? [] : textsOf(tag)) {
      const mayBeMisread = isEightBit(raw);
      const text = cleanText(mayBeMisread ? inCodePage(raw, codePage) : raw);
      if (text !== '' && !isPlaceholder(text)) {
        const values = byField.get(field) ?? [];
        values.push({ rank, type, text });
        byField.set(field, values);
        if (mayBeMisread && rank === values[0].rank) {
          eightBitTexts.add(raw);
        }
      }
    }
  }
  const best = field =>
    byField.get(field)?.filter(({ rank }, _, [top]) => rank === top.rank);
  return {
    /** The trusted values that a code page could change, as they were read. */
    eightBitTexts: [...eightBitTexts],
    /** The values of the most trusted tag. */
    all: field => best(field)?.map(({ text }) => text),
    /** The same, where one value may hold several. `credit` is a text that names them too. */
    list: (field, credit = '') =>
      best(field)
        ?.flatMap(({ type, text }) =>
          /^ID3v2.[23]/.test(type) ? splitAtSlashes(text, credit) : text,
        )
        .flatMap(text => text.split(/ ?[;；] ?/))
        .filter(Boolean),
    /** The most trusted value that `parse` makes sense of. */
    first(field, parse) {
      for (const { text } of byField.get(field) ?? []) {
        const parsed = parse ? parse(text) : text;
        if (parsed !== undefined) {
          return parsed;
        }
      }
    },
  };
}
